import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useIsPro } from '@/stores/entitlementStore';

import { usePurchase } from './usePurchase';

/** The price, Unlock and Restore. With Pro, only Restore remains. */
export function PurchaseButtons(): ReactElement {
  const isPro = useIsPro();
  const { displayPrice, outcomeNotice, availabilityNotice, pendingAction, runAction } = usePurchase();
  const notice = isPro ? outcomeNotice : (outcomeNotice ?? availabilityNotice);
  return (
    <>
      {notice && <Notice {...notice} />}
      {!isPro && (
        <>
          <Text color="secondaryText" align="center">
            <Text isInline isEmphasized>
              {displayPrice === null ? 'One payment.' : `${displayPrice}, once.`}
            </Text>{' '}
            No subscription.
          </Text>
          <Button
            label="Unlock for life"
            isPending={pendingAction === 'purchase'}
            onPress={() => runAction('purchase')}
          />
        </>
      )}
      <TextButton
        label={pendingAction === 'restore' ? 'Restoring…' : 'Restore purchase'}
        disabled={pendingAction !== null}
        onPress={() => runAction('restore')}
        style={styles.restore}
      />
    </>
  );
}

const styles = StyleSheet.create({
  restore: { marginTop: -4, marginBottom: -12 },
});
