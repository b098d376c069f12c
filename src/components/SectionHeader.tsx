import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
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
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.header, isLargeText && styles.wrappingHeader]}>
      {leading}
      <Text
        role="heading"
        variant="label"
        style={[styles.title, isLargeText ? styles.wrappingTitle : styles.fill]}
      >
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="secondary" isTabular style={!isLargeText && styles.detail}>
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
  wrappingHeader: { flexWrap: 'wrap', rowGap: 0 },
  title: { fontWeight: '700' },
  fill: { flex: 1 },
  wrappingTitle: { flexGrow: 1, maxWidth: '90%' },
  detail: { maxWidth: '55%', textAlign: 'right' },
});
