id: 25
nameKo: 약속
register: casual
scene: phone-call
sceneKo: 친구와의 전화 통화
summaryKo: 전화로 만날 시간과 장소를 정해요.
lessonSkillsKo:
  learn: 전화로 약속 잡기
  substitute: 시간과 장소 바꾸기
  listen: 전화 속 약속 듣기
expressions:
  - es: ¿Quieres [ir al cine]?
    ko: 영화 보러 갈래?
    pattern: ¿Quieres + 동사 원형?
    register: casual
    noteKo: 친구에게 뭔가 하자고 할 때 써요. 좋다는 대답은 흔히 ¡Va! 또는 ¡Sale!예요.
    patternNoteKo: 같이 하고 싶은 일을 동사 원형으로 붙여요. a와 el이 만나면 al이에요.
    otherRegister: ¿Quiere ir al cine? | 영화 보러 가실래요?
    keywords: [데이트, 같이 가자]
    substitutions:
      - ¿Quieres [tomar un café]? | 커피를 마시다 | 커피 한잔할래?
      - ¿Quieres [ir a cenar]? | 저녁 먹으러 가다 | 저녁 먹으러 갈래?
      - ¿Quieres [dar una vuelta]? | 한 바퀴 돌다 | 바람 쐬러 갈래?
    recallPrompt: lucia | Tengo ganas de ver una película. | 영화 한 편 보고 싶다.
  - es: Nos vemos [a las siete].
    ko: 일곱 시에 만나요.
    pattern: Nos vemos + 시간·장소
    register: neutral
    noteKo: 약속을 마무리하는 말이에요. Nos vemos만 말하면 또 보자는 인사가 돼요.
    patternNoteKo: 시각 앞에는 a las, 요일 앞에는 el, 장소 앞에는 en을 써요.
    keywords: [약속 시간]
    substitutions:
      - Nos vemos [el viernes]. | 금요일에 | 금요일에 만나요.
      - Nos vemos [en la entrada]. | 입구에서 | 입구에서 만나요.
      - Nos vemos [al rato]. | 이따가 | 이따가 만나요.
    recallPrompt: sofia | ¿A qué hora nos vemos? | 우리 몇 시에 만날까?
  - es: Llego en [diez minutos].
    ko: 10분 뒤에 도착해요.
    pattern: Llego en + 걸리는 시간
    register: neutral
    noteKo: 곧 일어날 일은 현재형으로 말해요. 강세를 뒤에 둔 llegó는 누가 도착했다는 뜻이에요.
    patternNoteKo: en 뒤에 시간을 넣으면 지금부터 그만큼 뒤라는 뜻이에요.
    keywords: [늦어요, 지각, 가는 중]
    substitutions:
      - Llego en [cinco minutos]. | 5분 | 5분 뒤에 도착해요.
      - Llego en [media hora]. | 30분 | 30분 뒤에 도착해요.
      - Llego en [un ratito]. | 잠깐 | 조금 있으면 도착해요.
    recallPrompt: diego | Ya estoy aquí. ¿Cuánto te falta? | 난 벌써 왔어. 얼마나 남았어?
localReplies:
  speaker: lucia
  noteKo: 멕시코의 ‘여보세요’는 ¿Bueno?예요. 상대에게 가는 중일 때는 voy를 써요.
  lines:
    - ¿Bueno? ¿Sí me escuchas bien? | 여보세요? 내 말 잘 들려?
    - Hoy no puedo. ¿Qué tal mañana? | 오늘은 안 돼. 내일은 어때?
    - Ya voy para allá, hay tráfico. | 지금 가는 중이야, 차가 막혀.
    - Sale, me avisas cuando llegues. | 좋아, 도착하면 알려 줘.
dialogues:
  - titleKo: 자막 없는 첫 영화
    situationKo: 영화표가 생긴 루시아가 미나에게 전화해요.
    noteKo: Paso por ti는 가는 길에 너를 데리러 들르겠다는 말이에요.
    icon: movie-open
    cast: [mina, lucia]
    lines:
      - lucia | ¿Bueno, Mina? ¿Quieres [ir al cine]? | 여보세요, 미나? 영화 보러 갈래?
      - mina | ¿Sin subtítulos? No voy a entender. | 자막 없이? 난 못 알아들을 텐데.
      - lucia | Es de terror. Casi no hablan. | 공포 영화야. 대사가 거의 없어.
      - mina | ¡Perfecto para mi nivel! | 내 수준에 딱이네!
      - lucia | Entonces paso por ti a las seis. | 그럼 여섯 시에 데리러 갈게.
      - mina | Sale. Yo pago las palomitas. | 좋아. 팝콘은 내가 살게.
    question: 두 사람은 어떤 영화를 볼까요? | 공포 영화 | de terror
    fast:
      titleKo: 어떤 영화를 볼까?
      changes:
        3: Es de acción. Casi no hablan. | 액션 영화야. 대사가 거의 없어.
        5: Entonces paso por ti a las ocho. | 그럼 여덟 시에 데리러 갈게.
      questions:
        - 미나와 루시아는 어떤 영화를 볼까요? | 액션 영화 | de acción
        - 루시아는 몇 시에 데리러 올까요? | 8시 | a las ocho
  - titleKo: 마테오만 모르는 작전
    situationKo: 준호와 디에고가 셋이 먹을 저녁 약속을 잡아요.
    noteKo: dile는 그 사람에게 말하라는 뜻이고, a tiempo는 ‘제시간에’라는 뜻이에요.
    icon: account-clock
    cast: [junho, diego]
    lines:
      - junho | Diego, ¿qué cenamos hoy? | 디에고, 오늘 저녁 뭐 먹을까?
      - diego | Pozole. Nos vemos [a las siete]. | 포솔레. 일곱 시에 만나자.
      - junho | Va. Yo le aviso a Mateo. | 좋아. 마테오한테는 내가 알릴게.
      - diego | Espera. A él dile que a las seis. | 잠깐. 걔한테는 여섯 시라고 해.
      - junho | ¿Por qué una hora antes? | 왜 한 시간 일찍?
      - diego | Porque así llega a tiempo. | 그래야 제시간에 오거든.
      - junho | ¡Y eso que es maestro! | 명색이 선생님인데!
    question: 마테오에게는 몇 시라고 말할까요? | 6시 | a las seis
    fast:
      titleKo: 진짜 약속은 몇 시일까?
      changes:
        2: Tortas. Nos vemos [a las nueve]. | 토르타 샌드위치. 아홉 시에 만나자.
        4: Espera. A él dile que a las ocho. | 잠깐. 걔한테는 여덟 시라고 해.
      questions:
        - 진짜 저녁 약속은 몇 시일까요? | 9시 | a las nueve
        - 친구들은 저녁으로 뭘 먹을까요? | 토르타 샌드위치 | Tortas
  - titleKo: 거의 다 왔다는 말
    situationKo: 먼저 도착한 미나가 오지 않는 마테오에게 전화해요.
    noteKo: Ya casi는 거의 다 됐다는 말이에요. 그대로 믿기는 어려워요.
    icon: timer-sand
    cast: [mina, mateo]
    lines:
      - mina | Mateo, ya estoy en el museo. ¿Y tú? | 마테오, 나 박물관에 왔어. 너는?
      - mateo | Ya casi. Llego en [diez minutos]. | 거의 다 왔어. 10분 뒤에 도착해.
      - mina | Oigo agua. ¿Es la regadera? | 물소리가 나는데. 그거 샤워기야?
      - mateo | Bueno, llego en [cuarenta]. | 알았어, 40분 뒤에 도착해.
      - mina | Te espero, pero tú pagas los boletos. | 기다릴게, 대신 표는 네가 사.
      - mateo | ¡Y la comida! Eres la mejor. | 점심도 살게! 네가 최고야.
    question: 마테오는 실제로 몇 분 뒤에 올까요? | 40분 | cuarenta
    fast:
      titleKo: 실제로는 얼마나 걸릴까?
      changes:
        1: Mateo, ya estoy en el teatro. ¿Y tú? | 마테오, 나 공연장에 왔어. 너는?
        4: Bueno, llego en [una hora]. | 알았어, 한 시간 뒤에 도착해.
      questions:
        - 마테오는 실제로 얼마 뒤에 올까요? | 1시간 | una hora
        - 미나는 어디에서 마테오를 기다릴까요? | 공연장 | en el teatro
  - titleKo: 용기 내서 건 전화
    situationKo: 준호가 용기를 내어 루시아에게 전화를 걸어요.
    noteKo: Híjole는 난처하거나 놀랐을 때 나오는 멕시코식 감탄사예요.
    icon: calendar-heart
    cast: [junho, lucia]
    lines:
      - junho | Hola, Lucía. ¿Quieres [ir a bailar] hoy? | 안녕, 루시아. 오늘 춤추러 갈래?
      - lucia | Híjole, tengo que [terminar un diseño]. | 어쩌지, 디자인 하나를 끝내야 해.
      - junho | Ah, entiendo. Perdón. Adiós. | 아, 그렇구나. 미안. 끊을게.
      - lucia | ¡No cuelgues! El jueves sí puedo. | 끊지 마! 목요일은 돼.
      - junho | ¿De verdad? Solo me sé dos pasos. | 정말? 나 스텝 두 개밖에 모르는데.
      - lucia | Con eso bailamos toda la noche. | 그거면 밤새 출 수 있어.
    question: 루시아는 무슨 요일에 시간이 될까요? | 목요일 | El jueves
    fast:
      titleKo: 루시아는 언제 될까?
      changes:
        4: ¡No cuelgues! El sábado sí puedo. | 끊지 마! 토요일은 돼.
        5: ¿De verdad? Solo me sé tres pasos. | 정말? 나 스텝 세 개밖에 모르는데.
      questions:
        - 루시아는 무슨 요일에 시간이 될까요? | 토요일 | El sábado
        - 준호가 아는 스텝은 몇 개일까요? | 3개 | tres pasos
  - titleKo: 기다려 주는 사람
    situationKo: 밤이 늦자 카르멘 아주머니가 미나에게 전화해요.
    noteKo: Con cuidado는 조심히 오라고, 또는 가라고 할 때 늘 붙이는 말이에요.
    icon: phone-in-talk
    cast: [mina, carmen]
    lines:
      - carmen | Mija, ya es de noche. ¿Todo bien? | 미나 씨, 벌써 밤이에요. 별일 없죠?
      - mina | Sí, doña Carmen. Perdón por [no avisar]. | 네, 아주머니. 연락 못 드려 죄송해요.
      - carmen | Le guardé un poco de sopa. | 수프를 좀 남겨 뒀어요.
      - mina | ¡Qué [linda]! Nos vemos [a las diez]. | 다정하셔라! 열 시에 봬요.
      - carmen | Con cuidado. Y póngase el suéter. | 조심히 와요. 스웨터 챙겨 입고요.
      - mina | Habla igual que mi mamá. | 저희 엄마랑 똑같이 말씀하시네요.
    question: 미나는 몇 시에 들어간다고 했을까요? | 10시 | a las diez
    fast:
      titleKo: 뭘 남겨 뒀을까?
      changes:
        3: Le guardé un poco de pollo. | 닭고기를 좀 남겨 뒀어요.
        4: ¡Qué [linda]! Nos vemos [a las once]. | 다정하셔라! 열한 시에 봬요.
      questions:
        - 카르멘은 미나 몫으로 뭘 남겨 뒀을까요? | 닭고기 | pollo
        - 미나는 몇 시에 들어간다고 했을까요? | 11시 | a las once
mission:
  titleKo: 영화 약속 잡기
  goalKo: 전화로 약속을 잡고, 당일에 늦는다고 알려요.
  partner: lucia
  partnerKo: 자주 통화하는 20대 친구
  turns:
    - line: ¿Bueno? ¡Hola! ¿Qué cuentas? | 여보세요? 안녕! 무슨 일이야?
      intentKo: 친구에게 같이 영화를 보자고 해요.
      reply: ¿Quieres ir al cine? | 영화 보러 갈래?
      distractors:
        - ¿Quiere usted ir al cine? | register | 친한 친구에게 usted를 쓰면 갑자기 거리를 두는 것처럼 들려요.
        - ¿Quieres ir a la cocina? | word_choice | cocina는 부엌이고, 영화관은 cine예요.
    - line: Hoy no puedo, pero el viernes sí. | 오늘은 안 되는데 금요일은 돼.
      intentKo: 친구가 된다고 한 날로 정해요.
      reply: Entonces vamos el viernes. | 그럼 금요일에 가자.
      distractors:
        - Entonces vamos el jueves. | misheard_detail | jueves는 목요일이고, 친구는 금요일인 viernes가 된다고 했어요.
        - Entonces vamos hoy mismo. | misheard_detail | 친구는 hoy no puedo, 오늘은 안 된다고 했어요.
    - line: La película es a las ocho. ¿A qué hora nos vemos? | 영화는 여덟 시야. 몇 시에 만날까?
      intentKo: 영화가 시작하기 한 시간 전에 만나자고 해요.
      reply: Nos vemos a las siete. | 일곱 시에 만나자.
      distractors:
        - Nos vemos a las diez. | misheard_detail | 영화는 11시(once)가 아니라 8시(ocho)라서 한 시간 전은 siete예요.
        - Nos vemos en la entrada. | question_type | a qué hora는 시각을 묻는 말인데 장소를 답했어요.
    - line: Sale. ¿Quién compra los boletos? | 좋아. 표는 누가 살까?
      intentKo: 표는 내가 맡겠다고 해요.
      reply: Yo compro los boletos. | 표는 내가 살게.
      distractors:
        - Tú compras los boletos. | person | tú compras는 친구더러 사라는 말이 돼요.
        - Yo vendo los boletos. | word_choice | vendo는 판다는 뜻이고, 산다는 compro예요.
    - line: ¡Por fin es viernes! Ya estoy en el cine. ¿Cuánto te falta? | 드디어 금요일! 난 영화관이야. 얼마나 남았어?
      intentKo: 약속 당일, 차가 막혀요. 10분쯤 더 걸린다고 알려요.
      reply: Perdón, llego en diez minutos. | 미안, 10분 뒤에 도착해.
      distractors:
        - Perdón, llego en diez horas. | word_choice | horas는 시간이라서 열 시간 뒤에 간다는 말이 돼요.
        - Llega en diez minutos. | person | llega는 다른 사람이 도착한다는 뜻이라서 내 얘기는 llego예요.
    - line: No hay problema. Te espero en el café de enfrente. | 괜찮아. 맞은편 카페에서 기다릴게.
      intentKo: 친구가 기다리겠다고 한 곳으로 가겠다고 해요.
      reply: Gracias, te veo en el café. | 고마워, 카페에서 봐.
      distractors:
        - Gracias, te veo en el metro. | misheard_detail | 친구는 지하철역(metro)이 아니라 맞은편 café에서 기다려요.
        - Gracias, la veo a usted en el café. | register | la veo a usted는 격식을 차리는 말이라서 친구에게는 te veo라고 해요.
  registerNote:
    noteKo: usted가 늘 더 좋은 말은 아니에요. tú로 지내던 친구에게 갑자기 usted를 쓰면 공손하기보다 화가 났거나 장난치는 것처럼 들려요.
    casual: Te llamo al rato. | 이따 전화할게.
    polite: Le llamo al rato. | 이따 전화드릴게요.
