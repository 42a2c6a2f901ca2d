import { router } from 'expo-router';
import AtSign from 'lucide-react-native/icons/at-sign';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useAccount } from '@/stores/sessionStore';
import { useSettingsStore } from '@/stores/settingsStore';
import { useColors } from '@/theme/useTheme';

import { useSignOut } from './useSignOut';

/** A guest cannot sign out, because nothing could sign in to the account again. */
function GuestRows(): ReactElement {
  return (
    <List>
      <Row
        icon={AtSign}
        title="Add an e-mail"
        subtitle="You are a guest. With an e-mail you can sign out, and get your garden back on a new phone."
        onPress={() => router.navigate('/create-account')}
      />
      <Row
        icon={LogIn}
        title="Sign in to another account"
        subtitle="Your garden and any purchase come along."
        onPress={() => router.navigate('/sign-in')}
      />
    </List>
  );
}

function SignedInRows({ email }: { email: string }): ReactElement {
  const colors = useColors();
  const signOutAction = useSignOut();
  return (
    <List>
      <Row icon={AtSign} title="E-mail" subtitle={email} />
      <Row icon={Lock} title="Change password" onPress={() => router.navigate('/change-password')} />
      <Row icon={KeyRound} title="Replace recovery code" onPress={() => router.navigate('/recovery-code')} />
      <Row
        icon={LogOut}
        title="Sign out"
        aria-busy={signOutAction.isPending}
        trailing={signOutAction.isPending ? <ActivityIndicator aria-hidden color={colors.secondaryText} /> : null}
        onPress={signOutAction.runAction}
      />
    </List>
  );
}

export function AccountSection(): ReactElement {
  const email = useAccount()?.email;
  const displayName = useSettingsStore((settings) => settings.displayName);
  return (
    <Section title="Account">
      <List>
        <Row
          icon={UserRound}
          title="Display name"
          subtitle={displayName || 'Not set'}
          onPress={() => router.navigate('/display-name')}
        />
        {email === null && <GuestRows />}
        {typeof email === 'string' && <SignedInRows email={email} />}
        <Row icon={Trash2} title="Delete my data" isDestructive onPress={() => router.navigate('/delete-data')} />
      </List>
    </Section>
  );
}
