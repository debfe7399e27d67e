import { useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet, View } from "react-native";
import Button from "@/src/lib/components/button";
import SectionHeader from "@/src/lib/components/section-header";
import type { SearchResult } from "@/src/lib/data/search-index";
import { useEndPadding } from "@/src/lib/hooks/use-end-padding";
import { SPACING } from "@/src/lib/theme";
import ResultRow from "./result-row";

type Kind = SearchResult["kind"] | "related";
type Section = { key: Kind; resultCount: number };

const KINDS: Kind[] = ["expression", "related", "verbSentence", "episode"];
const PREVIEW_COUNTS: Record<Kind, number> = {
  expression: 5,
  related: 3,
  verbSentence: 3,
  episode: 3,
};

function getSectionKind({ kind, isRelated }: SearchResult): Kind {
  return isRelated === true ? "related" : kind;
}

type Props = { query: string; results: SearchResult[] };

/** The best few `results` of each kind, with the rest on request. */
export default function ResultList({ query, results }: Props): ReactNode {
  const { t } = useTranslation();
  const endPadding = useEndPadding();
  const listRef = useRef<SectionList<SearchResult, Section>>(null);
  const [expansion, setExpansion] = useState<{ query: string; kinds: Kind[] } | null>(null);
  const expandedKinds = expansion?.query === query ? expansion.kinds : [];
  const sections = KINDS.map((key) => {
    const kindResults = results.filter((result) => getSectionKind(result) === key);
    const data = expandedKinds.includes(key)
      ? kindResults
      : kindResults.slice(0, PREVIEW_COUNTS[key]);
    return { key, resultCount: kindResults.length, data };
  }).filter(({ resultCount }) => resultCount > 0);

  useEffect(() => {
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [query]);

  return (
    <SectionList<SearchResult, Section>
      ref={listRef}
      sections={sections}
      // Keys by position let a keystroke update the mounted rows instead of replacing them.
      keyExtractor={(_result, index) => String(index)}
      renderSectionHeader={({ section: { key, resultCount } }) => (
        <View style={styles.header}>
          <SectionHeader
            title={t(`search.kinds.${key}`)}
            caption={t("search.resultCount", { resultCount })}
          />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <ResultRow result={item} isFirst={index === 0} isLast={index === section.data.length - 1} />
      )}
      renderSectionFooter={({ section: { key, resultCount, data } }) =>
        data.length === resultCount ? null : (
          <Button
            title={t("search.showMore", {
              kind: t(`search.kinds.${key}`),
              resultCount: resultCount - data.length,
            })}
            variant="outlined"
            icon="chevron-down"
            isSmall
            onPress={() => setExpansion({ query, kinds: [...expandedKinds, key] })}
            style={styles.showMore}
          />
        )
      }
      stickySectionHeadersEnabled={false}
      initialNumToRender={7}
      maxToRenderPerBatch={4}
      windowSize={3}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, endPadding]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screenMargin },
  header: { paddingTop: 6, paddingBottom: SPACING.cardGap },
  showMore: { marginTop: 8 },
});
