import { expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { catalog } from "@/src/lib/data/catalog";
import { fakeAudio } from "@/test/fakes/fake-expo-audio";
import { buildReviewCard, TIMESTAMP } from "@/test/fixtures/records";
import { advanceTime, launchApp, navigateTo } from "@/test/support/app";
import {
  getControl,
  getText,
  pressControl,
  queryAllControls,
  queryAllText,
  queryText,
} from "@/test/support/queries";
import { NEXT_LABEL, pressAfterGuard } from "@/test/support/quiz";

const TENER_URL = "/verbs?verb=tener";
const SUBJECTS = ["yo", "tú", "él/ella", "nosotros", "ellos/ellas"];
const sentences = catalog.verbSentences.getAll();
const yoSentence = catalog.verbSentences.getById("tener_yo");

async function revealSentences(subjects: string[]) {
  for (const subject of subjects) await pressAfterGuard(`${subject} 빈칸, 눌러서 확인`);
}

function isFormExposed(form: string) {
  const pattern = new RegExp(`\\b${form}\\b`);
  return [...queryAllText(pattern), ...screen.queryAllByLabelText(pattern)].length > 0;
}

function readQuestion() {
  const [sentence] = sentences.filter(({ meaningKo }) => queryText(meaningKo) !== null);
  const [distractor] = sentences.filter(
    (other) =>
      other.verb === sentence.verb && other !== sentence && queryAllControls(other.form).length > 0,
  );
  return { sentence, distractor };
}

test("acceptance 4: a missed yo sentence of tener plays tengo and adds a card due tomorrow", async () => {
  const app = await launchApp("/verbs");
  await pressControl("tener");
  await revealSentences(["yo"]);
  expect(getText(yoSentence.sentenceEs)).toHaveTextContent(/tengo/);
  expect(fakeAudio.getPlayingPaths()).toEqual([yoSentence.audio]);

  await pressAfterGuard("놓쳤어요");
  expect((await app.readRecords()).reviewCards).toMatchObject([
    { sourceKind: "verbSentence", refId: "tener_yo", box: 1, dueDate: "2027-01-10" },
  ]);

  await navigateTo("/review");
  expect(app.getPathname()).toBe("/review");
  expect(getText(yoSentence.meaningKo)).toBeOnTheScreen();
});

test("a masked form is in no text or label, even with the other four revealed", async () => {
  await launchApp(TENER_URL);
  await revealSentences(SUBJECTS.slice(1));
  expect(["tengo", "tienes"].filter(isFormExposed)).toEqual(["tienes"]);
});

test("the verb's note appears once all five forms are revealed", async () => {
  await launchApp(TENER_URL);
  await revealSentences(SUBJECTS);
  expect(getText(catalog.verbs.getById("tener").noteKo)).toBeOnTheScreen();
});

test("revealed sentences can be masked again", async () => {
  await launchApp(TENER_URL);
  await revealSentences(SUBJECTS);
  await pressAfterGuard("다시 가리고 연습하기");
  expect(queryAllControls(/빈칸, 눌러서 확인$/)).toHaveLength(5);
});

test("a recalled sentence replaces its last result and adds no card", async () => {
  const app = await launchApp(TENER_URL, {
    records: { verbResults: [{ sentenceId: "tener_yo", last: "missed", at: TIMESTAMP }] },
  });
  await revealSentences(["yo"]);
  await pressAfterGuard("기억했어요");
  expect(await app.readRecords()).toMatchObject({
    verbResults: [{ sentenceId: "tener_yo", last: "recalled" }],
    reviewCards: [],
  });
});

test("the last result is shown after a relaunch", async () => {
  const app = await launchApp(TENER_URL);
  await revealSentences(["yo"]);
  await pressAfterGuard("놓쳤어요");
  await app.relaunch(TENER_URL);
  expect(getText("놓침")).toBeOnTheScreen();
});

test("missing a sentence that is already in review leaves its card unchanged", async () => {
  const reviewCards = [buildReviewCard({ sourceKind: "verbSentence", refId: "tener_yo", box: 3 })];
  const app = await launchApp(TENER_URL, { records: { reviewCards } });
  await revealSentences(["yo"]);
  await pressAfterGuard("놓쳤어요");
  expect(getText("이미 복습에 담겨 있어요")).toBeOnTheScreen();
  expect((await app.readRecords()).reviewCards).toEqual(reviewCards);
});

test("a double tap on a grade does not reveal the next sentence", async () => {
  await launchApp(TENER_URL);
  await revealSentences(["yo"]);
  await pressAfterGuard("기억했어요");
  await advanceTime(80);
  await pressControl("tú 빈칸, 눌러서 확인");
  expect(isFormExposed("tienes")).toBe(false);
});

test("selecting another verb stops the audio of the previous one", async () => {
  await launchApp(TENER_URL);
  await revealSentences(["yo"]);
  await pressControl("ir");
  expect(fakeAudio.getPlayingPaths()).toEqual([]);
});

test("an unknown verb in the link selects the first verb", async () => {
  await launchApp("/verbs?verb=bailar");
  expect(getControl("ser")).toBeSelected();
});

test("the verb quiz plays a sentence only after it is answered", async () => {
  await launchApp("/verbs/quiz");
  expect(fakeAudio.getPlayedPaths()).toEqual([]);
  const { sentence, distractor } = readQuestion();
  await pressAfterGuard(distractor.form);
  expect(fakeAudio.getPlayedPaths()).toEqual([sentence.audio]);
});

test("an incorrect answer marks both the selected and the correct form", async () => {
  await launchApp("/verbs/quiz");
  const { sentence, distractor } = readQuestion();
  await pressAfterGuard(distractor.form);
  expect(getControl(`${distractor.form}, 내가 고른 답`)).toBeOnTheScreen();
  expect(getControl(`${sentence.form}, 정답`)).toBeOnTheScreen();
});

test("a finished verb quiz shows its score and saves one attempt", async () => {
  const app = await launchApp("/verbs/quiz");
  for (let index = 0; index < 10; index++) {
    const { sentence, distractor } = readQuestion();
    await pressAfterGuard(index < 7 ? sentence.form : distractor.form);
    await pressAfterGuard(NEXT_LABEL);
  }
  expect(getText("7/10")).toBeOnTheScreen();
  expect(await app.readRecords()).toMatchObject({
    quizAttempts: [{ kind: "verb", refId: null, score: 7, total: 10 }],
    labStats: { bestScore: 0, practiceCount: 0 },
  });
});
