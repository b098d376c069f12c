import { zodResolver } from '@hookform/resolvers/zod';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { usePreferredLocale } from '@/hooks/usePreferredLocale';
import { useServices } from '@/hooks/useServices';
import { getSignInFailure, requestPasswordReset } from '@/repositories/account';

import { createEmailSchema } from '../emailSchema';
import { EmailField } from './EmailField';

const FAILURE_MESSAGE_KEYS = {
  offline: 'common.needsConnection',
  tooManyAttempts: 'signIn.reset.tooManyAttempts',
  unknown: 'common.actionFailed',
} as const;

type ResetOutcome = 'sent' | keyof typeof FAILURE_MESSAGE_KEYS;

interface PasswordResetProps {
  initialEmail: string;
  onClose: () => void;
}

export function PasswordResetSheet({ isOpen, ...props }: PasswordResetProps & { isOpen: boolean }) {
  const { t } = useTranslation();

  return (
    <Sheet isOpen={isOpen} onClose={props.onClose} title={t('signIn.reset.title')}>
      <PasswordResetForm {...props} />
    </Sheet>
  );
}

function PasswordResetForm({ initialEmail, onClose }: PasswordResetProps) {
  const { t } = useTranslation();
  const { firebase, reportError } = useServices();
  const locale = usePreferredLocale();
  const [result, setResult] = useState<{ outcome: ResetOutcome; email: string } | null>(null);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ email: createEmailSchema(t) })),
    defaultValues: { email: initialEmail },
  });

  async function sendResetLink(email: string): Promise<ResetOutcome> {
    try {
      await requestPasswordReset(firebase, email, locale);
      return 'sent';
    } catch (error) {
      const failure = getSignInFailure(error);
      if (failure === 'unknown') reportError(error);
      const isAboutAccount =
        failure === 'wrongCredentials' || failure === 'deactivated' || failure === 'noAccess';
      // The outcome must not reveal whether `email` has an account.
      return isAboutAccount ? 'sent' : failure;
    }
  }

  const submitForm = handleSubmit(async ({ email }) => {
    setResult(null);
    setResult({ outcome: await sendResetLink(email), email });
  });

  if (result?.outcome === 'sent') {
    return (
      <>
        <Banner
          tone="success"
          icon={MailCheck}
          title={t('signIn.reset.sentTitle')}
          message={t('signIn.reset.sentMessage', { email: result.email })}
        />
        <Button label={t('common.done')} onPress={onClose} />
      </>
    );
  }

  return (
    <>
      <Text color="secondary">{t('signIn.reset.message')}</Text>
      <EmailField
        control={control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={() => void submitForm()}
      />
      {result !== null && (
        <Banner tone="danger" message={t(FAILURE_MESSAGE_KEYS[result.outcome])} />
      )}
      <Button
        label={t('signIn.reset.submit')}
        isLoading={formState.isSubmitting}
        onPress={() => void submitForm()}
      />
    </>
  );
}
