import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  leading?: ReactNode;
}

export const SectionHeader = memo(function SectionHeader({
  title,
  detail,
  leading,
}: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      {leading}
      <Text role="heading" variant="label" style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="secondary" align="right" isTabular style={styles.detail}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
  },
  title: { flex: 1, fontWeight: '700' },
  detail: { maxWidth: '55%' },
});
