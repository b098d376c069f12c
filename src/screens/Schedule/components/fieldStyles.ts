import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

export const fieldStyles = StyleSheet.create({
  card: { padding: spacing.md },
});
