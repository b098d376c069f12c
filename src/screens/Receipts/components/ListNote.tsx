import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

/** A line at the end of a list that says what the list covers. */
export function ListNote({ text }: { text: string }) {
  return (
    <Text variant="caption" color="secondary" align="center" style={styles.note}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { padding: spacing.md } });
