const DEFAULT_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 20;

type Falsy = false | null | undefined;

/** Polls on real timers until `getValue` returns a truthy value. */
export async function waitUntil<Value>(
  getValue: () => Value | Falsy | Promise<Value | Falsy>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Value> {
  const deadlineMs = Date.now() + timeoutMs;
  while (Date.now() < deadlineMs) {
    const value = await getValue();
    if (value) return value;
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`Timed out after ${timeoutMs} ms: ${getValue.toString()}`);
}
