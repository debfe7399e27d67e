import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import PatternText from "@/src/lib/components/catalog/pattern-text";
import ListCard from "@/src/lib/components/list-card";
import SectionHeader from "@/src/lib/components/section-header";
import type { ExpressionExample } from "@/src/lib/schemas/content";
import { SPACING } from "@/src/lib/theme";

type Props = { examples: ExpressionExample[] };

export default function ExpressionExamples({ examples }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t("expression.examples")} />
      <ListCard>
        {examples.map(({ es, ko, parts }) => (
          <View key={es} style={styles.row}>
            <PatternText parts={parts} variant="subtitle" />
            <AppText color="textSecondary">{ko}</AppText>
          </View>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.cardPadding, paddingVertical: 11 },
});
