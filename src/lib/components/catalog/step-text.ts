import { catalog } from "@/src/lib/data/catalog";
import { getEpisodeTitleLines } from "@/src/lib/data/episode-title-lines";
import { i18n } from "@/src/lib/i18n";
import type { PathStep } from "@/src/lib/rules/course-outline";

/** The two displayed lines of a step, and the `label` that a screen reader gets instead. */
type StepText = { headline: string; caption: string; label: string };

function getStepTitle(step: PathStep): string {
  switch (step.kind) {
    case "episode":
      return step.episode.titleKo;
    case "mission":
      return catalog.missions.getById(step.id).titleKo;
    case "quiz":
      return i18n.t(`course.quizTitles.${step.quizKind}`);
  }
}

export function getStepText(step: PathStep): StepText {
  const title = getStepTitle(step);
  if (step.kind !== "episode") {
    const caption = i18n.t(`course.step.${step.kind}`);
    return { headline: title, caption, label: `${title}, ${caption}` };
  }
  const { episode } = step;
  const { headline, caption } = getEpisodeTitleLines(episode);
  const duration = i18n.t("common.minutes", { minutes: Math.round(episode.durationSec / 60) });
  return { headline, caption: `${caption} · ${duration}`, label: `${title}, ${duration}` };
}
