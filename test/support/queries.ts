import { fireEvent, getDefaultNormalizer, screen } from "@testing-library/react-native";
import { WORD_JOINER } from "@/src/lib/rules/word-joiner";
import { advanceTime } from "./app";

type TextMatch = string | RegExp;

/** On Android, rendered Korean text contains word joiners. */
const textOptions = {
  normalizer: (text: string) => getDefaultNormalizer()(text.replaceAll(WORD_JOINER, "")),
};

export function getText(text: TextMatch) {
  return screen.getByText(text, textOptions);
}

export function queryText(text: TextMatch) {
  return screen.queryByText(text, textOptions);
}

export function queryAllText(text: TextMatch) {
  return screen.queryAllByText(text, textOptions);
}

/** Returns the visible controls (buttons, tabs, switches) whose accessibility label matches. */
export function queryAllControls(label: TextMatch) {
  return screen.queryAllByLabelText(label).filter(({ props }) => "onResponderRelease" in props);
}

export function getControl(label: TextMatch) {
  const controls = queryAllControls(label);
  if (controls.length !== 1) {
    const labels = queryAllControls(/./).map(({ props }) => props.accessibilityLabel);
    throw new Error(
      `Expected one control labelled ${label}, found ${controls.length} among:\n${labels.join("\n")}`,
    );
  }
  return controls[0];
}

export async function pressControl(label: TextMatch) {
  fireEvent.press(getControl(label));
  await advanceTime(0);
}
