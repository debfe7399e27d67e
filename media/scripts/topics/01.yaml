id: 1
nameKo: 인사
register: polite
scene: guesthouse
sceneKo: 게스트하우스의 아침 식탁
summaryKo: 인사를 건네고 안부를 주고받아요.
lessonSkillsKo:
  learn: 첫 아침 인사
  substitute: 때에 맞는 인사
  listen: 안부 묻는 말 듣기
respellings:
  pijama: piyama
expressions:
  - es: "[Buenos días], ¿cómo está?"
    ko: 좋은 아침이에요. 잘 지내세요?
    pattern: 인사말 + ¿cómo está?
    register: polite
    noteKo: 어른이나 처음 보는 분께 하는 인사예요. 멕시코에서는 용건보다 인사가 먼저예요.
    patternNoteKo: 정오까지는 días, 해 질 때까지는 tardes, 그 뒤는 noches예요.
    otherRegister: Buenos días, ¿cómo estás? | 좋은 아침! 잘 지내?
    keywords: [굿모닝, 안부, 반가워요]
    substitutions:
      - "[Buenas tardes], ¿cómo está? | 오후 인사 | (오후에) 안녕하세요. 잘 지내세요?"
      - "[Buenas noches], ¿cómo está? | 저녁 인사 | (저녁에) 안녕하세요. 잘 지내세요?"
      - "[Hola], ¿cómo está? | 아무 때나 하는 인사 | 안녕하세요. 잘 지내세요?"
    recallPrompt: carmen | ¡Buenos días! Pase, pase. | 좋은 아침이에요! 어서 들어와요.
  - es: "[Muy bien], ¿y usted?"
    ko: 아주 잘 지내요. 어떻게 지내세요?
    pattern: 내 상태 + ¿y usted?
    register: polite
    noteKo: 안부에 답한 뒤 ¿y usted?로 되물어요. usted는 상대를 높여 부르는 말이에요.
    patternNoteKo: 앞에는 내 상태를 넣고, 뒤의 ¿y usted?는 끝을 올려 말해요.
    otherRegister: Muy bien, ¿y tú? | 아주 잘 지내. 너는?
    keywords: [잘 지내, 괜찮아요]
    substitutions:
      - "[Todo bien], ¿y usted? | 다 좋아요 | 다 좋아요. 어떻게 지내세요?"
      - "[Más o menos], ¿y usted? | 그저 그래요 | 그저 그래요. 어떻게 지내세요?"
      - "[Excelente], ¿y usted? | 최고예요 | 최고예요. 어떻게 지내세요?"
    recallPrompt: ernesto | Buenas tardes, ¿cómo está? | 안녕하세요. 잘 지내요?
  - es: Hasta [luego].
    ko: 나중에 또 봬요.
    pattern: Hasta + 다시 만날 때.
    register: neutral
    noteKo: 헤어질 때 누구에게나 써요. 다시 볼 일이 없는 가게를 나설 때도 이렇게 인사해요.
    patternNoteKo: hasta 뒤에 다시 만날 때를 넣어요. h는 소리 내지 않아요.
    keywords: [안녕히 가세요, 안녕히 계세요, 잘 가, adiós]
    substitutions:
      - Hasta [mañana]. | 내일 | 내일 봬요.
      - Hasta [pronto]. | 곧 | 곧 또 봬요.
      - Hasta [el lunes]. | 월요일 | 월요일에 봬요.
    recallPrompt: carmen | Bueno, ya me voy. ¡Adiós! | 자, 이만 갈게요. 잘 있어요!
localReplies:
  speaker: carmen
  noteKo: 안부를 묻는 말은 여러 가지예요. cómo로 물으면 muy bien으로 답해 보세요.
  lines:
    - Buenos días, ¿cómo amaneció? | 좋은 아침이에요. 잘 잤어요?
    - ¡Qué gusto! ¿Cómo le va? | 반가워요! 어떻게 지내요?
    - Pásele, está en su casa. | 들어와요. 내 집처럼 편히 있어요.
    - Que tenga bonito día. | 좋은 하루 보내요.
dialogues:
  - titleKo: 이 집의 진짜 사장님
    situationKo: 멕시코에서 맞는 첫 아침, 미나가 숙소 주인 카르멘에게 인사해요.
    noteKo: mucho gusto는 처음 만났을 때 하는 "반갑습니다"예요.
    icon: cat
    cast: [mina, carmen]
    lines:
      - mina | [Buenos días], ¿cómo está? | 좋은 아침이에요. 잘 지내세요?
      - carmen | Muy bien, gracias. ¿Café o chocolate? | 잘 지내요, 고마워요. 커피 줄까요, 코코아 줄까요?
      - mina | Chocolate, por favor. ¡Ay, un gato! | 코코아 주세요. 어머, 고양이네요!
      - carmen | Es Taco, el director del hotel. | 타코예요. 우리 호텔 사장님이죠.
      - mina | ¡Hola, señor Taco! Mucho gusto. | 안녕하세요, 타코 씨! 반갑습니다.
      - carmen | Perdón, es la hora de su siesta. | 미안해요, 지금은 낮잠 시간이시래요.
      - mina | Ah, ¡buenas noches, señor director! | 아, 안녕히 주무세요, 사장님!
    question: 고양이의 이름은 뭘까요? | 타코 | Es Taco
    fast:
      titleKo: 고양이 이름은 뭘까?
      changes:
        3: Un café, por favor. ¡Ay, un gato! | 커피 주세요. 어머, 고양이네요!
        4: Es Nacho, el director del hotel. | 나초예요. 우리 호텔 사장님이죠.
        5: ¡Hola, señor Nacho! Mucho gusto. | 안녕하세요, 나초 씨! 반갑습니다.
      questions:
        - 고양이의 이름은 뭘까요? | 나초 | Es Nacho
        - 미나는 어떤 음료를 골랐을까요? | 커피 | Un café
  - titleKo: 몸은 아직 한국 시간
    situationKo: 시차 적응이 덜 된 준호가 아침을 먹으러 내려와요.
    noteKo: ¿Cómo amaneció?는 "안녕히 주무셨어요?" 같은 아침 안부예요.
    icon: sleep
    cast: [junho, carmen]
    lines:
      - carmen | ¿Cómo amaneció, Junho? | 잘 잤어요, 준호 씨?
      - junho | [Muy bien], ¿y usted? | 아주 잘 잤어요. 안녕히 주무셨어요?
      - carmen | Muy bien, gracias. ¿Papaya o mango? | 잘 잤어요, 고마워요. 파파야 줄까요, 망고 줄까요?
      - junho | Mango, por favor. Ah, ¡y buenas noches! | 망고 주세요. 아, 그리고 좋은 밤이에요!
      - carmen | ¿Noches? ¡Son las ocho de la mañana! | 밤이요? 아침 여덟 시예요!
      - junho | Perdón, es que en Corea es de noche. | 죄송해요, 한국은 지금 밤이거든요.
      - carmen | Ay, joven. Usted necesita un café. | 아이고, 총각. 커피부터 마셔야겠네요.
    question: 준호는 어떤 과일을 골랐을까요? | 망고 | Mango, por favor
    fast:
      titleKo: 어떤 과일을 골랐을까?
      changes:
        4: Papaya, por favor. Ah, ¡y buenas noches! | 파파야 주세요. 아, 그리고 좋은 밤이에요!
        7: Ay, joven. Usted necesita una siesta. | 아이고, 총각. 낮잠 좀 자야겠네요.
      questions:
        - 준호는 어떤 과일을 골랐을까요? | 파파야 | Papaya, por favor
        - 카르멘은 준호에게 뭐가 필요하다고 했을까요? | 낮잠 | una siesta
  - titleKo: 끝나지 않는 작별 인사
    situationKo: 첫 나들이에 들뜬 미나를 카르멘이 자꾸 불러 세워요.
    noteKo: doña는 나이 지긋한 여성의 이름 앞에 붙여요. 남성은 don이에요.
    icon: door-open
    cast: [mina, carmen]
    lines:
      - mina | Doña Carmen, voy al museo. Hasta [luego]. | 카르멘 아주머니, 박물관에 가요. 이따 봬요.
      - carmen | ¡Un momento, Mina! ¿Y su cámara? | 잠깐만요, 미나 씨! 카메라는요?
      - mina | ¡Ay, gracias! Ahora sí, hasta [luego]. | 앗, 고맙습니다! 이제 진짜 다녀올게요.
      - carmen | ¿Y su celular? | 휴대폰은요?
      - mina | ¡Ay, no! Gracias. Hasta [la noche]. | 아, 이런! 고맙습니다. 저녁에 봬요.
      - carmen | Mina, ¿y va en pijama? | 미나 씨, 그런데 잠옷 바람으로 가요?
      - mina | Ay, mejor voy mañana. | 아, 그냥 내일 갈래요.
    question: 미나는 어디에 가려고 할까요? | 박물관 | al museo
    fast:
      titleKo: 미나는 어디로 나설까?
      changes:
        1: Doña Carmen, voy al parque. Hasta [luego]. | 카르멘 아주머니, 공원에 가요. 이따 봬요.
        2: ¡Un momento, Mina! ¿Y su pasaporte? | 잠깐만요, 미나 씨! 여권은요?
      questions:
        - 미나는 어디에 가려고 할까요? | 공원 | al parque
        - 미나가 맨 처음 깜빡한 물건은 뭘까요? | 여권 | su pasaporte
  - titleKo: 아침 인사가 안 통해요
    situationKo: 늦잠을 잔 준호가 식탁에서 이웃 에르네스토를 만나요.
    noteKo: 낮 열두 시가 지나면 buenas tardes로 인사해요.
    icon: weather-sunny
    cast: [junho, ernesto]
    lines:
      - junho | ¡Don Ernesto! [Buenos días], ¿cómo está? | 에르네스토 어르신! 좋은 아침이에요. 잘 지내세요?
      - ernesto | Buenas tardes, joven. Ya son las dos. | 오후 인사를 해야죠, 젊은이. 벌써 두 시예요.
      - junho | ¿Las dos? ¿Y mi desayuno? | 두 시요? 그럼 제 아침밥은요?
      - ernesto | ¿Los tamales? Deliciosos, gracias. | 타말 말이에요? 맛있던데요. 고마워요.
      - junho | ¡Ay, no! ¿Ya no hay más? | 아, 안 돼! 이제 더 없어요?
      - ernesto | Hay un yogur. ¡Buen provecho! | 요구르트가 하나 있어요. 맛있게 들어요!
      - junho | Ay, necesito tres alarmas. | 아, 알람이 세 개는 있어야겠어요.
    question: 준호에게 남은 음식은 뭘까요? | 요구르트 | un yogur
    fast:
      titleKo: 남은 음식은 뭘까?
      changes:
        4: ¿Las quesadillas? Deliciosas, gracias. | 케사디야 말이에요? 맛있던데요. 고마워요.
        6: Hay cereal. ¡Buen provecho! | 시리얼이 있어요. 맛있게 들어요!
      questions:
        - 준호에게 남은 음식은 뭘까요? | 시리얼 | cereal
        - 에르네스토가 먹어 버린 음식은 뭘까요? | 케사디야 | Las quesadillas
  - titleKo: 나 아저씨 아니야
    situationKo: 아침 배달을 온 또래 디에고에게 미나가 깍듯이 인사해요.
    noteKo: 또래끼리는 ¿y usted? 대신 ¿y tú?라고 되물어요.
    icon: bicycle
    cast: [mina, diego]
    lines:
      - diego | ¡Llegó el pan! Hola, ¿cómo estás? | 빵 왔어요! 안녕, 잘 지내?
      - mina | [Muy bien], ¿y usted, señor? | 아주 잘 지내요. 선생님은요?
      - diego | ¿Señor? ¡El señor es mi papá! Soy Diego. | 선생님? 그건 우리 아빠지! 난 디에고야.
      - mina | Perdón. [Buenos días], ¿cómo está, Diego? | 미안해요. 좋은 아침이에요. 잘 지내세요, 디에고?
      - diego | Estás, estás. ¡Somos amigos! | 말 놔, 말 놔. 우리 친구잖아!
      - mina | Bueno, amigo. ¡Hasta [mañana]! | 알았어, 친구. 내일 봐!
    question: 두 사람은 언제 또 볼까요? | 내일 | mañana
    fast:
      titleKo: 무엇을 배달하러 왔을까?
      changes:
        1: ¡Llegó la fruta! Hola, ¿cómo estás? | 과일 왔어요! 안녕, 잘 지내?
        6: Bueno, amigo. ¡Hasta [el lunes]! | 알았어, 친구. 월요일에 봐!
      questions:
        - 디에고는 무엇을 배달하러 왔을까요? | 과일 | la fruta
        - 미나와 디에고는 언제 또 볼까요? | 월요일 | el lunes
mission:
  titleKo: 숙소에서 맞는 첫 아침
  goalKo: 주인과 인사하고 아침을 먹은 뒤 숙소를 나서요.
  partner: carmen
  partnerKo: 어제 처음 만난 60대 숙소 주인
  turns:
    - line: ¡Buenos días! Pase, por favor. | 좋은 아침이에요! 어서 들어와요.
      intentKo: 같은 인사로 답하고, 어른께 맞는 말로 안부를 여쭤요.
      reply: Buenos días, ¿cómo está? | 좋은 아침이에요. 잘 지내세요?
      distractors:
        - Buenos días, ¿cómo estás? | register | estás는 친한 사이에 쓰는 형태라서 어제 만난 어른께는 está를 써요.
        - Buenas noches, ¿cómo está? | misheard_detail | 주인은 아침 인사를 했는데 buenas noches는 해가 진 뒤의 인사예요.
    - line: Bien, gracias. ¿Cómo amaneció? | 잘 지내요, 고마워요. 잘 잤어요?
      intentKo: 푹 잤다고 답하고, 주인은 어떠셨는지 되물어요.
      reply: Muy bien, ¿y usted? | 아주 잘 잤어요. 안녕히 주무셨어요?
      distractors:
        - Muy bien, ¿y tú? | register | tú는 또래나 친한 사람에게 쓰고, 아직 낯선 어른께는 usted를 써요.
        - Muy bien, ¿y yo? | person | yo는 "나"라서 내 안부를 도로 묻는 말이 돼요.
    - line: Hoy no hay café. Hay té o chocolate. | 오늘은 커피가 없어요. 차나 코코아가 있어요.
      intentKo: 오늘 마실 수 있다고 한 음료 중에서 골라요.
      reply: Un té, por favor. | 차 한 잔 주세요.
      distractors:
        - Un café, por favor. | misheard_detail | no hay café는 커피가 없다는 말이에요.
        - Un taco, por favor. | word_choice | taco는 음식이고, 주인이 권한 음료는 té와 chocolate예요.
    - line: Aquí tiene. Mire, él es don Ernesto. | 여기 있어요. 참, 이분은 에르네스토 씨예요.
      intentKo: 소개받은 분의 이름을 부르며 첫인사를 해요.
      reply: Mucho gusto, don Ernesto. | 반갑습니다, 에르네스토 어르신.
      distractors:
        - Mucho gusto, don Fernando. | misheard_detail | 소개받은 이름은 Fernando가 아니라 Ernesto예요.
        - Por favor, don Ernesto. | word_choice | por favor는 부탁하는 말이고, 첫인사는 mucho gusto예요.
    - line: ¿Y cómo está el té? | 차 맛은 어때요?
      intentKo: 질문에 맞게 칭찬으로 답해요.
      reply: Delicioso, gracias. | 맛있어요. 고맙습니다.
      distractors:
        - Mañana, gracias. | question_type | cómo는 어떤지 묻는 말인데 mañana(내일)는 때를 답한 거예요.
        - Terrible, gracias. | word_choice | terrible는 형편없다는 뜻이고, 맛있다는 칭찬은 delicioso예요.
    - line: ¿Ya se va a Puebla? Nos vemos el lunes. | 이제 푸에블라로 가요? 월요일에 봐요.
      intentKo: 주인이 말한 날을 넣어 작별 인사를 해요.
      reply: Sí, hasta el lunes. | 네, 월요일에 봬요.
      distractors:
        - Sí, hasta el viernes. | misheard_detail | 주인은 viernes(금요일)가 아니라 lunes(월요일)에 보자고 했어요.
        - Sí, desde el lunes. | word_choice | desde는 "~부터"이고, 다시 만날 날 앞에는 hasta를 붙여요.
  registerNote:
    noteKo: tú는 반말, usted는 존댓말과 비슷하지만 똑같지는 않아요. 나이보다 친한 정도가 중요해서 부모님께도 대개 tú를 써요.
    casual: Muy bien, ¿y tú? | 아주 잘 지내. 너는?
    polite: Muy bien, ¿y usted? | 아주 잘 지내요. 어떻게 지내세요?
