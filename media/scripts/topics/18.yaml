id: 18
nameKo: 건강과 약국
register: polite
scene: pharmacy
sceneKo: 진료실이 딸린 동네 약국
summaryKo: 아픈 곳과 알레르기를 말하고 약을 사요.
lessonSkillsKo:
  learn: 아픈 곳 말하기
  substitute: 증상 바꿔 말하기
  listen: 약사의 질문 듣기
expressions:
  - es: Me duele [el estómago].
    ko: 배가 아파요.
    pattern: Me duele + 아픈 곳
    register: neutral
    noteKo: me가 이미 내 몸임을 알려 줘서, 아픈 곳 앞에는 보통 el이나 la를 써요.
    patternNoteKo: 아픈 곳이 주어예요. 두 발처럼 복수면 me duelen이에요.
    keywords: [병원, 복통, 통증, 배탈]
    substitutions:
      - Me duele [la cabeza]. | 머리 | 머리가 아파요.
      - Me duele [la garganta]. | 목 | 목이 아파요.
      - Me duele [la espalda]. | 등 | 등이 아파요.
    recallPrompt: elena | Dígame, ¿qué le duele? | 말씀하세요. 어디가 아프세요?
  - es: Necesito algo para [la tos].
    ko: 기침약이 필요해요.
    pattern: Necesito algo para + 증상
    register: neutral
    noteKo: 약 이름을 몰라도 돼요. algo para 뒤에 증상만 말하세요.
    patternNoteKo: 증상 앞에 el이나 la를 붙여요. 멕시코에서 감기는 gripa예요.
    keywords: [약, 약국, medicina]
    substitutions:
      - Necesito algo para [la gripa]. | 감기 | 감기약이 필요해요.
      - Necesito algo para [la diarrea]. | 설사 | 설사약이 필요해요.
      - Necesito algo para [el mareo]. | 멀미 | 멀미약이 필요해요.
    recallPrompt: elena | ¡Cómo tose! ¿Qué necesita? | 기침이 심하시네요! 뭐가 필요하세요?
  - es: Tengo alergia [al cacahuate].
    ko: 땅콩 알레르기가 있어요.
    pattern: Tengo alergia + al, a la 명사
    register: neutral
    noteKo: 약국과 식당에서 먼저 말하세요. 몰레나 살사에도 땅콩이 들어가곤 해요.
    patternNoteKo: 남성 명사는 al, 여성 명사는 a la, 남성 복수는 a los예요.
    keywords: [알러지, 못 먹어요]
    substitutions:
      - Tengo alergia [a la penicilina]. | 페니실린에 | 페니실린 알레르기가 있어요.
      - Tengo alergia [a los mariscos]. | 해산물에 | 해산물 알레르기가 있어요.
      - Tengo alergia [al polen]. | 꽃가루에 | 꽃가루 알레르기가 있어요.
    recallPrompt: elena | ¿Tiene alguna alergia? | 알레르기 있으세요?
localReplies:
  speaker: elena
  noteKo: receta는 처방전이에요. 약국 옆에 작은 진료실이 있는 곳이 많아요.
  lines:
    - ¿Desde cuándo se siente mal? | 언제부터 안 좋으셨어요?
    - ¿Toma algún medicamento? | 드시는 약 있으세요?
    - Para eso necesita receta. | 그건 처방전이 있어야 해요.
    - El doctor está aquí al lado. | 의사 선생님이 바로 옆에 계세요.
dialogues:
  - titleKo: 안 맵다는 말을 믿었다
    situationKo: 준호가 배를 감싸 쥐고 약국에 들어와요.
    noteKo: ¿Desde cuándo?는 언제부터냐는 질문이에요. desde로 답해요.
    icon: stomach
    cast: [junho, elena]
    lines:
      - junho | Ay, señorita. Me duele [el estómago]. | 아이고, 약사님. 배가 아파요.
      - elena | ¿Desde cuándo se siente así? | 언제부터 그러셨어요?
      - junho | Desde anoche. Comí tacos con habanero. | 어젯밤부터요. 아바네로 고추 넣은 타코를 먹었어요.
      - elena | ¿Y le dijeron que no pica? | 안 맵다고 하던가요?
      - junho | ¡Sí! ¿Cómo sabe? | 네! 어떻게 아세요?
      - elena | Siempre dicen eso. Pase con el doctor. | 다들 그렇게 말하거든요. 진료실로 들어가세요.
    question: 준호는 언제부터 아팠을까요? | 어젯밤 | Desde anoche
    fast:
      titleKo: 언제부터 아팠을까?
      changes:
        3: Desde el sábado. Comí sopa con habanero. | 토요일부터요. 아바네로 고추 넣은 수프를 먹었어요.
      questions:
        - 준호는 언제부터 아팠을까요? | 토요일 | Desde el sábado
        - 준호는 뭘 먹고 탈이 났을까요? | 고추 넣은 수프 | sopa con habanero
  - titleKo: 마리아치와 보낸 밤
    situationKo: 목이 쉰 미나가 콜록거리며 약국 직원에게 다가가요.
    noteKo: pastilla는 알약이에요. 목캔디도 pastilla라고 해요.
    icon: microphone-variant
    cast: [mina, diego]
    lines:
      - mina | Hola, joven. Necesito algo para [la tos]. | 안녕하세요. 기침약이 필요해요.
      - diego | ¿También tiene fiebre? | 열도 있으세요?
      - mina | No. Ayer canté tres horas con un mariachi. | 아뇨. 어제 마리아치랑 세 시간 노래했거든요.
      - diego | ¡Con razón! Hay pastillas de miel o de limón. | 어쩐지! 목캔디가 꿀맛하고 라임맛이 있어요.
      - mina | Las de miel. ¿Puedo cantar hoy? | 꿀맛이요. 오늘 노래해도 돼요?
      - diego | Hoy mejor solo baile. | 오늘은 춤만 추시는 게 좋겠어요.
    question: 미나는 무슨 맛 목캔디를 골랐을까요? | 꿀맛 | Las de miel
    fast:
      titleKo: 무슨 맛을 골랐을까?
      changes:
        3: No. Ayer canté cinco horas con un mariachi. | 아뇨. 어제 마리아치랑 다섯 시간 노래했거든요.
        5: Las de limón. ¿Puedo cantar hoy? | 라임맛이요. 오늘 노래해도 돼요?
      questions:
        - 미나는 무슨 맛 목캔디를 골랐을까요? | 라임맛 | Las de limón
        - 미나는 어제 몇 시간 노래했을까요? | 다섯 시간 | cinco horas
  - titleKo: 마음만 받을게요
    situationKo: 약국에서 차례를 기다리던 카르멘이 준호에게 간식을 권해요.
    noteKo: ¿De qué es?는 재료를 묻는 말이에요. 먹기 전에 꼭 물어보세요.
    icon: candy-outline
    cast: [junho, carmen]
    lines:
      - carmen | ¡Cuánta gente! ¿Quiere un mazapán? | 사람이 많네요! 마사판 하나 먹을래요?
      - junho | Se ve rico. ¿De qué es? | 맛있어 보여요. 뭘로 만든 거예요?
      - carmen | De cacahuate. | 땅콩이요.
      - junho | Uy, no puedo. Tengo alergia [al cacahuate]. | 앗, 못 먹어요. 땅콩 알레르기가 있어요.
      - carmen | ¡Qué bueno que preguntó! Tome una naranja. | 물어보길 잘했네요! 오렌지 받아요.
      - junho | Gracias. Usted es como mi abuela. | 고맙습니다. 꼭 저희 할머니 같으세요.
    question: 카르멘은 과자 대신 뭘 줬을까요? | 오렌지 | una naranja
    fast:
      titleKo: 과자 대신 뭘 줬을까?
      changes:
        5: ¡Qué bueno que preguntó! Tome un plátano. | 물어보길 잘했네요! 바나나 받아요.
        6: Gracias. Usted es como mi mamá. | 고맙습니다. 꼭 저희 엄마 같으세요.
      questions:
        - 카르멘은 과자 대신 뭘 줬을까요? | 바나나 | un plátano
        - 준호는 카르멘이 누구 같다고 했을까요? | 엄마 | mi mamá
  - titleKo: 의사 선생님은 식사 중
    situationKo: 피라미드에 다녀온 미나가 끙끙대며 진료실을 찾아요.
    noteKo: salió a comer는 점심 먹으러 나갔다는 뜻이에요.
    icon: doctor
    cast: [mina, elena]
    lines:
      - mina | Me duele [el pie]. ¿Está el doctor? | 발이 아파요. 의사 선생님 계세요?
      - elena | Salió a comer. Regresa a las cuatro. | 식사하러 가셨어요. 4시에 돌아오실 거예요.
      - mina | Lo espero. Ayer subí una pirámide. | 기다릴게요. 어제 피라미드에 올라갔거든요.
      - elena | También hay una doctora aquí arriba. | 바로 위층에 다른 선생님도 계세요.
      - mina | ¿Hay elevador? | 엘리베이터 있어요?
      - elena | Solo escaleras. | 계단뿐이에요.
      - mina | Gracias. Aquí estoy muy [bien]. | 고맙지만 저는 여기가 딱 좋아요.
    question: 의사는 몇 시에 돌아올까요? | 4시 | a las cuatro
    fast:
      titleKo: 미나는 어디가 아플까?
      changes:
        1: Me duele [la espalda]. ¿Está el doctor? | 등이 아파요. 의사 선생님 계세요?
        2: Salió a comer. Regresa a las tres. | 식사하러 가셨어요. 3시에 돌아오실 거예요.
      questions:
        - 미나는 어디가 아플까요? | 등 | la espalda
        - 의사는 몇 시에 돌아올까요? | 3시 | a las tres
  - titleKo: 멀미 안 한다더니
    situationKo: 산길 버스 여행을 앞두고 미나와 마테오가 약국에 들러요.
    noteKo: mareo는 멀미나 어지럼증, me mareo는 멀미를 한다는 뜻이에요.
    icon: road-variant
    cast: [mina, mateo]
    lines:
      - mateo | ¿Qué buscas? El camión sale a las nueve. | 뭐 찾아? 버스 9시에 출발해.
      - mina | Necesito algo para [el mareo]. ¿Y tú? | 멀미약이 필요해. 너는?
      - mateo | Yo nunca me mareo. | 난 멀미 같은 거 안 해.
      - mina | ¡Qué [suerte]! Son seis horas de curvas. | 좋겠다! 꼬불꼬불한 길로 여섯 시간인데.
      - mateo | ¿Tanto? Me llevo [una caja]. | 그렇게나? 나도 한 통 살래.
      - mina | ¿No que nunca? | 안 한다며?
      - mateo | Es para un amigo. | 친구 줄 거야.
    question: 굽은 길을 몇 시간 가야 할까요? | 여섯 시간 | seis horas
    fast:
      titleKo: 몇 시간을 가야 할까?
      changes:
        1: ¿Qué buscas? El camión sale a las once. | 뭐 찾아? 버스 11시에 출발해.
        4: ¡Qué [suerte]! Son siete horas de curvas. | 좋겠다! 꼬불꼬불한 길로 일곱 시간인데.
      questions:
        - 굽은 길을 몇 시간 가야 할까요? | 일곱 시간 | siete horas
        - 버스는 몇 시에 출발할까요? | 11시 | a las once
mission:
  titleKo: 약국에서 증상 말하기
  goalKo: 증상과 알레르기를 알리고 진료받을 방법을 알아내요.
  partner: elena
  partnerKo: 처음 보는 40대 약사
  turns:
    - line: Buenas tardes. ¿Se siente mal? ¿Qué le duele? | 안녕하세요. 몸이 안 좋으세요? 어디가 아프세요?
      intentKo: 뭘 잘못 먹고 체했어요. 아픈 곳을 알려요.
      reply: Me duele el estómago. | 배가 아파요.
      distractors:
        - Le duele el estómago. | person | 질문의 le를 그대로 쓰면 내가 아닌 다른 사람이 아프다는 뜻이에요.
        - Me duele la cabeza. | word_choice | cabeza는 머리이고 배는 estómago예요.
    - line: ¿Desde cuándo le duele? | 언제부터 아프세요?
      intentKo: 하루 전 시장에서 많이 먹고 아파요. 질문에 맞게 답해요.
      reply: Desde ayer. | 어제부터요.
      distractors:
        - En el mercado. | question_type | desde cuándo는 시작된 때를 묻는 말인데 장소로 답했어요.
        - Desde mañana. | word_choice | mañana는 내일이고 어제는 ayer예요.
    - line: Entiendo. ¿Tiene alguna otra molestia? | 그렇군요. 또 불편한 데 있으세요?
      intentKo: 밤새 콜록거렸어요. 그 약도 부탁해요.
      reply: Sí, necesito algo para la tos. | 네, 기침약이 필요해요.
      distractors:
        - Sí, necesito algo para el mareo. | word_choice | mareo는 멀미이고 기침은 tos예요.
        - Sí, necesitas algo para la tos. | person | necesitas는 네가 필요하다는 뜻이라 내 얘기는 necesito로 해요.
    - line: Antes de darle algo, ¿tiene alguna alergia? | 약을 드리기 전에요, 알레르기 있으세요?
      intentKo: 땅콩을 먹으면 두드러기가 나요.
      reply: Tengo alergia al cacahuate. | 땅콩 알레르기가 있어요.
      distractors:
        - Tengo alergia al aguacate. | word_choice | aguacate는 아보카도이고 땅콩은 cacahuate예요.
        - Soy alergia al cacahuate. | word_choice | alergia는 명사라서 soy가 아니라 tengo와 함께 써요.
    - line: Mejor vea al doctor, pero no está. Llega a las seis. | 진료를 받는 게 좋겠는데, 선생님이 안 계세요. 6시에 오실 거예요.
      intentKo: 의사가 온다는 시각에 맞춰 다시 오겠다고 해요.
      reply: Entonces regreso a las seis. | 그럼 6시에 다시 올게요.
      distractors:
        - Entonces regreso a las siete. | misheard_detail | siete는 7이고, 의사는 seis(6)에 온다고 했어요.
        - Entonces regreso en seis días. | misheard_detail | a las seis는 엿새 뒤가 아니라 6시라는 뜻이에요.
    - line: Muy bien. ¿Quiere un suero? Hay de coco y de fresa. | 좋아요. 수분 보충 음료 드릴까요? 코코넛맛과 딸기맛이 있어요.
      intentKo: 있다고 한 맛 중 하나를 약사에게 정중하게 부탁해요.
      reply: ¿Me da uno de fresa, por favor? | 딸기맛 하나 주시겠어요?
      distractors:
        - ¿Me da uno de uva, por favor? | misheard_detail | uva는 포도인데, 있다고 한 맛은 coco와 fresa예요.
        - Oye, pásame uno de fresa. | register | oye와 pásame는 친구에게 쓰는 말이라 존대하던 약사에게는 맞지 않아요.
  registerNote:
    noteKo: 스페인어에는 나를 낮추는 저가 없어요. 의사 앞에서도 친구 앞에서도 me duele는 같고, 상대에게 하는 mira와 mire만 달라져요.
    casual: Mira, me duele aquí. | 봐, 나 여기가 아파.
    polite: Mire, me duele aquí. | 보세요, 저 여기가 아파요.
