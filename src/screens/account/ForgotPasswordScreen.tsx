import { useLocalSearchParams } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import * as z from 'zod';

import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { Text } from '@/components/ui/Text';
import type { TextInputHandle } from '@/components/ui/TextInput';
import { useServices } from '@/hooks/useServices';

import { resetPassword } from '@/lib/api/accountApi';

import { EmailField, NewPasswordField } from './CredentialFields';
import { emailSchema, newPasswordSchema } from './credentialSchemas';
import { RecoveryCodeFlow, type RecoveryCodeFormProps } from './RecoveryCodeFlow';
import { useAccountForm } from './useAccountForm';
import { useCredentialsRequest } from './useCredentialsRequest';

const resetSchema = z.object({
  email: emailSchema,
  recoveryCode: z.string().trim().min(1, 'Enter your recovery code.'),
  newPassword: newPasswordSchema,
});

function ForgotPasswordForm({ onRecoveryCode }: RecoveryCodeFormProps): ReactElement {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { api } = useServices();
  const saveCredentials = useCredentialsRequest(onRecoveryCode);
  const codeInput = useRef<TextInputHandle>(null);
  const passwordInput = useRef<TextInputHandle>(null);
  const form = useAccountForm({
    initialValues: { email, recoveryCode: '', newPassword: '' },
    schema: resetSchema,
    fieldNamesByErrorCode: { invalid_recovery_code: 'recoveryCode' },
    onSubmit: ({ fields }) =>
      saveCredentials({ email: fields.email, password: fields.newPassword }, () => resetPassword(api, fields)),
  });

  return (
    <FormScreen title="Forgot password" form={form} saveLabel="Reset password">
      <Text color="secondaryText">
        Choose a new password with the recovery code you saved. Your other phones will be signed out.
      </Text>
      <EmailField {...form.bindField('email')} onSubmitEditing={() => codeInput.current?.focus()} />
      <TextField
        label="Recovery code"
        hint="20 letters and digits. The dashes are optional."
        ref={codeInput}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        {...form.bindField('recoveryCode')}
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <NewPasswordField
        label="New password"
        ref={passwordInput}
        {...form.bindField('newPassword')}
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}

export function ForgotPasswordScreen(): ReactElement {
  return <RecoveryCodeFlow Form={ForgotPasswordForm} />;
}
