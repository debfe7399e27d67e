import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet } from "react-native";
import Chip from "@/src/lib/components/chip";
import ChipRow from "@/src/lib/components/chip-row";
import PracticeTimer from "@/src/lib/components/practice-timer";
import Screen from "@/src/lib/components/screen";
import SectionHeader from "@/src/lib/components/section-header";
import StackHeader from "@/src/lib/components/stack-header";
import { catalog } from "@/src/lib/data/catalog";
import { contrastSchema, type Contrast } from "@/src/lib/schemas/content";
import { SPACING } from "@/src/lib/theme";
import ContrastSetSection from "./contrast-set-section";
import LabFooter from "./lab-footer";
import ReadingGuideLink from "./reading-guide-link";

function getContrastSetIds(contrast: Contrast): string[] {
  const words = catalog.pronWords.getAll().filter((word) => word.contrast === contrast);
  return [...new Set(words.map((word) => word.contrastSetId))];
}

export default function LabScreen(): ReactNode {
  const { t } = useTranslation();
  const [selectedContrast, setSelectedContrast] = useState<Contrast | null>(null);
  const contrasts = selectedContrast === null ? contrastSchema.options : [selectedContrast];
  return (
    <Screen hasBottomInset={false}>
      <PracticeTimer>
        <StackHeader title={t("lab.title")} caption={t("lab.caption")} />
        <ChipRow>
          <Chip
            title={t("lab.allWords", { wordCount: catalog.pronWords.getAll().length })}
            isSelected={selectedContrast === null}
            onPress={() => setSelectedContrast(null)}
          />
          {contrastSchema.options.map((contrast) => (
            <Chip
              key={contrast}
              title={t(`lab.contrasts.${contrast}.filter`)}
              isSelected={contrast === selectedContrast}
              onPress={() => setSelectedContrast(contrast)}
            />
          ))}
        </ChipRow>
        <SectionList
          // A new key returns the list to its top.
          key={selectedContrast}
          sections={contrasts.map((contrast) => ({ contrast, data: getContrastSetIds(contrast) }))}
          keyExtractor={(contrastSetId) => contrastSetId}
          renderItem={({ item }) => <ContrastSetSection contrastSetId={item} />}
          renderSectionHeader={({ section: { contrast } }) => (
            <SectionHeader
              title={t(`lab.contrasts.${contrast}.title`)}
              caption={t(`lab.contrasts.${contrast}.caption`)}
            />
          )}
          ListHeaderComponent={selectedContrast === null ? ReadingGuideLink : null}
          stickySectionHeadersEnabled={false}
          initialNumToRender={3}
          maxToRenderPerBatch={2}
          windowSize={5}
          contentContainerStyle={styles.list}
        />
        <LabFooter />
      </PracticeTimer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.screenMargin, paddingVertical: 6 },
});
