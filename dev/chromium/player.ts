import type { Page } from "@playwright/test";

/** Presses the button with `label` on the first animation frame at which the video has reached `positionSec`. */
export async function pressAtPosition(
  page: Page,
  label: string,
  positionSec: number,
): Promise<void> {
  // The press happens inside the page, since a round trip would let the video run on.
  await page.waitForFunction(
    (target) => {
      const button = document.querySelector<HTMLElement>(`[aria-label="${target.label}"]`);
      const video = document.querySelector("video");
      if (button === null || video === null || video.currentTime < target.positionSec) return false;
      button.click();
      return true;
    },
    { label, positionSec },
    { timeout: 45_000 },
  );
}

export async function pauseAt(page: Page, positionSec: number): Promise<void> {
  await pressAtPosition(page, "일시정지", positionSec);
}
