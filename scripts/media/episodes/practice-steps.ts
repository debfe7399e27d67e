import { getUnitIndex, type OutlinedCourse } from "@/scripts/media/sources/outline";
import type { TopicScript } from "@/scripts/media/sources/topic-script";
import { getSoundSegmentId, getVerbSegmentId } from "@/scripts/media/video/media-segment";
import type { VerbId } from "@/src/lib/schemas/content";
import { planStep, type StepPlan } from "./plan";

function selectByRotation<Item>(items: Item[], topic: TopicScript): Item {
  return items[(topic.id - 1) % items.length];
}

function getUnitVerbId({ outline }: OutlinedCourse, topic: TopicScript): VerbId {
  return selectByRotation(outline.units[getUnitIndex(outline, topic.id)].verbIds, topic);
}

function planVerbDrill(course: OutlinedCourse, verbId: VerbId): StepPlan {
  const notesKo = course.verbs
    .filter(({ id }) => id === verbId)
    .flatMap(({ id, meaningKo, noteKo }) => {
      const firstSentence = noteKo.split(/(?<=\.) /)[0];
      return [noteKo, firstSentence, ""].map((note) => `${id}: ${meaningKo}. ${note}`.trim());
    });
  return planStep(getVerbSegmentId(verbId), { notesKo });
}

/** Plans the drill of one of the verbs that the unit of `topic` teaches. */
export function planUnitVerbDrill(course: OutlinedCourse, topic: TopicScript): StepPlan {
  return planVerbDrill(course, getUnitVerbId(course, topic));
}

/** Plans the drill of another verb, of the unit of `topic` or of an earlier unit. */
export function planOtherVerbDrill(course: OutlinedCourse, topic: TopicScript): StepPlan {
  const { outline } = course;
  const verbIds = outline.units
    .slice(0, getUnitIndex(outline, topic.id) + 1)
    .flatMap((unit) => unit.verbIds)
    .filter((verbId) => verbId !== getUnitVerbId(course, topic));
  return planVerbDrill(course, selectByRotation(verbIds, topic));
}

export function planSoundDrill(course: OutlinedCourse, topic: TopicScript): StepPlan {
  const { id, noteKo } = selectByRotation(course.labSets, topic);
  return planStep(getSoundSegmentId(id), { notesKo: [noteKo] });
}
