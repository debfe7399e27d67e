// Workarounds for the web builds of the app's libraries. None of them applies to a phone.
import { AccessibilityInfo, Animated } from "react-native";
import { Svg } from "react-native-svg";

const HANDLED_PLAY_ERROR_NAMES = [
  "AbortError", // Playback was paused or replaced while it was starting.
  "NotAllowedError", // The page has had no tap yet, so the video stays paused.
  "NotSupportedError", // The element's error event reports the same failure to the app.
];

/** expo-audio and expo-video discard the promise of `play()`, so its rejection is unhandled. */
function handlePlayRejections(): void {
  // eslint-disable-next-line @typescript-eslint/unbound-method -- called with `this` below
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function playMedia(): Promise<void> {
    return play.call(this).catch((error: DOMException) => {
      if (!HANDLED_PLAY_ERROR_NAMES.includes(error.name)) throw error;
    });
  };
}

/** react-native-web has no native animation driver, and warns when one is requested. */
function disableNativeDriver(): void {
  const { spring, timing } = Animated;
  Object.assign(Animated, {
    spring: (value, config) => spring(value, { ...config, useNativeDriver: false }),
    timing: (value, config) => timing(value, { ...config, useNativeDriver: false }),
  } satisfies Partial<typeof Animated>);
}

/** Animated sets the Android prop `collapsable`, which react-native-svg would pass to the DOM. */
function omitCollapsableProp(): void {
  Object.assign(Svg.prototype, {
    prepareProps: (props: object) => ({ ...props, collapsable: undefined }),
  });
}

/** react-native-web always reports a screen reader. Report one only with `?screenReader=on`. */
function overrideScreenReaderState(): void {
  const isEnabled = new URLSearchParams(window.location.search).get("screenReader") === "on";
  AccessibilityInfo.isScreenReaderEnabled = (): Promise<boolean> => Promise.resolve(isEnabled);
}

/** The page confines the app to a phone's width, but react-native-web reports the window's. */
function overrideWindowWidth(): void {
  Object.defineProperty(window.visualViewport, "width", { get: () => document.body.clientWidth });
  window.visualViewport?.dispatchEvent(new Event("resize"));
}

export function installBrowserShims(): void {
  handlePlayRejections();
  disableNativeDriver();
  omitCollapsableProp();
  overrideScreenReaderState();
  overrideWindowWidth();
}
