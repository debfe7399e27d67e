import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
  type AudioStatus,
} from "expo-audio";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { createStore } from "zustand/vanilla";
import type { ClipQueue, SharedClipPlayer } from "@/src/lib/contexts/clip-player-context";
import { useShowToast } from "@/src/lib/contexts/toast-context";
import { findAsset } from "@/src/lib/data/assets";
import { appendErrorLog } from "@/src/lib/logger";

const EMPTY_QUEUE: ClipQueue = { paths: [], routeKey: null };

function createClipPlayer(onError: () => void): SharedClipPlayer & { releasePlayer: () => void } {
  const queueStore = createStore(() => EMPTY_QUEUE);
  let player: AudioPlayer | null = null;

  function getPlayer(): AudioPlayer {
    if (player === null) {
      // Otherwise iOS deactivates the audio session after each clip, which also silences video.
      player = createAudioPlayer(null, { keepAudioSessionActive: true });
      player.addListener("playbackStatusUpdate", handleStatus);
    }
    return player;
  }

  function handleStatus(status: AudioStatus): void {
    const { paths, routeKey } = queueStore.getState();
    if (paths.length === 0) return;
    if (typeof status.error === "string") handleError(status.error);
    else if (status.didJustFinish) playQueue({ paths: paths.slice(1), routeKey });
  }

  function handleError(error: unknown): void {
    appendErrorLog(error);
    stopQueue();
    onError();
  }

  function startClip(path: string): void {
    const source = findAsset(path);
    if (source === undefined) throw new Error(`Clip is not bundled: ${path}`);
    getPlayer().replace(source);
    getPlayer().play();
  }

  function playQueue(queue: ClipQueue): void {
    queueStore.setState(queue);
    try {
      if (queue.paths.length > 0) startClip(queue.paths[0]);
    } catch (error) {
      handleError(error);
    }
  }

  function stopQueue(): void {
    queueStore.setState(EMPTY_QUEUE);
    player?.pause();
  }

  function releasePlayer(): void {
    player?.release();
    player = null;
  }

  return { queueStore, playQueue, stopQueue, releasePlayer };
}

/** Owns the app's only audio player: Android goes silent at about 40 unreleased players. */
export function useSharedClipPlayer(): SharedClipPlayer {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [clipPlayer] = useState(() => createClipPlayer(() => showToast(t("common.clipFailed"))));

  useEffect(() => {
    setAudioModeAsync({ playsInSilentMode: true }).catch(appendErrorLog);
    // Stop on foregrounding too, because expo-audio resumes an interrupted clip by itself.
    const subscription = AppState.addEventListener("change", clipPlayer.stopQueue);
    return () => {
      subscription.remove();
      clipPlayer.releasePlayer();
    };
  }, [clipPlayer]);

  return clipPlayer;
}
