import fc from 'fast-check';
import { RenderScheduler } from '../../viewer/src/rendering/RenderScheduler';
import { Viewport } from '../../viewer/src/viewport/Viewport';

const A1_SHEET = { width: 2384, height: 1684 };
const SCREEN_SIZE = { width: 390, height: 844 };
const SCREEN_CENTER = { x: 195, y: 422 };
const MAX_BITMAP_BYTES = 100_000_000;

beforeAll(() => {
  globalThis.devicePixelRatio = 3;
});

/** Shows the first of two sheets, with the second below it. */
function createScheduler() {
  const memory = { bitmapBytes: 0 };
  const source = {
    pageSizes: [A1_SHEET, A1_SHEET],
    renderRegion: jest.fn(async ({ region }) => {
      const byteCount = region.width * region.height * 4;
      memory.bitmapBytes += byteCount;
      return { close: () => (memory.bitmapBytes -= byteCount) };
    }),
  };
  const viewport = new Viewport(source.pageSizes, SCREEN_SIZE, jest.fn());
  viewport.goToPage(0);
  const scheduler = new RenderScheduler(source, viewport, jest.fn());
  async function renderUntilIdle() {
    scheduler.renderView({ isSettled: true });
    await jest.advanceTimersByTimeAsync(0);
  }
  return { source, memory, viewport, scheduler, renderUntilIdle };
}

it('renders the current page again after the adjacent page', async () => {
  const { source, renderUntilIdle } = createScheduler();

  await renderUntilIdle();

  const pageIndexes = source.renderRegion.mock.calls.map(
    ([request]) => request.pageIndex,
  );
  expect(pageIndexes).toEqual([0, 1, 0]);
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
])('stays sharp through a drag %s', async (_direction, offset) => {
  const { viewport, scheduler, renderUntilIdle } = createScheduler();
  viewport.zoomBy(8, SCREEN_CENTER);
  await renderUntilIdle();

  viewport.panBy(offset);

  expect(scheduler.isViewSharp()).toBe(true);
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
