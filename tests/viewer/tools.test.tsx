import { screen, userEvent } from '@testing-library/react-native';
import { buildDocument } from '../../dev/builders/documents';
import { describeSearchResult } from '../../src/services/viewer/useDocumentSearch';
import { listAvailableTools } from '../../src/services/viewer/versions';
import { pressControl } from '../support/interactions';
import { completePageLoad, postPageEvents, renderViewer } from './renderViewer';

const TWO_VERSIONS = {
  documents: [buildDocument({ version: 2 })],
  earlierVersions: [buildDocument()],
};

async function openFirstVersion() {
  await pressControl(/Show versions/);
  await pressControl(/^Version 1/);
  await completePageLoad();
}

async function calibratePage(pageIndex, lengthText) {
  await pressControl('Measure', 'switch');
  await postPageEvents({
    type: 'measured',
    measurement: { pageIndex, distance: 200 },
  });
  await pressControl('Enter its length');
  await userEvent.paste(screen.getByLabelText('Printed length'), lengthText);
  await pressControl('Set scale');
}

it.each([
  ['a drawing set', { pageCount: 4 }, ['pages', 'find', 'measure', 'rotate']],
  ['a photo of a plan', { mimeType: 'image/jpeg' }, ['measure', 'rotate']],
  ['a one-page safety document', { category: 'safety' }, ['find', 'rotate']],
])(
  'offers only the tools that suit %s',
  (_description, overrides, expected) => {
    const document = buildDocument(overrides);

    expect(listAvailableTools(document.category, document, [document])).toEqual(
      expected,
    );
  },
);

it('calibrates only the page that the line is on', async () => {
  const { commands } = await renderViewer();
  await completePageLoad({ pageCount: 3 });

  await calibratePage(1, '4 m');

  expect(commands.at(-1).settings.scalesByPageIndex).toEqual({ 1: 20 });
});

it('does not carry a calibration to another version', async () => {
  const { commands } = await renderViewer(TWO_VERSIONS);
  await completePageLoad();
  await calibratePage(0, '4 m');

  await openFirstVersion();
  await pressControl('Measure', 'switch');

  expect(commands.at(-1).settings.scalesByPageIndex).toEqual({});
});

it('keeps an unreadable length and says what is expected', async () => {
  await renderViewer();
  await completePageLoad();

  await calibratePage(0, '1:100');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter a length such as 4500 or 4.5 m',
  );
  expect(screen.getByLabelText('Printed length')).toHaveDisplayValue('1:100');
});

it('switches Measure on again when the page reloads', async () => {
  const { commands } = await renderViewer();
  await completePageLoad();
  await pressControl('Measure', 'switch');
  const measureCommand = commands.pop();

  await completePageLoad();

  expect(commands.at(-1)).toEqual(measureCommand);
});

it('treats a superseded version as the older side of a comparison', async () => {
  const { commands } = await renderViewer(TWO_VERSIONS);
  await openFirstVersion();

  await pressControl('Compare', 'switch');
  await completePageLoad();

  const { olderFile, file } = commands.at(-1);
  expect(olderFile.uri).toContain('document-1-v1');
  expect(file.uri).toContain('document-1-v2');
});

it.each(['0', '5', '1.5', 'two', ''])(
  'refuses to go to page %p of 4',
  async text => {
    await renderViewer();
    await completePageLoad({ pageCount: 4 });
    await pressControl('Page 1 of 4');

    await userEvent.paste(screen.getByLabelText('Go to page'), text);
    await pressControl('Go');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter a page from 1 to 4',
    );
  },
);

it.each([
  [{ matchCount: 7, activeMatchIndex: 1, isComplete: true }, '2 of 7'],
  [{ matchCount: 7, activeMatchIndex: 1, isComplete: false }, '2 of 7 so far'],
  [{ matchCount: 0, hasText: true }, 'No matches'],
  [{ matchCount: 0, hasText: false }, 'No searchable text. It may be a scan.'],
])('describes the search result %j as %p', (result, expected) => {
  expect(describeSearchResult(result)).toBe(expected);
});
