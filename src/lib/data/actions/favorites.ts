import type { RecordsStore } from "@/src/lib/data/records-store";
import { findFavorite } from "@/src/lib/data/selectors";
import type { Favorite } from "@/src/lib/schemas/records";

export function toggleFavorite(store: RecordsStore, kind: Favorite["kind"], refId: string): void {
  const records = store.getState();
  const existingFavorite = findFavorite(records, kind, refId);
  store.setState({
    favorites:
      existingFavorite === undefined
        ? [...records.favorites, { kind, refId, createdAt: new Date().toISOString() }]
        : records.favorites.filter((favorite) => favorite !== existingFavorite),
  });
}
