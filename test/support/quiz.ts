import { act, screen } from "@testing-library/react-native";
import type { Mission, MissionTurn } from "@/src/lib/schemas/content";
import { fakeAudio } from "@/test/fakes/fake-expo-audio";
import { advanceTime } from "./app";
import { pressControl } from "./queries";

export const NEXT_LABEL = /^(다음 문제|대화 이어 가기|결과 보기)$/;

/** Longer than the double-tap guard interval. */
const TAP_INTERVAL_MS = 400;

export async function pressAfterGuard(label: string | RegExp) {
  await advanceTime(TAP_INTERVAL_MS);
  await pressControl(label);
}

/** Plays the queued clips to their end and returns their paths. */
export function finishClips() {
  const paths = [];
  while (fakeAudio.getPlayingPaths().length > 0) {
    paths.push(...fakeAudio.getPlayingPaths());
    act(fakeAudio.finishClip);
  }
  return paths;
}

/** Returns the one-based number in the progress header. */
export function getQuestionNumber() {
  const pattern = /개 중 (\d+)번째$/;
  return Number(screen.getByLabelText(pattern).props["aria-label"].match(pattern)[1]);
}

/** Selects a reply to `turn` and returns its index in `turn.choices`. */
export async function answerTurn(turn: MissionTurn, { isCorrect }: { isCorrect: boolean }) {
  const choiceIndex = isCorrect ? turn.correctIndex : (turn.correctIndex + 1) % turn.choices.length;
  await pressAfterGuard(turn.choices[choiceIndex]);
  return choiceIndex;
}

/** Answers the first `score` turns correctly and the others incorrectly. */
export async function finishMission(mission: Mission, score: number) {
  for (const [index, turn] of mission.turns.entries()) {
    await answerTurn(turn, { isCorrect: index < score });
    await pressAfterGuard(NEXT_LABEL);
  }
}
