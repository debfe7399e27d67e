import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import BottomPanel from "@/src/lib/components/bottom-panel";
import { useIsCompactHeight } from "@/src/lib/hooks/use-is-compact-height";
import PlayerOptions from "./player-options";
import SeekBar from "./seek-bar";
import TransportControls from "./transport-controls";

export default function ControlPanel(): ReactNode {
  const isCompact = useIsCompactHeight();
  return (
    <BottomPanel style={styles.panel}>
      <SeekBar />
      <View style={isCompact ? styles.compactButtons : styles.buttons}>
        <TransportControls />
        <PlayerOptions />
      </View>
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingTop: 0 },
  buttons: { gap: 12 },
  compactButtons: { gap: 6, marginBottom: -4 },
});
