import { createSearchText, type SearchEntry } from "@/src/lib/rules/search";
import { catalog } from "./catalog";

export type SearchResult = { kind: "expression" | "verbSentence" | "episode"; id: string };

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

/** Returns an entry for every expression, verb sentence and episode. The first call builds them. */
export function getSearchIndex(): Entry[] {
  if (searchIndex === undefined) {
    const expressionEntries = createExpressionEntries();
    searchIndex = [
      ...expressionEntries,
      ...createVerbSentenceEntries(),
      ...createEpisodeEntries(expressionEntries),
    ];
  }
  return searchIndex;
}
