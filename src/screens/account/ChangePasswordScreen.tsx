import { useRef, type ReactElement } from 'react';
import * as z from 'zod';

import { FormScreen } from '@/components/forms/FormScreen';
import { Text } from '@/components/ui/Text';
import type { TextInputHandle } from '@/components/ui/TextInput';
import { useServices } from '@/hooks/useServices';
import { changePassword } from '@/lib/api/accountApi';
import { showToast } from '@/stores/toastStore';

import { NewPasswordField, PasswordField } from './CredentialFields';
import { newPasswordSchema, passwordSchema } from './credentialSchemas';
import { useAccountForm } from './useAccountForm';

const passwordChangeSchema = z.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema });

export function ChangePasswordScreen(): ReactElement {
  const { api } = useServices();
  const newPasswordInput = useRef<TextInputHandle>(null);
  const form = useAccountForm({
    initialValues: { currentPassword: '', newPassword: '' },
    schema: passwordChangeSchema,
    fieldNamesByErrorCode: { wrong_password: 'currentPassword' },
    async onSubmit({ fields, completeSubmission }) {
      await changePassword(api, fields);
      showToast('Password changed');
      completeSubmission();
    },
  });

  return (
    <FormScreen title="Change password" form={form} saveLabel="Save password">
      <Text color="secondaryText">You stay signed in here. Your other phones will ask for the new password.</Text>
      <PasswordField
        label="Current password"
        autoFocus
        returnKeyType="next"
        submitBehavior="submit"
        {...form.bindField('currentPassword')}
        onSubmitEditing={() => newPasswordInput.current?.focus()}
      />
      <NewPasswordField
        label="New password"
        ref={newPasswordInput}
        {...form.bindField('newPassword')}
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
