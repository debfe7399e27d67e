import type { CardSource } from "@/src/lib/rules/review";
import { splitAroundForm } from "@/src/lib/rules/verb-sentence";
import type { Expression } from "@/src/lib/schemas/content";
import { catalog } from "./catalog";

/** A verb sentence has no topic and no slow clip. */
type CardContent = Pick<Expression, "es" | "ko" | "parts" | "pattern" | "register" | "audio"> & {
  audioSlow?: string;
  topicNameKo?: string;
};

/** Returns an expression or a verb sentence in one shape. Throws if `refId` is unknown. */
export function getCardContent({ sourceKind, refId }: CardSource): CardContent {
  if (sourceKind === "expression") {
    const expression = catalog.expressions.getById(refId);
    return { ...expression, topicNameKo: catalog.topics.getById(expression.topicId).nameKo };
  }
  const sentence = catalog.verbSentences.getById(refId);
  const { prefix, suffix } = splitAroundForm(sentence);
  return {
    es: sentence.sentenceEs,
    ko: sentence.meaningKo,
    parts: [
      { text: prefix, isPattern: false },
      { text: sentence.form, isPattern: true },
      { text: suffix, isPattern: false },
    ],
    pattern: `${sentence.verb} → ${sentence.form}`,
    register: "neutral",
    audio: sentence.audio,
  };
}
