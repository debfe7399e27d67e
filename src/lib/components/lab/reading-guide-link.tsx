import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import { useCardStyle } from "@/src/lib/components/card";
import Icon from "@/src/lib/components/icon";
import PracticeArt from "@/src/lib/components/practice-art";
import Touchable from "@/src/lib/components/touchable";

export default function ReadingGuideLink(): ReactNode {
  const { t } = useTranslation();
  const cardStyle = useCardStyle();
  return (
    <Touchable
      label={t("lab.guide.title")}
      onPress={() => router.navigate("/lab/guide")}
      style={[cardStyle, styles.card]}
    >
      <PracticeArt kind="lab" size={50} />
      <View style={styles.text}>
        <AppText variant="subtitle">{t("lab.guide.title")}</AppText>
        <AppText variant="caption" color="textTertiary">
          {t("lab.guide.summary")}
        </AppText>
      </View>
      <Icon name="chevron-right" color="outline" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 10, marginBottom: 8, padding: 10 },
  text: { flex: 1 },
});
