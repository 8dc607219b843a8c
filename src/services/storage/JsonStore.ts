import type { KeyValueStore } from '../../device';

/** Written with every value. Raise it, and migrate in `get`, when a released shape changes. */
const FORMAT_VERSION = 1;

/** Names a stored value, and gives its type and the value that it has before its first write. */
export interface StorageKey<Value> {
  name: string;
  defaultValue: Value;
}

/** Typed, observable JSON values in a key-value store. A write is durable when it returns. */
export class JsonStore {
  private readonly parsedValues = new Map<string, unknown>();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly store: KeyValueStore) {}

  /** Returns the same object until the value is next written. */
  get<Value>({ name, defaultValue }: StorageKey<Value>): Value {
    if (!this.parsedValues.has(name)) {
      const json = this.store.getItem(name);
      this.parsedValues.set(
        name,
        json === null
          ? defaultValue
          : (JSON.parse(json) as { value: Value }).value,
      );
    }
    return this.parsedValues.get(name) as Value;
  }

  set<Value>({ name }: StorageKey<Value>, value: NoInfer<Value>): void {
    this.store.setItem(
      name,
      JSON.stringify({ formatVersion: FORMAT_VERSION, value }),
    );
    this.parsedValues.set(name, value);
    this.notifyListeners();
  }

  update<Value>(
    key: StorageKey<Value>,
    getNextValue: (value: Value) => NoInfer<Value>,
  ): void {
    this.set(key, getNextValue(this.get(key)));
  }

  remove({ name }: StorageKey<unknown>): void {
    this.store.removeItem(name);
    this.parsedValues.delete(name);
    this.notifyListeners();
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private notifyListeners(): void {
    this.listeners.forEach(listener => listener());
  }
}
