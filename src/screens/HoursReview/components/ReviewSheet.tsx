import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button, type ButtonProps } from '@/components/Button';
import { FormSheet } from '@/components/FormSheet';
import { FormTextField } from '@/components/FormTextField';
import { Text } from '@/components/Text';
import { MAX_TEXT_LENGTH } from '@/domain/schemas/fields';
import type { TimeEntry } from '@/domain/schemas/timeEntry';
import { useEntryTimes } from '@/hooks/useEntryTimes';
import { isDocumentOutdated } from '@/hooks/useServerAction';
import { useFormatters } from '@/i18n/useFormatters';

import { useReviewEntries } from '../hooks/useReviewEntries';

type ReviewStatus = TimeEntry['reviewStatus'];

interface ReviewSheetProps {
  entry: TimeEntry;
  onClose: () => void;
}

export function ReviewSheet({ entry, onClose }: ReviewSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const times = useEntryTimes(entry);
  const { isRunning, reviewEntries } = useReviewEntries();
  const [submittedStatus, setSubmittedStatus] = useState<ReviewStatus | null>(null);
  const { control, formState, getValues, setError, clearErrors } = useForm({
    defaultValues: { comment: entry.reviewComment ?? '' },
  });

  async function submitReview(reviewStatus: ReviewStatus): Promise<void> {
    const comment = getValues('comment').trim();
    if (reviewStatus === 'flagged' && comment === '') {
      return setError('comment', { message: t('review.commentRequired') });
    }
    // The comment of a flag does not carry over to the review that settles it.
    const isSettlingFlag = entry.reviewStatus === 'flagged' && reviewStatus !== 'flagged';
    const keepsComment = !isSettlingFlag || formState.isDirty;
    setSubmittedStatus(reviewStatus);
    const failure = await reviewEntries([entry], reviewStatus, keepsComment ? comment : undefined);
    if (failure === null || isDocumentOutdated(failure)) onClose();
  }

  function getButtonProps(reviewStatus: ReviewStatus): ButtonProps {
    return {
      label: t(`review.actions.${reviewStatus}`),
      isLoading: isRunning && reviewStatus === submittedStatus,
      isDisabled: isRunning && reviewStatus !== submittedStatus,
      onPress: () => void submitReview(reviewStatus),
    };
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
          <Button {...getButtonProps('reviewed')} icon={Check} />
          <Button {...getButtonProps('flagged')} icon={Flag} variant="tinted" tone="danger" />
          {entry.reviewStatus !== 'none' && (
            <Button {...getButtonProps('none')} variant="plain" size="small" />
          )}
        </>
      )}
    </FormSheet>
  );
}
