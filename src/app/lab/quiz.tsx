import type { ReactNode } from "react";
import LabQuizScreen from "@/src/lib/components/lab/lab-quiz-screen";

export default function LabQuizRoute(): ReactNode {
  return <LabQuizScreen />;
}
