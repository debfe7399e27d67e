import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Dialog from "@/src/lib/components/dialog";
import IconButton from "@/src/lib/components/icon-button";
import { useRecordsStore } from "@/src/lib/contexts/records-context";
import { useShowToast } from "@/src/lib/contexts/toast-context";
import { removeReviewCard } from "@/src/lib/data/actions/review";
import { getCardContent } from "@/src/lib/data/card-content";
import { useClipPlayer } from "@/src/lib/hooks/use-clip-player";
import type { ReviewCard } from "@/src/lib/schemas/records";

type Props = { card: ReviewCard; label: string };

/** Removes `card` from review after a confirmation. */
export default function RemoveCardButton({ card, label }: Props): ReactNode {
  const { t } = useTranslation();
  const store = useRecordsStore();
  const showToast = useShowToast();
  const { stopClips } = useClipPlayer();
  // Holding the card keeps a second tap on the confirmation from removing the next one.
  const [pendingCard, setPendingCard] = useState<ReviewCard | null>(null);

  function confirmRemoval(refId: string): void {
    setPendingCard(null);
    stopClips();
    removeReviewCard(store, refId);
    showToast(t("review.remove.done"));
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        iconSize={22}
        color="textTertiary"
        label={label}
        onPress={() => setPendingCard(card)}
      />
      {pendingCard !== null && (
        <Dialog
          title={t("review.remove.title")}
          message={t("review.remove.message", { text: getCardContent(pendingCard).ko })}
          dismissTitle={t("common.cancel")}
          onDismiss={() => setPendingCard(null)}
          action={{
            title: t("review.remove.action"),
            isDestructive: true,
            onPress: () => confirmRemoval(pendingCard.refId),
          }}
        />
      )}
    </>
  );
}
