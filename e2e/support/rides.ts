import { expect, type Page } from '@playwright/test';
import type { Permissions } from '../../src/device/types';
import type { SeededRide, SeededRun } from '../../src/preview/seedRuns';
import type { PreviewState, Script } from '../../src/preview/store';
import type {} from '../../src/preview/testHook';
import { openTab } from './app';

type Upload = string | { name: string; mimeType: string; buffer: Buffer };

/** A descent with this many turns and about 2 minutes in all, which makes one run. */
export function descentOf(turns: number, seed = 1): Script {
  return {
    seed,
    segments: [
      { kind: 'rest', durationS: 10 },
      { kind: 'descent', turns, durationS: 120 },
      { kind: 'rest', durationS: 10 },
    ],
  };
}

export async function openPreviewControls(page: Page) {
  await page.getByTestId('preview-bar').click();
  // A sheet is a dialog only once it has faded in, and until then would pass for closed.
  await expect(page.getByRole('dialog')).toBeVisible();
}

export async function closePreviewControls(page: Page) {
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Changes a permission as the rider would in the phone's settings. */
export async function setPermission<K extends keyof Permissions>(page: Page, kind: K, state: Permissions[K]) {
  await openPreviewControls(page);
  await page.getByTestId(`permission-${kind}`).selectOption(state);
  await closePreviewControls(page);
}

/** Picks a file in the open preview controls. */
export async function pickFile(page: Page, file: Upload) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('tab', { name: 'File' }).click();
  await (await chooser).setFiles(file);
}

async function pressStart(page: Page, speed: PreviewState['speed']) {
  await page.evaluate((speed) => ridePreview.choose({ speed }), speed);
  await openTab(page, 'home');
  // A second press of the tab leaves a Day Summary that was open in it.
  await openTab(page, 'home');
  await page.getByTestId('start').click();
  await expect(page.getByTestId('stop')).toBeVisible();
}

/** Presses Start on a script of the simulator: a ride with `segments`, or a day with `runs`. */
export async function startRide(page: Page, script: Script, speed: PreviewState['speed'] = 'max') {
  await page.evaluate((script) => ridePreview.choose({ source: { kind: 'script', script } }), script);
  await pressStart(page, speed);
}

/** Drops to 1× as this appears. The page does it, since a fast replay would run on while a slow test caught up. */
export async function slowDownAt(page: Page, testId: string) {
  await page.waitForFunction(
    (testId) => {
      if (!document.querySelector(`[data-testid="${testId}"]`)) return false;
      ridePreview.choose({ speed: '1' });
      return true;
    },
    testId,
    { timeout: 120_000 },
  );
}

export async function holdStop(page: Page) {
  const stop = page.getByTestId('stop');
  await stop.hover();
  await page.mouse.down();
  await expect(stop).toBeHidden();
  await page.mouse.up();
}

export async function replayToEnd(page: Page) {
  await page.evaluate(() => ridePreview.choose({ speed: 'max' }));
  await expect(page.getByTestId('preview-status')).toHaveText('Replay ended', { timeout: 150_000 });
}

/** Lets the replay run to its end, then stops the recording, which opens the Day Summary. */
export async function finishRide(page: Page) {
  await replayToEnd(page);
  await holdStop(page);
}

export async function recordRide(page: Page, script: Script) {
  await startRide(page, script);
  await finishRide(page);
}

export async function recordFile(page: Page, file: Upload) {
  await openPreviewControls(page);
  await pickFile(page, file);
  await expect(page.getByTestId('source-hint')).toContainText('Press File again');
  await closePreviewControls(page);
  await pressStart(page, 'max');
  await finishRide(page);
}

/** Stores scored runs without recording them, such as `[{ dayKey: '2025-01-15', runs: 3, seed: 2 }, descentOf(12)]`. */
export function seedRuns(page: Page, rides: SeededRide[]): Promise<SeededRun[]> {
  return page.evaluate((rides) => ridePreview.seedRuns(rides), rides);
}
