/** The part of `AsyncDisposableStack` that is needed here; Node 20 lacks it. */
export class CleanupStack {
  private readonly callbacks: (() => Promise<unknown>)[] = [];

  defer(callback: () => Promise<unknown>): void {
    this.callbacks.push(callback);
  }

  /** Runs each callback once, last in first out, even after one has rejected. */
  async dispose(): Promise<void> {
    const errors: unknown[] = [];
    for (const callback of this.callbacks.splice(0).reverse()) {
      try {
        await callback();
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length > 0) throw new AggregateError(errors, 'Cleanup failed');
  }
}
