import { createSearchText, searchEntries, type SearchEntry } from "@/src/lib/rules/search";
import type { ExpressionExample } from "@/src/lib/schemas/content";
import { catalog } from "./catalog";

export type SearchResult = {
  kind: "expression" | "verbSentence" | "episode";
  id: string;
  /** Set if the expression was found through one of its examples. */
  matchedExample?: ExpressionExample;
  /** Set if the expression was found through a keyword, so its meaning can differ from the query. */
  isRelated?: true;
};

type Entry = SearchEntry<SearchResult>;

let searchIndex: Entry[] | undefined;

function createExpressionEntries(): Entry[] {
  return catalog.expressions.getAll().map(({ id, topicId, es, ko, otherRegister }) => {
    const otherForms = otherRegister === null ? [] : [otherRegister.es, otherRegister.ko];
    return {
      item: { kind: "expression", id },
      texts: [es, ko].map(createSearchText),
      keywords: [catalog.topics.getById(topicId).nameKo, ...otherForms].map(createSearchText),
    };
  });
}

/** Shorter examples come first, so that the simplest of equal matches is displayed. */
function createExampleEntries(): Entry[] {
  return catalog.expressions.getAll().flatMap(({ id, examples }) =>
    [...examples]
      .sort((first, second) => first.ko.length - second.ko.length)
      .map((example) => ({
        item: { kind: "expression", id, matchedExample: example },
        texts: [example.es, example.ko].map(createSearchText),
        keywords: [],
      })),
  );
}

/** Each entry repeats the expression's texts, so that a query can mix them with a synonym. */
function createSynonymEntries(expressionEntries: Entry[]): Entry[] {
  return expressionEntries.map(({ item, texts }) => ({
    item: { ...item, isRelated: true },
    texts: catalog.expressions.getById(item.id).keywords.map(createSearchText),
    keywords: texts,
  }));
}

function createVerbSentenceEntries(): Entry[] {
  return catalog.verbSentences.getAll().map(({ id, verb, sentenceEs, meaningKo }) => ({
    item: { kind: "verbSentence", id },
    texts: [sentenceEs, meaningKo].map(createSearchText),
    keywords: [verb, catalog.verbs.getById(verb).meaningKo].map(createSearchText),
  }));
}

/** An episode is also found by its topic and by its featured expression. */
function createEpisodeEntries(expressionEntries: Entry[]): Entry[] {
  const textsByExpressionId = new Map(expressionEntries.map(({ item, texts }) => [item.id, texts]));
  return catalog.episodes.getAll().map(({ id, topicId, titleKo, expressionIds }) => ({
    item: { kind: "episode", id },
    texts: [createSearchText(titleKo)],
    keywords: [
      createSearchText(catalog.topics.getById(topicId).nameKo),
      ...(textsByExpressionId.get(expressionIds[0]) ?? []),
    ],
  }));
}

/** Returns the entries of every expression, verb sentence and episode. The first call builds them. */
export function getSearchIndex(): Entry[] {
  if (searchIndex === undefined) {
    const expressionEntries = createExpressionEntries();
    searchIndex = [
      ...expressionEntries,
      ...createExampleEntries(),
      ...createSynonymEntries(expressionEntries),
      ...createVerbSentenceEntries(),
      ...createEpisodeEntries(expressionEntries),
    ];
  }
  return searchIndex;
}

/** Returns the content that matches `query`, best first, each item once. */
export function searchContent(query: string): SearchResult[] {
  const resultsById = new Map<string, SearchResult>();
  for (const result of searchEntries(getSearchIndex(), query)) {
    if (!resultsById.has(result.id)) resultsById.set(result.id, result);
  }
  return [...resultsById.values()];
}
