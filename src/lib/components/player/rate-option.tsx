import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Sheet from "@/src/lib/components/sheet";
import { useRecords, useRecordsStore } from "@/src/lib/contexts/records-context";
import { updateSettings } from "@/src/lib/data/actions/settings";
import { playHaptic } from "@/src/lib/haptics";
import { PLAYBACK_RATES, type Settings } from "@/src/lib/schemas/records";
import PlayerOption, { MAX_CONTROL_FONT_SCALE } from "./player-option";
import SheetOption from "./sheet-option";

const NAME_KEYS_BY_RATE = { 0.75: "slow", 1: "normal", 1.25: "fast", 1.5: "fastest" } as const;

/** Shows the playback rate and opens the list of rates. */
export default function RateOption(): ReactNode {
  const { t } = useTranslation();
  const store = useRecordsStore();
  const currentRate = useRecords(({ settings }) => settings.playbackRate);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectRate(playbackRate: Settings["playbackRate"]): void {
    playHaptic("selection");
    setIsSheetOpen(false);
    updateSettings(store, { playbackRate });
  }

  function renderRate(rate: Settings["playbackRate"]): ReactNode {
    const name = t(`player.rate.names.${NAME_KEYS_BY_RATE[rate]}`);
    return (
      <SheetOption
        key={rate}
        value={`${rate}×`}
        title={name}
        label={t("player.rate.optionLabel", { rate, name })}
        isSelected={rate === currentRate}
        onPress={() => selectRate(rate)}
      />
    );
  }

  return (
    <>
      <PlayerOption
        title={t("player.rate.title")}
        label={t("player.rate.label", { rate: currentRate })}
        onPress={() => setIsSheetOpen(true)}
      >
        <AppText
          variant="subtitle"
          color={currentRate === 1 ? "textSecondary" : "primaryText"}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {`${currentRate}×`}
        </AppText>
      </PlayerOption>
      {isSheetOpen && (
        <Sheet title={t("player.rate.title")} onDismiss={() => setIsSheetOpen(false)}>
          <ScrollView role="radiogroup">{PLAYBACK_RATES.map(renderRate)}</ScrollView>
        </Sheet>
      )}
    </>
  );
}
