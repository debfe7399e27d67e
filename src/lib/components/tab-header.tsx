import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppLogo from "./app-logo";
import AppText from "./app-text";
import HeaderRow from "./header-row";
import IconButton from "./icon-button";

type Props = { title: string; hasLogo?: boolean };

export default function TabHeader({ title, hasLogo = false }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <HeaderRow>
      <View style={styles.titleRow}>
        {hasLogo && <AppLogo size={30} />}
        <AppText role="heading" variant="title" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
      </View>
      <IconButton
        icon="star-outline"
        label={t("common.favorites")}
        onPress={() => router.navigate("/favorites")}
      />
      <IconButton
        icon="magnify"
        label={t("common.search")}
        onPress={() => router.navigate("/search")}
      />
      <IconButton
        icon="cog-outline"
        label={t("common.settings")}
        onPress={() => router.navigate("/settings")}
      />
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  titleRow: { flex: 1, flexDirection: "row", alignItems: "center", gap: 8, paddingLeft: 13 },
  title: { flexShrink: 1 },
});
