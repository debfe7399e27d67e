import { describe, expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { buildSampleRecords } from "@/dev/sample-records";
import { TODAY } from "@/test/fixtures/records";
import { launchApp } from "@/test/support/app";
import { pressControl } from "@/test/support/queries";

describe("Stats", () => {
  test("the empty state opens the first lesson", async () => {
    const app = await launchApp("/stats");
    await pressControl("첫 에피소드 듣기");
    expect(app.getPathname()).toBe("/player/short_001");
  });

  test("a screen reader gets the date, minutes and goal of each of the 14 days", async () => {
    await launchApp("/stats", { records: buildSampleRecords(new Date()) });
    const days = screen.getAllByLabelText(/요일, \d+분/);
    expect(days).toHaveLength(14);
    expect(days[1]).toHaveAccessibleName("12월 28일 월요일, 12분, 목표 달성");
    expect(days[3]).toHaveAccessibleName("12월 30일 수요일, 0분");
    expect(days[13]).toHaveAccessibleName("1월 9일 토요일, 6분");
  });

  test("the current and the longest streak are shown", async () => {
    const dayLogs = ["2026-11-01", "2026-11-02", TODAY].map((date) => ({ date, studySeconds: 60 }));
    await launchApp("/stats", { records: { dayLogs } });
    expect(screen.getByLabelText("현재 연속 1일")).toBeOnTheScreen();
    expect(screen.getByLabelText("최장 연속 2일")).toBeOnTheScreen();
  });

  test("completed episodes are counted by type", async () => {
    await launchApp("/stats", { records: buildSampleRecords(new Date()) });
    expect(screen.getByLabelText("대화 쇼츠 150편 중 13편 완료")).toBeOnTheScreen();
    expect(screen.getByLabelText("스피드 듣기 150편 중 13편 완료")).toBeOnTheScreen();
    expect(screen.getByLabelText("9분 레슨 100편 중 5편 완료")).toBeOnTheScreen();
  });
});
