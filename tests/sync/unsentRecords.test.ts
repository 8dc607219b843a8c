import { groupUnsentRecords } from '../../src/services/sync/unsentRecords';
import { buildEntry } from './startOutbox';

function listFailingIds(...items) {
  return groupUnsentRecords(items)
    .filter(record => record.isFailing)
    .map(record => record.recordId);
}

it('marks only the record that keeps failing', () => {
  const failingIds = listFailingIds(
    buildEntry('roll-call', { failureCount: 3 }),
    buildEntry('sign-in', { failureCount: 0 }),
  );

  expect(failingIds).toEqual(['roll-call']);
});

it('marks a record that waits behind an unlisted item that keeps failing', () => {
  const failingIds = listFailingIds(
    buildEntry('view', { title: null, failureCount: 3 }),
    buildEntry('sign-in', { failureCount: 0 }),
  );

  expect(failingIds).toEqual(['sign-in']);
});
