import { describe, expect, jest, test } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Dimensions, Platform } from "react-native";
import { catalog } from "@/src/lib/data/catalog";
import { buildReviewCard, TODAY } from "@/test/fixtures/records";
import { launchApp } from "@/test/support/app";
import { getControl, getText, pressControl, queryText } from "@/test/support/queries";
import { finishMission } from "@/test/support/quiz";

const expression = catalog.expressions.getById("expr_01_1");
const mission = catalog.missions.getById("mission_01");

describe("a screen reader", () => {
  function spyOnAnnouncements() {
    return jest.spyOn(AccessibilityInfo, "announceForAccessibility").mockClear();
  }

  test("announces the number and the title of a quiz question", async () => {
    const announce = spyOnAnnouncements();
    await launchApp("/lab/quiz");
    expect(announce).toHaveBeenLastCalledWith(expect.stringMatching(/^10개 중 1번째, .+\?$/));
  });

  test("announces what to say in each turn of a mission", async () => {
    const announce = spyOnAnnouncements();
    await launchApp("/missions/mission_01");
    await finishMission(mission, 4);
    for (const { intentKo } of mission.turns) expect(announce).toHaveBeenCalledWith(intentKo);
  });

  test("announces the score", async () => {
    const announce = spyOnAnnouncements();
    await launchApp("/missions/mission_01");
    await finishMission(mission, 4);
    expect(announce).toHaveBeenLastCalledWith(expect.stringContaining("6문제 중 4문제 정답"));
  });

  test("announces the prompt of a review card", async () => {
    const announce = spyOnAnnouncements();
    const reviewCards = [buildReviewCard({ refId: expression.id, dueDate: TODAY })];
    await launchApp("/review", { records: { reviewCards } });
    expect(announce).toHaveBeenLastCalledWith(expression.ko);
  });

  test("gets a sentence row's Spanish as its label and the meaning as its hint", async () => {
    await launchApp("/search");
    expect(getControl(expression.es).props).toMatchObject({
      accessibilityLanguage: "es-MX",
      accessibilityHint: expression.ko,
    });
  });

  test("gets a role for a tab that the platform supports", async () => {
    await launchApp();
    expect(getControl("홈")).toHaveProp("role", Platform.OS === "ios" ? "button" : "tab");
  });

  test("sends the escape gesture to a modal view that closes the sheet", async () => {
    await launchApp("/episodes");
    await pressControl(/주제/);
    const [overlay] = screen.UNSAFE_root.findAll(
      ({ props }) => "onAccessibilityEscape" in props && props.accessibilityViewIsModal,
    );
    act(() => overlay.props.onAccessibilityEscape());
    expect(screen.UNSAFE_queryAllByProps({ accessibilityViewIsModal: true })).toHaveLength(0);
  });
});

describe("at twice the font size", () => {
  async function launchWithLargeFont(url: string) {
    act(() => Dimensions.set({ window: { ...Dimensions.get("window"), fontScale: 2 } }));
    await launchApp(url);
  }

  test("a header omits its caption", async () => {
    await launchWithLargeFont("/lab");
    expect(getText("발음 연구소")).toBeOnTheScreen();
    expect(queryText("밑줄 친 음절을 세게 읽어요")).toBeNull();
  });

  test("the plan's titles wrap", async () => {
    await launchWithLargeFont("/");
    const headline = catalog.episodes.getById("short_002").titleKo.replace("01-2 ", "");
    expect(getText(headline).props.numberOfLines).toBeUndefined();
  });
});
