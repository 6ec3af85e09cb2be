import { useEffect, useState } from 'react';

/** This device's time in epoch milliseconds, renewed at an interval. Use it in the smallest part that shows it. */
export function useNow(everyMs = 1000): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}
