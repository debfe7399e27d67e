units:
  - nameKo: 첫 마디
    topicIds: [1, 2, 3, 4, 5]
    verbIds: [ser, hablar]
  - nameKo: 먹고 마시기
    topicIds: [6, 7, 8, 9, 10]
    verbIds: [querer, comer]
  - nameKo: 이동과 숙소
    topicIds: [11, 12, 13, 14, 15]
    verbIds: [estar, ir]
  - nameKo: 필요한 것 말하기
    topicIds: [16, 17, 18, 19, 20]
    verbIds: [tener, poder]
  - nameKo: 친구 사귀기
    topicIds: [21, 22, 23, 24, 25]
    verbIds: [vivir]
  - nameKo: 대화 이어 가기
    topicIds: [26, 27, 28, 29, 30]
    verbIds: [ser, estar, tener, hablar, comer, vivir, ir, querer, poder]

rehearsals:
  - nameKo: 도착한 날
    icon: airplane-landing
    topicIds: [15, 20, 13, 1, 14, 3]
  - nameKo: 시장과 맛집
    icon: taco
    topicIds: [6, 11, 7, 16, 8, 9]
  - nameKo: 곤란한 날
    icon: lifebuoy
    topicIds: [26, 5, 19, 4, 18, 17]
  - nameKo: 친구 사귀는 날
    icon: party-popper
    topicIds: [2, 21, 24, 25, 29, 30]

# The pauses between the steps of these episodes are adjusted to reach the given seconds.
exactDurationsSec:
  short_001: 60

# Seconds between the lines of a dialogue, by media segment id, where the default does not fit.
turnPausesSec:
  01-dialogue-1: 0.25

previewNoteKo: 뒤에서 배울 내용이에요. 가볍게 미리 들어 보세요.

titlesKo:
  speed: 빠르게
  learn: ① 배우기
  substitute: ② 바꿔 말하기
  listen: ③ 자막 없이
  unitReview: 단원 복습
  rehearsal: 여행 리허설

chaptersKo:
  expression: 표현
  dialogue: 대화
  newDialogues: 새 대화 듣기
  repeat: 따라 말하기
  substitute: 단어 바꿔 말하기
  substituteFromKorean: 뜻만 보고 말하기
  localReplies: 현지에서 듣는 말
  sounds: 소리 구별하기
  verb: 동사 연습
  review: 복습
  preview: 미리 듣기
  hiddenDialogues: 자막 없이 듣기
  fastDialogues: 빠른 대화 듣기
  recall: 표현 떠올리기
