import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1000;

interface PollResult<Value> {
  value?: Value;
  hasFailed: boolean;
}

/** `fetchValue` must keep its identity between renders. */
export function usePolledValue<Value>(
  fetchValue: () => Promise<Value>,
): PollResult<Value> {
  const [result, setResult] = useState<PollResult<Value>>({ hasFailed: false });

  useEffect(() => {
    function pollValue() {
      fetchValue().then(
        value => setResult({ value, hasFailed: false }),
        () => setResult(previous => ({ ...previous, hasFailed: true })),
      );
    }
    pollValue();
    const timer = setInterval(pollValue, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [fetchValue]);

  return result;
}
