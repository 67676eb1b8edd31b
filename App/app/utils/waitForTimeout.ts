/** Resolves to true after `delayMs`, or to false as soon as `signal` aborts. */
export function waitForTimeout(
  delayMs: number,
  signal: AbortSignal,
): Promise<boolean> {
  if (signal.aborted) return Promise.resolve(false);
  return new Promise(resolve => {
    const timer = setTimeout(() => {
      signal.removeEventListener('abort', cancelTimer);
      resolve(true);
    }, delayMs);
    function cancelTimer() {
      clearTimeout(timer);
      resolve(false);
    }
    signal.addEventListener('abort', cancelTimer);
  });
}
