id: 14
nameKo: 숙소
register: polite
scene: hotel-desk
sceneKo: 오아하카의 호텔 프런트
summaryKo: 체크인하고 방의 문제를 알려요.
lessonSkillsKo:
  learn: 호텔 체크인
  substitute: 포함된 것 묻기
  listen: 프런트 안내 듣기
expressions:
  - es: Tengo una reservación a nombre de [Kim].
    ko: 김이라는 이름으로 예약했어요.
    pattern: Tengo una reservación a nombre de + 이름
    register: neutral
    noteKo: 호텔과 식당에서 모두 써요. 멕시코에서는 예약을 주로 reservación이라고 해요.
    patternNoteKo: a nombre de 뒤에 예약한 사람을 넣어요. 성만 말해도 돼요.
    keywords: [호텔, 숙소, 체크인, hotel]
    substitutions:
      - Tengo una reservación a nombre de [Mina]. | 미나 | 미나라는 이름으로 예약했어요.
      - Tengo una reservación a nombre de [mi amigo]. | 제 친구 | 친구 이름으로 예약했어요.
      - Tengo una reservación a nombre de [mi empresa]. | 저희 회사 | 회사 이름으로 예약했어요.
    recallPrompt: elena | Recepción, ¿en qué le puedo ayudar? | 프런트입니다. 무엇을 도와드릴까요?
  - es: ¿Incluye [desayuno]?
    ko: 조식 포함이에요?
    pattern: ¿Incluye + 명사?
    register: neutral
    noteKo: 요금에 무엇이 들어 있는지 물어요. 숙소, 투어, 세트 메뉴에 두루 써요.
    patternNoteKo: 주어는 요금이라서 뒤에 복수가 와도 incluye 그대로예요.
    keywords: [호텔, 아침 식사]
    substitutions:
      - ¿Incluye [impuestos]? | 세금 | 세금 포함이에요?
      - ¿Incluye [toallas]? | 수건 | 수건도 포함이에요?
      - ¿Incluye [transporte]? | 교통편 | 교통편 포함이에요?
    recallPrompt: elena | Son novecientos pesos la noche. | 하룻밤에 900페소예요.
  - es: No sirve [la regadera].
    ko: 샤워기가 안 돼요.
    pattern: No sirve + 물건
    register: neutral
    noteKo: 멕시코에서 고장 났다고 할 때 흔히 쓰는 말이에요. 샤워기는 regadera예요.
    patternNoteKo: 고장 난 물건을 뒤에 붙여요. 여러 개면 no sirven이에요.
    keywords: [고장, 호텔]
    substitutions:
      - No sirve [la llave]. | 열쇠 | 열쇠가 안 돼요.
      - No sirve [el aire acondicionado]. | 에어컨 | 에어컨이 안 돼요.
      - No sirve [el elevador]. | 엘리베이터 | 엘리베이터가 안 돼요.
    recallPrompt: elena | ¿Hay algún problema con el baño? | 욕실에 무슨 문제라도 있으세요?
localReplies:
  speaker: elena
  noteKo: 1층은 planta baja예요. primer piso는 보통 한국의 2층이에요.
  lines:
    - ¿Cuántas noches se queda? | 몇 박 묵으세요?
    - ¿Me firma aquí, por favor? | 여기 서명해 주시겠어요?
    - Su cuarto está en la planta baja. | 방은 1층에 있어요.
    - La salida es a las doce. | 체크아웃은 12시예요.
dialogues:
  - titleKo: 오아하카의 첫인사
    situationKo: 긴 버스 여행 끝에 미나가 호텔에 체크인해요.
    noteKo: 오아하카는 따뜻하게 마시는 chocolate로 유명해요.
    icon: key-variant
    cast: [mina, elena]
    lines:
      - elena | ¡Bienvenida a Oaxaca! | 오아하카에 오신 걸 환영해요!
      - mina | Tengo una reservación a nombre de [Kim]. | 김이라는 이름으로 예약했어요.
      - elena | Sí, tres noches. Su cuarto es el doce. | 네, 3박이네요. 방은 12호예요.
      - mina | Gracias. ¡Qué [rico huele]! | 고맙습니다. 냄새가 정말 좋네요!
      - elena | Es chocolate. En las tardes es gratis. | 핫초코예요. 오후에는 무료예요.
      - mina | ¿Puedo vivir aquí? | 저 여기서 살아도 돼요?
    question: 미나의 방은 몇 호일까요? | 12호 | el doce
    fast:
      titleKo: 미나의 방은 몇 호일까?
      changes:
        3: Sí, dos noches. Su cuarto es el trece. | 네, 2박이네요. 방은 13호예요.
      questions:
        - 미나의 방은 몇 호일까요? | 13호 | el trece
        - 미나는 호텔에서 몇 박을 할까요? | 2박 | dos noches
  - titleKo: 늦잠이냐 조식이냐
    situationKo: 늦잠을 잘 생각이던 준호가 프런트 직원에게 물어요.
    noteKo: chilaquiles는 튀긴 토르티야에 살사를 부은 아침 메뉴예요.
    icon: silverware-fork-knife
    cast: [junho, diego]
    lines:
      - junho | Una pregunta. ¿Incluye [desayuno]? | 하나 여쭤볼게요. 조식 포함이에요?
      - diego | Sí, de siete a nueve, en la terraza. | 네, 7시부터 9시까지 테라스에서요.
      - junho | ¡Qué [temprano]! Prefiero [dormir]. | 너무 이르네요! 그냥 잘래요.
      - diego | Mañana hay chilaquiles con queso. | 내일은 치즈 올린 칠라킬레스가 나오는데요.
      - junho | ¿Puede [llamarme a las siete]? | 7시에 전화 좀 주시겠어요?
      - diego | Con gusto. Todos dicen lo mismo. | 그럼요. 다들 그렇게 말씀하세요.
    question: 조식은 어디에서 먹을까요? | 테라스 | en la terraza
    fast:
      titleKo: 조식은 어디서 먹을까?
      changes:
        2: Sí, de siete a ocho, en el jardín. | 네, 7시부터 8시까지 정원에서요.
      questions:
        - 조식은 어디에서 먹을까요? | 정원 | en el jardín
        - 조식은 몇 시에 끝날까요? | 8시 | a ocho
  - titleKo: 머리에 거품을 얹고
    situationKo: 씻다 말고 나온 준호가 프런트로 내려와요.
    noteKo: ahorita가 언제인지 모르겠으면 몇 분인지 다시 물어보세요.
    icon: shower-head
    cast: [junho, carmen]
    lines:
      - carmen | ¿Qué pasó, joven? | 무슨 일이에요, 손님?
      - junho | No sirve [la regadera] del cuarto seis. | 6호 샤워기가 안 돼요.
      - carmen | Ahorita viene el plomero. | 배관공이 금방 올 거예요.
      - junho | ¿Ahorita en cuántos minutos? | 금방이면 몇 분 뒤요?
      - carmen | En unos cuarenta. | 한 40분쯤요.
      - junho | ¡Pero tengo champú en el pelo! | 머리에 샴푸가 그대로인데요!
      - carmen | ¡Ay, pobre! Use el baño de aquí. | 아이고, 저런! 여기 욕실을 써요.
    question: 배관공은 몇 분쯤 뒤에 올까요? | 40분쯤 | unos cuarenta
    fast:
      titleKo: 배관공은 언제 올까?
      changes:
        2: No sirve [la regadera] del cuarto diez. | 10호 샤워기가 안 돼요.
        5: En unos treinta. | 한 30분쯤요.
      questions:
        - 배관공은 몇 분쯤 뒤에 올까요? | 30분쯤 | unos treinta
        - 샤워기가 고장 난 방은 몇 호일까요? | 10호 | cuarto diez
  - titleKo: 사라진 예약
    situationKo: 호텔을 옮긴 미나의 이름이 오늘 명단에 없어요.
    noteKo: para 뒤에 날짜가 오면 그날로 잡힌 예약이라는 뜻이에요.
    icon: calendar-question
    cast: [mina, elena]
    lines:
      - mina | Tengo una reservación a nombre de [Mina Kim]. | 김미나라는 이름으로 예약했어요.
      - elena | A ver. Es para mañana, no para hoy. | 어디 볼까요. 오늘이 아니라 내일인데요.
      - mina | ¡Ay, no! ¿Y no hay otro cuarto? | 어떡해! 다른 방은 없나요?
      - elena | Solo uno con balcón, al mismo precio. | 발코니 있는 방 하나뿐인데, 같은 값에 드릴게요.
      - mina | ¿De verdad? ¡Qué [suerte]! | 정말요? 운이 좋네요!
      - elena | Fue un buen error. | 실수하길 잘하셨네요.
    question: 예약은 언제로 되어 있었을까요? | 내일 | para mañana
    fast:
      titleKo: 예약은 언제였을까?
      changes:
        2: A ver. Es para el lunes, no para hoy. | 어디 볼까요. 오늘이 아니라 월요일인데요.
        4: Solo uno con cocina, al mismo precio. | 주방 있는 방 하나뿐인데, 같은 값에 드릴게요.
      questions:
        - 예약은 언제로 되어 있었을까요? | 월요일 | para el lunes
        - 하나 남은 방에는 뭐가 딸려 있을까요? | 주방 | con cocina
  - titleKo: 유적보다 점심
    situationKo: 프런트에서 투어 전단을 본 루시아가 미나를 불러요.
    noteKo: 몬테 알반은 오아하카 근교의 언덕 위에 있는 고대 도시예요.
    icon: van-passenger
    cast: [mina, lucia]
    lines:
      - lucia | Mira, Mina, mañana hay un paseo a Monte Albán. | 미나야, 봐. 내일 몬테 알반 투어가 있어.
      - mina | ¿A qué hora [sale del hotel]? | 호텔에서 몇 시에 출발해?
      - lucia | A las diez. Son [seiscientos] pesos. | 10시에. 600페소야.
      - mina | ¿Incluye [comida]? | 점심 포함이야?
      - lucia | Sí, mole negro. Y también el museo. | 응, 몰레 네그로. 박물관도 포함이고.
      - mina | ¿Mole? No digas más. ¡Vamos! | 몰레? 더 말할 것도 없어. 가자!
    question: 투어 요금은 얼마일까요? | 600페소 | seiscientos
    fast:
      titleKo: 투어 요금은 얼마일까?
      changes:
        3: A las ocho. Son [setecientos] pesos. | 8시에. 700페소야.
      questions:
        - 투어 요금은 얼마일까요? | 700페소 | setecientos
        - 투어는 몇 시에 출발할까요? | 8시 | A las ocho
mission:
  titleKo: 체크인하고 방 바꾸기
  goalKo: 예약을 확인해 체크인하고, 욕실 문제를 알려요.
  partner: elena
  partnerKo: 처음 보는 40대 프런트 직원
  turns:
    - line: Buenas tardes. ¿En qué le puedo servir? | 안녕하세요. 무엇을 도와드릴까요?
      intentKo: 김이라는 성으로 잡아 둔 내 방이 있다고 알려요.
      reply: Tengo una reservación a nombre de Kim. | 김이라는 이름으로 예약했어요.
      distractors:
        - Tienes una reservación a nombre de Kim. | person | tienes는 네가 가지고 있다는 뜻이라 내 예약은 tengo로 말해요.
        - Tengo una reservación a número de Kim. | word_choice | número는 번호이고 예약자 이름 앞에는 a nombre de를 써요.
    - line: Aquí está. Son dos noches, ¿verdad? | 여기 있네요. 2박 맞으시죠?
      intentKo: 직원이 말한 기간이 맞아요. 되풀이해 확인해요.
      reply: Sí, dos noches. | 네, 2박이요.
      distractors:
        - Sí, doce noches. | misheard_detail | doce는 12이고, 직원은 한 음절인 dos(2)라고 했어요.
        - Sí, dos semanas. | misheard_detail | semanas는 주이고, 직원은 밤을 뜻하는 noches라고 했어요.
    - line: Son mil ochocientos en total. ¿Alguna pregunta? | 모두 1,800페소예요. 궁금한 점 있으세요?
      intentKo: 아침밥 값을 따로 내야 하는지 알아봐요.
      reply: ¿Incluye desayuno? | 조식 포함이에요?
      distractors:
        - ¿Incluye la cena? | word_choice | cena는 저녁 식사이고 아침 식사는 desayuno예요.
        - ¿Dónde desayuno? | question_type | dónde는 먹는 장소를 묻는 말이라 요금에 들었는지는 알 수 없어요.
    - line: Sí, se sirve hasta las diez, en el patio. | 네, 안뜰에서 10시까지 드려요.
      intentKo: 들은 마감 시각과 장소를 되짚어요.
      reply: Hasta las diez, en el patio. | 10시까지, 안뜰에서요.
      distractors:
        - Desde las diez, en el patio. | misheard_detail | desde는 ~부터이고, 직원은 ~까지인 hasta라고 했어요.
        - Hasta las diez, en el cuarto. | misheard_detail | cuarto는 방이고, 조식 장소는 안뜰인 patio예요.
    - line: Hola de nuevo. ¿Todo bien con el cuarto? | 또 뵙네요. 방은 괜찮으세요?
      intentKo: 씻으려는데 물이 안 나와요. 문제를 알려요.
      reply: Disculpe, no sirve la regadera. | 죄송한데, 샤워기가 안 돼요.
      distractors:
        - Disculpe, no sirve la tele. | word_choice | tele는 텔레비전이고 샤워기는 regadera예요.
        - Disculpe, no sirvo la regadera. | person | sirvo는 주어가 나일 때의 형태라서 고장 난 물건에는 sirve를 써요.
    - line: ¡Qué pena! El plomero no viene hoy. | 죄송해서 어쩌죠! 배관공이 오늘은 안 와요.
      intentKo: 서로 존대하는 사이예요. 다른 방을 부탁해요.
      reply: ¿Me da otro cuarto, por favor? | 다른 방으로 주시겠어요?
      distractors:
        - Oye, dame otro cuarto. | register | oye와 dame는 tú에게 하는 명령이라 존대하던 직원에게는 거칠게 들려요.
        - ¿Le doy otro cuarto? | person | le doy는 내가 직원에게 방을 준다는 뜻이에요.
  registerNote:
    noteKo: 직원이 말하는 su cuarto는 손님의 방이에요. usted에게는 su, tú에게는 tu를 써요. su는 제삼자의 것도 가리켜서 문맥으로 구별해요.
    casual: Tu cuarto ya está listo. | 네 방 준비 다 됐어.
    polite: Su cuarto ya está listo. | 손님 방이 준비됐어요.
