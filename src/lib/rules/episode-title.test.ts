import { expect, test } from "@jest/globals";
import { splitEpisodeTitle } from "./episode-title";

test.each([
  ["short", "08-1 타코 세 개", "타코 가게 · 08-1", "타코 세 개"],
  ["speed", "08-1 빠르게: 몇 개일까요?", "타코 가게 · 08-1 빠르게", "몇 개일까요?"],
  ["substitute", "타코 가게 ② 바꿔 말하기: 주문", "타코 가게 ② 바꿔 말하기", "주문"],
  ["unitReview", "2단원 복습: 먹고 마시기", "2단원 복습", "먹고 마시기"],
  ["rehearsal", "여행 리허설: 첫날: 도착", "여행 리허설", "첫날: 도착"],
] as const)(
  "a %s title splits into a caption and a headline",
  (blueprint, titleKo, caption, headline) => {
    expect(splitEpisodeTitle({ blueprint, titleKo }, "타코 가게")).toEqual({ caption, headline });
  },
);
