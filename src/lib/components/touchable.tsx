import { use, useState, type ReactNode } from "react";
import {
  Animated,
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { InputListenerContext } from "@/src/lib/contexts/input-listener-context";
import { useIsMotionReduced } from "@/src/lib/contexts/reduced-motion-context";
import { DURATIONS_MS, EASING } from "@/src/lib/theme";

/** iOS maps the "tab" role to no accessibility trait. */
export const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

const PRESSED_SCALE = 0.97;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

type TouchableProps = Omit<PressableProps, "style" | "children" | "onPress"> & {
  /** The Korean accessibility label. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of every control: a labelled button that shows its pressed state. */
export default function Touchable({
  label,
  onPress,
  style,
  pressedStyle = styles.pressed,
  ...pressableProps
}: TouchableProps): ReactNode {
  const onInput = use(InputListenerContext);
  const isMotionReduced = useIsMotionReduced();
  const [scale] = useState(() => new Animated.Value(1));
  const [isPressed, setIsPressed] = useState(false);

  function updatePressedState(nextIsPressed: boolean): void {
    setIsPressed(nextIsPressed);
    if (isMotionReduced) return;
    Animated.timing(scale, {
      toValue: nextIsPressed ? PRESSED_SCALE : 1,
      duration: DURATIONS_MS.press,
      easing: EASING,
      useNativeDriver: true,
    }).start();
  }

  function handlePress(): void {
    onInput?.();
    onPress();
  }

  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      {...pressableProps}
      onPress={handlePress}
      onPressIn={() => updatePressedState(true)}
      onPressOut={() => updatePressedState(false)}
      style={[style, isPressed && pressedStyle, { transform: [{ scale }] }]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.72 },
});
