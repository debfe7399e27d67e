import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Button from "@/src/lib/components/button";
import Sheet from "@/src/lib/components/sheet";
import { useTimeline } from "@/src/lib/contexts/playback-context";
import { useSubtitleState } from "@/src/lib/hooks/use-subtitle-state";
import { getTranscriptMode } from "@/src/lib/rules/subtitles";
import { getChapterIndex } from "@/src/lib/rules/timeline-position";
import TranscriptRow from "./transcript-row";

const PRECEDING_LINE_COUNT = 2;

type Props = { onDismiss: () => void };

/**
 * Lists the lines of the episode. Rows vary in height, so the list cannot scroll to the current
 * line without mounting all before it. It starts near that line instead.
 */
export default function TranscriptSheet({ onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const timeline = useTimeline();
  const subtitleState = useSubtitleState();
  const { cues, chapters } = timeline;
  const [firstIndex, setFirstIndex] = useState(
    Math.max(subtitleState.cueIndex - PRECEDING_LINE_COUNT, 0),
  );

  function renderRow(rowIndex: number): ReactElement {
    const chapterIndex = getChapterIndex(timeline, cues[rowIndex].startSec);
    const previousChapterIndex =
      rowIndex === firstIndex ? -1 : getChapterIndex(timeline, cues[rowIndex - 1].startSec);
    return (
      <>
        {chapterIndex !== previousChapterIndex && (
          <AppText
            role="heading"
            variant="caption"
            color="primaryText"
            isBold
            style={styles.chapter}
          >
            {chapters[chapterIndex].titleKo}
          </AppText>
        )}
        <TranscriptRow
          cue={cues[rowIndex]}
          mode={getTranscriptMode(timeline, rowIndex, subtitleState)}
          isCurrent={rowIndex === subtitleState.cueIndex}
          onSeek={onDismiss}
        />
      </>
    );
  }

  return (
    <Sheet title={t("player.transcript.title")} onDismiss={onDismiss}>
      <FlatList
        key={firstIndex}
        data={cues.slice(firstIndex)}
        keyExtractor={(cue) => String(cue.startSec)}
        renderItem={({ index }) => renderRow(firstIndex + index)}
        initialNumToRender={14}
        windowSize={3}
        ListHeaderComponent={
          firstIndex === 0 ? null : (
            <Button
              title={t("player.transcript.showAll")}
              icon="arrow-collapse-up"
              variant="neutral"
              isSmall
              onPress={() => setFirstIndex(0)}
              style={styles.showAll}
            />
          )
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chapter: { paddingHorizontal: 16, paddingTop: 12, paddingBottom: 4 },
  showAll: { marginBottom: 6 },
});
