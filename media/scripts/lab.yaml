# words: id | spelling | meaning | card note. distractors: id | spelling | meaning.
- id: pero
  contrast: r_rr
  noteKo: r는 ‘나라’의 ㄹ처럼 혀끝을 한 번 튕기고, rr는 여러 번 떨어요. l(엘)은 ‘빨리’처럼 혀끝을 잇몸에 붙인 채 소리 내요.
  words:
    - pero | pero | 하지만 | 혀끝을 한 번만 튕겨요
    - perro | perro | 개 | 혀끝을 여러 번 떨어요
    - pelo | pelo | 머리카락 | ‘빨리’처럼 혀를 붙여요
- id: cero
  contrast: r_rr
  noteKo: 첫소리는 같고 가운데 소리만 달라요. 한 번 튕기면 r, 떨리면 rr, 끊기지 않고 이어지면 l(엘)이에요.
  words:
    - cero | cero | 숫자 0 | ‘나라’의 ㄹ처럼 짧아요
    - cerro | cerro | 언덕 | 가운데가 길게 떨려요
    - celo | celo | 열의 | 떨림 없이 이어져요
- id: caro
  contrast: r_rr
  noteKo: 한글로 적으면 둘 다 ‘카로’지만 전혀 다른 단어예요. 가운데 소리가 짧게 스치는지, 길게 떨리는지 들어 보세요.
  words:
    - caro | caro | 비싼 | r가 짧게 스쳐 가요
    - carro | carro | 자동차 | rr가 길게 떨려요
  distractors:
    - claro | claro | 물론이죠
- id: papa
  contrast: stress
  noteKo: 강세 자리만 바뀌어도 감자가 아빠가 돼요. 높낮이뿐 아니라 어느 음절이 더 길고 큰지도 들어 보세요.
  words:
    - papa | papa | 감자 | 앞 음절이 길고 세요
    - papa_final | papá | 아빠 | 뒤 음절이 길고 세요
- id: hablo
  contrast: stress
  noteKo: 동사는 강세가 옮겨 가면 누가 언제 했는지가 달라져요. 앞이 세면 ‘내가 지금’, 뒤가 세면 ‘그 사람이 전에’예요.
  words:
    - hablo | hablo | 나는 말한다 | 앞이 세면 현재예요
    - hablo_final | habló | 그는 말했다 | 뒤가 세면 과거예요
- id: celebre
  contrast: stress
  noteKo: 글자는 같고 강세만 처음, 가운데, 끝으로 옮겨 가요. 가장 길고 또렷한 음절을 찾아보세요.
  words:
    - celebre_initial | célebre | 유명한 | 첫 음절이 가장 또렷해요
    - celebre | celebre | 기념하세요 | 가운데 음절이 가장 또렷해요
    - celebre_final | celebré | 나는 기념했다 | 끝 음절이 가장 또렷해요
- id: dos
  contrast: number
  noteKo: 끝의 s를 ‘스’로 들으면 dos와 doce가 헷갈려요. s 뒤에 모음 e가 들리면 12나 13이에요.
  words:
    - dos | dos | 2 | 모음 없이 s로 끝나요
    - doce | doce | 12 | 끝에 모음 e가 들려요
    - tres | tres | 3 | 한 음절로 끝나요
    - trece | trece | 13 | e가 붙어 두 음절이에요
- id: sesenta
  contrast: number
  noteKo: 가격을 들을 때 가장 헷갈리는 숫자예요. 첫 음절 se 바로 뒤에 t가 들리면 70이나 700이에요.
  words:
    - sesenta | sesenta | 60 | se 뒤에 s가 이어져요
    - setenta | setenta | 70 | se 뒤에서 t로 막혀요
    - seiscientos | seiscientos | 600 | seis로 시작하는 세 음절이에요
    - setecientos | setecientos | 700 | sete로 시작하는 네 음절이에요
- id: pino
  contrast: other
  noteKo: p는 ㅃ에 가깝고, f는 윗니와 아랫입술 사이로 바람을 내요. v는 영어와 달리 b와 똑같이 발음해요.
  words:
    - pino | pino | 소나무 | p는 ㅃ에 가까워요
    - fino | fino | 고운 | 윗니를 아랫입술에 대요
    - vino | vino | 와인 | v는 b와 같은 소리예요
- id: peso
  contrast: other
  noteKo: b는 입술이 열리기 전부터 목이 울려서 우리말 첫소리 ㅂ과 달라요. p는 울림 없이 ㅃ처럼 터져요.
  words:
    - peso | peso | 페소 | 울림 없이 ㅃ처럼 터져요
    - beso | beso | 입맞춤 | 목이 먼저 울려요
  distractors:
    - queso | queso | 치즈
- id: casa
  contrast: other
  noteKo: 멕시코에서는 s와 z가 같은 소리라서 두 단어가 똑같이 들려요. 스페인에서는 z를 혀끝을 이 사이에 두고 [θ]로 발음해요.
  words:
    - casa | casa | 집 | s는 ㅆ에 가까워요
    - caza | caza | 사냥 | 멕시코에선 casa와 같아요
  distractors:
    - gasa | gasa | 거즈
    - caja | caja | 상자
