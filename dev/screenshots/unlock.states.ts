import { test } from "@playwright/test";
import { openApp } from "@/dev/chromium/open-app";
import { SLOW_DELAY_MS } from "@/dev/fake-entitlements";
import { captureState } from "./capture";

const BUY_LABEL = /전체 코스 열기$/;

const OUTCOMES = [
  { state: "success", mode: "normal", label: BUY_LABEL, message: "전체 코스가 열렸어요" },
  { state: "unreachable", mode: "unreachable", label: BUY_LABEL, message: "연결하지 못했어요" },
  { state: "refused", mode: "refused", label: BUY_LABEL, message: "취소됐어요" },
  { state: "pending", mode: "pending", label: BUY_LABEL, message: "승인을 기다리고" },
  { state: "nothing-to-restore", mode: "normal", label: "구매 복원", message: "내역이 없어요" },
];

test("offer", async ({ page }) => {
  await openApp(page, "/unlock");
  await captureState(page, "unlock-offer");
});

test("slow store", async ({ page }) => {
  // The fake's delay would end part-way through a capture.
  await page.addInitScript((slowDelayMs) => {
    const setBrowserTimeout = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs?: number) =>
        setBrowserTimeout(handler, delayMs === slowDelayMs ? delayMs * 100 : delayMs),
    });
  }, SLOW_DELAY_MS);
  await openApp(page, "/unlock?store=slow");
  await captureState(page, "unlock-price-loading");
  await page.getByRole("button", { name: BUY_LABEL }).click();
  await captureState(page, "unlock-slow");
});

for (const { state, mode, label, message } of OUTCOMES) {
  test(state, async ({ page }) => {
    await openApp(page, `/unlock?store=${mode}`);
    await page.getByRole("button", { name: label }).click();
    await page.getByText(message).waitFor();
    await captureState(page, `unlock-${state}`);
  });
}
