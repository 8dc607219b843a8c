import { PageTiles } from '../../viewer/src/rendering/PageTiles';

function buildTile({ zoom = 8, x = 0, width = 100 } = {}) {
  return {
    pageIndex: 0,
    scaledSize: { width: 400 * zoom, height: 400 * zoom },
    region: { x, y: 0, width, height: 100 },
    bitmap: { close: jest.fn() },
  };
}

function createTiles() {
  const preview = buildTile({ zoom: 1 });
  const detail = buildTile();
  const tiles = new PageTiles(preview);
  tiles.addDetail(detail);
  return { tiles, preview, detail };
}

it('needs no detail at the zoom of the preview', () => {
  const { tiles } = createTiles();

  expect(tiles.findMissingRegion(buildTile({ zoom: 1 }))).toBeNull();
});

it('needs only the strip that a pan has exposed', () => {
  const { tiles } = createTiles();

  expect(tiles.findMissingRegion(buildTile({ x: 30 }))).toEqual({
    x: 100,
    y: 0,
    width: 30,
    height: 100,
  });
});

it('draws the preview and the old detail until a new zoom is sharp', () => {
  const { tiles, preview, detail } = createTiles();

  expect(tiles.listTiles(buildTile({ zoom: 16 }))).toEqual([preview, detail]);
});

it('draws only the details once they cover the view', () => {
  const { tiles, detail } = createTiles();
  const strip = buildTile({ x: 100, width: 30 });

  tiles.addDetail(strip);

  expect(tiles.listTiles(buildTile({ x: 30 }))).toEqual([detail, strip]);
});

it('frees a detail of another zoom when its replacement arrives', () => {
  const { tiles, detail } = createTiles();

  tiles.addDetail(buildTile({ zoom: 16 }));

  expect(detail.bitmap.close).toHaveBeenCalled();
});

it('frees a detail that is beyond the margin', () => {
  const { tiles, detail } = createTiles();
  const view = buildTile({ x: 1500 });

  tiles.freeDistantDetails(view, view.region);

  expect(detail.bitmap.close).toHaveBeenCalled();
});

it.each([
  ['is partly in view', { x: 90 }],
  ['is the placeholder for another zoom', { x: 1500, zoom: 16 }],
])('keeps a detail that %s', (_description, overrides) => {
  const { tiles, detail } = createTiles();
  const view = buildTile(overrides);

  tiles.freeDistantDetails(view, view.region);

  expect(detail.bitmap.close).not.toHaveBeenCalled();
});
