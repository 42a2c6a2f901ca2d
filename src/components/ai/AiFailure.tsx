import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Sunrise from 'lucide-react-native/icons/sunrise';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { IconArtwork } from '@/components/illustrations/IconArtwork';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { describeApiError, hasErrorCode, hasErrorKind } from '@/lib/api/apiError';

/** The server's message for these codes tells the grower what to change. */
const REJECTION_CODES = [
  'invalid_image',
  'no_plant',
  'no_outline',
  'frame_too_small',
  'markers_too_close',
  'implausible_size',
];

const INPUT_KEPT_MESSAGE = 'Your photos and what you entered are still here.';

interface FailureDescription {
  icon: LucideIcon;
  title: string;
  message: string;
  isRetryable: boolean;
}

function describeFailure(error: unknown): FailureDescription {
  if (hasErrorCode(error, ...REJECTION_CODES)) {
    return { icon: ImageOff, title: 'Take another look', message: error.message, isRetryable: false };
  }
  if (hasErrorCode(error, 'daily_limit_reached')) {
    const message = 'You have used all of today’s results for this tool. Nothing was saved.';
    return { icon: Sunrise, title: 'Daily limit reached, try tomorrow', message, isRetryable: false };
  }
  if (hasErrorKind(error, 'offline')) {
    const message = `Try again when you are online. ${INPUT_KEPT_MESSAGE}`;
    return { icon: CloudOff, title: 'No connection', message, isRetryable: true };
  }
  if (hasErrorKind(error, 'timeout') || hasErrorCode(error, 'ai_timeout')) {
    const message = `Check your signal and try again. ${INPUT_KEPT_MESSAGE}`;
    return { icon: Hourglass, title: 'That took too long', message, isRetryable: true };
  }
  if (hasErrorCode(error, 'ai_busy')) {
    const message = `Many growers are sending photos, so try again in a moment. ${INPUT_KEPT_MESSAGE}`;
    return { icon: Hourglass, title: 'Busy right now', message, isRetryable: true };
  }
  return { icon: TriangleAlert, title: 'That did not work', message: describeApiError(error), isRetryable: true };
}

interface AiFailureProps {
  error: unknown;
  onRetry: () => void;
  onDismiss: () => void;
}

export function AiFailure({ error, onRetry, onDismiss }: AiFailureProps): ReactElement {
  const { icon, title, message, isRetryable } = describeFailure(error);
  return (
    <ScrollBody>
      <EmptyState artwork={<IconArtwork icon={icon} />} title={title} message={message}>
        {isRetryable && <Button label="Retry" icon={RotateCw} onPress={onRetry} />}
        <Button label="Back to my photos" variant={isRetryable ? 'secondary' : 'primary'} onPress={onDismiss} />
      </EmptyState>
    </ScrollBody>
  );
}
