import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import LibraryScreen from "@/src/lib/components/library/library-screen";
import { episodeTypeSchema } from "@/src/lib/schemas/content";

export default function EpisodesRoute(): ReactNode {
  const { type } = useLocalSearchParams<{ type?: string }>();
  return <LibraryScreen linkedType={episodeTypeSchema.safeParse(type).data} />;
}
