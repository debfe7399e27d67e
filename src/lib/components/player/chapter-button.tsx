import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Icon from "@/src/lib/components/icon";
import Sheet from "@/src/lib/components/sheet";
import Touchable from "@/src/lib/components/touchable";
import { useColors } from "@/src/lib/contexts/colors-context";
import {
  usePlayback,
  usePlaybackController,
  useTimeline,
} from "@/src/lib/contexts/playback-context";
import { formatTimecode } from "@/src/lib/rules/timecode";
import { getChapterIndex } from "@/src/lib/rules/timeline-position";
import { MIN_TOUCH_SIZE, RADII } from "@/src/lib/theme";
import { MAX_CONTROL_FONT_SCALE } from "./player-option";
import SheetOption from "./sheet-option";

/** Shows the number of the current chapter and opens the list of chapters. */
export default function ChapterButton(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const controller = usePlaybackController();
  const timeline = useTimeline();
  const chapterIndex = usePlayback(({ positionSec }) => getChapterIndex(timeline, positionSec));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { chapters } = timeline;
  const title = chapters[chapterIndex].titleKo;

  function openSheet(): void {
    controller.pause();
    setIsSheetOpen(true);
  }

  function selectChapter(startSec: number): void {
    setIsSheetOpen(false);
    controller.seek(startSec);
    controller.play();
  }

  return (
    <>
      <Touchable
        label={t("player.chapters.open", { title })}
        onPress={openSheet}
        style={styles.button}
      >
        <View style={[styles.pill, { backgroundColor: colors.background }]}>
          <Icon name="format-list-bulleted" size={16} />
          <AppText
            variant="label"
            color="textSecondary"
            isBold
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.number}
          >
            {t("player.chapters.current", { current: chapterIndex + 1, total: chapters.length })}
          </AppText>
        </View>
      </Touchable>
      {isSheetOpen && (
        <Sheet title={t("player.chapters.title")} onDismiss={() => setIsSheetOpen(false)}>
          <ScrollView role="radiogroup">
            {chapters.map(({ titleKo, startSec }, index) => (
              <SheetOption
                key={startSec}
                value={formatTimecode(startSec)}
                title={titleKo}
                label={t("player.chapters.row", {
                  title: titleKo,
                  timecode: formatTimecode(startSec),
                })}
                isSelected={index === chapterIndex}
                onPress={() => selectChapter(startSec)}
              />
            ))}
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADII.full,
  },
  number: { fontVariant: ["tabular-nums"] },
});
