import { createMemoryStore } from '../../dev/device/createMemoryStore';
import { ApiError } from '../../src/services/api/errors';
import { JsonStore } from '../../src/services/storage/JsonStore';
import { Outbox } from '../../src/services/sync/Outbox';

export const REFUSAL = new ApiError(409, {
  code: 'site_closed',
  message: 'the site is archived',
});

/** Starts an outbox that calls `send`. Starting another on the same `storage` is a restart. */
export function startOutbox(send, storage = createMemoryStore()) {
  const sentCommands = [];
  const cleanedCommands = [];
  const outbox = new Outbox({
    store: new JsonStore(storage),
    clock: Date,
    async sendCommand(command) {
      sentCommands.push(command);
      await send(command);
    },
    async saveResults() {},
    async cleanUpCommand(command) {
      cleanedCommands.push(command);
    },
  });
  outbox.start();
  return { outbox, storage, sentCommands, cleanedCommands };
}

export function buildEntry(command, overrides = {}) {
  return {
    command,
    recordId: command,
    queue: 'records',
    title: command,
    ...overrides,
  };
}
