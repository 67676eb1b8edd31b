import { useEffect, useState } from 'react';

import { SECOND_MS } from '@haulfinch/data';

const REFRESH_INTERVAL_MS = 30 * SECOND_MS;

/** The time, refreshed often enough for texts such as "5 min ago". */
export function useCurrentTimeMs(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
