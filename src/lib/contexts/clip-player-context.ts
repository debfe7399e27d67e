import { createContext } from "react";
import type { StoreApi } from "zustand/vanilla";

export type ClipQueue = {
  /** The first path is playing; the rest follow in order. */
  paths: string[];
  /** Key of the route that started the queue. */
  routeKey: string | null;
};

export type SharedClipPlayer = {
  queueStore: StoreApi<ClipQueue>;
  playQueue: (queue: ClipQueue) => void;
  stopQueue: () => void;
};

export const ClipPlayerContext = createContext<SharedClipPlayer | null>(null);
