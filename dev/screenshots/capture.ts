import path from "node:path";
import type { Page } from "@playwright/test";
import { PHONE_VIEWPORT, PROJECT_DIRECTORY } from "@/dev/chromium/base-config";

export const SMALL_VIEWPORT = { width: 360, height: 640 };

const LAYOUT_DELAY_MS = 250;
/** The last entries are the defaults, so that the page is left as it was found. */
const COLOR_SCHEMES = ["dark", "light"] as const;
const DEVICES = [
  { viewport: SMALL_VIEWPORT, insets: { top: 24, bottom: 0 } },
  { viewport: PHONE_VIEWPORT, insets: { top: 47, bottom: 34 } },
];

/** In a browser, react-native-safe-area-context reads new insets when a CSS transition ends. */
async function waitForTransitions(page: Page): Promise<void> {
  await page.waitForFunction(
    () => !document.getAnimations().some((animation) => animation instanceof CSSTransition),
  );
}

/** Saves the current state as screenshots/<name>.<width>.<scheme>.png, in four variants. */
export async function captureState(page: Page, name: string): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (const { viewport, insets } of DEVICES) {
    await page.setViewportSize(viewport);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
    await waitForTransitions(page);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      const fileName = `${name}.${viewport.width}.${colorScheme}.png`;
      await page.screenshot({ path: path.join(PROJECT_DIRECTORY, "screenshots", fileName) });
    }
  }
}
