import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import { useCardStyle } from "@/src/lib/components/card";
import Icon from "@/src/lib/components/icon";
import Touchable from "@/src/lib/components/touchable";
import { useColors } from "@/src/lib/contexts/colors-context";
import { RADII } from "@/src/lib/theme";

/** Follows the last free episode, where screen-off listening also stops. */
export default function UnlockLink(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const cardStyle = useCardStyle();
  return (
    <Touchable
      label={`${t("player.end.lastFreeCaption")}, ${t("player.end.unlock")}`}
      onPress={() => router.navigate("/unlock")}
      style={[cardStyle, styles.link]}
    >
      <View style={[styles.lock, { backgroundColor: colors.primaryContainer }]}>
        <Icon name="lock" color="primaryText" />
      </View>
      <View style={styles.text}>
        <AppText variant="caption" color="textTertiary">
          {t("player.end.lastFreeCaption")}
        </AppText>
        <AppText color="primaryText" isBold>
          {t("player.end.unlock")}
        </AppText>
      </View>
      <Icon name="chevron-right" size={22} color="outline" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: "row", alignItems: "center", paddingVertical: 12, paddingRight: 10 },
  lock: {
    width: 84,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.thumbnail,
  },
  text: { flex: 1, marginLeft: 12 },
});
