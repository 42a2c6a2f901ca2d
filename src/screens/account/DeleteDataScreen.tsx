import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type { ReactElement } from 'react';
import * as z from 'zod';

import { TextField } from '@/components/forms/TextField';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useClearDevice } from '@/hooks/useClearDevice';
import { useServices } from '@/hooks/useServices';
import { deleteAccount } from '@/lib/api/accountApi';
import { describeApiError, type ApiError } from '@/lib/api/apiError';
import { ScreenHeader } from '@/navigation/ScreenHeader';
import { useAccount, useSessionStore } from '@/stores/sessionStore';
import { showToast } from '@/stores/toastStore';

import { useAccountForm } from './useAccountForm';

const CONFIRMATION_WORD = 'DELETE';

const confirmationSchema = z.object({
  confirmation: z
    .string()
    .trim()
    .toUpperCase()
    .pipe(z.literal(CONFIRMATION_WORD, `Type the word ${CONFIRMATION_WORD}.`)),
});

/** A request without a response may have deleted the account. The next one then gets 401. */
function describeDeletionError(error: ApiError): string {
  if (error.kind === 'offline') return 'Deleting your account needs a connection. Nothing on this phone was deleted.';
  if (error.kind === 'timeout') return 'The server did not answer in time. Nothing on this phone was deleted.';
  if (error.code === 'unauthorized') return 'This phone is no longer signed in. Tap again to delete what is on it.';
  return describeApiError(error);
}

function reportIncompleteDeletion(error: unknown): void {
  console.warn(error);
  showToast('Could not delete everything on this phone. Try again.', 'error');
}

function DeletionScope(): ReactElement {
  const account = useAccount();
  const expiredAccount = useSessionStore((state) => state.expiredAccount);
  return (
    <List>
      <Row icon={Smartphone} title="Everything on this phone" subtitle="All seasons, photos, reminders and settings." />
      {account && (
        <Row
          icon={Cloud}
          title="Your account and its backup"
          subtitle="Leaderboard results too. A Pro purchase can be restored from the store."
        />
      )}
      {account && (
        <Row
          icon={TabletSmartphone}
          title="Other phones are signed out"
          subtitle="Each keeps its own copy until you delete it there."
        />
      )}
      {expiredAccount && (
        <Row
          icon={Cloud}
          title="Not your backup"
          subtitle={`This phone is signed out. If ${expiredAccount.email ?? 'your account'} still has a backup, sign in first to delete it.`}
        />
      )}
    </List>
  );
}

export function DeleteDataScreen(): ReactElement {
  const { api } = useServices();
  const account = useAccount();
  const clearDevice = useClearDevice();
  const form = useAccountForm({
    initialValues: { confirmation: '' },
    schema: confirmationSchema,
    describeError: describeDeletionError,
    async onSubmit({ completeSubmission }) {
      if (account) await deleteAccount(api);
      await clearDevice().then(() => completeSubmission(), reportIncompleteDeletion);
    },
  });

  return (
    <Screen>
      <ScreenHeader title="Delete my data" exitButton="close" onExit={form.leaveScreen} />
      <ScrollBody
        footer={
          <>
            <TextField
              label={`Type ${CONFIRMATION_WORD} to confirm`}
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              {...form.bindField('confirmation')}
            />
            {form.errorSummary !== null && <Notice tone="error" message={form.errorSummary} />}
            <Button
              label="Delete everything"
              variant="destructive"
              isPending={form.isSubmitting}
              onPress={form.submitForm}
            />
          </>
        }
      >
        <Text variant="headline">There is no undo.</Text>
        <DeletionScope />
      </ScrollBody>
    </Screen>
  );
}
