import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Icon, { type IconName } from "@/src/lib/components/icon";

type Props = { icon: IconName; text: string };

export default function CueFootnote({ icon, text }: Props): ReactNode {
  return (
    <View style={styles.footnote}>
      <Icon name={icon} size={16} color="textTertiary" />
      <AppText variant="caption" color="textTertiary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: "row", alignItems: "center", gap: 6 },
  text: { flex: 1 },
});
