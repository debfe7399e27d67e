import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Button from "@/src/lib/components/button";
import Sheet from "@/src/lib/components/sheet";
import {
  formatClockDigits,
  padTwoDigits,
  parseClockTime,
  serializeClockTime,
  type ClockTime,
} from "@/src/lib/rules/clock-time";
import OptionGrid from "./option-grid";

const PERIOD_ROWS: ClockTime["period"][][] = [["am", "pm"]];
const HOUR_ROWS = [
  [1, 2, 3, 4, 5, 6],
  [7, 8, 9, 10, 11, 12],
];
const MINUTE_ROWS = [
  [0, 5, 10, 15, 20, 25],
  [30, 35, 40, 45, 50, 55],
];

/** Times are in the 24-hour form HH:mm. */
type Props = { initialTime: string; onSave: (time: string) => void; onDismiss: () => void };

export default function TimePickerSheet({ initialTime, onSave, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const [time, setTime] = useState(() => parseClockTime(initialTime));
  return (
    <Sheet title={t("reminders.time.title")} onDismiss={onDismiss}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.summary}>
          <AppText variant="score" style={styles.digits}>
            {formatClockDigits(time)}
          </AppText>
          <View style={styles.periods}>
            <OptionGrid
              label={t("reminders.time.periodHeading")}
              rows={PERIOD_ROWS}
              selectedValue={time.period}
              getTitle={(period) => t(`reminders.time.${period}`)}
              onSelect={(period) => setTime({ ...time, period })}
            />
          </View>
        </View>
        <AppText variant="caption" color="textTertiary" isBold style={styles.heading}>
          {t("reminders.time.hourHeading")}
        </AppText>
        <OptionGrid
          label={t("reminders.time.hourHeading")}
          rows={HOUR_ROWS}
          selectedValue={time.hour}
          getTitle={String}
          getLabel={(hour) => t("reminders.time.hour", { hour })}
          onSelect={(hour) => setTime({ ...time, hour })}
        />
        <AppText variant="caption" color="textTertiary" isBold style={styles.heading}>
          {t("reminders.time.minuteHeading")}
        </AppText>
        <OptionGrid
          label={t("reminders.time.minuteHeading")}
          rows={MINUTE_ROWS}
          selectedValue={time.minute}
          getTitle={padTwoDigits}
          getLabel={(minute) => t("reminders.time.minute", { minute })}
          onSelect={(minute) => setTime({ ...time, minute })}
        />
      </ScrollView>
      <Button title={t("reminders.time.save")} onPress={() => onSave(serializeClockTime(time))} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 6, paddingBottom: 12 },
  summary: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  digits: { paddingLeft: 4, fontVariant: ["tabular-nums"] },
  periods: { width: "50%", paddingLeft: 3 },
  heading: { marginTop: 6, paddingHorizontal: 4 },
});
