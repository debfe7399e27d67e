import { expect, test } from "@jest/globals";
import { checkText } from "./check-text";

test("a question may start inside a sentence", () => {
  expect(checkText({ es: "¡Hola! Disculpe, [¿está ocupado?]" })).toEqual([]);
});

test("a banned word inside a longer word is accepted", () => {
  expect(checkText({ es: "Voy a recoger los boletos." })).toEqual([]);
});

test.each([
  ["a digit", "Son 6 pesos.", '"6" is not allowed'],
  ["a smart quote", "“Hola.”", '"“" is not allowed'],
  ["an ellipsis", "Pues... no.", '".." is not allowed'],
  ["a question without its opening mark", "Cómo está?", "Unpaired ¿?"],
  ["an exclamation without its closing mark", "¡Qué bien.", "Unpaired ¿?"],
  ["an unclosed bracket", "Hasta [luego.", "brackets"],
  ["a word of Spain", "Un zumo, por favor.", '"zumo" is banned'],
])("%s is reported", (_description, es, expected) => {
  expect(checkText({ es })).toEqual([expect.stringContaining(expected)]);
});
