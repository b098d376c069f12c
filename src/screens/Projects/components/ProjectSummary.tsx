import Folder from 'lucide-react-native/icons/folder';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconSquare } from '@/components/IconSquare';
import { Text } from '@/components/Text';
import type { Project } from '@/domain/schemas/project';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useFormatters } from '@/i18n/useFormatters';
import { getToneForId } from '@/theme/getToneForId';
import { spacing } from '@/theme/tokens';

const STATUS_TONES = { active: 'success', planned: 'primary', done: 'neutral' } as const;
/** The summary is pinned, so it must leave room for the tabs at a large text size. */
const PINNED_TEXT_PROPS = { numberOfLines: 2, maxFontSizeMultiplier: 1.3 };

export function ProjectSummary({ project }: { project: Project }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const isNarrow = useIsNarrowWindow();

  return (
    <Card>
      <View style={styles.line}>
        {!isNarrow && <IconSquare icon={Folder} tone={getToneForId(project.id)} />}
        <View style={styles.fill}>
          <Text role="heading" variant="heading" {...PINNED_TEXT_PROPS}>
            {project.name}
          </Text>
          {project.client !== '' && (
            <Text variant="caption" color="secondary" {...PINNED_TEXT_PROPS}>
              {project.client}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.line}>
        <Text variant="label" style={styles.fill} {...PINNED_TEXT_PROPS}>
          {formatDateRange(project.startDate, project.endDate, 'medium')}
        </Text>
        <Badge label={t(`projects.status.${project.status}`)} tone={STATUS_TONES[project.status]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
