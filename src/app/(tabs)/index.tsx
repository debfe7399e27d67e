import type { ReactNode } from "react";
import HomeScreen from "@/src/lib/components/home/home-screen";

export default function HomeRoute(): ReactNode {
  return <HomeScreen />;
}
