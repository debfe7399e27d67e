import { readFileSync } from "node:fs";
import { expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { catalog } from "@/src/lib/data/catalog";
import { fakeAudio } from "@/test/fakes/fake-expo-audio";
import { launchApp } from "@/test/support/app";
import { getControl, getText, pressControl, queryAllControls } from "@/test/support/queries";
import { finishClips, NEXT_LABEL, pressAfterGuard } from "@/test/support/quiz";

const words = catalog.pronWords.getAll();
const voicedWords = [...words, ...catalog.contrastSets.getAll().flatMap((set) => set.distractors)];

/** Listens to the current question and derives its answer from the clips, as a learner would. */
function solveQuestion() {
  const heardWords = finishClips().flatMap((path) => words.filter((word) => word.audioMx === path));
  const choices = queryAllControls(/^([a-z]+|\d+|. 번째만|둘 다)$/).map(
    ({ props }) => props.accessibilityLabel,
  );
  if (heardWords.length === 2) {
    const targets = heardWords.filter(({ spelling }) => screen.queryByLabelText(spelling));
    const correctIndex = targets.length === 2 ? 2 : heardWords.indexOf(targets[0]);
    return { target: targets[0], choices, correctIndex };
  }
  const [target] = heardWords;
  const correctIndex =
    target.contrast === "stress"
      ? target.stressIndex
      : choices.findIndex((choice) => choice === target.spelling || choice === target.meaningKo);
  return { target, choices, correctIndex };
}

async function answerQuestion({ isCorrect }: { isCorrect: boolean }) {
  const { target, choices, correctIndex } = solveQuestion();
  await pressAfterGuard(choices[isCorrect ? correctIndex : (correctIndex + 1) % choices.length]);
  return target;
}

/** Answers the first `score` questions correctly and returns the targets of the others. */
async function finishQuiz(score: number) {
  const targets = [];
  for (let index = 0; index < 10; index++) {
    targets.push(await answerQuestion({ isCorrect: index < score }));
    await pressAfterGuard(NEXT_LABEL);
  }
  return targets.slice(score);
}

test("acceptance 2: 8/10 raises a best score of 6 to 8, and a later 5/10 leaves it at 8", async () => {
  const app = await launchApp("/lab", {
    records: { labStats: { bestScore: 6, practiceCount: 4 } },
  });
  await pressControl("퀴즈 시작하기");
  await finishQuiz(8);
  expect(getText("최고 기록을 세웠어요!")).toBeOnTheScreen();
  await pressAfterGuard("돌아가기");
  expect(app.getPathname()).toBe("/lab");
  expect(getText("8/10")).toBeOnTheScreen();
  expect(getText("5회")).toBeOnTheScreen();

  await pressControl("퀴즈 시작하기");
  await finishQuiz(5);
  expect(getText("5/10")).toBeOnTheScreen();
  await pressAfterGuard("돌아가기");
  expect(getText("8/10")).toBeOnTheScreen();
  expect((await app.readRecords()).labStats).toEqual({ bestScore: 8, practiceCount: 6 });
});

test("acceptance 3: Mexico and then Spain play two different recordings of the word", async () => {
  const [word] = words;
  await launchApp("/lab");
  await pressControl(`${word.spelling} 멕시코 발음 듣기`);
  await pressControl(`${word.spelling} 스페인 발음 듣기`);
  expect(fakeAudio.getPlayedPaths()).toEqual([word.audioMx, word.audioEs]);
  expect(readFileSync(word.audioMx).equals(readFileSync(word.audioEs))).toBe(false);
});

test("a word card names its stressed syllable for a screen reader", async () => {
  await launchApp("/lab");
  await pressControl("강세");
  expect(screen.getAllByHintText("두 번째 음절에 강세")).toContain(
    screen.getAllByLabelText("papá")[0],
  );
});

test("a group filter hides the words of other groups", async () => {
  await launchApp("/lab");
  await pressControl("숫자");
  expect(getControl("doce 멕시코 발음 듣기")).toBeOnTheScreen();
  expect(queryAllControls("pero 멕시코 발음 듣기")).toHaveLength(0);
});

test("the reading guide plays an example word", async () => {
  const [example] = catalog.readingRules.getAll()[0].examples;
  await launchApp("/lab");
  await pressControl("스페인어 읽는 법");
  await pressControl(example.es);
  expect(fakeAudio.getPlayingPaths()).toEqual([example.audio]);
});

test("Replay during the clip restarts it at 0", async () => {
  await launchApp("/lab/quiz");
  const expectedPlayback = { path: fakeAudio.getPlayingPaths()[0], startSec: 0 };
  await pressControl("다시 듣기");
  expect(fakeAudio.playbacks).toEqual([expectedPlayback, expectedPlayback]);
});

test("Replay after the clip has ended restarts it at 0", async () => {
  await launchApp("/lab/quiz");
  const expectedPlayback = { path: fakeAudio.getPlayingPaths()[0], startSec: 0 };
  finishClips();
  await pressControl("다시 듣기");
  expect(fakeAudio.playbacks.at(-1)).toEqual(expectedPlayback);
  expect(fakeAudio.getPlayingPaths()).toEqual([expectedPlayback.path]);
});

test("advancing during playback leaves only the next question's clips", async () => {
  await launchApp("/lab/quiz");
  await answerQuestion({ isCorrect: false });
  expect(fakeAudio.getPlayingPaths()).toHaveLength(1);
  await pressAfterGuard(NEXT_LABEL);
  expect(fakeAudio.getPlayingPaths()).toHaveLength(1);

  const pathsAfterAdvancing = finishClips();
  await pressControl("다시 듣기");
  expect(pathsAfterAdvancing).toEqual(finishClips());
});

test("an incorrect answer plays the target and then another word", async () => {
  await launchApp("/lab/quiz");
  const target = await answerQuestion({ isCorrect: false });
  expect(finishClips()).toEqual([target.audioMx, expect.not.stringContaining(target.audioMx)]);
});

test("after an incorrect answer each of the two words has its own play button", async () => {
  await launchApp("/lab/quiz");
  await answerQuestion({ isCorrect: false });
  const paths = finishClips();
  const comparedWords = voicedWords.filter(({ audioMx }) => paths.includes(audioMx));
  expect(comparedWords).toHaveLength(2);
  for (const { spelling, meaningKo, audioMx } of comparedWords) {
    await pressControl(`${spelling}, ${meaningKo} 듣기`);
    expect(fakeAudio.getPlayingPaths()).toEqual([audioMx]);
  }
});

test("the result lists the missed words", async () => {
  await launchApp("/lab/quiz");
  const missedWords = await finishQuiz(7);
  const labels = queryAllControls(/ 듣기$/).map(({ props }) => props.accessibilityLabel);
  expect(labels).toEqual(missedWords.map(({ spelling }) => `${spelling} 듣기`));
});
