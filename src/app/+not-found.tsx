import type { ReactNode } from "react";
import NotFoundScreen from "@/src/lib/components/not-found-screen";

export default function NotFoundRoute(): ReactNode {
  return <NotFoundScreen />;
}
