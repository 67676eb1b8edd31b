import { TagError } from './TagError';

export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new TagError('cancelled');
}

/** Settles like `promise`, or rejects with `cancelled` when `signal` aborts. */
export function rejectOnAbort<Value>(
  promise: Promise<Value>,
  signal: AbortSignal,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new TagError('cancelled'));
    if (signal.aborted) handleAbort();
    signal.addEventListener('abort', handleAbort);
    promise
      .finally(() => signal.removeEventListener('abort', handleAbort))
      .then(resolve, reject);
  });
}

/** Settles like `promise`, or rejects with `error` after `timeoutMs`. */
export function rejectOnTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
  error: TagError,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(error), timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

export function waitForDelay(
  delayMs: number,
  signal: AbortSignal,
): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  const delay = new Promise<void>(resolve => {
    timer = setTimeout(resolve, delayMs);
  });
  return rejectOnAbort(delay, signal).finally(() => clearTimeout(timer));
}
