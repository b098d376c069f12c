import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { radius, spacing, stageColors } from '@/theme/tokens';

export function ScanOverlay({ error }: { error: string | null }) {
  const { t } = useTranslation();

  return (
    <View style={styles.overlay}>
      <View style={styles.target} />
      <View style={styles.message}>
        <Banner
          message={error ?? t('warehouse.scanner.hint')}
          tone={error === null ? 'primary' : 'danger'}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  target: {
    width: '78%',
    aspectRatio: 3 / 2,
    borderWidth: 3,
    borderColor: stageColors.lens,
    borderRadius: radius.card,
  },
  message: { position: 'absolute', right: spacing.md, bottom: spacing.md, left: spacing.md },
});
