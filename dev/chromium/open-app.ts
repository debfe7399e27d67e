import type { Page } from "@playwright/test";
import { buildStorageEntries, type InitialState } from "@/dev/storage-entries";

type Options = InitialState & {
  /** Defaults to true, since a quiz then waits for a tap and cannot advance under a script. */
  hasScreenReader?: boolean;
};

/** Opens the preview at `url`, with `initialState` stored unless the page already has records. */
export async function openApp(
  page: Page,
  url: string,
  { hasScreenReader = true, ...initialState }: Options = {},
): Promise<void> {
  // Without the bundler's socket, a source edit cannot reload the page part-way through.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  await page.addInitScript((entries) => {
    if (localStorage.length > 0) return;
    for (const [key, value] of entries) localStorage.setItem(key, value);
  }, buildStorageEntries(initialState));
  const separator = url.includes("?") ? "&" : "?";
  await page.goto(hasScreenReader ? `${url}${separator}screenReader=on` : url);
  await page.getByRole("button").or(page.getByRole("heading")).first().waitFor();
}
