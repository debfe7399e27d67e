import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Card from "@/src/lib/components/card";
import EmptyState from "@/src/lib/components/empty-state";
import type { MascotPose } from "@/src/lib/components/mascot";
import ScreenScrollView from "@/src/lib/components/screen-scroll-view";
import SectionHeader from "@/src/lib/components/section-header";
import { useRecords } from "@/src/lib/contexts/records-context";
import { getCardContent } from "@/src/lib/data/card-content";
import { getKnownCards } from "@/src/lib/data/selectors";
import { useToday } from "@/src/lib/hooks/use-today";
import { getDaysUntilDue, sortCardsByDueDate } from "@/src/lib/rules/review";
import type { ReviewCard } from "@/src/lib/schemas/records";
import { SPACING } from "@/src/lib/theme";
import BoxIndicator from "./box-indicator";
import { formatDueDay } from "./format-due-day";
import RemoveCardButton from "./remove-card-button";

/** Leaves the first card in view on a small phone. */
const MASCOT_TO_WINDOW_HEIGHT_RATIO = 0.17;

function UpcomingCardRow({ card, today }: { card: ReviewCard; today: string }): ReactElement {
  const { t } = useTranslation();
  const { ko } = getCardContent(card);
  return (
    <Card style={styles.row}>
      <View style={styles.text}>
        <AppText isBold>{ko}</AppText>
        <View style={styles.schedule}>
          <AppText variant="caption" color="primaryText" isBold style={styles.dueDay}>
            {formatDueDay(getDaysUntilDue(card, today))}
          </AppText>
          <BoxIndicator box={card.box} />
        </View>
      </View>
      <RemoveCardButton card={card} label={t("review.remove.label", { text: ko })} />
    </Card>
  );
}

type Props = { pose: MascotPose; title: string; message: string };

/** For when no card is due: the mascot and a message above every card, the next one due first. */
export default function UpcomingCardList(headerProps: Props): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const today = useToday();
  const cards = sortCardsByDueDate(getKnownCards(useRecords((records) => records.reviewCards)));

  if (cards.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState {...headerProps} />
      </ScreenScrollView>
    );
  }
  return (
    <FlatList
      data={cards}
      keyExtractor={({ refId }) => refId}
      renderItem={({ item }) => <UpcomingCardRow card={item} today={today} />}
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      windowSize={5}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          <EmptyState {...headerProps} mascotSize={height * MASCOT_TO_WINDOW_HEIGHT_RATIO} />
          <SectionHeader
            title={t("review.upcoming")}
            caption={t("review.cardCount", { cardCount: cards.length })}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, paddingHorizontal: SPACING.screenMargin, paddingBottom: 8 },
  row: { flexDirection: "row", alignItems: "center", paddingVertical: 12, paddingRight: 6 },
  text: { flex: 1, gap: 4 },
  schedule: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
  dueDay: { minWidth: 72 },
});
