import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { IconButton } from './IconButton';
import { IsInSheetContext, TextInput } from './TextInput';

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, value, onChangeText, style }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const backgroundColor = use(IsInSheetContext) ? colors.input : colors.surface;

  return (
    <View style={[styles.field, { backgroundColor }, style]}>
      <Search size={18} color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={1.4}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clearSearch')}
          variant="plain"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.pill,
  },
  input: { flex: 1, minHeight: 48 },
});
