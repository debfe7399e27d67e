import { getStepText } from "@/src/lib/components/course/step-text";
import { i18n } from "@/src/lib/i18n";
import type { PlanItem } from "@/src/lib/rules/daily-plan";
import { formatTimecode } from "@/src/lib/rules/timecode";

type PlanItemText = { action: string; caption: string; headline: string; label: string };

export function getPlanItemText({ kind, step, positionSec }: PlanItem): PlanItemText {
  const { headline, caption, label } = getStepText(step);
  if (step.kind !== "episode" || kind === "unlock" || positionSec === 0) {
    const action = i18n.t(`home.plan.${kind}`);
    return { action, caption, headline, label: `${label}, ${action}` };
  }
  const { titleKo, durationSec } = step.episode;
  const action = i18n.t("home.plan.resume");
  const position = `${formatTimecode(positionSec)} / ${formatTimecode(durationSec)}`;
  return { action, caption: position, headline, label: `${titleKo}, ${action}, ${position}` };
}
