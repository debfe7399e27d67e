import type { VideoPlayer } from "expo-video";
import { createStore, type StoreApi } from "zustand/vanilla";
import { findNextEpisode } from "@/src/lib/data/course-path";
import type { RecordsStore } from "@/src/lib/data/records-store";
import { getEpisodeTimeline } from "@/src/lib/data/timelines";
import { appendErrorLog } from "@/src/lib/logger";
import {
  findFinishedCue,
  findRecallCue,
  getLineStart,
  getSpeechStart,
  getTimelineEnd,
} from "@/src/lib/rules/timeline-position";
import type { Episode } from "@/src/lib/schemas/content";
import type { WatchedSegment } from "@/src/lib/schemas/records";
import type { Cue, SubtitleMode } from "@/src/lib/schemas/timeline";
import { createPlaybackState, type PlaybackState, type PlaybackStatus } from "./playback-state";
import { ProgressRecorder } from "./progress-recorder";
import { VideoDriver } from "./video-driver";
import { getVideoSource } from "./video-source";

/** Seeks stop this far before the end, because only Android reports a seek to the end as an end. */
const END_MARGIN_SEC = 0.25;

export type PlaybackOptions = {
  rate: number;
  isRecallOn: boolean;
  isScreenOffListeningOn: boolean;
  isUnlocked: boolean;
};

/**
 * Plays episodes on one video player. It reacts to the player's events directly, with no timer
 * and no React render, so that it keeps working while the screen is locked.
 */
export class PlaybackController {
  readonly store: StoreApi<PlaybackState>;
  private readonly driver: VideoDriver;
  private readonly recorder: ProgressRecorder;
  private playsWhenReady = true;
  private isInBackground = false;

  constructor(
    readonly player: VideoPlayer,
    episode: Episode,
    private readonly recordsStore: RecordsStore,
    private options: PlaybackOptions,
  ) {
    this.store = createStore(() => createPlaybackState(episode, recordsStore.getState()));
    this.recorder = new ProgressRecorder(this.store, recordsStore);
    this.driver = new VideoDriver(player, {
      onReady: () => this.handleReady(),
      onPosition: (positionSec, segment) => this.handlePosition(positionSec, segment),
      onPlayingChange: (isPlaying) => this.setStatus(isPlaying ? "playing" : "paused"),
      onEnd: () => this.handleEnd(),
      onError: (error) => this.handleError(error),
    });
  }

  /** Returns the function that saves and disconnects. Call it before the player is released. */
  connect(): () => void {
    const disconnectDriver = this.driver.connect();
    this.checkVideoIsBundled();
    return () => {
      disconnectDriver();
      this.recorder.saveChanges();
    };
  }

  setOptions(options: PlaybackOptions): void {
    this.options = options;
    this.driver.setRate(options.rate);
    this.driver.setBackgroundPlayback(options.isScreenOffListeningOn);
  }

  /** Saves on every call, since the app can be terminated without further notice. */
  setIsInBackground(isInBackground: boolean): void {
    this.isInBackground = isInBackground;
    if (isInBackground && !this.options.isScreenOffListeningOn) this.pause();
    this.recorder.saveChanges();
    // The empty update delivers the changes that `subscribeInForeground` withheld.
    if (!isInBackground) this.store.setState({});
  }

  /** Like `store.subscribe`, but silent in the background, where Android queues every render. */
  readonly subscribeInForeground = (listener: () => void): (() => void) =>
    this.store.subscribe(() => {
      if (!this.isInBackground) listener();
    });

  play(): void {
    this.setStatus("playing");
    this.driver.play();
  }

  /** Ends a recall step at the speech of `cue`. The step replaced the silent gap, which counts as watched. */
  playAnswer(cue: Cue): void {
    const answerStartSec = getSpeechStart(cue);
    this.recorder.recordPosition(answerStartSec, [getLineStart(cue), answerStartSec]);
    this.driver.seek(answerStartSec);
    this.store.setState({ revealedCue: cue });
    this.play();
  }

  pause(): void {
    this.playsWhenReady = false;
    if (this.store.getState().status === "playing") this.stopPlayback("paused");
  }

  /** Moves to `targetSec`. Playback continues there unless the learner has paused it. */
  seek(targetSec: number): void {
    this.driver.readPosition();
    const { status, timeline } = this.store.getState();
    if (timeline === null) return;
    this.store.setState({ revealedCue: null });
    this.movePosition(Math.max(Math.min(targetSec, getTimelineEnd(timeline) - END_MARGIN_SEC), 0));
    if (status === "recall" || status === "ended") this.play();
  }

  setIsRepeatingLine(isRepeatingLine: boolean): void {
    this.store.setState({ isRepeatingLine });
  }

  selectSubtitleMode(selectedSubtitleMode: SubtitleMode): void {
    this.store.setState({ selectedSubtitleMode, revealedCue: null });
  }

  private setStatus(status: PlaybackStatus): void {
    this.store.setState({ status });
    if (status !== "playing") this.recorder.saveChanges();
  }

  private stopPlayback(status: PlaybackStatus): void {
    // The driver reports a last position, which must not start a recall step or a repeat.
    this.store.setState({ status });
    this.driver.pause();
    this.recorder.saveChanges();
  }

  private movePosition(positionSec: number): void {
    this.recorder.recordPosition(positionSec, null);
    this.driver.seek(positionSec);
  }

  private checkVideoIsBundled(): void {
    const { episode } = this.store.getState();
    if (getVideoSource(episode) === null)
      this.handleError(`Video is not bundled: ${episode.video}`);
  }

  private handleReady(): void {
    const { episode, positionSec } = this.store.getState();
    if (positionSec > 0) this.driver.seek(positionSec);
    if (this.playsWhenReady) this.driver.play();
    else this.driver.pause();
    this.store.setState({
      timeline: getEpisodeTimeline(episode),
      status: this.playsWhenReady ? "playing" : "paused",
    });
  }

  private handlePosition(positionSec: number, segment: WatchedSegment | null): void {
    this.recorder.recordPosition(positionSec, segment);
    const { status, timeline, isRepeatingLine } = this.store.getState();
    if (status !== "playing" || timeline === null || segment === null) return;
    const repeatedCue = isRepeatingLine ? findFinishedCue(timeline, segment) : undefined;
    const pausesForRecall = this.options.isRecallOn && !this.isInBackground;
    if (repeatedCue !== undefined) {
      this.movePosition(getSpeechStart(repeatedCue));
    } else if (pausesForRecall && findRecallCue(timeline, segment) !== undefined) {
      this.stopPlayback("recall");
    }
  }

  private handleEnd(): void {
    const { isScreenOffListeningOn, isUnlocked } = this.options;
    const nextEpisode =
      this.isInBackground && isScreenOffListeningOn
        ? findNextEpisode(this.store.getState().episode.id, isUnlocked)
        : undefined;
    if (nextEpisode === undefined) this.stopPlayback("ended");
    else this.loadEpisode(nextEpisode);
  }

  /** Does not pause first: a paused player's service loses its foreground state on Android. */
  private loadEpisode(episode: Episode): void {
    this.recorder.saveChanges();
    this.playsWhenReady = true;
    this.store.setState(createPlaybackState(episode, this.recordsStore.getState()));
    this.driver.replaceSource(getVideoSource(episode));
    this.checkVideoIsBundled();
  }

  private handleError(error: unknown): void {
    appendErrorLog(error);
    this.stopPlayback("error");
  }
}
