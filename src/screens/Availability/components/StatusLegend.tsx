import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CalendarDot } from '@/components/CalendarDot';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { getDayStyles } from './dayStyles';

const STATUSES = ['pending', 'accepted', 'declined'] as const;

export function StatusLegend() {
  const { t } = useTranslation();
  const theme = useTheme();

  return (
    <View aria-hidden style={styles.legend}>
      {STATUSES.map((status) => {
        const { box, number } = getDayStyles(theme, 'primary', status);
        return (
          <View key={status} style={[styles.entry, box]}>
            <Text variant="small" style={[number, styles.label]}>
              {t(`availability.status.${status}`)}
            </Text>
          </View>
        );
      })}
      <View style={styles.entry}>
        <CalendarDot color={theme.colors.textSecondary} />
        <Text variant="small" color="secondary">
          {t('availability.shift')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
    paddingTop: spacing.md,
  },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: spacing.sm,
  },
  label: { fontWeight: '600' },
});
