export const NEXT_STEP_LABEL = /^지금 할 학습/;
export const REVEAL_LABEL = "정답 보고 듣기";
export const NOT_FOUND_TITLE = "화면을 찾을 수 없어요";
