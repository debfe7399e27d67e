import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText, { SPANISH_LANGUAGE_TAG } from "@/src/lib/components/app-text";
import { useColors } from "@/src/lib/contexts/colors-context";
import type { PronWord } from "@/src/lib/schemas/content";
import { FONT_FAMILIES } from "@/src/lib/theme";

const ORDINALS = ["first", "second", "third"] as const;

type Props = { word: PronWord };

/** The syllables of `word`, with the stressed one bold and underlined. */
export default function StressedSpelling({ word }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { spelling, syllables, stressIndex } = word;
  const ordinal = t(`lab.ordinals.${ORDINALS[stressIndex]}`);
  return (
    <View
      accessible
      aria-label={spelling}
      accessibilityLanguage={SPANISH_LANGUAGE_TAG}
      accessibilityHint={t("lab.stressLabel", { ordinal })}
      style={styles.row}
    >
      {syllables.map((syllable, index) => (
        <Fragment key={index}>
          {index > 0 && <AppText color="textTertiary">·</AppText>}
          {index === stressIndex ? (
            <View style={[styles.stressed, { borderColor: colors.primary }]}>
              <AppText variant="headline" color="primaryText">
                {syllable}
              </AppText>
            </View>
          ) : (
            <AppText variant="headline" style={styles.unstressed}>
              {syllable}
            </AppText>
          )}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 2 },
  stressed: { borderBottomWidth: 3 },
  unstressed: { marginBottom: 3, fontFamily: FONT_FAMILIES.medium },
});
