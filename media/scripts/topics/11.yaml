id: 11
nameKo: 길 묻기
register: polite
scene: zocalo-corner
sceneKo: 소칼로 근처의 길모퉁이
summaryKo: 길을 묻고 방향과 거리를 알아들어요.
lessonSkillsKo:
  learn: 어디인지 묻기
  substitute: 장소 바꿔 묻기
  listen: 방향과 거리 듣기
expressions:
  - es: ¿Dónde está [el baño]?
    ko: 화장실이 어디예요?
    pattern: ¿Dónde está + 장소?
    register: neutral
    noteKo: 찾는 곳이 정해져 있을 때 써요. 길에서는 Disculpe로 먼저 말을 걸어요.
    patternNoteKo: 장소 앞에 el이나 la를 붙여요. 여러 곳이면 están을 써요.
    keywords: [길 찾기, 위치]
    substitutions:
      - ¿Dónde está [el metro]? | 지하철역 | 지하철역이 어디예요?
      - ¿Dónde está [la catedral]? | 대성당 | 대성당이 어디예요?
      - ¿Dónde está [la salida]? | 출구 | 출구가 어디예요?
    recallPrompt: raul | Dígame, ¿qué busca? | 말씀하세요. 뭘 찾으세요?
  - es: ¿Hay [un cajero] por aquí?
    ko: 이 근처에 현금인출기가 있어요?
    pattern: ¿Hay + 명사 + por aquí?
    register: neutral
    noteKo: 있는지 없는지부터 모를 때 써요. por aquí는 이 근처라는 뜻이에요.
    patternNoteKo: hay 뒤에는 el, la가 아니라 un, una를 써요.
    keywords: [ATM, 환전, 편의점, 가까운]
    substitutions:
      - ¿Hay [una farmacia] por aquí? | 약국 | 이 근처에 약국이 있어요?
      - ¿Hay [un mercado] por aquí? | 시장 | 이 근처에 시장이 있어요?
      - ¿Hay [una panadería] por aquí? | 빵집 | 이 근처에 빵집이 있어요?
    recallPrompt: rosa | Solo acepto efectivo. | 현금만 받아요.
  - es: Siga derecho [dos cuadras].
    ko: 두 블록 쭉 가세요.
    pattern: Siga derecho + 거리
    register: polite
    noteKo: 멕시코에서는 거리를 cuadra(블록)로 말해요. derecho는 직진, derecha는 오른쪽이에요.
    patternNoteKo: 블록 수를 말하거나, hasta(~까지) 뒤에 장소를 붙여요.
    otherRegister: Sigue derecho dos cuadras. | 두 블록 쭉 가.
    keywords: [직진, 길 안내]
    substitutions:
      - Siga derecho [una cuadra]. | 한 블록 | 한 블록 쭉 가세요.
      - Siga derecho [hasta el semáforo]. | 신호등까지 | 신호등까지 쭉 가세요.
      - Siga derecho [cien metros]. | 100미터 | 100미터 쭉 가세요.
    recallPrompt: ernesto | Disculpe, ¿dónde está el metro? | 실례지만 지하철역이 어디예요?
localReplies:
  speaker: raul
  noteKo: 길 안내는 다 알아듣지 않아도 돼요. 방향과 숫자만 잡으세요.
  lines:
    - Dé vuelta a la derecha. | 오른쪽으로 도세요.
    - Está al fondo, a la izquierda. | 맨 안쪽 왼편에 있어요.
    - Está cerca, a tres cuadras. | 가까워요. 세 블록 거리예요.
    - En la esquina, enfrente del banco. | 모퉁이에 있어요. 은행 맞은편이요.
dialogues:
  - titleKo: 주스를 너무 마셨어
    situationKo: 화장실이 급해진 미나가 노점 주인에게 달려가요.
    noteKo: 멕시코의 공중화장실은 유료가 많고 휴지는 입구에서 줘요.
    icon: human-male-female
    cast: [mina, rosa]
    lines:
      - rosa | ¿Otro jugo, señorita? | 주스 한 잔 더 드릴까요, 손님?
      - mina | ¡No, gracias! ¿Dónde está [el baño]? | 아뇨, 괜찮아요! 화장실이 어디예요?
      - rosa | En el mercado, al fondo a la derecha. | 시장 안에요. 맨 안쪽 오른편이에요.
      - mina | ¿Y cuánto cuesta [entrar]? | 들어가는 데 얼마예요?
      - rosa | Siete pesos, con papel. | 휴지까지 7페소예요.
      - mina | ¡Ay, solo tengo quinientos! | 어떡해, 500페소짜리밖에 없어요!
      - rosa | Tome, yo invito. ¡Corra! | 받아요, 내가 낼게요. 뛰어요!
    question: 화장실 요금은 얼마일까요? | 7페소 | Siete pesos
    fast:
      titleKo: 화장실은 어느 쪽일까?
      changes:
        3: En el mercado, al fondo a la izquierda. | 시장 안에요. 맨 안쪽 왼편이에요.
        5: Cinco pesos, con papel. | 휴지까지 5페소예요.
      questions:
        - 화장실은 시장 안쪽 어느 편일까요? | 왼편 | a la izquierda
        - 화장실 요금은 얼마일까요? | 5페소 | Cinco pesos
  - titleKo: 타코는 벌써 먹었는데
    situationKo: 타코를 다 먹은 준호가 계산하려고 카드를 꺼내요.
    noteKo: al lado de는 옆, enfrente de는 맞은편이나 바로 앞이에요.
    icon: credit-card-off
    cast: [junho, beto]
    lines:
      - junho | ¡Qué [ricos tacos]! ¿Aceptan [tarjeta]? | 타코 정말 맛있네요! 카드 되나요?
      - beto | No, joven. Solo efectivo. | 아뇨, 손님. 현금만 돼요.
      - junho | Uy, no traigo. ¿Hay [un cajero] por aquí? | 앗, 없는데. 이 근처에 현금인출기가 있어요?
      - beto | A una cuadra, al lado de la farmacia. | 한 블록 가면 약국 옆에 있어요.
      - junho | Ahorita vengo. ¿Le dejo mi mochila? | 금방 올게요. 배낭을 맡겨 둘까요?
      - beto | No. Con mi salsa, todos regresan. | 됐어요. 내 살사를 맛보면 다들 돌아오거든요.
    question: 현금인출기는 무엇 옆에 있을까요? | 약국 | la farmacia
    fast:
      titleKo: 인출기는 무엇 옆일까?
      changes:
        4: A tres cuadras, al lado del hotel. | 세 블록 가면 호텔 옆에 있어요.
      questions:
        - 현금인출기는 무엇 옆에 있을까요? | 호텔 | al lado del hotel
        - 현금인출기까지 몇 블록일까요? | 세 블록 | tres cuadras
  - titleKo: 내가 길을 알려 주다니
    situationKo: 안경을 두고 나온 에르네스토가 미나에게 길을 물어요.
    noteKo: derecho는 직진, a la derecha는 오른쪽이에요. 끝소리를 들어요.
    icon: glasses
    cast: [mina, ernesto]
    lines:
      - ernesto | Mina, sin lentes no veo el mapa. | 미나 씨, 안경이 없으니 지도가 안 보이네요.
      - mina | ¿Qué busca, don Ernesto? | 어디를 찾으세요, 에르네스토 어르신?
      - ernesto | La panadería nueva. | 새로 생긴 빵집이요.
      - mina | Ah, siga derecho [dos cuadras]. | 아, 두 블록 쭉 가세요.
      - ernesto | ¿Y usted cómo sabe? | 아니, 그걸 어떻게 알아요?
      - mina | Es que voy todos los días. | 매일 가거든요.
      - ernesto | ¡Ya es más mexicana que yo! | 이제 나보다 더 멕시코 사람이네요!
    question: 몇 블록을 쭉 가야 할까요? | 두 블록 | dos cuadras
    fast:
      titleKo: 할아버지가 찾는 곳은?
      changes:
        3: El mercado de dulces. | 과자 시장이요.
        4: Ah, siga derecho [cuatro cuadras]. | 아, 네 블록 쭉 가세요.
      questions:
        - 에르네스토는 어디를 찾고 있을까요? | 과자 시장 | El mercado de dulces
        - 몇 블록을 쭉 가야 할까요? | 네 블록 | cuatro cuadras
  - titleKo: 문 닫은 지하철역
    situationKo: 숙소로 돌아가려는 미나가 경찰관에게 역을 물어요.
    noteKo: 소칼로에서 큰 행사가 열리면 역을 닫기도 해요. cerrado는 닫혔다는 뜻이에요.
    icon: subway-variant
    cast: [mina, raul]
    lines:
      - mina | Oficial, ¿dónde está [el metro]? | 경찰관님, 지하철역이 어디예요?
      - raul | Aquí, pero hoy está cerrado. | 여기인데, 오늘은 닫았어요.
      - mina | ¿Cerrado? ¿Por qué? | 닫았다고요? 왜요?
      - raul | Hay un concierto gratis. | 무료 콘서트가 있거든요.
      - mina | ¿Y la otra estación? | 그럼 다른 역은요?
      - raul | Está a seis cuadras, todo derecho. | 쭉 직진해서 여섯 블록 가면 있어요.
      - mina | Entonces prefiero [el concierto]. | 그럼 차라리 콘서트를 볼래요.
    question: 역은 무엇 때문에 닫았을까요? | 무료 콘서트 | un concierto gratis
    fast:
      titleKo: 역은 왜 닫았을까?
      changes:
        4: Hay un festival de tamales. | 타말 축제가 있거든요.
        6: Está a ocho cuadras, todo derecho. | 쭉 직진해서 여덟 블록 가면 있어요.
        7: Entonces prefiero [los tamales]. | 그럼 차라리 타말을 먹을래요.
      questions:
        - 역은 무엇 때문에 닫았을까요? | 타말 축제 | un festival de tamales
        - 다른 역까지는 몇 블록일까요? | 여덟 블록 | ocho cuadras
  - titleKo: 길 안내는 공짜가 아니야
    situationKo: 걷다 지친 준호가 이 동네 토박이 마테오에게 물어요.
    noteKo: 친구에게 길을 알려 줄 때는 siga 대신 sigue를 써요.
    icon: map-marker-path
    cast: [junho, mateo]
    lines:
      - junho | Mateo, ¿hay [un café] por aquí? | 마테오, 이 근처에 카페 있어?
      - mateo | Muchos. ¿Te gustan [los churros]? | 많지. 추로스 좋아해?
      - junho | ¡Claro! Me gusta [todo lo dulce]. | 그럼! 단거라면 다 좋아.
      - mateo | Sigue derecho. Hay uno enfrente del banco. | 쭉 가. 은행 맞은편에 하나 있어.
      - junho | ¿Y tú no vienes? | 너는 안 가?
      - mateo | No, estoy a dieta. | 응, 나 다이어트 중이야.
      - junho | Yo invito. | 내가 살게.
      - mateo | ¡Vamos! La dieta, mañana. | 가자! 다이어트는 내일부터.
    question: 카페는 무엇의 맞은편에 있을까요? | 은행 | enfrente del banco
    fast:
      titleKo: 카페 맞은편엔 뭐가 있을까?
      changes:
        2: Muchos. ¿Te gustan [las conchas]? | 많지. 콘차 좋아해?
        4: Sigue derecho. Hay uno enfrente del museo. | 쭉 가. 박물관 맞은편에 하나 있어.
      questions:
        - 카페는 무엇의 맞은편에 있을까요? | 박물관 | enfrente del museo
        - 마테오는 뭘 좋아하냐고 물었을까요? | 콘차 빵 | las conchas
mission:
  titleKo: 현금인출기 찾아가기
  goalKo: 경찰관에게 현금인출기와 화장실 가는 길을 물어요.
  partner: raul
  partnerKo: 처음 보는 40대 경찰관
  turns:
    - line: Buenas tardes. ¿Busca algo? | 안녕하세요. 뭐 찾으세요?
      intentKo: 현금을 뽑을 곳이 가까이 있는지 알아봐요.
      reply: Sí, ¿hay un cajero por aquí? | 네, 이 근처에 현금인출기가 있어요?
      distractors:
        - Sí, ¿soy un cajero por aquí? | word_choice | soy는 내가 무엇인지 말하는 동사이고, 있는지 물을 때는 hay를 써요.
        - Sí, ¿qué es un cajero? | question_type | qué es는 그게 무엇인지 묻는 말이라 위치는 알 수 없어요.
    - line: El de aquí no sirve. Hay otro a tres cuadras. | 여기 건 고장이에요. 세 블록 가면 또 있어요.
      intentKo: 다른 기계까지 얼마나 가야 하는지 들은 대로 확인해요.
      reply: ¿A tres cuadras? | 세 블록 거리요?
      distractors:
        - ¿A trece cuadras? | misheard_detail | trece는 13이고, 경찰관은 한 음절인 tres(3)라고 했어요.
        - ¿A tres kilómetros? | misheard_detail | 들린 단위는 킬로미터가 아니라 블록을 뜻하는 cuadras예요.
    - line: Sí, pasando el semáforo, atrás de la catedral. | 네, 신호등 지나서 대성당 뒤예요.
      intentKo: 말이 너무 빨라요. 경찰관에게 정중하게 부탁해요.
      reply: ¿Puede hablar más despacio? | 좀 더 천천히 말씀해 주시겠어요?
      distractors:
        - ¿Puedes hablar más despacio? | register | puedes는 tú에게 쓰는 형태라서 경찰관에게는 puede를 써요.
        - ¿Puedo hablar más despacio? | person | puedo를 쓰면 내가 천천히 말해도 되느냐는 뜻이 돼요.
    - line: Claro. Siga derecho y luego a la izquierda. | 그럼요. 쭉 가다가 왼쪽으로 가세요.
      intentKo: 방금 들은 길을 순서대로 되짚어요.
      reply: Derecho y luego a la izquierda. | 쭉 가다가 왼쪽이요.
      distractors:
        - Derecho y luego a la derecha. | misheard_detail | derecha는 오른쪽이고, 경찰관은 왼쪽인 izquierda라고 했어요.
        - A la izquierda y luego derecho. | misheard_detail | luego는 그다음이라는 뜻이라 직진과 좌회전의 순서가 뒤바뀌었어요.
    - line: Exacto. Mire, esta señora también busca el cajero. | 맞아요. 아, 이 할머니도 현금인출기를 찾으시네요.
      intentKo: 처음 보는 할머니께 길의 첫 부분을 알려 드려요.
      reply: Siga derecho tres cuadras, señora. | 세 블록 쭉 가세요, 어르신.
      distractors:
        - Sigue derecho tres cuadras, señora. | register | sigue는 친구에게 쓰는 명령형이라 처음 보는 어르신께는 siga를 써요.
        - Siga a la derecha tres cuadras, señora. | word_choice | a la derecha는 오른쪽으로 가라는 말이고 직진은 derecho예요.
    - line: ¡Muy bien! ¿Necesita algo más? | 잘하시네요! 더 필요한 거 있으세요?
      intentKo: 떠나기 전에 화장실 위치도 알아 둬요.
      reply: Sí, ¿dónde está el baño? | 네, 화장실이 어디예요?
      distractors:
        - Sí, ¿cómo está el baño? | question_type | cómo está는 상태가 어떤지 묻는 말이고 위치는 dónde로 물어요.
        - Sí, ¿dónde está el bar? | word_choice | bar는 술집이고 화장실은 baño예요.
  registerNote:
    noteKo: 길 안내에는 명령형을 그대로 써도 무례하지 않아요. usted에게는 siga, tú에게는 sigue로 끝소리만 바꿔서 존댓말과 반말을 나눠요.
    casual: Sigue derecho tres cuadras. | 세 블록 쭉 가.
    polite: Siga derecho tres cuadras. | 세 블록 쭉 가세요.
