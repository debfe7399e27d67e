import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRecords, useRecordsStore } from "@/src/lib/contexts/records-context";
import { updateSettings } from "@/src/lib/data/actions/settings";
import { formatTime } from "./format-time";
import LinkRow from "./link-row";
import TimePickerSheet from "./time-picker-sheet";

export default function ReminderTimeRow(): ReactNode {
  const { t } = useTranslation();
  const store = useRecordsStore();
  const reminderTime = useRecords((records) => records.settings.reminderTime);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function saveTime(time: string): void {
    updateSettings(store, { reminderTime: time });
    setIsPickerOpen(false);
  }

  return (
    <>
      <LinkRow
        icon="clock-outline"
        title={t("reminders.time.title")}
        value={formatTime(reminderTime)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TimePickerSheet
          initialTime={reminderTime}
          onSave={saveTime}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
