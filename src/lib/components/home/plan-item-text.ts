import { getStepText } from "@/src/lib/components/catalog/step-text";
import { i18n } from "@/src/lib/i18n";
import type { PlanItem } from "@/src/lib/rules/daily-plan";
import { formatTimecode } from "@/src/lib/rules/timecode";

/** `action` is `null` for a step that is neither resumed, replayed nor locked. */
type PlanItemText = { action: string | null; caption: string; headline: string; label: string };

export function getPlanItemText({ kind, step, positionSec }: PlanItem): PlanItemText {
  const stepText = getStepText(step);
  if (step.kind === "episode" && kind !== "unlock" && positionSec > 0) {
    const { titleKo, durationSec } = step.episode;
    const action = i18n.t("home.plan.resume");
    const caption = `${formatTimecode(positionSec)} / ${formatTimecode(durationSec)}`;
    return { ...stepText, action, caption, label: `${titleKo}, ${action}, ${caption}` };
  }
  if (kind === "next") return { ...stepText, action: null };
  const action = i18n.t(`home.plan.${kind}`);
  return { ...stepText, action, label: `${stepText.label}, ${action}` };
}
