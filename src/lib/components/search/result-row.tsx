import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Card from "@/src/lib/components/card";
import CompactEpisodeRow from "@/src/lib/components/catalog/compact-episode-row";
import ExpressionRow from "@/src/lib/components/catalog/expression-row";
import SentenceRow from "@/src/lib/components/catalog/sentence-row";
import { getCardContent } from "@/src/lib/data/card-content";
import { catalog } from "@/src/lib/data/catalog";
import type { SearchResult } from "@/src/lib/data/search-index";

function renderResult({ kind, id, matchedExample }: SearchResult): ReactNode {
  if (kind === "expression") {
    return (
      <ExpressionRow expression={catalog.expressions.getById(id)} matchedExample={matchedExample} />
    );
  }
  if (kind === "episode") return <CompactEpisodeRow episode={catalog.episodes.getById(id)} />;
  const { verb } = catalog.verbSentences.getById(id);
  return (
    <SentenceRow
      sentence={getCardContent({ sourceKind: kind, refId: id })}
      onPress={() => router.navigate(`/verbs?verb=${verb}`)}
    />
  );
}

type Props = { result: SearchResult; isFirst: boolean; isLast: boolean };

/** One slice of its section's card, so that a long section can be virtualized. */
function ResultRow({ result, isFirst, isLast }: Props): ReactNode {
  return (
    <Card
      hasPadding={false}
      style={[!isFirst && styles.joinedAbove, !isLast && styles.joinedBelow]}
    >
      {renderResult(result)}
    </Card>
  );
}

export default memo(ResultRow);

const styles = StyleSheet.create({
  joinedAbove: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
