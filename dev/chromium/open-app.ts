import type { Page } from "@playwright/test";
import { buildStorageEntries, type InitialState } from "@/dev/storage-entries";

/** Opens the preview at `url`, with `initialState` stored unless the page already has records. */
export async function openApp(
  page: Page,
  url: string,
  initialState: InitialState = {},
): Promise<void> {
  // Without the bundler's socket, a source edit cannot reload the page part-way through.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  await page.addInitScript((entries) => {
    if (localStorage.length > 0) return;
    for (const [key, value] of entries) localStorage.setItem(key, value);
  }, buildStorageEntries(initialState));
  await page.goto(url);
  await page.getByRole("button").or(page.getByRole("heading")).first().waitFor();
}
