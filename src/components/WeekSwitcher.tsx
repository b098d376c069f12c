import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { addDays, DAYS_PER_WEEK } from '@/domain/dates';
import { useFormatters } from '@/i18n/useFormatters';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface WeekSwitcherProps {
  weekStartDate: string;
  onChange: (weekStartDate: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function WeekSwitcher({ weekStartDate, onChange, style }: WeekSwitcherProps) {
  const { t } = useTranslation();
  const { formatWeek } = useFormatters();

  return (
    <View style={[styles.switcher, style]}>
      <IconButton
        icon={ChevronLeft}
        label={t('common.previousWeek')}
        variant="plain"
        onPress={() => onChange(addDays(weekStartDate, -DAYS_PER_WEEK))}
      />
      <Text
        role="heading"
        aria-live="polite"
        variant="label"
        align="center"
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {formatWeek(weekStartDate)}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t('common.nextWeek')}
        variant="plain"
        onPress={() => onChange(addDays(weekStartDate, DAYS_PER_WEEK))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  switcher: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});
