import { convertFramesToSec } from "@/scripts/media/video/format";
import type { SegmentsById } from "@/scripts/media/video/media-segment";
import type { StepPlan } from "./plan";
import { countFrames, type TimedStep, timeSteps } from "./time-steps";

export type DurationTarget = { durationSec: number; toleranceSec: number };

/**
 * Drops optional steps and adds reserve steps, one at a time and always the one that helps most,
 * until the episode is within `target` or no such change brings it closer.
 */
export function fitSteps(
  plans: StepPlan[],
  segments: SegmentsById,
  target: DurationTarget,
): TimedStep[] {
  function getErrorSec(selection: StepPlan[]): number {
    return Math.abs(
      convertFramesToSec(countFrames(timeSteps(selection, segments))) - target.durationSec,
    );
  }

  function toggleStep(selection: StepPlan[], toggledPlan: StepPlan): StepPlan[] {
    return plans.filter((plan) => selection.includes(plan) !== (plan === toggledPlan));
  }

  const adjustablePlans = plans.filter((plan) => plan.inclusion !== "required");
  let selection = plans.filter((plan) => plan.inclusion !== "reserve");
  while (getErrorSec(selection) > target.toleranceSec) {
    const bestSelection = adjustablePlans
      .map((plan) => toggleStep(selection, plan))
      .reduce((best, next) => (getErrorSec(next) < getErrorSec(best) ? next : best), selection);
    if (bestSelection === selection) {
      break;
    }
    selection = bestSelection;
  }
  return timeSteps(selection, segments);
}
