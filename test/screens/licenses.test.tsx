import { describe, expect, test } from "@jest/globals";
import { launchApp } from "@/test/support/app";
import { NOT_FOUND_TITLE } from "@/test/support/labels";
import { getControl, getText, pressControl } from "@/test/support/queries";

describe("the licences screen", () => {
  test("lists the voices and the fonts", async () => {
    await launchApp("/licenses");
    for (const label of [/Mateo/, /SVOX Pico/, /Pretendard/, /Material Design Icons/]) {
      expect(getControl(label)).toBeOnTheScreen();
    }
  });

  test("opens the text of an entry", async () => {
    await launchApp("/licenses");
    await pressControl(/Pretendard/);
    expect(getText(/SIL OPEN FONT LICENSE Version 1.1/)).toBeOnTheScreen();
  });

  test.each(["9999", "length"])("has no entry %s", async (id) => {
    await launchApp(`/licenses/${id}`);
    expect(getText(NOT_FOUND_TITLE)).toBeOnTheScreen();
  });
});
