import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import ExpressionGuard from "@/src/lib/components/expressions/expression-guard";
import LargeTypeScreen from "@/src/lib/components/expressions/large-type-screen";

export default function LargeTypeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ExpressionGuard
      expressionId={id}
      renderScreen={(expression) => <LargeTypeScreen expression={expression} />}
    />
  );
}
