import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Button from "@/src/lib/components/button";
import Card from "@/src/lib/components/card";
import PatternText from "@/src/lib/components/pattern-text";
import { useRecords } from "@/src/lib/contexts/records-context";
import { catalog } from "@/src/lib/data/catalog";
import { useAddExpressionsToReview } from "@/src/lib/hooks/use-add-expressions-to-review";

type Props = { expressionIds: string[] };

export default function EpisodeExpressionsCard({ expressionIds }: Props): ReactNode {
  const { t } = useTranslation();
  const addExpressionsToReview = useAddExpressionsToReview();
  const areAllInReview = useRecords(({ reviewCards }) =>
    expressionIds.every((id) => reviewCards.some((card) => card.refId === id)),
  );
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" isBold>
          {t("player.end.expressions", { expressionCount: expressionIds.length })}
        </AppText>
        <Button
          title={t(areAllInReview ? "player.end.expressionsAdded" : "player.end.addExpressions")}
          icon={areAllInReview ? "check" : "plus-box-multiple-outline"}
          variant="tonal"
          isSmall
          isDisabled={areAllInReview}
          onPress={() => addExpressionsToReview(expressionIds)}
        />
      </View>
      {expressionIds.map(catalog.expressions.getById).map(({ id, parts, ko }) => (
        <View key={id}>
          <PatternText parts={parts} variant="subtitle" />
          <AppText color="textSecondary">{ko}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingTop: 12 },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
  },
});
