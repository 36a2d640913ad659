import { expect, PHONE_OPTIONS, test, TV_OPTIONS } from './support/previewTest';
import { activate, expectFocus, getControl, openTab, pressKeys } from './support/userActions';

const getPositionSec = async (page) => {
  const timestamp = await page.getByRole('slider').getAttribute('aria-valuetext');
  const [minutes, seconds] = timestamp.split(':').map(Number);
  return minutes * 60 + seconds;
};

const expectPositionAfter = (page, positionSec) =>
  expect.poll(() => getPositionSec(page)).toBeGreaterThan(positionSec);

test.describe('phone', () => {
  test.use(PHONE_OPTIONS);

  test('music keeps playing across navigation and into the next track', async ({ page }) => {
    await openTab(page, 'Music');
    await activate(page, /^Evenings In/);
    await activate(page, 'Play');
    await activate(page, /^Now Playing · Lamplight Walk/);
    await expectPositionAfter(page, 0);

    await activate(page, 'Back');
    await expect(page.getByRole('slider')).toBeHidden();
    await activate(page, 'Back');
    await openTab(page, 'Home');
    await activate(page, /^Now Playing · Lamplight Walk/);
    await expectPositionAfter(page, await getPositionSec(page));

    const slider = page.getByRole('slider');
    const { width, height } = await slider.boundingBox();
    await slider.tap({ position: { x: width - 4, y: height / 2 } });
    await expect(page.getByRole('heading', { name: 'Kettle On' })).toBeVisible();
    await expectPositionAfter(page, 0);
  });

  test('a long genre loads its next page as it scrolls', async ({ page }) => {
    await openTab(page, 'Music');
    await activate(page, 'Radio');
    await activate(page, 'Pop · 64 stations');
    await getControl(page, /^Bay Pop/).hover();

    await expect(async () => {
      await page.mouse.wheel(0, 1000);
      await expect(getControl(page, /^Valley Wave/)).toBeVisible({ timeout: 300 });
    }).toPass({ intervals: [0] });
  });
});

test.describe('TV', () => {
  test.use(TV_OPTIONS);

  test('a station is found, played, saved and stopped with the remote', async ({ page }) => {
    await openTab(page, 'Music');
    await expectFocus(page, /^Evenings In/);
    await pressKeys(page, 'ArrowUp');
    await activate(page, 'Radio', 'ArrowRight');
    await getControl(page, /^Jazz/).waitFor();
    await pressKeys(page, 'ArrowDown', 'ArrowDown', 'ArrowLeft');
    await activate(page, /^Jazz/, 'ArrowRight');

    await activate(page, /^Harbour Jazz/);
    await expect(getControl(page, 'Now Playing · Harbour Jazz · Live radio')).toBeVisible();
    await pressKeys(page, 'Enter');
    await expectFocus(page, 'Pause');
    await activate(page, 'Add Harbour Jazz to favourites', 'ArrowLeft');
    await activate(page, 'Stop', 'ArrowRight');

    await expectFocus(page, 'Harbour Jazz · MP3 · 128 kbps · Germany');
    await expect(getControl(page, 'Remove Harbour Jazz from favourites')).toBeVisible();
  });
});
