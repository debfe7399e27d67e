id: 8
nameKo: 타코 가게
register: polite
scene: taco-stand
sceneKo: 밤거리의 타코 노점
summaryKo: 내 입맛에 맞게 타코를 주문해요.
lessonSkillsKo:
  learn: 첫 타코 주문
  substitute: 내 입맛대로 주문
  listen: 타코 장수의 말 듣기
expressions:
  - es: Tres tacos de [bistec], por favor.
    ko: 소고기 타코 세 개 주세요.
    pattern: Tres tacos de + 재료, por favor.
    register: neutral
    noteKo: 개수와 재료만 말하면 주문 끝이에요. 노점에서는 대개 다 먹은 뒤에 계산해요.
    patternNoteKo: de 뒤에 속 재료를 넣어요. pastor는 양념한 돼지고기예요.
    keywords: [주문, 개수]
    substitutions:
      - Tres tacos de [pastor], por favor. | 양념 돼지고기 | 파스토르 타코 세 개 주세요.
      - Tres tacos de [pollo], por favor. | 닭고기 | 닭고기 타코 세 개 주세요.
      - Tres tacos de [pescado], por favor. | 생선 | 생선 타코 세 개 주세요.
    recallPrompt: beto | ¿Cuántos le doy y de qué? | 무슨 타코로 몇 개 드릴까요?
  - es: Sin [cilantro], por favor.
    ko: 고수는 빼 주세요.
    pattern: Sin + 뺄 재료, por favor.
    register: neutral
    noteKo: ¿Con todo?는 양파와 고수를 다 넣을지 묻는 말이에요. 뺄 것은 이때 말해요.
    patternNoteKo: sin은 "빼고", con은 "넣어서"예요. 뒤에 재료 이름만 붙여요.
    keywords: [빼고, 없이]
    substitutions:
      - Sin [cebolla], por favor. | 양파 | 양파는 빼 주세요.
      - Sin [chile], por favor. | 고추 | 고추는 빼 주세요.
      - Sin [hielo], por favor. | 얼음 | 얼음은 빼 주세요.
    recallPrompt: rosa | ¿Con cebolla y cilantro? | 양파랑 고수 넣어요?
  - es: ¿Pica mucho [la salsa]?
    ko: 살사가 많이 매워요?
    pattern: ¿Pica mucho + 음식?
    register: neutral
    noteKo: 매운 정도는 색으로 알 수 없어요. 안 맵다는 답을 들어도 한 방울부터 맛보세요.
    patternNoteKo: la roja, la verde처럼 색깔만 말해도 살사인 줄 알아요.
    keywords: [맵다, 맵나요, 안 맵게, 매운, picante]
    substitutions:
      - ¿Pica mucho [la roja]? | 빨간 살사 | 빨간 살사가 많이 매워요?
      - ¿Pica mucho [este chile]? | 이 고추 | 이 고추가 많이 매워요?
      - ¿Pica mucho [el guacamole]? | 과카몰레 | 과카몰레가 많이 매워요?
    recallPrompt: beto | Cuidado con la salsa, ¿eh? | 살사는 조심해요, 알았죠?
localReplies:
  speaker: beto
  noteKo: 계산할 때는 몇 개 먹었는지 손님에게 묻곤 해요. 먹은 개수를 기억해 두세요.
  lines:
    - ¿Sus tacos van con todo? | 타코에 다 넣어 드려요?
    - ¿Y de tomar qué le damos? | 마실 건 뭘로 드릴까요?
    - Pica poquito, casi nada. | 조금 매워요. 거의 안 매워요.
    - ¿Cuántos tacos fueron en total? | 타코는 모두 몇 개 드셨어요?
dialogues:
  - titleKo: 먹을 수 있는 복사본
    situationKo: 첫 길거리 타코를 받아 든 미나가 토르티야를 세어 봐요.
    noteKo: 타코 밑에 한 장 더 까는 토르티야를 copia(복사본)라고 불러요.
    icon: taco
    cast: [mina, beto]
    lines:
      - beto | ¡Buenas noches! ¿De qué van a ser? | 어서 오세요! 무슨 타코로 드릴까요?
      - mina | Tres tacos de [bistec], por favor. | 소고기 타코 세 개 주세요.
      - beto | Salen tres. ¿Con queso o con nopales? | 세 개 나갑니다. 치즈 올려요, 선인장 올려요?
      - mina | Con queso. Señor, ¡aquí hay seis tortillas! | 치즈요. 사장님, 토르티야가 여섯 장인데요!
      - beto | Dos por taco. La otra es la copia. | 타코 하나에 두 장. 나머지 한 장은 복사본이에요.
      - mina | ¿La copia? ¡Como en mi oficina! | 복사본이요? 우리 사무실 같네요!
      - beto | Sí, pero esta se come. | 그렇죠. 그런데 이건 먹는 거예요.
    question: 미나는 타코에 뭘 올려 달라고 했을까요? | 치즈 | Con queso
    fast:
      titleKo: 무슨 타코를 시켰을까?
      changes:
        2: Tres tacos de [pollo], por favor. | 닭고기 타코 세 개 주세요.
        4: Con nopales. Señor, ¡aquí hay seis tortillas! | 선인장이요. 사장님, 토르티야가 여섯 장인데요!
      questions:
        - 미나는 무슨 고기 타코를 시켰을까요? | 닭고기 | pollo
        - 미나는 타코에 뭘 올려 달라고 했을까요? | 선인장 | Con nopales
  - titleKo: 비누는 빼 주세요
    situationKo: 채소를 넣겠느냐는 말에 준호가 반갑게 대답해요.
    noteKo: 타코 가게에서 verdura(채소)는 보통 양파와 고수를 가리켜요.
    icon: leaf-off
    cast: [junho, rosa]
    lines:
      - rosa | Cuatro de pastor. ¿Con verdura, joven? | 파스토르 네 개. 채소 넣어요, 총각?
      - junho | ¡Sí, estoy a dieta! ¿Qué verdura es? | 네, 다이어트 중이거든요! 무슨 채소예요?
      - rosa | Pues cebolla y cilantro. | 그야 양파랑 고수죠.
      - junho | ¡Ay! Sin [cilantro], por favor. Me sabe a jabón. | 앗! 고수는 빼 주세요. 저한텐 비누 맛이에요.
      - rosa | Bueno, sin jabón. ¿Y le pongo piña? | 그래요, 비누는 빼고. 파인애플은 올릴까요?
      - junho | Sí, por favor. Así ya es ensalada. | 네, 올려 주세요. 그럼 샐러드나 마찬가지죠.
    question: 준호는 타코를 몇 개 시켰을까요? | 네 개 | Cuatro de pastor
    fast:
      titleKo: 타코를 몇 개 시켰을까?
      changes:
        1: Siete de pastor. ¿Con verdura, joven? | 파스토르 일곱 개. 채소 넣어요, 총각?
        5: Bueno, sin jabón. ¿Y le pongo aguacate? | 그래요, 비누는 빼고. 아보카도는 올릴까요?
      questions:
        - 준호는 타코를 몇 개 시켰을까요? | 일곱 개 | Siete de pastor
        - 준호는 타코에 양파 말고 뭘 더 올렸을까요? | 아보카도 | aguacate
  - titleKo: 어르신의 눈물
    situationKo: 살사 앞에서 망설이던 미나가 이웃 어르신에게 물어요.
    noteKo: mucho(많이)에 ísimo를 붙인 muchísimo는 "엄청 많이"예요.
    icon: fire
    cast: [mina, ernesto]
    lines:
      - mina | Don Ernesto, ¿pica mucho [la salsa]? | 어르신, 살사가 많이 매워요?
      - ernesto | La roja, no. La verde, muchísimo. | 빨간 건 안 매워요. 초록은 엄청 맵고요.
      - mina | A ver la verde. ¡Qué [rica]! Un poco más. | 초록 먹어 볼게요. 맛있다! 조금 더요.
      - ernesto | ¿Más? Bueno, si usted puede, yo también. | 더요? 그럼 아가씨가 먹는데 나도 먹어야지.
      - mina | Es que soy coreana. ¿Está llorando? | 제가 한국 사람이라서요. 지금 우세요?
      - ernesto | Es la emoción. ¡Un refresco, rápido! | 감동해서 그래요. 탄산음료 하나, 빨리요!
    question: 더 매운 살사는 무슨 색일까요? | 초록색 | La verde, muchísimo
    fast:
      titleKo: 어느 살사가 더 매울까?
      changes:
        2: La verde, no. La roja, muchísimo. | 초록은 안 매워요. 빨간 건 엄청 맵고요.
        3: A ver la roja. ¡Qué [rica]! Un poco más. | 빨간 거 먹어 볼게요. 맛있다! 조금 더요.
        6: Es la emoción. ¡Una limonada, rápido! | 감동해서 그래요. 레모네이드 하나, 빨리요!
      questions:
        - 더 매운 살사는 무슨 색일까요? | 빨간색 | La roja, muchísimo
        - 어르신이 급하게 찾은 음료는 뭘까요? | 레모네이드 | Una limonada
  - titleKo: 말이 느는 타코
    situationKo: 문 닫기 직전에 온 준호에게 남은 재료는 하나뿐이에요.
    noteKo: lengua에는 "혀"와 "언어"라는 두 가지 뜻이 있어요.
    icon: cow
    cast: [junho, beto]
    lines:
      - junho | ¡Llegué! Tres tacos de [pastor], por favor. | 안 늦었다! 파스토르 타코 세 개 주세요.
      - beto | Ya se acabó. Solo tengo lengua. | 다 떨어졌어요. 렝과밖에 안 남았어요.
      - junho | ¿Lengua? ¿Como el español? | 렝과요? 스페인어 같은 언어요?
      - beto | No, lengua de res. Pruebe un poquito. | 아뇨, 소 혀요. 조금 먹어 봐요.
      - junho | ¡Qué [suave]! ¿Me da [cinco], por favor? | 정말 부드럽네요! 다섯 개 주시겠어요?
      - beto | ¡Eso! Con tanta lengua, mañana habla mejor. | 그렇지! 혀를 그만큼 먹으면 내일은 말이 늘 거예요.
    question: 준호는 결국 타코를 몇 개 시켰을까요? | 다섯 개 | cinco
    fast:
      titleKo: 뭐가 다 떨어졌을까?
      changes:
        1: ¡Llegué! Tres tacos de [chorizo], por favor. | 안 늦었다! 초리소 타코 세 개 주세요.
        5: ¡Qué [suave]! ¿Me da [seis], por favor? | 정말 부드럽네요! 여섯 개 주시겠어요?
      questions:
        - 다 떨어진 타코 재료는 뭘까요? | 초리소 | chorizo
        - 준호는 결국 타코를 몇 개 시켰을까요? | 여섯 개 | seis
  - titleKo: 오늘따라 양파를 빼네
    situationKo: 평소와 다른 준호의 주문에 친구 마테오가 눈치를 채요.
    noteKo: cita는 데이트나 예약이에요. ¡Órale!는 놀랄 때 하는 "오!"예요.
    icon: heart
    cast: [junho, mateo]
    lines:
      - mateo | Yo pido. ¿Tus tacos van con todo? | 내가 시킬게. 네 타코엔 다 넣지?
      - junho | Hoy no. Sin [cebolla], por favor. | 오늘은 아니야. 양파는 빼 줘.
      - mateo | ¿Por qué? ¡Pero si es tu favorita! | 왜? 너 양파 제일 좋아하잖아!
      - junho | Es que a las nueve voy al cine con Ana. | 아홉 시에 아나랑 영화관에 가거든.
      - mateo | ¡Órale! ¿Es una cita? | 오! 그거 시타야?
      - junho | ¿Qué significa [cita]? | 시타가 무슨 뜻이야?
      - mateo | Significa tacos sin cebolla, amigo. | 양파 뺀 타코라는 뜻이지, 친구야.
    question: 준호는 아나와 어디에 갈까요? | 영화관 | al cine
    fast:
      titleKo: 아나와 어디에 갈까?
      changes:
        4: Es que a las diez voy a un concierto con Ana. | 열 시에 아나랑 콘서트에 가거든.
      questions:
        - 준호는 아나와 어디에 갈까요? | 콘서트 | un concierto
        - 준호와 아나의 약속은 몇 시일까요? | 열 시 | a las diez
mission:
  titleKo: 고수 뺀 타코 먹기
  goalKo: 고수를 뺀 소고기 타코를 안 맵게 먹고 계산해요.
  partner: beto
  partnerKo: 처음 보는 50대 타코 가게 주인
  turns:
    - line: Buenas noches. Hay bistec y pollo. El pastor se acabó. | 어서 오세요. 소고기랑 닭고기 있어요. 파스토르는 다 떨어졌고요.
      intentKo: 남아 있는 재료로 세 개를 주문해요.
      reply: Tres tacos de bistec, por favor. | 소고기 타코 세 개 주세요.
      distractors:
        - Tres de pastor, por favor. | misheard_detail | el pastor se acabó는 파스토르가 다 떨어졌다는 말이에요.
        - Trece tacos de bistec, por favor. | word_choice | trece는 13이고, 세 개는 tres예요.
    - line: Salen tres. ¿Con todo? | 세 개 나갑니다. 다 넣어요?
      intentKo: 양파는 좋지만 향이 강한 그 잎은 못 먹어요.
      reply: Sin cilantro, por favor. | 고수는 빼 주세요.
      distractors:
        - Sin cebolla, por favor. | word_choice | cebolla는 양파라서 고수는 그대로 올라가요.
        - Con todo, por favor. | word_choice | con todo는 고수까지 다 넣는다는 뜻이에요.
    - line: Aquí tiene. Póngale salsa, la hago yo. | 여기요. 살사도 뿌려 봐요. 내가 만든 거예요.
      intentKo: 뿌리기 전에 혀가 견딜 만한지 알아봐요.
      reply: ¿Pica mucho la salsa? | 살사가 많이 매워요?
      distractors:
        - ¿Cuesta mucho la salsa? | word_choice | cuesta는 값을 묻는 말이고, 매운지는 pica로 물어요.
        - ¿Dónde venden la salsa? | question_type | 매운 정도가 아니라 살사를 파는 곳을 묻는 말이에요.
    - line: La verde pica muchísimo. La roja, casi nada. | 초록은 엄청 매워요. 빨간 건 거의 안 맵고요.
      intentKo: 덜 매운 쪽을 건네 달라고 어른께 깍듯이 부탁해요.
      reply: ¿Me da la roja, por favor? | 빨간 걸로 주시겠어요?
      distractors:
        - ¿Me da la verde, por favor? | misheard_detail | 이 가게에서는 verde(초록)가 엄청 맵다고 했어요.
        - ¿Me das la roja, por favor? | register | das는 tú에게 쓰는 형태라서 깍듯이 말하려면 da를 써요.
    - line: ¿Ya terminó? ¿Cuántos fueron? | 다 드셨어요? 몇 개였죠?
      intentKo: 계산하려는 주인의 질문에 맞게 답해요.
      reply: Fueron tres. ¡Qué ricos! | 세 개요. 정말 맛있네요!
      distractors:
        - A las tres. ¡Qué ricos! | question_type | cuántos는 개수를 묻는데 a las tres(세 시에)는 시각이에요.
        - El martes. ¡Qué ricos! | question_type | cuándo(언제)가 아니라 cuántos(몇 개)라고 물었어요.
    - line: Gracias. Son setenta y cinco pesos. | 고마워요. 75페소예요.
      intentKo: 들은 금액에 딱 맞춰 돈을 건네요.
      reply: Aquí tiene, setenta y cinco. | 여기요, 75페소예요.
      distractors:
        - Aquí tiene, cincuenta y siete. | misheard_detail | cincuenta y siete는 57이고, 낼 돈은 setenta y cinco(75)예요.
        - Tome, sesenta y cinco. | misheard_detail | sesenta y cinco는 65라서 10페소가 모자라요.
  registerNote:
    noteKo: Sin cilantro처럼 상대를 가리키는 말이 없으면 반말과 존댓말이 같아요. 아래 두 문장도 동사만 달라요.
    casual: ¿Me das uno sin cilantro? | 고수 빼고 하나 줄래?
    polite: ¿Me da uno sin cilantro? | 고수 빼고 하나 주시겠어요?
