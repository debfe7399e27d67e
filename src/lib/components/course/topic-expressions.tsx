import { Fragment, type ReactNode } from "react";
import Card from "@/src/lib/components/card";
import Divider from "@/src/lib/components/divider";
import ExpressionRow from "@/src/lib/components/expressions/expression-row";
import { getTopicExpressions } from "@/src/lib/data/course-path";

type Props = { topicId: number };

export default function TopicExpressions({ topicId }: Props): ReactNode {
  return (
    <Card hasPadding={false}>
      {getTopicExpressions(topicId).map((expression, index) => (
        <Fragment key={expression.id}>
          {index > 0 && <Divider />}
          <ExpressionRow expression={expression} />
        </Fragment>
      ))}
    </Card>
  );
}
