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
  tiles.addDetail(detail, detail);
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

it('keeps a detail that is still partly in view', () => {
  const { tiles, detail } = createTiles();
  const view = buildTile({ x: 30 });
  const strip = buildTile({ x: 100, width: 30 });

  tiles.addDetail(strip, view);

  expect(tiles.listTiles(view)).toEqual([detail, strip]);
});

it.each([
  ['beyond the margin', { x: 1500 }],
  ['of another zoom', { zoom: 16 }],
])('frees a detail that is %s', (_description, overrides) => {
  const { tiles, detail } = createTiles();
  const view = buildTile(overrides);

  tiles.addDetail(view, view);

  expect(detail.bitmap.close).toHaveBeenCalled();
});

it('needs the right margin first once the view is sharp', () => {
  const { tiles } = createTiles();

  expect(tiles.findMissingMargin(buildTile())).toEqual({
    x: 100,
    y: 0,
    width: 1308,
    height: 128,
  });
});
