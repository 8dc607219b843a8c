import { transfers } from '../../src/device/native/transfers';
import { downloadFile, stopDownload } from './fakeNativeFs';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('./fakeNativeFs'),
);

const ERROR_BODY = '{"code":"forbidden"}';

let controller;
let request;

beforeEach(() => {
  jest.clearAllMocks();
  controller = new AbortController();
  request = {
    url: 'https://api.test/media',
    headers: { Authorization: 'Bearer token' },
    path: 'card.jpg',
    fileName: 'card',
    mimeType: 'image/jpeg',
    signal: controller.signal,
    onProgress: jest.fn(),
  };
});

describe('download', () => {
  const JOB_ID = 7;

  /** Starts a download whose native promise never settles. */
  async function startDownload() {
    downloadFile.mockReturnValue({
      jobId: JOB_ID,
      promise: new Promise(() => {}),
    });
    const result = transfers.download(request);
    await jest.advanceTimersByTimeAsync(0);
    return { result, nativeOptions: downloadFile.mock.calls[0][0] };
  }

  it('resolves with the status and body of an error response', async () => {
    downloadFile.mockReturnValue({
      promise: Promise.resolve({ statusCode: 403, body: ERROR_BODY }),
    });

    expect(await transfers.download(request)).toEqual({
      status: 403,
      body: ERROR_BODY,
    });
  });

  it.each([
    { contentLength: 400, expected: 0.25 },
    { contentLength: -1, expected: 0 },
  ])(
    'reports $expected for 100 bytes with a content length of $contentLength',
    async ({ contentLength, expected }) => {
      const { nativeOptions } = await startDownload();

      nativeOptions.progress({ bytesWritten: 100, contentLength });

      expect(request.onProgress).toHaveBeenCalledWith(expected);
    },
  );

  it('stops and rejects on abort, without waiting for the native module', async () => {
    const { result } = await startDownload();

    controller.abort();

    await expect(result).rejects.toThrow('aborted');
    expect(stopDownload).toHaveBeenCalledWith(JOB_ID);
  });

  it('does not start when it is aborted while its directory is being created', async () => {
    const result = transfers.download(request);

    controller.abort();

    await expect(result).rejects.toThrow('aborted');
    expect(downloadFile).not.toHaveBeenCalled();
  });

  it('rejects when iOS reports an interruption as resumable', async () => {
    const { result, nativeOptions } = await startDownload();

    nativeOptions.resumable();

    await expect(result).rejects.toThrow('interrupted');
  });
});

describe('upload', () => {
  let xhr;

  beforeEach(() => {
    xhr = {
      upload: {},
      open: jest.fn(),
      setRequestHeader: jest.fn(),
      send: jest.fn(),
      abort: jest.fn(),
    };
    globalThis.XMLHttpRequest = jest.fn(() => xhr);
    globalThis.FormData = jest.requireActual(
      'react-native/Libraries/Network/FormData',
    ).default;
  });

  it('sends the file by URI as the multipart field "file"', () => {
    transfers.upload(request);

    expect(xhr.send.mock.calls[0][0].getParts()).toMatchObject([
      {
        fieldName: 'file',
        uri: 'file:///app/My%20Documents/data/files/card.jpg',
        headers: { 'content-type': 'image/jpeg' },
      },
    ]);
  });

  it('sends the request headers', () => {
    transfers.upload(request);

    expect(xhr.setRequestHeader.mock.calls).toEqual([
      ['Authorization', 'Bearer token'],
    ]);
  });

  it('reports the fraction sent', () => {
    transfers.upload(request);

    xhr.upload.onprogress({ loaded: 300, total: 400 });

    expect(request.onProgress).toHaveBeenCalledWith(0.75);
  });

  it('resolves with the status and body of an error response', async () => {
    const result = transfers.upload(request);

    Object.assign(xhr, { status: 403, responseText: ERROR_BODY }).onload();

    expect(await result).toEqual({ status: 403, body: ERROR_BODY });
  });

  it('rejects on a network failure', async () => {
    const result = transfers.upload(request);

    xhr.onerror();

    await expect(result).rejects.toThrow('failed');
  });

  it('cancels the request and rejects on abort', async () => {
    const result = transfers.upload(request);

    controller.abort();

    await expect(result).rejects.toThrow('aborted');
    expect(xhr.abort).toHaveBeenCalled();
  });
});
