import type { Blueprint, Episode, Topic, Unit } from "@/src/lib/schemas/content";
import { isTopicLocked } from "./access";

/** Dialogues 1 to 3 of a topic go with lesson ①, and the rest with lesson ②. */
const FIRST_ROUND_DIALOGUE_COUNT = 3;
const QUIZ_KINDS = ["lab", "verb"] as const;

/** `id` is the episode id or the mission id. A quiz has the `topicId` of its unit's first topic. */
export type PathStep = { id: string; topicId: number } & (
  | { kind: "episode"; episode: Episode }
  | { kind: "mission" }
  | { kind: "quiz"; quizKind: (typeof QUIZ_KINDS)[number]; unitId: number; missionIds: string[] }
);

export type TopicOutline = { topic: Topic; steps: PathStep[] };
export type UnitOutline = { unit: Unit; topics: TopicOutline[]; closingSteps: PathStep[] };

export type CourseOutline = {
  units: UnitOutline[];
  topics: TopicOutline[];
  rehearsalSteps: PathStep[];
  /** Every step, in course order. */
  steps: PathStep[];
};

/** The id is derived, so that building the path does not parse the missions. */
function getMissionId(topicId: number): string {
  return `mission_${String(topicId).padStart(2, "0")}`;
}

function createEpisodeStep(episode: Episode): PathStep {
  return { kind: "episode", id: episode.id, topicId: episode.topicId, episode };
}

function createBlueprintSteps(episodes: Episode[], blueprint: Blueprint): PathStep[] {
  return episodes.filter((episode) => episode.blueprint === blueprint).map(createEpisodeStep);
}

function buildTopicOutline(topic: Topic, unitEpisodes: Episode[]): TopicOutline {
  const episodes = unitEpisodes.filter((episode) => episode.topicId === topic.id);
  const shortSteps = createBlueprintSteps(episodes, "short");
  const speedSteps = createBlueprintSteps(episodes, "speed");
  const steps: PathStep[] = [
    ...shortSteps.slice(0, FIRST_ROUND_DIALOGUE_COUNT),
    ...createBlueprintSteps(episodes, "learn"),
    ...speedSteps.slice(0, FIRST_ROUND_DIALOGUE_COUNT),
    ...shortSteps.slice(FIRST_ROUND_DIALOGUE_COUNT),
    ...createBlueprintSteps(episodes, "substitute"),
    ...speedSteps.slice(FIRST_ROUND_DIALOGUE_COUNT),
    { kind: "mission", id: getMissionId(topic.id), topicId: topic.id },
  ];
  return { topic, steps };
}

function buildUnitOutline(unit: Unit, allTopics: Topic[], allEpisodes: Episode[]): UnitOutline {
  const topics = allTopics.filter((topic) => topic.unitId === unit.id);
  const topicIds = topics.map((topic) => topic.id);
  const episodes = allEpisodes.filter((episode) => topicIds.includes(episode.topicId));
  const quizSteps = QUIZ_KINDS.map((quizKind): PathStep => ({
    kind: "quiz",
    id: `${quizKind}_quiz_${unit.id}`,
    topicId: topicIds[0],
    quizKind,
    unitId: unit.id,
    missionIds: topicIds.map(getMissionId),
  }));
  return {
    unit,
    topics: topics.map((topic) => buildTopicOutline(topic, episodes)),
    closingSteps: [
      ...createBlueprintSteps(episodes, "listen"),
      ...createBlueprintSteps(episodes, "unitReview"),
      ...quizSteps,
    ],
  };
}

/** Within each blueprint, `episodes` must be in course order. */
export function buildCourseOutline(
  units: Unit[],
  topics: Topic[],
  episodes: Episode[],
): CourseOutline {
  const unitOutlines = units.map((unit) => buildUnitOutline(unit, topics, episodes));
  const rehearsalSteps = createBlueprintSteps(episodes, "rehearsal");
  return {
    units: unitOutlines,
    topics: unitOutlines.flatMap((outline) => outline.topics),
    rehearsalSteps,
    steps: [...unitOutlines.flatMap(getUnitSteps), ...rehearsalSteps],
  };
}

export function getUnitSteps({ topics, closingSteps }: UnitOutline): PathStep[] {
  return [...topics.flatMap((outline) => outline.steps), ...closingSteps];
}

export function isStepLocked(step: PathStep, isUnlocked: boolean): boolean {
  return step.kind !== "quiz" && isTopicLocked(step.topicId, isUnlocked);
}
