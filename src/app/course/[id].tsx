import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import TopicScreen from "@/src/lib/components/course/topic-screen";

export default function TopicRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TopicScreen topicId={Number(id)} />;
}
