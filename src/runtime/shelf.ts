import type { KeyValueStorage } from '@device/types';

/** The format of everything the phone stores. Raising it needs a migration. */
const STORAGE_FORMAT = 1;

export function pack(value: unknown): string {
  return JSON.stringify({ format: STORAGE_FORMAT, value });
}

export function unpack<Value>(stored: string | null): Value | undefined {
  return stored === null ? undefined : JSON.parse(stored).value;
}

/** The part of the phone's storage under one prefix. Keep each value under 1 MB. */
export class Shelf {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
  ) {}

  async read<Value>(key: string): Promise<Value | undefined> {
    return unpack(await this.storage.getItem(this.prefix + key));
  }

  write(key: string, value: unknown): Promise<void> {
    return this.storage.setItem(this.prefix + key, pack(value));
  }

  remove(key: string): Promise<void> {
    return this.storage.removeItem(this.prefix + key);
  }

  async keys(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys
      .filter(key => key.startsWith(this.prefix))
      .map(key => key.slice(this.prefix.length));
  }

  async clear(): Promise<void> {
    const keys = await this.keys();
    await Promise.all(keys.map(key => this.remove(key)));
  }
}
