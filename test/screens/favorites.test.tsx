import { describe, expect, test } from "@jest/globals";
import { catalog } from "@/src/lib/data/catalog";
import { buildFavorite } from "@/test/fixtures/records";
import { launchApp } from "@/test/support/app";
import { getControl, getText, pressControl, queryAllControls } from "@/test/support/queries";

describe("Favorites", () => {
  test("lists an expression that was starred on its detail screen", async () => {
    const [expression] = catalog.expressions.getAll();
    const app = await launchApp(`/expressions/${expression.id}`);
    await pressControl("즐겨찾기에 추가");
    await app.relaunch("/favorites");
    expect(getControl("표현 1개")).toBeSelected();
    expect(getText(expression.es)).toBeOnTheScreen();
  });

  test("the latest starred episode comes first and opens in the Player", async () => {
    const favorites = [buildFavorite({ refId: "short_001" }), buildFavorite({ refId: "nine_001" })];
    const app = await launchApp("/favorites", { records: { favorites } });
    await pressControl(queryAllControls(/시작 전$/)[0].props.accessibilityLabel);
    expect(app.getPathname()).toBe("/player/nine_001");
  });

  test("removing the last star shows the empty state", async () => {
    await launchApp("/favorites", { records: { favorites: [buildFavorite()] } });
    await pressControl("즐겨찾기에서 빼기");
    expect(getText("즐겨찾는 에피소드가 없어요")).toBeOnTheScreen();
  });

  test("the empty state leads to the Episode Library", async () => {
    const app = await launchApp("/review");
    await pressControl("즐겨찾기");
    await pressControl("에피소드 보러 가기");
    expect(app.getPathname()).toBe("/episodes");
  });

  test("favorites with unknown content ids are not counted", async () => {
    const favorites = [
      buildFavorite({ refId: "short_999" }),
      buildFavorite({ kind: "expression", refId: "expr_99_9" }),
    ];
    await launchApp("/favorites", { records: { favorites } });
    expect(getControl("에피소드 0개")).toBeOnTheScreen();
    expect(getControl("표현 0개")).toBeOnTheScreen();
  });
});
