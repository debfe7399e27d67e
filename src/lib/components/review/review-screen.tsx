import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Screen from "@/src/lib/components/screen";
import TabHeader from "@/src/lib/components/tab-header";
import { useReviewSession } from "@/src/lib/hooks/use-review-session";
import { useTapGuard } from "@/src/lib/hooks/use-tap-guard";
import ReviewDeck from "./review-deck";
import ReviewEmpty from "./review-empty";
import ReviewFinished from "./review-finished";

function ReviewBody(): ReactNode {
  const { dueCards, revealedCard, grades, revealCard, gradeCard, undoLastGrade } =
    useReviewSession();
  // One guard serves every state, because each tap puts another button under the finger.
  const runGuarded = useTapGuard();
  const card = dueCards.at(0);

  if (card !== undefined) {
    return (
      <ReviewDeck
        card={card}
        isRevealed={card === revealedCard}
        gradedCount={grades.length}
        dueCount={dueCards.length}
        onReveal={() => runGuarded(() => revealCard(card))}
        onGrade={(grade) => runGuarded(() => gradeCard(card, grade))}
        onUndo={() => runGuarded(undoLastGrade)}
      />
    );
  }
  if (grades.length === 0) return <ReviewEmpty />;
  return (
    <ReviewFinished
      grades={grades}
      onContinue={() => runGuarded(() => router.navigate("/"))}
      onUndo={() => runGuarded(undoLastGrade)}
    />
  );
}

export default function ReviewScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen hasBottomInset={false}>
      <TabHeader title={t("common.tabs.review")} />
      <ReviewBody />
    </Screen>
  );
}
