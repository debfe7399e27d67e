import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import ListCard from "@/src/lib/components/list-card";
import PracticeArt from "@/src/lib/components/practice-art";
import PracticeIntro from "@/src/lib/components/practice-intro";
import Screen from "@/src/lib/components/screen";
import SectionHeader from "@/src/lib/components/section-header";
import StackHeader from "@/src/lib/components/stack-header";
import { useRecords } from "@/src/lib/contexts/records-context";
import { catalog } from "@/src/lib/data/catalog";
import { useEndPadding } from "@/src/lib/hooks/use-end-padding";
import { getBestMissionAttempts } from "@/src/lib/rules/quiz-attempts";
import type { Unit } from "@/src/lib/schemas/content";
import type { QuizAttempt } from "@/src/lib/schemas/records";
import { SPACING } from "@/src/lib/theme";
import MissionRow from "./mission-row";

type UnitMissionsProps = { unit: Unit; bestAttempts: Map<string, QuizAttempt> };

function UnitMissions({ unit, bestAttempts }: UnitMissionsProps): ReactNode {
  const { t } = useTranslation();
  const topics = catalog.topics.getAll().filter(({ unitId }) => unitId === unit.id);
  const missions = catalog.missions
    .getAll()
    .filter(({ topicId }) => topics.some(({ id }) => id === topicId));
  return (
    <View style={styles.unit}>
      <SectionHeader title={unit.nameKo} caption={t("course.unit", { unitId: unit.id })} />
      <ListCard>
        {missions.map((mission) => (
          <MissionRow
            key={mission.id}
            mission={mission}
            bestAttempt={bestAttempts.get(mission.id)}
          />
        ))}
      </ListCard>
    </View>
  );
}

export default function MissionListScreen(): ReactNode {
  const { t } = useTranslation();
  const endPadding = useEndPadding();
  const quizAttempts = useRecords((records) => records.quizAttempts);
  const bestAttempts = useMemo(() => getBestMissionAttempts(quizAttempts), [quizAttempts]);
  const missions = catalog.missions.getAll();
  const total = missions.length;
  const finishedCount = missions.filter(({ id }) => bestAttempts.has(id)).length;
  return (
    <Screen hasBottomInset={false}>
      <StackHeader title={t("missions.title")} />
      <FlatList
        data={catalog.units.getAll()}
        renderItem={({ item }) => <UnitMissions unit={item} bestAttempts={bestAttempts} />}
        ListHeaderComponent={
          <PracticeIntro
            title={t("missions.headline")}
            message={
              finishedCount === 0
                ? t("missions.noneFinished")
                : t("missions.someFinished", { finishedCount, total })
            }
            illustration={<PracticeArt kind="mission" size={96} />}
          />
        }
        initialNumToRender={1}
        maxToRenderPerBatch={1}
        contentContainerStyle={[styles.list, endPadding]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.screenMargin },
  unit: { gap: 8, paddingTop: 4, paddingBottom: 8 },
});
