import type { ReactNode } from "react";
import ExpressionRow from "@/src/lib/components/catalog/expression-row";
import ListCard from "@/src/lib/components/list-card";
import { getTopicExpressions } from "@/src/lib/data/catalog";

type Props = { topicId: number };

export default function TopicExpressions({ topicId }: Props): ReactNode {
  return (
    <ListCard>
      {getTopicExpressions(topicId).map((expression) => (
        <ExpressionRow key={expression.id} expression={expression} />
      ))}
    </ListCard>
  );
}
