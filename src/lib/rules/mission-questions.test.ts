import { expect, test } from "@jest/globals";
import { catalog } from "@/src/lib/data/catalog";
import type { MissionTurn } from "@/src/lib/schemas/content";
import { assertForRandomSources } from "@/test/support/random-source";
import { buildMissionQuestions, type MissionPrompt } from "./mission-questions";
import type { Question } from "./quiz";
import { drawItems } from "./random";

const missions = catalog.missions.getAll();

function assertForTurns(assertion: (question: Question<MissionPrompt>, turn: MissionTurn) => void) {
  assertForRandomSources((random) => {
    const [mission] = drawItems(missions, 1, random);
    const questions = buildMissionQuestions(mission, random);
    mission.turns.forEach((turn, index) => assertion(questions[index], turn));
  });
}

test("the questions follow the order of the mission's turns", () => {
  assertForTurns(({ prompt }, turn) => expect(prompt.es).toBe(turn.es));
});

test("the choices of a mission question are distinct", () => {
  assertForTurns(({ choices }, turn) => expect(new Set(choices).size).toBe(turn.choices.length));
});

test("the correct reply is still correct after shuffling", () => {
  assertForTurns(({ choices, correctIndex }, turn) => {
    expect(choices[correctIndex]).toBe(turn.choices[turn.correctIndex]);
  });
});

test("each explanation stays with its choice", () => {
  assertForTurns(({ prompt, choices }, turn) => {
    const expected = choices.map((choice) => turn.explanations[turn.choices.indexOf(choice)]);
    expect(prompt.explanations).toEqual(expected);
  });
});

test("the correct reply of a turn appears at every choice index", () => {
  const correctIndices = new Set();
  assertForRandomSources((random) => {
    correctIndices.add(buildMissionQuestions(missions[0], random)[0].correctIndex);
  });
  expect(correctIndices).toEqual(new Set([0, 1, 2]));
});
