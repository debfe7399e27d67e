id: 2
nameKo: 자기소개
register: casual
scene: rooftop
sceneKo: 호스텔 옥상
summaryKo: 이름과 출신을 말하고 사는 곳을 물어요.
lessonSkillsKo:
  learn: 이름과 출신 말하기
  substitute: 내 소개로 바꾸기
  listen: 첫 만남의 질문 듣기
respellings:
  Yumin: Yumín
expressions:
  - es: Me llamo [Mina].
    ko: 제 이름은 미나예요.
    pattern: Me llamo + 이름.
    register: neutral
    noteKo: 친구에게도 어른에게도 똑같이 써요. llamo의 ll는 yo의 y와 같은 소리예요.
    patternNoteKo: 이름만 바꿔 넣어요. 성까지 말할 때는 이름이 먼저예요.
    keywords: [자기소개, 성함, 반갑습니다, mucho gusto]
    substitutions:
      - Me llamo [Junho]. | 준호 | 제 이름은 준호예요.
      - Me llamo [Yumin Kim]. | 김유민 | 제 이름은 김유민이에요.
      - Me llamo [Guadalupe]. | 과달루페 | 제 이름은 과달루페예요.
    recallPrompt: lucia | Hola, ¿cómo te llamas? | 안녕, 이름이 뭐야?
  - es: Soy de [Corea del Sur].
    ko: 한국에서 왔어요.
    pattern: Soy de + 나라나 도시.
    register: neutral
    noteKo: Corea라고만 하면 남쪽인지 북쪽인지 되묻곤 해요. del Sur가 "남쪽의"예요.
    patternNoteKo: de 뒤에는 나라도, 고향 도시도 넣을 수 있어요.
    keywords: [국적, 출신, 한국인, 한국 사람]
    substitutions:
      - Soy de [Seúl]. | 서울 | 서울에서 왔어요.
      - Soy de [México]. | 멕시코 | 멕시코에서 왔어요.
      - Soy de [Busan]. | 부산 | 부산에서 왔어요.
    recallPrompt: diego | ¿De qué país eres? | 어느 나라에서 왔어?
  - es: ¿Dónde [vives]?
    ko: 어디 살아?
    pattern: ¿Dónde + 동사?
    register: casual
    noteKo: 지금 사는 곳을 묻는 말이에요. 출신을 묻는 ¿De dónde eres?와 구별해요.
    patternNoteKo: tú에게 묻는 현재형 동사는 s로 끝나요.
    otherRegister: ¿Dónde vive? | 어디 사세요?
    keywords: [사는 곳, 집]
    substitutions:
      - ¿Dónde [trabajas]? | (네가) 일하다 | 어디서 일해?
      - ¿Dónde [estudias]? | (네가) 공부하다 | 어디서 공부해?
      - ¿Dónde [estás]? | (네가) 있다 | 어디 있어?
    recallPrompt: sofia | Mi casa está muy cerca. | 우리 집은 아주 가까워.
localReplies:
  speaker: lucia
  noteKo: 또래를 처음 만나면 듣는 말이에요. ¿Qué onda?는 친구끼리 하는 가벼운 인사예요.
  lines:
    - ¿Qué onda? ¿Cómo te llamas? | 안녕? 이름이 뭐야?
    - Oye, ¿y de dónde eres? | 근데 어디서 왔어?
    - ¿Es tu primera vez en México? | 멕시코는 처음이야?
    - Igualmente, mucho gusto. | 나도 만나서 반가워.
dialogues:
  - titleKo: 반짝이는 내 이름
    situationKo: 옥상에 올라간 미나에게 또래 루시아가 말을 걸어요.
    noteKo: mina는 스페인어로 광산이에요. yo invito는 "내가 살게"예요.
    icon: diamond-stone
    cast: [mina, lucia]
    lines:
      - lucia | Hola, soy Lucía. ¿Cómo te llamas? | 안녕, 난 루시아야. 이름이 뭐야?
      - mina | Me llamo [Mina]. Mucho gusto. | 내 이름은 미나야. 반가워.
      - lucia | ¿Mina? ¡Como una mina de oro! | 미나? 금광 할 때 그 미나네!
      - mina | Sí, pero sin oro. Soy turista. | 응, 근데 금은 없어. 여행자거든.
      - lucia | Bueno, yo invito. ¿Tacos o pizza? | 그럼 내가 살게. 타코 먹을래, 피자 먹을래?
      - mina | ¡Tacos! Lucía, eres un tesoro. | 타코! 루시아, 네가 보물이다.
    question: 두 사람은 뭘 먹기로 했을까요? | 타코 | Tacos
    fast:
      titleKo: 뭘 먹기로 했을까?
      changes:
        3: ¿Mina? ¡Como una mina de diamantes! | 미나? 다이아몬드 광산 할 때 그 미나네!
        4: Sí, pero sin diamantes. Soy turista. | 응, 근데 다이아몬드는 없어. 여행자거든.
        6: ¡Pizza! Lucía, eres un tesoro. | 피자! 루시아, 네가 보물이다.
      questions:
        - 미나와 루시아는 뭘 먹기로 했을까요? | 피자 | Pizza
        - 루시아는 미나의 이름에서 어떤 광산을 떠올렸을까요? | 다이아몬드 광산 | mina de diamantes
  - titleKo: 오늘부터 우리는 형제
    situationKo: 축구 유니폼을 입은 준호를 보고 마테오가 반가워해요.
    noteKo: 2018년 월드컵 때 한국 덕에 16강에 간 멕시코 팬들의 구호가 나와요.
    icon: soccer
    cast: [junho, mateo]
    lines:
      - mateo | ¡Bonito uniforme! ¿De dónde eres? | 유니폼 멋지다! 어디서 왔어?
      - junho | Soy de [Corea del Sur]. | 한국에서 왔어.
      - mateo | ¡Coreano, hermano, ya eres mexicano! | 한국인 형제여, 넌 이제 멕시코 사람이다!
      - junho | ¿Yo, mexicano? ¿Por qué? | 내가 멕시코 사람? 왜?
      - mateo | ¡Por el Mundial! ¿Jugamos el sábado? | 월드컵 때문이지! 토요일에 같이 뛸래?
      - junho | Sí. Soy portero, pero muy malo. | 좋아. 난 골키퍼인데 진짜 못해.
      - mateo | Perfecto, todos somos malos. | 딱 좋아. 우리 다 못하거든.
    question: 축구는 무슨 요일에 할까요? | 토요일 | el sábado
    fast:
      titleKo: 축구는 무슨 요일에?
      changes:
        5: ¡Por el Mundial! ¿Jugamos el domingo? | 월드컵 때문이지! 일요일에 같이 뛸래?
        6: Sí. Soy defensa, pero muy malo. | 좋아. 난 수비수인데 진짜 못해.
      questions:
        - 축구는 무슨 요일에 할까요? | 일요일 | el domingo
        - 준호의 축구 포지션은 뭘까요? | 수비수 | Soy defensa
  - titleKo: 세상에서 제일 가까운 집
    situationKo: 미나가 방금 알게 된 소피아에게 사는 곳을 물어요.
    noteKo: yo también은 "나도"예요. 공통점을 찾았을 때 써 보세요.
    icon: bunk-bed
    cast: [mina, sofia]
    lines:
      - mina | ¿Y tú, Sofía? ¿Dónde [vives]? | 소피아, 너는? 어디 살아?
      - sofia | Aquí en el hostal, en el cuarto azul. | 여기 호스텔에. 파란 방이야.
      - mina | ¿En el azul? ¡Yo también! | 파란 방? 나도!
      - sofia | ¡Ah! ¿Y qué hay en tu maleta? | 아! 그럼 네 캐리어엔 뭐가 든 거야?
      - mina | Sopa coreana. Mucha sopa. | 한국 라면. 라면이 잔뜩 있어.
      - sofia | ¡Mi favorita! ¿Me invitas? | 내가 제일 좋아하는 건데! 나도 줄 거야?
      - mina | Bueno. ¿En tu casa o en mi casa? | 좋아. 너희 집에서, 아니면 우리 집에서?
    question: 두 사람이 묵는 방은 무슨 색일까요? | 파란색 | el cuarto azul
    fast:
      titleKo: 무슨 색 방에 묵을까?
      changes:
        2: Aquí en el hostal, en el cuarto verde. | 여기 호스텔에. 초록 방이야.
        3: ¿En el verde? ¡Yo también! | 초록 방? 나도!
        5: Café coreano. Mucho café. | 한국 커피. 커피가 잔뜩 있어.
        6: ¡Mi favorito! ¿Me invitas? | 내가 제일 좋아하는 건데! 나도 줄 거야?
      questions:
        - 미나와 소피아가 묵는 방은 무슨 색일까요? | 초록색 | el cuarto verde
        - 미나의 캐리어에는 뭐가 가득할까요? | 한국 커피 | café coreano
  - titleKo: 명단에 내가 없어요
    situationKo: 옥상 춤 수업을 전화로 신청한 준호가 이름을 확인해요.
    noteKo: ¡Soy yo!는 "그게 나야!"예요. 내 이름이 불렸을 때도 써요.
    icon: clipboard-list
    cast: [junho, diego]
    lines:
      - diego | ¿Para la clase de salsa? ¿Tu nombre? | 살사 수업 들으려고? 이름은?
      - junho | Sí, me llamo [Junho]. | 응, 내 이름은 준호야.
      - diego | No estás en la lista. Solo hay un Bruno. | 명단에 없는데. 브루노라는 사람만 있어.
      - junho | ¿Bruno? ¿Y de dónde es? | 브루노? 어디 사람인데?
      - diego | De Busan, Corea del Sur. | 한국 부산 사람이래.
      - junho | ¡Soy yo! Pero es Junho, no Bruno. | 그게 나야! 근데 브루노가 아니라 준호야.
      - diego | Ah, perdón. Listo. ¡A bailar, Bruno! | 아, 미안. 고쳤어. 춤추자, 브루노!
    question: 명단에는 준호가 어떤 이름으로 적혀 있을까요? | 브루노 | un Bruno
    fast:
      titleKo: 명단에 적힌 이름은?
      changes:
        1: ¿Para la clase de tango? ¿Tu nombre? | 탱고 수업 들으려고? 이름은?
        3: No estás en la lista. Solo hay un Hugo. | 명단에 없는데. 우고라는 사람만 있어.
        4: ¿Hugo? ¿Y de dónde es? | 우고? 어디 사람인데?
        6: ¡Soy yo! Pero es Junho, no Hugo. | 그게 나야! 근데 우고가 아니라 준호야.
        7: Ah, perdón. Listo. ¡A bailar, Hugo! | 아, 미안. 고쳤어. 춤추자, 우고!
      questions:
        - 명단에는 준호가 어떤 이름으로 적혀 있을까요? | 우고 | un Hugo
        - 준호는 무슨 춤을 배우러 왔을까요? | 탱고 | clase de tango
  - titleKo: 악수는 사양할게요
    situationKo: 미나가 옥상에서 화분을 돌보는 이웃 어르신을 만나요.
    noteKo: 내 출신은 soy de, 다른 사람이나 물건의 출신은 es de로 말해요.
    icon: cactus
    cast: [mina, ernesto]
    lines:
      - mina | [Buenas tardes], ¿cómo está? | 안녕하세요. 잘 지내세요?
      - ernesto | [Muy bien], ¿y usted? ¿De dónde es? | 잘 지내요. 아가씨는요? 어디서 왔어요?
      - mina | Soy de [Seúl]. ¿Son sus plantas? | 서울에서 왔어요. 어르신 화분이에요?
      - ernesto | Sí. Este cactus es Pancho. Es de Sonora. | 그래요. 이 선인장은 판초예요. 소노라 출신이죠.
      - mina | Mucho gusto, Pancho. ¡Ay! | 반가워, 판초. 아야!
      - ernesto | ¡No, señorita! ¡Con la mano no! | 안 돼요, 아가씨! 악수는 안 돼요!
      - mina | Sí, mejor un saludo coreano. | 네, 한국식으로 꾸벅하는 게 낫겠어요.
    question: 선인장의 고향은 어디일까요? | 소노라 | Es de Sonora
    fast:
      titleKo: 선인장의 고향은 어디?
      changes:
        4: Sí. Este cactus es Pepe. Es de Puebla. | 그래요. 이 선인장은 페페예요. 푸에블라 출신이죠.
        5: Mucho gusto, Pepe. ¡Ay! | 반가워, 페페. 아야!
      questions:
        - 선인장의 고향은 어디일까요? | 푸에블라 | Es de Puebla
        - 선인장의 이름은 뭘까요? | 페페 | es Pepe
mission:
  titleKo: 옥상에서 친구 사귀기
  goalKo: 서울에 사는 여행자 유민이 되어 또래와 친구가 돼요.
  partner: lucia
  partnerKo: 호스텔에서 처음 만난 20대 또래
  turns:
    - line: ¡Hola! ¿Qué onda? ¿Cómo estás? | 안녕! 반가워. 잘 지내?
      intentKo: 편하게 말을 건 또래에게 같은 말투로 안부를 되물어요.
      reply: Muy bien, ¿y tú? | 아주 잘 지내. 너는?
      distractors:
        - Muy bien, ¿y usted? | register | tú로 말을 건 또래에게 usted로 답하면 거리를 두는 느낌이에요.
        - Muy bien, ¿y ella? | person | ella는 다른 여성을 가리키고, 눈앞의 상대는 tú예요.
    - line: Bien. Soy Lucía. ¿Y tú cómo te llamas? | 잘 지내. 난 루시아야. 너는 이름이 뭐야?
      intentKo: 상대가 한 것처럼 나를 소개해요.
      reply: Me llamo Yumin. | 내 이름은 유민이야.
      distractors:
        - Te llamas Yumin. | person | te llamas는 "네 이름은"이라서 상대가 유민이 돼요.
        - Soy de Yumin. | word_choice | soy de 뒤에는 출신지가 오고, 이름은 me llamo 뒤에 말해요.
    - line: Mucho gusto. Eres de Japón, ¿verdad? | 반가워. 일본에서 왔지?
      intentKo: 상대의 짐작이 맞는지 잘 듣고 출신을 알려 줘요.
      reply: No, soy de Corea del Sur. | 아니, 한국에서 왔어.
      distractors:
        - Sí, soy de Corea. | misheard_detail | Japón(일본)에서 왔느냐고 물었으니 no로 답해야 해요.
        - No, eres de Corea. | person | eres는 "너는 ~이다"이고, 내 출신은 soy로 말해요.
    - line: ¡Ay, perdón! Yo soy de Puebla, pero ya no vivo ahí. | 앗, 미안! 난 푸에블라 출신인데 이제 거기 안 살아.
      intentKo: 그럼 지금 집은 어느 동네인지 궁금해요.
      reply: ¿Dónde vives? | 어디 살아?
      distractors:
        - ¿Dónde vivimos? | person | vivimos는 "우리가 산다"이고, 상대에게 물을 때는 vives예요.
        - ¿Cuándo vives? | word_choice | cuándo는 "언제"이고, 장소는 dónde로 물어요.
    - line: En Coyoacán. ¿Y tú? | 코요아칸에. 너는?
      intentKo: 들은 동네 이름으로 맞장구치고 같은 질문에 답해요.
      reply: ¡Ah, Coyoacán! Yo vivo en Seúl. | 아, 코요아칸! 난 서울에 살아.
      distractors:
        - ¡Ah, Cancún! Yo vivo en Seúl. | misheard_detail | 루시아가 사는 곳은 Cancún이 아니라 Coyoacán이에요.
        - ¡Ah, Coyoacán! Yo muy bien. | question_type | 여기서 ¿y tú?는 안부가 아니라 사는 곳을 되묻는 말이에요.
    - line: Mañana hay fiesta aquí. ¿Vienes? | 내일 여기서 파티 해. 올래?
      intentKo: 초대를 받아들이고, 파티 날에 보자고 인사해요.
      reply: ¡Claro! Hasta mañana. | 물론이지! 내일 봐.
      distractors:
        - ¡Claro! Hasta esta noche. | misheard_detail | 파티는 esta noche(오늘 밤)가 아니라 mañana(내일)예요.
        - ¡Claro que no! Hasta mañana. | word_choice | claro que no는 "당연히 아니지"라는 거절이에요.
  registerNote:
    noteKo: 한국에서는 또래라도 처음엔 존댓말을 하지만, 멕시코의 젊은 사람들은 첫 만남부터 tú를 써요.
    casual: ¿Dónde vives? | 어디 살아?
    polite: ¿Dónde vive? | 어디 사세요?
