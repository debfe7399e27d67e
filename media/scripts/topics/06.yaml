id: 6
nameKo: 카페
register: polite
scene: cafe
sceneKo: 코요아칸의 동네 카페
summaryKo: 음료를 주문하고 포장을 부탁해요.
lessonSkillsKo:
  learn: 첫 커피 주문
  substitute: 메뉴 바꿔 주문
  listen: 점원의 질문 듣기
respellings:
  Yumin: Yumín
expressions:
  - es: ¿Me da [un café], por favor?
    ko: 커피 한 잔 주시겠어요?
    pattern: ¿Me da + 명사, por favor?
    register: polite
    noteKo: 멕시코에서 아주 흔한 주문 표현이에요. 가게, 시장 어디서나 통해요.
    patternNoteKo: 남성 명사 앞에는 un, 여성 명사 앞에는 una를 써요.
    otherRegister: ¿Me das un café, por favor? | 커피 한 잔 줄래?
    keywords: [주문, 주세요, 물, 생수, agua]
    substitutions:
      - ¿Me da [una concha], por favor? | 콘차 빵 하나 | 콘차 하나 주시겠어요?
      - ¿Me da [un té], por favor? | 차 한 잔 | 차 한 잔 주시겠어요?
      - ¿Me da [una servilleta], por favor? | 냅킨 한 장 | 냅킨 한 장 주시겠어요?
    recallPrompt: diego | Buenos días, ¿qué le sirvo? | 안녕하세요, 뭘 드릴까요?
  - es: Quiero [un jugo], por favor.
    ko: 주스 한 잔으로 할게요.
    pattern: Quiero + 명사, por favor.
    register: neutral
    noteKo: quiero는 "원해요"예요. 뭘 마실지 질문받았을 때 por favor를 붙여 답하면 좋아요.
    patternNoteKo: 맛이나 온도를 나타내는 말은 음료 이름 뒤에 붙여요.
    keywords: [주문, 음료, 맥주, cerveza]
    substitutions:
      - Quiero [un café frío], por favor. | 아이스커피 한 잔 | 아이스커피 한 잔으로 할게요.
      - Quiero [una limonada], por favor. | 레모네이드 한 잔 | 레모네이드 한 잔으로 할게요.
      - Quiero [un té de menta], por favor. | 민트 차 한 잔 | 민트 차 한 잔으로 할게요.
    recallPrompt: rosa | ¿Quiere café o jugo? | 커피로 할래요, 주스로 할래요?
  - es: Para [llevar], por favor.
    ko: 포장해 주세요.
    pattern: Para + 용도나 대상, por favor.
    register: neutral
    noteKo: llevar는 "가져가다"예요. 식당에서 남은 음식을 싸 달라고 할 때도 써요.
    patternNoteKo: para 뒤에 어디서, 어떻게, 누가 먹을지를 넣어요.
    keywords: [테이크아웃, 가져갈게요]
    substitutions:
      - Para [tomar aquí], por favor. | 여기서 마시다 | 여기서 마실게요.
      - Para [compartir], por favor. | 나눠 먹다 | 나눠 먹게 주세요.
      - Para [dos personas], por favor. | 두 사람 | 2인분으로 주세요.
    recallPrompt: diego | ¿Se lo toma aquí? | 여기서 드시고 가세요?
localReplies:
  speaker: diego
  noteKo: 점원의 질문은 거의 정해져 있어요. o(또는) 앞뒤의 단어에 귀 기울여 보세요.
  lines:
    - ¿Para tomar aquí o para llevar? | 드시고 가세요, 가져가세요?
    - ¿Chico, mediano o grande? | 작은 거요, 중간 거요, 큰 거요?
    - ¿Leche entera o deslactosada? | 일반 우유요, 락토프리 우유요?
    - ¿Algo más o sería todo? | 더 필요하세요, 이게 다인가요?
dialogues:
  - titleKo: 계피 향 나는 첫 커피
    situationKo: 미나가 동네 카페에서 처음으로 주문해요.
    noteKo: café de olla는 계피와 비정제 설탕을 넣고 끓인 커피예요.
    icon: coffee
    cast: [mina, rosa]
    lines:
      - rosa | Bienvenida. ¿Qué le sirvo? | 어서 와요. 뭘 드릴까요?
      - mina | ¿Me da [un café], por favor? | 커피 한 잔 주시겠어요?
      - rosa | Claro. ¿Americano o de olla? | 그럼요. 아메리카노요, 카페 데 오야요?
      - mina | ¿Qué significa [de olla]? | 데 오야가 무슨 뜻이에요?
      - rosa | Con canela. Es la receta de la casa. | 계피를 넣은 거예요. 우리 집 비법이죠.
      - mina | Entonces de olla. Uno chico. | 그럼 데 오야요. 작은 걸로요.
      - rosa | Mañana va a querer toda la olla. | 내일은 냄비째 달라고 할걸요.
    question: 미나는 어떤 크기를 골랐을까요? | 작은 것 | Uno chico
    fast:
      titleKo: 어떤 크기를 골랐을까?
      changes:
        5: Con canela y naranja. Es mi receta. | 계피와 오렌지를 넣은 거예요. 내 비법이죠.
        6: Entonces de olla. Uno grande. | 그럼 데 오야요. 큰 걸로요.
      questions:
        - 미나는 어떤 크기의 커피를 골랐을까요? | 큰 것 | Uno grande
        - 커피에는 계피와 함께 뭐가 들어갈까요? | 오렌지 | naranja
  - titleKo: 뱀파이어 한 잔
    situationKo: 주스를 시키려던 준호가 무서운 메뉴 이름을 들어요.
    noteKo: vampiro는 비트를 넣은 빨간 주스예요. 비트는 betabel이에요.
    icon: bat
    cast: [junho, beto]
    lines:
      - junho | Quiero [un jugo], por favor. | 주스 한 잔으로 할게요.
      - beto | ¿De naranja, verde o vampiro? | 오렌지요, 녹즙이요, 뱀파이어요?
      - junho | ¿Vampiro? ¿Lleva sangre? | 뱀파이어요? 피가 들어가요?
      - beto | No, joven. Es betabel con zanahoria. | 아니에요, 총각. 비트에 당근을 넣은 거예요.
      - junho | Bueno, un vampiro. Con hielo. | 그럼 뱀파이어 하나요. 얼음 넣어서요.
      - beto | Aquí tiene. ¿Está rico? | 여기 있어요. 맛있어요?
      - junho | ¡Muy rico! ¿Qué pasa? | 아주 맛있어요! 왜 그러세요?
      - beto | Sus dientes, señor Drácula. | 이가 새빨개서요, 드라큘라 씨.
    question: 주스에는 비트와 함께 뭐가 들어갈까요? | 당근 | con zanahoria
    fast:
      titleKo: 비트에 뭘 더 넣을까?
      changes:
        4: No, joven. Es betabel con piña. | 아니에요, 총각. 비트에 파인애플을 넣은 거예요.
        5: Bueno, un vampiro. Sin hielo. | 그럼 뱀파이어 하나요. 얼음은 빼고요.
      questions:
        - 주스에는 비트와 함께 뭐가 들어갈까요? | 파인애플 | con piña
        - 준호는 얼음을 어떻게 해 달라고 했을까요? | 빼 달라고 | Sin hielo
  - titleKo: 컵에 적힌 그 이름
    situationKo: 준호의 이름을 늘 틀리던 디에고가 오늘은 카운터에 있어요.
    noteKo: ¿A qué nombre?는 주문에 적을 이름을 묻는 말이에요.
    icon: coffee-to-go
    cast: [junho, diego]
    lines:
      - diego | Un capuchino. ¿Para aquí o para llevar? | 카푸치노 한 잔이요. 드시고 가세요, 가져가세요?
      - junho | Para [llevar], por favor. Ya voy tarde. | 포장해 주세요. 좀 늦어서요.
      - diego | ¿A qué nombre? | 성함은요?
      - junho | Junho. Es un nombre coreano. | 준호요. 한국 이름이에요.
      - diego | Muy bien. ¡Capuchino para Bruno! | 알겠습니다. 브루노 님, 카푸치노 나왔습니다!
      - junho | ¿Otra vez? Bueno, sí. Me llamo [Bruno]. | 또요? 그래요, 제 이름은 브루노예요.
      - diego | Es broma, Junho. La galleta es gratis. | 농담이에요, 준호 씨. 쿠키는 서비스예요.
    question: 준호는 뭘 공짜로 받았을까요? | 쿠키 | La galleta
    fast:
      titleKo: 뭘 공짜로 받았을까?
      changes:
        1: Un chocolate. ¿Para aquí o para llevar? | 코코아 한 잔이요. 드시고 가세요, 가져가세요?
        5: Muy bien. ¡Chocolate para Bruno! | 알겠습니다. 브루노 님, 코코아 나왔습니다!
        7: Es broma, Junho. La dona es gratis. | 농담이에요, 준호 씨. 도넛은 서비스예요.
      questions:
        - 준호는 뭘 공짜로 받았을까요? | 도넛 | La dona
        - 준호가 주문한 음료는 뭘까요? | 코코아 | Un chocolate
  - titleKo: 한발 늦은 콘차
    situationKo: 미나가 아침부터 벼르던 빵을 사러 왔어요.
    noteKo: se acabaron은 "다 떨어졌어요"예요. 콘차는 조개 무늬 단빵이에요.
    icon: stove
    cast: [mina, rosa]
    lines:
      - mina | ¿Me da [una concha], por favor? | 콘차 하나 주시겠어요?
      - rosa | Uy, se acabaron. Un policía compró todas. | 저런, 다 떨어졌어요. 경찰관이 다 사 갔어요.
      - mina | ¿Todas? ¡Eso es un crimen! | 전부요? 그건 범죄예요!
      - rosa | Salen más en quince minutos. | 15분 뒤에 또 나와요.
      - mina | Entonces espero aquí, en la puerta. | 그럼 여기 문 앞을 지키고 있을게요.
      - rosa | Muy bien. La primera es para usted. | 좋아요. 첫 번째 건 아가씨 거예요.
    question: 빵은 몇 분 뒤에 다시 나올까요? | 15분 뒤 | en quince minutos
    fast:
      titleKo: 빵은 언제 다시 나올까?
      changes:
        2: Uy, se acabaron. Un taxista compró todas. | 저런, 다 떨어졌어요. 택시 기사가 다 사 갔어요.
        4: Salen más en cinco minutos. | 5분 뒤에 또 나와요.
      questions:
        - 빵은 몇 분 뒤에 다시 나올까요? | 5분 뒤 | en cinco minutos
        - 콘차를 다 사 간 사람은 누구일까요? | 택시 기사 | Un taxista
  - titleKo: 오늘은 내가 쏜다더니
    situationKo: 친구 마테오가 카운터 앞에서 큰소리를 쳐요.
    noteKo: invitar는 "초대하다" 말고 "한턱내다"라는 뜻으로도 써요.
    icon: wallet
    cast: [mina, mateo]
    lines:
      - mateo | Hoy invito yo. ¿Qué quieres tomar? | 오늘은 내가 쏜다. 뭐 마실래?
      - mina | Quiero [un té verde], por favor. ¡Qué [amable]! | 녹차로 할게. 친절하기도 해라!
      - mateo | ¿Y un pan de elote para los dos? | 엘로테 빵도 하나 시켜서 나눠 먹을까?
      - mina | ¿Qué significa [elote]? | 엘로테가 무슨 뜻이야?
      - mateo | Maíz. ¡Ay, mi cartera está en la escuela! | 옥수수. 아, 내 지갑 학교에 있다!
      - mina | Tranquilo. Tú invitas y yo pago. | 괜찮아. 쏘는 건 네가 하고 계산은 내가 할게.
    question: 마테오는 지갑을 어디에 두고 왔을까요? | 학교 | en la escuela
    fast:
      titleKo: 지갑을 어디에 뒀을까?
      changes:
        2: Quiero [un café frío], por favor. ¡Qué [amable]! | 아이스커피로 할게. 친절하기도 해라!
        5: Maíz. ¡Ay, mi cartera está en mi casa! | 옥수수. 아, 내 지갑 집에 있다!
      questions:
        - 마테오는 지갑을 어디에 두고 왔을까요? | 집 | en mi casa
        - 미나는 뭘 마시겠다고 했을까요? | 아이스커피 | un café frío
mission:
  titleKo: 아침 음료 포장하기
  goalKo: 여행자 유민이 되어 커피와 주스를 주문하고 포장해 가요.
  partner: rosa
  partnerKo: 처음 보는 50대 카페 주인
  turns:
    - line: Buenos días, corazón. ¿Qué te sirvo? | 어서 와요, 반가워요. 뭘 줄까요?
      intentKo: 주인은 편하게 말하지만, 나는 어른께 깍듯이 주문해요.
      reply: ¿Me da un café, por favor? | 커피 한 잔 주시겠어요?
      distractors:
        - Dame un café, por favor. | register | dame는 tú에게 쓰는 형태라서 깍듯이 말하려면 me da를 써요.
        - ¿Le doy un café, por favor? | person | le doy는 내가 상대에게 준다는 뜻이에요.
    - line: Claro. Hoy solo tengo chico o mediano. | 그럼요. 오늘은 작은 컵과 중간 컵밖에 없어요.
      intentKo: 오늘 되는 크기 중에서 더 큰 쪽을 골라요.
      reply: Mediano, por favor. | 중간 걸로 주세요.
      distractors:
        - Grande, por favor. | misheard_detail | 오늘은 chico와 mediano만 있고 grande는 없어요.
        - Chico, por favor. | word_choice | chico는 작은 크기이고, 둘 중 더 큰 쪽은 mediano예요.
    - line: Muy bien. ¿Quieres algo más? | 좋아요. 더 필요한 거 있어요?
      intentKo: 과일 음료도 한 잔 추가해요.
      reply: Quiero un jugo, por favor. | 주스도 한 잔 주세요.
      distractors:
        - Quieres un jugo, por favor. | person | 질문의 quieres를 그대로 쓰면 상대가 원한다는 뜻이라 quiero로 바꿔요.
        - Quiero un juego, por favor. | word_choice | juego는 게임이고, 주스는 jugo예요.
    - line: Se acabó el de naranja. Hay de mango y de piña. | 오렌지는 다 떨어졌어요. 망고랑 파인애플이 있어요.
      intentKo: 지금 만들 수 있다고 한 맛 중에서 골라요.
      reply: Entonces, de mango. | 그럼 망고로요.
      distractors:
        - Entonces, de naranja. | misheard_detail | se acabó는 다 떨어졌다는 말이라 오렌지주스는 안 돼요.
        - Entonces, de papaya. | misheard_detail | 주인이 말한 것은 papaya가 아니라 piña(파인애플)예요.
    - line: ¿Te los tomas aquí? | 여기서 마시고 갈 거예요?
      intentKo: 공원에 가서 마실 생각이에요.
      reply: No, para llevar, por favor. | 아니요, 포장해 주세요.
      distractors:
        - Sí, para aquí, por favor. | word_choice | aquí는 "여기"라서 가게에서 마시겠다는 대답이 돼요.
        - No, para lavar, por favor. | word_choice | lavar는 "씻다"이고, "가져가다"는 llevar예요.
    - line: Ahorita salen. ¿Cómo te llamas? | 금방 나와요. 이름이 뭐예요?
      intentKo: 주인이 컵에 적으려고 물은 것에 답해요.
      reply: Me llamo Yumin. | 제 이름은 유민이에요.
      distractors:
        - Muy bien, gracias. | question_type | cómo te llamas는 안부가 아니라 이름을 묻는 말이에요.
        - Soy de Seúl. | question_type | 주인은 출신이 아니라 컵에 적을 이름을 물었어요.
  registerNote:
    noteKo: 가게 주인이 tú로 말을 걸어도 무례한 게 아니라 친근함의 표시예요. 나는 계속 usted로 답해도 자연스러워요.
    casual: ¿Qué te sirvo? | 뭘 줄까?
    polite: ¿Qué le sirvo? | 뭘 드릴까요?
