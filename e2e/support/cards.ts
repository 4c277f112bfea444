import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

/** The card is there twice: as the preview, and out of sight at the size of its PNG. */
export const onCard = (page: Page, part: string) => page.getByTestId('card-preview').getByTestId(`card-${part}`);

export async function chooseTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Presses Share, which in a browser downloads the PNG. */
export async function downloadCard(page: Page) {
  const started = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share image' }).click();
  const download = await started;
  const png = await readFile(await download.path());
  const header = {
    format: png.toString('latin1', 1, 4),
    width: png.readUInt32BE(16),
    height: png.readUInt32BE(20),
  };
  return { fileName: download.suggestedFilename(), png, header };
}

/** How much of the place where the preview has `part` is of exactly this colour in the PNG, from 0 to 1. */
export async function inkInPng(page: Page, png: Buffer, part: string, rgb: number[]) {
  const card = (await onCard(page, 'face').boundingBox())!;
  const box = (await onCard(page, part).boundingBox())!;
  return page.evaluate(
    async ({ base64, rgb, card, box }) => {
      const image = await createImageBitmap(await (await fetch(`data:image/png;base64,${base64}`)).blob());
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
      context.drawImage(image, 0, 0);
      const [x, y, width, height] = [box.x - card.x, box.y - card.y, box.width, box.height].map(
        (length) => (length * image.width) / card.width,
      );
      const { data } = context.getImageData(x, y, width, height);
      let count = 0;
      for (let at = 0; at < data.length; at += 4) if (rgb.every((value, i) => data[at + i] === value)) count++;
      return count / (data.length / 4);
    },
    { base64: png.toString('base64'), rgb, card, box },
  );
}
