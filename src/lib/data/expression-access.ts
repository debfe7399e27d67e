import { isTopicLocked } from "@/src/lib/rules/access";
import type { Expression } from "@/src/lib/schemas/content";
import { catalog } from "./catalog";

/** Before the purchase, an expression is available only if a free episode uses it. */
export function isExpressionLocked(expression: Expression, isUnlocked: boolean): boolean {
  if (!isTopicLocked(expression.topicId, isUnlocked)) return false;
  return !catalog.episodes
    .getAll()
    .some(
      ({ topicId, expressionIds }) =>
        !isTopicLocked(topicId, isUnlocked) && expressionIds.includes(expression.id),
    );
}
