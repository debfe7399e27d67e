import type { Mission, MissionTurn } from "@/src/lib/schemas/content";
import type { Question } from "./quiz";
import { shuffleItems, type RandomSource } from "./random";

/** `explanations` follows the order of the question's shuffled choices. */
export type MissionPrompt = Omit<MissionTurn, "choices" | "correctIndex">;

/** Returns the turns of `mission` in order, each with its choices shuffled. */
export function buildMissionQuestions(
  mission: Mission,
  random: RandomSource,
): Question<MissionPrompt>[] {
  return mission.turns.map(({ choices, correctIndex, explanations, ...turn }) => {
    const shuffledIndices = shuffleItems([...choices.keys()], random);
    return {
      prompt: { ...turn, explanations: shuffledIndices.map((index) => explanations[index]) },
      choices: shuffledIndices.map((index) => choices[index]),
      correctIndex: shuffledIndices.indexOf(correctIndex),
    };
  });
}
