import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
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

  return (
    <View style={styles.heading}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <Text role="heading" variant="rowTitle" style={styles.name}>
        {projectName}
      </Text>
      <Text
        variant="caption"
        color="secondary"
        align="right"
        numberOfLines={2}
        style={styles.location}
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
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  name: { flex: 1 },
  location: { maxWidth: '40%' },
});
