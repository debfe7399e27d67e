import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import ScreenScrollView from "@/src/lib/components/screen-scroll-view";
import { useTimeline } from "@/src/lib/contexts/playback-context";
import { useSubtitleState } from "@/src/lib/hooks/use-subtitle-state";
import { getTranscriptMode } from "@/src/lib/rules/subtitles";
import CueCard from "./cue-card";
import StepGuide from "./step-guide";
import TranscriptRow from "./transcript-row";

const UPCOMING_LINE_COUNT = 3;

function UpcomingLines(): ReactNode {
  const timeline = useTimeline();
  const subtitleState = useSubtitleState();
  const firstIndex = subtitleState.cueIndex + 1;
  return (
    <View>
      {timeline.cues.slice(firstIndex, firstIndex + UPCOMING_LINE_COUNT).map((cue, offset) => (
        <TranscriptRow
          key={cue.startSec}
          cue={cue}
          mode={getTranscriptMode(timeline, firstIndex + offset, subtitleState)}
        />
      ))}
    </View>
  );
}

export default function SubtitlePanel(): ReactNode {
  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <StepGuide />
      <CueCard />
      <UpcomingLines />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, paddingTop: 10, paddingBottom: 8 },
});
