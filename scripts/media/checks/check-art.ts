import { existsSync } from "node:fs";
import { getCharacterPath, getScenePath, readArt } from "@/scripts/media/pictures/art-files";
import { findIconPath } from "@/scripts/media/pictures/shapes";
import type { Course } from "@/scripts/media/sources/course";
import { formatSourceMessage } from "@/scripts/media/sources/source-file";
import type { TopicScript } from "@/scripts/media/sources/topic-script";
import { catchProblem, checkCondition } from "./problems";

export function checkIcon(source: { icon: string }): string[] {
  return checkCondition(
    findIconPath(source.icon) !== undefined,
    source,
    `Unknown icon "${source.icon}"`,
  );
}

export function checkScene(topic: TopicScript): string[] {
  const scenePath = getScenePath(topic.scene);
  return existsSync(scenePath)
    ? catchProblem(() => readArt(scenePath))
    : [formatSourceMessage(topic, `Unknown scene: no ${scenePath}`)];
}

export function checkCharacters({ cast }: Course): string[] {
  return cast.flatMap(({ id }) => catchProblem(() => readArt(getCharacterPath(id))));
}
