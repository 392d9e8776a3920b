import { useEffect, useRef, useState } from 'react';
import { Easing } from 'react-native';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { tokens } from '../../../theme';

const easeOut = Easing.out(Easing.cubic);

/** Eases up to `target` when it rises. A first or lower value is returned at once. */
export function useCountUp(target: number): number {
  const isMotionReduced = useReducedMotion();
  const isAnimated = useIsForeground() && !isMotionReduced;
  const [value, setValue] = useState(target);
  const previousTarget = useRef(target);

  useEffect(() => {
    const startValue = previousTarget.current;
    previousTarget.current = target;
    if (!isAnimated || target <= startValue) {
      setValue(target);
      return undefined;
    }
    let startTime: number | undefined;
    let frameId = requestAnimationFrame(function drawFrame(time: number): void {
      startTime ??= time;
      const progress = Math.min(1, (time - startTime) / tokens.duration.slow);
      setValue(startValue + (target - startValue) * easeOut(progress));
      if (progress < 1) {
        frameId = requestAnimationFrame(drawFrame);
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [target, isAnimated]);

  return isAnimated ? Math.min(value, target) : target;
}
