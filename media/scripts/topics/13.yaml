id: 13
nameKo: 교통
register: polite
scene: bus-stop
sceneKo: 택시가 서 있는 버스 정류장
summaryKo: 버스와 택시를 타고 원하는 곳에서 내려요.
lessonSkillsKo:
  learn: 버스와 택시 타기
  substitute: 목적지 바꿔 말하기
  listen: 기사님 말 듣기
expressions:
  - es: ¿Este camión va [al centro]?
    ko: 이 버스 시내로 가요?
    pattern: ¿Este camión va + 목적지?
    register: neutral
    noteKo: 멕시코에서는 버스를 camión이라고 해요. 타기 전에 기사님께 확인하세요.
    patternNoteKo: a와 el이 만나면 al이 돼요. a la는 줄이지 않아요.
    keywords: [노선, 대중교통, autobús]
    substitutions:
      - ¿Este camión va [al metro]? | 지하철역으로 | 이 버스 지하철역으로 가요?
      - ¿Este camión va [a la terminal]? | 터미널로 | 이 버스 터미널로 가요?
      - ¿Este camión va [a Coyoacán]? | 코요아칸으로 | 이 버스 코요아칸으로 가요?
    recallPrompt: beto | ¡Súbale, hay lugares! | 타세요, 자리 있어요!
  - es: ¿Me lleva [al aeropuerto]?
    ko: 공항까지 가 주시겠어요?
    pattern: ¿Me lleva + 목적지?
    register: polite
    noteKo: 택시에서 목적지를 말해요. 미터기가 없으면 타기 전에 요금부터 물어요.
    patternNoteKo: 발음이 어려우면 주소를 보여 주며 a esta dirección이라고 해요.
    otherRegister: ¿Me llevas al aeropuerto? | 공항까지 데려다줄래?
    keywords: [택시, 우버, 기사님, taxi]
    substitutions:
      - ¿Me lleva [a esta dirección]? | 이 주소로 | 이 주소로 가 주시겠어요?
      - ¿Me lleva [al Zócalo]? | 소칼로 광장으로 | 소칼로까지 가 주시겠어요?
      - ¿Me lleva [a mi hotel]? | 제 호텔로 | 제 호텔까지 가 주시겠어요?
    recallPrompt: beto | ¿Taxi? ¿A dónde va? | 택시요? 어디 가세요?
  - es: Me bajo en [la esquina].
    ko: 모퉁이에서 내릴게요.
    pattern: Me bajo en + 장소
    register: neutral
    noteKo: 내릴 곳을 미리 알려요. 벨이 없는 버스에서는 ¡Bajan!이라고 외쳐요.
    patternNoteKo: 내리는 곳 앞에는 a가 아니라 en을 써요.
    keywords: [하차, 세워 주세요, 택시]
    substitutions:
      - Me bajo en [la próxima parada]. | 다음 정류장 | 다음 정류장에서 내릴게요.
      - Me bajo en [el semáforo]. | 신호등 | 신호등에서 내릴게요.
      - Me bajo en [el parque]. | 공원 | 공원에서 내릴게요.
    recallPrompt: beto | ¿Usted dónde se baja? | 손님은 어디서 내리세요?
localReplies:
  speaker: beto
  noteKo: 기사님의 súbale는 어서 타라는 멕시코식 표현이에요.
  lines:
    - ¡Súbale, todavía hay lugares! | 타세요, 아직 자리 있어요!
    - No, tome el de enfrente. | 아뇨, 맞은편에서 타세요.
    - Hay mucho tráfico a esta hora. | 이 시간에는 길이 많이 막혀요.
    - Yo le aviso dónde bajar. | 내릴 곳은 제가 알려 드릴게요.
dialogues:
  - titleKo: 음악은 서비스
    situationKo: 음악이 쿵쿵 울리는 버스가 미나 앞에 서요.
    noteKo: pasaje는 차비예요. 잔돈을 미리 준비하면 편해요.
    icon: music
    cast: [mina, beto]
    lines:
      - mina | ¿Este camión va [al centro]? | 이 버스 시내로 가요?
      - beto | ¿Mande? ¡Ah, sí! ¡Súbale! | 네? 아, 가요! 타세요!
      - mina | ¿Cuánto cuesta [el pasaje]? | 차비는 얼마예요?
      - beto | Ocho pesos. La música es gratis. | 8페소요. 음악은 공짜고요.
      - mina | Aquí tiene. ¿Y está muy lejos? | 여기요. 많이 먼가요?
      - beto | A cinco canciones. Yo le aviso. | 노래 다섯 곡 거리예요. 내가 알려 줄게요.
      - mina | ¡Me gusta [este camión]! | 이 버스 마음에 드네요!
    question: 버스 요금은 얼마일까요? | 8페소 | Ocho pesos
    fast:
      titleKo: 버스 요금은 얼마일까?
      changes:
        4: Diez pesos. La música es gratis. | 10페소요. 음악은 공짜고요.
        6: A siete canciones. Yo le aviso. | 노래 일곱 곡 거리예요. 내가 알려 줄게요.
      questions:
        - 버스 요금은 얼마일까요? | 10페소 | Diez pesos
        - 시내까지 노래 몇 곡이 걸릴까요? | 일곱 곡 | siete canciones
  - titleKo: 짐 없이 공항으로
    situationKo: 준호가 여행 가방도 없이 택시를 잡아요.
    noteKo: voy por 뒤에 사람이 오면 그 사람을 데리러 간다는 뜻이에요.
    icon: taxi
    cast: [junho, beto]
    lines:
      - junho | ¡Taxi! ¿Me lleva [al aeropuerto]? | 택시! 공항까지 가 주시겠어요?
      - beto | Son [doscientos] pesos. ¿Y su maleta? | 200페소예요. 가방은요?
      - junho | No tengo. Voy por mi mamá. | 없어요. 엄마 마중 가거든요.
      - beto | ¿Desde Corea? ¿Y va sin flores? | 한국에서 오시는데요? 꽃도 없이 가요?
      - junho | ¡Uy! ¿Hay [un mercado] por aquí? | 아차! 이 근처에 시장 있어요?
      - beto | Súbale. Primero, las flores. | 타세요. 꽃부터 사러 갑시다.
    question: 준호는 누구를 마중 나갈까요? | 엄마 | mi mamá
    fast:
      titleKo: 누구를 마중 나갈까?
      changes:
        2: Son [trescientos] pesos. ¿Y su maleta? | 300페소예요. 가방은요?
        3: No tengo. Voy por mi papá. | 없어요. 아빠 마중 가거든요.
      questions:
        - 준호는 누구를 마중 나갈까요? | 아빠 | mi papá
        - 공항까지 택시 요금은 얼마일까요? | 300페소 | trescientos
  - titleKo: 같은 곳에서 내려요
    situationKo: 버스를 기다리던 미나가 짐이 많은 로사를 만나요.
    noteKo: parada는 정류장이에요. 몇 번째인지 물어 두면 놓치지 않아요.
    icon: bus-stop
    cast: [mina, rosa]
    lines:
      - rosa | ¿Hasta dónde va, señorita? | 아가씨는 어디까지 가요?
      - mina | Me bajo en [el parque]. ¿Está cerca? | 공원에서 내려요. 가까워요?
      - rosa | Son cuatro paradas. Yo también voy ahí. | 네 정거장이에요. 나도 거기 가요.
      - mina | Entonces le ayudo con la canasta. | 그럼 바구니는 제가 들어 드릴게요.
      - rosa | ¡Qué [amable]! Son tamales calientitos. | 친절하기도 해라! 따끈한 타말이에요.
      - mina | Uy, no sé si van a llegar todos. | 어머, 전부 무사히 도착할지 모르겠네요.
    question: 미나는 어디에서 내릴까요? | 공원 | el parque
    fast:
      titleKo: 어디에서 내릴까?
      changes:
        2: Me bajo en [la catedral]. ¿Está cerca? | 대성당에서 내려요. 가까워요?
        3: Son seis paradas. Yo también voy ahí. | 여섯 정거장이에요. 나도 거기 가요.
      questions:
        - 미나는 어디에서 내릴까요? | 대성당 | la catedral
        - 미나는 몇 정거장을 가야 할까요? | 여섯 정거장 | seis paradas
  - titleKo: 반대 방향 버스
    situationKo: 준호가 한참 기다린 버스에 오르기 전에 경찰관에게 확인해요.
    noteKo: va a는 그리로 간다, viene de는 거기서 온다는 뜻이에요.
    icon: swap-horizontal
    cast: [junho, raul]
    lines:
      - junho | ¡Por fin! ¿Este camión va [al estadio]? | 드디어 왔네! 이 버스 경기장으로 가요?
      - raul | No, joven. Viene del estadio. | 아뇨. 경기장에서 오는 버스예요.
      - junho | ¿Entonces cuál tomo? | 그럼 어느 걸 타요?
      - raul | El azul, ahí enfrente. | 저기 맞은편에서 파란색 버스요.
      - junho | ¿Ese que ya se va? | 지금 떠나는 저거요?
      - raul | Ese. Pasa otro en veinte minutos. | 그거요. 20분 뒤에 또 와요.
      - junho | Bueno, hay tiempo para un taco. | 뭐, 타코 하나 먹을 시간은 생겼네요.
    question: 준호는 무슨 색 버스를 타야 할까요? | 파란색 | El azul
    fast:
      titleKo: 무슨 색 버스를 탈까?
      changes:
        4: El rojo, ahí enfrente. | 저기 맞은편에서 빨간색 버스요.
        6: Ese. Pasa otro en quince minutos. | 그거요. 15분 뒤에 또 와요.
      questions:
        - 준호는 무슨 색 버스를 타야 할까요? | 빨간색 | El rojo
        - 다음 버스는 몇 분 뒤에 올까요? | 15분 | quince minutos
  - titleKo: 루시아 택시 출발
    situationKo: 차를 몰고 온 루시아와 미나가 택시 놀이를 해요.
    noteKo: 미나는 장난으로 me lleva라고 해요. 친구에게는 원래 me llevas예요.
    icon: car-hatchback
    cast: [mina, lucia]
    lines:
      - lucia | ¡Mina! ¿No pasa tu camión? Traigo carro. | 미나야! 버스가 안 와? 나 차 가져왔어.
      - mina | Señorita taxista, ¿me lleva [al museo]? | 기사님, 박물관까지 가 주시겠어요?
      - lucia | Te llevo, pero no es gratis. | 태워 줄게. 근데 공짜는 아니야.
      - mina | ¿Cuánto cuesta [el viaje]? | 요금이 얼만데?
      - lucia | Dos tacos al pastor. | 파스토르 타코 두 개.
      - mina | ¡Qué [barato]! Y de propina, un churro. | 싸다! 팁으로 추로스도 하나 줄게.
    question: 루시아가 부른 요금은 뭘까요? | 파스토르 타코 두 개 | Dos tacos al pastor
    fast:
      titleKo: 차비 대신 뭘 달라고 할까?
      changes:
        2: Señorita taxista, ¿me lleva [al mercado]? | 기사님, 시장까지 가 주시겠어요?
        5: Un café con leche. | 카페라테 한 잔.
      questions:
        - 루시아가 부른 요금은 뭘까요? | 카페라테 한 잔 | Un café con leche
        - 미나는 어디로 가 달라고 했을까요? | 시장 | al mercado
mission:
  titleKo: 버스 대신 택시 타기
  goalKo: 버스 노선을 확인하고, 안 되면 택시로 시내까지 가요.
  partner: beto
  partnerKo: 정류장에서 처음 만난 50대 택시 기사
  turns:
    - line: Buenas noches. ¿Le ayudo en algo? | 안녕하세요. 뭐 도와드릴까요?
      intentKo: 앞에 선 버스를 타면 시내에 닿는지 확인해요.
      reply: ¿Este camión va al centro? | 이 버스 시내로 가요?
      distractors:
        - ¿Este camión voy al centro? | person | voy는 내가 간다는 뜻이라 버스가 주어일 때는 va를 써요.
        - ¿Este avión va al centro? | word_choice | avión은 비행기이고 버스는 camión이에요.
    - line: No, ese ya no sale hoy. Pero mi taxi está libre. | 아뇨, 그건 오늘 운행이 끝났어요. 제 택시는 비어 있고요.
      intentKo: 처음 보는 기사님께 시내까지 정중하게 부탁해요.
      reply: ¿Me lleva al centro? | 시내까지 가 주시겠어요?
      distractors:
        - ¿Me llevas al centro? | register | llevas는 tú 형태라서 처음 보는 나이 많은 기사님께는 lleva를 써요.
        - ¿Yo lo llevo al centro? | person | lo llevo는 내가 기사님을 태워다 준다는 뜻이에요.
    - line: Claro que sí. Son setenta pesos. | 그럼요. 70페소예요.
      intentKo: 들은 요금을 되풀이하고 받아들여요.
      reply: ¿Setenta? Está bien. | 70페소요? 좋아요.
      distractors:
        - ¿Sesenta? Está bien. | misheard_detail | sesenta는 60이고, 기사님은 t 소리가 먼저 나는 setenta(70)라고 했어요.
        - ¿Setecientos? Está bien. | misheard_detail | setecientos는 700이라 들은 요금의 열 배예요.
    - line: Hay tráfico. Llegamos en veinte minutos. | 길이 막히네요. 20분 뒤에 도착해요.
      intentKo: 걸리는 시간을 확인하고 괜찮다고 해요.
      reply: ¿Veinte minutos? No hay problema. | 20분요? 괜찮아요.
      distractors:
        - ¿Doce minutos? No hay problema. | misheard_detail | doce는 12이고, 기사님은 veinte(20)라고 했어요.
        - ¿Veinte pesos? No hay problema. | misheard_detail | veinte 뒤에 들린 말은 돈이 아니라 시간을 뜻하는 minutos예요.
    - line: Ya estamos en el centro. ¿Dónde se baja? | 시내에 다 왔어요. 어디서 내리세요?
      intentKo: 저 앞 길모퉁이가 좋겠어요.
      reply: Me bajo en la esquina. | 모퉁이에서 내릴게요.
      distractors:
        - Me bajo a las nueve. | question_type | dónde는 장소를 묻는 말인데 시각으로 답했어요.
        - Me bajo en la cocina. | word_choice | cocina는 부엌이고 길모퉁이는 esquina예요.
    - line: Listo, aquí es. ¿Paga en efectivo? | 자, 여기예요. 현금으로 내세요?
      intentKo: 200페소 지폐뿐이에요. 거슬러 줄 수 있는지 여쭤봐요.
      reply: Sí. ¿Tiene cambio de doscientos? | 네. 200페소짜리 거슬러 주실 수 있어요?
      distractors:
        - Sí. ¿Tienes cambio de doscientos? | register | 계속 usted로 말하던 기사님께는 tienes가 아니라 tiene를 써요.
        - Sí. ¿Tiene cambio de doce? | word_choice | doce는 12이고 200은 doscientos예요.
  registerNote:
    noteKo: 기사님처럼 직업에 님을 붙이는 대신 señor, señora라고 불러요. 젊은 사람은 joven, señorita, 친구는 이름으로 불러요.
    casual: Mateo, ¿me llevas al centro? | 마테오, 시내까지 데려다줄래?
    polite: Señor, ¿me lleva al centro? | 기사님, 시내까지 가 주시겠어요?
