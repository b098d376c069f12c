import { zodResolver } from '@hookform/resolvers/zod';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { IconButton } from '@/components/IconButton';
import { useRuntime } from '@/hooks/useRuntime';
import type { SignInFailure } from '@/repositories/account';
import type { SignOutNotice } from '@/sync/accountMonitor';
import { spacing } from '@/theme/tokens';

import { createEmailSchema } from '../emailSchema';
import { EmailField } from './EmailField';
import { PasswordResetSheet } from './PasswordResetSheet';

export function SignInForm({ notice }: { notice: SignOutNotice | null }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [failure, setFailure] = useState<SignInFailure | null>(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [isResetOpen, setIsResetOpen] = useState(false);
  const { control, formState, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(
      z.object({
        email: createEmailSchema(t),
        password: z.string().min(1, t('signIn.passwordRequired')),
      }),
    ),
    defaultValues: { email: '', password: '' },
  });

  const submitForm = handleSubmit(async ({ email, password }) => {
    setFailure(null);
    setFailure(await runtime.signIn(email, password));
  });

  return (
    <View style={styles.form}>
      {notice !== null && formState.submitCount === 0 && (
        <Banner
          tone="warning"
          title={t(`signIn.notice.${notice}.title`)}
          message={t(`signIn.notice.${notice}.message`)}
        />
      )}
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('signIn.password')}
        icon={Lock}
        secureTextEntry={!isPasswordVisible}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => void submitForm()}
        trailing={
          <View style={styles.visibilityButton}>
            <IconButton
              icon={isPasswordVisible ? EyeOff : Eye}
              label={isPasswordVisible ? t('signIn.hidePassword') : t('signIn.showPassword')}
              variant="plain"
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          </View>
        }
      />
      {failure !== null && <Banner tone="danger" message={t(`signIn.failure.${failure}`)} />}
      <View style={styles.buttons}>
        <Button
          label={t('signIn.submit')}
          isLoading={formState.isSubmitting}
          onPress={() => void submitForm()}
        />
        <Button
          label={t('signIn.forgotPassword')}
          variant="plain"
          size="small"
          onPress={() => setIsResetOpen(true)}
        />
      </View>
      <PasswordResetSheet
        isOpen={isResetOpen}
        initialEmail={getValues('email')}
        onClose={() => setIsResetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  visibilityButton: { marginRight: -spacing.sm },
  buttons: { gap: spacing.xs },
});
