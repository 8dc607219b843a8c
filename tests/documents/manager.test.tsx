import { screen, userEvent } from '@testing-library/react-native';
import { buildDocument } from '../../dev/builders/documents';
import { buildManagedSite } from '../../dev/builders/sites';
import { ApiError } from '../../src/services/api/errors';
import { limits } from '../../src/services/api/limits.generated';
import { pressControl } from '../support/interactions';
import { renderDocuments, restartApp } from './renderDocuments';

const DOCUMENTS_PATH = '/sites/{siteId}/documents';
const DOCUMENT_PATH = `${DOCUMENTS_PATH}/{documentId}`;
const VERSIONS_PATH = `${DOCUMENT_PATH}/versions`;

async function renderManager(document = buildDocument()) {
  const { api, device } = await renderDocuments({
    site: buildManagedSite(),
    rowName: /^Manage documents/,
    documents: [document],
  });
  api.respondTo('post', DOCUMENTS_PATH, ({ body }) => buildDocument(body));
  api.respondTo('post', VERSIONS_PATH, ({ body }) => buildDocument(body));
  api.respondTo('put', DOCUMENT_PATH, ({ body }) => buildDocument(body));
  const listBodies = (method, path) =>
    api.listRequests(method, path).map(({ body }) => body);
  return {
    api,
    device,
    listBodies,
    upload: jest.spyOn(device.transfers, 'upload'),
  };
}

async function pickFiles(device, names, sizeBytes = 2048) {
  const files = names.map(name => ({
    name,
    path: name,
    sizeBytes,
    mimeType: 'application/pdf',
  }));
  names.forEach(name => device.fileContentsByPath.set(name, 'pdf'));
  device.filePicker.pickFiles = async () => files;
  await pressControl('Upload files');
}

describe('uploads', () => {
  it('uploads a file with an existing title as a new version', async () => {
    const { device, listBodies } = await renderManager();
    await pickFiles(device, ['A-101 Ground floor plan Rev D.pdf']);

    await pressControl('Upload');

    expect(listBodies('post', VERSIONS_PATH)).toMatchObject([
      { revisionLabel: 'D' },
    ]);
  });

  it('uploads that file as a separate document when the match is switched off', async () => {
    const { device, listBodies } = await renderManager();
    await pickFiles(device, ['A-101 Garage.pdf']);

    await pressControl(/Supersedes/, 'switch');
    await pressControl('Upload');

    expect(listBodies('post', DOCUMENTS_PATH)).toMatchObject([
      { title: 'A-101 Garage', category: 'plan' },
    ]);
  });

  it('refuses a file over 25 MB without sending it', async () => {
    const { device, upload } = await renderManager();
    await pickFiles(device, ['Survey.pdf'], limits.fileBytes + 1);

    await pressControl('Upload');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This file is over the 25 MB limit.',
    );
    expect(upload).not.toHaveBeenCalled();
  });

  it('repeats the same ids on Retry', async () => {
    const { api, device, listBodies } = await renderManager();
    api.respondTo('post', DOCUMENTS_PATH, () =>
      Promise.reject(new Error('connection reset')),
    );
    await pickFiles(device, ['Survey.pdf']);
    await pressControl('Upload');

    await pressControl('Retry Survey.pdf');

    const [firstBody, secondBody] = listBodies('post', DOCUMENTS_PATH);
    expect(secondBody).toEqual({ ...firstBody, title: 'Survey' });
  });

  it('resumes an interrupted upload after a restart', async () => {
    const { device, upload, listBodies } = await renderManager();
    upload.mockRejectedValueOnce(new Error('connection reset'));
    await pickFiles(device, ['Survey.pdf']);
    await pressControl('Upload');

    await restartApp(device);

    expect(listBodies('post', DOCUMENTS_PATH)).toMatchObject([
      { title: 'Survey' },
    ]);
  });

  it('does not resume a version once a later one has been uploaded', async () => {
    const { device, upload, listBodies } = await renderManager();
    upload.mockRejectedValueOnce(new Error('connection reset'));
    await pickFiles(device, ['A-101 Rev C.pdf', 'A-101 Rev B.pdf']);
    await pressControl('Upload');

    await restartApp(device);

    expect(listBodies('post', VERSIONS_PATH)).toMatchObject([
      { revisionLabel: 'C' },
    ]);
  });

  it('goes on to the next file when one is cancelled', async () => {
    const { device, upload, listBodies } = await renderManager();
    upload.mockReturnValueOnce(new Promise(() => {}));
    await pickFiles(device, ['Roof.pdf', 'Survey.pdf']);
    await pressControl('Upload');

    await pressControl('Cancel the upload of Roof.pdf');

    expect(listBodies('post', DOCUMENTS_PATH)).toMatchObject([
      { title: 'Survey' },
    ]);
  });
});

describe('editing', () => {
  it('clears the required flag when a safety document becomes a spec', async () => {
    const { listBodies } = await renderManager(
      buildDocument({ category: 'safety', required: true }),
    );
    await pressControl('Safety · 1', 'tab');
    await pressControl(/^A-101/);

    await pressControl('Specs', 'tab');
    await pressControl('Save changes');

    expect(listBodies('put', DOCUMENT_PATH)).toMatchObject([
      { category: 'spec', required: false },
    ]);
  });

  it('keeps the typed title and the other manager’s category after a conflict', async () => {
    const { api, listBodies } = await renderManager();
    await pressControl(/^A-101/);
    await userEvent.paste(screen.getByLabelText('Title'), 'A-101 Level 0');
    api.respondTo('get', DOCUMENTS_PATH, () => [
      buildDocument({ category: 'spec', editVersion: 2 }),
    ]);
    api.respondTo('put', DOCUMENT_PATH, () => {
      throw new ApiError(409, { code: 'edit_conflict', message: '' });
    });
    await pressControl('Save changes');
    await screen.findByText(/^Another manager changed this/);

    await pressControl('Save changes');

    expect(listBodies('put', DOCUMENT_PATH)[1]).toMatchObject({
      title: 'A-101 Level 0',
      category: 'spec',
      editVersion: 2,
    });
  });

  it('returns to a list without the deleted document', async () => {
    const { api } = await renderManager();
    await pressControl(/^A-101/);
    api.respondTo('delete', DOCUMENT_PATH, () => undefined);
    api.respondTo('get', DOCUMENTS_PATH, () => []);

    await pressControl('Delete document');
    await pressControl('Delete');

    expect(await screen.findByText('No plans yet')).toBeOnTheScreen();
  });
});
