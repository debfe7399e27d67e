import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { useRecords, useRecordsStore } from "@/src/lib/contexts/records-context";
import { useServices } from "@/src/lib/contexts/services-context";
import { useShowToast } from "@/src/lib/contexts/toast-context";
import { reconcileReminders } from "@/src/lib/data/actions/reminders";
import { isGoalMetOnDate } from "@/src/lib/data/selectors";
import { createTaskQueue } from "@/src/lib/data/task-queue";
import { appendErrorLog } from "@/src/lib/logger";
import { useToday } from "./use-today";

export type ReminderSync = {
  /** True after reminders were turned off because the permission was missing. */
  isGuidanceVisible: boolean;
  dismissGuidance: () => void;
};

/** Reconciles the reminders at launch, on foregrounding and whenever one of their inputs changes. */
export function useReminderSync(): ReminderSync {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const store = useRecordsStore();
  const showToast = useShowToast();
  const today = useToday();
  const reminderOn = useRecords((records) => records.settings.reminderOn);
  const reminderTime = useRecords((records) => records.settings.reminderTime);
  const isTodayGoalMet = useRecords((records) => isGoalMetOnDate(records, today));
  const [enqueueTask] = useState(createTaskQueue);
  const [isGuidanceVisible, setIsGuidanceVisible] = useState(false);
  if (isGuidanceVisible && reminderOn) setIsGuidanceVisible(false);

  useEffect(() => {
    function enqueueReconciliation(): void {
      const content = {
        title: t("reminders.notificationTitle"),
        body: t("reminders.notificationBody"),
      };
      enqueueTask(() =>
        reconcileReminders(store, reminders, content, () => setIsGuidanceVisible(true)),
      ).catch((error: unknown) => {
        appendErrorLog(error);
        if (reminderOn) showToast(t("reminders.scheduleFailed"));
      });
    }

    enqueueReconciliation();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") enqueueReconciliation();
    });
    return () => subscription.remove();
  }, [reminderOn, reminderTime, isTodayGoalMet, enqueueTask, reminders, showToast, store, t]);

  return { isGuidanceVisible, dismissGuidance: () => setIsGuidanceVisible(false) };
}
