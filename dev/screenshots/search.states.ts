import { test } from "@playwright/test";
import { openApp } from "@/dev/chromium/open-app";
import { captureState } from "./capture";

test("search", async ({ page }) => {
  await openApp(page, "/search");
  await captureState(page, "search-phrasebook");
  await page.getByRole("button", { name: "먹고 마시기" }).click();
  await captureState(page, "search-phrasebook-locked");
  await page.getByRole("searchbox").fill("ㄱㅅ");
  await captureState(page, "search-initials");
  await page.getByRole("searchbox").fill("vives");
  await captureState(page, "search-spanish");
  await page.getByRole("searchbox").fill("안녕");
  await captureState(page, "search-example");
  await page.getByRole("searchbox").fill("배낭");
  await captureState(page, "search-example-locked");
  await page.getByRole("searchbox").fill("우주 비행사");
  await captureState(page, "search-no-results");
});

test("expression", async ({ page }) => {
  await openApp(page, "/expressions/expr_01_1");
  await captureState(page, "expression-detail");
  await page.getByRole("button", { name: "모두 보기" }).scrollIntoViewIfNeeded();
  await captureState(page, "expression-examples");
  await page.getByRole("button", { name: "크게 보기" }).click();
  await captureState(page, "expression-large");
  await page.getByRole("button", { name: "닫기" }).click();
  await page.getByRole("button", { name: "복습에 담기" }).click();
  await page.getByRole("button", { name: "모두 보기" }).click();
  await page.getByRole("button", { name: "구매하면 열려요" }).first().scrollIntoViewIfNeeded();
  await captureState(page, "expression-episodes");
});

test("expression with the longest text", async ({ page }) => {
  await openApp(page, "/expressions/expr_14_1", { isUnlocked: true });
  await captureState(page, "expression-longest");
  await page.getByRole("button", { name: "크게 보기" }).click();
  await captureState(page, "expression-large-longest");
});
