import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Touchable from "@/src/lib/components/touchable";
import { useColors } from "@/src/lib/contexts/colors-context";
import { splitAroundForm } from "@/src/lib/rules/verb-sentence";
import type { VerbSentence } from "@/src/lib/schemas/content";
import { MIN_TOUCH_SIZE, RADII, type TextVariant } from "@/src/lib/theme";

type Props = {
  sentence: VerbSentence;
  variant: TextVariant;
  /** Makes the mask a button. */
  onReveal?: () => void;
};

/** The sentence with a mask in place of its verb form. The mask's width is the same for every form. */
export default function MaskedSentence({ sentence, variant, onReveal }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { prefix, suffix } = splitAroundForm(sentence);
  const suffixWords = suffix.trim().split(" ");
  const maskStyle = [
    styles.mask,
    { backgroundColor: colors.background, borderColor: colors.outline },
  ];
  return (
    <View style={styles.row}>
      <AppText variant={variant} isSpanish>
        {prefix.trim()}
      </AppText>
      {onReveal === undefined ? (
        <View accessible aria-label={t("verbs.blank")} style={maskStyle} />
      ) : (
        <Touchable
          label={t("verbs.revealLabel", { subject: t(`verbs.subjects.${sentence.subject}`) })}
          onPress={onReveal}
          style={styles.target}
        >
          <View style={maskStyle}>
            <AppText variant="label" color="textTertiary" isBold>
              {t("verbs.reveal")}
            </AppText>
          </View>
        </Touchable>
      )}
      {suffixWords.map((word, index) => (
        <AppText key={index} variant={variant} isSpanish>
          {word}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 5 },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  mask: {
    minWidth: 84,
    minHeight: 32,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 6,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: RADII.badge,
  },
});
