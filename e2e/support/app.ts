import { expect, type Locator, type Page } from '@playwright/test';
import type { Settings } from '../../src/stores/settings';
import { waitOutMidnight } from './midnight';

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export async function enter(page: Page, name: string, text: string) {
  await field(page, name).fill(text);
  await field(page, name).press('Enter');
}

/** A chart is drawn, and takes taps, only once it has been measured. */
export async function tapChart(chart: Locator, position: { x: number; y: number }) {
  await expect(chart.locator('svg').first()).toBeVisible();
  await chart.click({ position });
}

/** Opens the preview as a rider who has been through onboarding. */
export async function openApp(page: Page, settings: Partial<Settings> = {}) {
  await waitOutMidnight();
  // Against a development server, an edit would reload the page in the middle of a test.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  await page.addInitScript(
    (state) =>
      localStorage.getItem('settings') ?? localStorage.setItem('settings', JSON.stringify({ state, version: 1 })),
    { isOnboarded: true, ...settings },
  );
  await page.goto('/');
  await expect(page.getByTestId('tab-home')).toBeVisible({ timeout: 90_000 });
}

/** Collects the text of each alert from now on, since toasts and hints go by themselves and a slow test could miss one. */
export async function watchAlerts(page: Page) {
  const seen = await page.evaluateHandle(() => {
    const texts = new Set<string>();
    new MutationObserver(() =>
      document.querySelectorAll('[role=alert]').forEach((alert) => texts.add(alert.textContent!)),
    ).observe(document.body, { childList: true, characterData: true, subtree: true });
    return texts;
  });
  return (text: string) =>
    expect.poll(() => seen.evaluate((texts) => [...texts])).toContainEqual(expect.stringContaining(text));
}

export async function openTab(page: Page, tab: 'home' | 'history' | 'boards' | 'settings') {
  await page.getByTestId(`tab-${tab}`).click();
}
