id: 7
nameKo: 숫자와 가격
register: polite
scene: market
sceneKo: 시장의 과일 가게
summaryKo: 값을 묻고 숫자를 알아듣고 돈을 내요.
lessonSkillsKo:
  learn: 값 묻고 돈 내기
  substitute: 숫자 바꿔 말하기
  listen: 가격 알아듣기
expressions:
  - es: ¿Cuánto cuesta [el kilo]?
    ko: 1킬로에 얼마예요?
    pattern: ¿Cuánto cuesta + 물건?
    register: neutral
    noteKo: 시장 과일은 대개 킬로 단위로 팔아요. 가격표의 $는 달러가 아니라 페소예요.
    patternNoteKo: 물건이 하나면 cuesta, 여럿이면 cuestan이에요.
    keywords: [가격, 값, 비싸요, precio]
    substitutions:
      - ¿Cuánto cuesta [la piña]? | 파인애플 | 파인애플은 얼마예요?
      - ¿Cuánto cuesta [esto]? | 이것 | 이거 얼마예요?
      - ¿Cuánto cuesta [medio kilo]? | 반 킬로 | 반 킬로에 얼마예요?
    recallPrompt: rosa | El mango se vende por kilo. | 망고는 킬로로 팔아요.
  - es: Son [sesenta] pesos.
    ko: 60페소예요.
    pattern: Son + 숫자 + pesos.
    register: neutral
    noteKo: 낼 돈을 알려 주는 말이에요. son과 pesos 사이의 숫자에 귀 기울여요.
    patternNoteKo: 40부터 90까지 십 단위는 모두 enta로 끝나니 앞부분을 들어요.
    keywords: [금액, 숫자, 돈]
    substitutions:
      - Son [setenta] pesos. | 70 | 70페소예요.
      - Son [cuarenta y cinco] pesos. | 45 | 45페소예요.
      - Son [cien] pesos. | 100 | 100페소예요.
    recallPrompt: carmen | Treinta y treinta, ¿cuánto es? | 30페소에 30페소면 얼마예요?
  - es: ¿Tiene cambio de [quinientos]?
    ko: 500페소짜리인데 잔돈 있으세요?
    pattern: ¿Tiene cambio de + 지폐 금액?
    register: polite
    noteKo: 작은 가게에는 거스름돈이 모자랄 때가 많아요. 큰 지폐는 내기 전에 물어보세요.
    patternNoteKo: de 뒤에 내가 낼 지폐의 금액을 넣어요. pesos는 빼도 돼요.
    otherRegister: ¿Tienes cambio de quinientos? | 500페소짜리인데 잔돈 있어?
    keywords: [거스름돈, 동전]
    substitutions:
      - ¿Tiene cambio de [doscientos]? | 200 | 200페소짜리인데 잔돈 있으세요?
      - ¿Tiene cambio de [cincuenta]? | 50 | 50페소짜리인데 잔돈 있으세요?
      - ¿Tiene cambio de [mil]? | 1,000 | 1,000페소짜리인데 잔돈 있으세요?
    recallPrompt: beto | ¿Con qué billete me paga? | 얼마짜리 지폐로 낼 거예요?
localReplies:
  speaker: rosa
  noteKo: 상인은 값을 a cuarenta el kilo처럼 말하곤 해요. a 뒤의 숫자가 가격이에요.
  lines:
    - ¿Qué va a llevar? ¿Qué le damos? | 뭐 사실래요? 뭘 드릴까요?
    - Está a cuarenta el kilo. | 1킬로에 40페소예요.
    - ¿No tiene un billete más chico? | 더 작은 지폐는 없어요?
    - Aquí tiene su cambio. | 거스름돈 여기 있어요.
dialogues:
  - titleKo: 맛만 봤는데 배불러요
    situationKo: 과일 가게 앞을 지나던 미나에게 시식이 쏟아져요.
    noteKo: pilón은 덤이에요. güerita는 상인이 여자 손님을 부르는 말이에요.
    icon: scale
    cast: [mina, rosa]
    lines:
      - rosa | ¡Pásele, güerita! Pruebe el mango. | 어서 와요, 아가씨! 망고 맛 좀 봐요.
      - mina | ¿Cuánto cuesta [el kilo]? ¡Qué [dulce]! | 1킬로에 얼마예요? 정말 달아요!
      - rosa | Cuarenta. Pruebe la piña. Y el melón. | 40페소요. 파인애플도 먹어 봐요. 멜론도요.
      - mina | Gracias. ¿Me da [un kilo de mango], por favor? | 고맙습니다. 망고 1킬로 주시겠어요?
      - rosa | Claro. Y una naranja de pilón. | 그럼요. 오렌지 하나는 덤이에요.
      - mina | ¡Ya no necesito desayunar! | 아침은 안 먹어도 되겠어요!
    question: 망고는 1킬로에 얼마일까요? | 40페소 | Cuarenta
    fast:
      titleKo: 망고는 1킬로에 얼마?
      changes:
        3: Treinta. Pruebe la piña. Y el melón. | 30페소요. 파인애플도 먹어 봐요. 멜론도요.
        5: Claro. Y una mandarina de pilón. | 그럼요. 귤 하나는 덤이에요.
      questions:
        - 망고는 1킬로에 얼마일까요? | 30페소 | Treinta
        - 미나는 덤으로 뭘 받았을까요? | 귤 | una mandarina
  - titleKo: 값을 올리는 흥정
    situationKo: 준호가 어제 외운 숫자로 첫 흥정에 도전해요.
    noteKo: sesenta는 60, setenta는 70이에요. 가운데 s와 t를 들어요.
    icon: trending-up
    cast: [junho, beto]
    lines:
      - beto | Un kilo de aguacate. Son [sesenta] pesos. | 아보카도 1킬로. 60페소예요.
      - junho | ¡Qué [caro]! Le doy setenta. | 너무 비싸요! 70페소 드릴게요.
      - beto | ¿Setenta? ¡Con mucho gusto! | 70이요? 나야 좋죠!
      - junho | Un momento. ¿Setenta es más? | 잠깐만요. 70이 더 큰가요?
      - beto | Diez pesos más. Mejor deme sesenta. | 10페소 더 크죠. 그냥 60만 줘요.
      - junho | Gracias. Y eso que soy ingeniero. | 고맙습니다. 이래 봬도 제가 엔지니어인데.
      - beto | Hasta [pronto], ingeniero. | 또 봐요, 엔지니어 양반.
    question: 준호는 결국 얼마를 낼까요? | 60페소 | deme sesenta
    fast:
      titleKo: 결국 얼마를 낼까?
      changes:
        1: Un kilo de fresas. Son [cincuenta] pesos. | 딸기 1킬로. 50페소예요.
        5: Veinte pesos más. Mejor deme cincuenta. | 20페소 더 크죠. 그냥 50만 줘요.
      questions:
        - 준호는 결국 얼마를 낼까요? | 50페소 | deme cincuenta
        - 준호가 산 과일은 뭘까요? | 딸기 | fresas
  - titleKo: 시장에 온 백만장자
    situationKo: 간식을 고른 미나의 지갑에 큰 지폐 한 장뿐이에요.
    noteKo: 멕시코에서 billete는 지폐, cambio는 잔돈이나 거스름돈이에요.
    icon: cash
    cast: [mina, beto]
    lines:
      - beto | Dos plátanos. Son [diez] pesos, señorita. | 바나나 두 개. 10페소예요, 아가씨.
      - mina | ¿Tiene cambio de [quinientos]? | 500페소짜리인데 잔돈 있으세요?
      - beto | ¿Quinientos? ¿Quiere comprar el puesto? | 500이요? 가게를 통째로 사려고요?
      - mina | Perdón, no tengo otro billete. | 죄송해요, 다른 지폐가 없어요.
      - beto | No importa, me paga el jueves. | 괜찮아요, 돈은 목요일에 줘요.
      - mina | ¿De verdad? ¡Pero no me conoce! | 정말요? 저를 모르시잖아요!
      - beto | Ya la conozco. Es la millonaria. | 이제 알죠. 백만장자 아가씨잖아요.
    question: 미나는 언제 돈을 내기로 했을까요? | 목요일 | el jueves
    fast:
      titleKo: 돈은 언제 내면 될까?
      changes:
        1: Dos plátanos. Son [doce] pesos, señorita. | 바나나 두 개. 12페소예요, 아가씨.
        5: No importa, me paga mañana. | 괜찮아요, 돈은 내일 줘요.
      questions:
        - 미나는 언제 돈을 내기로 했을까요? | 내일 | mañana
        - 바나나 두 개는 얼마일까요? | 12페소 | doce
  - titleKo: 거스름돈이 이상해요
    situationKo: 과일을 산 준호가 받은 돈을 세어 보고 갸웃해요.
    noteKo: falta는 "모자라요", sobra는 "남아요"예요.
    icon: hand-coin
    cast: [junho, rosa]
    lines:
      - junho | Señora, ¿cuánto cuesta [la sandía]? | 아주머니, 수박 얼마예요?
      - rosa | Ochenta. ¿Paga con cien? Aquí tiene. | 80페소요. 100페소 내는 거죠? 여기요.
      - junho | Disculpe, [¿está bien el cambio?] | 실례지만, 거스름돈 맞나요?
      - rosa | ¿Por qué? ¿Le falta? | 왜요? 모자라요?
      - junho | No, me sobra. Son veinte, no treinta. | 아뇨, 남아요. 30이 아니라 20이에요.
      - rosa | ¡Qué [honesto]! ¿Es soltero? Tengo una hija. | 정직하기도 해라! 미혼이에요? 내가 딸이 있는데.
      - junho | Hoy solo la sandía, gracias. | 오늘은 수박만 할게요. 고맙습니다.
    question: 수박은 얼마일까요? | 80페소 | Ochenta
    fast:
      titleKo: 맞는 거스름돈은 얼마?
      changes:
        1: Señora, ¿cuánto cuesta [la papaya]? | 아주머니, 파파야 얼마예요?
        2: Sesenta. ¿Paga con cien? Aquí tiene. | 60페소요. 100페소 내는 거죠? 여기요.
        5: No, me sobra. Son cuarenta, no cincuenta. | 아뇨, 남아요. 50이 아니라 40이에요.
        7: Hoy solo la papaya, gracias. | 오늘은 파파야만 할게요. 고맙습니다.
      questions:
        - 준호가 받아야 할 거스름돈은 얼마일까요? | 40페소 | Son cuarenta
        - 준호는 어떤 과일을 샀을까요? | 파파야 | la papaya
  - titleKo: 5분짜리 과일 장수
    situationKo: 잠깐 가게를 맡은 미나 앞에 친구 루시아가 나타나요.
    noteKo: a ver는 "어디 보자"예요. 물건을 살피거나 말을 꺼낼 때 써요.
    icon: storefront
    cast: [mina, lucia]
    lines:
      - lucia | ¿Mina? ¿Ahora vendes fruta? | 미나? 너 이제 과일 팔아?
      - mina | Solo un momento. Doña Rosa fue al banco. | 잠깐만이야. 로사 아주머니가 은행에 가셨어.
      - lucia | A ver, ¿cuánto cuesta [esta piña]? | 어디 보자, 이 파인애플 얼마야?
      - mina | Son [treinta] pesos. ¡Bien dulce, güerita! | 30페소야. 아주 달아, 예쁜 언니!
      - lucia | ¡Qué [profesional]! ¿Y para una amiga? | 완전 프로네! 친구한테는 얼만데?
      - mina | Lo mismo, pero con una sonrisa. | 똑같아. 대신 미소를 얹어 줄게.
    question: 파인애플은 얼마일까요? | 30페소 | treinta
    fast:
      titleKo: 파인애플은 얼마일까?
      changes:
        2: Solo un momento. Doña Rosa fue al baño. | 잠깐만이야. 로사 아주머니가 화장실에 가셨어.
        4: Son [setenta] pesos. ¡Bien dulce, güerita! | 70페소야. 아주 달아, 예쁜 언니!
      questions:
        - 파인애플은 얼마일까요? | 70페소 | setenta
        - 가게 주인 로사는 어디에 갔을까요? | 화장실 | al baño
mission:
  titleKo: 큰 지폐로 망고 사기
  goalKo: 망고 2킬로를 사고 거스름돈이 맞는지 확인해요.
  partner: rosa
  partnerKo: 처음 보는 50대 과일 가게 주인
  turns:
    - line: ¡Pásele! Hoy el mango está bien dulce. | 어서 와요! 오늘 망고가 아주 달아요.
      intentKo: 사기 전에 값부터 알아봐요.
      reply: ¿Cuánto cuesta el kilo? | 1킬로에 얼마예요?
      distractors:
        - ¿Dónde cuesta el kilo? | word_choice | dónde는 장소를 묻는 말이고, 값은 cuánto로 물어요.
        - ¿Cuánto pesa el kilo? | word_choice | pesa는 무게가 나간다는 뜻이라 1킬로의 무게를 묻는 말이 돼요.
    - line: A treinta. ¿Cuánto le pongo? | 30페소요. 얼마나 담아 드릴까요?
      intentKo: 2킬로가 필요해요. 어른께 깍듯이 부탁해요.
      reply: ¿Me da dos kilos, por favor? | 2킬로 주시겠어요?
      distractors:
        - ¿Me da doce kilos, por favor? | word_choice | doce는 12라서 망고를 12킬로나 사게 돼요.
        - ¿Le doy dos kilos, por favor? | person | le doy는 내가 주인에게 준다는 뜻이에요.
    - line: Aquí están. Son sesenta pesos. | 여기 있어요. 60페소예요.
      intentKo: 들은 금액을 되풀이해서 확인해요.
      reply: Son sesenta pesos, ¿verdad? | 60페소 맞죠?
      distractors:
        - Son setenta pesos, ¿no? | misheard_detail | setenta는 70이고, 주인은 sesenta(60)라고 했어요.
        - Son seiscientos pesos, ¿verdad? | misheard_detail | seiscientos는 600이라 들은 값의 열 배예요.
    - line: Así es. ¿Con qué billete paga? | 맞아요. 얼마짜리로 낼 거예요?
      intentKo: 500페소 지폐뿐이에요. 괜찮은지 깍듯이 여쭤요.
      reply: ¿Tiene cambio de quinientos? | 500페소짜리인데 잔돈 있으세요?
      distractors:
        - ¿Tienes cambio de quinientos? | register | 서로 usted로 말하던 어른께는 tienes가 아니라 tiene를 써요.
        - ¿Tiene cambio de cincuenta? | word_choice | cincuenta는 50이고, 500은 quinientos예요.
    - line: Sí. Aquí tiene cuatrocientos treinta. | 있어요. 여기 430페소요.
      intentKo: 440페소를 받아야 해요. 들은 금액과 견주어 답해요.
      reply: Disculpe, faltan diez pesos. | 죄송한데, 10페소가 모자라요.
      distractors:
        - Gracias, está completo. | misheard_detail | cuatrocientos treinta는 430이라 10페소가 모자라요.
        - Oiga, sobran diez pesos. | word_choice | sobran은 남는다는 뜻이고, 모자랄 때는 faltan이에요.
    - line: ¡Ay, perdón! Tome, y una mandarina de pilón. | 아이고, 미안해요! 여기요. 귤 하나는 덤이에요.
      intentKo: 덤으로 받은 과일을 짚어서 인사해요.
      reply: Gracias por la mandarina. | 귤 고맙습니다.
      distractors:
        - Muchas gracias por la manzana. | misheard_detail | 받은 것은 manzana(사과)가 아니라 mandarina(귤)예요.
        - Ay, perdón por la mandarina. | word_choice | perdón por는 사과하는 말이고, 받은 것에는 gracias por를 써요.
  registerNote:
    noteKo: tú와 usted 사이에서 망설여지면 usted로 시작하세요. 상대가 háblame de tú(말 편하게 해요)라고 하면 그때 바꿔요.
    casual: ¿Tienes cambio de quinientos? | 500페소짜리인데 잔돈 있어?
    polite: ¿Tiene cambio de quinientos? | 500페소짜리인데 잔돈 있으세요?
