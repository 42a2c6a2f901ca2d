import type { ReactElement } from 'react';
import * as z from 'zod';

import { FormScreen } from '@/components/forms/FormScreen';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { replaceRecoveryCode } from '@/lib/api/accountApi';

import { PasswordField } from './CredentialFields';
import { passwordSchema } from './credentialSchemas';
import { RecoveryCodeFlow, type RecoveryCodeFormProps } from './RecoveryCodeFlow';
import { useAccountForm } from './useAccountForm';

const passwordFormSchema = z.object({ password: passwordSchema });

function ReplaceRecoveryCodeForm({ onRecoveryCode }: RecoveryCodeFormProps): ReactElement {
  const { api } = useServices();
  const form = useAccountForm({
    initialValues: { password: '' },
    schema: passwordFormSchema,
    fieldNamesByErrorCode: { wrong_password: 'password' },
    async onSubmit({ fields }) {
      const { recoveryCode } = await replaceRecoveryCode(api, fields);
      onRecoveryCode(recoveryCode);
    },
  });

  return (
    <FormScreen title="Recovery code" form={form} saveLabel="Get a new code">
      <Text color="secondaryText">
        Lost your code, or has someone else seen it? Enter your password to get a new one. The old code stops working.
      </Text>
      <PasswordField label="Password" autoFocus {...form.bindField('password')} onSubmitEditing={form.submitForm} />
    </FormScreen>
  );
}

export function ReplaceRecoveryCodeScreen(): ReactElement {
  return <RecoveryCodeFlow Form={ReplaceRecoveryCodeForm} />;
}
