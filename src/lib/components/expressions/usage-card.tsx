import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Card from "@/src/lib/components/card";
import PatternLabel from "@/src/lib/components/catalog/pattern-label";
import RegisterBadge from "@/src/lib/components/catalog/register-badge";
import ClipIconButton from "@/src/lib/components/clip-icon-button";
import Divider from "@/src/lib/components/divider";
import type { Expression } from "@/src/lib/schemas/content";

type Props = { expression: Expression };

/** The pattern, the usage note and the form in the other register. */
export default function UsageCard({ expression }: Props): ReactNode {
  const { pattern, noteKo, otherRegister } = expression;
  return (
    <Card style={styles.card}>
      <PatternLabel pattern={pattern} />
      <AppText color="textSecondary">{noteKo}</AppText>
      {otherRegister !== null && (
        <>
          <Divider />
          <View style={styles.otherRegister}>
            <RegisterBadge register={otherRegister.register} />
            <View style={styles.text}>
              <AppText isBold isSpanish>
                {otherRegister.es}
              </AppText>
              <AppText variant="caption" color="textTertiary">
                {otherRegister.ko}
              </AppText>
            </View>
            <ClipIconButton path={otherRegister.audio} variant="neutral" text={otherRegister.es} />
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  otherRegister: { flexDirection: "row", alignItems: "center", gap: 10 },
  text: { flex: 1 },
});
