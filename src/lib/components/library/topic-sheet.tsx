import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Chip from "@/src/lib/components/chip";
import Sheet from "@/src/lib/components/sheet";
import { catalog } from "@/src/lib/data/catalog";

type Props = {
  /** `null` stands for every topic. */
  selectedTopicId: number | null;
  onSelect: (topicId: number | null) => void;
  onDismiss: () => void;
};

export default function TopicSheet({ selectedTopicId, onSelect, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const topics = catalog.topics.getAll();
  return (
    <Sheet title={t("library.filters.topicSheetTitle")} onDismiss={onDismiss}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.chips}>
          <Chip
            title={t("library.filters.allTopics")}
            isSelected={selectedTopicId === null}
            onPress={() => onSelect(null)}
          />
        </View>
        {catalog.units.getAll().map((unit) => (
          <View key={unit.id}>
            <AppText
              role="heading"
              variant="caption"
              color="textTertiary"
              isBold
              style={styles.unit}
            >
              {t("library.filters.unit", { unitId: unit.id, name: unit.nameKo })}
            </AppText>
            <View style={styles.chips}>
              {topics
                .filter(({ unitId }) => unitId === unit.id)
                .map(({ id, nameKo }) => (
                  <Chip
                    key={id}
                    title={nameKo}
                    isSelected={id === selectedTopicId}
                    onPress={() => onSelect(id)}
                  />
                ))}
            </View>
          </View>
        ))}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 6, paddingBottom: 4 },
  unit: { marginBottom: 2, marginLeft: 4 },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
});
