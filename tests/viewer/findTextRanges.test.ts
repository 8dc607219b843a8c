import { findTextRanges } from '../../viewer/src/search/findTextRanges';

function findTexts(text, query) {
  return findTextRanges(text, query).map(({ start, length }) =>
    text.slice(start, start + length),
  );
}

it('finds every occurrence, ignoring case', () => {
  expect(findTexts('SLAB edge, slab soffit', 'Slab')).toEqual(['SLAB', 'slab']);
});

it('finds a phrase across a line break', () => {
  expect(findTexts('the fire\r\ndoor', 'fire door')).toEqual(['fire\r\ndoor']);
});

it('finds a word that is hyphenated at the end of a line', () => {
  expect(findTexts('water\u0002proofing', 'waterproofing')).toHaveLength(1);
});

it('matches a keyboard’s curly quotes with a drawing’s straight ones', () => {
  expect(findTexts(`span 12'-6" clear`, '12’-6”')).toEqual([`12'-6"`]);
});

it('treats regular expression syntax as text', () => {
  expect(findTexts('N12 (a.*) N16', '(a.*)')).toEqual(['(a.*)']);
});

it('finds nothing for a blank query', () => {
  expect(findTexts('a b', ' ')).toEqual([]);
});
