import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import Button from "@/src/lib/components/button";
import EpisodeList from "@/src/lib/components/catalog/episode-list";
import ExpressionRow from "@/src/lib/components/catalog/expression-row";
import CountTabs from "@/src/lib/components/count-tabs";
import Divider from "@/src/lib/components/divider";
import EmptyState from "@/src/lib/components/empty-state";
import Screen from "@/src/lib/components/screen";
import ScreenFooter from "@/src/lib/components/screen-footer";
import ScreenScrollView from "@/src/lib/components/screen-scroll-view";
import StackHeader from "@/src/lib/components/stack-header";
import { useRecords } from "@/src/lib/contexts/records-context";
import { getFavoriteEpisodes, getFavoriteExpressions } from "@/src/lib/data/favorite-items";
import { useEndPadding } from "@/src/lib/hooks/use-end-padding";
import type { Favorite } from "@/src/lib/schemas/records";

const KINDS: Favorite["kind"][] = ["episode", "expression"];

function FavoritesEmpty({ kind }: Pick<Favorite, "kind">): ReactNode {
  const { t } = useTranslation();

  function browseContent(): void {
    if (kind === "episode") router.dismissTo("/episodes");
    else router.navigate("/search");
  }

  return (
    <>
      <ScreenScrollView>
        <EmptyState
          pose="sleeping"
          title={t(`favorites.${kind}.emptyTitle`)}
          message={t(`favorites.${kind}.emptyMessage`)}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button title={t(`favorites.${kind}.browse`)} onPress={browseContent} />
      </ScreenFooter>
    </>
  );
}

export default function FavoritesScreen(): ReactNode {
  const { t } = useTranslation();
  const endPadding = useEndPadding();
  const favorites = useRecords((records) => records.favorites);
  const episodes = getFavoriteEpisodes(favorites);
  const expressions = getFavoriteExpressions(favorites);
  const itemCounts = { episode: episodes.length, expression: expressions.length };
  const hasOnlyExpressions = episodes.length === 0 && expressions.length > 0;
  const [kind, setKind] = useState<Favorite["kind"]>(hasOnlyExpressions ? "expression" : "episode");
  const isEmpty = itemCounts[kind] === 0;

  function renderList(): ReactNode {
    if (isEmpty) return <FavoritesEmpty kind={kind} />;
    if (kind === "episode")
      return <EpisodeList episodes={episodes} contentContainerStyle={endPadding} />;
    return (
      <FlatList
        data={expressions}
        renderItem={({ item }) => <ExpressionRow expression={item} hasFavoriteButton />}
        ItemSeparatorComponent={Divider}
        windowSize={5}
        contentContainerStyle={endPadding}
      />
    );
  }

  return (
    <Screen background="surface" hasBottomInset={isEmpty}>
      <StackHeader title={t("common.favorites")} />
      <CountTabs
        tabs={KINDS.map((id) => ({
          id,
          title: t(`favorites.${id}.tab`),
          itemCount: itemCounts[id],
        }))}
        selectedId={kind}
        onSelect={setKind}
      />
      {renderList()}
    </Screen>
  );
}
