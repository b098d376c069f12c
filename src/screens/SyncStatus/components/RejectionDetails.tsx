import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useLocalWrite } from '@/components/useLocalWrite';
import type { Mutation, MutationState } from '@/domain/sync/mutation';
import { canApplyAgain, getRejectionCause } from '@/domain/sync/rejection';
import { useSession } from '@/hooks/useSession';
import { selectServerDocument } from '@/store/documentSelectors';
import { radius, spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

import { describeValues, type DescriptionContext } from '../describeMutation';

interface RejectionDetailsProps {
  mutation: Mutation;
  rejection: Extract<MutationState, { status: 'rejected' }>;
  context: DescriptionContext;
  onDiscard: (mutation: Mutation) => void;
}

/** Says why a change was rejected and what the server has instead, and offers what can be done. */
export function RejectionDetails({
  mutation,
  rejection,
  context,
  onDiscard,
}: RejectionDetailsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { queue, cacheStore } = useSession();
  const runWrite = useLocalWrite();
  const { collection, documentId } = mutation;
  const cachedDocument = useStore(cacheStore, (state) =>
    selectServerDocument(state, collection, documentId),
  );
  const serverDocument = cachedDocument ?? rejection.serverDocument;
  const cause = getRejectionCause(collection, rejection.reason, serverDocument);

  return (
    <View style={styles.details}>
      <Text variant="caption" color="danger">
        {t(`sync.causes.${cause}`)}
      </Text>
      {serverDocument !== null && (
        <View style={styles.serverVersion}>
          <Text variant="small">{t('sync.serverVersion')}</Text>
          <Text variant="caption" color="secondary">
            {describeValues(collection, serverDocument, context)}
          </Text>
        </View>
      )}
      <View style={styles.actions}>
        <Button
          label={t('sync.discard.action')}
          variant="tinted"
          tone="neutral"
          size="small"
          style={styles.action}
          onPress={() => onDiscard(mutation)}
        />
        {canApplyAgain(cause) && (
          <Button
            label={t('sync.applyAgain')}
            size="small"
            style={styles.action}
            onPress={() => void runWrite(() => queue.applyAgain(mutation))}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    details: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
    serverVersion: {
      gap: 2,
      padding: spacing.md,
      borderRadius: radius.input,
      backgroundColor: colors.input,
    },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    action: { flexGrow: 1 },
  }),
);
