import { describe, expect, test } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";
import { catalog } from "@/src/lib/data/catalog";
import { fakeAudio } from "@/test/fakes/fake-expo-audio";
import { buildReviewCard } from "@/test/fixtures/records";
import { launchApp } from "@/test/support/app";
import { getText, pressControl, queryAllControls } from "@/test/support/queries";

const EPISODE_ROW = /, (대화 쇼츠|스피드 듣기|9분 레슨), /;

const expression = catalog.expressions
  .getAll()
  .find(({ otherRegister }) => otherRegister !== null)!;
const otherRegister = expression.otherRegister!;
const expressionUrl = `/expressions/${expression.id}`;
const paidExpression = catalog.expressions.getAll().at(-1)!;

describe("Expression Detail", () => {
  test("shows the Spanish, the meaning, the pattern, the note and the other register", async () => {
    await launchApp(expressionUrl);
    const { es, ko, pattern, noteKo } = expression;
    for (const text of [es, ko, pattern, noteKo, otherRegister.es, /^(존댓말|반말) · /]) {
      expect(getText(text)).toBeOnTheScreen();
    }
  });

  test("lists the pattern's examples", async () => {
    await launchApp(expressionUrl);
    const exampleTexts = expression.examples.flatMap(({ es, ko }) => [es, ko]);
    for (const text of ["바꿔 말해 보세요", ...exampleTexts])
      expect(getText(text)).toBeOnTheScreen();
  });

  test("each play button plays its own clip", async () => {
    await launchApp(expressionUrl);
    await pressControl("듣기");
    await pressControl("천천히 듣기");
    await pressControl(`${otherRegister.es} 듣기`);
    expect(fakeAudio.getPlayedPaths()).toEqual([
      expression.audio,
      expression.audioSlow,
      otherRegister.audio,
    ]);
  });

  test("clips are configured to play in silent mode", async () => {
    await launchApp(expressionUrl);
    expect(fakeAudio.audioMode).toEqual({ playsInSilentMode: true });
  });

  test("the clip player is configured to keep the audio session active", async () => {
    await launchApp(expressionUrl);
    await pressControl("듣기");
    expect(fakeAudio.players).toMatchObject([{ options: { keepAudioSessionActive: true } }]);
  });

  test("a failed clip does not block the next one", async () => {
    await launchApp(expressionUrl);
    await pressControl("듣기");
    act(() => fakeAudio.failClip());
    await pressControl("천천히 듣기");
    expect(fakeAudio.getPlayingPaths()).toEqual([expression.audioSlow]);
  });

  test("adding to review creates a card due tomorrow", async () => {
    const app = await launchApp(expressionUrl);
    await pressControl("복습에 담기");
    expect((await app.readRecords()).reviewCards).toMatchObject([
      { refId: expression.id, box: 1, dueDate: "2027-01-10" },
    ]);
  });

  test("an expression that is already in review keeps its card", async () => {
    const reviewCards = [buildReviewCard({ refId: expression.id, box: 4 })];
    const app = await launchApp(expressionUrl, { records: { reviewCards } });
    await pressControl("복습에 담긴 표현");
    expect(getText("이미 복습에 담겨 있어요")).toBeOnTheScreen();
    expect((await app.readRecords()).reviewCards).toEqual(reviewCards);
  });

  test("the first episode is the short that features the expression", async () => {
    const featuringShort = catalog.episodes
      .getAll()
      .find(({ type, expressionIds }) => type === "short" && expressionIds[0] === expression.id)!;
    const app = await launchApp(expressionUrl);
    await pressControl(queryAllControls(EPISODE_ROW)[0].props.accessibilityLabel);
    expect(app.getPathname()).toBe(`/player/${featuringShort.id}`);
  });

  test("three episodes are listed until all are requested", async () => {
    const episodeCount = catalog.episodes
      .getAll()
      .filter(({ expressionIds }) => expressionIds.includes(expression.id)).length;
    await launchApp(expressionUrl);
    expect(queryAllControls(EPISODE_ROW)).toHaveLength(3);
    await pressControl(`${episodeCount}편 모두 보기`);
    expect(queryAllControls(EPISODE_ROW)).toHaveLength(episodeCount);
  });

  test("the large-type view shows either register", async () => {
    await launchApp(expressionUrl);
    await pressControl("크게 보기");
    expect(screen.getByRole("heading", { name: expression.es })).toBeOnTheScreen();
    await pressControl(otherRegister.register === "casual" ? /^반말/ : /^존댓말/);
    expect(screen.getByRole("heading", { name: otherRegister.es })).toBeOnTheScreen();
  });

  test.each(["/expressions", "/expressions/large"])(
    "%s redirects a paid expression to Unlock",
    async (route) => {
      const app = await launchApp(`${route}/${paidExpression.id}`);
      expect(app.getPathname()).toBe("/unlock");
    },
  );

  test("a paid expression opens after the purchase", async () => {
    await launchApp(`/expressions/${paidExpression.id}`, { isUnlocked: true });
    expect(getText(paidExpression.es)).toBeOnTheScreen();
  });

  test("an unknown id shows the not-found screen", async () => {
    await launchApp("/expressions/expr_99_9");
    expect(getText(/찾을 수 없어요/)).toBeOnTheScreen();
  });
});
