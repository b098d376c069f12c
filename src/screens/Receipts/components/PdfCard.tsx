import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { RowCard } from '@/components/RowCard';
import { radius, spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

const LINE_WIDTHS = ['60%', '100%', '80%', '100%', '55%'] as const;

interface PdfCardProps {
  mediaKey: string;
  pageCount?: number | null;
  subtitle?: string;
}

export function PdfCard({ mediaKey, pageCount, subtitle }: PdfCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();

  return (
    <RowCard>
      <ListRow
        title={pageCount ? t('receipts.pdf.pages', { count: pageCount }) : t('receipts.pdf.title')}
        subtitle={subtitle ?? t('receipts.pdf.view')}
        leading={
          <View style={styles.page}>
            {LINE_WIDTHS.map((width, index) => (
              <View key={index} style={[styles.line, { width }]} />
            ))}
          </View>
        }
        onPress={() => navigation.navigate('PdfViewer', { mediaKey })}
      />
    </RowCard>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    page: {
      gap: 5,
      width: 46,
      height: 56,
      padding: spacing.sm,
      borderRadius: spacing.sm,
      backgroundColor: colors.input,
    },
    line: {
      height: 3,
      borderRadius: radius.pill,
      opacity: 0.4,
      backgroundColor: colors.textSecondary,
    },
  }),
);
