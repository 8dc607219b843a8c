import { NetworkError } from '../../src/services/api/errors';
import { advanceTime, startSession } from '../support/renderApp';

/** Starts a download that has written some bytes, and that ends only when it is aborted. */
async function startStalledDownload() {
  const { device, session } = await startSession();
  device.transfers.download = jest.fn(({ path, signal }) => {
    device.fileContentsByPath.set(path, 'partial content');
    return new Promise((_resolve, reject) =>
      signal.addEventListener('abort', reject),
    );
  });
  const outcome = session.transfers
    .downloadFile(
      '/media/{mediaId}',
      { path: { mediaId: 'media-1' } },
      'plan.pdf',
    )
    .catch(error => error);
  await advanceTime(0);
  return {
    device,
    outcome,
    request: device.transfers.download.mock.calls[0][0],
  };
}

it('fails a download after 15 s without progress', async () => {
  const { outcome } = await startStalledDownload();

  await advanceTime(15_000);

  expect(await outcome).toBeInstanceOf(NetworkError);
});

it('keeps a slow download running while it makes progress', async () => {
  const { request } = await startStalledDownload();

  await advanceTime(14_000);
  request.onProgress(0.5);
  await advanceTime(14_000);

  expect(request.signal.aborted).toBe(false);
});

it('leaves no file after a partial download', async () => {
  const { device, outcome } = await startStalledDownload();

  await advanceTime(15_000);
  await outcome;

  expect([...device.fileContentsByPath.keys()]).toEqual([]);
});

it('does not accept a captive portal page as the response to an upload', async () => {
  const { device, session } = await startSession();
  device.transfers.upload = async () => ({
    status: 200,
    body: '<html>Site Wi-Fi</html>',
  });

  const upload = session.transfers.uploadMedia({
    mediaId: 'media-1',
    path: 'card.jpg',
    mimeType: 'image/jpeg',
  });

  await expect(upload).rejects.toBeInstanceOf(NetworkError);
});
