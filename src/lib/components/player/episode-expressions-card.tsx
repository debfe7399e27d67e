import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Button from "@/src/lib/components/button";
import Card from "@/src/lib/components/card";
import ExpressionRow from "@/src/lib/components/catalog/expression-row";
import PatternText from "@/src/lib/components/catalog/pattern-text";
import Divider from "@/src/lib/components/divider";
import ListenButtons from "@/src/lib/components/listen-buttons";
import { useRecords } from "@/src/lib/contexts/records-context";
import { catalog } from "@/src/lib/data/catalog";
import { useAddReviewCards } from "@/src/lib/hooks/use-add-review-cards";
import { useStopClipsOnBlur } from "@/src/lib/hooks/use-clip-player";
import { hasReviewCard } from "@/src/lib/rules/review";
import type { Expression } from "@/src/lib/schemas/content";
import { SPACING } from "@/src/lib/theme";

/** An episode's only expression has room for its usage note and its slow clip. */
function SingleExpression({ expression }: { expression: Expression }): ReactNode {
  const { parts, ko, noteKo, audio, audioSlow } = expression;
  return (
    <View style={styles.single}>
      <View>
        <PatternText parts={parts} variant="headline" />
        <AppText variant="bodyLarge" color="textSecondary">
          {ko}
        </AppText>
      </View>
      <ListenButtons audio={audio} audioSlow={audioSlow} />
      <AppText variant="caption" color="textSecondary">
        {noteKo}
      </AppText>
    </View>
  );
}

function ExpressionRows({ expressions }: { expressions: Expression[] }): ReactNode {
  return expressions.map((expression) => (
    <Fragment key={expression.id}>
      <Divider />
      <View style={styles.row}>
        <ExpressionRow expression={expression} />
      </View>
    </Fragment>
  ));
}

type Props = { expressionIds: string[] };

export default function EpisodeExpressionsCard({ expressionIds }: Props): ReactNode {
  const { t } = useTranslation();
  const addReviewCards = useAddReviewCards();
  const areAllInReview = useRecords(({ reviewCards }) =>
    expressionIds.every((id) => hasReviewCard(reviewCards, id)),
  );
  const expressions = expressionIds.map(catalog.expressions.getById);
  const isSingle = expressions.length === 1;
  const addTitle = t(isSingle ? "player.addToReview" : "player.end.addExpressions");
  useStopClipsOnBlur();

  return (
    <Card hasPadding={false} style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" isBold>
          {t("player.end.expressions", { expressionCount: expressionIds.length })}
        </AppText>
        <Button
          title={areAllInReview ? t("player.end.expressionsAdded") : addTitle}
          icon={areAllInReview ? "check" : "plus-box-multiple-outline"}
          variant="tonal"
          isSmall
          isDisabled={areAllInReview}
          onPress={() => addReviewCards("expression", expressionIds)}
        />
      </View>
      {isSingle ? (
        <SingleExpression expression={expressions[0]} />
      ) : (
        <ExpressionRows expressions={expressions} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
    paddingHorizontal: SPACING.cardPadding,
    paddingVertical: 10,
  },
  single: {
    flexGrow: 1,
    justifyContent: "space-evenly",
    gap: 10,
    paddingHorizontal: SPACING.cardPadding,
    paddingBottom: 12,
  },
  row: { flexGrow: 1, justifyContent: "center" },
});
