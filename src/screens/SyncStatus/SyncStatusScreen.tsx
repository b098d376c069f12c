import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/CardList';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useLocalWrite } from '@/components/useLocalWrite';
import type { Mutation } from '@/domain/sync/mutation';
import { useMutations } from '@/hooks/useMutations';
import { useSession } from '@/hooks/useSession';

import { ConnectionCard } from './components/ConnectionCard';
import { MutationRow } from './components/MutationRow';
import { RejectionDetails } from './components/RejectionDetails';
import { describeMutation } from './describeMutation';
import { useDescriptionContext } from './hooks/useDescriptionContext';

export function SyncStatusScreen() {
  const { t } = useTranslation();
  const { queue, refresh } = useSession();
  const runWrite = useLocalWrite();
  const context = useDescriptionContext();
  const rejected = useMutations('rejected');
  const pending = useMutations('pending');
  const [mutationToDiscard, setMutationToDiscard] = useState<Mutation | null>(null);

  const sections = useMemo(
    () => [
      { key: 'rejected', title: t('sync.rejectedSection'), items: rejected },
      { key: 'pending', title: t('sync.pendingSection'), items: pending },
    ],
    [rejected, pending, t],
  );

  const renderMutation = useCallback(
    (mutation: Mutation) => (
      <>
        <MutationRow mutation={mutation} context={context} />
        {mutation.state.status === 'rejected' && (
          <RejectionDetails
            mutation={mutation}
            rejection={mutation.state}
            context={context}
            onDiscard={setMutationToDiscard}
          />
        )}
      </>
    ),
    [context],
  );

  return (
    <Screen title={t('sync.title')} body="fixed">
      <CardList
        sections={sections}
        renderItem={renderMutation}
        onRefresh={refresh}
        header={<ConnectionCard />}
        footer={
          <Text variant="caption" color="secondary" align="center">
            {t('sync.explanation')}
          </Text>
        }
      />
      {mutationToDiscard && (
        <ConfirmSheet
          isOpen
          isDestructive
          onClose={() => setMutationToDiscard(null)}
          title={t('sync.discard.title')}
          message={t('sync.discard.message', describeMutation(mutationToDiscard, context))}
          confirmLabel={t('sync.discard.confirm')}
          onConfirm={() => void runWrite(() => queue.discard(mutationToDiscard))}
        />
      )}
    </Screen>
  );
}
