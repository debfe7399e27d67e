import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import BackButton from "@/src/lib/components/back-button";
import HeaderRow from "@/src/lib/components/header-row";
import IconButton from "@/src/lib/components/icon-button";
import { useRecords } from "@/src/lib/contexts/records-context";
import { getEpisodeTitleLines } from "@/src/lib/data/episode-title-lines";
import type { Episode } from "@/src/lib/schemas/content";
import ScreenOffSheet from "./screen-off-sheet";
import TranscriptSheet from "./transcript-sheet";

function HeaderActions(): ReactNode {
  const { t } = useTranslation();
  const isScreenOffListeningOn = useRecords(({ settings }) => settings.screenOffListeningOn);
  const [openSheet, setOpenSheet] = useState<"screenOff" | "transcript" | null>(null);
  return (
    <>
      <IconButton
        icon="headphones"
        variant={isScreenOffListeningOn ? "tonal" : undefined}
        label={t(isScreenOffListeningOn ? "player.screenOff.labelOn" : "player.screenOff.labelOff")}
        onPress={() => setOpenSheet("screenOff")}
      />
      <IconButton
        icon="text-box-outline"
        label={t("player.transcript.title")}
        onPress={() => setOpenSheet("transcript")}
      />
      {openSheet === "screenOff" && <ScreenOffSheet onDismiss={() => setOpenSheet(null)} />}
      {openSheet === "transcript" && <TranscriptSheet onDismiss={() => setOpenSheet(null)} />}
    </>
  );
}

type Props = { episode: Episode; hasActions: boolean };

export default function PlayerHeader({ episode, hasActions }: Props): ReactNode {
  const { headline, caption } = getEpisodeTitleLines(episode);
  return (
    <HeaderRow>
      <BackButton />
      <View style={styles.titles}>
        <AppText role="heading" aria-label={episode.titleKo} isBold numberOfLines={1}>
          {headline}
        </AppText>
        <AppText variant="label" color="textTertiary" numberOfLines={1}>
          {caption}
        </AppText>
      </View>
      {hasActions && <HeaderActions key={episode.id} />}
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, marginLeft: 2 },
});
