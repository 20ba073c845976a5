import type { Locator } from 'playwright-core';

const EDGE_MARGIN_PX = 20;
/** Enough steps that a drag is slower than a flick. */
const DRAG_STEP_COUNT = 20;
const FULL_SWIPE_PX = 220;

/** Drags a row of the note list to the left, and leaves the pointer down. */
export async function dragNoteLeft(
  row: Locator,
  distancePx: number,
): Promise<void> {
  await row.scrollIntoViewIfNeeded();
  const { x, y, width } = (await row.boundingBox())!;
  const startX = x + width - EDGE_MARGIN_PX;
  const { mouse } = row.page();
  await mouse.move(startX, y + EDGE_MARGIN_PX);
  await mouse.down();
  await mouse.move(startX - distancePx, y + EDGE_MARGIN_PX, {
    steps: DRAG_STEP_COUNT,
  });
}

export async function swipeNoteAway(row: Locator): Promise<void> {
  await dragNoteLeft(row, FULL_SWIPE_PX);
  await row.page().mouse.up();
  await row.waitFor({ state: 'detached' });
}
