import type { TopicScript } from "@/scripts/media/sources/topic-script";
import {
  drawBackgroundScene,
  drawCharacter,
  PALETTE,
  type Placement,
  type Pose,
  STAGE_WIDTH,
} from "./art";
import { type Circle, drawIcon, drawSpeechBubble, zoomMarkup } from "./shapes";

type Framing = {
  zoom: number;
  focusX: number;
  /** Back to front. The last character is the one who speaks. */
  characters: (Placement & { castIndex: number; pose: Pose })[];
  bubble: Circle & { tailAngleDeg: number };
  color: string;
};

/** One framing per dialogue of a topic, so that neighbouring rows differ in layout and colour. */
const SHORT_FRAMINGS: Framing[] = [
  {
    zoom: 1,
    focusX: 320,
    characters: [
      { castIndex: 1, pose: "rest", centerX: 536, top: 34, scale: 1, isMirrored: true },
      { castIndex: 0, pose: "wave", centerX: 104, top: 34, scale: 1, isMirrored: false },
    ],
    bubble: { x: 324, y: 128, radius: 92, tailAngleDeg: 150 },
    color: PALETTE.pink,
  },
  {
    zoom: 1.7,
    focusX: 640,
    characters: [
      { castIndex: 0, pose: "rest", centerX: 170, top: -34, scale: 1.5, isMirrored: false },
    ],
    bubble: { x: 474, y: 164, radius: 112, tailAngleDeg: 162 },
    color: PALETTE.blue,
  },
  {
    zoom: 1.4,
    focusX: 0,
    characters: [
      { castIndex: 1, pose: "wave", centerX: 490, top: -14, scale: 1.12, isMirrored: true },
    ],
    bubble: { x: 160, y: 150, radius: 108, tailAngleDeg: 10 },
    color: PALETTE.orange,
  },
  {
    zoom: 1.25,
    focusX: 320,
    characters: [
      { castIndex: 1, pose: "rest", centerX: 96, top: 6, scale: 0.95, isMirrored: false },
      { castIndex: 0, pose: "chest", centerX: 256, top: 24, scale: 1, isMirrored: false },
    ],
    bubble: { x: 512, y: 132, radius: 98, tailAngleDeg: 156 },
    color: PALETTE.teal,
  },
  {
    zoom: 1.9,
    focusX: 320,
    characters: [
      { castIndex: 0, pose: "rest", centerX: 556, top: 30, scale: 1.15, isMirrored: true },
      { castIndex: 1, pose: "rest", centerX: 372, top: 14, scale: 1.2, isMirrored: true },
    ],
    bubble: { x: 126, y: 208, radius: 98, tailAngleDeg: 0 },
    color: "#7651CF",
  },
];

const SPEED_COLORS = [PALETTE.ink, "#A60F55", "#1D3C96", "#086B66", "#55339E"];
const SPEED_LINES = "M400 52H560M590 52H612M356 308H420M450 308H590";

export function drawShortThumbnail(topic: TopicScript, dialogueIndex: number): string {
  const { cast, icon } = topic.dialogues[dialogueIndex];
  const { zoom, focusX, characters, bubble, color } = SHORT_FRAMINGS[dialogueIndex];
  const characterMarkup = characters.map(({ castIndex, pose, ...placement }, index) => {
    const mouth = index === characters.length - 1 ? "open" : "closed";
    return drawCharacter(cast[castIndex], { pose, mouth, eyes: "open" }, placement);
  });
  return (
    zoomMarkup(drawBackgroundScene(topic.scene), zoom, focusX) +
    characterMarkup.join("") +
    drawSpeechBubble(icon, bubble, color)
  );
}

/** Draws one speaker beside a dark, slanted panel with speed lines. The sides alternate. */
export function drawSpeedThumbnail(topic: TopicScript, dialogueIndex: number): string {
  const { cast, icon } = topic.dialogues[dialogueIndex];
  const isPanelLeft = (topic.id + dialogueIndex) % 2 === 0;
  const panel = isPanelLeft ? "M-20-20H372L276 380H-20Z" : "M364-20H660V380H268Z";
  const panelContent =
    `<path d="${SPEED_LINES}" stroke="${PALETTE.yellow}" stroke-width="16" stroke-linecap="round"/>` +
    drawIcon(icon, { x: 480, y: 180, radius: 98 }, PALETTE.white);
  return (
    zoomMarkup(drawBackgroundScene(topic.scene), 1.3, (dialogueIndex * STAGE_WIDTH) / 4) +
    drawCharacter(
      cast[isPanelLeft ? 1 : 0],
      { pose: "rest", mouth: "open", eyes: "open" },
      { centerX: isPanelLeft ? 490 : 160, top: -16, scale: 1.3, isMirrored: isPanelLeft },
    ) +
    `<path d="${panel}" fill="${SPEED_COLORS[dialogueIndex]}" stroke="${PALETTE.yellow}" stroke-width="12"/>` +
    `<g transform="translate(${isPanelLeft ? -328 : 0} 0)">${panelContent}</g>`
  );
}
