import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import ExpressionGuard from "@/src/lib/components/expressions/expression-guard";
import ExpressionScreen from "@/src/lib/components/expressions/expression-screen";

export default function ExpressionRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ExpressionGuard
      expressionId={id}
      renderScreen={(expression) => <ExpressionScreen expression={expression} />}
    />
  );
}
