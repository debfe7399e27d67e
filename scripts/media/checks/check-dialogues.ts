import { type Course, getFastLines, listTaughtTopics } from "@/scripts/media/sources/course";
import { getFeaturedIndex, matchExpressions } from "@/scripts/media/sources/expressions";
import { containsPhrase, countSyllables } from "@/scripts/media/sources/spanish-text";
import type {
  DialogueScript,
  ExpressionScript,
  QuestionScript,
  SpokenLine,
  TopicScript,
} from "@/scripts/media/sources/topic-script";
import { checkIcon } from "./check-art";
import { catchProblem, checkCondition } from "./problems";

const MIN_SYLLABLE_COUNT = 58;
const MAX_SYLLABLE_COUNT = 80;

/** A dialogue or its fast variant. `source` gives the location of problems. */
type Variant = { source: object; lines: SpokenLine[]; questions: QuestionScript[] };

function checkExpressionUse(
  course: Course,
  topic: TopicScript,
  { source, lines }: Variant,
  featured: ExpressionScript,
): string[] {
  const taughtCourse = { topics: listTaughtTopics(course, topic) };
  const bracketProblems = lines.flatMap((line) =>
    catchProblem(() => matchExpressions(taughtCourse, line)),
  );
  if (bracketProblems.length > 0) {
    return bracketProblems;
  }
  const matches = lines.flatMap((line) => matchExpressions(taughtCourse, line));
  return checkCondition(
    matches.some((match) => match.expression === featured),
    source,
    `No line has the featured expression, with its brackets: ${featured.es}`,
  );
}

function checkVariant({ source, lines, questions }: Variant): string[] {
  const syllableCount = countSyllables(lines.map((line) => line.es).join(" "));
  return [
    ...checkCondition(
      syllableCount >= MIN_SYLLABLE_COUNT && syllableCount <= MAX_SYLLABLE_COUNT,
      source,
      `Expected ${MIN_SYLLABLE_COUNT} to ${MAX_SYLLABLE_COUNT} syllables, counted ${syllableCount}`,
    ),
    ...questions.flatMap((question) =>
      checkCondition(
        lines.some((line) => containsPhrase(line.es, question.answerEs)),
        question,
        `answerEs "${question.answerEs}" is in no line`,
      ),
    ),
  ];
}

function checkReferences(dialogue: DialogueScript): string[] {
  const { cast, lines, fast } = dialogue;
  return [
    ...checkIcon(dialogue),
    ...checkCondition(cast[0] !== cast[1], cast, "Expected two different characters"),
    ...lines.flatMap((line) =>
      checkCondition(
        cast.includes(line.speaker),
        line,
        `Speaker "${line.speaker}" is not in the dialogue's cast`,
      ),
    ),
    ...Object.entries(fast.changes).flatMap(([lineNumber, change]) =>
      checkCondition(
        Number(lineNumber) - 1 in lines,
        change,
        `The dialogue has no line ${lineNumber}`,
      ),
    ),
  ];
}

export function checkDialogues(course: Course, topic: TopicScript): string[] {
  return topic.dialogues.flatMap((dialogue, dialogueIndex) => {
    const featured = topic.expressions[getFeaturedIndex(topic, dialogueIndex)];
    const variants = [
      { source: dialogue, lines: dialogue.lines, questions: [dialogue.question] },
      { source: dialogue.fast, lines: getFastLines(dialogue), questions: dialogue.fast.questions },
    ];
    return [
      ...checkReferences(dialogue),
      ...variants.flatMap(checkVariant),
      ...variants.flatMap((variant) => checkExpressionUse(course, topic, variant, featured)),
    ];
  });
}
