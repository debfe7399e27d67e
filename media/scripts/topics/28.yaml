id: 28
nameKo: 의견
register: casual
scene: terrace
sceneKo: 하루를 마무리하는 테라스
summaryKo: 감상을 묻고 내 생각을 솔직하게 말해요.
lessonSkillsKo:
  learn: 감상 묻고 답하기
  substitute: 칭찬하고 맞장구치기
  listen: 친구의 속마음 듣기
expressions:
  - es: ¿Qué te parece [la ciudad]?
    ko: 이 도시 어떤 것 같아?
    pattern: ¿Qué te parece + 명사?
    register: casual
    noteKo: 감상을 물을 때도, 제안할 때도 써요. 좋으면 Me parece bien이라고 답해요.
    patternNoteKo: 묻는 대상이 하나면 parece, 여럿이면 parecen이에요.
    otherRegister: ¿Qué le parece la ciudad? | 이 도시 어떤 것 같으세요?
    keywords: [어때요, 소감]
    substitutions:
      - ¿Qué te parece [la comida]? | 음식 | 음식 어떤 것 같아?
      - ¿Qué te parece [mi idea]? | 내 아이디어 | 내 아이디어 어떤 것 같아?
      - ¿Qué te parece [esta foto]? | 이 사진 | 이 사진 어떤 것 같아?
    recallPrompt: sofia | Yo también soy nueva en la ciudad. | 나도 이 도시에 온 지 얼마 안 됐어.
  - es: "[Este lugar] está muy padre."
    ko: 여기 정말 멋져요.
    pattern: 명사 + está muy padre
    register: neutral
    noteKo: padre는 아버지지만 멕시코 입말로는 멋지다는 뜻이에요. 음식 맛에는 rico를 써요.
    patternNoteKo: padre는 남성 명사에도 여성 명사에도 같은 모양으로 써요.
    keywords: [최고, 대박, 멋있어요]
    substitutions:
      - "[La vista] está muy padre. | 전망 | 전망이 정말 멋져요."
      - "[El museo] está muy padre. | 박물관 | 박물관이 정말 멋져요."
      - "[Esta canción] está muy padre. | 이 노래 | 이 노래 정말 멋져요."
    recallPrompt: lucia | ¿Te gusta este lugar? | 여기 마음에 들어?
  - es: Creo que [tienes razón].
    ko: 네 말이 맞는 것 같아.
    pattern: Creo que + 문장
    register: casual
    noteKo: Creo que를 앞에 붙이면 단정하지 않고 부드럽게 내 생각을 말할 수 있어요.
    patternNoteKo: que 뒤에는 문장이 와요. sí나 no만 붙여도 대답이 돼요.
    otherRegister: Creo que tiene razón. | 그 말씀이 맞는 것 같아요.
    keywords: [맞아요, 동의]
    substitutions:
      - Creo que [es buena idea]. | 좋은 생각이다 | 좋은 생각인 것 같아.
      - Creo que [está muy caro]. | 너무 비싸다 | 너무 비싼 것 같아.
      - Creo que [te va a gustar]. | 네 마음에 들 것이다 | 네 마음에 들 것 같아.
    recallPrompt: diego | Es mejor ir en metro, ¿no crees? | 지하철이 낫지, 안 그래?
localReplies:
  speaker: diego
  noteKo: La verdad 뒤에는 솔직한 속마음이 와요. más o menos는 별로라는 뜻일 때가 많아요.
  lines:
    - ¿Tú cómo ves? ¿Vale la pena? | 네가 보기엔 어때? 그럴 만해?
    - La verdad, no me convence. | 솔직히 썩 내키지는 않아.
    - ¡A mí se me hace padrísimo! | 난 엄청 멋진 것 같은데!
    - Pues estuvo más o menos. | 뭐, 그저 그랬어.
dialogues:
  - titleKo: 토박이의 질문
    situationKo: 멕시코시티 토박이 마테오가 미나의 솔직한 감상을 물어요.
    noteKo: lo mejor는 제일 좋은 점, lo peor는 제일 나쁜 점이에요.
    icon: city-variant
    cast: [mina, mateo]
    lines:
      - mateo | Dime la verdad. ¿Qué te parece [la ciudad]? | 솔직히 말해 봐. 이 도시 어떤 것 같아?
      - mina | Enorme. Lo peor es el tráfico. | 엄청 커. 제일 힘든 건 교통 체증이야.
      - mateo | Lo sé. ¿Y lo mejor? | 알지. 그럼 제일 좋은 건?
      - mina | Los tacos. Y después, ustedes. | 타코. 그다음이 너희들.
      - mateo | ¿Tus amigos en segundo lugar? | 친구들이 2등이라고?
      - mina | Es que la comida sí llega a tiempo. | 음식은 제시간에 나오거든.
    question: 미나가 꼽은 제일 힘든 점은 뭘까요? | 교통 체증 | el tráfico
    fast:
      titleKo: 뭐가 제일 힘들까?
      changes:
        2: Enorme. Lo peor es la lluvia. | 엄청 커. 제일 힘든 건 비야.
        4: Los tamales. Y después, ustedes. | 타말. 그다음이 너희들.
      questions:
        - 미나가 꼽은 도시의 제일 힘든 점은 뭘까요? | 비 | la lluvia
        - 미나가 꼽은 도시의 제일 좋은 점은 뭘까요? | 타말 | Los tamales
  - titleKo: 디에고가 그리는 내 가게
    situationKo: 테라스를 둘러보던 디에고가 준호에게 꿈을 털어놓아요.
    noteKo: Algún día는 ‘언젠가’라는 뜻으로, 꿈을 이야기할 때 꺼내는 말이에요.
    icon: storefront-outline
    cast: [junho, diego]
    lines:
      - junho | Oye, [este lugar] está muy padre. | 야, 여기 정말 멋지다.
      - diego | Algún día voy a abrir un café así, en Oaxaca. | 언젠가 오아하카에 이런 카페를 열 거야.
      - junho | ¿Igual de grande? | 이만큼 크게?
      - diego | No, de cinco mesas. ¿Estoy loco? | 아니, 테이블 다섯 개짜리. 무모한가?
      - junho | Para nada. Yo reservo una. | 전혀. 하나는 내가 예약할게.
      - diego | Faltan como tres años, ¿eh? | 3년쯤은 걸릴 텐데?
      - junho | Junto a la ventana, por favor. | 창가 자리로 부탁해.
    question: 디에고의 카페에는 테이블이 몇 개일까요? | 5개 | cinco mesas
    fast:
      titleKo: 카페는 몇 년 뒤에 열까?
      changes:
        4: No, de ocho mesas. ¿Estoy loco? | 아니, 테이블 여덟 개짜리. 무모한가?
        6: Faltan como dos años, ¿eh? | 2년쯤은 걸릴 텐데?
      questions:
        - 디에고는 몇 년쯤 뒤에 카페를 열까요? | 2년 | dos años
        - 디에고의 카페에는 테이블이 몇 개일까요? | 8개 | ocho mesas
  - titleKo: 열어 보지 못한 메일
    situationKo: 장학금 결과 메일을 받은 소피아가 망설이고 있어요.
    noteKo: ¡Lo sabía!는 그럴 줄 알았다는 말이에요. correo는 이메일이에요.
    icon: email-outline
    cast: [mina, sofia]
    lines:
      - sofia | El correo de la beca llegó ayer. No lo he abierto. | 장학금 메일이 어제 왔어. 아직 못 열었어.
      - mina | Es mejor saber. Yo estoy contigo. | 아는 게 낫지. 내가 옆에 있잖아.
      - sofia | Creo que [tienes razón]. A ver. | 네 말이 맞는 것 같아. 어디 보자.
      - mina | ¿Qué dice? ¿Por qué lloras? | 뭐래? 왜 울어?
      - sofia | ¡Me voy a Seúl en marzo! | 나 삼월에 서울 가!
      - mina | ¡Lo sabía! Allá la guía soy yo. | 그럴 줄 알았어! 거기선 내가 안내할게.
    question: 소피아는 몇 월에 서울에 갈까요? | 3월 | en marzo
    fast:
      titleKo: 메일은 언제 왔을까?
      changes:
        1: El correo de la beca llegó el lunes. No lo he abierto. | 장학금 메일이 월요일에 왔어. 아직 못 열었어.
        5: ¡Me voy a Seúl en febrero! | 나 이월에 서울 가!
      questions:
        - 장학금 메일은 언제 왔을까요? | 월요일 | el lunes
        - 소피아는 몇 월에 서울에 갈까요? | 2월 | en febrero
  - titleKo: 너무 솔직했던 감상
    situationKo: 준호가 시장에서 산 모자를 디자이너 루시아에게 보여 줘요.
    noteKo: Pensándolo bien은 ‘다시 생각해 보니’라는 뜻으로, 말을 바꿀 때 써요.
    icon: hat-fedora
    cast: [junho, lucia]
    lines:
      - junho | ¿Qué te parece [este sombrero]? | 이 모자 어떤 것 같아?
      - lucia | ¿La verdad? Es demasiado verde. | 솔직히? 너무 초록색이야.
      - junho | Ay. Me costó trescientos pesos. | 이런. 300페소 줬는데.
      - lucia | Y además te queda chico. | 게다가 너한테 작잖아.
      - junho | Es que no es para mí. Es para ti. | 내 거 아니거든. 너 주려고 산 거야.
      - lucia | Pensándolo bien, ¡es mi color favorito! | 다시 생각해 보니 내가 제일 좋아하는 색이네!
    question: 모자는 무슨 색일까요? | 초록색 | verde
    fast:
      titleKo: 모자는 얼마였을까?
      changes:
        2: ¿La verdad? Es demasiado rojo. | 솔직히? 너무 빨개.
        3: Ay. Me costó quinientos pesos. | 이런. 500페소 줬는데.
      questions:
        - 준호가 산 모자는 얼마였을까요? | 500페소 | quinientos pesos
        - 준호가 산 모자는 무슨 색일까요? | 빨간색 | rojo
  - titleKo: 세레나데의 뒷이야기
    situationKo: 미나가 한껏 차려입은 에르네스토와 마주쳐요.
    noteKo: padre는 편한 말이지만 거칠지 않아서 친한 어른께도 쓸 수 있어요.
    icon: tie
    cast: [mina, ernesto]
    lines:
      - mina | ¡Qué [elegante]! [Su corbata] está muy padre. | 근사하세요! 넥타이가 정말 멋져요.
      - ernesto | Tiene cuarenta años. Hoy ceno con Carmen. | 40년 된 거예요. 오늘 카르멘과 저녁을 먹어요.
      - mina | ¡La serenata funcionó! | 세레나데가 통했군요!
      - ernesto | Sí, y estoy muy [nervioso]. | 그래요, 그래서 너무 떨려요.
      - mina | ¿A qué hora [llega]? | 몇 시에 오시는데요?
      - ernesto | A las ocho. Yo llegué a las cinco. | 여덟 시요. 난 다섯 시에 왔어요.
    question: 카르멘은 몇 시에 올까요? | 8시 | A las ocho
    fast:
      titleKo: 넥타이는 몇 년 됐을까?
      changes:
        2: Tiene cincuenta años. Hoy ceno con Carmen. | 50년 된 거예요. 오늘 카르멘과 저녁을 먹어요.
        6: A las nueve. Yo llegué a las cinco. | 아홉 시요. 난 다섯 시에 왔어요.
      questions:
        - 에르네스토의 넥타이는 몇 년 됐을까요? | 50년 | cincuenta años
        - 카르멘은 몇 시에 올까요? | 9시 | A las nueve
mission:
  titleKo: 오늘 하루 돌아보기
  goalKo: 감상을 나누고, 의견이 갈린 귀갓길을 정해요.
  partner: diego
  partnerKo: 하루를 함께 보낸 20대 친구
  turns:
    - line: Esta es mi terraza favorita. ¿Cómo la ves? | 내가 제일 좋아하는 테라스야. 어때?
      intentKo: 멕시코 사람처럼 이곳이 근사하다고 칭찬해요.
      reply: Este lugar está muy padre. | 여기 정말 멋지다.
      distractors:
        - Este lugar está muy papá. | word_choice | 멋지다는 뜻은 padre에만 있고, papá는 아빠라는 뜻뿐이에요.
        - Este lugar está muy feo. | word_choice | feo는 볼품없다는 뜻이라 칭찬이 되지 않아요.
    - line: Yo soy de Oaxaca. Vine a la ciudad a estudiar. | 난 오아하카 출신이잖아. 이 도시엔 공부하러 왔어.
      intentKo: 타지에서 온 친구는 이곳을 어떻게 생각하는지 물어요.
      reply: ¿Y qué te parece la ciudad? | 이 도시 어떤 것 같아?
      distractors:
        - ¿Y a usted qué le parece la ciudad? | register | 친한 친구에게는 a usted le parece 대신 te parece로 물어요.
        - ¿Y a mí qué me parece la ciudad? | person | me parece는 내 생각을 묻는 말이 되니 친구에게는 te parece예요.
    - line: Me encanta la comida, pero no me gusta el tráfico. | 음식은 정말 좋은데 교통 체증은 싫어.
      intentKo: 친구가 싫다고 한 것이 나도 싫다고 맞장구쳐요.
      reply: A mí tampoco me gusta el tráfico. | 나도 교통 체증은 싫어.
      distractors:
        - A mí tampoco me gusta la comida. | misheard_detail | 음식은 me encanta, 정말 좋다고 했고 싫은 건 tráfico예요.
        - A mí también me gusta el tráfico. | korean_transfer | 부정하는 말에 ‘나도’라고 할 때는 también이 아니라 tampoco를 써요.
    - line: Oye, ¿cómo regresamos? ¿En taxi o en metro? | 참, 우리 어떻게 돌아갈까? 택시, 아니면 지하철?
      intentKo: 다리가 아파서 차를 타는 쪽이 더 좋다고 해요.
      reply: Prefiero ir en taxi. | 난 택시가 더 좋아.
      distractors:
        - Prefieres ir en taxi. | person | prefieres는 네가 더 좋아한다는 뜻이라서 내 의견은 prefiero예요.
        - Prefiero ir a las diez. | question_type | cómo는 방법을 묻는 말인데 시각을 답했어요.
    - line: Pero en taxi es una hora, y en metro, quince minutos. | 근데 택시는 한 시간이고 지하철은 15분이야.
      intentKo: 지하철로 걸린다는 시간을 되물으며 놀라요.
      reply: ¿Solo quince minutos? | 겨우 15분?
      distractors:
        - ¿Solo cinco minutos? | misheard_detail | cinco는 5이고, 친구는 15인 quince라고 했어요.
        - ¿Solo cincuenta minutos? | misheard_detail | cincuenta는 50이고, 친구는 15인 quince라고 했어요.
    - line: Sí, y es más barato. Es mejor el metro, ¿no? | 응, 게다가 더 싸. 지하철이 낫지?
      intentKo: 생각을 바꿔 친구 의견에 동의해요.
      reply: Sí, creo que tienes razón. | 응, 네 말이 맞는 것 같아.
      distractors:
        - Sí, creo que tengo razón. | person | tengo razón은 내 말이 맞다는 뜻이에요.
        - Sí, creo que eres razón. | word_choice | 말이 맞다고 할 때는 ser가 아니라 tener를 써서 tienes razón이라고 해요.
  registerNote:
    noteKo: tú를 쓸지는 나이보다 친한 정도가 정해요. 열 살 많은 친구에게도 tú로 반대 의견을 말하고, 말투를 정하려고 나이를 묻지도 않아요.
    casual: ¿Y tú qué opinas? | 넌 어떻게 생각해?
    polite: ¿Y usted qué opina? | 어떻게 생각하세요?
