import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { useFormatters } from '@/i18n/useFormatters';

export function DateColumn({ date }: { date: string }) {
  const { formatDate } = useFormatters();

  return (
    <View style={styles.column}>
      <Text variant="small" color="secondary" maxFontSizeMultiplier={1.4} style={styles.weekday}>
        {formatDate(date, 'weekdayShort')}
      </Text>
      <Text variant="rowTitle" isTabular maxFontSizeMultiplier={1.4}>
        {formatDate(date, 'day')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', minWidth: 32 },
  weekday: { fontWeight: '500' },
});
