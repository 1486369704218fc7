import type { Clock, KeyValueStore, LiveUpdates, NetworkMonitor } from '@/platform/services';

export class FakeNetwork implements NetworkMonitor {
  isConnected = true;
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  subscribe(listener: (isConnected: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => this.listeners.delete(listener);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.listeners.forEach((listener) => listener(isConnected));
  }
}

export class FakeLiveUpdates implements LiveUpdates {
  private readonly listeners = new Set<() => void>();

  connect({ onChange }: Parameters<LiveUpdates['connect']>[0]): () => void {
    this.listeners.add(onChange);
    return () => this.listeners.delete(onChange);
  }

  emitChange(): void {
    this.listeners.forEach((listener) => listener());
  }
}

/** Follows the system clock until `setTime` fixes it. */
export class FakeClock implements Clock {
  private fixedTime: Date | null = null;

  now(): Date {
    return new Date(this.fixedTime ?? Date.now());
  }

  setTime(time: Date | string): void {
    this.fixedTime = new Date(time);
  }

  advance(durationMs: number): void {
    this.fixedTime = new Date(this.now().getTime() + durationMs);
  }
}

export class MemoryKeyValueStore implements KeyValueStore {
  readonly values = new Map<string, string>();

  async get(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async set(key: string, value: string): Promise<void> {
    this.values.set(key, value);
  }

  async remove(key: string): Promise<void> {
    this.values.delete(key);
  }
}
