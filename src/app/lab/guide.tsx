import type { ReactNode } from "react";
import ReadingGuideScreen from "@/src/lib/components/lab/reading-guide-screen";

export default function ReadingGuideRoute(): ReactNode {
  return <ReadingGuideScreen />;
}
