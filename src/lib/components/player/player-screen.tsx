import { Redirect } from "expo-router";
import { useState, type ReactNode } from "react";
import NotFoundScreen from "@/src/lib/components/not-found-screen";
import { useIsUnlocked } from "@/src/lib/contexts/entitlement-context";
import { catalog } from "@/src/lib/data/catalog";
import { isTopicLocked } from "@/src/lib/rules/access";
import EpisodePlayer from "./episode-player";

type Props = { episodeId: string };

export default function PlayerScreen({ episodeId }: Props): ReactNode {
  const isUnlocked = useIsUnlocked();
  // A retry mounts a new video player, because a failed one cannot be reused on iOS.
  const [attempt, setAttempt] = useState({ episodeId, retryCount: 0 });
  const episode = catalog.episodes.findById(attempt.episodeId);

  if (episode === undefined) return <NotFoundScreen />;
  if (isTopicLocked(episode.topicId, isUnlocked)) return <Redirect href="/unlock" />;
  return (
    <EpisodePlayer
      key={attempt.retryCount}
      initialEpisode={episode}
      onRetry={(failedEpisodeId) =>
        setAttempt({ episodeId: failedEpisodeId, retryCount: attempt.retryCount + 1 })
      }
    />
  );
}
