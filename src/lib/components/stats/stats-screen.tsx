import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Button from "@/src/lib/components/button";
import EmptyState from "@/src/lib/components/empty-state";
import Screen from "@/src/lib/components/screen";
import ScreenScrollView from "@/src/lib/components/screen-scroll-view";
import TabHeader from "@/src/lib/components/tab-header";
import { getCourseOutline } from "@/src/lib/data/course-path";
import { getCompletedEpisodes } from "@/src/lib/data/selectors";
import { useFocusedRecords } from "@/src/lib/hooks/use-focused-records";
import { useToday } from "@/src/lib/hooks/use-today";
import CompletedEpisodesCard from "./completed-episodes-card";
import StreakCard from "./streak-card";
import StudyTimeCard from "./study-time-card";

function openFirstLesson(): void {
  router.navigate(`/player/${getCourseOutline().steps[0].id}`);
}

export default function StatsScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { dayLogs, episodeProgress, settings } = useFocusedRecords();
  const completedEpisodes = getCompletedEpisodes(episodeProgress);
  const isEmpty = dayLogs.length === 0 && completedEpisodes.length === 0;
  return (
    <Screen hasBottomInset={false}>
      <TabHeader title={t("common.tabs.stats")} />
      {isEmpty ? (
        <ScreenScrollView>
          <EmptyState
            pose="sleeping"
            title={t("stats.empty.title")}
            message={t("stats.empty.message")}
          />
          <Button title={t("stats.empty.action")} icon="play" onPress={openFirstLesson} />
        </ScreenScrollView>
      ) : (
        <ScreenScrollView>
          <StreakCard dayLogs={dayLogs} today={today} />
          <StudyTimeCard dayLogs={dayLogs} today={today} goalMinutes={settings.goalMinutes} />
          <CompletedEpisodesCard completedEpisodes={completedEpisodes} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
