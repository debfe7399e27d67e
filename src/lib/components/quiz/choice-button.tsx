import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Animated, StyleSheet, View } from "react-native";
import AppText, { SPANISH_LANGUAGE_TAG } from "@/src/lib/components/app-text";
import Icon from "@/src/lib/components/icon";
import Touchable from "@/src/lib/components/touchable";
import { useColors } from "@/src/lib/contexts/colors-context";
import { useIsMotionReduced } from "@/src/lib/contexts/reduced-motion-context";
import { DURATIONS_MS, RADII, type ColorName } from "@/src/lib/theme";

export type ChoiceState = "default" | "correct" | "incorrect" | "disabled";

const STATE_COLORS: Record<ChoiceState, { fill: ColorName; border: ColorName; text: ColorName }> = {
  default: { fill: "surface", border: "border", text: "text" },
  correct: { fill: "successContainer", border: "success", text: "success" },
  incorrect: { fill: "errorContainer", border: "error", text: "error" },
  disabled: { fill: "surface", border: "border", text: "textTertiary" },
};

/** Letters, because the choices of a number question are digits. */
const CHOICE_LETTERS = "ABCD";

const SHAKE_RANGE = { inputRange: [0, 0.2, 0.4, 0.6, 0.8, 1], outputRange: [0, -6, 6, -6, 6, 0] };

function useShakeOffset(isShaking: boolean): Animated.AnimatedInterpolation<number> {
  const isMotionReduced = useIsMotionReduced();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!isShaking || isMotionReduced) return;
    Animated.timing(progress, {
      toValue: 1,
      duration: DURATIONS_MS.shake,
      useNativeDriver: true,
    }).start();
  }, [isShaking, isMotionReduced, progress]);

  return progress.interpolate(SHAKE_RANGE);
}

type Props = {
  title: string;
  choiceIndex: number;
  state: ChoiceState;
  isSpanish: boolean;
  /** Uses smaller text, for a title that is a whole sentence. */
  isCompact?: boolean;
  onPress: () => void;
};

export default function ChoiceButton({
  title,
  choiceIndex,
  state,
  isSpanish,
  isCompact = false,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const translateX = useShakeOffset(state === "incorrect");
  const { fill, border, text } = STATE_COLORS[state];
  const isGraded = state === "correct" || state === "incorrect";
  return (
    <Animated.View style={{ transform: [{ translateX }] }}>
      <Touchable
        label={isGraded ? `${title}, ${t(`quiz.choiceStates.${state}`)}` : title}
        accessibilityLanguage={isSpanish && !isGraded ? SPANISH_LANGUAGE_TAG : undefined}
        disabled={state !== "default"}
        onPress={onPress}
        style={[
          styles.button,
          isCompact && styles.compact,
          isGraded && styles.graded,
          { backgroundColor: colors[fill], borderColor: colors[border] },
        ]}
      >
        {isGraded ? (
          <Icon
            name={state === "correct" ? "check-circle" : "close-circle"}
            size={26}
            color={text}
          />
        ) : (
          <View style={[styles.letter, { backgroundColor: colors.surfaceVariant }]}>
            <AppText variant="caption" color="textSecondary" isBold>
              {CHOICE_LETTERS[choiceIndex]}
            </AppText>
          </View>
        )}
        <AppText variant={isCompact ? "subtitle" : "title"} color={text} style={styles.title}>
          {title}
        </AppText>
        {isGraded && (
          <AppText variant="caption" color={text} isBold>
            {t(`quiz.choiceStates.${state}`)}
          </AppText>
        )}
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 5,
    borderWidth: 1,
    borderRadius: RADII.button,
  },
  compact: { minHeight: 56, gap: 10, paddingHorizontal: 12 },
  graded: { paddingHorizontal: 15, borderWidth: 2 },
  letter: {
    minWidth: 26,
    minHeight: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.full,
  },
  title: { flex: 1 },
});
