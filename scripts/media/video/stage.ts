import {
  type Appearance,
  createSvg,
  drawBackgroundScene,
  drawCharacter,
  drawFill,
  type Placement,
} from "@/scripts/media/pictures/art";
import { drawCircle } from "@/scripts/media/pictures/shapes";
import { VIDEO_HEIGHT, VIDEO_WIDTH } from "./format";

/** The part of a media segment's picture that does not move, and where its characters stand. */
export type Stage = {
  backgroundMarkup: string;
  characters: { id: string; placement: Placement }[];
};

const BACKDROP_COLORS = {
  repeat: { fill: "#FFE9B0", disc: "#FFD36E" },
  substitute: { fill: "#C9F0E6", disc: "#94DECD" },
  recall: { fill: "#FFDCEA", disc: "#FFB3D1" },
  localReply: { fill: "#D5EDFA", disc: "#A3D7F2" },
  conjugate: { fill: "#E6DDFA", disc: "#C8B6F2" },
  contrast: { fill: "#E1F2C8", disc: "#BFE293" },
};

type DrillTask = keyof typeof BACKDROP_COLORS;

const PAIR_PLACEMENTS: Placement[] = [
  { centerX: 165, top: 37, scale: 0.75, isMirrored: false },
  { centerX: 475, top: 37, scale: 0.75, isMirrored: true },
];
const SOLO_PLACEMENTS: Placement[] = [{ centerX: 320, top: 8, scale: 0.82, isMirrored: false }];

function placeCharacters(characterIds: string[]): Stage["characters"] {
  const placements = characterIds.length === 1 ? SOLO_PLACEMENTS : PAIR_PLACEMENTS;
  return characterIds.map((id, index) => ({ id, placement: placements[index] }));
}

export function createSceneStage(sceneId: string, characterIds: string[]): Stage {
  return {
    backgroundMarkup: drawBackgroundScene(sceneId),
    characters: placeCharacters(characterIds),
  };
}

/** Returns a plain stage in the colour of `task`, with a disc behind each character. */
export function createDrillStage(task: DrillTask, characterIds: string[]): Stage {
  const { fill, disc } = BACKDROP_COLORS[task];
  const characters = placeCharacters(characterIds);
  const radius = characters.length === 1 ? 196 : 146;
  const discs = characters.map(({ placement }) =>
    drawCircle({ x: placement.centerX, y: 236, radius }, disc),
  );
  return { backgroundMarkup: drawFill(fill) + discs.join(""), characters };
}

/** `appearances` has one entry per character of `stage`. */
export function drawStage(stage: Stage, appearances: Appearance[]): string {
  const characters = stage.characters.map(({ id, placement }, index) =>
    drawCharacter(id, appearances[index], placement),
  );
  return stage.backgroundMarkup + characters.join("");
}

/** Returns one video frame as an SVG document. */
export function drawFrame(stage: Stage, appearances: Appearance[]): string {
  return createSvg(drawStage(stage, appearances), { width: VIDEO_WIDTH, height: VIDEO_HEIGHT });
}
