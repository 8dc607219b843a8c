import { createRecordId } from '../../utils/ids';
import { SECOND_MS } from '../../utils/time';
import type { Clock } from '../../device';
import { ApiError, isRefusal, type ErrorBody } from '../api/errors';
import type { JsonStore, StorageKey } from '../storage/JsonStore';

const MAX_RETRY_DELAY_MS = 60 * SECOND_MS;

/** An upload starts only while no record is waiting, so a slow photo never delays a sign-in. */
type QueueName = 'records' | 'uploads';

const QUEUE_NAMES: QueueName[] = ['records', 'uploads'];

interface OutboxEntry<Command> {
  /** Items with the same `recordId` are refused, retried and discarded together. */
  recordId: string;
  queue: QueueName;
  /** What the list of unsent items calls it. Null for bookkeeping that the user need not see. */
  title: string | null;
  command: Command;
}

export interface OutboxItem<Command> extends OutboxEntry<Command> {
  id: string;
  createdAt: number;
  failureCount: number;
  /** Set when the API has refused this item's record. The item is then out of its queue. */
  refusal: ErrorBody | null;
}

interface OutboxOptions<Command> {
  store: JsonStore;
  clock: Clock;
  /** Must be safe to repeat: a command is sent again when its response was lost. */
  sendCommand(command: Command): Promise<void>;
  /** Makes what `sendCommand` has cached durable. The item is removed only afterwards. */
  saveResults(): Promise<void>;
  /** Called once the item has been sent or discarded, to delete any file that it kept. */
  cleanUpCommand(command: Command): Promise<void>;
}

/** One user's unsent writes: two durable FIFO queues that retry until the API answers. */
export class Outbox<Command> {
  private readonly storageKey: StorageKey<OutboxItem<Command>[]> = {
    name: 'outbox',
    defaultValue: [],
  };
  private readonly sendingQueues = new Set<QueueName>();
  private readonly retryTimers = new Map<
    QueueName,
    ReturnType<typeof setTimeout>
  >();
  private isRunning = false;

  constructor(private readonly options: OutboxOptions<Command>) {}

  /** In sending order. */
  getItems = (): OutboxItem<Command>[] =>
    this.options.store.get(this.storageKey);

  /** Stores `entries` in one write, and starts sending them. */
  enqueue(...entries: OutboxEntry<Command>[]): void {
    const createdAt = this.options.clock.now();
    const newItems = entries.map(entry => ({
      ...entry,
      id: createRecordId(),
      createdAt,
      failureCount: 0,
      refusal: this.listRecordItems(entry.recordId)[0]?.refusal ?? null,
    }));
    this.updateItems(items => [...items, ...newItems]);
    this.sendNow();
  }

  retryRecord(recordId: string): void {
    this.setRefusal(recordId, null);
    this.sendNow();
  }

  /** Retries a refused record after every item that is now waiting. */
  requeueRecord(recordId: string): void {
    this.updateItems(items => [
      ...items.filter(item => item.recordId !== recordId),
      ...this.listRecordItems(recordId),
    ]);
    this.retryRecord(recordId);
  }

  async discardRecord(recordId: string): Promise<void> {
    const discardedItems = this.listRecordItems(recordId);
    this.updateItems(items => items.filter(item => item.recordId !== recordId));
    this.sendNow();
    await Promise.all(
      discardedItems.map(item => this.options.cleanUpCommand(item.command)),
    );
  }

  start(): void {
    this.isRunning = true;
    this.sendNow();
  }

  stop(): void {
    this.isRunning = false;
    this.cancelRetryTimers();
  }

  /** Sends waiting items without waiting for their back-off to end. */
  sendNow(): void {
    this.cancelRetryTimers();
    this.advanceQueues();
  }

  private advanceQueues(): void {
    for (const queue of QUEUE_NAMES) {
      const item = this.findNextItem(queue);
      if (item && this.canSend(queue)) {
        this.sendItem(item);
      }
    }
  }

  private canSend(queue: QueueName): boolean {
    const isIdle =
      !this.sendingQueues.has(queue) && !this.retryTimers.has(queue);
    return (
      this.isRunning &&
      isIdle &&
      (queue === 'records' || !this.findNextItem('records'))
    );
  }

  private async sendItem(item: OutboxItem<Command>): Promise<void> {
    this.sendingQueues.add(item.queue);
    try {
      await this.options.sendCommand(item.command);
      // After `stop`, a newer outbox may own the store. It will repeat this item harmlessly.
      if (this.isRunning) {
        await this.options.saveResults();
        this.updateItems(items => items.filter(({ id }) => id !== item.id));
        await this.options.cleanUpCommand(item.command);
      }
    } catch (error) {
      if (this.isRunning) {
        this.handleFailure(item, error);
      }
    } finally {
      this.sendingQueues.delete(item.queue);
      this.advanceQueues();
    }
  }

  private handleFailure(failedItem: OutboxItem<Command>, error: unknown): void {
    if (isRefusal(error)) {
      this.setRefusal(failedItem.recordId, error.body);
      // The user cannot retry or discard an item that is not listed.
      this.updateItems(items =>
        items.filter(item => item.title !== null || !item.refusal),
      );
      return;
    }
    const failureCount = failedItem.failureCount + 1;
    const timer = setTimeout(
      () => {
        this.retryTimers.delete(failedItem.queue);
        this.advanceQueues();
      },
      getRetryDelayMs(failureCount, error),
    );
    this.retryTimers.set(failedItem.queue, timer);
    this.updateItems(items =>
      items.map(item =>
        item.id === failedItem.id ? { ...item, failureCount } : item,
      ),
    );
  }

  private setRefusal(recordId: string, refusal: ErrorBody | null): void {
    this.updateItems(items =>
      items.map(item =>
        item.recordId === recordId ? { ...item, refusal } : item,
      ),
    );
  }

  private findNextItem(queue: QueueName): OutboxItem<Command> | undefined {
    return this.getItems().find(item => item.queue === queue && !item.refusal);
  }

  private listRecordItems(recordId: string): OutboxItem<Command>[] {
    return this.getItems().filter(item => item.recordId === recordId);
  }

  private updateItems(
    getNextItems: (items: OutboxItem<Command>[]) => OutboxItem<Command>[],
  ): void {
    this.options.store.update(this.storageKey, getNextItems);
  }

  private cancelRetryTimers(): void {
    this.retryTimers.forEach(timer => clearTimeout(timer));
    this.retryTimers.clear();
  }
}

function getRetryDelayMs(failureCount: number, error: unknown): number {
  if (error instanceof ApiError && error.retryAfterSeconds) {
    return error.retryAfterSeconds * SECOND_MS;
  }
  return Math.min(2 ** (failureCount - 1) * SECOND_MS, MAX_RETRY_DELAY_MS);
}
