import { formatStepCaption } from "@/src/lib/components/course/format-step-caption";
import { getStepTitle } from "@/src/lib/data/course-path";
import { i18n } from "@/src/lib/i18n";
import type { PlanItem } from "@/src/lib/rules/daily-plan";
import { formatTimecode } from "@/src/lib/rules/timecode";

type PlanItemText = { action: string; detail: string; title: string };

export function getPlanItemText({ kind, step, positionSec }: PlanItem): PlanItemText {
  const title = getStepTitle(step);
  if (step.kind === "episode" && kind !== "unlock" && positionSec > 0) {
    const detail = `${formatTimecode(positionSec)} / ${formatTimecode(step.episode.durationSec)}`;
    return { action: i18n.t("home.plan.resume"), detail, title };
  }
  return { action: i18n.t(`home.plan.${kind}`), detail: formatStepCaption(step), title };
}
