import { expect, test } from "@jest/globals";
import { catalog } from "@/src/lib/data/catalog";
import { fakeAudio } from "@/test/fakes/fake-expo-audio";
import { buildQuizAttempt } from "@/test/fixtures/records";
import { launchApp } from "@/test/support/app";
import { getControl, getText, pressControl, queryText } from "@/test/support/queries";
import { answerTurn, finishMission } from "@/test/support/quiz";

const [mission] = catalog.missions.getAll().filter(({ turns }) => turns.length === 6);
const [firstTurn] = mission.turns;
const paidMission = catalog.missions.getById("mission_04");

function launchMission() {
  return launchApp(`/missions/${mission.id}`, { isUnlocked: true });
}

test("acceptance 9: 4 correct turns of 6 read 4/6, with the register explanation", async () => {
  const app = await launchMission();
  await finishMission(mission, 4);
  const { noteKo, casual, polite } = mission.registerNote;
  for (const text of ["4/6", noteKo, casual.es, polite.es]) expect(getText(text)).toBeOnTheScreen();
  expect((await app.readRecords()).quizAttempts).toMatchObject([
    { kind: "mission", refId: mission.id, score: 4, total: 6 },
  ]);
});

test("a turn plays the partner's line and states the intent", async () => {
  await launchMission();
  expect(fakeAudio.getPlayingPaths()).toEqual([firstTurn.audio]);
  expect(getText(firstTurn.intentKo)).toBeOnTheScreen();
});

test("the Korean of the partner's line appears only after the answer", async () => {
  await launchMission();
  expect(queryText(firstTurn.ko)).toBeNull();
  await answerTurn(firstTurn, { isCorrect: true });
  expect(getText(firstTurn.ko)).toBeOnTheScreen();
});

test("an incorrect reply shows its own explanation", async () => {
  await launchMission();
  const choiceIndex = await answerTurn(firstTurn, { isCorrect: false });
  expect(getText(firstTurn.explanations[choiceIndex]!.ko)).toBeOnTheScreen();
});

test("after an incorrect reply the chat continues with the correct, voiced one", async () => {
  await launchMission();
  await answerTurn(firstTurn, { isCorrect: false });
  expect(getText(firstTurn.choices[firstTurn.correctIndex])).toBeOnTheScreen();
  expect(fakeAudio.getPlayingPaths()).toEqual([firstTurn.replyAudio]);
});

test("a mission row shows its topic and best score", async () => {
  const { id, titleKo, topicId } = catalog.missions.getById("mission_01");
  const quizAttempts = [3, 5, 4].map((score) =>
    buildQuizAttempt({ id: `attempt_${score}`, kind: "mission", refId: id, score, total: 6 }),
  );
  await launchApp("/missions", { records: { quizAttempts } });
  const row = getControl(new RegExp(`^${titleKo}, ${catalog.topics.getById(topicId).nameKo}`));
  expect(row).toHaveTextContent(/5\/6/);
});

test.each([
  { isUnlocked: false, expectedPathname: "/unlock" },
  { isUnlocked: true, expectedPathname: "/missions/mission_04" },
])("a paid row opens $expectedPathname when isUnlocked is $isUnlocked", async (testCase) => {
  const app = await launchApp("/missions", { isUnlocked: testCase.isUnlocked });
  await pressControl(new RegExp(`^${paidMission.titleKo},`));
  expect(app.getPathname()).toBe(testCase.expectedPathname);
});

test("the route of a locked mission opens Unlock and plays nothing", async () => {
  const app = await launchApp("/missions/mission_04");
  expect(app.getPathname()).toBe("/unlock");
  expect(fakeAudio.getPlayedPaths()).toEqual([]);
});

test("an unknown mission id shows the not-found screen", async () => {
  await launchApp("/missions/mission_99");
  expect(getText(/찾을 수 없어요/)).toBeOnTheScreen();
});
