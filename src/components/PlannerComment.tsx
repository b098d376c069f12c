import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Text } from './Text';

export function PlannerComment({ comment }: { comment: string | null }) {
  const { t } = useTranslation();
  if (!comment) return null;

  return (
    <Text variant="caption" style={styles.comment}>
      {t('availability.plannerComment', { comment })}
    </Text>
  );
}

const styles = StyleSheet.create({
  comment: { paddingTop: spacing.xs },
});
