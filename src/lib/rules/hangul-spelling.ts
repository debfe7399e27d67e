import { disassemble, getChoseong } from "es-hangul";

/**
 * The key presses that produce a jamo on the Cheonjiin keypad. A consonant is written as the
 * letters that its key cycles through, and a vowel as its strokes.
 */
const KEYPAD_STROKES: Partial<Record<string, string>> = {
  ㅋ: "ㄱㅋ",
  ㄲ: "ㄱㅋㄲ",
  ㄹ: "ㄴㄹ",
  ㅌ: "ㄷㅌ",
  ㄸ: "ㄷㅌㄸ",
  ㅍ: "ㅂㅍ",
  ㅃ: "ㅂㅍㅃ",
  ㅎ: "ㅅㅎ",
  ㅆ: "ㅅㅎㅆ",
  ㅊ: "ㅈㅊ",
  ㅉ: "ㅈㅊㅉ",
  ㅁ: "ㅇㅁ",
  ㅏ: "ㅣㆍ",
  ㅐ: "ㅣㆍㅣ",
  ㅑ: "ㅣㆍㆍ",
  ㅒ: "ㅣㆍㆍㅣ",
  ㅓ: "ㆍㅣ",
  ㅔ: "ㆍㅣㅣ",
  ㅕ: "ㆍㆍㅣ",
  ㅖ: "ㆍㆍㅣㅣ",
  ㅗ: "ㆍㅡ",
  ㅛ: "ㆍㆍㅡ",
  ㅜ: "ㅡㆍ",
  ㅠ: "ㅡㆍㆍ",
};

/** A character that is not Hangul is the same in every spelling. */
export type Spellings = {
  /** 감 */
  literal: string;
  /** ㄱㅏㅁ */
  jamo: string;
  /** ㄱ */
  initials: string;
  /** ㄱㅣㆍㅇㅁ */
  keypad: string;
};

const spellingsByCharacter = new Map<string, Spellings>();

function spellCharacter(character: string): Spellings {
  const jamo = disassemble(character);
  const initial = getChoseong(character);
  return {
    literal: character,
    jamo,
    initials: initial === "" ? character : initial,
    keypad: [...jamo].map((letter) => KEYPAD_STROKES[letter] ?? letter).join(""),
  };
}

export function getSpellings(character: string): Spellings {
  let spellings = spellingsByCharacter.get(character);
  if (spellings === undefined) {
    spellings = spellCharacter(character);
    spellingsByCharacter.set(character, spellings);
  }
  return spellings;
}

export function joinSpellings(characters: Spellings[]): Spellings {
  return {
    literal: characters.map(({ literal }) => literal).join(""),
    jamo: characters.map(({ jamo }) => jamo).join(""),
    initials: characters.map(({ initials }) => initials).join(""),
    keypad: characters.map(({ keypad }) => keypad).join(""),
  };
}
