type Status = { didJustFinish: boolean; error: string | null };

/** Like the native player, it stays at the end of a finished clip and throws after release. */
class FakeAudioPlayer {
  source: string | null = null;
  playing = false;
  currentTime = 0;
  isReleased = false;
  listeners: ((status: Status) => void)[] = [];

  constructor(readonly options: unknown) {}

  addListener(_eventName: string, listener: (status: Status) => void) {
    this.listeners.push(listener);
  }

  replace(source: string) {
    this.assertNotReleased();
    this.source = source;
    this.playing = false;
    this.currentTime = 0;
  }

  play() {
    this.assertNotReleased();
    this.playing = true;
    fakeAudio.playbacks.push({ path: this.source, startSec: this.currentTime });
    this.currentTime += 0.1;
  }

  pause() {
    this.assertNotReleased();
    this.playing = false;
  }

  release() {
    this.playing = false;
    this.isReleased = true;
  }

  assertNotReleased() {
    if (this.isReleased) throw new Error("The audio player was used after release");
  }
}

function endCurrentClip(status: Status) {
  const player = fakeAudio.players.find(({ playing }) => playing);
  if (player === undefined) throw new Error("No clip is playing");
  player.playing = false;
  player.listeners.forEach((listener) => listener(status));
}

/** Inspects and drives the fake. Call `finishClip` and `failClip` inside `act`. */
export const fakeAudio = {
  players: [] as FakeAudioPlayer[],
  playbacks: [] as { path: string | null; startSec: number }[],
  audioMode: null as unknown,
  getPlayedPaths: () => fakeAudio.playbacks.map(({ path }) => path),
  getPlayingPaths: () =>
    fakeAudio.players.filter(({ playing }) => playing).map(({ source }) => source),
  finishClip: () => endCurrentClip({ didJustFinish: true, error: null }),
  failClip: () => endCurrentClip({ didJustFinish: false, error: "Source error" }),
};

export function resetFakeAudio() {
  Object.assign(fakeAudio, { players: [], playbacks: [], audioMode: null });
}

export function createAudioPlayer(_source: null, options: unknown) {
  const player = new FakeAudioPlayer(options);
  fakeAudio.players.push(player);
  return player;
}

export async function setAudioModeAsync(audioMode: unknown) {
  fakeAudio.audioMode = audioMode;
}
