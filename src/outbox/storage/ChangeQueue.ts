import type { Device } from '@device/types';
import type { ErrorInfo } from '@services/ApiError';
import { JsonStore } from '@storage/JsonStore';
import { isConflict, newChange, type Change } from '../change';
import { definitionOf } from '../commands';
import { storedEntry, type Entry } from './entry';
import { repeatedEdits } from './requestToCommand';

const REMAINS_SHOWN = 1_000;

/** One user's unsent changes, in order, each under a storage key of its own. */
export class ChangeQueue {
  private readonly store: JsonStore;
  private readonly entries = new Map<string, Entry>();
  private lastPosition = 0;

  constructor(
    private readonly device: Pick<Device, 'storage' | 'files'>,
    userId: string,
    private readonly onChange: () => void = () => {},
  ) {
    this.store = new JsonStore(device.storage, `outbox/${userId}/`);
  }

  get changes(): Change[] {
    return [...this.entries.values()]
      .filter(({ isDiscarded }) => !isDiscarded)
      .sort((a, b) => a.position - b.position)
      .map(({ change }) => change);
  }

  get discarded(): Change[] {
    return [...this.entries.values()]
      .filter(({ isDiscarded }) => isDiscarded)
      .map(({ change }) => change);
  }

  has(id: string): boolean {
    const entry = this.entries.get(id);
    return entry !== undefined && !entry.isDiscarded;
  }

  async load(): Promise<void> {
    for (const id of await this.store.keys()) {
      const entry =
        (await this.store.read(storedEntry(id))) ?? (await this.setAside(id));
      this.entries.set(id, entry);
      this.lastPosition = Math.max(this.lastPosition, entry.position);
    }
    for (const { id } of repeatedEdits(this.changes)) {
      await this.remove(id);
    }
  }

  /** Adds the change at the end, or replaces the one with its id in place. */
  put(change: Change): Promise<void> {
    const position =
      this.entries.get(change.id)?.position ?? ++this.lastPosition;
    return this.write({ position, change });
  }

  /** Does not bring back a change that has been discarded meanwhile. */
  async update(change: Change): Promise<void> {
    if (this.has(change.id)) {
      await this.put(change);
    }
  }

  async refuse(id: string, error: ErrorInfo): Promise<void> {
    const entry = this.entries.get(id);
    if (entry) {
      await this.write({ ...entry, change: { ...entry.change, error } });
    }
  }

  /** Puts these in its place, ahead of whatever followed it. */
  async replace(id: string, changes: Change[]): Promise<void> {
    const start = this.entries.get(id)?.position ?? 0;
    const later = [...this.entries.values()]
      .map(({ position }) => position)
      .filter(position => position > start);
    const step = (Math.min(start + 1, ...later) - start) / changes.length;
    for (const [index, change] of changes.entries()) {
      await this.write({ position: start + index * step, change });
    }
    await this.remove(id);
  }

  async discard(id: string): Promise<void> {
    const entry = this.entries.get(id);
    if (entry && 'edit' in entry.change.payload && !isConflict(entry.change)) {
      await this.write({ ...entry, isDiscarded: true });
    } else {
      await this.remove(id);
    }
  }

  /** A waiting edit may have been typed over one, so they stay while anything waits. */
  async forgetDiscarded(savedBefore: Date): Promise<void> {
    for (const { id, savedAt } of this.changes.length > 0
      ? []
      : this.discarded) {
      if (new Date(savedAt) <= savedBefore) {
        await this.remove(id);
      }
    }
  }

  async remove(id: string): Promise<void> {
    const change = this.entries.get(id)?.change;
    const file = change && definitionOf(change).file?.(change.payload);
    await this.store.remove(id);
    this.entries.delete(id);
    this.onChange();
    if (file) {
      await this.device.files.remove(file);
    }
  }

  async clear(): Promise<void> {
    for (const id of [...this.entries.keys()]) {
      await this.remove(id);
    }
  }

  private async write(entry: Entry): Promise<void> {
    await this.store.write(storedEntry(entry.change.id), entry);
    this.entries.set(entry.change.id, entry);
    this.onChange();
  }

  /** The stored text stays as it is, until the user discards it or an update can read it. */
  private async setAside(id: string): Promise<Entry> {
    const text = ((await this.store.readText(id)) ?? '').slice(
      0,
      REMAINS_SHOWN,
    );
    const change = newChange({ type: 'unreadable', payload: { text } }, '');
    return {
      position: 0,
      change: { ...change, id, error: { code: 'unreadableChange' } },
    };
  }
}
