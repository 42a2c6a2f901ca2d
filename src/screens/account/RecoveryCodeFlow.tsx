import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShareIcon from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactElement } from 'react';
import { Share, StyleSheet } from 'react-native';

import { IconArtwork } from '@/components/illustrations/IconArtwork';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { requestConfirmation } from '@/components/sheets/requestConfirmation';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { goBack } from '@/navigation/goBack';
import { showToast } from '@/stores/toastStore';

export interface RecoveryCodeFormProps {
  onRecoveryCode: (recoveryCode: string) => void;
}

function RecoveryCodeView({ recoveryCode }: { recoveryCode: string }): ReactElement {
  const navigation = useNavigation();
  const isCodeSaved = useRef(false);
  const shareAction = useAsyncAction(
    () => Share.share({ message: recoveryCode }, { subject: 'Overtop recovery code' }),
    'Could not share the code. Write it down instead.',
  );

  usePreventRemove(true, async ({ data }) => {
    isCodeSaved.current ||= await requestConfirmation({
      title: 'Have you saved the code?',
      message: 'It is not shown again.',
      confirmLabel: 'Yes, it is saved',
      cancelLabel: 'Not yet',
    });
    if (isCodeSaved.current) navigation.dispatch(data.action);
  });

  function confirmCodeSaved(): void {
    if (isCodeSaved.current) return;
    isCodeSaved.current = true;
    goBack();
  }

  return (
    <Screen>
      <ScrollBody
        footer={
          <>
            <Button label="Copy or save" icon={ShareIcon} variant="secondary" onPress={shareAction.runAction} />
            <Button label="I have saved it" onPress={confirmCodeSaved} />
          </>
        }
      >
        <EmptyState
          artwork={<IconArtwork icon={KeyRound} />}
          title="Your recovery code"
          message="If you forget your password, this code is the only way back in. Keep it away from this phone, such as with your seeds."
        >
          <Card style={styles.codeCard}>
            <Text selectable variant="value" color="accentText" isEmphasized align="center">
              {recoveryCode}
            </Text>
          </Card>
          <Notice message="Shown only once. Any earlier code no longer works." />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}

/** A form, and then the recovery code that it obtained. The code stays out of the URL and of storage. */
export function RecoveryCodeFlow({ Form }: { Form: (props: RecoveryCodeFormProps) => ReactElement }): ReactElement {
  const [recoveryCode, setRecoveryCode] = useState<string | null>(null);
  const navigation = useNavigation();

  /** The grower can close the form during its request. The server has then issued a code that nobody sees. */
  function showRecoveryCode(newCode: string): void {
    if (navigation.isFocused()) setRecoveryCode(newCode);
    else showToast('You left before your recovery code was shown. Get a new one in Settings.', 'error');
  }

  if (recoveryCode === null) return <Form onRecoveryCode={showRecoveryCode} />;
  return <RecoveryCodeView recoveryCode={recoveryCode} />;
}

const styles = StyleSheet.create({
  codeCard: { paddingHorizontal: 8, paddingVertical: 24, marginBottom: 4 },
});
