import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import NotFoundScreen from "@/src/lib/components/not-found-screen";
import { useIsUnlocked } from "@/src/lib/contexts/entitlement-context";
import { catalog } from "@/src/lib/data/catalog";
import { isExpressionLocked } from "@/src/lib/data/expression-access";
import type { Expression } from "@/src/lib/schemas/content";

type Props = { expressionId: string; renderScreen: (expression: Expression) => ReactNode };

/** Calls `renderScreen` only if `expressionId` is known and not locked. */
export default function ExpressionGuard({ expressionId, renderScreen }: Props): ReactNode {
  const isUnlocked = useIsUnlocked();
  const expression = catalog.expressions.findById(expressionId);
  if (expression === undefined) return <NotFoundScreen />;
  if (isExpressionLocked(expression, isUnlocked)) return <Redirect href="/unlock" />;
  return renderScreen(expression);
}
