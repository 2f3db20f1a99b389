import {useEffect, useReducer} from 'react';

const MINUTE_MS = 60000;

/** Renders the caller again every minute, so that a relative time stays true. */
export default function useMinuteTick() {
  const [, incrementTick] = useReducer(tickCount => tickCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(incrementTick, MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
}
