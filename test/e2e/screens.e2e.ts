import { readdirSync } from "node:fs";
import path from "node:path";
import { expect, type Page } from "@playwright/test";
import { PROJECT_DIRECTORY } from "@/dev/chromium/base-config";
import { getButton, pressAfterGuard, pressButton } from "@/dev/chromium/controls";
import { openApp } from "@/dev/chromium/open-app";
import { pauseAt } from "@/dev/chromium/player";
import { buildSampleRecords } from "@/dev/sample-records";
import { catalog } from "@/src/lib/data/catalog";
import { test } from "./fixtures";

/** Returns the pathname pattern of each route file, except layouts and the not-found route. */
function listRoutePatterns() {
  return readdirSync(path.join(PROJECT_DIRECTORY, "src/app"), { recursive: true, encoding: "utf8" })
    .filter((filePath) => /^[^_+].*\.tsx$/.test(path.basename(filePath)))
    .map((filePath) => {
      const segments = filePath
        .replace(".tsx", "")
        .split(path.sep)
        .filter((segment) => segment !== "index" && segment !== "(tabs)");
      return new RegExp(`^/${segments.join("/").replace("[id]", "\\w+")}$`);
    });
}

async function selectTab(page: Page, name: string) {
  await page.getByRole("tab", { name }).click();
}

async function goBack(page: Page) {
  const previousUrl = page.url();
  await pressButton(page, /^(뒤로|닫기)$/);
  await expect(page).not.toHaveURL(previousUrl);
}

async function closeSheet(page: Page) {
  await page.getByRole("button", { name: "닫기", exact: true }).last().click();
  await page.getByRole("dialog").waitFor({ state: "hidden" });
}

async function answerAndLeaveQuiz(page: Page) {
  await pressAfterGuard(page.getByText("A", { exact: true }).filter({ visible: true }));
  await pressButton(page, "닫기");
  await pressButton(page, "그만하기");
  await getButton(page, "뒤로").waitFor();
}

async function visitCourse(page: Page) {
  await pressButton(page, "코스 지도");
  await pressButton(page, /주제 1\b/);
  await goBack(page);
  await goBack(page);
}

async function visitLab(page: Page) {
  await pressButton(page, /^발음 연구소,/);
  await pressButton(page, /멕시코 발음 듣기$/);
  await pressButton(page, "스페인어 읽는 법");
  await goBack(page);
  await pressButton(page, "퀴즈 시작하기");
  await answerAndLeaveQuiz(page);
  await goBack(page);
}

async function visitVerbs(page: Page) {
  await pressButton(page, /^동사 연습,/);
  await pressButton(page, /눌러서 확인$/);
  await pressButton(page, "동사 퀴즈 풀기");
  await answerAndLeaveQuiz(page);
  await goBack(page);
}

async function visitMissions(page: Page) {
  await pressButton(page, /^대화 미션,/);
  await page.getByRole("button", { name: catalog.missions.getAll()[0].titleKo }).click();
  await answerAndLeaveQuiz(page);
  await goBack(page);
}

async function visitSearch(page: Page) {
  const [expression] = catalog.expressions.getAll();
  await pressButton(page, "검색");
  await page.getByRole("searchbox").fill(expression.es);
  await pressButton(page, expression.es);
  await pressButton(page, "크게 보기");
  await goBack(page);
  await goBack(page);
  await goBack(page);
}

async function visitFavorites(page: Page) {
  await pressButton(page, "즐겨찾기");
  await goBack(page);
}

async function visitSettings(page: Page) {
  await pressButton(page, "설정");
  await page.getByRole("switch", { name: "학습 알림" }).click();
  await pressButton(page, /^전체 코스 열기/);
  await goBack(page);
  await pressButton(page, "오픈소스 라이선스");
  await pressButton(page, /라이선스 보기$/);
  await goBack(page);
  await goBack(page);
  await goBack(page);
}

async function visitPlayer(page: Page) {
  await selectTab(page, "에피소드");
  await selectTab(page, "9분 레슨");
  await page
    .getByRole("button", { name: catalog.episodes.getById("nine_001").titleKo })
    .first()
    .click();
  await pauseAt(page, 1);
  // The first button with a Spanish label is a word of the subtitle.
  await pressButton(page, /^[a-záéíóú]/i);
  await closeSheet(page);
  for (const name of ["전체 대본", /^목차/, /^재생 속도/, /^화면 끄고 듣기/]) {
    await pressButton(page, name);
    await closeSheet(page);
  }
  await goBack(page);
}

async function visitReviewAndStats(page: Page) {
  await selectTab(page, "복습");
  await pressAfterGuard(getButton(page, "정답 보고 듣기"));
  await pressAfterGuard(getButton(page, /^기억했어요/));
  await selectTab(page, "기록");
  await expect(page).toHaveURL("/stats");
}

async function visitUnknownRoute(page: Page) {
  await page.goto("/no/such/route");
  await pressButton(page, "홈으로 가기");
  await page.getByRole("tab", { name: "홈" }).waitFor();
}

test("every screen opens with no outside request, console warning or error", async ({ page }) => {
  const visitedPaths: string[] = [];
  page.on("framenavigated", (frame) => visitedPaths.push(new URL(frame.url()).pathname));
  await openApp(page, "/", { records: buildSampleRecords(new Date()), hasScreenReader: false });

  await visitCourse(page);
  await visitLab(page);
  await visitVerbs(page);
  await visitMissions(page);
  await visitSearch(page);
  await visitFavorites(page);
  await visitSettings(page);
  await visitPlayer(page);
  await visitReviewAndStats(page);
  await visitUnknownRoute(page);

  const unvisitedRoutes = listRoutePatterns().filter(
    (pattern) => !visitedPaths.some((pathname) => pattern.test(pathname)),
  );
  expect(unvisitedRoutes).toEqual([]);
});

test("a mission advances by itself after a correct reply", async ({ page }) => {
  const [{ id, turns }] = catalog.missions.getAll();
  await openApp(page, `/missions/${id}`, { hasScreenReader: false });
  await pressAfterGuard(getButton(page, turns[0].choices[turns[0].correctIndex]));

  await expect(page.getByLabel(`${turns.length}개 중 2번째`)).toBeVisible();
});
