import { convertSecToFrames, FRAME_DURATION_MS } from "@/scripts/media/video/format";
import { MAX_SILENCE_FRAMES, MIN_TAIL_FRAMES } from "@/scripts/media/video/layout";
import type { MediaSegment, SegmentsById } from "@/scripts/media/video/media-segment";
import { findAnswer } from "./answers";
import type { StepPlan } from "./plan";

const JOIN_PAUSE_FRAMES = convertSecToFrames(1.5);
const ANSWER_READING_FRAMES = convertSecToFrames(2.3);

export type TimedStep = {
  plan: StepPlan;
  segment: MediaSegment;
  frameCount: number;
  /** The fewest frames that leave time to read the answer. */
  minFrameCount: number;
  /** The most frames that the step can play without too long a silence after it. */
  maxFrameCount: number;
  /** Milliseconds from the start of the step to the answer, if the step shows one. */
  revealMs: number | null;
};

function getRevealMs({ question }: StepPlan, segment: MediaSegment): number | null {
  if (question === null || question.reveal === "inNextStep") {
    return null;
  }
  if (question.reveal === "afterDialogue") {
    return segment.speechEndFrame * FRAME_DURATION_MS;
  }
  return findAnswer(segment, question).cueStartMs;
}

/** Trims the silence after each step to what the learner needs before the next one. */
export function timeSteps(plans: StepPlan[], segments: SegmentsById): TimedStep[] {
  return plans.map((plan, index) => {
    const segment = segments[plan.segmentId];
    const nextPlan = plans.at(index + 1);
    const nextLeadFrames =
      nextPlan === undefined ? 0 : segments[nextPlan.segmentId].speechStartFrame;
    const revealMs = getRevealMs(plan, segment);
    const answerEndFrame =
      revealMs === null ? 0 : Math.ceil(revealMs / FRAME_DURATION_MS) + ANSWER_READING_FRAMES;
    const maxFrameCount = Math.min(
      segment.frameCount,
      segment.speechEndFrame + MAX_SILENCE_FRAMES - nextLeadFrames,
    );
    const minFrameCount = Math.min(
      maxFrameCount,
      Math.max(segment.speechEndFrame + MIN_TAIL_FRAMES, answerEndFrame),
    );
    const frameCount = Math.max(
      minFrameCount,
      segment.speechEndFrame + JOIN_PAUSE_FRAMES - nextLeadFrames,
    );
    return { plan, segment, frameCount, minFrameCount, maxFrameCount, revealMs };
  });
}

export function countFrames(steps: TimedStep[]): number {
  return steps.reduce((total, step) => total + step.frameCount, 0);
}

/** Sets the pauses after `steps` evenly, so that their total is as near to `frameCount` as possible. */
export function adjustPauses(steps: TimedStep[], frameCount: number): TimedStep[] {
  const adjustedSteps = steps.map((step) => ({ ...step, frameCount: step.minFrameCount }));
  for (let round = 0; round < MAX_SILENCE_FRAMES; round++) {
    for (const step of adjustedSteps) {
      if (countFrames(adjustedSteps) < frameCount && step.frameCount < step.maxFrameCount) {
        step.frameCount += 1;
      }
    }
  }
  return adjustedSteps;
}
