id: 23
nameKo: 공부
register: casual
scene: library
sceneKo: 도서관의 언어 교환 모임
summaryKo: 모르는 말을 묻고 어려운 점을 말해요.
lessonSkillsKo:
  learn: 첫 언어 교환
  substitute: 모르는 단어 묻기
  listen: 칭찬과 조언 듣기
expressions:
  - es: Estoy aprendiendo [español].
    ko: 스페인어를 배우고 있어요.
    pattern: Estoy aprendiendo + 배우는 것
    register: neutral
    noteKo: 요즘 배우는 중이라는 뜻이에요. 천천히 말해 달라고 부탁하기 전에 꺼내기 좋아요.
    patternNoteKo: 명사는 바로 붙이고, 동사 앞에는 a를 넣어요.
    keywords: [공부, 학생]
    substitutions:
      - Estoy aprendiendo [inglés]. | 영어 | 영어를 배우고 있어요.
      - Estoy aprendiendo [a cocinar]. | 요리하는 법 | 요리를 배우고 있어요.
      - Estoy aprendiendo [a manejar]. | 운전하는 법 | 운전을 배우고 있어요.
    recallPrompt: sofia | ¿Qué idioma estás aprendiendo? | 어느 나라 말 배우고 있어?
  - es: ¿Cómo se dice [esto] en español?
    ko: 이건 스페인어로 뭐라고 해요?
    pattern: ¿Cómo se dice + 궁금한 것 + en español?
    register: neutral
    noteKo: 물건이나 사진을 가리키며 물으면 돼요. 대답은 흔히 Se dice로 시작해요.
    patternNoteKo: 내 가까이 있는 것은 esto, 상대 쪽에 있는 것은 eso예요.
    keywords: [번역, 통역]
    substitutions:
      - ¿Cómo se dice [eso] en español? | 그것 | 그건 스페인어로 뭐라고 해요?
      - ¿Cómo se dice [este color] en español? | 이 색 | 이 색은 스페인어로 뭐라고 해요?
      - ¿Cómo se dice [este número] en español? | 이 숫자 | 이 숫자는 스페인어로 뭐라고 해요?
    recallPrompt: diego | ¿Qué palabra estás buscando? | 무슨 단어 찾고 있어?
  - es: Me cuesta trabajo [pronunciar la erre].
    ko: rr 발음이 어려워요.
    pattern: Me cuesta trabajo + 동사 원형
    register: neutral
    noteKo: 애써도 잘 안 된다는 말이에요. 여기서 trabajo는 직장이 아니라 수고를 뜻해요.
    patternNoteKo: 어려운 일을 동사 원형으로 붙여요. cuesta는 바뀌지 않아요.
    keywords: [힘들어요]
    substitutions:
      - Me cuesta trabajo [entender]. | 알아듣다 | 알아듣기가 어려워요.
      - Me cuesta trabajo [hablar rápido]. | 빨리 말하다 | 빨리 말하기가 어려워요.
      - Me cuesta trabajo [recordar nombres]. | 이름을 기억하다 | 이름을 기억하기가 어려워요.
    recallPrompt: lucia | ¿Qué es lo más difícil para ti? | 넌 뭐가 제일 어려워?
localReplies:
  speaker: sofia
  noteKo: 스페인어를 하면 꼭 듣게 되는 말들이에요. cuánto tiempo가 들리면 기간을 답하세요.
  lines:
    - ¿Cuánto tiempo llevas estudiando? | 공부한 지 얼마나 됐어?
    - ¡Oye, se te entiende muy bien! | 와, 네 말 아주 잘 알아듣겠어!
    - Casi, casi. A ver, otra vez. | 거의 됐어. 자, 한 번 더.
    - ¿Quieres que te lo escriba? | 내가 적어 줄까?
dialogues:
  - titleKo: 준호의 수상한 말투
    situationKo: 모임에 늦은 마테오를 준호가 비장하게 맞이해요.
    noteKo: telenovela는 사랑과 배신이 가득한 멕시코식 연속극이에요.
    icon: comment-question
    cast: [junho, mateo]
    lines:
      - mateo | Perdón por [llegar tarde]. | 늦어서 미안.
      - junho | ¡Mateo, me rompes el corazón! | 마테오, 네가 내 가슴을 찢어 놓는구나!
      - mateo | ¿Qué? ¿Por qué hablas así? | 뭐? 말투가 왜 그래?
      - junho | Estoy aprendiendo [español con telenovelas]. | 연속극으로 스페인어를 배우고 있거든.
      - mateo | ¿Cuántas horas al día? | 하루에 몇 시간씩?
      - junho | Tres, amor mío. | 세 시간, 내 사랑.
      - mateo | Desde hoy, mejor practicamos tú y yo. | 오늘부터는 그냥 나랑 연습하자.
    question: 준호는 하루에 몇 시간 공부할까요? | 3시간 | Tres
    fast:
      titleKo: 뭘로 공부하고 있을까?
      changes:
        4: Estoy aprendiendo [español con canciones]. | 노래로 스페인어를 배우고 있거든.
        6: Cinco, amor mío. | 다섯 시간, 내 사랑.
      questions:
        - 준호는 뭘로 스페인어를 배울까요? | 노래 | con canciones
        - 준호는 하루에 몇 시간 공부할까요? | 5시간 | Cinco
  - titleKo: 단어 하나에 수업 한 번
    situationKo: 미나가 한국어 시험을 앞둔 소피아와 나란히 공부해요.
    noteKo: beca는 장학금이에요. para 뒤에는 무엇을 위한 일인지가 나와요.
    icon: translate
    cast: [mina, sofia]
    lines:
      - mina | Sofía, ¿cómo se dice [esto] en español? | 소피아, 이건 스페인어로 뭐라고 해?
      - sofia | Cuaderno. Ahora ayúdame tú. | 쿠아데르노, 공책이야. 이제 날 도와줘.
      - mina | ¿Cuándo es tu examen de coreano? | 한국어 시험이 언제야?
      - sofia | El viernes. Es para una beca en Seúl. | 금요일. 서울 가는 장학금이 걸렸어.
      - mina | Yo te ayudo y tú pagas los tacos. | 내가 도와줄 테니 타코는 네가 사.
      - sofia | ¡Claro que sí, maestra! | 물론이죠, 선생님!
    question: 소피아의 시험은 무슨 요일일까요? | 금요일 | El viernes
    fast:
      titleKo: 시험은 언제일까?
      changes:
        4: El martes. Es para una beca en Seúl. | 화요일. 서울 가는 장학금이 걸렸어.
        5: Yo te ayudo y tú pagas el café. | 내가 도와줄 테니 커피는 네가 사.
      questions:
        - 소피아의 시험은 무슨 요일일까요? | 화요일 | El martes
        - 소피아는 수업료로 뭘 사기로 했을까요? | 커피 | el café
  - titleKo: 굴러가지 않는 혀
    situationKo: 미나가 루시아에게 발음 고민을 털어놓아요.
    noteKo: erre는 혀끝을 여러 번 떠는 소리예요. 한 번만 튕기면 뜻이 달라져요.
    icon: account-voice
    cast: [mina, lucia]
    lines:
      - lucia | ¿Y esa cara? ¿Qué pasó? | 표정이 왜 그래? 무슨 일이야?
      - mina | Me cuesta trabajo [pronunciar la erre]. | rr 발음이 어려워.
      - lucia | Di churro diez veces cada mañana. | 아침마다 추로를 열 번씩 말해 봐.
      - mina | ¿Así? ¡Churro, churro, churro! | 이렇게? 추로, 추로, 추로!
      - lucia | ¡Más bajito! Es una biblioteca. | 좀 작게! 여기 도서관이야.
      - mina | Perdón. ¿Y si vamos por unos? | 미안. 근데 우리 그거 먹으러 갈까?
      - lucia | Va, pero los pides tú. | 좋아, 대신 주문은 네가 해.
    question: 루시아는 몇 번씩 연습하라고 했을까요? | 10번 | diez veces
    fast:
      titleKo: 몇 번씩 연습할까?
      changes:
        3: Di churro veinte veces cada noche. | 밤마다 추로를 스무 번씩 말해 봐.
      questions:
        - 루시아는 몇 번씩 연습하라고 했을까요? | 20번 | veinte veces
        - 루시아는 언제 연습하라고 했을까요? | 밤마다 | cada noche
  - titleKo: 하나도 안 들리는 수업
    situationKo: 무료 수업을 듣고 나온 준호가 풀이 죽어 사서에게 가요.
    noteKo: Con razón은 이유를 알고 나서 하는 말로, ‘어쩐지’와 같아요.
    icon: door-open
    cast: [junho, elena]
    lines:
      - junho | Señorita, no entendí nada de la clase. | 저기요, 수업을 하나도 못 알아들었어요.
      - elena | Es normal. El francés es difícil. | 다들 그래요. 프랑스어가 어렵잖아요.
      - junho | ¿Cómo? ¡Estoy aprendiendo [español]! | 네? 저는 스페인어를 배우는데요!
      - elena | Ah, su clase es en el salón doce. | 아, 그 수업은 12번 교실이에요.
      - junho | ¡Con razón! Yo entré al dos. | 어쩐지! 저는 2번에 들어갔어요.
      - elena | Corra, que ya va a empezar. | 얼른 가세요, 곧 시작해요.
    question: 스페인어 수업은 몇 번 교실일까요? | 12번 | salón doce
    fast:
      titleKo: 무슨 수업을 들은 걸까?
      changes:
        2: Es normal. El italiano es difícil. | 다들 그래요. 이탈리아어가 어렵잖아요.
        4: Ah, su clase es en el salón ocho. | 아, 그 수업은 8번 교실이에요.
      questions:
        - 준호가 잘못 들어간 수업은 뭘까요? | 이탈리아어 | El italiano
        - 스페인어 수업은 몇 번 교실일까요? | 8번 | salón ocho
  - titleKo: 이름이 두 개인 새
    situationKo: 미나가 신문을 읽던 에르네스토에게 그림책을 내밀어요.
    noteKo: 칠면조는 pavo인데, 멕시코에서는 guajolote라고도 해요.
    icon: book-open-page-variant
    cast: [mina, ernesto]
    lines:
      - mina | Don Ernesto, ¿cómo se dice [esto] en español? | 어르신, 이건 스페인어로 뭐라고 해요?
      - ernesto | Pavo. Pero aquí es guajolote. | 파보, 칠면조예요. 여기선 과홀로테라고 하죠.
      - mina | ¿Puede [hablar más despacio]? | 좀 더 천천히 말씀해 주시겠어요?
      - ernesto | Guajolote. Es rico con mole. | 과홀로테. 몰레랑 먹으면 맛있어요.
      - mina | Muchas gracias por [la clase]. | 가르쳐 주셔서 정말 감사해요.
      - ernesto | Vengo los martes, y no cobro. | 난 화요일마다 와요. 수업료는 안 받고요.
    question: 에르네스토는 무슨 요일마다 올까요? | 화요일 | los martes
    fast:
      titleKo: 뭐랑 먹으면 맛있을까?
      changes:
        4: Guajolote. Es rico con arroz. | 과홀로테. 밥이랑 먹으면 맛있어요.
        6: Vengo los sábados, y no cobro. | 난 토요일마다 와요. 수업료는 안 받고요.
      questions:
        - 칠면조는 뭐랑 먹으면 맛있다고 했을까요? | 밥 | con arroz
        - 에르네스토는 무슨 요일마다 도서관에 올까요? | 토요일 | los sábados
mission:
  titleKo: 언어 교환 짝 만들기
  goalKo: 모르는 단어를 배우고 다음에 연습할 날을 정해요.
  partner: sofia
  partnerKo: 말을 놓자고 하는 20대 언어 교환 짝
  turns:
    - line: Háblame de tú, ¿eh? ¿Qué idioma estudias? | 말 편하게 해, 알았지? 어느 나라 말 공부해?
      intentKo: 요즘 공부하는 언어를 알려 줘요.
      reply: Estoy aprendiendo español. | 스페인어를 배우고 있어.
      distractors:
        - Tú estás aprendiendo español. | person | tú estás는 상대가 배운다는 뜻이라서 내 얘기는 estoy예요.
        - Estoy aprendiendo en mi casa. | question_type | qué idioma는 어떤 언어인지 묻는 말인데 장소를 답했어요.
    - line: Y yo, coreano. Pregúntame lo que quieras. | 나는 한국어. 뭐든 물어봐.
      intentKo: 손에 든 물건의 스페인어 이름이 궁금해요.
      reply: ¿Cómo se dice esto en español? | 이건 스페인어로 뭐라고 해?
      distractors:
        - ¿Cómo se dice esto en inglés? | word_choice | inglés는 영어라서 영어 이름을 묻는 말이 돼요.
        - ¿Quién dice esto en español? | question_type | quién은 누가 말하는지 묻는 말이고, 이름은 cómo se dice로 물어요.
    - line: Se dice gorra. A ver, ahora dilo tú. | 고라, 모자라고 해. 자, 이제 네가 말해 봐.
      intentKo: 너무 빨랐어요. 말을 놓기로 한 짝에게 한 번 더 부탁해요.
      reply: ¿Puedes repetirlo, por favor? | 한 번 더 말해 줄래?
      distractors:
        - ¿Puede usted repetirlo, por favor? | register | 방금 말을 놓자고 했으니 puede usted 대신 puedes를 써요.
        - ¿Puedo repetirlo, por favor? | person | puedo는 내가 다시 말해도 되냐는 뜻이에요.
    - line: Gorra. ¿Qué te cuesta trabajo? | 고라. 뭐가 어려워?
      intentKo: 방금 들은 단어의 가운데 소리가 잘 안 난다고 해요.
      reply: Me cuesta trabajo pronunciar la erre. | rr 발음이 어려워.
      distractors:
        - Me cuesta trabajo pronunciar la ele. | misheard_detail | gorra의 가운데 소리는 l(ele)이 아니라 혀를 떠는 erre예요.
        - Me cuesta dinero pronunciar la erre. | word_choice | cuesta dinero는 돈이 든다는 뜻이고, 어렵다는 cuesta trabajo예요.
    - line: Es pura práctica. ¿No tienes maestro? | 연습만 하면 돼. 선생님은 없어?
      intentKo: 선생님 없이 앱으로 공부한다고 답해요.
      reply: No, estudio con una aplicación. | 응, 앱으로 공부해.
      distractors:
        - Sí, estudio con una aplicación. | korean_transfer | Sí는 선생님이 있다는 말로 들리니, 없으면 No로 답해요.
        - No, estudias con una aplicación. | person | estudias는 네가 공부한다는 뜻이라서 estudio라고 해요.
    - line: Pues yo te ayudo. Vengo los jueves a las seis. | 그럼 내가 도와줄게. 난 목요일마다 여섯 시에 와.
      intentKo: 짝이 오는 요일과 시각을 확인하며 약속해요.
      reply: ¡Qué bien! El jueves a las seis. | 잘됐다! 목요일 여섯 시.
      distractors:
        - ¡Qué bien! El jueves a las siete. | misheard_detail | siete는 7시이고, 짝은 6시인 seis라고 했어요.
        - ¡Qué bien! El lunes a las seis. | misheard_detail | lunes는 월요일이고, 짝은 목요일인 jueves에 와요.
  registerNote:
    noteKo: Háblame de tú는 말 놓으라는 뜻이에요. 한국에서는 윗사람만 놓기도 하지만, 멕시코에서는 이 말이 나오면 보통 둘 다 tú로 바꿔요.
    casual: ¿Te puedo hablar de tú? | 말 놓아도 돼?
    polite: ¿Le puedo hablar de tú? | 말 놓아도 될까요?
