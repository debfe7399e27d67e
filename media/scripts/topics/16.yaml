id: 16
nameKo: 쇼핑
register: polite
scene: clothing-stall
sceneKo: 공예품 시장의 옷 가게
summaryKo: 색과 사이즈를 골라 옷을 사요.
lessonSkillsKo:
  learn: 옷 한 벌 사기
  substitute: 물건과 사이즈 바꾸기
  listen: 색과 가격 듣기
expressions:
  - es: Estoy buscando [una playera].
    ko: 티셔츠를 찾고 있어요.
    pattern: Estoy buscando + 물건
    register: neutral
    noteKo: 티셔츠는 멕시코에서 playera예요. 구경만 할 때는 Solo estoy viendo라고 해요.
    patternNoteKo: buscando 뒤에 전치사 없이 물건을 바로 붙여요.
    keywords: [옷, 기념품]
    substitutions:
      - Estoy buscando [un sombrero]. | 챙 넓은 모자 | 챙 넓은 모자를 찾고 있어요.
      - Estoy buscando [una chamarra]. | 점퍼 | 점퍼를 찾고 있어요.
      - Estoy buscando [un regalo]. | 선물 | 선물을 찾고 있어요.
    recallPrompt: rosa | Pásele. ¿Qué anda buscando? | 들어오세요. 뭐 찾으세요?
  - es: ¿Tiene una talla más [grande]?
    ko: 더 큰 사이즈 있으세요?
    pattern: ¿Tiene una talla más + 형용사?
    register: polite
    noteKo: 옷 사이즈는 talla예요. 라벨의 CH, M, G는 chica, mediana, grande예요.
    patternNoteKo: talla가 여성 명사라서 chico가 아니라 chica라고 해요.
    otherRegister: ¿Tienes una talla más grande? | 더 큰 사이즈 있어?
    keywords: [치수, 옷]
    substitutions:
      - ¿Tiene una talla más [chica]? | 작은 | 더 작은 사이즈 있으세요?
      - ¿Tiene una talla más [amplia]? | 넉넉한 | 더 넉넉한 사이즈 있으세요?
      - ¿Tiene una talla más [ajustada]? | 몸에 붙는 | 더 붙는 사이즈 있으세요?
    recallPrompt: rosa | Le queda un poco apretada, ¿no? | 조금 끼시죠?
  - es: Me llevo [esta].
    ko: 이걸로 살게요.
    pattern: Me llevo + 고른 것
    register: neutral
    noteKo: 가져간다는 말이지만 가게에서는 사겠다는 뜻이에요.
    patternNoteKo: playera처럼 여성 명사면 esta, sombrero처럼 남성 명사면 este예요.
    keywords: [구매, 살래요]
    substitutions:
      - Me llevo [la blanca]. | 흰 것 | 흰 걸로 살게요.
      - Me llevo [las dos]. | 둘 다 | 둘 다 살게요.
      - Me llevo [este sombrero]. | 이 모자 | 이 모자로 살게요.
    recallPrompt: rosa | Entonces, ¿cuál se lleva? | 그럼 어느 걸로 하시겠어요?
localReplies:
  speaker: rosa
  noteKo: sin compromiso는 안 사도 되니 편하게 보라는 말이에요.
  lines:
    - Pásele, pregunte sin compromiso. | 들어오세요. 부담 없이 물어보세요.
    - ¿En qué color lo quiere? | 무슨 색으로 드릴까요?
    - Se lo puede probar aquí atrás. | 이 뒤에서 입어 보셔도 돼요.
    - A ver, ¿cómo le quedó? | 어디 봐요. 잘 맞으세요?
dialogues:
  - titleKo: 살사가 튄 티셔츠
    situationKo: 점심을 먹다 옷에 살사를 흘린 준호가 가게에 들러요.
    noteKo: ¿De qué color?는 색을 묻는 말이에요. 색 이름만 답해도 돼요.
    icon: tshirt-crew
    cast: [junho, rosa]
    lines:
      - junho | Estoy buscando [una playera]. Es urgente. | 티셔츠를 찾고 있어요. 급해요.
      - rosa | Ya veo. ¿Salsa verde? | 딱 보니 알겠네요. 초록 살사죠?
      - junho | Sí. ¿Tiene una blanca? | 네. 흰색 있나요?
      - rosa | ¿Va a comer más tacos? | 타코 또 먹을 거예요?
      - junho | Todos los días. | 매일요.
      - rosa | Entonces, mejor la negra. Son [cien] pesos. | 그럼 검은색이 나아요. 100페소예요.
      - junho | Usted sí sabe. Deme esa. | 역시 잘 아시네요. 그걸로 주세요.
    question: 로사는 무슨 색 티셔츠를 권했을까요? | 검은색 | la negra
    fast:
      titleKo: 무슨 색을 권했을까?
      changes:
        6: Entonces, mejor la gris. Son [noventa] pesos. | 그럼 회색이 나아요. 90페소예요.
      questions:
        - 로사는 무슨 색 티셔츠를 권했을까요? | 회색 | la gris
        - 티셔츠는 얼마일까요? | 90페소 | noventa
  - titleKo: 옷이 줄었나 봐요
    situationKo: 여행 내내 잘 먹은 준호가 셔츠를 입어 봐요.
    noteKo: me queda 뒤에 bien, chica, grande를 붙여 옷이 맞는지 말해요.
    icon: tape-measure
    cast: [junho, beto]
    lines:
      - beto | ¿Cómo le quedó la camisa? | 셔츠는 잘 맞으세요?
      - junho | No cierra. ¿Tiene una talla más [grande]? | 안 잠겨요. 더 큰 사이즈 있으세요?
      - beto | Sí, pero solo en amarillo. | 네, 근데 노란색뿐이에요.
      - junho | Está bien. ¡En Corea uso mediana! | 괜찮아요. 한국에서는 중간 사이즈 입는데!
      - beto | ¿Cuántos tacos comió hoy? | 오늘 타코 몇 개 드셨어요?
      - junho | Solo nueve. | 아홉 개밖에요.
      - beto | Ah, claro. Es la camisa. | 아, 그렇죠. 셔츠 잘못이네요.
    question: 큰 사이즈는 무슨 색만 있을까요? | 노란색 | en amarillo
    fast:
      titleKo: 큰 사이즈는 무슨 색일까?
      changes:
        3: Sí, pero solo en azul. | 네, 근데 파란색뿐이에요.
        6: Solo once. | 열한 개밖에요.
      questions:
        - 큰 사이즈는 무슨 색만 있을까요? | 파란색 | en azul
        - 준호는 오늘 타코를 몇 개 먹었을까요? | 열한 개 | Solo once
  - titleKo: 한 땀 한 땀 수놓은 꽃
    situationKo: 값을 깎으려던 미나가 자수 블라우스의 사연을 들어요.
    noteKo: ¿Es lo menos?는 더 깎아 줄 수 없느냐고 묻는 멕시코식 표현이에요.
    icon: flower
    cast: [mina, rosa]
    lines:
      - mina | ¡Qué [bonita blusa]! ¿Cuánto es? | 블라우스 정말 예쁘네요! 얼마예요?
      - rosa | Seiscientos. Está bordada a mano. | 600페소요. 손으로 수놓은 거예요.
      - mina | Está un poquito cara. ¿Es lo menos? | 조금 비싸네요. 더 싸게는 안 되나요?
      - rosa | La hizo mi mamá. Tardó dos semanas. | 우리 어머니가 만드셨어요. 2주 걸렸죠.
      - mina | Entonces, sin descuento. Me llevo [esta]. | 그럼 안 깎을게요. 이걸로 살게요.
      - rosa | ¡Le va a dar mucho gusto! | 들으시면 정말 기뻐하실 거예요!
    question: 블라우스를 만드는 데 얼마나 걸렸을까요? | 2주 | dos semanas
    fast:
      titleKo: 누가 만든 옷일까?
      changes:
        4: La hizo mi tía. Tardó un mes. | 우리 이모가 만드셨어요. 한 달 걸렸죠.
      questions:
        - 블라우스는 누가 만들었을까요? | 로사의 이모 | mi tía
        - 블라우스를 만드는 데 얼마나 걸렸을까요? | 한 달 | un mes
  - titleKo: 멕시코가 이렇게 춥다니
    situationKo: 여름옷만 챙겨 온 미나가 쌀쌀한 저녁에 가게를 찾아요.
    noteKo: se acabaron은 다 팔렸다는 뜻이에요. 고지대는 저녁에 쌀쌀해요.
    icon: weather-windy
    cast: [mina, beto]
    lines:
      - mina | ¡Qué [frío]! Estoy buscando [una chamarra]. | 아, 추워! 점퍼를 찾고 있어요.
      - beto | Uy, ya se acabaron. Pero tengo un suéter. | 이런, 다 나갔어요. 대신 스웨터가 있어요.
      - mina | ¿Me lo puedo probar? | 입어 봐도 돼요?
      - beto | Claro. Se lo dejo en trescientos. | 그럼요. 300페소에 드릴게요.
      - mina | ¡Qué [calientito]! | 아, 따뜻해라.
      - beto | ¿Quiere bolsa? | 봉투 드릴까요?
      - mina | No, ¡ya no me lo quito! | 아뇨, 이제 안 벗을래요!
    question: 베토는 점퍼 대신 뭘 권했을까요? | 스웨터 | un suéter
    fast:
      titleKo: 점퍼 대신 뭘 권했을까?
      changes:
        2: Uy, ya se acabaron. Pero tengo un poncho. | 이런, 다 나갔어요. 대신 판초가 있어요.
        4: Claro. Se lo dejo en cuatrocientos. | 그럼요. 400페소에 드릴게요.
      questions:
        - 베토는 점퍼 대신 뭘 권했을까요? | 판초 | un poncho
        - 베토는 옷을 얼마에 주겠다고 했을까요? | 400페소 | en cuatrocientos
  - titleKo: 더 작게, 더 작게
    situationKo: 주말에 가게를 보는 디에고에게 손님 미나가 찾아와요.
    noteKo: 멕시코에서는 작다고 할 때 pequeño보다 chico를 즐겨 써요.
    icon: hanger
    cast: [mina, diego]
    lines:
      - mina | Me gusta [esta]. ¿Tiene una talla más [chica]? | 이거 마음에 들어요. 더 작은 사이즈 있으세요?
      - diego | Esa ya es de niño. ¿Para quién es? | 그것도 아동용인데요. 누가 입을 거예요?
      - mina | Para mi perro. Se llama Mango. | 우리 강아지요. 이름이 망고예요.
      - diego | ¡Ah! Entonces, esta de bebé. | 아! 그럼 이 아기 옷이요.
      - mina | ¡Perfecta! ¿Cuánto cuesta [esa]? | 딱이네요! 그건 얼마예요?
      - diego | Ochenta pesos y una foto de Mango. | 80페소에 망고 사진 한 장이요.
    question: 옷은 누구에게 줄 선물일까요? | 강아지 | mi perro
    fast:
      titleKo: 누구에게 줄 옷일까?
      changes:
        3: Para mi gato. Se llama Mango. | 우리 고양이요. 이름이 망고예요.
        6: Sesenta pesos y una foto de Mango. | 60페소에 망고 사진 한 장이요.
      questions:
        - 옷은 누구에게 줄 선물일까요? | 고양이 | mi gato
        - 아기 옷은 몇 페소일까요? | 60페소 | Sesenta pesos
mission:
  titleKo: 딱 맞는 티셔츠 사기
  goalKo: 맞는 사이즈를 찾고, 남은 색 중에 골라 값을 치러요.
  partner: rosa
  partnerKo: 처음 보는 50대 옷 가게 주인
  turns:
    - line: Pásele, sin compromiso. ¿Qué busca? | 부담 없이 들어오세요. 뭐 찾으세요?
      intentKo: 반소매 윗옷이 하나 필요해요.
      reply: Estoy buscando una playera. | 티셔츠를 찾고 있어요.
      distractors:
        - Estoy buscando una playa. | word_choice | playa는 해변이고 티셔츠는 playera예요.
        - Está buscando una playera. | person | está는 상대나 다른 사람이 찾는다는 뜻이라 내 얘기는 estoy로 해요.
    - line: Pruébese esta blanca. ¿Cómo le queda? | 이 흰색 입어 보세요. 잘 맞아요?
      intentKo: 너무 꽉 껴요. 주인에게 정중하게 다른 것을 부탁해요.
      reply: ¿Tiene una talla más grande? | 더 큰 사이즈 있으세요?
      distractors:
        - Oye, ¿tienes una talla más grande? | register | oye와 tienes는 tú 형태라서 처음 보는 어른께는 oiga와 tiene를 써요.
        - ¿Tiene una talla más chica? | word_choice | chica는 작다는 뜻이라 더 꽉 끼는 옷을 받게 돼요.
    - line: En blanco ya no. Solo hay roja y verde. | 흰색은 다 나갔어요. 빨간색하고 초록색만 있어요.
      intentKo: 남아 있다고 한 색 중에서 골라요.
      reply: Prefiero la roja. | 빨간색이 더 좋아요.
      distractors:
        - Prefiero la blanca. | misheard_detail | en blanco ya no는 흰색이 이제 없다는 말이에요.
        - Prefiero la negra. | misheard_detail | negra는 검은색인데, 남은 건 roja와 verde뿐이에요.
    - line: ¡Esa le queda muy bien! ¿Se anima? | 그거 아주 잘 어울려요! 하시겠어요?
      intentKo: 마음에 들어요. 사기로 했다고 알려요.
      reply: Sí, me llevo esta. | 네, 이걸로 살게요.
      distractors:
        - Sí, me llamo esta. | word_choice | me llamo는 이름을 말할 때 쓰고, 사겠다는 말은 me llevo예요.
        - Sí, te llevas esta. | person | te llevas는 네가 가져간다는 뜻이라 사는 사람이 바뀌어요.
    - line: Cuesta doscientos, pero se la dejo en ciento sesenta. | 200페소인데 160페소에 드릴게요.
      intentKo: 깎아 준 값을 되짚으며 고마워해요.
      reply: ¿Ciento sesenta? ¡Qué amable! | 160페소요? 정말 친절하시네요!
      distractors:
        - ¿Ciento setenta? ¡Qué amable! | misheard_detail | setenta는 70이고, 주인은 s 소리가 두 번 나는 sesenta(60)라고 했어요.
        - ¿Doscientos? ¡Qué amable! | misheard_detail | doscientos는 깎기 전 값이고, 낼 값은 se la dejo en 뒤에 나와요.
    - line: ¿Cómo va a pagar? | 계산은 어떻게 하시겠어요?
      intentKo: 현금이 모자라요. 다른 방법이 되는지 알아봐요.
      reply: ¿Aceptan tarjeta? | 카드 되나요?
      distractors:
        - ¿Aceptan carta? | word_choice | carta는 편지나 메뉴판이고 결제 카드는 tarjeta예요.
        - ¿Acepto tarjeta? | person | acepto는 내가 카드를 받는다는 뜻이에요.
  registerNote:
    noteKo: 옷이 어울린다고 할 때 동사 queda는 그대로이고 te와 le만 바뀌어요. 주어가 상대가 아니라 옷이라서 그래요.
    casual: Te queda muy bien. | 너한테 잘 어울려.
    polite: Le queda muy bien. | 잘 어울리세요.
