export type Release = () => void;

export interface Channel<Message> {
  emit(message: Message): void;
  subscribe(listener: (message: Message) => void): Release;
}

/** A value that services and, through `useSyncExternalStore`, screens follow. */
export interface Readable<Value> {
  get(): Value;
  subscribe(listener: (value: Value) => void): Release;
}

export interface Store<Value> extends Readable<Value> {
  set(value: Value): void;
}

export function createChannel<Message = void>(): Channel<Message> {
  const listeners = new Set<(message: Message) => void>();
  return {
    emit: message => [...listeners].forEach(listener => listener(message)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function createStore<Value>(initial: Value): Store<Value> {
  const changes = createChannel();
  let value = initial;
  return {
    get: () => value,
    subscribe: listener => changes.subscribe(() => listener(value)),
    set(next) {
      if (Object.is(next, value)) return;
      value = next;
      changes.emit();
    },
  };
}

/** Calls `react` each time the sources make `select` give different data. */
export function onChange<Value>(
  sources: Readable<unknown>[],
  select: () => Value,
  react: (value: Value) => void
): void {
  let last = JSON.stringify(select());
  for (const source of sources) {
    source.subscribe(() => {
      const value = select();
      const data = JSON.stringify(value);
      if (data === last) return;
      last = data;
      react(value);
    });
  }
}
