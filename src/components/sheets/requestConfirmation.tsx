import { Button } from '@/components/ui/Button';
import { playWarningHaptic } from '@/lib/platform/haptics';
import { showSheet } from '@/stores/sheetStore';

interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Resolves with false when the grower cancels or dismisses the sheet. */
export async function requestConfirmation({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
}: ConfirmationOptions): Promise<boolean> {
  const isConfirmed = await showSheet<boolean>({
    title,
    message,
    renderContent: (closeSheet) => (
      <>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={() => closeSheet(true)}
        />
        <Button
          label={cancelLabel}
          variant={isDestructive ? 'primary' : 'secondary'}
          onPress={() => closeSheet(false)}
        />
      </>
    ),
  });
  if (isConfirmed && isDestructive) playWarningHaptic();
  return isConfirmed === true;
}
