import { expect, test } from "@jest/globals";
import { matchExpressions } from "./expressions";

const course = {
  topics: [
    { id: 2, expressions: [{ es: "Me llamo [Mina]." }, { es: "¿Puede [repetir]?" }] },
    { id: 12, expressions: [{ es: "Abre de [nueve] a [seis]." }, { es: "¿Se puede [entrar]?" }] },
  ],
};

function matchIds(es) {
  return matchExpressions(course, { es }).map((match) => match.expressionId);
}

test("only the fixed words of an expression are its pattern", () => {
  const [match] = matchExpressions(course, { es: "Sí, me llamo [Kim Junho], señora." });
  expect(match.patternWordIndices).toEqual([1, 2]);
});

test("an expression with two slots matches once", () => {
  expect(matchIds("Abre de [diez] a [cinco].")).toEqual(["expr_12_1"]);
});

test("the expression with more fixed words wins", () => {
  expect(matchIds("¿Se puede [pasar]?")).toEqual(["expr_12_2"]);
});

test("two expressions in one line match in spoken order", () => {
  expect(matchIds("¿Puede [ayudarme]? Me llamo [Mina].")).toEqual(["expr_02_2", "expr_02_1"]);
});

test("a line without brackets matches nothing", () => {
  expect(matchIds("Me llamo Mina.")).toEqual([]);
});

test("brackets outside any expression are an error", () => {
  expect(() => matchIds("Se llama [Mina].")).toThrow("match no expression");
});
