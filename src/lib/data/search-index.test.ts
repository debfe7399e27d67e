import { expect, test } from "@jest/globals";
import { catalog } from "./catalog";
import { searchContent } from "./search-index";

const QUERIES_BY_EXPRESSION_ID = {
  expr_01_1: ["안녕", "안녕하세요", "hola"],
  expr_01_3: ["잘 가", "안녕히 계세요", "adios"],
  expr_02_1: ["이름", "mucho gusto"],
  expr_02_2: ["한국인"],
  expr_03_1: ["고마워", "감사합니다", "gracias", "gracias ayuda"],
  expr_04_1: ["천천히", "no entiendo"],
  expr_05_1: ["저기요"],
  expr_05_3: ["미안", "죄송합니다", "lo siento"],
  expr_06_1: ["물", "물 주세요", "커피"],
  expr_06_2: ["맥주"],
  expr_06_3: ["테이크아웃"],
  expr_07_1: ["얼마", "가격", "이거 얼마"],
  expr_08_2: ["고수 빼"],
  expr_08_3: ["맵", "안 맵게"],
  expr_09_2: ["계산", "영수증", "메뉴판"],
  expr_09_3: ["카드 결제"],
  expr_11_1: ["화장실", "화장실 어디", "donde bano"],
  expr_11_2: ["atm"],
  expr_13_2: ["택시", "공항"],
  expr_14_1: ["체크인"],
  expr_18_1: ["병원"],
  expr_19_2: ["소매치기"],
  expr_19_3: ["도와주세요", "경찰"],
  expr_20_1: ["와이파이"],
};

function searchExpressions(query: string) {
  return searchContent(query).filter(({ kind }) => kind === "expression");
}

test.each(
  Object.entries(QUERIES_BY_EXPRESSION_ID).flatMap(([id, queries]) =>
    queries.map((query) => [query, id]),
  ),
)("%s finds %s first", (query, expectedId) => {
  expect(searchExpressions(query).at(0)?.id).toBe(expectedId);
});

test.each(["hola", "안녕"])("%s reports the example that matched", (query) => {
  expect(searchExpressions(query)[0].matchedExample?.es).toBe("Hola, ¿cómo está?");
});

test("an expression that matches with its examples is listed once, without an example", () => {
  expect(searchExpressions("me llamo")).toEqual([{ kind: "expression", id: "expr_02_1" }]);
});

test("every example finds its expression", () => {
  const missedExamples = catalog.expressions
    .getAll()
    .flatMap(({ id, examples }) =>
      examples.filter(({ es }) => !searchContent(es).some((result) => result.id === id)),
    );
  expect(missedExamples).toEqual([]);
});
