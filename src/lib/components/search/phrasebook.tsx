import { Fragment, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import AssetImage from "@/src/lib/components/asset-image";
import Card from "@/src/lib/components/card";
import ExpressionRow from "@/src/lib/components/catalog/expression-row";
import Chip from "@/src/lib/components/chip";
import ChipRow from "@/src/lib/components/chip-row";
import Divider from "@/src/lib/components/divider";
import SectionHeader from "@/src/lib/components/section-header";
import { catalog, getTopicExpressions } from "@/src/lib/data/catalog";
import { useEndPadding } from "@/src/lib/hooks/use-end-padding";
import type { Topic } from "@/src/lib/schemas/content";
import { RADII, SPACING } from "@/src/lib/theme";

function renderTopicCard({ item: topic }: { item: Topic }): ReactElement {
  return (
    <Card hasPadding={false}>
      <View style={styles.topicHeader}>
        <AssetImage path={topic.cover} style={styles.cover} />
        <View style={styles.topicText}>
          <AppText role="heading" variant="subtitle">
            {topic.nameKo}
          </AppText>
          <AppText variant="caption" color="textTertiary">
            {topic.summaryKo}
          </AppText>
        </View>
      </View>
      {getTopicExpressions(topic.id).map((expression) => (
        <Fragment key={expression.id}>
          <Divider />
          <ExpressionRow expression={expression} />
        </Fragment>
      ))}
    </Card>
  );
}

/** Every expression, grouped by topic, with a filter by unit. */
export default function Phrasebook(): ReactNode {
  const { t } = useTranslation();
  const endPadding = useEndPadding();
  const [unitId, setUnitId] = useState<number | null>(null);
  const topics = catalog.topics
    .getAll()
    .filter((topic) => unitId === null || topic.unitId === unitId);
  const caption = t("search.phrasebook.caption", {
    topicCount: topics.length,
    expressionCount: topics.flatMap(({ id }) => getTopicExpressions(id)).length,
  });
  return (
    <>
      <ChipRow>
        <Chip
          title={t("search.phrasebook.allUnits")}
          isSelected={unitId === null}
          onPress={() => setUnitId(null)}
        />
        {catalog.units.getAll().map(({ id, nameKo }) => (
          <Chip key={id} title={nameKo} isSelected={id === unitId} onPress={() => setUnitId(id)} />
        ))}
      </ChipRow>
      <FlatList
        key={unitId}
        data={topics}
        renderItem={renderTopicCard}
        ListHeaderComponent={
          <SectionHeader title={t("search.phrasebook.title")} caption={caption} />
        }
        initialNumToRender={2}
        maxToRenderPerBatch={1}
        windowSize={5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, endPadding]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.cardGap,
    paddingHorizontal: SPACING.screenMargin,
  },
  topicHeader: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: SPACING.cardPadding,
    paddingVertical: 12,
  },
  cover: { width: 80, height: 45, borderRadius: RADII.thumbnail },
  topicText: { flex: 1 },
});
