import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import PlayerScreen from "@/src/lib/components/player/player-screen";

export default function PlayerRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PlayerScreen key={id} episodeId={id} />;
}
