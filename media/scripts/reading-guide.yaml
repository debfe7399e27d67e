# examples: word, with the letters that the rule is about in brackets | meaning
- id: vowels
  letters: a e i o u
  titleKo: 모음은 다섯 개뿐이에요
  noteKo: 아, 에, 이, 오, 우에 가까워요. 영어와 달리 어느 자리에서나 같은 소리로 또렷하게 읽어요.
  examples:
    - c[a]s[a] | 집
    - l[e]ch[e] | 우유
    - s[í] | 네
    - p[o]c[o] | 조금
    - t[ú] | 너
- id: j
  letters: j
  titleKo: j는 거센 ㅎ 소리예요
  noteKo: ㅈ이 아니에요. ‘흙’의 첫소리처럼 입 안쪽을 좁혀 바람을 내보내요.
  examples:
    - "[j]ugo | 주스"
    - tar[j]eta | 카드
    - traba[j]o | 일
- id: h
  letters: h
  titleKo: h는 소리가 없어요
  noteKo: h는 건너뛰고 뒤의 모음부터 읽어요. ch는 다른 소리로, ㅊ과 ㅉ의 중간쯤이에요.
  examples:
    - "[h]ola | 안녕하세요"
    - "[h]otel | 호텔"
    - a[h]ora | 지금
- id: ll
  letters: ll
  titleKo: ll은 y처럼 읽어요
  noteKo: ㄹ 소리가 아니에요. ‘야, 예, 요’의 첫소리에 가깝고, 힘주어 말하면 약한 ㅈ처럼도 들려요.
  examples:
    - "[ll]ave | 열쇠"
    - po[ll]o | 닭고기
    - torti[ll]a | 토르티야
- id: enye
  letters: ñ
  titleKo: ñ은 ‘냐, 뇨’의 첫소리예요
  noteKo: n과는 다른 글자예요. 혓바닥을 입천장에 넓게 붙이고 콧소리를 내요.
  examples:
    - ma[ñ]ana | 내일
    - ba[ñ]o | 화장실
    - espa[ñ]ol | 스페인어
- id: c_z
  letters: c z
  titleKo: c는 뒤의 모음에 따라 달라요
  noteKo: ca, co, cu의 c는 ㄲ에 가까워요. ce, ci의 c와 z는 멕시코에서 s와 똑같이 읽어요.
  examples:
    - "[c]afé | 커피"
    - "[c]ena | 저녁 식사"
    - gra[c]ias | 고마워요
    - pla[z]a | 광장
- id: g_gu
  letters: g gu
  titleKo: ge, gi의 g는 j처럼 읽어요
  noteKo: ga, go, gu의 g는 부드러운 ㄱ이에요. gue, gui도 ㄱ 소리이고, 이때 u는 읽지 않아요.
  examples:
    - ami[g]o | 친구
    - "[g]ente | 사람들"
    - pá[g]ina | 페이지
    - "[gu]itarra | 기타"
- id: qu
  letters: qu
  titleKo: qu의 u는 읽지 않아요
  noteKo: que, qui로만 쓰고, 두 글자가 ㄲ에 가까운 한 소리를 내요.
  examples:
    - "[qu]eso | 치즈"
    - a[qu]í | 여기
    - par[qu]e | 공원
- id: r_rr
  letters: r rr
  titleKo: r는 튕기고 rr는 떨어요
  noteKo: 모음 사이의 r는 ‘나라’의 ㄹ처럼 한 번 튕겨요. rr와 단어 첫머리의 r는 혀끝을 여러 번 떨어요.
  examples:
    - ca[r]o | 비싼
    - ca[rr]o | 자동차
    - "[r]ico | 맛있는"
- id: stress
  letters: á
  titleKo: 강세는 철자로 알 수 있어요
  noteKo: 모음이나 n, s로 끝나면 뒤에서 둘째 음절을, 다른 자음으로 끝나면 마지막 음절을 세게 읽어요. 강세 부호가 있으면 그 음절이에요.
  examples:
    - "[ta]co | 타코"
    - bo[le]tos | 표 여러 장
    - ha[blar] | 말하다
    - ca[mión] | 버스
    - "[nú]mero | 번호"
