import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import { useColors } from "@/src/lib/contexts/colors-context";
import type { PronWord } from "@/src/lib/schemas/content";
import { FONT_FAMILIES } from "@/src/lib/theme";

type Props = { word: PronWord };

/** The syllables of `word`, with the stressed one bold and underlined. */
export default function StressedSpelling({ word }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { spelling, syllables, stressIndex } = word;
  return (
    <View
      accessible
      aria-label={t("lab.stressLabel", { spelling, ordinal: stressIndex + 1 })}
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
