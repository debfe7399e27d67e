import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Card from "@/src/lib/components/card";
import RegisterBadge from "@/src/lib/components/catalog/register-badge";
import Divider from "@/src/lib/components/divider";
import type { Mission } from "@/src/lib/schemas/content";
import TranslatedLine from "./translated-line";

const REGISTERS = ["casual", "polite"] as const;

type Props = { registerNote: Mission["registerNote"] };

/** Explains one difference between tú and usted, with the same line in both registers. */
export default function RegisterNoteCard({ registerNote }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="subtitle">
        {t("missions.registerTitle")}
      </AppText>
      {REGISTERS.map((register) => (
        <View key={register} style={styles.row}>
          <TranslatedLine {...registerNote[register]} />
          <RegisterBadge register={register} hasPronoun />
        </View>
      ))}
      <Divider />
      <AppText color="textSecondary">{registerNote.noteKo}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: 8 },
});
