import { advanceTime } from "./app";
import { pressControl } from "./queries";

/** Requests and confirms a reset. The Settings screen must be open. */
export async function resetRecords() {
  await pressControl("학습 기록 초기화");
  await advanceTime(1000);
  await pressControl("모두 지우기");
}
