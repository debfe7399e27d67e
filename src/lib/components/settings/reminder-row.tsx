import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Dialog from "@/src/lib/components/dialog";
import SwitchRow from "@/src/lib/components/switch-row";
import { useRecords, useRecordsStore } from "@/src/lib/contexts/records-context";
import { useServices } from "@/src/lib/contexts/services-context";
import { updateSettings } from "@/src/lib/data/actions/settings";
import { useExclusiveTask } from "@/src/lib/hooks/use-exclusive-task";
import { appendErrorLog } from "@/src/lib/logger";

export default function ReminderRow(): ReactNode {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const store = useRecordsStore();
  const reminderOn = useRecords((records) => records.settings.reminderOn);
  const [isGuidanceOpen, setIsGuidanceOpen] = useState(false);

  async function enableReminders(): Promise<void> {
    const permission = await reminders.requestPermission();
    if (permission === "granted") updateSettings(store, { reminderOn: true });
    else setIsGuidanceOpen(true);
  }

  const enableTask = useExclusiveTask(enableReminders, () => setIsGuidanceOpen(true));

  function handleChange(isOn: boolean): void {
    if (isOn) enableTask.runTask();
    else updateSettings(store, { reminderOn: false });
  }

  function openSystemSettings(): void {
    setIsGuidanceOpen(false);
    reminders.openSystemSettings().catch(appendErrorLog);
  }

  return (
    <>
      <SwitchRow
        icon="bell-outline"
        title={t("reminders.title")}
        caption={t("reminders.caption")}
        isOn={reminderOn || enableTask.isPending}
        onChange={handleChange}
      />
      {isGuidanceOpen && (
        <Dialog
          pose="sleeping"
          title={t("reminders.permission.title")}
          message={t("reminders.permission.message")}
          dismissTitle={t("common.close")}
          onDismiss={() => setIsGuidanceOpen(false)}
          action={{ title: t("reminders.permission.openSettings"), onPress: openSystemSettings }}
        />
      )}
    </>
  );
}
