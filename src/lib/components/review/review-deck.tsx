import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Button from "@/src/lib/components/button";
import Card from "@/src/lib/components/card";
import IconButton from "@/src/lib/components/icon-button";
import PracticeTimer from "@/src/lib/components/practice-timer";
import ScreenFooter from "@/src/lib/components/screen-footer";
import StepProgress from "@/src/lib/components/step-progress";
import { getCardContent } from "@/src/lib/data/card-content";
import { useAnnouncement } from "@/src/lib/hooks/use-announcement";
import { INTERVAL_DAYS_BY_BOX, NEXT_BOX, type Grade } from "@/src/lib/rules/review";
import type { ReviewCard } from "@/src/lib/schemas/records";
import { SPACING } from "@/src/lib/theme";
import { CardBack, CardFront } from "./card-faces";
import CardFlip from "./card-flip";
import { formatDueDay } from "./format-due-day";
import RemoveCardButton from "./remove-card-button";

type Props = {
  card: ReviewCard;
  isRevealed: boolean;
  gradedCount: number;
  /** Includes `card`. */
  dueCount: number;
  onReveal: () => void;
  onGrade: (grade: Grade) => void;
  onUndo: () => void;
};

/** The current card with its controls. Study time runs only while this is on screen. */
export default function ReviewDeck({
  card,
  isRevealed,
  gradedCount,
  dueCount,
  onReveal,
  onGrade,
  onUndo,
}: Props): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(isRevealed ? null : getCardContent(card).ko);
  return (
    <PracticeTimer>
      <View style={styles.toolbar}>
        <StepProgress
          current={gradedCount + 1}
          total={gradedCount + dueCount}
          style={styles.progress}
        />
        <IconButton
          icon="undo-variant"
          iconSize={22}
          color="textTertiary"
          label={t("review.undo")}
          isDisabled={gradedCount === 0}
          onPress={onUndo}
        />
        <RemoveCardButton card={card} label={t("review.remove.currentLabel")} />
      </View>
      <View style={styles.deck}>
        {dueCount > 1 && <Card style={styles.nextCard} />}
        <CardFlip
          key={card.refId}
          isFlipped={isRevealed}
          front={<CardFront card={card} onPress={onReveal} />}
          back={<CardBack card={card} />}
        />
      </View>
      <ScreenFooter>
        <AppText variant="caption" color="textTertiary" isCentered>
          {t(isRevealed ? "review.gradeHint" : "review.revealHint")}
        </AppText>
        <View style={styles.buttons}>
          {isRevealed ? (
            <>
              <Button
                title={t("review.again")}
                subtitle={formatDueDay(INTERVAL_DAYS_BY_BOX[1])}
                variant="outlined"
                onPress={() => onGrade("again")}
                style={styles.button}
              />
              <Button
                title={t("review.gotIt")}
                subtitle={formatDueDay(INTERVAL_DAYS_BY_BOX[NEXT_BOX[card.box]])}
                onPress={() => onGrade("gotIt")}
                style={styles.button}
              />
            </>
          ) : (
            <Button
              title={t("review.reveal")}
              icon="volume-high"
              onPress={onReveal}
              style={styles.button}
            />
          )}
        </View>
      </ScreenFooter>
    </PracticeTimer>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row", alignItems: "center", paddingLeft: 20, paddingRight: 6 },
  progress: { flex: 1, marginRight: 8 },
  deck: { flex: 1, marginHorizontal: SPACING.screenMargin, marginBottom: 4, paddingBottom: 8 },
  nextCard: { position: "absolute", left: 16, right: 16, bottom: 0, top: 16 },
  buttons: { flexDirection: "row", gap: 8 },
  button: { flex: 1, minHeight: 62 },
});
