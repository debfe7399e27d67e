import type { ReactNode } from "react";
import VerbQuizScreen from "@/src/lib/components/verbs/verb-quiz-screen";

export default function VerbQuizRoute(): ReactNode {
  return <VerbQuizScreen />;
}
