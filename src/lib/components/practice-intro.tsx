import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "./app-text";

type Props = { title: string; message: string; illustration: ReactNode };

/** The headline above a practice list, with an illustration beside it. */
export default function PracticeIntro({ title, message, illustration }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </View>
      <View aria-hidden>{illustration}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingLeft: 4, paddingVertical: 4 },
  text: { flex: 1, gap: 4 },
});
