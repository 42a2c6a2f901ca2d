import type { ReactElement } from 'react';

import { ProOffer } from '@/components/pro/ProOffer';
import { useIsPro } from '@/stores/entitlementStore';

interface ProGateProps {
  routeName: string;
  children: ReactElement;
}

/** The one Pro gate. Without Pro, a route in the (pro) group shows the offer, and its screen does not mount. */
export function ProGate({ routeName, children }: ProGateProps): ReactElement {
  const isPro = useIsPro();
  if (isPro || !routeName.startsWith('(pro)/')) return children;
  return <ProOffer exitButton={routeName.includes('(forms)') ? 'close' : 'back'} />;
}
