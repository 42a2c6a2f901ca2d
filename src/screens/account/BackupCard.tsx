import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useAccount, useSessionStore } from '@/stores/sessionStore';

import { SyncStatusDetails } from './SyncStatusDetails';

const NO_ACCOUNT_PROMPT = {
  icon: CloudUpload,
  title: 'Back up your garden',
  subtitle: 'It is only on this phone. A free account keeps it safe.',
};

const EXPIRED_PROMPT = {
  icon: CloudOff,
  title: 'You have been signed out',
  subtitle: 'Your garden is still on this phone. Sign in to back up your changes.',
};

function SignInPrompt(): ReactElement {
  const hasExpired = useSessionStore((state) => state.expiredAccount !== null);
  return (
    <>
      <Row {...(hasExpired ? EXPIRED_PROMPT : NO_ACCOUNT_PROMPT)} />
      <View style={styles.buttons}>
        <Button
          label="Sign in"
          variant={hasExpired ? 'primary' : 'secondary'}
          isCompact
          onPress={() => router.navigate('/sign-in')}
          style={styles.button}
        />
        <Button
          label="Create account"
          variant={hasExpired ? 'secondary' : 'primary'}
          isCompact
          onPress={() => router.navigate('/create-account')}
          style={styles.button}
        />
      </View>
    </>
  );
}

export function BackupCard(): ReactElement {
  const account = useAccount();
  return <Card style={styles.card}>{account ? <SyncStatusDetails /> : <SignInPrompt />}</Card>;
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingTop: 4 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
