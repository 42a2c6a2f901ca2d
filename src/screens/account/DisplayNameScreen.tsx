import type { ReactElement } from 'react';
import * as z from 'zod';

import { createTextSchema } from '@/components/forms/fieldSchemas';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { useForm } from '@/hooks/useForm';
import { MAX_DISPLAY_NAME_LENGTH } from '@/lib/domain/limits';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';

const displayNameSchema = z.object({ displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH) });

export function DisplayNameScreen(): ReactElement {
  const displayName = useSettingsStore((settings) => settings.displayName);
  const form = useForm({
    initialValues: { displayName },
    schema: displayNameSchema,
    async onSubmit({ changedFields, completeSubmission }) {
      updateSettings(changedFields);
      completeSubmission();
    },
  });

  return (
    <FormScreen title="Your name" form={form} saveLabel="Save name">
      <TextField
        label="Display name"
        hint="Shown beside the results you publish to the leaderboard. Your e-mail is never shown."
        placeholder="Your name, or your patch’s"
        autoFocus
        autoCapitalize="words"
        {...form.bindField('displayName')}
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
