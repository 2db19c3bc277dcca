const SWIPE_DISTANCE = 120;
const SWIPE_STEP_COUNT = 8;
const LONG_PRESS_DURATION_MS = 1_500;

export async function pressAndHold(locator) {
  await locator.click({ delay: LONG_PRESS_DURATION_MS });
}

export async function swipeLeft(locator) {
  const { mouse } = locator.page();
  const { x, y, width, height } = await locator.boundingBox();
  const startX = x + width - 1;
  const centerY = y + height / 2;

  await mouse.move(startX, centerY);
  await mouse.down();
  await mouse.move(startX - SWIPE_DISTANCE, centerY, { steps: SWIPE_STEP_COUNT });
  await mouse.up();
}
