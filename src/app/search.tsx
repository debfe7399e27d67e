import type { ReactNode } from "react";
import SearchScreen from "@/src/lib/components/search/search-screen";

export default function SearchRoute(): ReactNode {
  return <SearchScreen />;
}
