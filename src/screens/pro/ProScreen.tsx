import type { ReactElement } from 'react';

import { ProOffer } from '@/components/pro/ProOffer';

export function ProScreen(): ReactElement {
  return <ProOffer />;
}
