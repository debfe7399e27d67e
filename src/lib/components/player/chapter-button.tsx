import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import Sheet from "@/src/lib/components/sheet";
import Touchable from "@/src/lib/components/touchable";
import {
  usePlayback,
  usePlaybackController,
  useTimeline,
} from "@/src/lib/contexts/playback-context";
import { formatTimecode } from "@/src/lib/rules/timecode";
import { getChapterIndex } from "@/src/lib/rules/timeline-position";
import { MIN_TOUCH_SIZE, SPACING } from "@/src/lib/theme";
import SheetOption from "./sheet-option";
import VideoLabel from "./video-label";

/** Names the current chapter of a lesson and opens the list of chapters. */
export default function ChapterButton(): ReactNode {
  const { t } = useTranslation();
  const controller = usePlaybackController();
  const timeline = useTimeline();
  const chapterIndex = usePlayback(({ positionSec }) => getChapterIndex(timeline, positionSec));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { chapters } = timeline;
  const title = chapters[chapterIndex].titleKo;

  function selectChapter(startSec: number): void {
    setIsSheetOpen(false);
    controller.seek(startSec);
  }

  return (
    <>
      <Touchable
        label={t("player.chapters.open", { title })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <VideoLabel
          icon="format-list-bulleted"
          text={t("player.chapters.current", {
            current: chapterIndex + 1,
            total: chapters.length,
            title,
          })}
        />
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
  button: {
    position: "absolute",
    bottom: 0,
    left: SPACING.screenMargin,
    maxWidth: "90%",
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
  },
});
