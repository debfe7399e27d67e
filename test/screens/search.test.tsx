import { describe, expect, test } from "@jest/globals";
import { fireEvent, screen } from "@testing-library/react-native";
import { catalog } from "@/src/lib/data/catalog";
import { fakeAudio } from "@/test/fakes/fake-expo-audio";
import { advanceTime, launchApp } from "@/test/support/app";
import { getText, pressControl, queryAllControls, queryText } from "@/test/support/queries";

const NO_RESULTS_TITLE = "검색 결과가 없어요";

const greeting = catalog.expressions.getById("expr_01_1");
const thanks = catalog.expressions.getById("expr_03_1");
const price = catalog.expressions.getById("expr_07_1");

async function enterQuery(query: string) {
  fireEvent.changeText(screen.getByLabelText("검색어"), query);
  await advanceTime(0);
}

describe("the phrasebook", () => {
  test("opens from the search button, with the 90 expressions by topic", async () => {
    await launchApp("/review");
    await pressControl("검색");
    expect(getText("주제 30개 · 표현 90개")).toBeOnTheScreen();
    expect(getText(catalog.topics.getById(greeting.topicId).nameKo)).toBeOnTheScreen();
    expect(getText(greeting.es)).toBeOnTheScreen();
  });

  test("plays an expression from its row", async () => {
    await launchApp("/search");
    await pressControl(`${greeting.es} 듣기`);
    expect(fakeAudio.getPlayingPaths()).toEqual([greeting.audio]);
  });

  test("opens an expression from its row", async () => {
    const app = await launchApp("/search");
    await pressControl(greeting.es);
    expect(app.getPathname()).toBe(`/expressions/${greeting.id}`);
  });

  test("narrows to one unit", async () => {
    await launchApp("/search", { isUnlocked: true });
    await pressControl(catalog.units.getById(2).nameKo);
    expect(getText(price.es)).toBeOnTheScreen();
    expect(queryText(greeting.es)).toBeNull();
  });

  test("returns when the query is cleared", async () => {
    await launchApp("/search");
    await enterQuery("감사");
    await pressControl("검색어 지우기");
    expect(getText("표현 모음")).toBeOnTheScreen();
  });
});

describe("search", () => {
  test.each(["ㄱㅅ", "ㄳ"])("the initial consonants %s find 감사", async (query) => {
    await launchApp("/search");
    await enterQuery(query);
    expect(getText(thanks.es)).toBeOnTheScreen();
  });

  test("a result stays on screen while its syllables are half typed", async () => {
    await launchApp("/search");
    for (const query of ["ㄱ", "감", "감ㅅ", "감시", "감사", "감샇", "감사하", "감사합"]) {
      await enterQuery(query);
      expect(getText(thanks.es)).toBeOnTheScreen();
    }
  });

  test("cuanto finds ¿Cuánto…?", async () => {
    await launchApp("/search", { isUnlocked: true });
    await enterQuery("cuanto");
    expect(getText(price.es)).toBeOnTheScreen();
  });

  test("a locked result hides its Spanish and leads to Unlock", async () => {
    const app = await launchApp("/search");
    await enterQuery("cuanto");
    expect(queryText(price.es)).toBeNull();
    await pressControl(`${price.ko}, 구매하면 열려요`);
    expect(app.getPathname()).toBe("/unlock");
  });

  test("a result shows the example that matched", async () => {
    await launchApp("/search");
    await enterQuery("hola");
    expect(getText("Hola, ¿cómo está?")).toBeOnTheScreen();
  });

  test("a locked result shows its example in Korean only", async () => {
    const [example] = price.examples;
    await launchApp("/search");
    await enterQuery(example.ko);
    expect(getText(example.ko)).toBeOnTheScreen();
    expect(queryText(example.es)).toBeNull();
  });

  test("a verb sentence opens the practice of its verb", async () => {
    const sentence = catalog.verbSentences.getById("tener_yo");
    await launchApp("/search");
    await enterQuery(sentence.meaningKo);
    await pressControl(sentence.sentenceEs);
    expect(getText(catalog.verbSentences.getById("tener_tu").meaningKo)).toBeOnTheScreen();
  });

  test("an episode is found by its title and opens in the Player", async () => {
    const { titleKo } = catalog.episodes.getById("short_001");
    const app = await launchApp("/search");
    await enterQuery(titleKo);
    await pressControl(`${titleKo}, 대화 쇼츠, 1:00`);
    expect(app.getPathname()).toBe("/player/short_001");
  });

  test("five expressions are listed until more are requested", async () => {
    await launchApp("/search", { isUnlocked: true });
    await enterQuery("por favor");
    expect(queryAllControls(/favor. 듣기$/)).toHaveLength(5);
    await pressControl(/^표현 \d+개 더 보기$/);
    expect(queryAllControls(/favor. 듣기$/).length).toBeGreaterThan(5);
  });

  test("an expression found only through a keyword is listed as related", async () => {
    await launchApp("/search", { isUnlocked: true });
    await enterQuery("맥주");
    expect(getText("비슷한 상황의 표현")).toBeOnTheScreen();
    expect(queryText("표현")).toBeNull();
  });

  test("a regular expression finds nothing", async () => {
    await launchApp("/search");
    await enterQuery(".*");
    expect(getText(NO_RESULTS_TITLE)).toBeOnTheScreen();
  });

  test("every example query of the no-results state has results", async () => {
    await launchApp("/search");
    for (const exampleQuery of ["화장실", "ㄱㅅ", "cuanto"]) {
      await enterQuery("zzz");
      await pressControl(`${exampleQuery} 검색`);
      expect(getText("표현")).toBeOnTheScreen();
    }
  });
});
