import { subDays } from "date-fns/subDays";
import { catalog } from "@/src/lib/data/catalog";
import { getCourseOutline } from "@/src/lib/data/course-path";
import type { PathStep } from "@/src/lib/rules/course-outline";
import { addDaysToDateKey, formatDateKey } from "@/src/lib/rules/dates";
import type { CardSource } from "@/src/lib/rules/review";
import { roundPosition } from "@/src/lib/rules/watched-segments";
import type { Episode, Expression, Mission, VerbSentence } from "@/src/lib/schemas/content";
import {
  EMPTY_RECORDS,
  REVIEW_BOXES,
  type DayLog,
  type EpisodeProgress,
  type Favorite,
  type QuizAttempt,
  type Records,
  type ReviewCard,
  type VerbResult,
} from "@/src/lib/schemas/records";

/** Oldest first; the last entry is today. */
const DAILY_MINUTES = [8, 12, 10, 0, 5, 14, 0, 11, 13, 7, 18, 12, 15, 6];
/** A free episode, so that the sample is valid with or without the purchase. */
const RESUME_EPISODE_ID = "short_014";
const RESUME_POSITION_SEC = 42;
const LAB_BEST_SCORE = 8;
const TEN_YEAR_DAY_COUNT = 3650;
const TEN_YEAR_ATTEMPT_COUNT = 5000;
const FRAGMENT_COUNT = 20;

type QuizScore = Omit<QuizAttempt, "id" | "at">;

function buildDayLogs(dailyMinutes: number[], now: Date): DayLog[] {
  return dailyMinutes
    .map((minutes, index) => ({
      date: formatDateKey(subDays(now, dailyMinutes.length - 1 - index)),
      studySeconds: minutes * 60,
    }))
    .filter((dayLog) => dayLog.studySeconds > 0);
}

/** Returns the progress of `episode` watched from its start to `positionSec`. */
function buildProgress(episode: Episode, positionSec: number, now: Date): EpisodeProgress {
  return {
    episodeId: episode.id,
    watchedSegments: [[0, positionSec]],
    lastPositionSec: positionSec,
    completed: positionSec === episode.durationSec,
    updatedAt: now.toISOString(),
  };
}

function buildFragmentedProgress(episode: Episode, completed: boolean, now: Date): EpisodeProgress {
  const intervalSec = episode.durationSec / FRAGMENT_COUNT;
  const watchedRatio = completed ? 0.95 : 0.6;
  return {
    ...buildProgress(episode, episode.durationSec / 2, now),
    completed,
    watchedSegments: Array.from({ length: FRAGMENT_COUNT }, (_, index) => [
      roundPosition(index * intervalSec),
      roundPosition((index + watchedRatio) * intervalSec),
    ]),
  };
}

/** Every other card is due on the date of `now`. */
function buildCards(expressions: Expression[], sentences: VerbSentence[], now: Date): ReviewCard[] {
  const sources = [
    ...expressions.map(({ id }): CardSource => ({ sourceKind: "expression", refId: id })),
    ...sentences.map(({ id }): CardSource => ({ sourceKind: "verbSentence", refId: id })),
  ];
  return sources.map((source, index) => {
    const box = REVIEW_BOXES[index % REVIEW_BOXES.length];
    return {
      id: `card_${source.refId}`,
      ...source,
      box,
      dueDate: addDaysToDateKey(formatDateKey(now), index % 2 === 0 ? 0 : box),
      createdAt: subDays(now, DAILY_MINUTES.length - 1).toISOString(),
    };
  });
}

function buildFavorites(episodes: Episode[], expressions: Expression[], now: Date): Favorite[] {
  const createdAt = now.toISOString();
  return [
    ...episodes
      .filter((_, index) => index % 5 === 1)
      .map(({ id }): Favorite => ({ kind: "episode", refId: id, createdAt })),
    ...expressions
      .filter((_, index) => index % 3 === 0)
      .map(({ id }): Favorite => ({ kind: "expression", refId: id, createdAt })),
  ];
}

function buildVerbResults(sentences: VerbSentence[], now: Date): VerbResult[] {
  return sentences.map(({ id }, index) => ({
    sentenceId: id,
    last: index % 4 === 1 ? "missed" : "recalled",
    at: now.toISOString(),
  }));
}

function buildMissionScore({ id, turns }: Mission, mistakeCount: number): QuizScore {
  return { kind: "mission", refId: id, score: turns.length - mistakeCount, total: turns.length };
}

function buildQuizScore(kind: "lab" | "verb", score: number): QuizScore {
  return { kind, refId: null, score, total: 10 };
}

/** Spreads `scores` over the `dayCount` days before `now`, oldest first. */
function buildAttempts(scores: QuizScore[], dayCount: number, now: Date): QuizAttempt[] {
  return scores.map((score, index) => ({
    id: `00000000-0000-4000-8000-${String(index).padStart(12, "0")}`,
    ...score,
    at: subDays(now, Math.floor(dayCount * (1 - (index + 1) / scores.length))).toISOString(),
  }));
}

function buildStepScores(step: PathStep, index: number): QuizScore[] {
  if (step.kind === "episode") return [];
  if (step.kind === "quiz") return [buildQuizScore(step.quizKind, LAB_BEST_SCORE)];
  return [buildMissionScore(catalog.missions.getById(step.id), index % 2)];
}

/** Returns records in which `steps` are completed and nothing else has happened. */
export function buildCompletedRecords(steps: PathStep[], now: Date): Records {
  const scores = steps.flatMap(buildStepScores);
  const practiceCount = scores.filter(({ kind }) => kind === "lab").length;
  return {
    ...EMPTY_RECORDS,
    episodeProgress: steps
      .filter((step) => step.kind === "episode")
      .map(({ episode }) => buildProgress(episode, episode.durationSec, subDays(now, 1))),
    quizAttempts: buildAttempts(scores, DAILY_MINUTES.length, now),
    labStats: { bestScore: practiceCount > 0 ? LAB_BEST_SCORE : 0, practiceCount },
  };
}

/** Returns the steps that precede `stepId` in course order. */
export function getStepsBefore(stepId: string): PathStep[] {
  const { steps } = getCourseOutline();
  const stepIndex = steps.findIndex((step) => step.id === stepId);
  return steps.slice(0, stepIndex);
}

/** Returns the records of a learner who is two weeks in, part-way through topic 3. */
export function buildSampleRecords(now: Date): Records {
  const quizSteps = getCourseOutline().units[0].closingSteps.filter(({ kind }) => kind === "quiz");
  const records = buildCompletedRecords([...getStepsBefore(RESUME_EPISODE_ID), ...quizSteps], now);
  const expressions = catalog.expressions.getAll().slice(0, 9);
  const sentences = catalog.verbSentences.getAll().slice(0, 18);
  return {
    ...records,
    episodeProgress: [
      ...records.episodeProgress,
      buildProgress(catalog.episodes.getById(RESUME_EPISODE_ID), RESUME_POSITION_SEC, now),
    ],
    favorites: buildFavorites(catalog.episodes.getAll().slice(0, 14), expressions, now),
    reviewCards: buildCards(expressions, sentences.slice(0, 6), now),
    verbResults: buildVerbResults(sentences, now),
    dayLogs: buildDayLogs(DAILY_MINUTES, now),
    settings: { ...records.settings, lastEpisodeId: RESUME_EPISODE_ID },
  };
}

/** Returns ten years of daily study, with every episode fragmented and every possible card. */
export function buildTenYearRecords(now: Date): Records {
  const episodes = catalog.episodes.getAll();
  const missions = catalog.missions.getAll();
  const expressions = catalog.expressions.getAll();
  const sentences = catalog.verbSentences.getAll();
  const dailyMinutes = Array.from({ length: TEN_YEAR_DAY_COUNT }, (_, index) => 5 + (index % 16));
  const scores = Array.from({ length: TEN_YEAR_ATTEMPT_COUNT }, (_, index) =>
    index % 2 === 0
      ? buildMissionScore(missions[(index / 2) % missions.length], index % 3)
      : buildQuizScore(index % 4 === 1 ? "lab" : "verb", index % 11),
  );
  return {
    episodeProgress: episodes.map((episode, index) =>
      buildFragmentedProgress(episode, index % 4 !== 1, now),
    ),
    favorites: buildFavorites(episodes, expressions, now),
    reviewCards: buildCards(expressions, sentences, now),
    quizAttempts: buildAttempts(scores, TEN_YEAR_DAY_COUNT, now),
    labStats: { bestScore: 10, practiceCount: scores.filter(({ kind }) => kind === "lab").length },
    verbResults: buildVerbResults(sentences, now),
    dayLogs: buildDayLogs(dailyMinutes, now),
    settings: { ...EMPTY_RECORDS.settings, lastEpisodeId: RESUME_EPISODE_ID },
  };
}
