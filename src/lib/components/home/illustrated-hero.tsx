import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Button from "@/src/lib/components/button";
import type { IconName } from "@/src/lib/components/icon";
import { useColors } from "@/src/lib/contexts/colors-context";
import { useIsLargeFont } from "@/src/lib/hooks/use-is-large-font";
import { ART_COLORS, RADII } from "@/src/lib/theme";

type Props = PropsWithChildren<{
  overline: string;
  title: string;
  caption: string;
  actionTitle: string;
  actionIcon?: IconName;
  onPress: () => void;
}>;

/** A headline and the primary button, beside the illustration in `children` unless the font is large. */
export default function IllustratedHero({
  overline,
  title,
  caption,
  actionTitle,
  actionIcon,
  onPress,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const isLargeFont = useIsLargeFont();
  const colors = useColors();
  return (
    <View style={[styles.card, { backgroundColor: colors.accentContainer }]}>
      {!isLargeFont && (
        <>
          <View style={styles.circle} />
          <View style={styles.illustration}>{children}</View>
        </>
      )}
      <View style={[styles.content, isLargeFont && styles.fullWidthContent]}>
        <AppText variant="caption" color="accentText" isBold>
          {overline}
        </AppText>
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
        <Button
          title={actionTitle}
          label={t("home.nextStepLabel", { description: `${actionTitle}, ${caption}` })}
          icon={actionIcon}
          onPress={onPress}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 220, borderRadius: RADII.card, overflow: "hidden" },
  circle: {
    position: "absolute",
    left: "55%",
    bottom: -52,
    width: 224,
    height: 224,
    borderRadius: RADII.full,
    backgroundColor: ART_COLORS.paleYellow,
  },
  illustration: {
    position: "absolute",
    top: 24,
    right: 0,
    bottom: 0,
    width: "46%",
    alignItems: "center",
    justifyContent: "center",
  },
  content: { width: "55%", gap: 4, paddingLeft: 20, paddingVertical: 20 },
  fullWidthContent: { width: "100%", paddingRight: 20 },
  button: { minHeight: 52, alignSelf: "flex-start", marginTop: 14, paddingHorizontal: 22 },
});
