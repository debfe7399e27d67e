import { test } from "@playwright/test";
import { pressButton } from "@/dev/chromium/controls";
import { openApp } from "@/dev/chromium/open-app";
import { catalog } from "@/src/lib/data/catalog";
import { addDaysToDateKey, formatDateKey } from "@/src/lib/rules/dates";
import type { ReviewCard } from "@/src/lib/schemas/records";
import { buildReviewCard } from "@/test/fixtures/records";
import { captureState } from "./capture";

/** Returns an expression card with the longest text and a verb card, due in `dayCount` days. */
function buildCards(dayCount: number): ReviewCard[] {
  const dueDate = addDaysToDateKey(formatDateKey(new Date()), dayCount);
  const [longestExpression] = [...catalog.expressions.getAll()].sort(
    (first, second) => second.es.length - first.es.length,
  );
  return [
    buildReviewCard({ refId: longestExpression.id, box: 2, dueDate }),
    buildReviewCard({ sourceKind: "verbSentence", refId: "tener_yo", box: 4, dueDate }),
  ];
}

test("review session", async ({ page }) => {
  await openApp(page, "/review", { records: { reviewCards: buildCards(0) } });
  await captureState(page, "review-front");
  await pressButton(page, "정답 보고 듣기");
  await captureState(page, "review-back");
  await pressButton(page, /^기억했어요/);
  await pressButton(page, "이 카드 빼기");
  await captureState(page, "review-remove");
  await pressButton(page, "취소");
  await pressButton(page, "정답 보고 듣기");
  await captureState(page, "review-verb-back");
  await pressButton(page, /^다시 볼래요/);
  await captureState(page, "review-finished");
});

test("review without cards", async ({ page }) => {
  await openApp(page, "/review");
  await captureState(page, "review-empty");
});

test("review with upcoming cards", async ({ page }) => {
  await openApp(page, "/review", { records: { reviewCards: buildCards(2) } });
  await captureState(page, "review-upcoming");
});
