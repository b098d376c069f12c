import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormSheet } from '@/components/FormSheet';
import { FormTextField } from '@/components/FormTextField';
import { Text } from '@/components/Text';
import { showSuccessToast } from '@/components/toasts';
import { usePlannerAction } from '@/components/usePlannerAction';
import { listDocumentVersions } from '@/domain/api/documentVersions';
import type { PendingRequest } from '@/domain/requests/pendingRequests';
import { MAX_TEXT_LENGTH } from '@/domain/schemas/fields';
import { isDocumentOutdated } from '@/hooks/useServerAction';

import { useRequestTexts } from '../hooks/useRequestTexts';

export interface Decision {
  request: PendingRequest;
  status: 'accepted' | 'declined';
}

interface DecisionSheetProps {
  decision: Decision;
  onClose: () => void;
}

export function DecisionSheet({ decision: { request, status }, onClose }: DecisionSheetProps) {
  const { t } = useTranslation();
  const { name, dates, description } = useRequestTexts(request);
  const { isRunning, run } = usePlannerAction('decideRequest');
  const { control, formState, handleSubmit } = useForm({ defaultValues: { comment: '' } });

  const submitDecision = handleSubmit(async ({ comment }) => {
    const failure = await run({
      collection: request.collection,
      requests: listDocumentVersions(request.documents),
      decision: status,
      comment: comment.trim() || null,
    });
    if (failure === null) showSuccessToast(t(`requests.${status}.done`));
    if (failure === null || isDocumentOutdated(failure)) onClose();
  });

  return (
    <FormSheet isOpen isDirty={formState.isDirty} onClose={onClose} title={name} subtitle={dates}>
      <Text>{description}</Text>
      <FormTextField
        control={control}
        name="comment"
        label={t('requests.comment')}
        variant="multiline"
        maxLength={MAX_TEXT_LENGTH}
      />
      <Button
        label={t(`requests.${status}.confirm`)}
        tone={status === 'accepted' ? 'primary' : 'danger'}
        isLoading={isRunning}
        onPress={submitDecision}
      />
    </FormSheet>
  );
}
