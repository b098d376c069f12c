import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Timer from 'lucide-react-native/icons/timer';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormSheet } from '@/components/FormSheet';
import { FormTextField } from '@/components/FormTextField';
import { Text } from '@/components/Text';
import { MAX_TEXT_LENGTH } from '@/domain/schemas/fields';
import type { TimeEntry } from '@/domain/schemas/timeEntry';
import { useEntryTimes } from '@/hooks/useEntryTimes';
import { isDocumentOutdated } from '@/hooks/useServerAction';
import { useFormatters } from '@/i18n/useFormatters';

import { useReviewEntries } from '../hooks/useReviewEntries';

interface ReviewSheetProps {
  entry: TimeEntry;
  onClose: () => void;
}

export function ReviewSheet({ entry, onClose }: ReviewSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const times = useEntryTimes(entry);
  const { isRunning, reviewEntries } = useReviewEntries();
  const { control, formState, getValues, setError, clearErrors } = useForm({
    defaultValues: { comment: entry.reviewComment ?? '' },
  });

  async function submitReview(reviewStatus: TimeEntry['reviewStatus']): Promise<void> {
    const comment = getValues('comment').trim();
    if (reviewStatus === 'flagged' && comment === '') {
      return setError('comment', { message: t('review.commentRequired') });
    }
    // The comment of a flag does not carry over to the review that settles it.
    const isSettlingFlag = entry.reviewStatus === 'flagged' && reviewStatus !== 'flagged';
    const keepsComment = !isSettlingFlag || formState.isDirty;
    const failure = await reviewEntries([entry], reviewStatus, keepsComment ? comment : undefined);
    if (failure === null || isDocumentOutdated(failure)) onClose();
  }

  return (
    <FormSheet
      isOpen
      isDirty={formState.isDirty}
      onClose={onClose}
      title={formatDate(entry.date, 'long')}
      subtitle={times}
    >
      {entry.note !== '' && <Text>{entry.note}</Text>}
      {entry.running ? (
        <Banner tone="primary" icon={Timer} message={t('review.runningHint')} />
      ) : (
        <>
          <FormTextField
            control={control}
            name="comment"
            label={t('review.comment')}
            hint={t('review.commentHint')}
            variant="multiline"
            maxLength={MAX_TEXT_LENGTH}
            onChangeText={() => clearErrors()}
          />
          <Button
            label={t('review.actions.reviewed')}
            icon={Check}
            isDisabled={isRunning}
            onPress={() => void submitReview('reviewed')}
          />
          <Button
            label={t('review.actions.flagged')}
            icon={Flag}
            variant="tinted"
            tone="danger"
            isDisabled={isRunning}
            onPress={() => void submitReview('flagged')}
          />
          {entry.reviewStatus !== 'none' && (
            <Button
              label={t('review.actions.none')}
              variant="plain"
              size="small"
              isDisabled={isRunning}
              onPress={() => void submitReview('none')}
            />
          )}
        </>
      )}
    </FormSheet>
  );
}
