import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import IconButton from "@/src/lib/components/icon-button";
import SettingsRow from "@/src/lib/components/settings-row";
import { useRecords, useRecordsStore } from "@/src/lib/contexts/records-context";
import { updateSettings } from "@/src/lib/data/actions/settings";
import { playHaptic } from "@/src/lib/haptics";
import { GOAL_STEP_MINUTES, MAX_GOAL_MINUTES, MIN_GOAL_MINUTES } from "@/src/lib/schemas/records";

export default function GoalRow(): ReactNode {
  const { t } = useTranslation();
  const store = useRecordsStore();
  const goalMinutes = useRecords((records) => records.settings.goalMinutes);

  function saveGoal(minutes: number): void {
    playHaptic("selection");
    updateSettings(store, { goalMinutes: minutes });
    AccessibilityInfo.announceForAccessibility(t("common.minutes", { minutes }));
  }

  return (
    <SettingsRow icon="bullseye-arrow" title={t("settings.goal.title")}>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          variant="neutral"
          iconSize={20}
          label={t("settings.goal.decrease")}
          isDisabled={goalMinutes <= MIN_GOAL_MINUTES}
          onPress={() => saveGoal(goalMinutes - GOAL_STEP_MINUTES)}
        />
        <AppText variant="subtitle" isCentered style={styles.value}>
          {t("common.minutes", { minutes: goalMinutes })}
        </AppText>
        <IconButton
          icon="plus"
          variant="neutral"
          iconSize={20}
          label={t("settings.goal.increase")}
          isDisabled={goalMinutes >= MAX_GOAL_MINUTES}
          onPress={() => saveGoal(goalMinutes + GOAL_STEP_MINUTES)}
        />
      </View>
    </SettingsRow>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", gap: 4, paddingVertical: 10 },
  value: { minWidth: 52, fontVariant: ["tabular-nums"] },
});
