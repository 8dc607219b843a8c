import {
  createTitleLookup,
  filterByTitle,
  sortByTitle,
  splitTitle,
} from '../../src/services/documents/documentTitles';
import { parseFileName } from '../../src/services/documents/fileNames';

const toItems = (...titles) => titles.map(title => ({ title }));

it.each([
  ['A-2', 'A-10'],
  ['A2 Plan', 'A-10 Roof'],
  ['a-101', 'B-1'],
  ['A1.2', 'A1.10'],
  ['Élévations', 'Footings'],
])('sorts %s before %s', (first, second) => {
  expect(sortByTitle(toItems(second, first))).toEqual(toItems(first, second));
});

it.each([
  ['A-101 Ground floor plan', 'A-101', 'Ground floor plan'],
  ['S2.01 - Footings', 'S2.01', 'Footings'],
  ['2417-WD-100a: Site', '2417-WD-100a', 'Site'],
  ['A101', 'A101', ''],
  ['Lot 4 survey', null, 'Lot 4 survey'],
  ['COVID-19 plan', null, 'COVID-19 plan'],
])('splits the title %s', (title, sheetNumber, name) => {
  expect(splitTitle(title)).toEqual({ sheetNumber, name });
});

it.each(['a101', 'A-101', 'floor ground'])('finds a sheet by "%s"', text => {
  const items = toItems('A-101 Ground floor plan', 'A-102 First floor plan');

  expect(filterByTitle(items, text)).toEqual([items[0]]);
});

it.each([
  ['A-101_Ground_floor_plan_RevC.pdf', 'A-101 Ground floor plan', 'C'],
  ['S2.01 Footings (Rev p2).PDF', 'S2.01 Footings', 'P2'],
  ['E-201 - Lighting [B].pdf', 'E-201 - Lighting', 'B'],
  ['Design review.pdf', 'Design review', null],
  ['Site%20plan.jpeg', 'Site plan', null],
  ['A1.01', 'A1.01', null],
  ['安全计划.png', '安全计划', null],
  ['.pdf', 'Untitled', null],
])('reads the title and label of the file %s', (name, title, revisionLabel) => {
  expect(parseFileName(name)).toEqual({ title, revisionLabel });
});

it('shortens a file name to the title limit', () => {
  expect(parseFileName(`${'a'.repeat(250)}.pdf`).title).toHaveLength(200);
});

it('matches a renamed sheet by its number', () => {
  const items = toItems('A-101 Ground floor plan', 'A-102 First floor plan');

  expect(createTitleLookup(items)('A102 Level 1')).toBe(items[1]);
});

it('matches nothing when two documents share the sheet number', () => {
  const items = toItems('A-101 House', 'A-101 Garage');

  expect(createTitleLookup(items)('A-101')).toBeUndefined();
});
