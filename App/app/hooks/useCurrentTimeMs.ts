import { useEffect, useState } from 'react';

import { SECOND_MS } from '@haulfinch/data';

/** The current time. The default interval suits texts such as "5 min ago". */
export function useCurrentTimeMs(refreshIntervalMs = 30 * SECOND_MS): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), refreshIntervalMs);
    return () => clearInterval(timer);
  }, [refreshIntervalMs]);
  return nowMs;
}
