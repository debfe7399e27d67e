import { router } from "expo-router";
import { memo, useDeferredValue, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";
import Screen from "@/src/lib/components/screen";
import TabHeader from "@/src/lib/components/tab-header";
import { useRecords } from "@/src/lib/contexts/records-context";
import {
  filterEpisodes,
  NO_EPISODE_FILTERS,
  type EpisodeFilters,
} from "@/src/lib/data/episode-filters";
import { episodeTypeSchema, type Episode, type EpisodeType } from "@/src/lib/schemas/content";
import CountTabs from "./count-tabs";
import EpisodeList from "./episode-list";
import FilterBar from "./filter-bar";
import LibraryEmpty from "./library-empty";

/** The shallow comparison keeps the Player's periodic saves from rendering the caller. */
function useFilteredEpisodes(filters: EpisodeFilters): Episode[] {
  return useRecords(useShallow((records) => filterEpisodes(records, filters)));
}

type BodyProps = {
  selectedType: EpisodeType;
  filters: EpisodeFilters;
  onChangeFilters: (filters: EpisodeFilters) => void;
};

const LibraryBody = memo(function LibraryBody({
  selectedType,
  filters,
  onChangeFilters,
}: BodyProps): ReactNode {
  const episodes = useFilteredEpisodes(filters).filter(({ type }) => type === selectedType);
  if (episodes.length === 0) {
    return (
      <LibraryEmpty
        isFavoritesOnly={filters.isFavoritesOnly}
        onClearFilters={() => onChangeFilters(NO_EPISODE_FILTERS)}
      />
    );
  }
  // A new key starts the list at its top, with one screenful of rows.
  return <EpisodeList key={JSON.stringify([selectedType, filters])} episodes={episodes} />;
});

type Props = { selectedType: EpisodeType };

export default function LibraryScreen({ selectedType }: Props): ReactNode {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(NO_EPISODE_FILTERS);
  // A tab or a chip renders its new state at once; the rows follow in an interruptible render.
  const deferredType = useDeferredValue(selectedType);
  const deferredFilters = useDeferredValue(filters);
  const episodes = useFilteredEpisodes(filters);
  const tabs = episodeTypeSchema.options.map((id) => ({
    id,
    title: t(`common.episodeTypes.${id}`),
    itemCount: episodes.filter(({ type }) => type === id).length,
  }));

  return (
    <Screen background="surface" hasBottomInset={false}>
      <TabHeader title={t("common.tabs.episodes")} />
      <CountTabs
        tabs={tabs}
        selectedId={selectedType}
        onSelect={(type) => router.setParams({ type })}
      />
      <FilterBar filters={filters} onChange={setFilters} />
      <LibraryBody
        selectedType={deferredType}
        filters={deferredFilters}
        onChangeFilters={setFilters}
      />
    </Screen>
  );
}
