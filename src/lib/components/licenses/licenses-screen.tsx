import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Divider from "@/src/lib/components/divider";
import Screen from "@/src/lib/components/screen";
import StackHeader from "@/src/lib/components/stack-header";
import { getLicenses } from "@/src/lib/data/licenses";
import { useEndPadding } from "@/src/lib/hooks/use-end-padding";
import LicenseRow from "./license-row";

export default function LicensesScreen(): ReactNode {
  const { t } = useTranslation();
  const endPadding = useEndPadding();
  return (
    <Screen background="surface" hasBottomInset={false}>
      <StackHeader title={t("about.licenses.title")} />
      <FlatList
        data={getLicenses().entries}
        keyExtractor={({ name }) => name}
        renderItem={({ item, index }) => <LicenseRow entry={item} entryIndex={index} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <AppText color="textSecondary" style={styles.introduction}>
            {t("about.licenses.introduction")}
          </AppText>
        }
        initialNumToRender={12}
        windowSize={5}
        contentContainerStyle={[styles.content, endPadding]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 20 },
  introduction: { paddingVertical: 8 },
});
