import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";
import EpisodeList from "@/src/lib/components/catalog/episode-list";
import CountTabs from "@/src/lib/components/count-tabs";
import Screen from "@/src/lib/components/screen";
import TabHeader from "@/src/lib/components/tab-header";
import { useRecords } from "@/src/lib/contexts/records-context";
import { filterEpisodes, NO_EPISODE_FILTERS } from "@/src/lib/data/episode-filters";
import { episodeTypeSchema, type EpisodeType } from "@/src/lib/schemas/content";
import FilterBar from "./filter-bar";
import LibraryEmpty from "./library-empty";

type Props = {
  /** The tab that a link asks for. It holds until the learner selects a tab. */
  linkedType: EpisodeType | undefined;
};

export default function LibraryScreen({ linkedType }: Props): ReactNode {
  const { t } = useTranslation();
  const [chosenType, setChosenType] = useState<EpisodeType>("short");
  const selectedType = linkedType ?? chosenType;
  const [filters, setFilters] = useState(NO_EPISODE_FILTERS);
  // The shallow comparison keeps the Player's periodic saves from rendering this screen.
  const episodes = useRecords(useShallow((records) => filterEpisodes(records, filters)));
  const listedEpisodes = episodes.filter(({ type }) => type === selectedType);
  // A new key starts the list at its top, with one screenful of rows.
  const listKey = JSON.stringify([selectedType, filters]);
  const tabs = episodeTypeSchema.options.map((id) => ({
    id,
    title: t(`common.episodeTypes.${id}`),
    itemCount: episodes.filter(({ type }) => type === id).length,
  }));

  function selectType(type: EpisodeType): void {
    setChosenType(type);
    if (linkedType !== undefined) router.setParams({ type: undefined });
  }

  return (
    <Screen background="surface" hasBottomInset={false}>
      <TabHeader title={t("common.tabs.episodes")} />
      <CountTabs tabs={tabs} selectedId={selectedType} onSelect={selectType} />
      <FilterBar filters={filters} onChange={setFilters} />
      {listedEpisodes.length > 0 ? (
        <EpisodeList key={listKey} episodes={listedEpisodes} />
      ) : (
        <LibraryEmpty
          isFavoritesOnly={filters.isFavoritesOnly}
          onClearFilters={() => setFilters(NO_EPISODE_FILTERS)}
        />
      )}
    </Screen>
  );
}
