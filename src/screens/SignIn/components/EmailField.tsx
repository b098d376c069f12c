import Mail from 'lucide-react-native/icons/mail';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormTextFieldProps } from '@/components/FormTextField';

export function EmailField<Values extends FieldValues>(
  props: Omit<FormTextFieldProps<Values, Values>, 'label'>,
) {
  const { t } = useTranslation();

  return (
    <FormTextField
      label={t('signIn.email')}
      icon={Mail}
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      // Password managers pair a password with the username field, not with an email field.
      autoComplete="username"
      {...props}
    />
  );
}
