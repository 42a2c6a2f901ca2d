import { useLocalSearchParams } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import * as z from 'zod';

import { FormScreen } from '@/components/forms/FormScreen';
import { Text } from '@/components/ui/Text';
import type { TextInputHandle } from '@/components/ui/TextInput';
import { useServices } from '@/hooks/useServices';

import { signUp } from '@/lib/api/accountApi';

import { EmailField, NewPasswordField } from './CredentialFields';
import { emailSchema, newPasswordSchema } from './credentialSchemas';
import { RecoveryCodeFlow, type RecoveryCodeFormProps } from './RecoveryCodeFlow';
import { useAccountForm } from './useAccountForm';
import { useCredentialsRequest } from './useCredentialsRequest';

const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });

function CreateAccountForm({ onRecoveryCode }: RecoveryCodeFormProps): ReactElement {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { api } = useServices();
  const saveCredentials = useCredentialsRequest(onRecoveryCode);
  const passwordInput = useRef<TextInputHandle>(null);
  const form = useAccountForm({
    initialValues: { email, password: '' },
    schema: signUpSchema,
    fieldNamesByErrorCode: { email_taken: 'email' },
    onSubmit: ({ fields }) => saveCredentials(fields, () => signUp(api, fields)),
  });

  return (
    <FormScreen title="Create account" form={form} saveLabel="Create account">
      <Text variant="headline">Never lose a season.</Text>
      <Text color="secondaryText">
        An account backs up your garden and its photos, and brings them to any phone you sign in on.
      </Text>
      <EmailField
        hint="Only for signing in. Other growers never see it."
        autoFocus
        {...form.bindField('email')}
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <NewPasswordField
        label="Password"
        ref={passwordInput}
        {...form.bindField('password')}
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}

export function CreateAccountScreen(): ReactElement {
  return <RecoveryCodeFlow Form={CreateAccountForm} />;
}
