/** One held request. A wake-up that comes while it is busy reading is kept for its next sleep. */
export class Wait {
  private isWoken = false;
  private isOver = false;
  private resume = (): void => {};

  wake(): void {
    this.isWoken = true;
    this.resume();
  }

  end(): void {
    this.isOver = true;
    this.resume();
  }

  /** Resolves with true when there may be news, and with false when the wait is over. */
  async sleep(): Promise<boolean> {
    if (!this.isWoken && !this.isOver) {
      await new Promise<void>(resolve => (this.resume = resolve));
    }
    this.isWoken = false;
    return !this.isOver;
  }
}

/** The requests that one process holds, by the users and workshops whose news they await. */
export class WaitingRoom {
  private readonly byAudience = new Map<string, Set<Wait>>();
  private isClosed = false;

  /** Runs `work` with a wait that hears of these audiences, and ends after `seconds`. */
  async hold<Result>(
    audiences: string[],
    seconds: number,
    work: (wait: Wait) => Promise<Result>,
  ): Promise<Result> {
    const wait = new Wait();
    const timer = setTimeout(
      () => wait.end(),
      this.isClosed ? 0 : seconds * 1_000,
    );
    audiences.forEach(audience => this.add(audience, wait));
    try {
      return await work(wait);
    } finally {
      clearTimeout(timer);
      audiences.forEach(audience => this.remove(audience, wait));
    }
  }

  wake(audience: string): void {
    this.byAudience.get(audience)?.forEach(wait => wait.wake());
  }

  wakeAll(): void {
    this.byAudience.forEach((_, audience) => this.wake(audience));
  }

  /** Ends every wait, and holds no more. */
  close(): void {
    this.isClosed = true;
    this.byAudience.forEach(waits => waits.forEach(wait => wait.end()));
  }

  private add(audience: string, wait: Wait): void {
    const waits = this.byAudience.get(audience) ?? new Set();
    this.byAudience.set(audience, waits.add(wait));
  }

  private remove(audience: string, wait: Wait): void {
    const waits = this.byAudience.get(audience);
    waits?.delete(wait);
    if (waits?.size === 0) {
      this.byAudience.delete(audience);
    }
  }
}
