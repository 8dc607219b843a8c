import fc from 'fast-check';
import { RenderScheduler } from '../../viewer/src/rendering/RenderScheduler';
import { Viewport } from '../../viewer/src/viewport/Viewport';

const A1_SHEET = { width: 2384, height: 1684 };
const SCREEN_SIZE = { width: 390, height: 844 };
const SCREEN_CENTER = { x: 195, y: 422 };
const MAX_BITMAP_BYTES = 50_000_000;

beforeAll(() => {
  globalThis.devicePixelRatio = 3;
});

/** Shows the first of two sheets, with the second below it. */
function createScheduler({ tileSize = null } = {}) {
  const memory = { bitmapBytes: 0 };
  const source = {
    pageSizes: [A1_SHEET, A1_SHEET],
    retainPage: jest.fn(),
    warmUpPage: jest.fn(),
    getTileSize: async () => tileSize,
    renderRegion: jest.fn(async ({ region }) => {
      const byteCount = region.width * region.height * 4;
      memory.bitmapBytes += byteCount;
      return { close: () => (memory.bitmapBytes -= byteCount) };
    }),
  };
  const viewport = new Viewport(source.pageSizes, SCREEN_SIZE, () =>
    scheduler.renderView({ isSettled: false }),
  );
  const scheduler = new RenderScheduler(source, viewport, jest.fn());
  viewport.goToPage(0);
  async function renderUntilIdle() {
    scheduler.renderView({ isSettled: true });
    await jest.advanceTimersByTimeAsync(0);
  }
  return { source, memory, viewport, scheduler, renderUntilIdle };
}

async function createZoomedScheduler(options?) {
  const fixture = createScheduler(options);
  fixture.viewport.zoomBy(12, SCREEN_CENTER);
  await fixture.renderUntilIdle();
  return fixture;
}

it('retains the current page while it renders the adjacent page', async () => {
  const { source, renderUntilIdle } = createScheduler();

  await renderUntilIdle();

  expect(source.retainPage.mock.calls).toEqual([[0]]);
});

it('renders each visible page once on opening', async () => {
  const { source, renderUntilIdle } = createScheduler();

  await renderUntilIdle();

  expect(source.renderRegion.mock.calls).toMatchObject([
    [{ pageIndex: 0 }],
    [{ pageIndex: 1 }],
  ]);
});

it('warms up a previewed page when it becomes current', async () => {
  const { source, viewport, renderUntilIdle } = createScheduler();
  await renderUntilIdle();
  source.warmUpPage.mockClear();

  viewport.goToPage(1);
  await renderUntilIdle();

  expect(source.warmUpPage.mock.calls).toEqual([[1]]);
});

it('is not sharp straight after a zoom', async () => {
  const { viewport, scheduler, renderUntilIdle } = createScheduler();
  await renderUntilIdle();

  viewport.zoomBy(8, SCREEN_CENTER);

  expect(scheduler.isViewSharp()).toBe(false);
});

it.each([
  ['left', { x: -390, y: 0 }],
  ['right', { x: 390, y: 0 }],
  ['up', { x: 0, y: -390 }],
  ['down', { x: 0, y: 390 }],
])('has a repeated drag %s rendered in advance', async (_direction, offset) => {
  const { viewport, scheduler, renderUntilIdle } =
    await createZoomedScheduler();
  viewport.panBy(offset);
  await renderUntilIdle();

  viewport.panBy(offset);

  expect(scheduler.isViewSharp()).toBe(true);
});

it('has a first short diagonal drag rendered in advance', async () => {
  const { viewport, scheduler } = await createZoomedScheduler();

  viewport.panBy({ x: 80, y: -80 });

  expect(scheduler.isViewSharp()).toBe(true);
});

it('becomes sharp during a pan that has not settled', async () => {
  const { viewport, scheduler } = await createZoomedScheduler();

  viewport.panBy({ x: 900, y: 0 });
  await jest.advanceTimersByTimeAsync(0);

  expect(scheduler.isViewSharp()).toBe(true);
});

it('renders no detail during a zoom that has not settled', async () => {
  const { source, viewport } = await createZoomedScheduler();
  source.renderRegion.mockClear();

  viewport.zoomBy(2, SCREEN_CENTER);
  await jest.advanceTimersByTimeAsync(0);

  expect(source.renderRegion).not.toHaveBeenCalled();
});

it('renders no detail larger than the tile size of the page', async () => {
  const { source, viewport, renderUntilIdle } = await createZoomedScheduler({
    tileSize: { width: 500, height: 500 },
  });
  source.renderRegion.mockClear();

  viewport.zoomBy(2, SCREEN_CENTER);
  await renderUntilIdle();

  const edgeLengths = source.renderRegion.mock.calls.flatMap(([{ region }]) => [
    region.width,
    region.height,
  ]);
  expect(Math.max(...edgeLengths)).toBeGreaterThan(250);
  expect(Math.max(...edgeLengths)).toBeLessThanOrEqual(500);
});

it('bounds its memory over many small diagonal pans', async () => {
  const { memory, viewport, renderUntilIdle } = createScheduler();
  viewport.zoomBy(24, SCREEN_CENTER);

  for (let index = 0; index < 100; index++) {
    viewport.panBy({ x: -6, y: -6 });
    await renderUntilIdle();
  }

  expect(memory.bitmapBytes).toBeLessThan(MAX_BITMAP_BYTES);
});

it('becomes sharp after any sequence of pans', () => {
  const distance = fc.integer({ min: -900, max: 900 });
  const offsets = fc.array(fc.record({ x: distance, y: distance }), {
    minLength: 1,
  });
  const property = fc.asyncProperty(offsets, async panOffsets => {
    const { viewport, scheduler, renderUntilIdle } = createScheduler();
    viewport.zoomBy(12, SCREEN_CENTER);

    for (const offset of panOffsets) {
      viewport.panBy(offset);
      await renderUntilIdle();
    }

    expect(scheduler.isViewSharp()).toBe(true);
  });
  return fc.assert(property, { seed: 1, numRuns: 30 });
});
