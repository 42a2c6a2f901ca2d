import type { ReactElement } from 'react';

import { ErrorState, type ErrorStateProps } from './ErrorState';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';

/** An error that replaces the whole app, outside any navigator. */
export function FailureScreen(props: ErrorStateProps): ReactElement {
  return (
    <Screen>
      <ScrollBody>
        <ErrorState {...props} />
      </ScrollBody>
    </Screen>
  );
}
