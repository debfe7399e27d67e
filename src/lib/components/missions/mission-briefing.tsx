import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/lib/components/app-text";
import Card from "@/src/lib/components/card";
import RegisterBadge from "@/src/lib/components/catalog/register-badge";
import { catalog } from "@/src/lib/data/catalog";
import type { Mission } from "@/src/lib/schemas/content";

type Props = { mission: Mission };

/** States the goal and who the partner is, which decides the register. */
export default function MissionBriefing({ mission }: Props): ReactNode {
  const partner = catalog.characters.getById(mission.partnerId);
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" variant="subtitle">
          {mission.titleKo}
        </AppText>
        <RegisterBadge register={mission.register} hasPronoun />
      </View>
      <AppText color="textSecondary">{mission.goalKo}</AppText>
      <AppText variant="caption" color="textTertiary">
        {`${partner.nameKo} · ${mission.partnerKo}`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, marginBottom: 4, paddingVertical: 12 },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 4,
  },
});
