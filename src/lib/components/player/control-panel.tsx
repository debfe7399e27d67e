import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import BottomPanel from "@/src/lib/components/bottom-panel";
import { useTimeline } from "@/src/lib/contexts/playback-context";
import { useIsCompactHeight } from "@/src/lib/hooks/use-is-compact-height";
import ChapterButton from "./chapter-button";
import PlayerOptions from "./player-options";
import SeekBar from "./seek-bar";
import TransportControls from "./transport-controls";

export default function ControlPanel(): ReactNode {
  const isCompact = useIsCompactHeight();
  const { chapters } = useTimeline();
  return (
    <BottomPanel style={styles.panel}>
      <View style={styles.positionRow}>
        <View style={styles.seekBar}>
          <SeekBar />
        </View>
        {chapters.length > 0 && <ChapterButton />}
      </View>
      <View style={isCompact ? styles.compactButtons : styles.buttons}>
        <TransportControls />
        <PlayerOptions />
      </View>
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingTop: 0 },
  positionRow: { flexDirection: "row", alignItems: "center", gap: 6 },
  seekBar: { flex: 1 },
  buttons: { gap: 12 },
  compactButtons: { gap: 6, marginBottom: -4 },
});
