import type { KeyValueStorage } from '@device/types';
import { deserialize, serialize, type Format } from './formats';

export interface StoredItem<Value> extends Format<Value> {
  key: string;
}

/** The part of the phone's storage under one prefix. Keep each value under 1 MB. */
export class JsonStore {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
  ) {}

  under(prefix: string): JsonStore {
    return new JsonStore(this.storage, this.prefix + prefix);
  }

  async read<Value>(item: StoredItem<Value>): Promise<Value | undefined> {
    return deserialize(item, await this.readText(item.key));
  }

  readText(key: string): Promise<string | null> {
    return this.storage.getItem(this.prefix + key).catch(() => null);
  }

  write<Value>(item: StoredItem<Value>, value: Value): Promise<void> {
    return this.storage.setItem(this.prefix + item.key, serialize(item, value));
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
