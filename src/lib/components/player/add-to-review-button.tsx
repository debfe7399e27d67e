import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { usePlayback, useTimeline } from "@/src/lib/contexts/playback-context";
import { catalog } from "@/src/lib/data/catalog";
import { useAddReviewCards } from "@/src/lib/hooks/use-add-review-cards";
import type { CardSource } from "@/src/lib/rules/review";
import { findStepExpressionId, getCueIndex } from "@/src/lib/rules/timeline-position";
import type { EpisodeTimeline } from "@/src/lib/schemas/timeline";
import CaptionedIconButton from "./captioned-icon-button";

function findCardSource(timeline: EpisodeTimeline, cueIndex: number): CardSource | undefined {
  const expressionId = findStepExpressionId(timeline, cueIndex);
  if (expressionId !== null) return { sourceKind: "expression", refId: expressionId };
  const { es } = timeline.cues[cueIndex];
  const sentence = catalog.verbSentences.getAll().find(({ sentenceEs }) => sentenceEs === es);
  return sentence === undefined ? undefined : { sourceKind: "verbSentence", refId: sentence.id };
}

/** Adds the expression or verb sentence being practised. It is disabled in a step that has neither. */
export default function AddToReviewButton(): ReactNode {
  const { t } = useTranslation();
  const timeline = useTimeline();
  const addReviewCards = useAddReviewCards();
  const cueIndex = usePlayback(({ positionSec }) => getCueIndex(timeline, positionSec));
  const source = findCardSource(timeline, cueIndex);

  function addCard(): void {
    if (source !== undefined) addReviewCards(source.sourceKind, [source.refId]);
  }

  return (
    <CaptionedIconButton
      icon="plus-box-multiple-outline"
      title={t("player.addToReview")}
      isDisabled={source === undefined}
      onPress={addCard}
    />
  );
}
