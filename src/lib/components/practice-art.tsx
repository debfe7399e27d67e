import type { ReactNode } from "react";
import { View } from "react-native";
import EpisodesArt from "@/assets/svgs/tile-episodes.svg";
import LabArt from "@/assets/svgs/tile-lab.svg";
import MissionsArt from "@/assets/svgs/tile-missions.svg";
import ReviewArt from "@/assets/svgs/tile-review.svg";
import VerbsArt from "@/assets/svgs/tile-verbs.svg";

const ILLUSTRATIONS = {
  lab: LabArt,
  verb: VerbsArt,
  episode: EpisodesArt,
  mission: MissionsArt,
  review: ReviewArt,
};

export type PracticeKind = keyof typeof ILLUSTRATIONS;

type Props = { kind: PracticeKind; size: number };

export default function PracticeArt({ kind, size }: Props): ReactNode {
  const Illustration = ILLUSTRATIONS[kind];
  return (
    <View aria-hidden>
      <Illustration width={size} height={size} />
    </View>
  );
}
