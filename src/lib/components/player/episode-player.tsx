import type { ReactNode } from "react";
import Screen from "@/src/lib/components/screen";
import {
  PlaybackContext,
  TimelineContext,
  useControllerState,
  usePlayback,
} from "@/src/lib/contexts/playback-context";
import { useCloseEarlierPlayers } from "@/src/lib/hooks/use-close-earlier-players";
import { useEpisodePlayback } from "@/src/lib/hooks/use-episode-playback";
import type { Episode } from "@/src/lib/schemas/content";
import ControlPanel from "./control-panel";
import EndPanel from "./end-panel";
import LoadingPanel from "./loading-panel";
import PlaybackError from "./playback-error";
import PlaybackStudyTimer from "./playback-study-timer";
import PlayerHeader from "./player-header";
import RecallPanel from "./recall-panel";
import SubtitlePanel from "./subtitle-panel";
import VideoFrame from "./video-frame";
import VideoOverlay from "./video-overlay";

function PlayerBody(): ReactNode {
  const hasEnded = usePlayback(({ status }) => status === "ended");
  const isRecalling = usePlayback(({ status }) => status === "recall");
  if (hasEnded) return <EndPanel />;
  return (
    <>
      {isRecalling ? <RecallPanel /> : <SubtitlePanel />}
      <ControlPanel />
    </>
  );
}

type Props = { initialEpisode: Episode; onRetry: (episodeId: string) => void };

export default function EpisodePlayer({ initialEpisode, onRetry }: Props): ReactNode {
  useCloseEarlierPlayers();
  const controller = useEpisodePlayback(initialEpisode);
  const episode = useControllerState(controller, (state) => state.episode);
  const timeline = useControllerState(controller, (state) => state.timeline);
  const hasFailed = useControllerState(controller, ({ status }) => status === "error");
  const isReady = timeline !== null && !hasFailed;

  return (
    <PlaybackContext value={controller}>
      <TimelineContext value={timeline}>
        <Screen hasBottomInset={hasFailed}>
          <PlaybackStudyTimer />
          <PlayerHeader episode={episode} hasActions={isReady} />
          {hasFailed ? (
            <PlaybackError onRetry={() => onRetry(episode.id)} />
          ) : (
            <>
              <VideoFrame posterPath={episode.thumbnail}>{isReady && <VideoOverlay />}</VideoFrame>
              {isReady ? <PlayerBody key={episode.id} /> : <LoadingPanel />}
            </>
          )}
        </Screen>
      </TimelineContext>
    </PlaybackContext>
  );
}
