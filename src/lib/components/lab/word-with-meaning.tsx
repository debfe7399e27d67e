import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import type { PronWord } from "@/src/lib/schemas/content";
import StressedSpelling from "./stressed-spelling";

type Props = { word: PronWord };

export default function WordWithMeaning({ word }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <StressedSpelling word={word} />
      <AppText color="textSecondary">{word.meaningKo}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 12 },
});
