import type { TopicScript } from "@/scripts/media/sources/topic-script";
import { drawCharacter, drawFill, drawScene, PALETTE, STAGE_HEIGHT, STAGE_WIDTH } from "./art";
import { drawBadge, drawCircle, drawSceneCard, drawSceneCrop } from "./shapes";

const LISTEN_COLORS = [PALETTE.pink, PALETTE.violet, PALETTE.cream];

/** The topic's local presents the scene on a board. */
export function drawLearnThumbnail(topic: TopicScript): string {
  return (
    drawFill(PALETTE.yellow) +
    drawSceneCard(topic.scene, [214, 40, 392, 250], 0) +
    drawCharacter(
      topic.localReplies.speaker,
      { pose: "explain", mouth: "half", eyes: "open" },
      { centerX: 120, top: -4, scale: 0.95, isMirrored: false },
    ) +
    drawBadge("lightbulb-on", { x: 560, y: 78, radius: 56 }, PALETTE.pink)
  );
}

/** Two cards of the scene change places. */
export function drawSubstituteThumbnail(topic: TopicScript): string {
  return (
    drawFill(PALETTE.violet) +
    `<rect x="96" y="44" width="330" height="240" rx="20" fill="${PALETTE.cream}" transform="rotate(8 260 164)"/>` +
    drawSceneCard(topic.scene, [50, 60, 350, 236], -6) +
    drawCharacter(
      topic.dialogues[3 + (topic.id % 2)].cast[0],
      { pose: "chest", mouth: "open", eyes: "open" },
      { centerX: 526, top: 0, scale: 1, isMirrored: true },
    ) +
    drawBadge("swap-horizontal-bold", { x: 84, y: 280, radius: 56 }, PALETTE.orange)
  );
}

/** A character listens with closed eyes between sound waves. */
export function drawListenThumbnail(topic: TopicScript): string {
  const waves = "M132 116q-36 74 0 148M78 84q-54 106 0 212M508 116q36 74 0 148M562 84q54 106 0 212";
  return (
    drawScene(topic.scene) +
    drawFill(PALETTE.ink, 0.22) +
    drawCircle({ x: 320, y: 200, radius: 170 }, PALETTE.white) +
    drawCircle({ x: 320, y: 200, radius: 158 }, LISTEN_COLORS[topic.id % LISTEN_COLORS.length]) +
    `<path d="${waves}" fill="none" stroke="${PALETTE.white}" stroke-width="20" stroke-linecap="round"/>` +
    drawCharacter(
      topic.dialogues[4].cast[1],
      { pose: "rest", mouth: "closed", eyes: "closed" },
      { centerX: 320, top: 26, scale: 1.15, isMirrored: false },
    ) +
    drawBadge("headphones", { x: 178, y: 284, radius: 54 }, PALETTE.blue)
  );
}

/** One strip per scene of the unit, behind a trophy. */
export function drawUnitReviewThumbnail(topics: TopicScript[]): string {
  const stripWidth = STAGE_WIDTH / topics.length;
  const strips = topics.map(({ scene }, index) =>
    drawSceneCrop(scene, [index * (stripWidth + 1.6), 0, stripWidth - 6.4, STAGE_HEIGHT]),
  );
  return (
    drawFill(PALETTE.white) +
    strips.join("") +
    drawBadge("trophy", { x: 320, y: 180, radius: 104 }, PALETTE.pink)
  );
}

/** Postcards of the first scenes of the day, around the rehearsal's icon. */
export function drawRehearsalThumbnail(topics: TopicScript[], icon: string): string {
  return (
    drawFill(PALETTE.blue) +
    drawSceneCard(topics[0].scene, [28, 24, 250, 146], -6) +
    drawSceneCard(topics[1].scene, [362, 22, 250, 146], 5) +
    drawSceneCard(topics[2].scene, [38, 196, 250, 146], 4) +
    drawSceneCard(topics[3].scene, [356, 194, 250, 146], -5) +
    drawBadge(icon, { x: 320, y: 180, radius: 100 }, PALETTE.red)
  );
}
