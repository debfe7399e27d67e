import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Button from "@/src/lib/components/button";
import ScreenFooter from "@/src/lib/components/screen-footer";
import { useAnnouncement } from "@/src/lib/hooks/use-announcement";
import type { Grade } from "@/src/lib/rules/review";
import UpcomingCardList from "./upcoming-card-list";

type Props = { grades: Grade[]; onContinue: () => void; onUndo: () => void };

export default function ReviewFinished({ grades, onContinue, onUndo }: Props): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t("review.finished.title"));
  const cardCount = grades.length;
  const missedCount = grades.filter((grade) => grade === "again").length;
  const message =
    missedCount === 0
      ? t("review.finished.allRecalled", { cardCount })
      : t("review.finished.someMissed", { cardCount, missedCount });
  return (
    <>
      <UpcomingCardList pose="celebrating" title={t("review.finished.title")} message={message} />
      <ScreenFooter>
        <Button title={t("review.finished.openHome")} onPress={onContinue} />
        <Button title={t("review.undo")} variant="outlined" icon="undo-variant" onPress={onUndo} />
      </ScreenFooter>
    </>
  );
}
