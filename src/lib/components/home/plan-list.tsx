import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import { useCardStyle } from "@/src/lib/components/card";
import StepThumbnail from "@/src/lib/components/catalog/step-thumbnail";
import Icon from "@/src/lib/components/icon";
import Touchable from "@/src/lib/components/touchable";
import { useIsLargeFont } from "@/src/lib/hooks/use-is-large-font";
import type { PlanItem } from "@/src/lib/rules/daily-plan";
import { MIN_TOUCH_SIZE, SPACING } from "@/src/lib/theme";
import PlanItemCaption from "./plan-item-caption";
import { getPlanItemText } from "./plan-item-text";

type Props = { title: string; items: PlanItem[]; onOpenItem: (item: PlanItem) => void };

/** The rest of today's plan. It scrolls sideways, so that a long plan does not push the tiles down. */
export default function PlanList({ title, items, onOpenItem }: Props): ReactNode {
  const { t } = useTranslation();
  const isLargeFont = useIsLargeFont();
  const cardStyle = useCardStyle();
  return (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="subtitle">
          {title}
        </AppText>
        <Touchable
          label={t("course.title")}
          onPress={() => router.navigate("/course")}
          style={styles.mapLink}
        >
          <Icon name="map" size={20} color="primaryText" />
          <AppText color="primaryText" isBold>
            {t("course.title")}
          </AppText>
          <Icon name="chevron-right" size={20} color="primaryText" />
        </Touchable>
      </View>
      <ScrollView
        // Returns to the start when the plan advances.
        key={items[0].step.id}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      >
        {items.map((item) => {
          const text = getPlanItemText(item);
          return (
            <Touchable
              key={item.step.id}
              label={text.label}
              onPress={() => onOpenItem(item)}
              style={[cardStyle, styles.item]}
            >
              <StepThumbnail step={item.step} />
              <View style={styles.text}>
                <PlanItemCaption action={text.action} caption={text.caption} />
                <AppText isBold numberOfLines={isLargeFont ? undefined : 1}>
                  {text.headline}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    marginTop: -2,
    marginBottom: -10,
    paddingLeft: 4,
  },
  mapLink: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: 3 },
  list: { flexGrow: 0, marginHorizontal: -SPACING.screenMargin },
  listContent: { gap: 8, paddingHorizontal: SPACING.screenMargin },
  item: { width: 284, flexDirection: "row", alignItems: "center", gap: 10, padding: 8 },
  text: { flex: 1 },
});
