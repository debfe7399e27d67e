import { expect, test } from "@jest/globals";
import { splitEpisodeTitle } from "./episode-title";

test.each([
  ["08-1 타코 세 개", "타코 가게 1", "타코 세 개"],
  ["08-1 빠르게: 몇 개일까요?", "타코 가게 1 빠르게", "몇 개일까요?"],
  ["타코 가게 ② 바꿔 말하기: 주문", "타코 가게 ② 바꿔 말하기", "주문"],
  ["2단원 복습: 먹고 마시기", "2단원 복습", "먹고 마시기"],
  ["여행 리허설: 첫날: 도착", "여행 리허설", "첫날: 도착"],
])("%s splits into a caption and a headline", (titleKo, caption, headline) => {
  expect(splitEpisodeTitle({ titleKo }, "타코 가게")).toEqual({ caption, headline });
});
