import { buildManagedSite } from '../../dev/builders/sites';
import {
  listSiteChanges,
  mergeSiteValues,
  toSiteValues,
} from '../../src/services/sites/siteForm';

const base = toSiteValues(
  buildManagedSite({ reasonPresets: ['Delivery', 'Quote', 'Fit-off'] }),
);

it('keeps both edits when they change different fields', () => {
  const merged = mergeSiteValues(
    base,
    { ...base, name: 'Local' },
    { ...base, addressText: 'Remote' },
  );

  expect(merged).toEqual({ ...base, name: 'Local', addressText: 'Remote' });
});

it('keeps the local text when both edits change one field', () => {
  const merged = mergeSiteValues(
    base,
    { ...base, name: 'Local' },
    { ...base, name: 'Remote' },
  );

  expect(merged.name).toBe('Local');
});

it('applies the additions and removals of both edits to a list', () => {
  const merged = mergeSiteValues(
    base,
    { ...base, reasonPresets: ['Quote', 'Fit-off', 'Local'] },
    { ...base, reasonPresets: ['Delivery', 'Fit-off', 'Remote'] },
  );

  expect(merged.reasonPresets).toEqual(['Fit-off', 'Remote', 'Local']);
});

it('lists only the fields whose values differ', () => {
  const edited = {
    ...base,
    name: 'Lot 5',
    reasonPresets: [...base.reasonPresets],
  };

  expect(listSiteChanges(base, edited)).toEqual([
    { field: 'name', value: 'Lot 5' },
  ]);
});
