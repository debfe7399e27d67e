import {
  type Appearance,
  type Mouth,
  NEUTRAL_APPEARANCE,
  type Pose,
} from "@/scripts/media/pictures/art";
import { containsPhrase, splitSentences, splitWords } from "@/scripts/media/sources/spanish-text";
import type { PhoneTiming } from "@/scripts/media/speech/speech";
import { convertFramesToSec, convertSecToFrames } from "./format";
import type { Layout, PlacedLine } from "./layout";

const PHRASES_BY_POSE: [Pose, string[]][] = [
  [
    "wave",
    [
      "hola",
      "adiós",
      "buenos días",
      "buenas tardes",
      "buenas noches",
      "hasta luego",
      "hasta mañana",
      "hasta pronto",
      "bienvenida",
      "bienvenido",
      "buen viaje",
      "le vaya bien",
      "oiga",
    ],
  ],
  [
    "chest",
    [
      "gracias",
      "qué amable",
      "perdón",
      "disculpe",
      "disculpa",
      "lo siento",
      "mucho gusto",
      "me llamo",
      "soy",
      "me gusta",
      "me encanta",
      "me duele",
      "pena",
      "extrañar",
      "perdí",
    ],
  ],
  ["explain", ["aquí", "allá", "ahí", "mire", "mira", "siga", "tenga", "pesos", "te traje"]],
];

const MIN_GESTURE_FRAMES = convertSecToFrames(1.2);
const BLINK_INTERVALS_SEC = [3.2, 4.8, 3.7, 4.3];

const OPEN_PHONES = ["a", "e", "o"];
const LABIAL_PHONES = ["b", "bh", "f", "m", "p", "v"];

/** Returns the gesture that suits `sentence`. */
export function choosePose(sentence: string): Pose {
  const match = PHRASES_BY_POSE.find(([, phrases]) =>
    phrases.some((phrase) => containsPhrase(sentence, phrase)),
  );
  return match?.[0] ?? (sentence.includes("?") ? "explain" : "rest");
}

/** Returns the mouth for the phone in the middle of the frame `frameIndex` of a line. */
export function chooseMouth(phones: PhoneTiming[], frameIndex: number): Mouth {
  const timeSec = convertFramesToSec(frameIndex + 0.5);
  const phone = phones.find(({ startSec, endSec }) => startSec <= timeSec && timeSec < endSec);
  if (phone === undefined || LABIAL_PHONES.includes(phone.symbol)) {
    return "closed";
  }
  return OPEN_PHONES.includes(phone.symbol) ? "open" : "half";
}

/** Applies the gesture of the first sentence of `line` that has one, until the line ends. */
function applyGesture(frames: Appearance[], line: PlacedLine): void {
  const sentences = splitSentences(line.request.text);
  const sentenceIndex = sentences.findIndex((sentence) => choosePose(sentence) !== "rest");
  if (sentenceIndex === -1) {
    return;
  }
  const pose = choosePose(sentences[sentenceIndex]);
  const wordIndex = sentences.slice(0, sentenceIndex).flatMap(splitWords).length;
  const startFrame =
    line.startFrame + convertSecToFrames(line.speech.words[wordIndex].startSec) - 1;
  const endFrame = Math.max(line.endFrame + 2, startFrame + MIN_GESTURE_FRAMES);
  for (const frame of frames.slice(startFrame, endFrame)) {
    frame.pose = pose;
  }
}

/** `phase` shifts the blinks, so that two characters do not blink together. */
function applyBlinks(frames: Appearance[], phase: number): void {
  let frameIndex = convertSecToFrames(1.2 + 1.5 * phase);
  for (let blinkIndex = phase; frameIndex < frames.length; blinkIndex++) {
    frames[frameIndex].eyes = "closed";
    frameIndex += convertSecToFrames(BLINK_INTERVALS_SEC[blinkIndex % BLINK_INTERVALS_SEC.length]);
  }
}

/** Returns the appearance of the character `characterId` in each frame of `layout`. */
export function animateCharacter(
  layout: Layout,
  characterId: string,
  blinkPhase: number,
): Appearance[] {
  const frames = Array.from({ length: layout.frameCount }, () => ({ ...NEUTRAL_APPEARANCE }));
  for (const line of layout.lines.filter(({ request }) => request.voice.id === characterId)) {
    // An open hand tells the learner that it is their turn to speak.
    for (const frame of frames.slice(line.gapStartFrame, line.startFrame)) {
      frame.pose = "explain";
    }
    applyGesture(frames, line);
    for (const [index, frame] of frames.slice(line.startFrame, line.endFrame).entries()) {
      frame.mouth = chooseMouth(line.speech.phones, index);
    }
  }
  applyBlinks(frames, blinkPhase);
  return frames;
}
