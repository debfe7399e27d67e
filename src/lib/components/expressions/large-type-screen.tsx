import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View, type ScaledSize } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Chip from "@/src/lib/components/chip";
import CloseButton from "@/src/lib/components/close-button";
import HeaderRow from "@/src/lib/components/header-row";
import ListenButtons from "@/src/lib/components/listen-buttons";
import Screen from "@/src/lib/components/screen";
import ScreenFooter from "@/src/lib/components/screen-footer";
import ScreenScrollView from "@/src/lib/components/screen-scroll-view";
import type { Expression } from "@/src/lib/schemas/content";
import { SPACING } from "@/src/lib/theme";

/** An upper bound on the mean glyph width of a Spanish word in the display font. */
const GLYPH_WIDTH_EM = 0.62;
const MAX_FONT_SIZE_TO_WINDOW_HEIGHT_RATIO = 0.09;
const LINE_HEIGHT_EM = 1.18;

/** Returns the largest font size at which the longest word of `text` fits on one line. */
function getFittingFontSize(text: string, { width, height }: ScaledSize): number {
  const maxWordLength = Math.max(...text.split(" ").map((word) => word.length));
  const lineWidth = width - 2 * SPACING.screenMargin;
  return Math.min(
    lineWidth / (maxWordLength * GLYPH_WIDTH_EM),
    height * MAX_FONT_SIZE_TO_WINDOW_HEIGHT_RATIO,
  );
}

type Props = { expression: Expression };

/** Fills the screen with `expression`, to be held up to another person. */
export default function LargeTypeScreen({ expression }: Props): ReactNode {
  const { t } = useTranslation();
  const forms =
    expression.otherRegister === null ? [expression] : [expression, expression.otherRegister];
  const [formIndex, setFormIndex] = useState(0);
  const { es, ko, audio } = forms[formIndex];
  const fontSize = getFittingFontSize(es, useWindowDimensions());
  return (
    <Screen background="surface">
      <HeaderRow>
        <CloseButton />
        <AppText variant="caption" color="textTertiary" style={styles.hint}>
          {t("expression.largeHint")}
        </AppText>
      </HeaderRow>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <AppText
          role="heading"
          variant="display"
          isSpanish
          isCentered
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_EM }}
        >
          {es}
        </AppText>
        <AppText variant="bodyLarge" color="textTertiary" isCentered>
          {ko}
        </AppText>
      </ScreenScrollView>
      <ScreenFooter>
        {forms.length > 1 && (
          <View style={styles.registers}>
            {forms.map(({ register }, index) => (
              <Chip
                key={index}
                title={t(`common.registersWithPronoun.${register}`)}
                isSelected={index === formIndex}
                onPress={() => setFormIndex(index)}
              />
            ))}
          </View>
        )}
        <ListenButtons audio={audio} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { flex: 1, marginRight: 12, textAlign: "right" },
  content: { justifyContent: "center", gap: 20 },
  registers: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: 6 },
});
