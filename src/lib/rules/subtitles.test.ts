import { describe, expect, test } from "@jest/globals";
import type { Gap } from "@/src/lib/schemas/timeline";
import { buildCue, buildStep } from "@/test/fixtures/timeline";
import {
  formatMaskedText,
  getAnswerWords,
  getMaskedWords,
  getTranscriptMode,
  groupWordsByGloss,
  maskQuotedWords,
  type SubtitleState,
} from "./subtitles";

const QUESTION = { ko: "무엇을 주문했을까요?", answerKo: "차", answerEs: "un té", revealSec: 9 };
const INITIAL_STATE: SubtitleState = {
  cueIndex: 0,
  isInGap: false,
  mode: "full",
  isModeAutomatic: false,
};

function formatGapText(markedText: string, task: Gap["task"], hasFirstWordHint = false) {
  const cue = buildCue(markedText, 5, { gap: { task, startSec: 1 } });
  const maskedWords = getMaskedWords(cue, buildStep({ hasFirstWordHint }), {
    mode: "full",
    isInGap: true,
  });
  return formatMaskedText(cue.words, maskedWords, "_");
}

test.each([
  ["recall", "_ _ _"],
  ["substitute", "_ un café."],
  ["conjugate", "_ un café."],
  ["repeat", "Quiero un café."],
] as const)("a %s gap shows %s", (task, expected) => {
  expect(formatGapText("*Quiero un café.", task)).toBe(expected);
});

test("a recall hint shows the first word", () => {
  expect(formatGapText("*Quiero un café.", "recall", true)).toBe("Quiero _ _");
});

test("a recall hint does not show a one-word answer", () => {
  expect(formatGapText("Gracias.", "recall", true)).toBe("_");
});

test("a note's quotation of masked words is masked, as whole words in any case", () => {
  const { words } = buildCue("¿Y usted?");
  expect(maskQuotedWords("muy bien 뒤의 ¿y usted?는", words)).toBe("muy bien 뒤의 ¿_ _____?는");
});

test("the answer words are found despite their punctuation", () => {
  const words = getAnswerWords(
    buildCue("Mejor, ¡un té, gracias!"),
    buildStep({ question: QUESTION }),
  );
  expect(words.map(({ text }) => text)).toEqual(["¡un", "té,"]);
});

test.each([
  ["Por favor.", "por favor", 1],
  ["Pase, pase.", "pase", 2],
])("%s with the one gloss %s has %d word group(s)", (text, es, expected) => {
  const cue = buildCue(text, 0, { glosses: [{ es, lemma: es, ko: "뜻" }] });
  const words = cue.words.map((word) => ({ ...word, glossIndex: 0 }));
  expect(groupWordsByGloss({ ...cue, words })).toHaveLength(expected);
});

describe("the transcript", () => {
  const timeline = {
    cues: [
      buildCue("Quiero un café.", 1),
      buildCue("Quiero un café.", 7, { gap: { task: "recall", startSec: 3 } }),
      buildCue("¿Qué quiere?", 11, { stepIndex: 1 }),
      buildCue("Quiero un té.", 13, { stepIndex: 1 }),
    ],
    steps: [
      buildStep(),
      buildStep({ startSec: 10, endSec: 20, subtitleMode: "hidden", question: QUESTION }),
    ],
    chapters: [],
  };

  function getRowMode(rowIndex: number, overrides: Partial<SubtitleState> = {}) {
    return getTranscriptMode(timeline, rowIndex, { ...INITIAL_STATE, ...overrides });
  }

  test("obeys the mode that the learner selected", () => {
    expect(getRowMode(2, { mode: "spanish" })).toBe("spanish");
  });

  test("hides a later step that will hide its subtitles", () => {
    expect(getRowMode(2, { isModeAutomatic: true })).toBe("hidden");
  });

  test("hides the answer to a later gap", () => {
    expect(getRowMode(1)).toBe("hidden");
  });

  test.each([
    ["the current step", 0, "hidden"],
    ["the next step", 1, "hidden"],
    ["a distant step", 2, "full"],
  ])(
    "gives a line that repeats a gap answer of %s (index %d) the mode %s",
    (_name, stepIndex, expected) => {
      const cues = [
        buildCue("¿Qué quiere?", 1),
        buildCue("Quiero un café.", 7, { stepIndex, gap: { task: "recall", startSec: 3 } }),
        buildCue("Sí, quiero un café.", 11, { stepIndex: 3 }),
      ];
      const steps = Array(4).fill(buildStep());
      expect(getTranscriptMode({ ...timeline, cues, steps }, 2, INITIAL_STATE)).toBe(expected);
    },
  );

  test("hides a later line that answers a question", () => {
    expect(getRowMode(3)).toBe("hidden");
  });

  test("hides earlier lines during a gap", () => {
    expect(getRowMode(0, { cueIndex: 1, isInGap: true })).toBe("hidden");
  });

  test("shows an answer once it has been spoken", () => {
    expect(getRowMode(1, { cueIndex: 2 })).toBe("full");
  });
});
