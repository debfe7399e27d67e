import { describe, expect, jest, test } from "@jest/globals";
import { fireEvent } from "@testing-library/react-native";
import { catalog } from "@/src/lib/data/catalog";
import * as watchedSegments from "@/src/lib/rules/watched-segments";
import { buildEpisodeProgress, buildFavorite } from "@/test/fixtures/records";
import { launchApp, navigateTo } from "@/test/support/app";
import { playUntil } from "@/test/support/player";
import { getControl, getText, pressControl, queryAllControls } from "@/test/support/queries";

const FAVORITES_FILTER = "즐겨찾기만 보기";
const UNFINISHED_FILTER = "미완료만 보기";
const PAID_TOPIC_ID = 4;

function getRowLabels(): string[] {
  return queryAllControls(/, \d+:\d\d, /).map(({ props }) => props.accessibilityLabel);
}

function getListedEpisodeIds() {
  return getRowLabels().map(
    (label) =>
      catalog.episodes.getAll().find(({ titleKo }) => label.startsWith(`${titleKo}, `))?.id,
  );
}

function getShortIds(topicId: number) {
  return catalog.episodes
    .getAll()
    .filter((episode) => episode.type === "short" && episode.topicId === topicId)
    .map(({ id }) => id);
}

function buildCompletedProgress(episodeId: string) {
  const { durationSec } = catalog.episodes.getById(episodeId);
  return buildEpisodeProgress({ episodeId, watchedSegments: [[0, durationSec]], completed: true });
}

async function selectTopic(topicId: number) {
  await pressControl(/^주제 선택/);
  await pressControl(catalog.topics.getById(topicId).nameKo);
}

describe("tabs", () => {
  test("each tab counts and lists the episodes of its type", async () => {
    await launchApp("/episodes");
    for (const [tabLabel, firstEpisodeId] of [
      ["스피드 듣기 150개", "speed_001"],
      ["9분 레슨 100개", "nine_001"],
      ["대화 쇼츠 150개", "short_001"],
    ]) {
      await pressControl(tabLabel);
      expect(getListedEpisodeIds()[0]).toBe(firstEpisodeId);
    }
  });

  test("a link selects its tab, also after the learner chose another", async () => {
    await launchApp("/episodes?type=speed");
    await pressControl(/^9분 레슨/);
    await navigateTo("/episodes?type=speed");
    expect(getControl(/^스피드 듣기/)).toBeSelected();
  });

  test("a link with an unknown type selects the first tab", async () => {
    await launchApp("/episodes?type=movie");
    expect(getControl(/^대화 쇼츠/)).toBeSelected();
  });
});

describe("rows", () => {
  test("show the title, the topic, the length and the progress", async () => {
    const episodeProgress = [buildEpisodeProgress(), buildCompletedProgress("short_002")];
    await launchApp("/episodes", { records: { episodeProgress } });
    expect(getRowLabels().slice(0, 3)).toEqual([
      `${catalog.episodes.getById("short_001").titleKo}, 인사, 1:00, 70%`,
      expect.stringMatching(/, 완료$/),
      expect.stringMatching(/, 시작 전$/),
    ]);
  });

  test("a save by the Player recomputes no covered row", async () => {
    await launchApp("/episodes");
    await pressControl(getRowLabels()[0]);
    const percentSpy = jest.spyOn(watchedSegments, "getProgressPercent");
    await playUntil(12);
    expect(percentSpy).not.toHaveBeenCalled();
    percentSpy.mockRestore();
  });

  test("a row shows its new progress on return from the Player", async () => {
    await launchApp("/episodes");
    await pressControl(getRowLabels()[0]);
    await playUntil(12);
    await pressControl("뒤로");
    expect(getRowLabels()[0]).toMatch(/, 20%$/);
  });

  test("a locked row leads to Unlock", async () => {
    const app = await launchApp("/episodes");
    await selectTopic(PAID_TOPIC_ID);
    expect(getRowLabels()[0]).toMatch(/, 구매하면 열려요$/);
    await pressControl(getRowLabels()[0]);
    expect(app.getPathname()).toBe("/unlock");
  });

  test("a paid row opens the Player after the purchase", async () => {
    const app = await launchApp("/episodes", { isUnlocked: true });
    await selectTopic(PAID_TOPIC_ID);
    await pressControl(getRowLabels()[0]);
    expect(app.getPathname()).toBe(`/player/${getShortIds(PAID_TOPIC_ID)[0]}`);
  });
});

describe("filters", () => {
  test("a topic narrows the list and the count of every tab", async () => {
    await launchApp("/episodes");
    await selectTopic(2);
    expect(getListedEpisodeIds()).toEqual(getShortIds(2));
    expect(getControl("스피드 듣기 5개")).toBeOnTheScreen();
  });

  test("favorites lists the episodes starred in their rows", async () => {
    await launchApp("/episodes");
    fireEvent.press(queryAllControls("즐겨찾기에 추가")[2]);
    await pressControl(FAVORITES_FILTER);
    expect(getListedEpisodeIds()).toEqual(["short_003"]);
  });

  test("unfinished keeps started and unstarted episodes", async () => {
    const episodeProgress = [buildEpisodeProgress(), buildCompletedProgress("short_002")];
    await launchApp("/episodes", { records: { episodeProgress } });
    await pressControl(UNFINISHED_FILTER);
    expect(getListedEpisodeIds().slice(0, 2)).toEqual(["short_001", "short_003"]);
  });

  test("an episode must pass every active filter", async () => {
    const favorites = ["short_001", "short_002", "short_006"].map((refId) =>
      buildFavorite({ refId }),
    );
    const episodeProgress = [buildCompletedProgress("short_001")];
    await launchApp("/episodes", { records: { favorites, episodeProgress } });
    await selectTopic(1);
    await pressControl(FAVORITES_FILTER);
    await pressControl(UNFINISHED_FILTER);
    expect(getListedEpisodeIds()).toEqual(["short_002"]);
  });

  test("a topic with nothing unfinished says so", async () => {
    const episodeProgress = getShortIds(1).map(buildCompletedProgress);
    await launchApp("/episodes", { records: { episodeProgress } });
    await selectTopic(1);
    await pressControl(UNFINISHED_FILTER);
    expect(getText("이 목록은 다 들었어요!")).toBeOnTheScreen();
  });

  test("the empty state clears every filter", async () => {
    await launchApp("/episodes");
    await selectTopic(2);
    await pressControl(FAVORITES_FILTER);
    await pressControl("필터 지우기");
    expect(getListedEpisodeIds()[0]).toBe("short_001");
  });

  test("a favorite with an unknown episode id is not counted", async () => {
    const favorites = [buildFavorite({ refId: "short_999" })];
    await launchApp("/episodes", { records: { favorites } });
    await pressControl(FAVORITES_FILTER);
    expect(getControl("대화 쇼츠 0개")).toBeOnTheScreen();
  });
});
