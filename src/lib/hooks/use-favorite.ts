import { useRecords, useRecordsStore } from "@/src/lib/contexts/records-context";
import { toggleFavorite } from "@/src/lib/data/actions/favorites";
import { findFavorite } from "@/src/lib/data/selectors";
import { playHaptic } from "@/src/lib/haptics";
import type { Favorite } from "@/src/lib/schemas/records";

type FavoriteControl = { isFavorite: boolean; onToggle: () => void };

export function useFavorite(kind: Favorite["kind"], refId: string): FavoriteControl {
  const store = useRecordsStore();
  const isFavorite = useRecords((records) => findFavorite(records, kind, refId) !== undefined);

  function handleToggle(): void {
    playHaptic("impact");
    toggleFavorite(store, kind, refId);
  }

  return { isFavorite, onToggle: handleToggle };
}
