import type { ReactNode } from "react";
import FavoritesScreen from "@/src/lib/components/favorites/favorites-screen";

export default function FavoritesRoute(): ReactNode {
  return <FavoritesScreen />;
}
