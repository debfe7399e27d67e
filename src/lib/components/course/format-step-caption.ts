import { i18n } from "@/src/lib/i18n";
import type { PathStep } from "@/src/lib/rules/course-outline";

/** Returns the type of `step`, followed by its length if it is an episode. */
export function formatStepCaption(step: PathStep): string {
  if (step.kind !== "episode") return i18n.t(`course.step.${step.kind}`);
  const typeName = i18n.t(`common.episodeTypes.${step.episode.type}`);
  const minutes = Math.round(step.episode.durationSec / 60);
  return `${typeName} · ${i18n.t("common.minutes", { minutes })}`;
}
