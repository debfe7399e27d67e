import { expect, test, type Page } from "@playwright/test";
import { getButton, pressAfterGuard, pressButton } from "@/dev/chromium/controls";
import { openApp } from "@/dev/chromium/open-app";
import { catalog } from "@/src/lib/data/catalog";
import { buildLabQuestions } from "@/src/lib/rules/lab-questions";
import type { Question } from "@/src/lib/rules/quiz";
import { buildVerbQuestions } from "@/src/lib/rules/verb-questions";
import type { MissionTurn } from "@/src/lib/schemas/content";
import { buildQuizAttempt } from "@/test/fixtures/records";
import { captureState } from "./capture";

/** Makes `Math.random` return `value` in the page, and returns the same source for this process. */
async function fixRandomSource(page: Page, value: number): Promise<() => number> {
  await page.evaluate((fixedValue) => {
    Math.random = () => fixedValue;
  }, value);
  return () => value;
}

async function selectChoice(
  page: Page,
  question: Question<unknown>,
  isCorrect: boolean,
): Promise<void> {
  const { choices, correctIndex } = question;
  const choiceIndex = isCorrect ? correctIndex : (correctIndex + 1) % choices.length;
  await pressAfterGuard(page.getByText("ABCD"[choiceIndex], { exact: true }));
}

async function showNextQuestion(page: Page): Promise<void> {
  await pressAfterGuard(getButton(page, /^(다음 문제|대화 이어 가기|결과 보기)$/));
}

function countCharacters({ es, intentKo, choices }: MissionTurn): number {
  return [es, intentKo, ...choices].join("").length;
}

test("lab and reading guide", async ({ page }) => {
  await openApp(page, "/lab", { records: { labStats: { bestScore: 8, practiceCount: 5 } } });
  await captureState(page, "lab-all");
  await pressButton(page, "숫자");
  await getButton(page, "setecientos 멕시코 발음 듣기").scrollIntoViewIfNeeded();
  await captureState(page, "lab-numbers");
  await pressButton(page, /^전체/);
  await pressButton(page, "스페인어 읽는 법");
  await captureState(page, "lab-guide");
});

test("lab contrasts", async ({ page }) => {
  await openApp(page, "/lab");
  await pressButton(page, "그 외");
  await captureState(page, "lab-other-sounds");
});

test("lab quiz", async ({ page }) => {
  await openApp(page, "/lab", { records: { labStats: { bestScore: 6, practiceCount: 4 } } });
  const random = await fixRandomSource(page, 0.5);
  const questions = buildLabQuestions(
    catalog.pronWords.getAll(),
    catalog.contrastSets.getAll(),
    random,
  );
  const numberQuestion = questions.find(({ prompt }) => prompt.target.contrast === "number");
  const positionQuestion = questions.find(({ prompt }) => prompt.kind === "position");
  const syllableQuestion = questions.find(({ prompt }) => prompt.kind === "syllable");
  await pressButton(page, "퀴즈 시작하기");
  for (const question of questions) {
    if (question === numberQuestion) await captureState(page, "lab-quiz-question");
    await selectChoice(
      page,
      question,
      question !== numberQuestion && question !== syllableQuestion,
    );
    if (question === numberQuestion) await captureState(page, "lab-quiz-incorrect");
    if (question === positionQuestion) await captureState(page, "lab-quiz-position");
    if (question === syllableQuestion) await captureState(page, "lab-quiz-syllable");
    await showNextQuestion(page);
  }
  await captureState(page, "lab-quiz-result");
});

test("verb practice", async ({ page }) => {
  await openApp(page, "/verbs?verb=querer");
  const mask = getButton(page, /눌러서 확인$/);
  await pressAfterGuard(mask);
  await captureState(page, "verbs-revealed");
  await pressAfterGuard(getButton(page, "놓쳤어요"));
  await pressAfterGuard(getButton(page, /^nosotros 빈칸/));
  await captureState(page, "verbs-missed");
  await pressAfterGuard(getButton(page, "기억했어요"));
  while (await mask.isVisible()) {
    await pressAfterGuard(mask);
    await pressAfterGuard(getButton(page, "기억했어요"));
  }
  await getButton(page, "다시 가리고 연습하기").scrollIntoViewIfNeeded();
  await captureState(page, "verbs-graded");
});

test("verb quiz", async ({ page }) => {
  await openApp(page, "/verbs");
  const random = await fixRandomSource(page, 0.63);
  const questions = buildVerbQuestions(catalog.verbSentences.getAll(), random);
  await pressButton(page, "동사 퀴즈 풀기");
  await captureState(page, "verb-quiz-question");
  for (const [index, question] of questions.entries()) {
    await selectChoice(page, question, index >= 6);
    if (index === 0) await captureState(page, "verb-quiz-incorrect");
    await showNextQuestion(page);
  }
  await captureState(page, "verb-quiz-result");
});

test("mission list", async ({ page }) => {
  const quizAttempts = catalog.missions
    .getAll()
    .slice(0, 2)
    .map(({ id, turns }, index) =>
      buildQuizAttempt({
        id,
        kind: "mission",
        refId: id,
        score: turns.length - index,
        total: turns.length,
      }),
    );
  await openApp(page, "/missions", { records: { quizAttempts } });
  await captureState(page, "missions-list");
  const lastRow = page.getByText(catalog.missions.getById("mission_30").titleKo);
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(lastRow).toBeInViewport({ timeout: 500 });
  }).toPass();
  await page.mouse.wheel(0, 5000);
  await captureState(page, "missions-list-end");
});

test("mission without mistakes", async ({ page }) => {
  const { id, turns } = catalog.missions.getById("mission_01");
  await openApp(page, `/missions/${id}`);
  for (const [index, { choices, correctIndex }] of turns.entries()) {
    await pressAfterGuard(getButton(page, choices[correctIndex]));
    if (index === 0) await captureState(page, "mission-correct");
    await showNextQuestion(page);
  }
  await captureState(page, "mission-perfect");
});

test("mission with the longest turn", async ({ page }) => {
  const [{ mission, turn: longestTurn }] = catalog.missions
    .getAll()
    .flatMap((candidate) => candidate.turns.map((turn) => ({ mission: candidate, turn })))
    .sort((first, second) => countCharacters(second.turn) - countCharacters(first.turn));
  await openApp(page, `/missions/${mission.id}`, { isUnlocked: true });
  await captureState(page, "mission-start");
  for (const turn of mission.turns) {
    const { choices, correctIndex } = turn;
    if (turn === longestTurn) {
      await captureState(page, "mission-longest");
      await pressAfterGuard(getButton(page, choices[(correctIndex + 1) % choices.length]));
      await captureState(page, "mission-incorrect");
      await pressButton(page, "닫기");
      await captureState(page, "mission-leave");
      await pressButton(page, "계속하기");
    } else {
      await pressAfterGuard(getButton(page, choices[correctIndex]));
    }
    await showNextQuestion(page);
  }
  await captureState(page, "mission-result");
});
