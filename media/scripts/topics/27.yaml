id: 27
nameKo: 관광
register: polite
scene: teotihuacan
sceneKo: 테오티우아칸 매표소
summaryKo: 표를 사고 규칙과 걸리는 시간을 물어요.
lessonSkillsKo:
  learn: 유적지 표 사기
  substitute: 해도 되는지 묻기
  listen: 매표소 안내 듣기
expressions:
  - es: Dos boletos para [hoy], por favor.
    ko: 오늘 표 두 장 주세요.
    pattern: Dos boletos para + 날짜·장소, por favor
    register: neutral
    noteKo: 멕시코에서는 입장권도 차표도 boleto예요. 한 장이면 Un boleto라고 해요.
    patternNoteKo: para 뒤에는 날짜, 시각, 가려는 곳을 모두 넣을 수 있어요.
    keywords: [티켓, 입장권, 매표소]
    substitutions:
      - Dos boletos para [mañana], por favor. | 내일 | 내일 표 두 장 주세요.
      - Dos boletos para [el museo], por favor. | 박물관 | 박물관 표 두 장 주세요.
      - Dos boletos para [las once], por favor. | 11시 | 열한 시 표 두 장 주세요.
    recallPrompt: elena | ¿Cuántos, y para qué día? | 몇 장, 어느 날짜로 드릴까요?
  - es: ¿Se puede [entrar con mochila]?
    ko: 배낭을 메고 들어가도 되나요?
    pattern: ¿Se puede + 동사 원형?
    register: neutral
    noteKo: 누구에게나 적용되는 규칙을 물어요. 안 되면 No se puede라는 답이 돌아와요.
    patternNoteKo: 하고 싶은 일을 동사 원형으로 붙여요. 상대가 누구든 형태는 같아요.
    keywords: [가능, 허락]
    substitutions:
      - ¿Se puede [subir]? | 올라가다 | 올라가도 되나요?
      - ¿Se puede [pagar con tarjeta]? | 카드로 내다 | 카드로 내도 되나요?
      - ¿Se puede [volver a entrar]? | 다시 들어가다 | 다시 들어가도 되나요?
    recallPrompt: raul | ¿Esa mochila es suya? | 그 배낭, 본인 거예요?
  - es: ¿Cuánto dura [el recorrido]?
    ko: 투어는 얼마나 걸려요?
    pattern: ¿Cuánto dura + 투어·공연?
    register: neutral
    noteKo: 시작부터 끝까지의 시간을 물어요. 값을 묻는 ¿Cuánto cuesta?와 구별해 들으세요.
    patternNoteKo: 대답에서는 horas(시간)와 minutos(분) 앞의 숫자를 들으세요.
    keywords: [소요 시간]
    substitutions:
      - ¿Cuánto dura [el viaje]? | 이동, 여정 | 가는 데 얼마나 걸려요?
      - ¿Cuánto dura [el vuelo]? | 비행 | 비행은 얼마나 걸려요?
      - ¿Cuánto dura [la función]? | 공연 | 공연은 얼마나 걸려요?
    recallPrompt: beto | El recorrido empieza a las diez. | 투어는 열 시에 시작해요.
localReplies:
  speaker: elena
  noteKo: 매표소는 taquilla, 줄은 fila예요. 안내에서는 숫자와 no를 먼저 잡으세요.
  lines:
    - La fila empieza allá atrás. | 줄은 저 뒤에서부터예요.
    - ¿Lo quiere con guía o sin guía? | 가이드 포함으로 드릴까요, 빼고 드릴까요?
    - La última entrada es a las cuatro. | 마지막 입장은 네 시예요.
    - No tire su boleto, por favor. | 표는 버리지 마세요.
dialogues:
  - titleKo: 관광객이 된 현지인
    situationKo: 미나가 루시아 몫까지 표를 사러 창구에 서요.
    noteKo: 넓은 유적지라 입구(puerta)가 여럿이에요. 번호를 기억해 두세요.
    icon: ticket
    cast: [mina, elena]
    lines:
      - mina | Dos boletos para [hoy], por favor. | 오늘 표 두 장 주세요.
      - elena | ¿Las dos son extranjeras? | 두 분 다 외국인이세요?
      - mina | Mi amiga es de Puebla, pero es su primera vez. | 친구는 푸에블라 사람인데 여긴 처음이에요.
      - elena | ¡No me diga! ¿Quieren un guía? | 설마요! 가이드 필요하세요?
      - mina | La guía soy yo. Leí dos libros. | 가이드는 저예요. 책을 두 권 읽었거든요.
      - elena | Adelante, colega. Puerta tres. | 동료분이셨네요. 3번 입구예요.
    question: 몇 번 입구로 들어가야 할까요? | 3번 | Puerta tres
    fast:
      titleKo: 몇 번 입구로 갈까?
      changes:
        5: La guía soy yo. Leí cuatro libros. | 가이드는 저예요. 책을 네 권 읽었거든요.
        6: Adelante, colega. Puerta cinco. | 동료분이셨네요. 5번 입구예요.
      questions:
        - 미나는 몇 번 입구로 들어가야 할까요? | 5번 | Puerta cinco
        - 미나는 책을 몇 권 읽고 왔을까요? | 4권 | cuatro libros
  - titleKo: 준호의 묵직한 배낭
    situationKo: 친구들 몫까지 챙겨 온 준호가 가방 검사를 받아요.
    noteKo: ¿Qué trae?는 가방 검사에서 뭐가 들었는지 묻는 말이에요.
    icon: bag-personal
    cast: [junho, raul]
    lines:
      - junho | Oficial, ¿se puede [entrar con mochila]? | 저기요, 배낭을 메고 들어가도 되나요?
      - raul | Sí. ¡Uy, cómo pesa! ¿Qué trae? | 네. 어이쿠, 무겁네요! 뭐가 들었어요?
      - junho | Seis botellas de agua, para mis amigos. | 물 여섯 병이요. 친구들 주려고요.
      - raul | Va a caminar dos kilómetros, joven. | 2킬로미터는 걸어야 할 텐데요.
      - junho | ¿Tanto? Oiga, ¿no tiene sed? | 그렇게나요? 저기, 목마르지 않으세요?
      - raul | Bueno, le ayudo con una. | 그럼 한 병은 제가 거들어 드리죠.
    question: 배낭에는 물이 몇 병 들었을까요? | 6병 | Seis botellas
    fast:
      titleKo: 물을 몇 병 챙겼을까?
      changes:
        3: Diez botellas de agua, para mis amigos. | 물 열 병이요. 친구들 주려고요.
        4: Va a caminar cuatro kilómetros, joven. | 4킬로미터는 걸어야 할 텐데요.
      questions:
        - 준호의 배낭에는 물이 몇 병 들었을까요? | 10병 | Diez botellas
        - 준호는 몇 킬로미터를 걷게 될까요? | 4킬로미터 | cuatro kilómetros
  - titleKo: 질문이 많은 손님
    situationKo: 수첩을 든 미나에게 가이드가 투어를 권해요.
    noteKo: 큰 피라미드 둘의 이름은 el Sol(해)과 la Luna(달)예요.
    icon: map-marker-path
    cast: [mina, beto]
    lines:
      - beto | ¡Ya sale el grupo a la pirámide del Sol! | 태양의 피라미드 가는 팀, 곧 출발합니다!
      - mina | Señor, ¿cuánto dura [el recorrido]? | 아저씨, 투어는 얼마나 걸려요?
      - beto | Una hora, si no hay preguntas. | 질문이 없으면 한 시간이요.
      - mina | Yo traigo quince en mi cuaderno. | 저는 공책에 열다섯 개 적어 왔는데요.
      - beto | Un momento, voy a llamar a mi esposa. | 잠깐만요, 아내한테 전화 좀 할게요.
      - mina | ¿Para qué? | 왜요?
      - beto | Hoy no llego a comer. | 오늘 점심때 못 들어간다고요.
    question: 미나는 질문을 몇 개 적어 왔을까요? | 15개 | quince
    fast:
      titleKo: 투어는 원래 몇 시간일까?
      changes:
        3: Dos horas, si no hay preguntas. | 질문이 없으면 두 시간이요.
        4: Yo traigo treinta en mi cuaderno. | 저는 공책에 서른 개 적어 왔는데요.
      questions:
        - 질문이 없으면 투어는 얼마나 걸릴까요? | 2시간 | Dos horas
        - 미나는 질문을 몇 개 적어 왔을까요? | 30개 | treinta
  - titleKo: 떠나 버린 열기구
    situationKo: 높은 곳이 무서운 준호가 루시아를 위해 표를 사요.
    noteKo: globo는 풍선이자 열기구예요. 바람이 잔잔한 이른 아침에 떠요.
    icon: airballoon
    cast: [junho, elena]
    lines:
      - junho | Dos boletos para [el globo], por favor. | 열기구 표 두 장 주세요.
      - elena | Hoy ya no hay. Salen a las seis. | 오늘은 끝났어요. 여섯 시에 뜨거든요.
      - junho | ¡Qué [bueno]! Me dan miedo las alturas. | 다행이다! 높은 데가 무섭거든요.
      - elena | Pero sí hay para el domingo. | 그런데 일요일에는 자리가 있어요.
      - junho | Ay. Está bien, es el sueño de mi amiga. | 아아. 주세요, 친구 소원이라서요.
      - elena | Usted solo cierre los ojos. | 손님은 눈만 꼭 감고 계세요.
    question: 열기구는 무슨 요일에 자리가 있을까요? | 일요일 | el domingo
    fast:
      titleKo: 열기구는 언제 탈까?
      changes:
        2: Hoy ya no hay. Salen a las siete. | 오늘은 끝났어요. 일곱 시에 뜨거든요.
        4: Pero sí hay para el martes. | 그런데 화요일에는 자리가 있어요.
      questions:
        - 열기구는 무슨 요일에 자리가 있을까요? | 화요일 | el martes
        - 열기구는 몇 시에 뜰까요? | 7시 | a las siete
  - titleKo: 매표소 옆의 울음소리
    situationKo: 디에고가 방금 산 기념품 피리로 미나를 놀라게 해요.
    noteKo: silbato는 작은 피리예요. 동물 소리가 나는 것이 이곳의 명물이에요.
    icon: whistle
    cast: [mina, diego]
    lines:
      - mina | ¡Diego! ¿Hay [un animal] por aquí? | 디에고! 이 근처에 동물이 있어?
      - diego | Es mi silbato. Hace como jaguar. | 내 피리야. 재규어 소리가 나.
      - mina | ¡Qué [miedo]! ¿Se puede [llevar en el avión]? | 무서워라! 비행기에 갖고 타도 돼?
      - diego | Claro. Ahí los venden a cien pesos. | 그럼. 저기서 100페소에 팔아.
      - mina | Quiero uno para despertar a mi papá. | 아빠 깨울 때 쓰게 하나 사야겠다.
      - diego | ¡Pobre señor! | 아버님 불쌍해서 어떡해!
    question: 피리에서는 어떤 동물 소리가 날까요? | 재규어 | jaguar
    fast:
      titleKo: 피리는 얼마일까?
      changes:
        4: Claro. Ahí los venden a ochenta pesos. | 그럼. 저기서 80페소에 팔아.
        5: Quiero uno para despertar a mi jefe. | 상사 깨울 때 쓰게 하나 사야겠다.
        6: ¡Pobre hombre! | 그분 불쌍해서 어떡해!
      questions:
        - 기념품 피리는 얼마일까요? | 80페소 | ochenta pesos
        - 미나는 피리로 누구를 깨우려고 할까요? | 직장 상사 | a mi jefe
mission:
  titleKo: 피라미드 입장하기
  goalKo: 표를 사고, 가방 규칙과 투어 시간을 확인해요.
  partner: carmen
  partnerKo: 처음 보는 60대 매표소 직원
  turns:
    - line: El que sigue, por favor. ¿Cuántos van a ser? | 다음 분이요. 몇 장 드릴까요?
      intentKo: 친구와 둘이 지금 바로 들어가려고 해요.
      reply: Dos boletos para hoy, por favor. | 오늘 표 두 장 주세요.
      distractors:
        - Doce boletos para hoy, por favor. | word_choice | doce는 12장이고, 두 장은 dos예요.
        - Dos boletos para mañana, por favor. | word_choice | mañana는 내일이라서 지금 들어가려면 hoy라고 해요.
    - line: Claro. Pero hoy no sirve la terminal. Solo efectivo. | 네. 그런데 오늘 카드 단말기가 고장이에요. 현금만 돼요.
      intentKo: 직원이 된다고 한 방법으로 내겠다고 해요.
      reply: Está bien, pago en efectivo. | 괜찮아요, 현금으로 낼게요.
      distractors:
        - Está bien, pago con tarjeta. | misheard_detail | 단말기가 고장이라 solo efectivo, 현금만 된다고 했어요.
        - Está bien, cobro en efectivo. | word_choice | cobro는 돈을 받는다는 뜻이고, 낸다는 pago예요.
    - line: Aquí están sus boletos. ¿Alguna pregunta? | 표 여기 있습니다. 궁금한 점 있으세요?
      intentKo: 등에 멘 가방을 안에 가져가도 되는지 물어요.
      reply: ¿Se puede entrar con mochila? | 배낭을 메고 들어가도 되나요?
      distractors:
        - ¿Se puede salir con mochila? | word_choice | salir는 나가다이고, 들어가다는 entrar예요.
        - ¿Cuánto cuesta la mochila? | question_type | cuánto cuesta는 값을 묻는 말이고, 되는지는 se puede로 물어요.
    - line: Sí, si es chica. También hay un recorrido con guía. | 네, 작은 거면 돼요. 가이드 투어도 있어요.
      intentKo: 투어에 시간을 얼마나 잡아야 할지 물어요.
      reply: ¿Cuánto dura el recorrido? | 투어는 얼마나 걸려요?
      distractors:
        - ¿Cuánto cuesta el recorrido? | question_type | cuesta는 값을 묻는 말이고, 걸리는 시간은 dura로 물어요.
        - ¿Dónde empieza el recorrido? | question_type | dónde empieza는 시작하는 장소를 묻는 말이에요.
    - line: Dos horas. Sale a las once, de la puerta tres. | 두 시간이요. 열한 시에 3번 입구에서 출발해요.
      intentKo: 출발 시각과 입구 번호를 되풀이해 확인해요.
      reply: A las once, en la puerta tres. | 열한 시, 3번 입구요.
      distractors:
        - A las dos, en la puerta tres. | misheard_detail | dos는 걸리는 시간이고, 출발은 11시인 once예요.
        - A las once, en la puerta dos. | misheard_detail | 입구는 2번(dos)이 아니라 3번(tres)이에요.
    - line: Así es. ¿Le puedo ayudar en algo más? | 맞아요. 더 도와드릴 게 있을까요?
      intentKo: 나이 지긋한 직원에게 정중하게 지도를 부탁해요.
      reply: Disculpe, ¿me da un mapa? | 죄송하지만 지도 한 장 주시겠어요?
      distractors:
        - Oye, ¿me das un mapa? | register | oye와 das는 tú에게 쓰는 말이라서 처음 보는 어른께는 disculpe와 da를 써요.
        - Disculpe, ¿le doy un mapa? | person | le doy는 내가 직원에게 지도를 준다는 뜻이에요.
  registerNote:
    noteKo: 관광지에서 사진을 부탁할 때는 상대를 보고 골라요. 또래 여행객에게는 Oye와 tomas, 나이 지긋한 분이나 직원에게는 Oiga와 toma가 한 짝이에요.
    casual: Oye, ¿nos tomas una foto? | 저기, 우리 사진 좀 찍어 줄래?
    polite: Oiga, ¿nos toma una foto? | 저기요, 저희 사진 좀 찍어 주시겠어요?
