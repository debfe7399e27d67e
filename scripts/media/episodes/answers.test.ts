import { expect, test } from "@jest/globals";
import {
  buildMediaSegment,
  buildQuestionPlan,
  buildSegmentCue,
} from "@/test/fixtures/media-segments";
import { chooseNote, findAnswer } from "./answers";
import { planStep } from "./plan";

test("an answer is spelled as in its cue", () => {
  const question = buildQuestionPlan({ answerEs: "un café" });
  expect(findAnswer(buildMediaSegment(), question).text).toBe("Un café");
});

test("an answer that no line contains is an error", () => {
  const question = buildQuestionPlan({ answerEs: "un jugo" });
  expect(() => findAnswer(buildMediaSegment(), question)).toThrow('contains "un jugo"');
});

test("a step with a question shows no note", () => {
  const plan = planStep("dialogue", { question: buildQuestionPlan(), notesKo: ["커피를 시켜요."] });
  expect(chooseNote(plan, buildMediaSegment())).toBeNull();
});

test("a note that quotes a hidden sentence is skipped", () => {
  const cue = buildSegmentCue("Hasta mañana.", 3000, { gap: { task: "substitute", startMs: 0 } });
  const plan = planStep("drill", { notesKo: ["hasta mañana처럼 말해요.", "hasta 뒤를 바꿔요."] });
  expect(chooseNote(plan, buildMediaSegment({ cues: [cue] }))).toBe("hasta 뒤를 바꿔요.");
});

test("a note that names a masked verb form is skipped", () => {
  const cue = buildSegmentCue("Yo tengo hambre.", 3000, { gap: { task: "conjugate", startMs: 0 } });
  cue.words[1].isPattern = true;
  const plan = planStep("drill", { notesKo: ["yo는 tengo예요."] });
  expect(chooseNote(plan, buildMediaSegment({ cues: [cue] }))).toBeNull();
});

test("a note may quote a sentence that the learner only repeats", () => {
  const cue = buildSegmentCue("Hasta luego.", 3000, { gap: { task: "repeat", startMs: 0 } });
  const plan = planStep("drill", { notesKo: ["hasta luego는 작별 인사예요."] });
  expect(chooseNote(plan, buildMediaSegment({ cues: [cue] }))).toBe("hasta luego는 작별 인사예요.");
});
