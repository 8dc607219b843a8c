/**
 * Private app storage, left out of device backups. Every path is relative, because iOS moves the
 * base directory on an update. A method that writes a file creates its parent directories.
 */
export interface FileSystem {
  /** Returns a URI that `Image` can load. It is valid for this launch only. */
  getUri(path: string): Promise<string>;
  exists(path: string): Promise<boolean>;
  writeBase64(path: string, base64: string): Promise<void>;
  /** Replaces any file at `targetPath`. */
  copy(sourcePath: string, targetPath: string): Promise<void>;
  /** Replaces any file at `targetPath`. */
  move(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file or a whole directory. A missing `path` is not an error. */
  remove(path: string): Promise<void>;
  /** Lists the files directly inside `directory`. A missing directory is empty. */
  listFiles(directory: string): Promise<StoredFile[]>;
}

export interface StoredFile {
  name: string;
  path: string;
  sizeBytes: number;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  path: string;
  signal: AbortSignal;
  /** Called whenever bytes move, with the completed fraction from 0 to 1. */
  onProgress(fraction: number): void;
}

export interface UploadRequest extends TransferRequest {
  fileName: string;
  mimeType: string;
}

export interface TransferResponse {
  status: number;
  body: string;
}

/** Both methods resolve for any HTTP status, and reject on a network failure or an abort. */
export interface Transfers {
  /** Writes a 200 response to `path`. `body` holds the text of any other response. */
  download(request: TransferRequest): Promise<TransferResponse>;
  /** POSTs the file at `path` as the multipart field `file`. */
  upload(request: UploadRequest): Promise<TransferResponse>;
}

/** `name` is the file's original name, and `path` is the app's own copy of it. */
export interface PickedFile extends StoredFile {
  mimeType: string;
}

export interface FilePicker {
  /** Copies the chosen files into `targetDirectory`. Resolves to an empty list on cancel. */
  pickFiles(options: {
    targetDirectory: string;
    allowsMultiple: boolean;
  }): Promise<PickedFile[]>;
}

/** The system share sheet. Cancelling it is not an error. */
export interface Sharing {
  shareFile(file: {
    path: string;
    fileName: string;
    mimeType: string;
  }): Promise<void>;
  shareText(message: string): Promise<void>;
  /** Removes the copy that `shareFile` keeps for the receiving app, if there is one. */
  removeSharedCopy(): Promise<void>;
}
