import { createSourceError } from "./source-file";
import { getSlotIndices, normalizeWord, type SpanishLine, splitWords } from "./spanish-text";
import type { ExpressionScript, TopicScript } from "./topic-script";

const SLOT_TOKEN = "[]";

/** A normalized word, or `SLOT_TOKEN` for all the words of one slot. */
type Token = { text: string; wordIndex: number };

type ExpressionSource = { topics: Pick<TopicScript, "id" | "expressions">[] };

type ExpressionMatch = {
  expressionId: string;
  topicId: number;
  expression: ExpressionScript;
  /** Indices into `splitWords(line.es)` of the expression's fixed words. */
  patternWordIndices: number[];
  /** Index of the first word of each slot. */
  slotWordIndices: number[];
};

/** Returns `topicId` as it appears in file names and ids: 6 gives "06". */
export function formatTopicId(topicId: number): string {
  return String(topicId).padStart(2, "0");
}

/** `expressionIndex` is zero-based: (6, 0) gives "expr_06_1". */
export function getExpressionId(topicId: number, expressionIndex: number): string {
  return `expr_${formatTopicId(topicId)}_${expressionIndex + 1}`;
}

/** Returns the index of the expression that the dialogue at `dialogueIndex` features. */
export function getFeaturedIndex(topic: TopicScript, dialogueIndex: number): number {
  return dialogueIndex % topic.expressions.length;
}

export function listExpressionIds(topic: TopicScript): string[] {
  return topic.expressions.map((_, index) => getExpressionId(topic.id, index));
}

function tokenizeText(text: string): Token[] {
  const slotIndices = getSlotIndices(text);
  return splitWords(text).flatMap((word, wordIndex) => {
    if (slotIndices[wordIndex] === null) {
      return [{ text: normalizeWord(word), wordIndex }];
    }
    const isSlotStart = slotIndices[wordIndex] !== slotIndices[wordIndex - 1];
    return isSlotStart ? [{ text: SLOT_TOKEN, wordIndex }] : [];
  });
}

function findOccurrences(lineTokens: Token[], expressionTokens: Token[]): Token[][] {
  return lineTokens
    .map((_, startIndex) => lineTokens.slice(startIndex, startIndex + expressionTokens.length))
    .filter((tokens) =>
      expressionTokens.every(({ text }, index) => text === tokens.at(index)?.text),
    );
}

function getWordIndices(tokens: Token[], kind: "slot" | "pattern"): number[] {
  return tokens
    .filter((token) => (token.text === SLOT_TOKEN) === (kind === "slot"))
    .map((token) => token.wordIndex);
}

/** Orders "¿Se puede [x]?" before "¿Puede [x]?": more fixed words first, then the earlier start. */
function compareSpecificity(first: ExpressionMatch, second: ExpressionMatch): number {
  const lengthDifference = second.patternWordIndices.length - first.patternWordIndices.length;
  return lengthDifference !== 0
    ? lengthDifference
    : first.patternWordIndices[0] - second.patternWordIndices[0];
}

/**
 * Returns the expressions that the brackets of `line` refer to, in spoken order; none for a line
 * without brackets. Throws if a slot belongs to no expression.
 */
export function matchExpressions(course: ExpressionSource, line: SpanishLine): ExpressionMatch[] {
  if (!line.es.includes("[")) {
    return [];
  }
  const lineTokens = tokenizeText(line.es);
  const candidates = course.topics.flatMap((topic) =>
    topic.expressions.flatMap((expression, expressionIndex) =>
      findOccurrences(lineTokens, tokenizeText(expression.es)).map((tokens) => ({
        expressionId: getExpressionId(topic.id, expressionIndex),
        topicId: topic.id,
        expression,
        patternWordIndices: getWordIndices(tokens, "pattern"),
        slotWordIndices: getWordIndices(tokens, "slot"),
      })),
    ),
  );
  candidates.sort(compareSpecificity);
  const matches = getWordIndices(lineTokens, "slot").map((wordIndex) => {
    const match = candidates.find((candidate) => candidate.slotWordIndices.includes(wordIndex));
    if (match === undefined) {
      throw createSourceError(line, `The brackets in "${line.es}" match no expression`);
    }
    return match;
  });
  return [...new Set(matches)];
}

/** Returns true if `text`, which has no brackets, contains `expression` with any slot words. */
export function containsExpression(text: string, expression: SpanishLine): boolean {
  const pattern = tokenizeText(expression.es)
    .map((token) => (token.text === SLOT_TOKEN ? ".+" : token.text))
    .join(" ");
  return new RegExp(`(^| )${pattern}( |$)`).test(splitWords(text).map(normalizeWord).join(" "));
}
