import type { Device } from '@device/types';
import type { Change } from '@store/outbox.slice';
import { Shelf } from '../shelf';

interface Placed {
  position: number;
  change: Change;
}

/** One user's unsent changes, in order, each under a storage key of its own. */
export class ChangeQueue {
  private readonly shelf: Shelf;
  private readonly placed = new Map<string, Placed>();
  private lastPosition = 0;

  constructor(
    private readonly device: Device,
    userId: string,
    private readonly onChange: () => void,
  ) {
    this.shelf = new Shelf(device.storage, `outbox/${userId}/`);
  }

  get changes(): Change[] {
    return [...this.placed.values()]
      .sort((a, b) => a.position - b.position)
      .map(({ change }) => change);
  }

  async load(): Promise<void> {
    for (const id of await this.shelf.keys()) {
      const placed = (await this.shelf.read<Placed>(id)) as Placed;
      this.placed.set(id, placed);
      this.lastPosition = Math.max(this.lastPosition, placed.position);
    }
  }

  /** Adds the change at the end, or replaces the one with its id in place. */
  async put(change: Change): Promise<void> {
    const position =
      this.placed.get(change.id)?.position ?? ++this.lastPosition;
    await this.shelf.write(change.id, { position, change });
    this.placed.set(change.id, { position, change });
    this.onChange();
  }

  /** Does not bring back a change that has been discarded meanwhile. */
  async setRefusal(id: string, refusal: Change['refusal']): Promise<void> {
    const change = this.placed.get(id)?.change;
    if (change) {
      await this.put({ ...change, refusal });
    }
  }

  async remove(id: string): Promise<void> {
    const file = this.placed.get(id)?.change.call.file;
    await this.shelf.remove(id);
    this.placed.delete(id);
    this.onChange();
    if (file) {
      await this.device.files.remove(file);
    }
  }
}
