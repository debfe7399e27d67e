import type { Locator, Page } from "@playwright/test";

/** Longer than the double-tap guard interval. */
const TAP_INTERVAL_MS = 400;

/** Returns the first button whose whole label is `name`, or whose label matches it. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true }).first();
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, name).click();
}

export async function pressAfterGuard(control: Locator): Promise<void> {
  await control.waitFor();
  await control.page().waitForTimeout(TAP_INTERVAL_MS);
  await control.click();
}
