id: 15
nameKo: 공항과 입국
register: polite
scene: immigration
sceneKo: 멕시코시티 공항 입국 심사대
summaryKo: 방문 목적과 머무는 기간을 답해요.
lessonSkillsKo:
  learn: 입국 심사 통과
  substitute: 내 일정 말하기
  listen: 심사관 질문 듣기
expressions:
  - es: Vengo de [vacaciones].
    ko: 휴가차 왔어요.
    pattern: Vengo de + 방문 목적
    register: neutral
    noteKo: 방문 목적을 말해요. de 뒤에 도시나 나라를 넣으면 출발지가 돼요.
    patternNoteKo: 목적을 말할 때는 관사 없이 써요. 휴가는 복수형 vacaciones예요.
    keywords: [입국 심사, 방문 목적, 여행]
    substitutions:
      - Vengo de [trabajo]. | 일 | 일 때문에 왔어요.
      - Vengo de [luna de miel]. | 신혼여행 | 신혼여행으로 왔어요.
      - Vengo de [intercambio]. | 교환 학생 | 교환 학생으로 왔어요.
    recallPrompt: raul | ¿Cuál es el motivo de su viaje? | 여행 목적이 뭔가요?
  - es: Me voy a quedar [diez días].
    ko: 열흘 머물 거예요.
    pattern: Me voy a quedar + 기간
    register: neutral
    noteKo: 머물 기간을 말해요. 기간 대신 en un hotel을 넣으면 묵을 곳이 돼요.
    patternNoteKo: día는 일, semana는 주, mes는 달이에요. 기간만 바로 붙이면 돼요.
    keywords: [입국 심사, 체류 기간]
    substitutions:
      - Me voy a quedar [una semana]. | 일주일 | 일주일 머물 거예요.
      - Me voy a quedar [un mes]. | 한 달 | 한 달 머물 거예요.
      - Me voy a quedar [hasta el domingo]. | 일요일까지 | 일요일까지 머물 거예요.
    recallPrompt: raul | ¿Cuántos días va a estar en México? | 멕시코에 며칠 계실 건가요?
  - es: Aquí tiene [mi pasaporte].
    ko: 여권 여기 있어요.
    pattern: Aquí tiene + 건네는 것
    register: polite
    noteKo: 물건을 건네며 하는 말이에요. 돈을 낼 때는 Aquí tiene만 말해도 돼요.
    patternNoteKo: 받는 사람이 주어라서 건네는 것이 여러 개여도 tiene예요.
    otherRegister: Aquí tienes mi pasaporte. | 내 여권 여기 있어.
    keywords: [입국 심사, 신분증]
    substitutions:
      - Aquí tiene [mi boleto de regreso]. | 제 귀국 항공권 | 귀국 항공권 여기 있어요.
      - Aquí tiene [la dirección]. | 주소 | 주소 여기 있어요.
      - Aquí tiene [mi pase de abordar]. | 제 탑승권 | 탑승권 여기 있어요.
    recallPrompt: raul | Sus documentos, por favor. | 서류 주세요.
localReplies:
  speaker: raul
  noteKo: motivo는 목적, cuánto tiempo는 기간, dónde는 숙소를 묻는 신호예요.
  lines:
    - ¿Cuál es el motivo de su visita? | 방문 목적이 뭔가요?
    - ¿Cuánto tiempo se va a quedar? | 얼마나 머무실 건가요?
    - ¿Dónde se va a hospedar? | 어디에서 묵으실 건가요?
    - ¿Tiene boleto de regreso? | 귀국 항공권 있으세요?
dialogues:
  - titleKo: 심사관의 마지막 질문
    situationKo: 잔뜩 긴장한 미나가 입국 심사대 앞에 서요.
    noteKo: adelante는 지나가도 좋다는 말이에요. 들리면 심사 끝이에요.
    icon: airplane-landing
    cast: [mina, raul]
    lines:
      - raul | Siguiente, por favor. ¿Motivo de su viaje? | 다음 분 오세요. 여행 목적은요?
      - mina | Vengo de [vacaciones]. Voy a Puebla. | 휴가차 왔어요. 푸에블라에 가요.
      - raul | ¿Por cuánto tiempo? | 얼마 동안요?
      - mina | Tres días. | 사흘이요.
      - raul | Señorita, hay un problema. | 저, 문제가 하나 있네요.
      - mina | ¿Un problema? ¿Cuál? | 문제요? 뭔데요?
      - raul | Es muy poco para tanta comida. ¡Adelante! | 그 많은 음식을 먹기엔 너무 짧아요. 들어가세요!
    question: 미나는 어느 도시에 간다고 했을까요? | 푸에블라 | Voy a Puebla
    fast:
      titleKo: 어느 도시에 갈까?
      changes:
        2: Vengo de [vacaciones]. Voy a Oaxaca. | 휴가차 왔어요. 오아하카에 가요.
        4: Cinco días. | 닷새요.
      questions:
        - 미나는 어느 도시에 간다고 했을까요? | 오아하카 | Voy a Oaxaca
        - 미나는 그 도시에 며칠 있을까요? | 5일 | Cinco días
  - titleKo: 단어 하나 차이
    situationKo: 비행기에서 한숨도 못 잔 준호가 체류 기간을 답해요.
    noteKo: día(일), semana(주), mes(달), año(년). 숫자 뒤의 단위도 들어요.
    icon: calendar-range
    cast: [junho, elena]
    lines:
      - elena | ¿Cuánto tiempo se va a quedar? | 얼마나 머무실 건가요?
      - junho | Me voy a quedar [diez años]. | 10년 머물 거예요.
      - elena | ¿Años? ¿Con una sola mochila? | 몇 년씩이나요? 배낭 하나로요?
      - junho | ¡Perdón! Diez días. No dormí nada. | 죄송해요! 열흘이요. 한숨도 못 자서요.
      - elena | ¿Y cuándo es su vuelo de regreso? | 돌아가는 비행기는 언제예요?
      - junho | El veinte. Mire. | 20일이요. 보세요.
      - elena | Todo bien. ¡Y ahora, a dormir! | 다 됐어요. 이제 가서 주무세요!
    question: 준호는 실제로 얼마나 머물까요? | 열흘 | Diez días
    fast:
      titleKo: 실제로는 얼마나 머물까?
      changes:
        2: Me voy a quedar [tres años]. | 3년 머물 거예요.
        4: ¡Perdón! Tres semanas. No dormí nada. | 죄송해요! 3주요. 한숨도 못 자서요.
        6: El treinta. Mire. | 30일이요. 보세요.
      questions:
        - 준호는 실제로 얼마나 머물까요? | 3주 | Tres semanas
        - 준호의 귀국 비행기는 며칠에 뜰까요? | 30일 | El treinta
  - titleKo: 사진 속 이 사람은 누구
    situationKo: 심사관이 여권 사진과 준호를 번갈아 봐요.
    noteKo: hace 뒤에 기간을 붙이면 그만큼 전이라는 뜻이에요.
    icon: passport
    cast: [junho, raul]
    lines:
      - junho | Buenas tardes. Aquí tiene [mi pasaporte]. | 안녕하세요. 여권 여기 있어요.
      - raul | ¿Este es usted? ¿Con el pelo azul? | 이게 본인이에요? 파란 머리인데요?
      - junho | Sí, la foto es de hace ocho años. | 네, 8년 전 사진이에요.
      - raul | Mire a la cámara. ¿Es cantante? | 카메라를 보세요. 가수세요?
      - junho | No, soy ingeniero. | 아뇨, 엔지니어예요.
      - raul | Lástima. Mi hija quiere un autógrafo. | 아쉽네요. 우리 딸이 사인을 받고 싶어 하는데.
    question: 사진 속 준호의 머리는 무슨 색일까요? | 파란색 | el pelo azul
    fast:
      titleKo: 사진 속 머리는 무슨 색?
      changes:
        2: ¿Este es usted? ¿Con el pelo rojo? | 이게 본인이에요? 빨간 머리인데요?
        3: Sí, la foto es de hace seis años. | 네, 6년 전 사진이에요.
      questions:
        - 사진 속 준호의 머리는 무슨 색일까요? | 빨간색 | el pelo rojo
        - 여권 사진은 몇 년 전에 찍었을까요? | 6년 전 | hace seis años
  - titleKo: 꺼져 버린 휴대폰
    situationKo: 숙소 주소를 보여 줘야 하는데 미나의 휴대폰이 꺼졌어요.
    noteKo: 멕시코에서는 휴대폰 배터리를 흔히 pila라고 해요.
    icon: battery-off-outline
    cast: [mina, elena]
    lines:
      - mina | Vengo de [visita], a ver a una amiga. | 친구를 만나러 왔어요.
      - elena | ¿Tiene la dirección? | 주소 있으세요?
      - mina | En mi celular. ¡Ay, no tiene pila! | 휴대폰에요. 앗, 배터리가 없어요!
      - elena | Tranquila. ¿No la trae en papel? | 괜찮아요. 종이에 적어 온 건 없어요?
      - mina | ¡Sí! Mi mamá la puso en mi mochila. | 있어요! 엄마가 배낭에 넣어 주셨어요.
      - elena | Pase. Y llame a su casa, ¿eh? | 들어가세요. 집에 전화도 꼭 드리고요.
    question: 주소를 적은 종이는 어디에 있을까요? | 배낭 속 | en mi mochila
    fast:
      titleKo: 주소는 어디에 있을까?
      changes:
        5: ¡Sí! Mi papá la puso en mi cartera. | 있어요! 아빠가 지갑에 넣어 주셨어요.
      questions:
        - 주소를 적은 종이는 어디에 있을까요? | 지갑 속 | en mi cartera
        - 주소를 챙겨 준 사람은 누구일까요? | 아빠 | Mi papá
  - titleKo: 끝이 안 보이는 줄
    situationKo: 심사장에서 준호가 같은 비행기를 탄 또래와 이야기해요.
    noteKo: fila는 줄이에요. 외국인은 extranjeros 표지를 따라가요.
    icon: human-queue
    cast: [junho, diego]
    lines:
      - diego | ¿Es tu primera vez en México? | 멕시코는 처음이야?
      - junho | Sí. Me voy a quedar [un mes]. | 응. 한 달 있을 거야.
      - diego | ¡Y ya hablas muy bien! | 근데 벌써 말을 잘하네!
      - junho | Hablo un poco de [español]. ¿Dónde está [mi fila]? | 스페인어 조금 해. 내가 설 줄은 어디야?
      - diego | A la derecha. Esa muy larga. | 오른쪽. 저 엄청 긴 줄.
      - junho | Uy. Ahí van mis vacaciones. | 이런. 휴가가 저기서 다 가겠네.
    question: 준호가 설 줄은 어느 쪽일까요? | 오른쪽 | A la derecha
    fast:
      titleKo: 어느 쪽 줄에 서야 할까?
      changes:
        2: Sí. Me voy a quedar [dos semanas]. | 응. 2주 있을 거야.
        5: A la izquierda. Esa muy larga. | 왼쪽. 저 엄청 긴 줄.
      questions:
        - 준호가 설 줄은 어느 쪽일까요? | 왼쪽 | A la izquierda
        - 준호는 멕시코에 얼마나 머물까요? | 2주 | dos semanas
mission:
  titleKo: 입국 도장 받기
  goalKo: 심사관의 질문에 답하고, 잘못 전해진 기간을 바로잡아요.
  partner: raul
  partnerKo: 처음 보는 40대 입국 심사관
  turns:
    - line: El que sigue. Su pasaporte, por favor. | 다음 분. 여권 주세요.
      intentKo: 심사관에게 예의를 갖춰 건네요.
      reply: Aquí tiene mi pasaporte. | 여권 여기 있어요.
      distractors:
        - Aquí tienes mi pasaporte. | register | tienes는 tú 형태라서 심사관에게는 tiene를 써요.
        - Aquí tiene su pasaporte. | person | su pasaporte는 심사관의 여권이고 내 것은 mi pasaporte예요.
    - line: ¿Cuál es el motivo de su viaje? | 여행 목적이 뭔가요?
      intentKo: 쉬러 온 여행이에요. 질문에 맞게 답해요.
      reply: Vengo de vacaciones. | 휴가차 왔어요.
      distractors:
        - Vengo de Seúl. | question_type | motivo는 목적을 묻는 말인데 출발지로 답했어요.
        - Vengo de trabajo. | word_choice | trabajo는 일이라서 출장을 왔다는 뜻이 돼요.
    - line: ¿Cuánto tiempo se va a quedar? | 얼마나 머무실 건가요?
      intentKo: 9박 10일 일정이에요. 질문에 맞게 답해요.
      reply: Me voy a quedar diez días. | 열흘 머물 거예요.
      distractors:
        - Me voy a quedar en un hotel. | question_type | cuánto tiempo는 기간을 묻는 말인데 묵을 곳으로 답했어요.
        - Usted se va a quedar diez días. | person | 질문의 se va를 그대로 쓰면 심사관이 머문다는 뜻이 돼요.
    - line: Perdón, hay mucho ruido. ¿Dijo seis días? | 죄송해요, 너무 시끄러워서요. 엿새라고 하셨나요?
      intentKo: 심사관이 말한 기간이 내 열흘 일정과 같은지 듣고 답해요.
      reply: No, oficial, son diez días. | 아뇨, 열흘이에요.
      distractors:
        - Sí, oficial, así es. | misheard_detail | 심사관은 seis(6)라고 했으니 맞다고 하면 엿새 일정이 돼요.
        - No, oficial, diez meses. | word_choice | meses는 달이라서 열 달을 머문다는 뜻이 돼요.
    - line: Muy bien. No viene a trabajar, ¿verdad? | 좋습니다. 일하러 오신 건 아니죠?
      intentKo: 심사관 말대로 일할 계획은 없어요.
      reply: No, no vengo a trabajar. | 네, 일하러 온 게 아니에요.
      distractors:
        - Sí, oficial, vengo a trabajar. | korean_transfer | 한국어의 네와 달리 sí, vengo는 일하러 왔다는 뜻이라 no로 답해야 해요.
        - No, no vienes a trabajar. | person | vienes는 네가 온다는 뜻이라 내 얘기는 vengo로 해요.
    - line: Listo. Su maleta sale en la banda trece. | 다 됐습니다. 짐은 13번 벨트에서 나와요.
      intentKo: 짐이 나오는 벨트 번호를 되짚고 인사해요.
      reply: La trece. Muchas gracias por su ayuda. | 13번이요. 도와주셔서 정말 감사합니다.
      distractors:
        - La tres. Muchas gracias por su ayuda. | misheard_detail | tres는 3이고, 심사관은 두 음절인 trece(13)라고 했어요.
        - La doce. Muchas gracias por su ayuda. | misheard_detail | doce는 12이고, 들린 번호는 tre로 시작하는 trece예요.
  registerNote:
    noteKo: 심사관이나 경찰관에게는 나보다 어려 보여도 usted를 써요. 나이보다 공적인 자리라는 점이 중요해요. 부를 때는 oficial이라고 해요.
    casual: Aquí tienes, amigo. | 여기 있어, 친구.
    polite: Aquí tiene, oficial. | 여기 있습니다, 심사관님.
