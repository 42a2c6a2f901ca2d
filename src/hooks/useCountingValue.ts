import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/theme/tokens';

/** Follows targetValue, passing through the whole numbers on the way unless motion is reduced. */
export function useCountingValue(targetValue: number): number {
  const isMotionReduced = useReducedMotion();
  const [displayedValue, setDisplayedValue] = useState(targetValue);
  const latestValue = useRef(targetValue);

  useEffect(() => {
    const startValue = latestValue.current;
    if (startValue === targetValue || isMotionReduced) return;
    const startTimeMs = performance.now();

    let frameId = requestAnimationFrame(function advanceFrame() {
      const progress = Math.min(1, (performance.now() - startTimeMs) / DURATIONS_MS.slow);
      const easedProgress = 1 - (1 - progress) ** 3;
      latestValue.current =
        progress === 1 ? targetValue : Math.round(startValue + (targetValue - startValue) * easedProgress);
      setDisplayedValue(latestValue.current);
      if (progress < 1) frameId = requestAnimationFrame(advanceFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [targetValue, isMotionReduced]);

  return isMotionReduced ? targetValue : displayedValue;
}
