id: 9
nameKo: 식당과 계산
register: polite
scene: fonda
sceneKo: 점심시간의 동네 백반집
summaryKo: 메뉴를 추천받고 자리에서 계산해요.
lessonSkillsKo:
  learn: 추천받고 계산하기
  substitute: 필요한 것 부탁하기
  listen: 종업원의 말 듣기
expressions:
  - es: ¿Qué me recomienda de [postre]?
    ko: 디저트로 뭘 추천하세요?
    pattern: ¿Qué me recomienda de + 메뉴 종류?
    register: polite
    noteKo: 메뉴판이 낯설 때 써요. 백반집인 fonda의 점심은 보통 수프, 밥, 주요리 순서예요.
    patternNoteKo: de 뒤에 코스 이름이나 tomar(마시다) 같은 동사를 넣어요.
    otherRegister: ¿Qué me recomiendas de postre? | 디저트로 뭘 추천해?
    keywords: [메뉴, 후식, 식당]
    substitutions:
      - ¿Qué me recomienda de [tomar]? | 마실 것 | 마실 걸로 뭘 추천하세요?
      - ¿Qué me recomienda de [entrada]? | 전채 | 전채로 뭘 추천하세요?
      - ¿Qué me recomienda de [plato fuerte]? | 주요리 | 주요리로 뭘 추천하세요?
    recallPrompt: rosa | ¿Se le antoja algo dulce? | 달콤한 거 당기지 않아요?
  - es: ¿Me trae [la cuenta], por favor?
    ko: 계산서 좀 가져다주시겠어요?
    pattern: ¿Me trae + 명사, por favor?
    register: polite
    noteKo: 계산은 보통 앉은 자리에서 해요. 종업원과 눈을 맞추고 손을 살짝 들어 부탁하세요.
    patternNoteKo: 자리로 가져다 달라고 할 때는 me da 대신 me trae를 써 보세요.
    otherRegister: ¿Me traes la cuenta, por favor? | 계산서 좀 가져다줄래?
    keywords: [계산할게요, 영수증, 식당]
    substitutions:
      - ¿Me trae [el menú], por favor? | 메뉴판 | 메뉴판 좀 가져다주시겠어요?
      - ¿Me trae [más tortillas], por favor? | 토르티야 더 | 토르티야 좀 더 가져다주시겠어요?
      - ¿Me trae [una cuchara], por favor? | 숟가락 하나 | 숟가락 하나 가져다주시겠어요?
    recallPrompt: beto | ¿Ya terminó? ¿Algo más? | 다 드셨어요? 더 필요한 건요?
  - es: ¿Aceptan [tarjeta]?
    ko: 카드 되나요?
    pattern: ¿Aceptan + 결제 수단?
    register: neutral
    noteKo: 작은 식당은 현금만 받기도 해요. solo efectivo라는 답은 "현금만요"예요.
    patternNoteKo: 가게 전체에 묻는 말이라 복수형 aceptan을 써요.
    keywords: [결제, 신용카드]
    substitutions:
      - ¿Aceptan [efectivo]? | 현금 | 현금 되나요?
      - ¿Aceptan [dólares]? | 달러 | 달러 되나요?
      - ¿Aceptan [transferencia]? | 계좌 이체 | 계좌 이체 되나요?
    recallPrompt: rosa | ¿Cómo va a pagar? | 계산은 어떻게 하실래요?
localReplies:
  speaker: rosa
  noteKo: 점심 정식인 comida corrida는 코스마다 하나씩 골라요. 들린 단어를 따라 말하면 돼요.
  lines:
    - ¿Sopa de fideo o consomé? | 국수 수프요, 맑은 고기 수프요?
    - ¿Le traigo arroz o espagueti? | 밥을 드릴까요, 스파게티를 드릴까요?
    - ¿Le puedo retirar su plato? | 접시 치워 드려도 될까요?
    - ¿Desea agregar propina? | 팁을 더하시겠어요?
dialogues:
  - titleKo: 이 집 최고의 디저트
    situationKo: 접시를 싹 비운 미나가 디저트를 고르려고 해요.
    noteKo: ¿Qué tal 뒤에 음식을 붙이면 맛이 어땠는지 묻는 말이에요.
    icon: trophy
    cast: [mina, rosa]
    lines:
      - rosa | ¡Plato limpio! ¿Qué tal el mole? | 접시가 깨끗하네! 몰레는 어땠어요?
      - mina | Riquísimo. ¿Qué me recomienda de [postre]? | 정말 맛있었어요. 디저트로 뭘 추천하세요?
      - rosa | El flan. Es el mejor de la fonda. | 푸딩이요. 우리 집에서 제일 맛있어요.
      - mina | ¿Y qué otros postres hay? | 다른 디저트는 뭐가 있어요?
      - rosa | Ninguno. Por eso es el mejor. | 없어요. 그러니까 제일 맛있죠.
      - mina | ¡Qué [difícil]! Bueno, el flan. | 고르기 어렵네요! 그럼 푸딩이요.
      - rosa | Excelente decisión, señorita. | 탁월한 선택이에요, 아가씨.
    question: 로사가 추천한 디저트는 뭘까요? | 푸딩 | El flan
    fast:
      titleKo: 어떤 디저트를 권했을까?
      changes:
        1: ¡Plato limpio! ¿Qué tal el pescado? | 접시가 깨끗하네! 생선은 어땠어요?
        3: El pastel. Es el mejor de la fonda. | 케이크요. 우리 집에서 제일 맛있어요.
        6: ¡Qué [difícil]! Bueno, el pastel. | 고르기 어렵네요! 그럼 케이크요.
      questions:
        - 로사가 추천한 디저트는 뭘까요? | 케이크 | El pastel
        - 미나가 싹 비운 요리는 뭘까요? | 생선 | el pescado
  - titleKo: 기다려도 오지 않는 것
    situationKo: 식사를 마친 준호가 한참 동안 자리에 앉아 있어요.
    noteKo: 재촉하는 듯 보일까 봐 계산서는 대개 손님이 청해야 가져다줘요.
    icon: receipt-text
    cast: [junho, beto]
    lines:
      - beto | ¿Otro café, joven? Ya lleva tres. | 커피 더 줄까요, 총각? 벌써 세 잔째인데.
      - junho | No, gracias. Llevo una hora esperando. | 괜찮아요. 한 시간째 기다리고 있어요.
      - beto | ¿A su novia? Uy, ya no va a venir. | 여자 친구요? 저런, 이제 안 올 거예요.
      - junho | ¡No, la cuenta! | 아뇨, 계산서요!
      - beto | Ah, esa no viene si no la llama. | 아, 그 친구는 안 부르면 안 와요.
      - junho | Entonces, ¿me trae [la cuenta], por favor? | 그럼 계산서 좀 가져다주시겠어요?
      - beto | Enseguida. Esa siempre llega. | 바로 가져올게요. 그 친구는 꼭 오거든요.
    question: 준호는 얼마나 기다렸을까요? | 한 시간 | una hora
    fast:
      titleKo: 준호는 얼마나 기다렸을까?
      changes:
        1: ¿Otro café, joven? Ya lleva dos. | 커피 더 줄까요, 총각? 벌써 두 잔째인데.
        2: No, gracias. Llevo media hora esperando. | 괜찮아요. 30분째 기다리고 있어요.
      questions:
        - 준호는 계산서를 얼마나 기다렸을까요? | 30분 | media hora
        - 준호는 커피를 몇 잔 마셨을까요? | 두 잔 | lleva dos
  - titleKo: 설거지할 각오
    situationKo: 점심을 먹은 준호가 당당하게 카드를 꺼내요.
    noteKo: cajero는 현금 인출기예요. ¡No, hombre!는 "에이, 무슨!"이에요.
    icon: credit-card-off
    cast: [junho, rosa]
    lines:
      - rosa | Una comida. Son [noventa] pesos. | 정식 하나. 90페소예요.
      - junho | ¿Aceptan [tarjeta]? | 카드 되나요?
      - rosa | Aquí no, joven. Puro efectivo. | 여긴 안 돼요, 총각. 현금만 받아요.
      - junho | No tengo. Bueno, ¿dónde lavo los platos? | 현금이 없어요. 자, 설거지는 어디서 하죠?
      - rosa | ¡No, hombre! Hay un cajero en la farmacia. | 에이, 무슨! 약국에 현금 인출기가 있어요.
      - junho | ¡Qué [bueno]! Ahorita vengo. | 다행이다! 금방 올게요.
      - rosa | Si no sirve, aquí están los platos. | 고장 났으면 접시는 여기 있어요.
    question: 현금 인출기는 어디에 있을까요? | 약국 | en la farmacia
    fast:
      titleKo: 현금은 어디서 찾을까?
      changes:
        1: Una comida. Son [ochenta] pesos. | 정식 하나. 80페소예요.
        5: ¡No, hombre! Hay un cajero en el metro. | 에이, 무슨! 지하철역에 현금 인출기가 있어요.
      questions:
        - 현금 인출기는 어디에 있을까요? | 지하철역 | en el metro
        - 준호의 점심값은 얼마일까요? | 80페소 | ochenta
  - titleKo: 닭은 고기가 아닌가요
    situationKo: 가볍게 먹고 싶은 미나가 고기 없는 요리를 찾아요.
    noteKo: carne는 흔히 붉은 고기만 뜻해요. 닭도 빼려면 따로 말해요.
    icon: food-drumstick-off
    cast: [mina, beto]
    lines:
      - mina | ¿Qué me recomienda de [comer]? Hoy no quiero carne. | 식사로 뭘 추천하세요? 오늘은 고기 말고요.
      - beto | Las enchiladas de pollo. | 닭고기 엔칠라다요.
      - mina | Pero el pollo es carne, ¿no? | 그런데 닭도 고기잖아요?
      - beto | ¿El pollo? Bueno, un poquito. | 닭이요? 뭐, 조금은 그렇죠.
      - mina | ¿No hay algo sin ese poquito? | 그 조금도 안 들어간 건 없어요?
      - beto | Chile relleno de queso, con arroz. | 치즈를 채운 고추 요리요. 밥이 같이 나와요.
      - mina | Perfecto. Hoy el pollo descansa. | 딱 좋아요. 닭은 오늘 쉬라고 해요.
    question: 고추 요리에는 뭐가 곁들여 나올까요? | 밥 | con arroz
    fast:
      titleKo: 뭐가 곁들여 나올까?
      changes:
        2: La sopa de pollo. | 닭고기 수프요.
        6: Chile relleno de queso, con ensalada. | 치즈를 채운 고추 요리요. 샐러드가 같이 나와요.
      questions:
        - 고추 요리에는 뭐가 곁들여 나올까요? | 샐러드 | con ensalada
        - 베토가 처음에 추천한 요리는 뭘까요? | 닭고기 수프 | La sopa de pollo
  - titleKo: 한국식 계산 작전
    situationKo: 점심을 사려던 루시아가 주인아주머니를 불러요.
    noteKo: ya pagué는 "벌써 냈어", yo pago는 "내가 낼게"예요.
    icon: incognito
    cast: [mina, lucia]
    lines:
      - lucia | ¡Señora! ¿Me trae [la cuenta], por favor? | 아주머니! 계산서 좀 가져다주시겠어요?
      - mina | No hay cuenta, Lucía. Ya pagué. | 계산서는 없어, 루시아. 내가 벌써 냈어.
      - lucia | ¿Cuándo? ¡Si solo fuiste al baño! | 언제? 화장실만 다녀왔잖아!
      - mina | Truco coreano. Muchas gracias por [tu ayuda]. | 한국식 수법이지. 그동안 도와줘서 정말 고마워.
      - lucia | ¡Ay, amiga! Pues yo pago los churros. | 얘도 참! 그럼 추로스는 내가 낼게.
      - mina | Bueno, si eres más rápida que yo. | 그래, 나보다 빠르다면 말이야.
    question: 루시아는 뭘 사겠다고 했을까요? | 추로스 | los churros
    fast:
      titleKo: 루시아는 뭘 사기로 할까?
      changes:
        4: Truco coreano. Muchas gracias por [las fotos]. | 한국식 수법이지. 사진 찍어 줘서 정말 고마워.
        5: ¡Ay, amiga! Pues yo pago el café. | 얘도 참! 그럼 커피는 내가 낼게.
      questions:
        - 루시아는 뭘 사겠다고 했을까요? | 커피 | el café
        - 미나는 루시아에게 뭐가 고맙다고 했을까요? | 사진 | las fotos
mission:
  titleKo: 백반집에서 혼자 점심
  goalKo: 점심 정식을 디저트까지 먹고 계산을 마쳐요.
  partner: rosa
  partnerKo: 처음 보는 50대 식당 주인
  turns:
    - line: Buenas tardes. Hoy hay pollo o pescado. | 어서 오세요. 오늘은 닭고기나 생선이 있어요.
      intentKo: 오늘의 요리 중에서 하나를 골라요.
      reply: Quiero pollo, por favor. | 닭고기로 할게요.
      distractors:
        - Quiero bistec, por favor. | misheard_detail | 오늘의 요리는 pollo(닭고기)와 pescado(생선)뿐이에요.
        - Quieren pollo, por favor. | person | quieren은 여러 사람이 원한다는 뜻이고, 내 주문은 quiero예요.
    - line: ¿Le retiro el plato? Todavía falta algo dulce. | 접시 치워 드릴까요? 아직 달콤한 게 남았어요.
      intentKo: 마지막 코스는 주인의 의견을 깍듯이 여쭤요.
      reply: ¿Qué me recomienda de postre? | 디저트로 뭘 추천하세요?
      distractors:
        - ¿Qué me recomiendas de postre? | register | recomiendas는 tú의 형태라서 깍듯이 여쭐 때는 recomienda를 써요.
        - ¿Qué me recomienda de sopa? | word_choice | sopa는 처음에 나오는 수프이고, 디저트는 postre예요.
    - line: El flan ya se acabó, pero la gelatina está muy rica. | 푸딩은 다 떨어졌는데 젤리가 아주 맛있어요.
      intentKo: 주인이 권한 것으로 정해요.
      reply: Entonces, la gelatina. | 그럼 젤리로요.
      distractors:
        - Entonces, el flan. | misheard_detail | flan(푸딩)은 se acabó, 곧 다 떨어졌다고 했어요.
        - Entonces, la galleta. | misheard_detail | 주인이 권한 것은 galleta(쿠키)가 아니라 gelatina(젤리)예요.
    - line: ¿Le gustó? ¿Le traigo algo más? | 맛있었어요? 더 가져다드릴까요?
      intentKo: 이제 돈을 내고 일어나려고 해요.
      reply: ¿Me trae la cuenta, por favor? | 계산서 좀 가져다주시겠어요?
      distractors:
        - ¿Le traigo la cuenta, por favor? | person | le traigo는 내가 주인에게 가져다준다는 뜻이에요.
        - ¿Me trae la carta, por favor? | word_choice | 식당에서 carta는 메뉴판이고, 계산서는 cuenta예요.
    - line: Claro. Son noventa pesos. | 그럼요. 90페소예요.
      intentKo: 현금을 아끼고 싶어요. 다른 결제 방법이 되는지 물어요.
      reply: ¿Aceptan tarjeta? | 카드 되나요?
      distractors:
        - ¿Aceptamos tarjeta? | person | aceptamos는 "우리가 받는다"라서 가게 쪽에서 하는 말이에요.
        - ¿Aceptan efectivo? | word_choice | efectivo가 바로 현금이고, 카드는 tarjeta예요.
    - line: Uy, hoy no. Solo efectivo. | 저런, 오늘은 안 돼요. 현금만요.
      intentKo: 지갑에 카드와 200페소 지폐가 있어요. 대답에 맞게 말해요.
      reply: ¿Tiene cambio de doscientos? | 200페소짜리인데 잔돈 있으세요?
      distractors:
        - Entonces pago con tarjeta. | misheard_detail | solo efectivo는 현금만 받는다는 말이에요.
        - ¿Tiene cambio de doce? | word_choice | doce는 12이고, 200은 doscientos예요.
  registerNote:
    noteKo: usted는 눈앞의 상대지만 동사는 él(그), ella(그녀)와 같은 형태를 써요. 그래서 tú는 traes, usted는 trae예요.
    casual: ¿Me traes la cuenta? | 계산서 좀 가져다줄래?
    polite: ¿Me trae la cuenta? | 계산서 좀 가져다주시겠어요?
