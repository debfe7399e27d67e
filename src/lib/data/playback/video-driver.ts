import type { StatusChangeEventPayload, VideoPlayer, VideoSource } from "expo-video";
import { getWatchedSegment, type PositionSample } from "@/src/lib/rules/position-samples";
import type { WatchedSegment } from "@/src/lib/schemas/records";

/** Short enough to highlight each spoken word. */
const TIME_UPDATE_INTERVAL_SEC = 0.1;
/** After this long, an unconfirmed seek is taken to be superseded by a lock-screen seek. */
const SEEK_TIMEOUT_MS = 3000;

type VideoListener = {
  /** Called once per source. The source does not start until `play` is called. */
  onReady: () => void;
  /** `segment` is the range just played, or `null` if the position jumped. */
  onPosition: (positionSec: number, segment: WatchedSegment | null) => void;
  /** Also reports the lock-screen controls and interruptions, but not buffering. */
  onPlayingChange: (isPlaying: boolean) => void;
  onEnd: () => void;
  onError: (error: unknown) => void;
};

/** Gives an expo-video player the same behaviour on every platform, and tells playing from seeking. */
export class VideoDriver {
  private sample: PositionSample = { positionSec: 0, timeMs: 0, rate: 0 };
  private rate = 1;
  private isPlaying = false;
  private isLoading = true;
  private isBuffering = false;
  private isSeekPending = false;

  constructor(
    private readonly player: VideoPlayer,
    private readonly listener: VideoListener,
  ) {}

  /** Returns the function that disconnects. Call it before the player is released. */
  connect(): () => void {
    const { player } = this;
    const subscriptions = [
      player.addListener("statusChange", (event) => this.handleStatus(event)),
      player.addListener("playingChange", (event) => this.handlePlayingChange(event.isPlaying)),
      player.addListener("timeUpdate", (event) => this.handlePosition(event.currentTime)),
      player.addListener("playToEnd", () => this.handleEnd()),
    ];
    // The defaults of these two differ by platform. The iOS lock screen needs "doNotMix".
    player.preservesPitch = true;
    player.audioMixingMode = "doNotMix";
    player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
    this.handleStatus({ status: player.status });
    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      player.timeUpdateEventInterval = 0;
    };
  }

  replaceSource(source: VideoSource): void {
    this.isLoading = true;
    this.isSeekPending = false;
    this.sample = { positionSec: 0, timeMs: Date.now(), rate: 0 };
    this.player.replaceAsync(source).catch(this.listener.onError);
  }

  play(): void {
    this.setIsPlaying(true);
    this.player.play();
  }

  pause(): void {
    this.readPosition();
    this.setIsPlaying(false);
    this.player.pause();
  }

  seek(positionSec: number): void {
    this.isSeekPending = true;
    this.sample = this.createSample(positionSec);
    this.player.currentTime = positionSec;
  }

  /** Reports the exact position now, without waiting for the next time update. */
  readPosition(): void {
    this.handlePosition(this.player.currentTime);
  }

  setRate(rate: number): void {
    if (rate === this.rate) return;
    this.readPosition();
    this.rate = rate;
    this.setIsPlaying(this.isPlaying);
  }

  setBackgroundPlayback(isEnabled: boolean): void {
    if (this.player.staysActiveInBackground === isEnabled) return;
    this.player.staysActiveInBackground = isEnabled;
    this.player.showNowPlayingNotification = isEnabled;
  }

  private createSample(positionSec: number): PositionSample {
    return { positionSec, timeMs: Date.now(), rate: this.isPlaying ? this.rate : 0 };
  }

  private setIsPlaying(isPlaying: boolean): void {
    this.isPlaying = isPlaying;
    const sample = this.createSample(this.sample.positionSec);
    if (sample.rate !== this.sample.rate) this.sample = sample;
    // Assigning playbackRate starts a paused player on iOS.
    if (isPlaying && this.player.playbackRate !== this.rate) this.player.playbackRate = this.rate;
  }

  private handleStatus({ status, error }: StatusChangeEventPayload): void {
    this.isBuffering = status === "loading";
    if (status === "error") {
      this.listener.onError(error?.message ?? "The video source failed to load");
    } else if (status === "readyToPlay" && this.isLoading) {
      this.isLoading = false;
      this.listener.onReady();
    }
  }

  private handlePlayingChange(isPlaying: boolean): void {
    if (this.isLoading || this.isBuffering || isPlaying === this.isPlaying) return;
    if (!isPlaying) this.readPosition();
    this.setIsPlaying(isPlaying);
    this.listener.onPlayingChange(isPlaying);
  }

  private handlePosition(positionSec: number): void {
    // While loading, Android reports 0. iOS can report NaN.
    if (this.isLoading || !Number.isFinite(positionSec)) return;
    const sample = this.createSample(positionSec);
    const segment = getWatchedSegment(this.sample, sample);
    const isAwaitingSeek =
      this.isSeekPending && Math.abs(sample.timeMs - this.sample.timeMs) < SEEK_TIMEOUT_MS;
    if (segment === null && isAwaitingSeek) return;
    const nextPositionSec = segment?.[1] ?? positionSec;
    const hasMoved = nextPositionSec !== this.sample.positionSec;
    this.isSeekPending = false;
    this.sample = { ...sample, positionSec: nextPositionSec };
    if (hasMoved) this.listener.onPosition(nextPositionSec, segment);
  }

  private handleEnd(): void {
    if (this.isLoading) return;
    this.handlePosition(this.player.duration);
    // A seek that is still pending leads away from the end, so the event is stale.
    if (!this.isSeekPending) this.listener.onEnd();
  }
}
