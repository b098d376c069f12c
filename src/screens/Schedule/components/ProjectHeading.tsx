import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { useDocument } from '@/hooks/useDocument';
import { getToneForId } from '@/theme/getToneForId';
import { radius, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface ProjectHeadingProps {
  projectId: string;
  locationName: string;
}

export function ProjectHeading({ projectId, locationName }: ProjectHeadingProps) {
  const { t } = useTranslation();
  const { color } = useTheme().tones[getToneForId(projectId)];
  const { document: project } = useDocument('projects', projectId);

  return (
    <View style={styles.heading}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <Text role="heading" variant="rowTitle" style={styles.name}>
        {project?.name ?? t('common.unknownProject')}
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
