import { router, useFocusEffect } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import * as z from 'zod';

import { PumpkinArtwork } from '@/components/illustrations/PumpkinArtwork';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { TextInputHandle } from '@/components/ui/TextInput';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useStartSession } from '@/hooks/useStartSession';
import { signIn } from '@/lib/api/accountApi';
import { skipSignIn, useIsFirstRun, useSessionStore } from '@/stores/sessionStore';
import { PAGE_MARGIN } from '@/theme/tokens';

import { EmailField, PasswordField } from './CredentialFields';
import { emailSchema, passwordSchema } from './credentialSchemas';
import { useAccountForm } from './useAccountForm';

/** In a shorter window the artwork moves beside the name, so that every button stays in view. */
const MIN_TALL_WINDOW_HEIGHT = 740;

const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

function BrandHeader({ isTall }: { isTall: boolean }): ReactElement {
  return (
    <View style={isTall ? styles.tallHeader : styles.shortHeader}>
      <View style={styles.artwork}>
        <PumpkinArtwork width={isTall ? 280 : 88} activeTape="ssIn" />
      </View>
      <View style={styles.names}>
        <Text role="heading" fontSize={isTall ? 56 : 34}>
          Overtop
        </Text>
        <Text variant={isTall ? 'button' : 'caption'} color="secondaryText">
          Your giant, from seed to scale.
        </Text>
      </View>
    </View>
  );
}

export function SignInScreen(): ReactElement {
  const { api } = useServices();
  const startSession = useStartSession();
  // Read once, so that the layout does not change during the exit transition.
  const [isFirstRun] = useState(useIsFirstRun());
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const expiredEmail = useSessionStore((state) => state.expiredAccount?.email);
  const isSignedIn = useSessionStore((state) => Boolean(state.account?.email));
  const passwordInput = useRef<TextInputHandle>(null);
  const form = useAccountForm({
    initialValues: { email: expiredEmail ?? '', password: '' },
    schema: signInSchema,
    fieldNamesByErrorCode: { invalid_credentials: 'password' },
    async onSubmit({ fields }) {
      await startSession(await signIn(api, fields), fields.email);
    },
  });
  const { leaveScreen } = form;
  const skipAction = useAsyncAction(async () => {
    await skipSignIn();
    leaveScreen();
  });

  // Create account and Forgot password also sign in, and then return here.
  useFocusEffect(
    useCallback(() => {
      if (isSignedIn) leaveScreen();
    }, [isSignedIn, leaveScreen]),
  );

  function openForm(pathname: '/create-account' | '/forgot-password'): void {
    router.navigate({ pathname, params: { email: form.values.email } });
  }

  return (
    <Screen>
      {!isFirstRun && <IconButton icon={X} label="Close" onPress={leaveScreen} style={styles.closeButton} />}
      <ScrollBody contentStyle={!isTall && styles.shortContent}>
        <BrandHeader isTall={isTall} />
        <EmailField {...form.bindField('email')} onSubmitEditing={() => passwordInput.current?.focus()} />
        <PasswordField
          label="Password"
          ref={passwordInput}
          {...form.bindField('password')}
          returnKeyType="go"
          onSubmitEditing={form.submitForm}
        />
        {form.errorSummary !== null && <Notice tone="error" message={form.errorSummary} />}
        <View style={styles.actions}>
          <Button label="Sign in" isPending={form.isSubmitting} onPress={form.submitForm} />
          <View style={styles.links}>
            <TextButton label="Create an account" onPress={() => openForm('/create-account')} />
            <TextButton label="Forgot password?" color="secondaryText" onPress={() => openForm('/forgot-password')} />
          </View>
        </View>
        {isFirstRun && <Button label="Start without an account" variant="secondary" onPress={skipAction.runAction} />}
        <Text variant="caption" color="secondaryText" align="center">
          {isFirstRun
            ? 'Works with no signal. Add an account any time.'
            : 'Signing in backs up the garden on this phone.'}
        </Text>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  closeButton: { alignSelf: 'flex-start', marginLeft: PAGE_MARGIN, marginTop: 4 },
  shortContent: { gap: 8 },
  tallHeader: { gap: 12, paddingTop: 20, paddingBottom: 4 },
  shortHeader: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingTop: 20, paddingBottom: 8 },
  artwork: { alignItems: 'center' },
  names: { flexShrink: 1 },
  actions: { flexGrow: 1, paddingTop: 4 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 16, marginTop: 4 },
});
