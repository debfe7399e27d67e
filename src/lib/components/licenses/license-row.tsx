import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Icon from "@/src/lib/components/icon";
import Touchable from "@/src/lib/components/touchable";
import type { LicenseEntry } from "@/src/lib/schemas/licenses";

type Props = { entry: LicenseEntry; entryIndex: number };

export default function LicenseRow({ entry: { name, license }, entryIndex }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      label={t("about.licenses.open", { name, license })}
      onPress={() => router.navigate(`/licenses/${entryIndex}`)}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText isBold>{name}</AppText>
        <AppText variant="caption" color="textTertiary">
          {license}
        </AppText>
      </View>
      <Icon name="chevron-right" color="outline" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, flexDirection: "row", alignItems: "center", gap: 8, paddingVertical: 10 },
  text: { flex: 1 },
});
