/** The part of `AsyncDisposableStack` that is needed here; Node 20 lacks it. */
export class CleanupStack {
  private readonly callbacks: (() => Promise<unknown>)[] = [];

  defer(callback: () => Promise<unknown>): void {
    this.callbacks.push(callback);
  }

  /** Runs each callback once, last in first out. */
  async dispose(): Promise<void> {
    for (const callback of this.callbacks.splice(0).reverse()) await callback();
  }
}
