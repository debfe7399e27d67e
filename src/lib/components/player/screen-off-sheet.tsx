import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Card from "@/src/lib/components/card";
import Icon from "@/src/lib/components/icon";
import Sheet from "@/src/lib/components/sheet";
import SwitchRow from "@/src/lib/components/switch-row";
import { useRecords, useRecordsStore } from "@/src/lib/contexts/records-context";
import { updateSettings } from "@/src/lib/data/actions/settings";
import { SPACING } from "@/src/lib/theme";

const NOTES = [
  { key: "controls", icon: "cellphone-lock" },
  { key: "advance", icon: "playlist-play" },
  { key: "recall", icon: "account-voice" },
  { key: "studyTime", icon: "timer-outline" },
] as const;

type Props = { onDismiss: () => void };

export default function ScreenOffSheet({ onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const store = useRecordsStore();
  const isOn = useRecords(({ settings }) => settings.screenOffListeningOn);
  return (
    <Sheet title={t("player.screenOff.title")} onDismiss={onDismiss}>
      <ScrollView contentContainerStyle={styles.content}>
        <Card hasPadding={false}>
          <SwitchRow
            icon="headphones"
            title={t("player.screenOff.switch")}
            isOn={isOn}
            onChange={(screenOffListeningOn) => updateSettings(store, { screenOffListeningOn })}
          />
        </Card>
        {NOTES.map(({ key, icon }) => (
          <View key={key} style={styles.note}>
            <Icon name={icon} size={22} color="textTertiary" />
            <AppText color="textSecondary" style={styles.noteText}>
              {t(`player.screenOff.${key}`)}
            </AppText>
          </View>
        ))}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingBottom: 12 },
  note: { flexDirection: "row", gap: 10, paddingHorizontal: SPACING.cardPadding },
  noteText: { flex: 1 },
});
