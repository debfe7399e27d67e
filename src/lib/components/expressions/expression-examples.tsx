import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Card from "@/src/lib/components/card";
import Divider from "@/src/lib/components/divider";
import PatternText from "@/src/lib/components/pattern-text";
import SectionHeader from "@/src/lib/components/section-header";
import type { ExpressionExample } from "@/src/lib/schemas/content";
import { SPACING } from "@/src/lib/theme";

type Props = { examples: ExpressionExample[] };

export default function ExpressionExamples({ examples }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t("expression.examples")} />
      <Card hasPadding={false}>
        {examples.map(({ es, ko, parts }, index) => (
          <Fragment key={es}>
            {index > 0 && <Divider />}
            <View style={styles.row}>
              <PatternText parts={parts} variant="subtitle" />
              <AppText color="textSecondary">{ko}</AppText>
            </View>
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.cardPadding, paddingVertical: 11 },
});
