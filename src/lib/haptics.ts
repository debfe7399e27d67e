import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";
import { appendErrorLog } from "./logger";

type HapticKind = "selection" | "impact" | "success" | "warning";

const HAPTIC_EFFECTS: Record<HapticKind, () => Promise<void>> = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function playHaptic(kind: HapticKind): void {
  HAPTIC_EFFECTS[kind]().catch(appendErrorLog);
}
