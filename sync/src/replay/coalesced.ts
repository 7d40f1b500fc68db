/** Runs a task one at a time. All requests that come during a run share one further run. */
export class Coalesced {
  private current: Promise<void> | null = null;
  private next: Promise<void> | null = null;

  constructor(private readonly task: () => Promise<void>) {}

  get isRunning(): boolean {
    return this.current !== null || this.next !== null;
  }

  /** Settles with a run that began no earlier than this call. */
  run(): Promise<void> {
    if (this.next) return this.next;
    if (!this.current) return (this.current = this.task().finally(() => (this.current = null)));
    return (this.next = this.runEnded().then(() => {
      this.next = null;
      return this.run();
    }));
  }

  /** Resolves once the run under way, if any, has ended in whatever way. */
  async runEnded(): Promise<void> {
    await this.current?.catch(() => undefined);
  }
}
