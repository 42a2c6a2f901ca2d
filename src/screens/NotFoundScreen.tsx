import type { ReactElement } from 'react';

import { NotFoundState } from '@/components/layout/NotFoundState';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <ScrollBody>
        <NotFoundState />
      </ScrollBody>
    </Screen>
  );
}
