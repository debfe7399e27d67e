import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import VerbPracticeScreen from "@/src/lib/components/verbs/verb-practice-screen";

export default function VerbPracticeRoute(): ReactNode {
  const { verb } = useLocalSearchParams<{ verb?: string }>();
  return <VerbPracticeScreen key={verb} initialVerbId={verb} />;
}
