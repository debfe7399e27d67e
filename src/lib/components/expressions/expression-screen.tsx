import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Badge from "@/src/lib/components/badge";
import Button from "@/src/lib/components/button";
import Card from "@/src/lib/components/card";
import PatternText from "@/src/lib/components/catalog/pattern-text";
import RegisterBadge from "@/src/lib/components/catalog/register-badge";
import DeferredMount from "@/src/lib/components/deferred-mount";
import FavoriteButton from "@/src/lib/components/favorite-button";
import Icon from "@/src/lib/components/icon";
import ListenButtons from "@/src/lib/components/listen-buttons";
import Screen from "@/src/lib/components/screen";
import ScreenFooter from "@/src/lib/components/screen-footer";
import ScreenScrollView from "@/src/lib/components/screen-scroll-view";
import StackHeader from "@/src/lib/components/stack-header";
import Touchable from "@/src/lib/components/touchable";
import { useRecords } from "@/src/lib/contexts/records-context";
import { catalog } from "@/src/lib/data/catalog";
import { useAddReviewCards } from "@/src/lib/hooks/use-add-review-cards";
import { hasReviewCard } from "@/src/lib/rules/review";
import type { Expression } from "@/src/lib/schemas/content";
import { MIN_TOUCH_SIZE } from "@/src/lib/theme";
import ExpressionEpisodes from "./expression-episodes";
import ExpressionExamples from "./expression-examples";
import UsageCard from "./usage-card";

type Props = { expression: Expression };

function ExpressionCard({ expression }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Badge title={catalog.topics.getById(expression.topicId).nameKo} />
        <RegisterBadge register={expression.register} hasPronoun />
        <Touchable
          label={t("expression.showLarge")}
          onPress={() => router.navigate(`/expressions/large/${expression.id}`)}
          style={styles.largeTypeLink}
        >
          <Icon name="arrow-expand" size={16} />
          <AppText variant="caption" color="textSecondary" isBold>
            {t("expression.showLarge")}
          </AppText>
        </Touchable>
      </View>
      <PatternText parts={expression.parts} variant="display" />
      <AppText variant="bodyLarge" color="textSecondary" style={styles.meaning}>
        {expression.ko}
      </AppText>
      <ListenButtons audio={expression.audio} audioSlow={expression.audioSlow} />
    </Card>
  );
}

function AddToReviewButton({ expression }: Props): ReactNode {
  const { t } = useTranslation();
  const addReviewCards = useAddReviewCards();
  const isInReview = useRecords(({ reviewCards }) => hasReviewCard(reviewCards, expression.id));
  return (
    <Button
      title={t(isInReview ? "expression.inReview" : "expression.addToReview")}
      icon={isInReview ? "check" : "plus-box-multiple-outline"}
      variant={isInReview ? "outlined" : "primary"}
      onPress={() => addReviewCards("expression", [expression.id])}
    />
  );
}

export default function ExpressionScreen({ expression }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t("expression.title")}>
        <FavoriteButton kind="expression" refId={expression.id} />
      </StackHeader>
      <ScreenScrollView>
        <ExpressionCard expression={expression} />
        <UsageCard expression={expression} />
        <ExpressionExamples examples={expression.examples} />
        <DeferredMount>
          <ExpressionEpisodes expression={expression} />
        </DeferredMount>
      </ScreenScrollView>
      <ScreenFooter>
        <AddToReviewButton expression={expression} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 6 },
  header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6 },
  largeTypeLink: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    marginLeft: "auto",
  },
  meaning: { marginTop: 4, marginBottom: 16 },
});
