import { jest } from "@jest/globals";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { fakeVideo } from "@/test/fakes/fake-expo-video";
import { advanceTime, launchApp } from "./app";
import { REVEAL_LABEL } from "./labels";
import { pressControl, queryAllControls } from "./queries";

const STEP_MS = 100;

/** Plays until `positionSec`, or until playback stops. React renders once, at the end. */
export async function playUntil(positionSec: number) {
  await advanceTime(1);
  const player = fakeVideo.getPlayer();
  const { source } = player;
  act(() => {
    while (player.playing && player.source === source && player.currentTime < positionSec) {
      jest.advanceTimersByTime(STEP_MS);
    }
  });
  await advanceTime(0);
}

/** Watches the open episode to its end, revealing the answer of each recall step. */
export async function watchToEnd() {
  await playUntil(Infinity);
  while (queryAllControls(REVEAL_LABEL).length > 0) {
    await pressControl(REVEAL_LABEL);
    await playUntil(Infinity);
  }
}

/** Taps the seek bar at `positionSec`, which the bar rounds to a whole second. */
export async function seekTo(positionSec: number) {
  const seekBar = screen.getByLabelText("재생 위치");
  const width = seekBar.props["aria-valuemax"];
  const touch = { nativeEvent: { locationX: positionSec, pageX: positionSec } };
  fireEvent(seekBar, "layout", { nativeEvent: { layout: { width } } });
  fireEvent(seekBar, "responderGrant", touch);
  fireEvent(seekBar, "responderRelease", touch);
  await advanceTime(0);
}

/** Launches the app on the Player and waits until the video is ready. */
export async function openPlayer(episodeId: string, options?: Parameters<typeof launchApp>[1]) {
  const app = await launchApp(`/player/${episodeId}`, options);
  await advanceTime(1);
  return app;
}
