import type { Unsubscribe } from '../types';

const ECHO_MS = 5_000;

/** Carries taps on notifications to the screens, which may not be up yet. */
export class TapRelay {
  private listener: ((id: string) => void) | null = null;
  private heldId: string | null = null;
  private readonly heardIds = new Set<string>();
  private last = { id: '', at: 0 };

  /** Android can report the tap that launched the app twice. */
  report(id: string, at: number): void {
    if (id === this.last.id && at - this.last.at < ECHO_MS) {
      return;
    }
    this.last = { id, at };
    this.heardIds.add(id);
    this.heldId = id;
    this.deliver();
  }

  /** Android goes on naming the notification that launched the app, long after its tap was heard. */
  reportLaunch(id: string, at: number): void {
    if (!this.heardIds.has(id)) {
      this.report(id, at);
    }
  }

  listen(listener: (id: string) => void): Unsubscribe {
    this.listener = listener;
    this.deliver();
    return () => {
      this.listener = null;
    };
  }

  private deliver(): void {
    if (this.listener && this.heldId) {
      this.listener(this.heldId);
      this.heldId = null;
    }
  }
}
