import path from "node:path";
import { z } from "zod";
import { hashJson } from "@/scripts/lib/hash";
import { runTool } from "@/scripts/lib/run-tool";
import { type Output, updateOutputs } from "@/scripts/lib/update-outputs";
import { PICTURE_DIRECTORY } from "@/scripts/media/directories";
import type { NumberedPlan } from "@/scripts/media/episodes/plan-course";
import type { Course } from "@/scripts/media/sources/course";
import type { TopicScript } from "@/scripts/media/sources/topic-script";
import { createSceneStage, drawStage } from "@/scripts/media/video/stage";
import {
  createSvg,
  drawCharacter,
  drawFill,
  NEUTRAL_APPEARANCE,
  rasterizeSvg,
  type Size,
} from "./art";
import { getAvatarPath, getCoverPath, getThumbnailPath } from "./picture-paths";

type PictureFormat = Size & { quality: number };

const THUMBNAIL_FORMAT = { width: 360, height: 204, quality: 55 };
const COVER_FORMAT = { width: 960, height: 540, quality: 80 };
const AVATAR_FORMAT = { width: 240, height: 240, quality: 85 };
const AVATAR_COLORS = ["#FFD9E8", "#C4E9F7", "#FFE29A", "#BDEBDD", "#DDD1F7"];

function drawCover(topic: TopicScript): string {
  const { cast } = topic.dialogues[(topic.id - 1) % topic.dialogues.length];
  return drawStage(createSceneStage(topic.scene, cast), [
    { pose: topic.id % 2 === 0 ? "explain" : "wave", mouth: "half", eyes: "open" },
    { pose: topic.id % 3 === 0 ? "chest" : "rest", mouth: "closed", eyes: "open" },
  ]);
}

function drawAvatar(characterId: string, index: number): string {
  const placement = { centerX: 316, top: -12, scale: 1.36, isMirrored: false };
  return (
    drawFill(AVATAR_COLORS[index % AVATAR_COLORS.length]) +
    drawCharacter(characterId, NEUTRAL_APPEARANCE, placement)
  );
}

async function encodeWebp(svg: string, format: PictureFormat, filePath: string): Promise<null> {
  const args = [
    ...["-v", "error", "-y", "-f", "rawvideo", "-pixel_format", "rgba"],
    ...["-video_size", `${format.width}x${format.height}`, "-i", "-"],
    ...["-c:v", "libwebp", "-compression_level", "6", "-quality", String(format.quality), filePath],
  ];
  await runTool("ffmpeg", args, { input: await rasterizeSvg(svg) });
  return null;
}

function createOutput(picturePath: string, markup: string, format: PictureFormat): Output<null> {
  const svg = createSvg(markup, format);
  return {
    fileName: path.basename(picturePath),
    hash: hashJson([svg, format]),
    build: (filePath) => encodeWebp(svg, format, filePath),
  };
}

/** Encodes the thumbnails, covers and avatars whose drawing changed. */
export async function encodePictures(
  course: Course,
  plans: NumberedPlan[],
  workerCount: number,
): Promise<void> {
  const outputs = [
    ...plans.map((plan) =>
      createOutput(getThumbnailPath(plan.id), plan.drawThumbnail(), THUMBNAIL_FORMAT),
    ),
    ...course.topics.map((topic) =>
      createOutput(getCoverPath(topic.id), drawCover(topic), COVER_FORMAT),
    ),
    ...course.cast.map(({ id }, index) =>
      createOutput(getAvatarPath(id), drawAvatar(id, index), AVATAR_FORMAT),
    ),
  ];
  await updateOutputs(
    { directory: PICTURE_DIRECTORY, extension: ".webp", outputs, resultSchema: z.null() },
    workerCount,
  );
}
