import Constants from "expo-constants";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppLogo from "@/src/lib/components/app-logo";
import AppText from "@/src/lib/components/app-text";
import { SPACING } from "@/src/lib/theme";

const PARAGRAPH_NAMES = ["course", "limits", "authorship", "voices"] as const;

export default function AboutNote(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.note}>
      <View style={styles.header}>
        <AppLogo size={44} />
        <View style={styles.name}>
          <AppText variant="subtitle">{t("common.appName")}</AppText>
          <AppText variant="caption" color="textTertiary">
            {t("settings.about.version", { version: Constants.expoConfig?.version })}
          </AppText>
        </View>
      </View>
      {PARAGRAPH_NAMES.map((name) => (
        <View key={name} style={styles.paragraph}>
          <AppText variant="caption" isBold>
            {t(`settings.about.${name}.title`)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`settings.about.${name}.body`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: 14, padding: SPACING.cardPadding },
  header: { flexDirection: "row", alignItems: "center", gap: 12 },
  name: { flex: 1 },
  paragraph: { gap: 4 },
});
