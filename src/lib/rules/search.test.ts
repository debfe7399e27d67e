import { describe, expect, test } from "@jest/globals";
import { assemble, disassemble } from "es-hangul";
import * as fc from "fast-check";
import { createSearchText, isBlankQuery, searchEntries } from "./search";

const THANKS = "도와주셔서 정말 감사합니다.";
const CAFE = "카페에서 커피 한 잔";
const PRICE = "¿Cuánto cuesta el kilo?";
const GREETING = "Buenos días, ¿cómo está?";
const SPANISH = "Hablo un poco de español.";
const TEXTS = [THANKS, CAFE, PRICE, GREETING, SPANISH];

function buildEntry(text: string, keywords: string[] = []) {
  return { item: text, texts: [createSearchText(text)], keywords: keywords.map(createSearchText) };
}

function searchTexts(query: string, texts = TEXTS) {
  return searchEntries(
    texts.map((text) => buildEntry(text)),
    query,
  );
}

describe("Korean", () => {
  test.each(["정말감사", "정 말 감사", "  감사  "])("%p matches regardless of spacing", (query) => {
    expect(searchTexts(query)).toEqual([THANKS]);
  });

  test.each(["ㄱㅅ", "ㄳ", "ㄳㅎㄴㄷ", "ㅈㅁ ㄱㅅ"])(
    "the initial consonants %s find 감사",
    (query) => {
      expect(searchTexts(query)).toEqual([THANKS]);
    },
  );

  test("a consonant does not match the end of a syllable", () => {
    expect(searchTexts("ㄱ", ["약속", "가족"])).toEqual(["가족"]);
  });

  test("a pasted query in decomposed form matches", () => {
    expect(searchTexts("감사".normalize("NFD"))).toEqual([THANKS]);
  });
});

describe("half-typed Hangul", () => {
  test.each(["ㄱ", "가", "감", "감ㅅ", "감사", "감샇", "감사하", "감사합", "감사합ㄴ", "감사합닏"])(
    "%s finds 감사합니다",
    (query) => {
      expect(searchTexts(query)).toEqual([THANKS]);
    },
  );

  test.each(["ㅋ", "카", "캎", "카페", "카펭"])("%s finds 카페", (query) => {
    expect(searchTexts(query)).toEqual([CAFE]);
  });

  test.each(["기", "강", "감시", "감삿", "감사히"])(
    "the Cheonjiin state %s finds 감사합니다",
    (query) => {
      expect(searchTexts(query)).toEqual([THANKS]);
    },
  );

  test.each(["ㅋ\u318d", "ㅋ\u119e", "ㅋ\u11a2", "ㅋ·", "ㅋ‥", "컵", "컾"])(
    "the Cheonjiin state %s finds 커피",
    (query) => {
      expect(searchTexts(query)).toEqual([CAFE]);
    },
  );

  test("any word is found after each keystroke on a two-set keyboard", () => {
    const syllable = fc
      .integer({ min: 0xac00, max: 0xd7a3 })
      .map((code) => String.fromCharCode(code));
    const property = fc.property(
      fc.string({ unit: syllable, minLength: 1, maxLength: 4 }),
      (word) => {
        const keystrokes = [...disassemble(word)];
        keystrokes.forEach((_keystroke, index) => {
          expect(searchTexts(assemble(keystrokes.slice(0, index + 1)), [word])).toEqual([word]);
        });
      },
    );
    fc.assert(property, { seed: 1 });
  });

  test("a Cheonjiin state is not completed while the query matches as it stands", () => {
    expect(searchTexts("시", ["사과", "시간"])).toEqual(["시간"]);
  });

  test.each(["", "  ", "\u318d"])("%p is a blank query", (query) => {
    expect(isBlankQuery(query)).toBe(true);
  });
});

describe("Spanish", () => {
  test.each(["cuanto", "CUÁNTO", "cuànto"])(
    "%s matches regardless of accents and case",
    (query) => {
      expect(searchTexts(query)).toEqual([PRICE]);
    },
  );

  test("n matches ñ", () => {
    expect(searchTexts("espanol")).toEqual([SPANISH]);
  });

  test("a match cannot start inside a word", () => {
    expect(searchTexts("hola", ["¿Pica mucho la salsa?"])).toEqual([]);
  });
});

describe("punctuation", () => {
  test.each(["buenos dias como esta", "¡buenos días!"])(
    "%p matches across punctuation",
    (query) => {
      expect(searchTexts(query)).toEqual([GREETING]);
    },
  );

  test.each([
    ".*",
    "c.anto",
    "[a-z]",
    "(",
    "\\",
    "^cuanto",
    "kilo$",
    "kilo|poco",
    "%",
    "__proto__",
  ])("%s is not a pattern", (query) => {
    expect(searchTexts(query)).toEqual([]);
  });

  test("punctuation alone finds the texts that contain it", () => {
    expect(searchTexts("¿")).toEqual([PRICE, GREETING]);
  });
});

describe("ranking", () => {
  test("a whole word ranks above a word start, and that above the inside of a word", () => {
    expect(searchTexts("커피", ["아이스커피", "커피숍", "따뜻한 커피"])).toEqual([
      "따뜻한 커피",
      "커피숍",
      "아이스커피",
    ]);
  });

  test("equal matches keep their order", () => {
    const texts = ["Yo tengo sed", "Tengo hambre"];
    expect(searchTexts("tengo", texts)).toEqual(texts);
  });

  test("a whole syllable ranks above a half-typed one", () => {
    expect(searchTexts("감", ["가면", "독감"])).toEqual(["독감", "가면"]);
  });

  test("a match in the visible text ranks above a match in a keyword", () => {
    const entries = [buildEntry("포장해 주세요", ["카페"]), buildEntry("동네 북카페")];
    expect(searchEntries(entries, "카페")).toEqual(["동네 북카페", "포장해 주세요"]);
  });
});

describe("several words", () => {
  test.each(["카페 커피", "커피 카페", "카페 컾"])("%s matches without the particle", (query) => {
    expect(searchTexts(query)).toEqual([CAFE]);
  });

  test("every word must match", () => {
    expect(searchTexts("cuanto poco")).toEqual([]);
  });

  test("adjacent words rank above separate words", () => {
    expect(searchTexts("커피 잔", ["커피 한 잔", "커피 잔"])).toEqual(["커피 잔", "커피 한 잔"]);
  });
});
