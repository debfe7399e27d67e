import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/src/lib/contexts/colors-context";
import { SPACING } from "@/src/lib/theme";
import AppText from "./app-text";
import Touchable, { TAB_ROLE } from "./touchable";

type Props<Id> = {
  tabs: { id: Id; title: string; itemCount: number }[];
  selectedId: Id;
  onSelect: (id: Id) => void;
};

/** Underlined tabs of equal width, each with the number of items in its list. */
export default function CountTabs<Id extends string>({
  tabs,
  selectedId,
  onSelect,
}: Props<Id>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View role="tablist" style={[styles.bar, { borderColor: colors.border }]}>
      {tabs.map(({ id, title, itemCount }) => {
        const isSelected = id === selectedId;
        return (
          <Touchable
            key={id}
            role={TAB_ROLE}
            label={t("library.tabLabel", { title, itemCount })}
            aria-selected={isSelected}
            onPress={() => onSelect(id)}
            style={styles.tab}
          >
            <AppText color={isSelected ? "text" : "textTertiary"} isBold isCentered>
              {`${title} `}
              <AppText variant="caption" color={isSelected ? "primaryText" : "textTertiary"}>
                {itemCount}
              </AppText>
            </AppText>
            {isSelected && <View style={[styles.underline, { backgroundColor: colors.primary }]} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", paddingHorizontal: SPACING.screenMargin, borderBottomWidth: 1 },
  tab: { flex: 1, minHeight: 46, justifyContent: "center", paddingVertical: 6 },
  underline: { position: "absolute", left: 0, right: 0, bottom: -1, height: 3 },
});
