// Runs one task at a time. Asking during a run queues a single further run, which sees all that changed meanwhile.
export class Repeater {
  private current: Promise<void> = Promise.resolve();
  private next: Promise<void> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  /** `task` may answer how many milliseconds to wait before it runs again by itself. */
  constructor(
    private readonly task: () => Promise<number | void>,
    private readonly onError: (error: unknown) => void,
  ) {}

  /** Resolves after a run that started no earlier than this call. */
  run(): Promise<void> {
    this.next ??= this.current = this.current.then(async () => {
      this.next = null;
      clearTimeout(this.timer);
      if (this.isStopped) return;
      const delay = await this.task().catch((error: unknown) =>
        this.isStopped ? undefined : this.onError(error),
      );
      if (delay !== undefined) this.runIn(delay);
    });
    return this.next;
  }

  runIn(delayMs: number): void {
    clearTimeout(this.timer);
    if (!this.isStopped) this.timer = setTimeout(() => void this.run(), delayMs);
  }

  /** Resolves when any run under way has ended. */
  stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.timer);
    return this.current;
  }
}

const LONGEST_WAIT_MS = 5 * 60_000;

/** 2 s after the first failure, then twice as long each time. */
export const backoffAfter = (failures: number): number => Math.min(1000 * 2 ** failures, LONGEST_WAIT_MS);
