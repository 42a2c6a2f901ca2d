import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { DELETE_FAILURE_MESSAGE, useAsyncAction } from '@/hooks/useAsyncAction';
import type { FormSubmission } from '@/hooks/useForm';
import { ScreenHeader } from '@/navigation/ScreenHeader';

interface FormScreenProps {
  title: string;
  subtitle?: string;
  form: FormSubmission;
  saveLabel: string;
  /** Shown in the header of a form that edits a stored record. */
  deleteAction?: { label: string; onPress: () => Promise<void> };
  children: ReactNode;
}

/** A form with a close button, and a save button that stays above the keyboard. */
export function FormScreen({
  title,
  subtitle,
  form,
  saveLabel,
  deleteAction,
  children,
}: FormScreenProps): ReactElement {
  const deletionAction = useAsyncAction(async () => deleteAction?.onPress(), DELETE_FAILURE_MESSAGE);
  return (
    <Screen>
      <ScreenHeader title={title} subtitle={subtitle} exitButton="close">
        {deleteAction && <IconButton icon={Trash2} label={deleteAction.label} onPress={deletionAction.runAction} />}
      </ScreenHeader>
      <ScrollBody
        contentStyle={styles.fields}
        footer={
          <>
            {form.errorSummary !== null && <Notice tone="error" message={form.errorSummary} />}
            <Button label={saveLabel} isPending={form.isSubmitting} onPress={form.submitForm} />
          </>
        }
      >
        {children}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 16, paddingTop: 8 },
});
