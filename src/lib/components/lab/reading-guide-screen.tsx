import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import Mascot from "@/src/lib/components/mascot";
import PracticeIntro from "@/src/lib/components/practice-intro";
import PracticeTimer from "@/src/lib/components/practice-timer";
import Screen from "@/src/lib/components/screen";
import StackHeader from "@/src/lib/components/stack-header";
import { catalog } from "@/src/lib/data/catalog";
import { useEndPadding } from "@/src/lib/hooks/use-end-padding";
import { SPACING } from "@/src/lib/theme";
import ReadingRuleCard from "./reading-rule-card";

export default function ReadingGuideScreen(): ReactNode {
  const { t } = useTranslation();
  const endPadding = useEndPadding();
  const rules = catalog.readingRules.getAll();
  return (
    <Screen hasBottomInset={false}>
      <PracticeTimer>
        <StackHeader title={t("lab.guide.title")} caption={t("lab.guide.caption")} />
        <FlatList
          data={rules}
          renderItem={({ item }) => <ReadingRuleCard rule={item} />}
          ListHeaderComponent={
            <PracticeIntro
              title={t("lab.guide.headline")}
              message={t("lab.guide.message", { ruleCount: rules.length })}
              illustration={<Mascot pose="listening" size={104} />}
            />
          }
          initialNumToRender={3}
          maxToRenderPerBatch={2}
          contentContainerStyle={[styles.list, endPadding]}
        />
      </PracticeTimer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: SPACING.cardGap,
    paddingHorizontal: SPACING.screenMargin,
  },
});
