id: 12
nameKo: 시간
register: casual
scene: apartment
sceneKo: 룸메이트와 사는 아파트
summaryKo: 시각과 영업시간을 듣고 하루를 계획해요.
lessonSkillsKo:
  learn: 몇 시인지 말하기
  substitute: 하루 일정 묻기
  listen: 시각 알아듣기
respellings:
  pijama: piyama
expressions:
  - es: ¿A qué hora [abre el museo]?
    ko: 박물관은 몇 시에 열어요?
    pattern: ¿A qué hora + 동사?
    register: neutral
    noteKo: 어떤 일이 몇 시에 있는지 물어요. 지금 시각은 ¿Qué hora es?로 물어요.
    patternNoteKo: a qué hora 바로 뒤에 동사가 오고, 주어는 그다음이에요.
    keywords: [영업시간, 오픈]
    substitutions:
      - ¿A qué hora [cierra el mercado]? | 시장이 닫다 | 시장은 몇 시에 닫아요?
      - ¿A qué hora [es el desayuno]? | 아침 식사가 있다 | 아침 식사는 몇 시예요?
      - ¿A qué hora [salimos]? | 우리가 나가다 | 우리 몇 시에 나가요?
    recallPrompt: sofia | Mañana vamos al museo. | 내일 박물관 가자.
  - es: Son las [dos y media].
    ko: 두 시 반이에요.
    pattern: Son las + 시각
    register: neutral
    noteKo: 지금 시각을 말해요. 한 시만은 Es la una라고 해요.
    patternNoteKo: y media는 30분, y cuarto는 15분, en punto는 정각이에요.
    keywords: [시간, 시각]
    substitutions:
      - Son las [ocho y cuarto]. | 8시 15분 | 8시 15분이에요.
      - Son las [doce en punto]. | 12시 정각 | 12시 정각이에요.
      - Son las [diez de la noche]. | 밤 10시 | 밤 10시예요.
    recallPrompt: sofia | Oye, ¿qué hora es? | 저기, 지금 몇 시야?
  - es: Abre de [nueve] a [seis].
    ko: 9시부터 6시까지 열어요.
    pattern: Abre de + 시각 + a + 시각
    register: neutral
    noteKo: 영업시간을 말해요. de 뒤가 여는 시각, a 뒤가 닫는 시각이에요.
    patternNoteKo: de와 a로 시간대를 말할 때는 las를 흔히 빼요.
    keywords: [영업시간, 운영 시간]
    substitutions:
      - Abre de [diez] a [cinco]. | 10시, 5시 | 10시부터 5시까지 열어요.
      - Abre de [siete] a [tres]. | 7시, 3시 | 7시부터 3시까지 열어요.
      - Abre de [martes] a [domingo]. | 화요일, 일요일 | 화요일부터 일요일까지 열어요.
    recallPrompt: lucia | ¿Qué horario tiene el museo? | 박물관 운영 시간이 어떻게 돼?
localReplies:
  speaker: sofia
  noteKo: 멕시코에서는 몇 분 전을 para로 말해요. 분이 먼저, 시가 나중이에요.
  lines:
    - Faltan diez para las ocho. | 8시 10분 전이야.
    - Cierra a las cinco de la tarde. | 오후 5시에 닫아.
    - Todavía es temprano. | 아직 일러.
    - ¡Apúrate, ya es muy tarde! | 서둘러, 벌써 많이 늦었어!
dialogues:
  - titleKo: 너무 부지런한 여행자
    situationKo: 벽시계가 멈춘 집에서 미나가 자는 소피아를 깨워요.
    noteKo: son las는 지금 몇 시, a las는 몇 시에라는 뜻이에요.
    icon: sleep
    cast: [mina, sofia]
    lines:
      - mina | ¡Arriba, Sofía! Ya estoy lista. | 일어나, 소피아! 나 준비 다 했어.
      - sofia | Mina, son las [seis de la mañana]. | 미나야, 지금 아침 6시야.
      - mina | ¿Y a qué hora [abre el museo]? | 박물관은 몇 시에 여는데?
      - sofia | A las diez. Todavía es temprano. | 10시에. 아직 일러.
      - mina | Ay, perdón. ¿Te hago un café? | 앗, 미안. 커피 타 줄까?
      - sofia | Sí, pero en dos horas. Buenas noches. | 응, 근데 두 시간 뒤에. 잘 자.
    question: 박물관은 몇 시에 열까요? | 10시 | A las diez
    fast:
      titleKo: 박물관은 몇 시에 열까?
      changes:
        2: Mina, son las [cinco de la mañana]. | 미나야, 지금 새벽 5시야.
        4: A las nueve. Todavía es temprano. | 9시에. 아직 일러.
      questions:
        - 박물관은 몇 시에 열까요? | 9시 | A las nueve
        - 미나가 소피아를 깨운 건 몇 시일까요? | 새벽 5시 | cinco de la mañana
  - titleKo: 점심은 대체 언제 먹어
    situationKo: 점심 초대를 받은 준호가 디에고의 부엌만 쳐다봐요.
    noteKo: la comida는 점심이기도 해요. 멕시코는 한국보다 점심이 늦어요.
    icon: pot-steam
    cast: [junho, diego]
    lines:
      - diego | Voy a empezar a cocinar. ¿Qué hora es? | 슬슬 요리를 시작해 볼까. 지금 몇 시야?
      - junho | Son las [dos y media]. ¿Y la comida? | 2시 반이야. 점심은?
      - diego | Tranquilo, comemos a las cuatro. | 느긋하게 있어. 4시에 먹을 거야.
      - junho | ¡En Corea comemos a las doce! | 한국에서는 12시에 먹는단 말이야!
      - diego | Pobre. ¿Quieres un plátano? | 딱해라. 바나나 하나 먹을래?
      - junho | Ya me comí todos. Perdón, Diego. | 벌써 내가 다 먹었어. 미안해, 디에고.
    question: 점심은 몇 시에 먹을까요? | 4시 | a las cuatro
    fast:
      titleKo: 점심은 몇 시에 먹을까?
      changes:
        3: Tranquilo, comemos a las tres y media. | 느긋하게 있어. 3시 반에 먹을 거야.
        5: Pobre. ¿Quieres un mango? | 딱해라. 망고 하나 먹을래?
      questions:
        - 점심은 몇 시에 먹을까요? | 3시 반 | a las tres y media
        - 디에고가 권한 과일은 뭘까요? | 망고 | un mango
  - titleKo: 마지막 깨끗한 옷
    situationKo: 빨래가 밀린 소피아가 미나에게 빨래방 시간을 물어요.
    noteKo: lavandería는 빨래방이에요. 맡기면 무게를 달아 값을 매겨요.
    icon: washing-machine
    cast: [mina, sofia]
    lines:
      - sofia | Mina, ¿sabes si hoy abre la lavandería? | 미나야, 오늘 빨래방 여는지 알아?
      - mina | Sí, abre de [nueve] a [tres]. | 응, 9시부터 3시까지 열어.
      - sofia | ¡Faltan treinta minutos! | 30분 남았잖아!
      - mina | ¿Por qué no vas mañana? | 내일 가지 그래?
      - sofia | Es que ya no tengo ropa limpia. | 이제 깨끗한 옷이 없단 말이야.
      - mina | Oye, ¿esa es mi blusa? | 잠깐, 그거 내 블라우스야?
      - sofia | ¡Ya es muy tarde! ¡Adiós! | 너무 늦었다! 갔다 올게!
    question: 빨래방은 오늘 몇 시에 닫을까요? | 3시 | de nueve a tres
    fast:
      titleKo: 빨래방은 몇 시에 열까?
      changes:
        2: Sí, abre de [ocho] a [tres]. | 응, 8시부터 3시까지 열어.
        6: Oye, ¿esa es mi pijama? | 잠깐, 그거 내 잠옷이야?
      questions:
        - 빨래방은 몇 시에 문을 열까요? | 8시 | de ocho a tres
        - 소피아는 미나의 어떤 옷을 입었을까요? | 잠옷 | mi pijama
  - titleKo: 벽시계만 믿었더니
    situationKo: 준호와 마테오가 한국 대 멕시코 축구 중계를 기다려요.
    noteKo: partido는 경기, no sirve는 고장 났다는 뜻이에요.
    icon: soccer
    cast: [junho, mateo]
    lines:
      - junho | Oye, Mateo, ¿a qué hora [es el partido]? | 마테오, 경기가 몇 시야?
      - mateo | A las tres. Mira, son las [dos y media]. | 3시. 봐, 지금 2시 반이야.
      - junho | Ese reloj no sirve. ¡Son las [cuatro]! | 저 시계 고장 났어. 지금 4시야!
      - mateo | ¡No puede ser! ¡La tele, rápido! | 말도 안 돼! 텔레비전, 빨리!
      - junho | ¡Corea dos, México cero! | 한국 2, 멕시코 0!
      - mateo | Ay. Esa tele tampoco sirve. | 윽. 저 텔레비전도 고장이네.
    question: 지금은 실제로 몇 시일까요? | 4시 | Son las cuatro
    fast:
      titleKo: 진짜 시각은 몇 시일까?
      changes:
        3: Ese reloj no sirve. ¡Son las [cuatro y media]! | 저 시계 고장 났어. 지금 4시 반이야!
        5: ¡Corea tres, México cero! | 한국 3, 멕시코 0!
      questions:
        - 지금은 실제로 몇 시일까요? | 4시 반 | cuatro y media
        - 한국은 몇 골을 넣었을까요? | 세 골 | Corea tres
  - titleKo: 카르멘 할머니의 약속
    situationKo: 놀러 온 카르멘이 멈춘 벽시계를 보고 시간을 물어요.
    noteKo: ¿Qué hora tiene?는 어른이나 모르는 사람에게 시각을 묻는 말이에요.
    icon: watch
    cast: [mina, carmen]
    lines:
      - mina | Muchas gracias por [los tamales]. | 타말 정말 감사해요.
      - carmen | De nada. ¿Qué hora tiene, Mina? | 뭘요. 지금 몇 시예요, 미나 씨?
      - mina | Son las [cuatro y cuarto]. | 4시 15분이에요.
      - carmen | ¡Uy! Tengo clase de baile. | 어머! 춤 수업이 있는데.
      - mina | ¡Qué [bien]! ¿Con quién va? | 멋져요! 누구랑 가세요?
      - carmen | Con don Ernesto. Pero es un secreto. | 에르네스토 씨랑요. 근데 이건 비밀이에요.
      - mina | Tranquila, yo no hablo español. | 걱정 마세요. 저 스페인어 못해요.
    question: 카르멘은 무슨 수업에 갈까요? | 춤 수업 | clase de baile
    fast:
      titleKo: 무슨 수업에 갈까?
      changes:
        3: Son las [once y media]. | 11시 반이에요.
        4: ¡Uy! Tengo clase de guitarra. | 어머! 기타 수업이 있는데.
      questions:
        - 카르멘은 무슨 수업에 갈까요? | 기타 수업 | clase de guitarra
        - 미나는 지금 몇 시라고 했을까요? | 11시 반 | once y media
mission:
  titleKo: 박물관 나들이 계획
  goalKo: 룸메이트와 운영 시간을 확인하고 나갈 시각을 정해요.
  partner: sofia
  partnerKo: 친한 20대 룸메이트
  turns:
    - line: ¡Buenos días! ¿Cómo estás? | 좋은 아침! 컨디션 어때?
      intentKo: 대답하고, 친한 룸메이트에게도 안부를 되물어요.
      reply: Muy bien, ¿y tú? | 아주 좋아. 너는?
      distractors:
        - Muy bien, ¿y usted? | register | 친한 또래에게 갑자기 usted를 쓰면 거리를 두는 것처럼 들려요.
        - Muy bien, ¿y ella? | person | ella는 다른 여자를 가리키고, 눈앞의 친구는 tú예요.
    - line: Bien. ¿Vamos hoy al museo? | 좋아. 오늘 박물관 갈까?
      intentKo: 좋다고 하고, 문 여는 시각을 알아봐요.
      reply: Sí. ¿A qué hora abre el museo? | 그래. 박물관은 몇 시에 열어?
      distractors:
        - Sí. ¿Dónde está el museo? | question_type | dónde는 장소를 묻는 말이고 시각은 a qué hora로 물어요.
        - Sí. ¿A qué hora cierra el museo? | word_choice | cierra는 닫는다는 뜻이고 연다는 말은 abre예요.
    - line: Abre de diez a seis. ¿Lo anotas? | 10시부터 6시까지 열어. 적어 둘래?
      intentKo: 들은 운영 시간을 소리 내어 적어요.
      reply: Listo. Abre de diez a seis. | 적었어. 10시부터 6시까지.
      distractors:
        - Listo. Abre de diez a siete. | misheard_detail | siete는 7이고, 닫는 시각은 seis(6)라고 했어요.
        - Listo. Abre de nueve a seis. | misheard_detail | nueve는 9이고, 여는 시각은 diez(10)라고 했어요.
    - line: Mi celular no prende. ¿Qué hora es? | 내 휴대폰이 안 켜져. 지금 몇 시야?
      intentKo: 내 휴대폰에는 9시 30분이라고 떠요.
      reply: Son las nueve y media. | 9시 반이야.
      distractors:
        - A las nueve y media. | question_type | a las는 몇 시에 하느냐는 질문의 답이고 지금 시각은 son las로 말해요.
        - Son las nueve y tres. | word_choice | y tres는 3분이고 30분은 y media나 y treinta예요.
    - line: ¡Ay, hoy tengo clase! Mejor salimos a las doce. | 앗, 오늘 수업 있다! 12시에 나가는 게 낫겠어.
      intentKo: 바뀐 출발 시각을 확인하며 괜찮다고 해요.
      reply: Está bien, a las doce. | 괜찮아, 12시에 가자.
      distractors:
        - Está bien, a las dos. | misheard_detail | dos는 2이고, 소피아는 두 음절인 doce(12)라고 했어요.
        - Está bien, son las doce. | word_choice | son las doce는 지금이 12시라는 뜻이라 약속 시각에는 a las를 써요.
    - line: Perdón por el cambio. No hay problema, ¿verdad? | 시간 바꿔서 미안해. 문제없는 거지?
      intentKo: 전혀 문제없으니 기다리겠다고 안심시켜요.
      reply: No, ninguno. Aquí te espero. | 응, 전혀 없어. 여기서 기다릴게.
      distractors:
        - Sí hay. Aquí te espero. | korean_transfer | 한국어의 응과 달리 sí hay는 문제가 있다는 뜻이 돼요.
        - No, ninguno. Aquí me esperas. | person | me esperas는 네가 나를 기다린다는 뜻이에요.
  registerNote:
    noteKo: 말을 걸 때 친구에게는 oye, 어른이나 모르는 사람에게는 oiga라고 해요. 뒤의 qué hora es는 상대를 가리키지 않아서 그대로예요.
    casual: Oye, ¿qué hora es? | 저기, 지금 몇 시야?
    polite: Oiga, ¿qué hora es? | 저기요, 지금 몇 시예요?
