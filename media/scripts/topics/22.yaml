id: 22
nameKo: 일과 직업
register: polite
scene: intercity-bus
sceneKo: 푸에블라를 오가는 시외버스
summaryKo: 옆자리 승객과 하는 일을 이야기해요.
lessonSkillsKo:
  learn: 직업 묻고 답하기
  substitute: 내 일터와 할 일
  listen: 옆자리 승객 말 듣기
expressions:
  - es: ¿A qué se dedica [usted]?
    ko: 무슨 일을 하세요?
    pattern: ¿A qué se dedica + 사람?
    register: polite
    noteKo: 직업을 묻는 가장 무난한 말이에요. 학생이나 살림하는 분에게도 쓸 수 있어요.
    patternNoteKo: usted 자리에 다른 한 사람을 넣어도 se dedica는 그대로예요.
    otherRegister: ¿A qué te dedicas tú? | 넌 무슨 일 해?
    keywords: [직업]
    substitutions:
      - ¿A qué se dedica [su hijo]? | 아드님 | 아드님은 무슨 일을 하세요?
      - ¿A qué se dedica [su esposa]? | 아내분 | 아내분은 무슨 일을 하세요?
      - ¿A qué se dedica [su hermana]? | 여동생분 | 여동생분은 무슨 일을 하세요?
    recallPrompt: elena | Yo viajo mucho por mi trabajo. | 저는 일 때문에 많이 돌아다녀요.
  - es: Trabajo en [una oficina].
    ko: 사무실에서 일해요.
    pattern: Trabajo en + 일터
    register: neutral
    noteKo: 회사원이라고 말하고 싶을 때 딱 맞아요. 직업 이름을 몰라도 일터만 말하면 통해요.
    patternNoteKo: 일터 앞에는 un이나 una를 붙이고, 집은 그냥 en casa라고 해요.
    keywords: [직장, 회사원]
    substitutions:
      - Trabajo en [un banco]. | 은행 | 은행에서 일해요.
      - Trabajo en [una escuela]. | 학교 | 학교에서 일해요.
      - Trabajo en [casa]. | 집 | 집에서 일해요.
    recallPrompt: ernesto | ¿Y usted dónde trabaja? | 그럼 어디서 일하세요?
  - es: Tengo que [trabajar mañana].
    ko: 내일 일해야 해요.
    pattern: Tengo que + 동사 원형
    register: neutral
    noteKo: 해야 할 일을 말해요. 권유를 사양할 때 이유로 덧붙이면 부드럽게 들려요.
    patternNoteKo: que 뒤에는 -ar, -er, -ir로 끝나는 동사 원형을 그대로 써요.
    keywords: [바빠요, 출근]
    substitutions:
      - Tengo que [hacer una llamada]. | 전화 한 통 하다 | 전화 한 통 해야 해요.
      - Tengo que [salir temprano]. | 일찍 나가다 | 일찍 나가야 해요.
      - Tengo que [regresar hoy]. | 오늘 돌아가다 | 오늘 돌아가야 해요.
    recallPrompt: carmen | ¿Por qué no se queda otro día? | 하루 더 있다 가지 그래요?
localReplies:
  speaker: ernesto
  noteKo: 직업은 ¿En qué trabaja?로도 물어요. chamba는 일을 뜻하는 멕시코 입말이에요.
  lines:
    - Y usted, ¿en qué trabaja allá? | 그럼 거기서는 무슨 일 하세요?
    - ¿Viene por trabajo o de paseo? | 일하러 왔어요, 놀러 왔어요?
    - Yo ya estoy jubilado. | 나는 이제 은퇴했어요.
    - Ahorita hay mucha chamba. | 요즘 일이 많아요.
dialogues:
  - titleKo: 옆자리의 맛있는 냄새
    situationKo: 아침을 거른 미나 옆에 바구니를 든 승객이 앉았어요.
    noteKo: 직업을 말할 때는 Soy cocinera처럼 un, una 없이 말해요.
    icon: basket
    cast: [mina, rosa]
    lines:
      - mina | Señora, su canasta huele muy rico. | 아주머니, 바구니에서 맛있는 냄새가 나요.
      - rosa | Son tamales, para una boda. | 타말이에요. 결혼식에 가져가요.
      - mina | ¡Son muchos! ¿A qué se dedica [usted]? | 정말 많네요! 무슨 일을 하세요?
      - rosa | Soy cocinera. ¿Ya desayunó? | 요리사예요. 아침은 먹었어요?
      - mina | Todavía no. Tengo [mucha hambre]. | 아직요. 배가 너무 고파요.
      - rosa | Tome uno. Nadie los va a contar. | 하나 들어요. 아무도 안 세어 볼 테니까.
    question: 바구니의 음식은 어디에 가져갈까요? | 결혼식 | para una boda
    fast:
      titleKo: 바구니에 뭐가 들었을까?
      changes:
        2: Son tacos, para una escuela. | 타코예요. 학교에 가져가요.
      questions:
        - 바구니에는 뭐가 들었을까요? | 타코 | Son tacos
        - 바구니의 음식은 어디에 가져갈까요? | 학교 | para una escuela
  - titleKo: 엔지니어의 비법
    situationKo: 에르네스토 아저씨가 준호의 직업을 듣고 반가워해요.
    noteKo: 멕시코에서는 기계를 켤 때 prender, 끌 때 apagar를 써요.
    icon: wrench
    cast: [junho, ernesto]
    lines:
      - ernesto | Usted es ingeniero, ¿verdad? | 엔지니어라고 했지요?
      - junho | Sí. Trabajo en [una compañía de barcos]. | 네. 선박 회사에서 일해요.
      - ernesto | ¡Qué [suerte]! No sirve [mi celular]. | 마침 잘됐네요! 내 휴대폰이 안 돼요.
      - junho | A ver. Lo apago, lo prendo y listo. | 어디 볼게요. 껐다 켜면, 됐습니다.
      - ernesto | ¿Y así le hace en su trabajo? | 회사에서도 그렇게 고쳐요?
      - junho | Sí, pero es un secreto. | 네, 그런데 비밀이에요.
    question: 준호는 어떤 회사에서 일할까요? | 선박 회사 | barcos
    fast:
      titleKo: 뭐가 고장 났을까?
      changes:
        2: Sí. Trabajo en [una compañía de carros]. | 네. 자동차 회사에서 일해요.
        3: ¡Qué [suerte]! No sirve [mi reloj]. | 마침 잘됐네요! 내 시계가 안 돼요.
      questions:
        - 에르네스토의 어떤 물건이 고장 났을까요? | 시계 | mi reloj
        - 준호는 어떤 회사에서 일할까요? | 자동차 회사 | carros
  - titleKo: 휴가 중에 온 연락
    situationKo: 미나가 버스에서 노트북을 펴자 카르멘이 말을 걸어요.
    noteKo: 푸에블라 가는 길에는 포포카테페틀 화산(volcán)이 보여요.
    icon: laptop
    cast: [mina, carmen]
    lines:
      - carmen | ¿Con la computadora en vacaciones? | 휴가 중에 컴퓨터를 켜요?
      - mina | Tengo que [mandar dos correos]. | 메일을 두 통 보내야 해요.
      - carmen | ¿Y qué hora es en Corea? | 한국은 지금 몇 시인데요?
      - mina | Son las [tres de la mañana]. | 새벽 세 시예요.
      - carmen | El jefe está dormido. ¡El volcán no! | 상사는 자고 있겠네요. 저 화산은 깨어 있고요!
      - mina | ¡Qué [grande]! Mejor trabajo luego. | 정말 크네요! 일은 나중에 할래요.
    question: 한국은 지금 몇 시일까요? | 새벽 3시 | tres de la mañana
    fast:
      titleKo: 보낼 메일은 몇 통일까?
      changes:
        2: Tengo que [mandar diez correos]. | 메일을 열 통 보내야 해요.
        4: Son las [cuatro de la mañana]. | 새벽 네 시예요.
      questions:
        - 미나는 메일을 몇 통 보내야 할까요? | 10통 | diez correos
        - 미나가 말한 한국 시각은 몇 시일까요? | 새벽 4시 | cuatro de la mañana
  - titleKo: 의사는 의사인데
    situationKo: 속이 불편한 준호가 옆자리 승객의 말에 귀가 번쩍 뜨여요.
    noteKo: paciente는 환자예요. 남녀 모두 같은 형태를 써요.
    icon: stethoscope
    cast: [junho, elena]
    lines:
      - elena | Voy a Puebla a ver a un paciente. | 환자를 보러 푸에블라에 가요.
      - junho | ¡Ay, doctora! Me duele [el estómago]. | 아, 선생님! 제가 배가 아파서요.
      - elena | Uy, joven, no lo puedo ayudar. | 어쩌죠, 저는 도와드릴 수가 없어요.
      - junho | ¿No? ¿A qué se dedica [usted]? | 네? 무슨 일을 하시는데요?
      - elena | Curo caballos. Pero traigo té. | 말을 치료해요. 그래도 차는 있어요.
      - junho | Si es para personas, sí, gracias. | 사람이 마시는 거라면, 감사히 받을게요.
    question: 옆자리 승객은 누구를 치료할까요? | 말(동물) | caballos
    fast:
      titleKo: 준호는 어디가 아플까?
      changes:
        2: ¡Ay, doctora! Me duele [la cabeza]. | 아, 선생님! 제가 머리가 아파서요.
        5: Curo gatos. Pero traigo té. | 고양이를 치료해요. 그래도 차는 있어요.
      questions:
        - 준호는 어디가 아플까요? | 머리 | la cabeza
        - 준호의 옆자리 승객은 누구를 치료할까요? | 고양이 | gatos
  - titleKo: 하루만 선생님이 되어 줘
    situationKo: 돌아오는 버스에서 마테오가 숙제를 채점하고 있어요.
    noteKo: primaria는 초등학교, secundaria는 중학교예요.
    icon: pencil
    cast: [mina, mateo]
    lines:
      - mina | ¿De quién es tanta tarea? | 그 많은 숙제는 누구 거야?
      - mateo | De mis alumnos. Trabajo en [una primaria]. | 우리 반 애들 거. 나 초등학교에서 일해.
      - mina | ¡Qué [bonito]! ¿Cuántos son? | 멋지다! 몇 명이야?
      - mateo | Treinta. ¿Vienes el lunes a hablar de Corea? | 서른 명. 월요일에 와서 한국 얘기 해 줄래?
      - mina | Me da pena [hablar en público]. | 사람들 앞에서 말하는 건 쑥스러운데.
      - mateo | Con dulces, te van a querer. | 사탕만 있으면 다들 널 좋아할걸.
      - mina | Bueno, llevo un kilo. | 좋아, 1킬로 가져갈게.
    question: 마테오의 학생은 몇 명일까요? | 30명 | Treinta
    fast:
      titleKo: 학교에 언제 갈까?
      changes:
        4: Veinte. ¿Vienes el jueves a hablar de Corea? | 스무 명. 목요일에 와서 한국 얘기 해 줄래?
      questions:
        - 미나는 무슨 요일에 학교에 갈까요? | 목요일 | el jueves
        - 마테오의 학생은 몇 명일까요? | 20명 | Veinte
mission:
  titleKo: 옆자리 어르신과 대화
  goalKo: 서로 하는 일을 묻고, 갑작스러운 초대의 날짜를 조정해요.
  partner: ernesto
  partnerKo: 버스에서 처음 만난 70대 승객
  turns:
    - line: Trae computadora. ¿Dónde trabaja usted? | 컴퓨터를 들고 다니네요. 어디서 일해요?
      intentKo: 평범한 회사원이라고 알려 드려요.
      reply: Trabajo en una oficina. | 사무실에서 일해요.
      distractors:
        - Trabajan en una oficina. | person | trabajan은 다른 사람들이 일한다는 뜻이라서 내 얘기는 trabajo예요.
        - Trabajo de nueve a siete. | question_type | dónde는 장소를 묻는 말인데 근무 시간을 답했어요.
    - line: Qué bien. Yo nunca trabajé en una oficina. | 그렇군요. 나는 사무실에서 일해 본 적이 없어요.
      intentKo: 어르신의 직업을 여쭤봐요.
      reply: ¿A qué se dedica usted? | 무슨 일을 하세요?
      distractors:
        - ¿A qué te dedicas tú? | register | te dedicas는 tú에게 쓰는 형태라서 처음 뵌 어르신께는 se dedica를 써요.
        - ¿A qué me dedico yo? | person | me dedico라고 하면 내 직업이 뭐냐고 묻는 말이 돼요.
    - line: Ya estoy jubilado. Ahora ayudo a mi hija. | 이제 은퇴했어요. 요즘은 딸을 도와요.
      intentKo: 어르신이 돕는다는 그 가족의 직업을 여쭤봐요.
      reply: ¿Y a qué se dedica su hija? | 따님은 무슨 일을 하세요?
      distractors:
        - ¿Y a qué se dedica su esposa? | misheard_detail | 어르신이 돕는 사람은 아내(esposa)가 아니라 딸(hija)이에요.
        - ¿Y a qué se dedica nuestra hija? | person | nuestra hija는 나와 어르신의 딸이 되니 su hija라고 해요.
    - line: Tiene un restaurante. ¿Por qué no viene a comer mañana? | 식당을 해요. 내일 밥 먹으러 오지 그래요?
      intentKo: 어르신이 말한 바로 그날은 일이 있다고 사양해요.
      reply: Gracias, pero tengo que trabajar mañana. | 감사하지만 내일은 일해야 해요.
      distractors:
        - Gracias, pero tengo que trabajar hoy. | misheard_detail | 어르신은 오늘(hoy)이 아니라 내일(mañana) 오라고 했어요.
        - Gracias, pero tienen que trabajar mañana. | person | tienen que는 그쪽 분들이 해야 한다는 뜻이라서 내 일은 tengo que예요.
    - line: Entonces venga el sábado. Abrimos a las dos. | 그럼 토요일에 와요. 두 시에 열어요.
      intentKo: 들은 요일과 문 여는 시각에 맞춰 가겠다고 해요.
      reply: Perfecto, voy el sábado a las dos. | 좋아요, 토요일 두 시에 갈게요.
      distractors:
        - Perfecto, voy el sábado a las doce. | misheard_detail | doce는 12시이고, 어르신은 2시인 dos라고 했어요.
        - Perfecto, voy el lunes a las dos. | misheard_detail | lunes는 월요일이고, 어르신은 토요일인 sábado라고 했어요.
    - line: Allá nos vemos. Mire, ya llegamos a Puebla. | 거기서 봐요. 저기, 벌써 푸에블라네요.
      intentKo: 내리기 전에 초대해 주신 데 감사드려요.
      reply: Muchas gracias por su invitación. | 초대해 주셔서 정말 감사합니다.
      distractors:
        - Muchas gracias por tu invitación. | register | tu는 말을 놓는 사이에 쓰니 처음 뵌 어르신께는 su라고 해요.
        - Perdón por su invitación. | word_choice | perdón은 사과하는 말이고, 고마울 때는 gracias예요.
  registerNote:
    noteKo: 스페인어에는 제삼자를 높이는 -시-가 없어요. 어머니가 일하셔도 동생이 일해도 trabaja예요. 듣는 사람에 따라 tu와 su만 바뀌어요.
    casual: ¿Dónde trabaja tu mamá? | 너희 어머니는 어디서 일하셔?
    polite: ¿Dónde trabaja su mamá? | 어머님은 어디서 일하세요?
