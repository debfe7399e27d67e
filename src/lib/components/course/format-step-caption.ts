import { i18n } from "@/src/lib/i18n";
import type { PathStep } from "@/src/lib/rules/course-outline";

/** Returns the type of `step`, followed by its length unless the name of the type states it. */
export function formatStepCaption(step: PathStep): string {
  if (step.kind !== "episode") return i18n.t(`course.step.${step.kind}`);
  const typeName = i18n.t(`common.episodeTypes.${step.episode.type}`);
  if (step.episode.type === "nine") return typeName;
  const minutes = Math.round(step.episode.durationSec / 60);
  return `${typeName} · ${i18n.t("common.minutes", { minutes })}`;
}
