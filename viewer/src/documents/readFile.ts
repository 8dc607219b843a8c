/** Uses XMLHttpRequest, because Android's WebView rejects a `fetch` of a `file://` URI. */
export function readFile(uri: string): Promise<ArrayBuffer> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', uri);
    request.responseType = 'arraybuffer';
    request.onload = () => resolve(request.response as ArrayBuffer);
    request.onerror = () => reject(new Error(`cannot read ${uri}`));
    request.send();
  });
}
