import type { Episode, Expression } from "@/src/lib/schemas/content";
import type { Favorite } from "@/src/lib/schemas/records";
import { catalog } from "./catalog";

function getRefIdsNewestFirst(favorites: Favorite[], kind: Favorite["kind"]): string[] {
  return favorites
    .filter((favorite) => favorite.kind === kind)
    .map(({ refId }) => refId)
    .reverse();
}

/** Returns the starred episodes that are in the catalog, the latest addition first. */
export function getFavoriteEpisodes(favorites: Favorite[]): Episode[] {
  return getRefIdsNewestFirst(favorites, "episode").flatMap(
    (id) => catalog.episodes.findById(id) ?? [],
  );
}

/** Returns the starred expressions that are in the catalog, the latest addition first. */
export function getFavoriteExpressions(favorites: Favorite[]): Expression[] {
  return getRefIdsNewestFirst(favorites, "expression").flatMap(
    (id) => catalog.expressions.findById(id) ?? [],
  );
}
