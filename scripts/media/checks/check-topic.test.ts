import { beforeEach, expect, test } from "@jest/globals";
import { loadCourse } from "@/scripts/media/sources/course";
import { glossFileSchema } from "@/scripts/media/sources/glosses";
import { getLocation, parseSource, readSourceFile } from "@/scripts/media/sources/source-file";
import { topicScriptSchema } from "@/scripts/media/sources/topic-script";
import { checkTopic } from "./check-topic";

const loadedCourse = loadCourse();
const glossRows = parseSource("01.yaml", "- Jirafa = 기린", glossFileSchema).data;
let topic;
let dialogue;

beforeEach(() => {
  topic = readSourceFile("media/scripts/topics/01.yaml", topicScriptSchema).data;
  dialogue = topic.dialogues[0];
});

function expectProblem(source, message) {
  const course = { ...loadedCourse, topics: [topic], glosses: new Map([["01", glossRows]]) };
  expect(checkTopic(course, topic)).toContainEqual(
    expect.stringContaining(`${getLocation(source)}: ${message}`),
  );
}

test("an unknown scene is reported", () => {
  topic.scene = "moon";
  expectProblem(topic, "Unknown scene");
});

test("an unknown speaker is reported", () => {
  topic.mission.partner = "pedro";
  expectProblem(topic.mission, 'Unknown speaker "pedro"');
});

test("an unknown icon is reported", () => {
  dialogue.icon = "no-such-icon";
  expectProblem(dialogue, "Unknown icon");
});

test("brackets that match no expression are reported", () => {
  dialogue.lines[0].es = "Veo [una jirafa].";
  expectProblem(dialogue.lines[0], "The brackets in");
});

test("a dialogue without its featured expression is reported", () => {
  dialogue.lines.forEach((line) => (line.es = "Hola."));
  expectProblem(dialogue, "No line has the featured expression");
});

test("an answer that no line carries is reported", () => {
  dialogue.question.answerEs = "jirafa";
  expectProblem(dialogue.question, 'answerEs "jirafa" is in no line');
});

test("a fast variant with too many syllables is reported", () => {
  dialogue.fast.changes[1] = { es: "Hola. ".repeat(41), ko: "안녕." };
  expectProblem(dialogue.fast, "Expected 58 to 80 syllables");
});

test("a change to a line that does not exist is reported", () => {
  dialogue.fast.changes[9] = dialogue.lines[0];
  expectProblem(dialogue.lines[0], "The dialogue has no line 9");
});

test("a copied dialogue is reported", () => {
  dialogue.lines = topic.dialogues[1].lines;
  expectProblem(dialogue, "The dialogue shares");
});

test("a duplicate title is reported", () => {
  dialogue.titleKo = topic.dialogues[1].titleKo;
  expectProblem(dialogue, "Duplicate title");
});

test("a duplicate expression is reported", () => {
  topic.expressions[0].es = topic.expressions[1].es;
  expectProblem(topic.expressions[0], "Duplicate expression");
});

test("a duplicate recall prompt is reported", () => {
  topic.expressions[0].ko = topic.expressions[1].ko;
  expectProblem(topic.expressions[0], "Duplicate Korean recall prompt");
});

test("a mission whose longest choice is always correct is reported", () => {
  topic.mission.turns.forEach(({ reply }) => (reply.es += " Gracias.".repeat(10)));
  expectProblem(topic.mission, "The reply is the longest choice");
});

test("a mission without a register distractor is reported", () => {
  topic.mission.turns
    .flatMap((turn) => turn.distractors)
    .forEach((distractor) => (distractor.fault = "person"));
  expectProblem(topic.mission, "Expected 1 to 2 register distractors, counted 0");
});

test("a sentence without a gloss row is reported", () => {
  dialogue.lines[0].es = "Jirafa. ¿Elefante?";
  expectProblem(dialogue.lines[0], 'No gloss row for "¿Elefante?"');
});

test("an unused gloss row is reported", () => {
  expectProblem(glossRows[0], "Unused or repeated gloss row");
});
