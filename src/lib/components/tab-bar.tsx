import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/src/lib/contexts/colors-context";
import { useDueCardCount } from "@/src/lib/hooks/use-due-card-count";
import { RADII } from "@/src/lib/theme";
import AppText from "./app-text";
import Icon, { type IconName } from "./icon";
import Touchable, { TAB_ROLE } from "./touchable";

type Tab = {
  routeName: "index" | "episodes" | "review" | "stats";
  icon: IconName;
  selectedIcon: IconName;
};

const TABS: Tab[] = [
  { routeName: "index", icon: "home-variant-outline", selectedIcon: "home-variant" },
  { routeName: "episodes", icon: "play-box-multiple-outline", selectedIcon: "play-box-multiple" },
  { routeName: "review", icon: "cards-outline", selectedIcon: "cards" },
  { routeName: "stats", icon: "chart-box-outline", selectedIcon: "chart-box" },
];

export default function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const cardCount = useDueCardCount();
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: insets.bottom,
  };
  const badgeStyle = { backgroundColor: colors.primary, borderColor: colors.surface };
  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {TABS.map(({ routeName, icon, selectedIcon }) => {
        const isSelected = state.routes[state.index].name === routeName;
        const hasBadge = routeName === "review" && cardCount > 0;
        const color = isSelected ? "primaryText" : "textTertiary";
        const title = t(`common.tabs.${routeName}`);
        return (
          <Touchable
            key={routeName}
            role={TAB_ROLE}
            label={hasBadge ? t("common.tabs.reviewWithDueCards", { cardCount }) : title}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <Icon name={isSelected ? selectedIcon : icon} size={26} color={color} />
            <AppText variant="label" color={color} isBold={isSelected} maxFontSizeMultiplier={1.4}>
              {title}
            </AppText>
            {hasBadge && (
              <View style={[styles.badge, badgeStyle]}>
                <AppText variant="label" color="onPrimary" isBold maxFontSizeMultiplier={1.2}>
                  {cardCount}
                </AppText>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1 },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: 6, paddingBottom: 4 },
  badge: {
    position: "absolute",
    top: 0,
    left: "54%",
    minWidth: 22,
    alignItems: "center",
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderWidth: 2,
    borderRadius: RADII.full,
  },
});
