import { ApiError, NetworkError } from '../../src/services/api/errors';
import { buildEntry, REFUSAL, startOutbox } from './startOutbox';

const acceptAll = () => {};
const neverRespond = () => new Promise(() => {});

/** Builds a sender that throws `error` for `failingCommand` and accepts any other. */
function failCommand(failingCommand, error = new NetworkError('offline')) {
  return command => {
    if (command === failingCommand) {
      throw error;
    }
  };
}

function buildServerError(status, retryAfterSeconds?) {
  return new ApiError(
    status,
    { code: 'internal', message: '' },
    retryAfterSeconds,
  );
}

describe('sending', () => {
  it('sends items in order and removes them', async () => {
    const { outbox, sentCommands } = startOutbox(acceptAll);

    outbox.enqueue(buildEntry('first'), buildEntry('second'));
    await jest.advanceTimersByTimeAsync(0);

    expect(sentCommands).toEqual(['first', 'second']);
    expect(outbox.getItems()).toEqual([]);
  });

  it('sends an unconfirmed item again after a restart', async () => {
    const { outbox, storage } = startOutbox(neverRespond);
    outbox.enqueue(buildEntry('sign-in'));
    outbox.stop();

    const { sentCommands } = startOutbox(acceptAll, storage);

    expect(sentCommands).toEqual(['sign-in']);
  });

  it('starts no upload while a record is waiting', async () => {
    const { outbox, sentCommands } = startOutbox(failCommand('record'));

    outbox.enqueue(
      buildEntry('photo', { queue: 'uploads' }),
      buildEntry('record'),
    );
    await jest.advanceTimersByTimeAsync(0);

    expect(sentCommands).toEqual(['record']);
  });

  it('sends a record while an upload is in progress', () => {
    const { outbox, sentCommands } = startOutbox(neverRespond);
    outbox.enqueue(buildEntry('photo', { queue: 'uploads' }));

    outbox.enqueue(buildEntry('record'));

    expect(sentCommands).toEqual(['photo', 'record']);
  });

  it('sends nothing once stopped', async () => {
    const { outbox, sentCommands } = startOutbox(failCommand('record'));
    outbox.enqueue(buildEntry('record'));

    outbox.stop();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(sentCommands).toEqual(['record']);
  });
});

describe('retrying', () => {
  it.each([401, 408, 429, 500, 503])(
    'retries after status %i',
    async status => {
      const { outbox, sentCommands } = startOutbox(
        failCommand('record', buildServerError(status)),
      );

      outbox.enqueue(buildEntry('record'));
      await jest.advanceTimersByTimeAsync(1000);

      expect(sentCommands).toEqual(['record', 'record']);
    },
  );

  it('doubles the delay, and blocks the queue meanwhile', async () => {
    const { outbox, sentCommands } = startOutbox(failCommand('first'));

    outbox.enqueue(buildEntry('first'), buildEntry('second'));
    await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000);

    expect(sentCommands).toEqual(['first', 'first', 'first', 'first']);
  });

  it('waits for as long as Retry-After says', async () => {
    const { outbox, sentCommands } = startOutbox(
      failCommand('record', buildServerError(429, 120)),
    );

    outbox.enqueue(buildEntry('record'));
    await jest.advanceTimersByTimeAsync(120_000);

    expect(sentCommands).toHaveLength(2);
  });

  it('skips the delay when told to send now', async () => {
    const { outbox, sentCommands } = startOutbox(failCommand('record'));
    outbox.enqueue(buildEntry('record'));
    await jest.advanceTimersByTimeAsync(0);

    outbox.sendNow();

    expect(sentCommands).toHaveLength(2);
  });
});

describe('a refusal', () => {
  async function startWithRefusedRecord() {
    const context = startOutbox(failCommand('sign-in', REFUSAL));
    context.outbox.enqueue(
      buildEntry('sign-in', { recordId: 'refused' }),
      buildEntry('sign-off', { recordId: 'refused' }),
      buildEntry('other'),
    );
    await jest.advanceTimersByTimeAsync(60_000);
    return context;
  }

  it('is final, and lets other records go on', async () => {
    const { sentCommands } = await startWithRefusedRecord();

    expect(sentCommands).toEqual(['sign-in', 'other']);
  });

  it('stays on every item of its record', async () => {
    const { outbox } = await startWithRefusedRecord();

    expect(outbox.getItems().map(item => item.refusal)).toEqual([
      REFUSAL.body,
      REFUSAL.body,
    ]);
  });

  it('can be retried from the first item of its record', async () => {
    const { outbox, sentCommands } = await startWithRefusedRecord();

    outbox.retryRecord('refused');

    expect(sentCommands).toEqual(['sign-in', 'other', 'sign-in']);
  });

  it('can be requeued behind the waiting items', async () => {
    const { outbox } = await startWithRefusedRecord();
    outbox.enqueue(buildEntry('induction'));

    outbox.requeueRecord('refused');

    expect(outbox.getItems()).toMatchObject([
      { command: 'induction' },
      { command: 'sign-in', refusal: null },
      { command: 'sign-off', refusal: null },
    ]);
  });

  it('can be discarded, which cleans up each item', async () => {
    const { outbox, cleanedCommands } = await startWithRefusedRecord();

    await outbox.discardRecord('refused');

    expect(outbox.getItems()).toEqual([]);
    expect(cleanedCommands).toEqual(['other', 'sign-in', 'sign-off']);
  });

  it('drops an item that is not listed', async () => {
    const { outbox } = startOutbox(failCommand('view', REFUSAL));

    outbox.enqueue(buildEntry('view', { title: null }));
    await jest.advanceTimersByTimeAsync(0);

    expect(outbox.getItems()).toEqual([]);
  });
});
