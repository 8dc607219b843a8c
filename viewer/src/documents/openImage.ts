import { withCanvas } from '../dom';
import { chooseTileSize } from './chooseTileSize';
import type { DocumentSource, RenderRequest } from './DocumentSource';
import { readFile } from './readFile';

/** Opens an image as a document of one page. The browser applies its EXIF orientation. */
export async function openImage(uri: string): Promise<DocumentSource> {
  const image = new Image();
  // An image that is loaded straight from `file://` would taint the canvas.
  const objectUrl = URL.createObjectURL(new Blob([await readFile(uri)]));
  await new Promise((resolve, reject) => {
    image.onload = resolve;
    image.onerror = () => reject(new Error(`cannot decode ${uri}`));
    image.src = objectUrl;
  });
  const size = { width: image.naturalWidth, height: image.naturalHeight };
  return {
    pageSizes: [size],
    bookmarks: [],
    retainPage: () => undefined,
    warmUpPage: async () => undefined,
    getTileSize: async () => chooseTileSize([size]),
    renderRegion: request => renderImageRegion(image, request),
    readText: async () => '',
    locateText: async () => [],
  };
}

function renderImageRegion(
  image: HTMLImageElement,
  { scaledSize, region }: RenderRequest,
): Promise<ImageBitmap> {
  return withCanvas(region, context => {
    context.fillStyle = 'white';
    context.fillRect(0, 0, region.width, region.height);
    context.imageSmoothingQuality = 'high';
    context.translate(-region.x, -region.y);
    context.drawImage(image, 0, 0, scaledSize.width, scaledSize.height);
    return createImageBitmap(context.canvas);
  });
}
