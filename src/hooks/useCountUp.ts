import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { durations } from '../styles';

const STEP_COUNT = 10;

/** Returns a number that counts toward `target` whenever it changes. */
export function useCountUp(target: number): number {
  const [shownValue, setShownValue] = useState(target);
  const latestValue = useRef(target);

  useEffect(() => {
    const startValue = latestValue.current;
    if (startValue === target) return;
    let step = 0;
    const interval = setInterval(() => {
      step += 1;
      latestValue.current = Math.round(startValue + ((target - startValue) * step) / STEP_COUNT);
      setShownValue(latestValue.current);
      if (step === STEP_COUNT) clearInterval(interval);
    }, durations.long / STEP_COUNT);
    return () => clearInterval(interval);
  }, [target]);

  return useReducedMotion() ? target : shownValue;
}
