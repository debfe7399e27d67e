import { expect, test } from "@jest/globals";
import { buildReviewCard } from "@/test/fixtures/records";
import {
  createCard,
  demoteCard,
  getDaysUntilDue,
  isCardDue,
  promoteCard,
  sortCardsByDueDate,
} from "./review";

test.each(["00:00:00", "23:59:59"])("a card created at %s is in box 1 and due tomorrow", (time) => {
  const source = { sourceKind: "expression", refId: "expr_01_1" } as const;
  const card = createCard("card_1", source, new Date(`2027-01-09T${time}`));
  expect(card).toMatchObject({ box: 1, dueDate: "2027-01-10" });
});

test.each([
  [1, 2, "2027-03-14"],
  [2, 3, "2027-03-16"],
  [3, 4, "2027-03-19"],
  [4, 5, "2027-03-27"],
  [5, 5, "2027-03-27"],
] as const)("a card promoted from box %i is in box %i and due on %s", (box, nextBox, dueDate) => {
  expect(promoteCard(buildReviewCard({ box }), "2027-03-12")).toMatchObject({
    box: nextBox,
    dueDate,
  });
});

test("a demoted card is in box 1 and due tomorrow", () => {
  expect(demoteCard(buildReviewCard({ box: 5 }), "2027-12-31")).toMatchObject({
    box: 1,
    dueDate: "2028-01-01",
  });
});

test.each([
  ["2027-01-08", true],
  ["2027-01-09", true],
  ["2027-01-10", false],
])("on 2027-01-09, isCardDue for a card dated %s is %s", (dueDate, expected) => {
  expect(isCardDue(buildReviewCard({ dueDate }), "2027-01-09")).toBe(expected);
});

test("cards sort by due date and otherwise keep their order", () => {
  const cards = [
    buildReviewCard({ id: "first", dueDate: "2027-01-09" }),
    buildReviewCard({ id: "overdue", dueDate: "2026-12-31" }),
    buildReviewCard({ id: "second", dueDate: "2027-01-09" }),
  ];
  expect(sortCardsByDueDate(cards).map(({ id }) => id)).toEqual(["overdue", "first", "second"]);
});

test("the days until a card is due are calendar days, also across a clock change", () => {
  expect(getDaysUntilDue(buildReviewCard({ dueDate: "2027-03-16" }), "2027-03-12")).toBe(4);
});
