import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useProjectName } from '@/hooks/useProjectName';
import { getToneForId } from '@/theme/getToneForId';
import { radius, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface ProjectHeadingProps {
  projectId: string;
  locationName: string;
}

export function ProjectHeading({ projectId, locationName }: ProjectHeadingProps) {
  const { color } = useTheme().tones[getToneForId(projectId)];
  const projectName = useProjectName(projectId);
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.heading, isLargeText && styles.wrappingHeading]}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <Text role="heading" variant="rowTitle" style={styles.name}>
        {projectName}
      </Text>
      <Text
        variant="caption"
        color="secondary"
        numberOfLines={2}
        style={isLargeText ? styles.locationLine : styles.location}
      >
        {locationName}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  wrappingHeading: { flexWrap: 'wrap', rowGap: 0 },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  name: { flex: 1 },
  location: { maxWidth: '40%', textAlign: 'right' },
  locationLine: { width: '100%' },
});
