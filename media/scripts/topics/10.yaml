id: 10
nameKo: 취향
register: casual
scene: food-fair
sceneKo: 주말의 음식 축제
summaryKo: 좋아하는 것을 말하고 친구의 취향을 물어요.
lessonSkillsKo:
  learn: 좋아하는 것 말하기
  substitute: 내 취향으로 바꾸기
  listen: 친구의 권유 듣기
expressions:
  - es: Me gusta [la comida mexicana].
    ko: 멕시코 음식을 좋아해요.
    pattern: Me gusta + 좋아하는 것.
    register: neutral
    noteKo: 우리말 "나는 ~이 좋아요"처럼 좋아하는 대상이 주어예요. yo가 아니라 me로 시작해요.
    patternNoteKo: 명사에는 el이나 la를 붙이고, 동사는 원형 그대로 넣어요.
    keywords: [취향]
    substitutions:
      - Me gusta [el picante]. | 매운맛 | 매운맛을 좋아해요.
      - Me gusta [la música]. | 음악 | 음악을 좋아해요.
      - Me gusta [cocinar]. | 요리하다 | 요리하는 걸 좋아해요.
    recallPrompt: lucia | ¿Qué comida te gusta? | 어떤 음식 좋아해?
  - es: ¿Te gustan [los tamales]?
    ko: 타말 좋아해?
    pattern: ¿Te gustan + 복수 명사?
    register: casual
    noteKo: 타말은 옥수수 반죽을 잎에 싸서 찐 음식이에요. 좋아하면 Sí, me gustan으로 답해요.
    patternNoteKo: 좋아하는 대상이 복수면 gusta에 n을 붙여 gustan이 돼요.
    otherRegister: ¿Le gustan los tamales? | 타말 좋아하세요?
    keywords: [취향]
    substitutions:
      - ¿Te gustan [los churros]? | 추로스 | 추로스 좋아해?
      - ¿Te gustan [las quesadillas]? | 케사디야 | 케사디야 좋아해?
      - ¿Te gustan [los mariscos]? | 해산물 | 해산물 좋아해?
    recallPrompt: sofia | ¡Mira, un puesto de tamales! | 봐, 타말 가게다!
  - es: Prefiero [el agua de jamaica].
    ko: 히비스커스 음료가 더 좋아요.
    pattern: Prefiero + 더 좋은 것.
    register: neutral
    noteKo: 권한 것을 부드럽게 사양할 때도 써요. agua de 뒤에 재료가 오면 달콤한 음료예요.
    patternNoteKo: gusta와 달리 대상이 하나든 여럿이든 prefiero 그대로예요.
    keywords: [선호, 음료]
    substitutions:
      - Prefiero [la salsa verde]. | 초록 살사 | 초록 살사가 더 좋아요.
      - Prefiero [los tacos]. | 타코 | 타코가 더 좋아요.
      - Prefiero [algo dulce]. | 달콤한 것 | 달콤한 게 더 좋아요.
    recallPrompt: diego | ¿Prefieres horchata o jamaica? | 오르차타가 좋아, 히비스커스가 좋아?
localReplies:
  speaker: sofia
  noteKo: se te antoja는 "당기다, 먹고 싶다"예요. 멕시코 친구가 메뉴를 물을 때 자주 써요.
  lines:
    - ¿Qué se te antoja comer? | 뭐 먹고 싶어?
    - Pruébalo, te va a encantar. | 먹어 봐. 정말 마음에 들 거야.
    - ¿Lo quieres dulce o salado? | 단 걸로 할래, 짭짤한 걸로 할래?
    - ¿En serio? ¡A mí también! | 정말? 나도 좋아해!
dialogues:
  - titleKo: 디저트 배는 따로
    situationKo: 축제에 온 지 한 시간, 미나 앞에 빈 접시가 쌓여 있어요.
    noteKo: ya no puedo más는 배부르거나 지쳤을 때 하는 "더는 못 해"예요.
    icon: silverware-fork-knife
    cast: [mina, lucia]
    lines:
      - lucia | Mina, ¿cuántos platos llevas? | 미나, 지금 몇 접시째야?
      - mina | Cuatro. Me gusta [la comida mexicana]. | 네 접시. 난 멕시코 음식이 좋아.
      - lucia | Ya veo. ¿Y cuál es tu favorito? | 그래 보여. 뭐가 제일 맛있어?
      - mina | El pozole. Pero ya no puedo más. | 포솔레. 근데 더는 못 먹겠어.
      - lucia | ¿En serio? Pero ahí venden helados. | 정말? 저기 아이스크림 파는데.
      - mina | ¡Vamos! Para el postre tengo otro estómago. | 가자! 디저트 배는 따로 있어.
    question: 미나는 몇 접시를 먹었을까요? | 네 접시 | Cuatro
    fast:
      titleKo: 벌써 몇 접시째일까?
      changes:
        2: Seis. Me gusta [la comida mexicana]. | 여섯 접시. 난 멕시코 음식이 좋아.
        4: El mole. Pero ya no puedo más. | 몰레. 근데 더는 못 먹겠어.
      questions:
        - 미나는 몇 접시를 먹었을까요? | 여섯 접시 | Seis
        - 미나가 제일 맛있다고 한 음식은 뭘까요? | 몰레 | El mole
  - titleKo: 타말이 왜 이리 질기지
    situationKo: 타말을 처음 먹는 준호의 표정이 좋지 않아요.
    noteKo: 타말을 싼 옥수수 껍질이나 바나나 잎은 벗기고 속만 먹어요.
    icon: corn
    cast: [junho, sofia]
    lines:
      - sofia | Oye, Junho, ¿te gustan [los tamales]? | 저기, 준호, 타말 좋아해?
      - junho | Más o menos. Este de pollo está muy duro. | 그저 그래. 이 닭고기 타말은 너무 질겨.
      - sofia | ¿Duro? A ver. ¡La hoja no se come! | 질기다고? 어디 봐. 잎은 먹는 거 아니야!
      - junho | ¿No? ¡Pero ya me comí dos! | 아니야? 벌써 두 개나 먹었는데!
      - sofia | Mira, se abre así. Prueba ahora. | 봐, 이렇게 벗기는 거야. 이제 먹어 봐.
      - junho | ¡Ah! Ahora sí me gustan los tamales. | 아! 이제야 타말이 좋아지네.
    question: 준호의 타말에는 뭐가 들었을까요? | 닭고기 | de pollo
    fast:
      titleKo: 타말 속엔 뭐가 들었을까?
      changes:
        2: Más o menos. Este de queso está muy duro. | 그저 그래. 이 치즈 타말은 너무 질겨.
        4: ¿No? ¡Pero ya me comí tres! | 아니야? 벌써 세 개나 먹었는데!
      questions:
        - 준호의 타말에는 뭐가 들었을까요? | 치즈 | de queso
        - 준호는 타말을 잎째 몇 개 먹었을까요? | 세 개 | me comí tres
  - titleKo: 마시는 꽃다발
    situationKo: 음료 가게 앞에서 마테오가 미나에게 한 잔 사 줘요.
    noteKo: jamaica는 히비스커스예요. 말려서 우리면 새콤한 빨간 음료가 돼요.
    icon: flower
    cast: [mina, mateo]
    lines:
      - mateo | Te invito un agua. ¿De tamarindo? | 음료 한 잔 사 줄게. 타마린드 어때?
      - mina | Prefiero [el agua de jamaica]. ¿Qué fruta es? | 난 하마이카 음료가 더 좋아. 무슨 과일이야?
      - mateo | No es fruta, es una flor. Para mí, horchata. | 과일이 아니라 꽃이야. 난 오르차타.
      - mina | Entonces, ¿me estás regalando flores? | 그럼 지금 나한테 꽃을 선물하는 거야?
      - mateo | Pues sí. Un litro de flores. | 그, 그렇지. 꽃 1리터.
      - mina | ¡Ya estás más rojo que mi agua! | 너 얼굴이 내 음료보다 빨개!
    question: 마테오는 자기 음료로 뭘 골랐을까요? | 오르차타 | horchata
    fast:
      titleKo: 마테오는 뭘 마실까?
      changes:
        3: No es fruta, es una flor. Para mí, limonada. | 과일이 아니라 꽃이야. 난 레모네이드.
        5: Pues sí. Medio litro de flores. | 그, 그렇지. 꽃 반 리터.
      questions:
        - 마테오는 자기 음료로 뭘 골랐을까요? | 레모네이드 | limonada
        - 미나가 받을 음료의 양은 얼마일까요? | 반 리터 | Medio litro
  - titleKo: 모르는 게 약인 간식
    situationKo: 디에고가 건넨 고향 간식을 준호가 보지도 않고 먹어요.
    noteKo: chapulines는 오아하카의 별미인 메뚜기 볶음이에요.
    icon: eye-off
    cast: [junho, diego]
    lines:
      - diego | Prueba esto, amigo. Es de Oaxaca. | 이거 먹어 봐, 친구. 오아하카 거야.
      - junho | Me gusta [el sabor]. ¿Qué tiene? | 맛이 마음에 들어. 뭐가 들어갔어?
      - diego | Limón y ajo. Son chapulines. | 라임이랑 마늘. 차풀리네스야.
      - junho | ¿Qué significa [chapulines]? ¿Camarones? | 차풀리네스가 무슨 뜻이야? 새우?
      - diego | Casi. Son insectos. ¿Los quieres ver? | 비슷해. 곤충이야. 한번 볼래?
      - junho | ¡Ay, no! Quiero más, pero mejor sin ver. | 으악, 아니! 더 먹긴 할 건데, 안 보고 먹을래.
    question: 라임과 함께 들어간 양념은 뭘까요? | 마늘 | ajo
    fast:
      titleKo: 어떤 양념이 들어갔을까?
      changes:
        3: Limón y chile. Son chapulines. | 라임이랑 고추. 차풀리네스야.
        4: ¿Qué significa [chapulines]? ¿Cacahuates? | 차풀리네스가 무슨 뜻이야? 땅콩?
        5: No, son insectos. ¿Los quieres ver? | 아니, 곤충이야. 한번 볼래?
      questions:
        - 간식에 라임과 함께 들어간 양념은 뭘까요? | 고추 | chile
        - 준호는 간식이 뭐라고 짐작했을까요? | 땅콩 | Cacahuates
  - titleKo: 식구는 공짜, 그 대신
    situationKo: 미나가 축제에서 음식을 파는 숙소 주인 카르멘을 만나요.
    noteKo: 어른은 정이 들면 hija(딸)라 부르며 tú를 쓰기도 해요.
    icon: home-heart
    cast: [mina, carmen]
    lines:
      - mina | ¡Doña Carmen! ¿Este puesto es suyo? | 카르멘 아주머니! 여기 아주머니 가게예요?
      - carmen | Sí, hija. ¿Te gustan [las tostadas]? | 그렇단다, 얘야. 토스타다 좋아하니?
      - mina | ¡Mucho! ¿Cuánto cuesta [cada una]? | 아주 좋아해요! 하나에 얼마예요?
      - carmen | Para ti, nada. Ya eres de la familia. | 너한텐 공짜야. 이제 한 식구잖니.
      - mina | Entonces, ¿me da [dos], por favor? | 그럼 두 개 주시겠어요?
      - carmen | Claro. Y la familia ayuda. Pica la cebolla. | 그럼. 그리고 식구는 일손을 돕지. 양파 좀 썰렴.
    question: 카르멘은 미나에게 뭘 썰라고 했을까요? | 양파 | la cebolla
    fast:
      titleKo: 카르멘은 뭘 팔고 있을까?
      changes:
        2: Sí, hija. ¿Te gustan [las enchiladas]? | 그렇단다, 얘야. 엔칠라다 좋아하니?
        6: Claro. Y la familia ayuda. Pica el cilantro. | 그럼. 그리고 식구는 일손을 돕지. 고수 좀 썰렴.
      questions:
        - 카르멘은 어떤 음식을 팔고 있을까요? | 엔칠라다 | las enchiladas
        - 카르멘은 미나에게 뭘 썰라고 했을까요? | 고수 | el cilantro
mission:
  titleKo: 친구와 축제 메뉴 고르기
  goalKo: 서로의 취향을 묻고 둘 다 좋아할 음식을 골라요.
  partner: sofia
  partnerKo: 친한 20대 룸메이트
  turns:
    - line: ¡Hay de todo! ¿Qué comida te gusta? | 없는 게 없네! 넌 어떤 음식 좋아해?
      intentKo: 이 나라 음식이 내 입에 맞는다고 말해요.
      reply: Me gusta la comida mexicana. | 난 멕시코 음식을 좋아해.
      distractors:
        - Les gusta la comida mexicana. | person | les gusta는 다른 사람들이 좋아한다는 뜻이고, 내 취향은 me gusta예요.
        - Me gusta el cine mexicano. | misheard_detail | 친구는 영화가 아니라 comida(음식) 취향을 물었어요.
    - line: ¡A mí también! Mira, ahí venden tamales. | 나도! 봐, 저기 타말 판다.
      intentKo: 친구가 가리킨 음식이 친구 입맛에 맞는지 물어요.
      reply: ¿Te gustan los tamales? | 타말 좋아해?
      distractors:
        - ¿A usted le gustan los tamales? | register | 친한 룸메이트에게 usted와 le를 쓰면 갑자기 남처럼 들려요.
        - ¿Te gustan los tacos? | misheard_detail | 친구가 가리킨 것은 tacos가 아니라 tamales예요.
    - line: Sí, pero los verdes no. Me gustan los dulces. | 응, 근데 초록 살사 맛은 싫어. 달콤한 게 좋아.
      intentKo: 친구가 좋아하는 맛으로 두 개 사자고 해요.
      reply: Entonces, dos dulces. | 그럼 달콤한 걸로 두 개.
      distractors:
        - Entonces, dos de los verdes. | misheard_detail | 친구는 los verdes no, 곧 초록 살사 맛은 싫다고 했어요.
        - Entonces, doce dulces. | word_choice | doce는 12이고, 두 개는 dos예요.
    - line: Va. ¿Y de tomar? ¿Quieres horchata? | 좋아. 마실 건? 오르차타 마실래?
      intentKo: 친구가 권한 것 대신 빨간 꽃 음료를 골라요.
      reply: Prefiero el agua de jamaica. | 난 히비스커스 음료가 더 좋아.
      distractors:
        - Prefieres la de jamaica. | person | prefieres는 "네가 더 좋아한다"이고, 내 선택은 prefiero예요.
        - Prefiero el agua de limón. | word_choice | limón은 라임이고, 빨간 꽃 음료는 jamaica예요.
    - line: Uy, ya no hay jamaica. Solo piña o limón. | 어, 히비스커스는 다 떨어졌대. 파인애플이랑 라임뿐이야.
      intentKo: 남아 있는 맛 중에서 다시 골라요.
      reply: Bueno, de piña. | 그럼 파인애플로.
      distractors:
        - Bueno, de melón. | misheard_detail | 남은 것은 melón(멜론)이 아니라 limón(라임)과 piña예요.
        - Bueno, de jamaica. | misheard_detail | ya no hay는 이제 없다는 말이라 jamaica는 고를 수 없어요.
    - line: Toma. Guarda tu dinero, hoy pago yo. | 받아. 돈은 넣어 둬. 오늘은 내가 낼게.
      intentKo: 한턱내는 친구에게 고마움을 전해요.
      reply: Muchas gracias por invitarme. | 사 줘서 정말 고마워.
      distractors:
        - Gracias, es usted un amor. | register | 친한 친구에게는 es usted가 아니라 eres라고 해요.
        - De nada por invitarme. | word_choice | de nada는 감사를 받은 쪽이 하는 대답이에요.
  registerNote:
    noteKo: 취향을 물을 때 친구에게는 te, usted에게는 le를 써요. gustan은 타말에 맞춘 형태라서 상대가 바뀌어도 그대로예요.
    casual: ¿Te gustan los tamales? | 타말 좋아해?
    polite: ¿Le gustan los tamales? | 타말 좋아하세요?
