import { useEffect, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Button from "@/src/lib/components/button";
import { DialogCard } from "@/src/lib/components/dialog-frame";
import Mascot from "@/src/lib/components/mascot";
import { useColors } from "@/src/lib/contexts/colors-context";
import { playHaptic } from "@/src/lib/haptics";
import { RADII, SPACING } from "@/src/lib/theme";

type Props = PropsWithChildren<{
  /** Drawn behind the mascot. */
  backdrop: ReactNode;
  mascotSize?: number;
  exclamationEs: string;
  title: string;
  message: string;
  onDismiss: () => void;
}>;

export default function MilestoneDialog({
  backdrop,
  mascotSize = 150,
  exclamationEs,
  title,
  message,
  onDismiss,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();

  useEffect(() => playHaptic("success"), []);

  return (
    <DialogCard style={styles.dialog}>
      <ScrollView alwaysBounceVertical={false}>
        <View style={[styles.illustration, { backgroundColor: colors.accentContainer }]}>
          <View style={StyleSheet.absoluteFill}>{backdrop}</View>
          <Mascot pose="celebrating" size={mascotSize} />
        </View>
        <View style={styles.text}>
          <AppText variant="subtitle" color="primaryText" isCentered isSpanish>
            {exclamationEs}
          </AppText>
          <AppText role="heading" variant="headline" isCentered>
            {title}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
        </View>
        <View style={[styles.details, { backgroundColor: colors.background }]}>{children}</View>
      </ScrollView>
      <Button title={t("course.milestones.dismiss")} onPress={onDismiss} style={styles.button} />
    </DialogCard>
  );
}

const styles = StyleSheet.create({
  dialog: { padding: 0 },
  illustration: {
    width: "100%",
    aspectRatio: 16 / 9,
    alignItems: "center",
    justifyContent: "flex-end",
  },
  text: { gap: 2, paddingHorizontal: SPACING.cardPadding, paddingVertical: 14 },
  details: {
    gap: 8,
    marginHorizontal: SPACING.cardPadding,
    padding: 14,
    borderRadius: RADII.button,
  },
  button: { margin: SPACING.cardPadding },
});
