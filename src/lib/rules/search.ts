import { getSpellings, joinSpellings, type Spellings } from "./hangul-spelling";

const ACCENT_PATTERN = /[\u0300-\u036f]/g;
/** The dots that Cheonjiin keypads show while a vowel is incomplete. */
const KEYPAD_DOT_PATTERN = /[\u318d\u119e\u11a2\u00b7\u2025]/g;
const WORD_SEPARATOR_PATTERN = /[\s¿?¡!.,:;…~'"‘’“”]+/;
const LATIN_START_PATTERN = /^[a-z]/;

/** A match's rank is the sum of its penalties. Each one outweighs all that follow it. */
const PENALTIES = {
  approximate: 32,
  separateWords: 16,
  partialSyllable: 8,
  keyword: 4,
  insideWord: 2,
  partialWord: 1,
};

/** The ways to compare a query with a text, closest first. */
const COMPARISONS = [
  { textSpelling: "literal", querySpelling: "literal", penalty: 0 },
  // The jamo of a half-typed word are a prefix of the word's jamo: 캎 and 카페.
  { textSpelling: "jamo", querySpelling: "jamo", penalty: PENALTIES.partialSyllable },
  // The query's jamo separate initials that the keyboard has merged: ㄳ and 감사.
  { textSpelling: "initials", querySpelling: "jamo", penalty: PENALTIES.partialSyllable },
  // A keypad passes through other syllables on its way: 감시 and 감사.
  { textSpelling: "keypad", querySpelling: "keypad", penalty: PENALTIES.approximate },
] as const;

type SearchText = {
  /** Without case and accents. */
  foldedText: string;
  /** Without case, accents, spacing and sentence punctuation. */
  characters: Spellings[];
  spellings: Spellings;
  /** Keyed by the index of the word's first character in `characters`. */
  wordsByStartIndex: Map<number, string>;
};

export type SearchEntry<Item> = {
  item: Item;
  /** The texts that name the item. */
  texts: SearchText[];
  /** Related texts. A match in one ranks below the same match in `texts`. */
  keywords: SearchText[];
};

function foldText(text: string): string {
  return text
    .normalize("NFD")
    .replace(ACCENT_PATTERN, "")
    .normalize("NFC")
    .replace(KEYPAD_DOT_PATTERN, "")
    .toLowerCase()
    .trim();
}

export function isBlankQuery(query: string): boolean {
  return foldText(query) === "";
}

export function createSearchText(text: string): SearchText {
  const foldedText = foldText(text);
  const characters: Spellings[] = [];
  const wordsByStartIndex = new Map<number, string>();
  for (const word of foldedText.split(WORD_SEPARATOR_PATTERN)) {
    wordsByStartIndex.set(characters.length, word);
    for (const character of word) characters.push(getSpellings(character));
  }
  return { foldedText, characters, spellings: joinSpellings(characters), wordsByStartIndex };
}

/** Returns each character index of `text` at which `spelling` continues with `spelledQuery`. */
function findStartIndices(
  text: SearchText,
  spelling: keyof Spellings,
  spelledQuery: string,
): number[] {
  const spelledText = text.spellings[spelling];
  if (!spelledText.includes(spelledQuery)) return [];
  const startIndices: number[] = [];
  let offset = 0;
  text.characters.forEach((character, index) => {
    if (spelledText.startsWith(spelledQuery, offset)) startIndices.push(index);
    offset += character[spelling].length;
  });
  return startIndices;
}

function rankPosition(text: SearchText, startIndex: number, literalQuery: string): number {
  const word = text.wordsByStartIndex.get(startIndex);
  if (word === undefined) {
    // Korean compounds contain words (아이스커피); a Spanish match must start a word.
    return LATIN_START_PATTERN.test(literalQuery) ? Infinity : PENALTIES.insideWord;
  }
  return literalQuery.startsWith(word) ? 0 : PENALTIES.partialWord;
}

/** Returns the rank of the best match of `query` in `text`, or `Infinity` if there is none. */
function rankText(text: SearchText, query: SearchText): number {
  const { literal } = query.spellings;
  if (literal === "") return text.foldedText.includes(query.foldedText) ? 0 : Infinity;

  for (const { textSpelling, querySpelling, penalty } of COMPARISONS) {
    const startIndices = findStartIndices(text, textSpelling, query.spellings[querySpelling]);
    if (startIndices.length > 0) {
      return penalty + Math.min(...startIndices.map((index) => rankPosition(text, index, literal)));
    }
  }
  return Infinity;
}

function rankEntry({ texts, keywords }: SearchEntry<unknown>, query: SearchText): number {
  return Math.min(
    ...texts.map((text) => rankText(text, query)),
    ...keywords.map((keyword) => rankText(keyword, query) + PENALTIES.keyword),
  );
}

/** Returns the rank of the worst match among `words`, or `Infinity` unless each one matches. */
function rankSeparateWords(entry: SearchEntry<unknown>, words: SearchText[]): number {
  if (words.length < 2 || words.some((word) => rankEntry(entry, word) === Infinity))
    return Infinity;
  return PENALTIES.separateWords + Math.max(...words.map((word) => rankEntry(entry, word)));
}

/**
 * Returns the items that match `query`, best first; equal matches keep the order of `entries`.
 * The words of `query` may match apart and in any order, since Korean queries omit particles.
 * Approximate matches are returned only if there is no other match.
 */
export function searchEntries<Item>(entries: SearchEntry<Item>[], query: string): Item[] {
  const queryText = createSearchText(query);
  const words = [...new Set(queryText.wordsByStartIndex.values())]
    .filter((word) => word !== "")
    .map(createSearchText);
  const matches = entries
    .map((entry) => ({
      item: entry.item,
      rank: Math.min(rankEntry(entry, queryText), rankSeparateWords(entry, words)),
    }))
    .filter(({ rank }) => rank < Infinity)
    .sort((first, second) => first.rank - second.rank);
  const closeMatches = matches.filter(({ rank }) => rank < PENALTIES.approximate);
  return (closeMatches.length > 0 ? closeMatches : matches).map(({ item }) => item);
}
