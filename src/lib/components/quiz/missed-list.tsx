import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Card from "@/src/lib/components/card";
import ClipIconButton from "@/src/lib/components/clip-icon-button";

type MissedItem = { es: string; audio: string; content: ReactNode };

type Props = { title: string; items: MissedItem[] };

/** Lists the answers that were missed, each with its audio. Renders nothing if there are none. */
export default function MissedList({ title, items }: Props): ReactNode {
  if (items.length === 0) return null;
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="caption" color="textTertiary" isBold>
        {title}
      </AppText>
      {items.map(({ es, audio, content }, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.content}>{content}</View>
          <ClipIconButton path={audio} variant="tonal" text={es} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  content: { flex: 1 },
});
