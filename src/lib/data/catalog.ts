import { z } from "zod";
import {
  characterSchema,
  contrastSetSchema,
  episodeSchema,
  expressionSchema,
  missionSchema,
  pronWordSchema,
  readingRuleSchema,
  topicSchema,
  unitSchema,
  verbSchema,
  verbSentenceSchema,
  type Expression,
} from "@/src/lib/schemas/content";

type ContentCollection<Item extends { id: unknown }> = {
  getAll: () => Item[];
  /** For ids from records and routes, which may be unknown. */
  findById: (id: Item["id"]) => Item | undefined;
  /** For ids from other content. Throws if `id` is unknown. */
  getById: (id: Item["id"]) => Item;
};

/** Returns a collection that loads and parses its JSON on first use. */
function createCollection<Item extends { id: string | number }>(
  itemSchema: z.ZodType<Item>,
  loadJson: () => unknown,
): ContentCollection<Item> {
  let items: Item[] | undefined;
  let itemsById: Map<Item["id"], Item> | undefined;

  function getAll(): Item[] {
    items ??= z.compile(z.array(itemSchema)).parse(loadJson());
    return items;
  }

  function findById(id: Item["id"]): Item | undefined {
    itemsById ??= new Map(getAll().map((item) => [item.id, item]));
    return itemsById.get(id);
  }

  function getById(id: Item["id"]): Item {
    const item = findById(id);
    if (item === undefined) throw new Error(`Unknown content id: ${id}`);
    return item;
  }

  return { getAll, findById, getById };
}

/** The bundled, read-only course content. */
export const catalog = {
  units: createCollection(unitSchema, () => require("@/content/units.json")),
  topics: createCollection(topicSchema, () => require("@/content/topics.json")),
  characters: createCollection(characterSchema, () => require("@/content/characters.json")),
  expressions: createCollection(expressionSchema, () => require("@/content/expressions.json")),
  episodes: createCollection(episodeSchema, () => require("@/content/episodes.json")),
  missions: createCollection(missionSchema, () => require("@/content/missions.json")),
  pronWords: createCollection(pronWordSchema, () => require("@/content/pron-words.json")),
  contrastSets: createCollection(contrastSetSchema, () => require("@/content/contrast-sets.json")),
  readingRules: createCollection(readingRuleSchema, () => require("@/content/reading-rules.json")),
  verbs: createCollection(verbSchema, () => require("@/content/verbs.json")),
  verbSentences: createCollection(verbSentenceSchema, () =>
    require("@/content/verb-sentences.json"),
  ),
};

export function getTopicExpressions(topicId: number): Expression[] {
  return catalog.expressions.getAll().filter((expression) => expression.topicId === topicId);
}
