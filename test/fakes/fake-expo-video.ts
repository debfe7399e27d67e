import { useEffect, useState } from "react";
import { Platform } from "react-native";

export { View as VideoView } from "react-native";

/** Under Jest, `uri` is the project-relative path of the file. */
type Source = { uri: string; metadata: { title: string; artist: string } } | null;
type Listener = (payload: unknown) => void;

const TICK_MS = 100;

/** The real file ends with its last step, up to 0.5 s from the episode's `durationSec`. */
function getFileDurationSec(path: string) {
  const { catalog } = require("@/src/lib/data/catalog");
  const { getEpisodeTimeline } = require("@/src/lib/data/timelines");
  const episode = catalog.episodes.getAll().find(({ video }: { video: string }) => video === path);
  return getEpisodeTimeline(episode).steps.at(-1).endSec;
}

/** Advances with Jest's fake timers and reproduces the behaviour of the preset's platform. */
class FakeVideoPlayer {
  source: Source = null;
  status = "idle";
  playing = false;
  duration = 0;
  preservesPitch = Platform.OS === "ios";
  audioMixingMode = Platform.OS === "ios" ? "doNotMix" : "auto";
  timeUpdateEventInterval = 0;
  staysActiveInBackground = false;
  showNowPlayingNotification = false;
  isReleased = false;
  listeners: { eventName: string; listener: Listener }[] = [];
  private positionSec = 0;
  private rate = 1;
  private playsWhenReady = false;
  private tickTimer = setInterval(() => this.advanceTick(), TICK_MS);
  private loadTimer?: ReturnType<typeof setTimeout>;
  private readyTimeMs = 0;
  private stalePositionSec: number | null = null;

  get currentTime() {
    return this.status === "loading" ? 0 : this.positionSec;
  }

  set currentTime(positionSec: number) {
    this.stalePositionSec = this.positionSec;
    this.positionSec = Math.min(Math.max(positionSec, 0), this.duration);
    if (Platform.OS === "android" && this.status !== "loading") {
      // ExoPlayer buffers after every seek, and reports that it is not playing meanwhile.
      this.setStatus("loading");
      this.setStatus("readyToPlay");
      if (this.positionSec === this.duration) this.endPlayback();
    }
  }

  get playbackRate() {
    return this.rate;
  }

  set playbackRate(rate: number) {
    this.rate = rate;
    if (Platform.OS === "ios") this.play();
  }

  addListener(eventName: string, listener: Listener) {
    const entry = { eventName, listener };
    this.listeners.push(entry);
    return { remove: () => (this.listeners = this.listeners.filter((other) => other !== entry)) };
  }

  play() {
    this.playsWhenReady = true;
    this.updatePlaying();
  }

  pause() {
    this.playsWhenReady = false;
    this.updatePlaying();
  }

  async replaceAsync(source: Source) {
    clearTimeout(this.loadTimer);
    this.source = source;
    this.positionSec = 0;
    if (source === null) return;
    this.duration = getFileDurationSec(source.uri);
    this.setStatus("loading");
    this.readyTimeMs = Date.now() + fakeVideo.loadDelayMs;
    this.loadTimer = setTimeout(() => this.finishLoading(), fakeVideo.loadDelayMs);
  }

  release() {
    clearInterval(this.tickTimer);
    clearTimeout(this.loadTimer);
    this.playing = false;
    this.isReleased = true;
  }

  emit(eventName: string, payload?: unknown) {
    for (const entry of this.listeners) {
      if (entry.eventName === eventName) entry.listener(payload);
    }
  }

  /** One period of the native clock, which keeps running when JavaScript timers stop. */
  advanceTick() {
    if (this.status === "loading" && Date.now() >= this.readyTimeMs) this.finishLoading();
    const stalePositionSec = this.stalePositionSec;
    this.stalePositionSec = null;
    if (stalePositionSec !== null) this.emitTimeUpdate(stalePositionSec);
    if (this.playing) {
      const nextPositionMs = Math.round(this.positionSec * 1000 + TICK_MS * this.rate);
      this.positionSec = Math.min(nextPositionMs / 1000, this.duration);
    }
    if (Platform.OS === "android" || this.playing || stalePositionSec !== null) {
      this.emitTimeUpdate(this.currentTime);
    } else if (this.status === "loading") {
      this.emitTimeUpdate(NaN);
    }
    if (this.playing && this.positionSec === this.duration) this.endPlayback();
  }

  private finishLoading() {
    clearTimeout(this.loadTimer);
    this.setStatus(fakeVideo.corruptPaths.has(this.source!.uri) ? "error" : "readyToPlay");
  }

  private emitTimeUpdate(currentTime: number) {
    if (this.timeUpdateEventInterval > 0) this.emit("timeUpdate", { currentTime });
  }

  /** ExoPlayer keeps `playWhenReady` at the end, so a later seek starts it again. */
  private endPlayback() {
    if (Platform.OS === "android") this.setStatus("idle");
    else this.pause();
    this.emit("playToEnd");
  }

  private setStatus(status: string) {
    this.status = status;
    const error = status === "error" ? { message: "Source error" } : undefined;
    this.emit("statusChange", { status, error });
    this.updatePlaying();
  }

  private updatePlaying() {
    const isPlaying = this.playsWhenReady && this.status === "readyToPlay";
    if (isPlaying === this.playing) return;
    this.playing = isPlaying;
    this.emit("playingChange", { isPlaying });
  }
}

/** Inspects and drives the fake. Use a player inside `act` to operate the lock-screen controls. */
export const fakeVideo = {
  players: [] as FakeVideoPlayer[],
  loadDelayMs: 0,
  corruptPaths: new Set<string>(),
  /** Returns the newest player that has not been released. */
  getPlayer() {
    const player = fakeVideo.players.findLast(({ isReleased }) => !isReleased);
    if (player === undefined) throw new Error("No video player is open");
    return player;
  },
};

export function resetFakeVideo() {
  Object.assign(fakeVideo, { players: [], loadDelayMs: 0, corruptPaths: new Set() });
}

function createPlayer(source: Source) {
  const player = new FakeVideoPlayer();
  fakeVideo.players.push(player);
  void player.replaceAsync(source);

  function assertNotReleased() {
    if (player.isReleased) throw new Error("The video player was used after release");
  }

  return new Proxy(player, {
    get(target, key) {
      assertNotReleased();
      const value = Reflect.get(target, key);
      return typeof value === "function" ? value.bind(target) : value;
    },
    set(target, key, value) {
      assertNotReleased();
      return Reflect.set(target, key, value);
    },
  });
}

export function useVideoPlayer(source: Source) {
  const [player] = useState(() => createPlayer(source));
  useEffect(() => () => player.release(), [player]);
  return player;
}
