import type { Href } from "expo-router";
import { isTopicLocked } from "@/src/lib/rules/access";
import {
  buildCourseOutline,
  isStepLocked,
  type CourseOutline,
  type PathStep,
} from "@/src/lib/rules/course-outline";
import type { Episode } from "@/src/lib/schemas/content";
import { catalog } from "./catalog";

let courseOutline: CourseOutline | undefined;

export function getCourseOutline(): CourseOutline {
  courseOutline ??= buildCourseOutline(
    catalog.units.getAll(),
    catalog.topics.getAll(),
    catalog.episodes.getAll(),
  );
  return courseOutline;
}

/** Returns every step in the suggested order. Unless `isUnlocked`, the free steps come first. */
export function getPathSteps(isUnlocked: boolean): PathStep[] {
  const { steps } = getCourseOutline();
  return [
    ...steps.filter((step) => !isTopicLocked(step.topicId, isUnlocked)),
    ...steps.filter((step) => isTopicLocked(step.topicId, isUnlocked)),
  ];
}

function getStepsAfter(stepId: string, isUnlocked: boolean): PathStep[] {
  const steps = getPathSteps(isUnlocked);
  const index = steps.findIndex((step) => step.id === stepId);
  return index === -1 ? [] : steps.slice(index + 1);
}

/**
 * Returns the first step after `stepId` that is not in `completedStepIds`, or else the step that
 * directly follows. It may be locked.
 */
export function findStepAfter(
  stepId: string,
  isUnlocked: boolean,
  completedStepIds: Set<string>,
): PathStep | undefined {
  const laterSteps = getStepsAfter(stepId, isUnlocked);
  return laterSteps.find((step) => !completedStepIds.has(step.id)) ?? laterSteps.at(0);
}

/** Returns the first unlocked episode after `episodeId` in course order. */
export function findNextEpisode(episodeId: string, isUnlocked: boolean): Episode | undefined {
  return getStepsAfter(episodeId, isUnlocked)
    .filter((step) => step.kind === "episode")
    .find((step) => !isStepLocked(step, isUnlocked))?.episode;
}

/** Returns the route that opens `step`, or the Unlock screen if `step` is locked. */
export function getStepRoute(step: PathStep, isUnlocked: boolean): Href {
  if (isStepLocked(step, isUnlocked)) return "/unlock";
  switch (step.kind) {
    case "episode":
      return `/player/${step.id}`;
    case "mission":
      return `/missions/${step.id}`;
    case "quiz":
      return step.quizKind === "lab" ? "/lab/quiz" : "/verbs/quiz";
  }
}
