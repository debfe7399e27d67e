import { describe, expect, jest, test } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";
import { catalog } from "@/src/lib/data/catalog";
import { fakeAudio } from "@/test/fakes/fake-expo-audio";
import { buildReviewCard, TODAY } from "@/test/fixtures/records";
import { advanceTime, launchApp, setAppState } from "@/test/support/app";
import { REVEAL_LABEL } from "@/test/support/labels";
import { getControl, getText, pressControl, queryText } from "@/test/support/queries";

const AGAIN_LABEL = "다시 볼래요, 내일 복습";
const GOT_IT_LABEL = "기억했어요, 4일 뒤 복습";
const UNDO_LABEL = "이전 카드로 돌아가기";
const EMPTY_TITLE = "지금은 복습할 카드가 없어요";

const [firstExpression, secondExpression] = catalog.expressions.getAll();
const firstCard = buildReviewCard({ refId: firstExpression.id, box: 2 });
const secondCard = buildReviewCard({ refId: secondExpression.id, box: 2 });

function launchReview(reviewCards = [firstCard, secondCard]) {
  return launchApp("/review", { records: { reviewCards } });
}

async function pressOneSecondApart(...labels: (string | RegExp)[]) {
  for (const label of labels) {
    await pressControl(label);
    await advanceTime(1000);
  }
}

describe("a card", () => {
  test("shows the Korean and holds no trace of the answer until it is revealed", async () => {
    await launchReview();
    expect(getText(firstExpression.ko)).toBeOnTheScreen();
    const latinWord = /[a-z]{3}/i;
    expect(screen.queryAllByText(latinWord, { includeHiddenElements: true })).toEqual([]);
    expect(screen.queryAllByLabelText(latinWord, { includeHiddenElements: true })).toEqual([]);
  });

  test("shows and plays the Spanish when it is tapped", async () => {
    await launchReview();
    await pressControl(firstExpression.ko);
    expect(getText(firstExpression.es)).toBeOnTheScreen();
    expect(fakeAudio.getPlayingPaths()).toEqual([firstExpression.audio]);
  });

  test("can come from a verb sentence", async () => {
    const sentence = catalog.verbSentences.getById("tener_yo");
    await launchReview([buildReviewCard({ sourceKind: "verbSentence", refId: sentence.id })]);
    await pressControl(sentence.meaningKo);
    expect(getText(sentence.sentenceEs)).toBeOnTheScreen();
    expect(fakeAudio.getPlayingPaths()).toEqual([sentence.audio]);
  });

  test("is kept when its removal is cancelled", async () => {
    const app = await launchReview();
    await pressOneSecondApart("이 카드 빼기", "취소");
    expect((await app.readRecords()).reviewCards).toEqual([firstCard, secondCard]);
  });

  test("is removed when its removal is confirmed", async () => {
    const app = await launchReview();
    await pressOneSecondApart("이 카드 빼기", "빼기");
    expect((await app.readRecords()).reviewCards).toEqual([secondCard]);
    expect(getText(secondExpression.ko)).toBeOnTheScreen();
  });

  test("with an unknown content id is kept but not shown or counted", async () => {
    const unknownCard = buildReviewCard({ refId: "expr_99_9" });
    const app = await launchReview([unknownCard, firstCard]);
    expect(screen.getByLabelText("1개 중 1번째")).toBeOnTheScreen();
    await pressOneSecondApart(REVEAL_LABEL, GOT_IT_LABEL);
    expect(getText("1장")).toBeOnTheScreen();
    expect((await app.readRecords()).reviewCards).toContainEqual(unknownCard);
  });
});

describe("grading", () => {
  test("acceptance 8: Got it moves a box 2 card to box 3, due in 4 days", async () => {
    const app = await launchReview([firstCard]);
    await pressOneSecondApart(REVEAL_LABEL, GOT_IT_LABEL);
    const { reviewCards } = await app.readRecords();
    expect(reviewCards).toEqual([{ ...firstCard, box: 3, dueDate: "2027-01-13" }]);
  });

  test("Again moves a card to box 1, due tomorrow", async () => {
    const app = await launchReview([firstCard]);
    await pressOneSecondApart(REVEAL_LABEL, AGAIN_LABEL);
    const { reviewCards } = await app.readRecords();
    expect(reviewCards).toEqual([{ ...firstCard, box: 1, dueDate: "2027-01-10" }]);
  });

  test("a double tap on Reveal does not grade the card", async () => {
    const app = await launchReview();
    await pressControl(REVEAL_LABEL);
    await advanceTime(80);
    await pressOneSecondApart(GOT_IT_LABEL);
    expect((await app.readRecords()).reviewCards).toEqual([firstCard, secondCard]);
  });

  test("a double tap on a grade does not reveal the next card", async () => {
    const app = await launchReview();
    await pressOneSecondApart(REVEAL_LABEL);
    await pressControl(GOT_IT_LABEL);
    await advanceTime(80);
    await pressControl(REVEAL_LABEL);
    const { reviewCards } = await app.readRecords();
    expect(reviewCards).toEqual([{ ...firstCard, box: 3, dueDate: "2027-01-13" }, secondCard]);
    expect(queryText(secondExpression.es)).toBeNull();
  });

  test("an ignored tap does not extend the guard interval", async () => {
    await launchReview();
    for (const label of [REVEAL_LABEL, GOT_IT_LABEL, GOT_IT_LABEL]) {
      await pressControl(label);
      await advanceTime(200);
    }
    expect(getText(secondExpression.ko)).toBeOnTheScreen();
  });

  test("a grade stops the clip of its card", async () => {
    await launchReview();
    await pressOneSecondApart(REVEAL_LABEL, GOT_IT_LABEL);
    expect(fakeAudio.getPlayingPaths()).toEqual([]);
  });

  test("a failed clip shows a message", async () => {
    await launchReview();
    await pressOneSecondApart(REVEAL_LABEL);
    act(() => fakeAudio.failClip());
    expect(getText("소리를 재생할 수 없어요")).toBeOnTheScreen();
  });

  test("a failed clip does not block the grade", async () => {
    await launchReview();
    await pressOneSecondApart(REVEAL_LABEL);
    act(() => fakeAudio.failClip());
    await pressControl(GOT_IT_LABEL);
    expect(getText(secondExpression.ko)).toBeOnTheScreen();
  });

  test("the last grade leads to a summary", async () => {
    await launchReview();
    await pressOneSecondApart(REVEAL_LABEL, GOT_IT_LABEL, REVEAL_LABEL, AGAIN_LABEL);
    expect(getText("카드 2장을 복습했어요. 헷갈린 1장은 내일 다시 만나요.")).toBeOnTheScreen();
  });

  test("undo restores the grades one by one, starting from the summary", async () => {
    const app = await launchReview();
    await pressOneSecondApart(REVEAL_LABEL, GOT_IT_LABEL, REVEAL_LABEL, AGAIN_LABEL, UNDO_LABEL);
    expect(getText(secondExpression.es)).toBeOnTheScreen();
    await pressControl(UNDO_LABEL);
    expect((await app.readRecords()).reviewCards).toEqual([firstCard, secondCard]);
    expect(getControl(UNDO_LABEL)).toBeDisabled();
  });
});

describe("with no card due", () => {
  const upcomingCard = { ...firstCard, dueDate: "2027-01-10" };

  test("the empty state lists the upcoming cards", async () => {
    await launchReview([upcomingCard]);
    expect(getText(EMPTY_TITLE)).toBeOnTheScreen();
    expect(getText(firstExpression.ko)).toBeOnTheScreen();
    expect(getText("내일 복습")).toBeOnTheScreen();
  });

  test("an upcoming card can be removed", async () => {
    const app = await launchReview([upcomingCard]);
    await pressOneSecondApart(`${firstExpression.ko} 카드 빼기`, "빼기");
    expect((await app.readRecords()).reviewCards).toEqual([]);
  });

  test("tomorrow's card appears at midnight", async () => {
    jest.setSystemTime(new Date(`${TODAY}T23:59:58`));
    await launchReview([upcomingCard]);
    expect(getText(EMPTY_TITLE)).toBeOnTheScreen();
    await advanceTime(3000);
    expect(getControl(REVEAL_LABEL)).toBeOnTheScreen();
  });
});

describe("records replaced during a session", () => {
  test("a reset leaves the empty state", async () => {
    await launchReview([firstCard]);
    await pressOneSecondApart(
      REVEAL_LABEL,
      GOT_IT_LABEL,
      "설정",
      "학습 기록 초기화",
      "모두 지우기",
      "뒤로",
    );
    expect(getText(EMPTY_TITLE)).toBeOnTheScreen();
  });

  test("a restore starts a new session with nothing to undo", async () => {
    const { backupFiles } = (await launchReview()).services;
    await pressOneSecondApart(
      "설정",
      /^백업 파일 만들기/,
      "뒤로",
      REVEAL_LABEL,
      GOT_IT_LABEL,
      REVEAL_LABEL,
    );
    backupFiles.setPickedText(backupFiles.sharedFiles[0].text);
    await pressOneSecondApart("설정", /^백업 파일로 복원하기/, "복원하기", "뒤로");
    expect(getControl(firstExpression.ko)).toBeOnTheScreen();
    expect(getControl(UNDO_LABEL)).toBeDisabled();
  });
});

describe("study time", () => {
  test("counts in the foreground and not in the background", async () => {
    const app = await launchReview();
    await advanceTime(15_000);
    await setAppState("background");
    await advanceTime(30_000);
    expect((await app.readRecords()).dayLogs).toEqual([{ date: TODAY, studySeconds: 15 }]);
  });

  test("stops after 60 s without input", async () => {
    const app = await launchReview();
    await advanceTime(90_000);
    expect((await app.readRecords()).dayLogs).toEqual([{ date: TODAY, studySeconds: 60 }]);
  });

  test("stops when no card is on screen", async () => {
    const app = await launchReview([firstCard]);
    await pressOneSecondApart(REVEAL_LABEL, GOT_IT_LABEL);
    await advanceTime(30_000);
    expect((await app.readRecords()).dayLogs).toEqual([{ date: TODAY, studySeconds: 1 }]);
  });
});
