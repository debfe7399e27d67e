import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";

type Props = { es: string; ko?: string };

export default function TranslatedLine({ es, ko }: Props): ReactNode {
  return (
    <View style={styles.line}>
      <AppText variant="subtitle" isSpanish>
        {es}
      </AppText>
      {ko !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {ko}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1, gap: 2 },
});
