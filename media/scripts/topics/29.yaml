id: 29
nameKo: 초대와 축하
register: casual
scene: birthday-party
sceneKo: 친구 집에서 열린 생일 파티
summaryKo: 초대하고, 축하하고, 선물을 건네요.
lessonSkillsKo:
  learn: 생일 파티 가기
  substitute: 여러 가지 축하 인사
  listen: 파티에서 오가는 말
expressions:
  - es: Te invito a [mi fiesta].
    ko: 내 파티에 초대할게.
    pattern: Te invito a + 행사·동사 원형
    register: casual
    noteKo: 식사나 커피에 Te invito라고 하면 내가 사겠다는 뜻까지 담겨요.
    patternNoteKo: a 뒤에는 행사나 장소도, 동사 원형도 올 수 있어요.
    otherRegister: Lo invito a mi fiesta. | 제 파티에 초대할게요.
    keywords: [초청]
    substitutions:
      - Te invito a [mi casa]. | 우리 집 | 우리 집에 초대할게.
      - Te invito a [cenar]. | 저녁을 먹다 | 내가 저녁 살게.
      - Te invito a [mi boda]. | 내 결혼식 | 내 결혼식에 초대할게.
    recallPrompt: diego | ¿Vas a hacer una fiesta? | 너 파티 열 거야?
  - es: ¡Feliz [cumpleaños]!
    ko: 생일 축하해요!
    pattern: ¡Feliz + 기념일!
    register: neutral
    noteKo: 보통 포옹과 함께 건네요. ¡Felicidades!는 생일, 합격, 결혼에 두루 써요.
    patternNoteKo: feliz는 남성 명사 앞에서도 여성 명사 앞에서도 모양이 같아요.
    keywords: [생신]
    substitutions:
      - ¡Feliz [Navidad]! | 크리스마스 | 메리 크리스마스!
      - ¡Feliz [Año Nuevo]! | 새해 | 새해 복 많이 받으세요!
      - ¡Feliz [aniversario]! | 기념일 | 기념일 축하해요!
    recallPrompt: lucia | ¡Hoy cumplo veintiocho años! | 나 오늘 스물여덟 살 돼!
  - es: Te traje [un regalo de Corea].
    ko: 너 주려고 한국에서 선물 가져왔어.
    pattern: Te traje + 선물
    register: casual
    noteKo: 선물을 내밀며 하는 말이에요. traje는 traer의 과거형이니 통째로 익혀 두세요.
    patternNoteKo: 선물이 하나든 여럿이든 Te traje는 그대로예요.
    otherRegister: Le traje un regalo de Corea. | 드리려고 한국에서 선물을 가져왔어요.
    keywords: [기념품]
    substitutions:
      - Te traje [unas flores]. | 꽃 몇 송이 | 너 주려고 꽃 가져왔어.
      - Te traje [un pastel]. | 케이크 | 너 주려고 케이크 가져왔어.
      - Te traje [un detallito]. | 작은 선물 | 너 주려고 작은 선물 가져왔어.
    recallPrompt: sofia | ¿Y esa caja? ¿Es para mí? | 그 상자는 뭐야? 내 거야?
localReplies:
  speaker: lucia
  noteKo: Estás en tu casa는 내 집처럼 편히 있으라는 인사예요. Gracias로 답하면 돼요.
  lines:
    - ¡Pásale, estás en tu casa! | 들어와, 너희 집처럼 편하게 있어!
    - ¡Qué bueno que viniste! | 와 줘서 정말 좋다!
    - Ay, no te hubieras molestado. | 아유, 뭘 이런 걸 다.
    - ¿Te sirvo más pastel? | 케이크 더 줄까?
dialogues:
  - titleKo: 파티에서 꺼낸 소식
    situationKo: 루시아의 생일 파티를 준비하다 미나가 말을 꺼내요.
    noteKo: despedida는 작별이라는 뜻이자 송별회를 가리키는 말이에요.
    icon: email-heart-outline
    cast: [mina, mateo]
    lines:
      - mina | Mateo, te invito a [mi fiesta]. Es el jueves. | 마테오, 내 파티에 초대할게. 목요일이야.
      - mateo | ¿También es tu cumpleaños? | 너도 생일이야?
      - mina | No, es mi despedida. Ya regreso a Corea. | 아니, 송별회야. 이제 한국에 돌아가.
      - mateo | ¿Tan pronto? ¿A qué hora [empieza]? | 벌써? 몇 시에 시작해?
      - mina | A las siete. Pero en punto, ¿eh? | 일곱 시. 정각이야, 알았지?
      - mateo | Esta vez llego primero. Te lo prometo. | 이번엔 내가 제일 먼저 갈게. 약속해.
    question: 미나의 송별회는 무슨 요일일까요? | 목요일 | el jueves
    fast:
      titleKo: 송별회는 언제일까?
      changes:
        1: Mateo, te invito a [mi fiesta]. Es el martes. | 마테오, 내 파티에 초대할게. 화요일이야.
        5: A las ocho. Pero en punto, ¿eh? | 여덟 시. 정각이야, 알았지?
      questions:
        - 미나의 송별회는 무슨 요일일까요? | 화요일 | el martes
        - 미나의 송별회는 몇 시에 시작할까요? | 8시 | A las ocho
  - titleKo: 상자에 담지 못한 선물
    situationKo: 빈손으로 온 듯한 준호가 생일을 맞은 루시아에게 다가가요.
    noteKo: ¿Bailamos?처럼 ‘우리’ 형태로 물으면 같이 하자는 말이 돼요.
    icon: party-popper
    cast: [junho, lucia]
    lines:
      - junho | ¡Feliz [cumpleaños], Lucía! | 생일 축하해, 루시아!
      - lucia | ¡Gracias! Oye, ¿por qué tan nervioso? | 고마워! 근데 왜 그렇게 긴장했어?
      - junho | Tu regalo es una cumbia. ¿Bailamos? | 선물이 쿰비아 한 곡이거든. 같이 출까?
      - lucia | ¡Hasta das vueltas! ¿Cuánto practicaste? | 턴까지 하네! 얼마나 연습한 거야?
      - junho | Tres semanas, con Diego. | 3주. 디에고랑.
      - lucia | Con razón camina tan raro. ¡Otra, otra! | 어쩐지 걔 걸음이 이상하더라. 한 곡 더!
    question: 준호는 얼마 동안 연습했을까요? | 3주 | Tres semanas
    fast:
      titleKo: 얼마 동안 연습했을까?
      changes:
        5: Diez días, con Mateo. | 열흘. 마테오랑.
      questions:
        - 준호는 춤을 얼마 동안 연습했을까요? | 10일 | Diez días
        - 준호는 누구와 춤을 연습했을까요? | 마테오 | con Mateo
  - titleKo: 바다 건너온 작은 상자
    situationKo: 미나가 루시아에게 손바닥만 한 상자를 내밀어요.
    noteKo: sello는 도장이에요. 선물은 받은 자리에서 열어 보는 일이 많아요.
    icon: gift-open
    cast: [mina, lucia]
    lines:
      - mina | Toma. Te traje [un regalo de Corea]. | 받아. 한국에서 온 선물이야. 너 주려고 가져왔어.
      - lucia | ¡Un sello! ¿Qué dice aquí? | 도장이다! 여기 뭐라고 써 있어?
      - mina | Tu nombre. Es para firmar tus dibujos. | 네 이름. 그림에 찍으라고.
      - lucia | ¿Y cómo lo conseguiste? | 이걸 어떻게 구했어?
      - mina | Lo mandó mi mamá, para su hija mexicana. | 엄마가 보냈어. 멕시코 딸 주라고.
      - lucia | ¡Ay, ya me hiciste llorar! | 아, 너 때문에 울잖아!
    question: 선물은 누가 한국에서 보내 줬을까요? | 미나의 엄마 | mi mamá
    fast:
      titleKo: 선물은 누가 보냈을까?
      changes:
        3: Tu nombre. Es para firmar tus cartas. | 네 이름. 편지에 찍으라고.
        5: Lo mandó mi papá, para su hija mexicana. | 아빠가 보냈어. 멕시코 딸 주라고.
      questions:
        - 도장은 누가 한국에서 보내 줬을까요? | 미나의 아빠 | mi papá
        - 미나는 도장을 어디에 찍으라고 했을까요? | 편지 | tus cartas
  - titleKo: 시간이 겹친 초대
    situationKo: 준호가 춤 선생 디에고에게 한턱내려고 해요.
    noteKo: Me toca는 내 차례라는 뜻이에요. 근무나 당번을 말할 때 써요.
    icon: calendar-sync
    cast: [junho, diego]
    lines:
      - junho | Maestro, te invito a [cenar] mañana. | 사부님, 내일 내가 저녁 살게.
      - diego | No puedo. Me toca trabajar hasta las once. | 안 돼. 열한 시까지 근무야.
      - junho | Pero es mi última noche libre. | 나 시간 되는 마지막 밤인데.
      - diego | ¿Y si llevas la cena al café? | 그럼 카페로 저녁을 가져오면 어때?
      - junho | ¡Va! Hago pollo coreano. ¿Y tus pies? | 좋아! 한국식 치킨 해 갈게. 발은 좀 어때?
      - diego | Con eso se me curan. | 그거 먹으면 나을 거야.
    question: 디에고는 내일 몇 시까지 일할까요? | 11시 | hasta las once
    fast:
      titleKo: 준호는 뭘 만들어 갈까?
      changes:
        2: No puedo. Me toca trabajar hasta las diez. | 안 돼. 열 시까지 근무야.
        5: ¡Va! Hago sopa coreana. ¿Y tus pies? | 좋아! 한국식 국 끓여 갈게. 발은 좀 어때?
      questions:
        - 준호는 어떤 음식을 만들어 갈까요? | 한국식 국 | sopa coreana
        - 디에고는 내일 몇 시까지 일할까요? | 10시 | hasta las diez
  - titleKo: 부엌에 숨은 주인공
    situationKo: 미나가 파티 음식을 맡은 로사 아주머니에게 인사해요.
    noteKo: Las Mañanitas는 멕시코에서 생일에 다 같이 부르는 노래예요.
    icon: cake-variant
    cast: [mina, rosa]
    lines:
      - mina | Muchas gracias por [el mole]. ¡Qué [rico]! | 몰레 정말 잘 먹었어요. 너무 맛있어요!
      - rosa | ¿Le digo algo? Hoy cumplo cincuenta y seis. | 하나 알려 줄까요? 나 오늘 쉰여섯 돼요.
      - mina | ¿Usted también? ¡Feliz [cumpleaños]! | 아주머니도요? 생신 축하드려요!
      - rosa | Gracias, pero tengo que [lavar los platos]. | 고마워요. 그런데 설거지를 해야 해서.
      - mina | Yo los lavo. ¡Oigan, otra vez Las Mañanitas! | 제가 할게요. 얘들아, 생일 노래 한 번 더!
      - rosa | ¡Y yo con mandil! | 앞치마 바람인데 어쩌나!
    question: 로사는 오늘 몇 살이 될까요? | 56세 | cincuenta y seis
    fast:
      titleKo: 로사는 뭘 만들었을까?
      changes:
        1: Muchas gracias por [el pollo]. ¡Qué [rico]! | 닭 요리 정말 잘 먹었어요. 너무 맛있어요!
        4: Gracias, pero tengo que [lavar los vasos]. | 고마워요. 그런데 컵을 씻어야 해서.
      questions:
        - 미나가 맛있게 먹은 로사의 음식은 뭘까요? | 닭 요리 | el pollo
        - 로사는 뭘 씻어야 한다고 했을까요? | 컵 | los vasos
mission:
  titleKo: 친구 생일 축하하기
  goalKo: 축하와 선물을 전하고 내 파티에도 초대해요.
  partner: lucia
  partnerKo: 오늘 생일을 맞은 20대 단짝
  turns:
    - line: ¡Llegaste! Pásale. ¡Ya tengo veintiocho! | 왔구나! 들어와. 나 이제 스물여덟이야!
      intentKo: 한 살 더 먹은 친구에게 인사를 건네요.
      reply: ¡Feliz cumpleaños, Lucía! | 생일 축하해, 루시아!
      distractors:
        - ¡Feliz Año Nuevo, Lucía! | word_choice | Año Nuevo는 새해이고, 생일은 cumpleaños예요.
        - ¡Feliz Navidad, Lucía! | word_choice | Navidad는 크리스마스라서 생일 인사가 아니에요.
    - line: ¡Gracias! Oye, ¿qué traes ahí? | 고마워! 근데 그건 뭐야?
      intentKo: 한국에서부터 챙겨 온 것을 단짝에게 내밀어요.
      reply: Te traje un regalo de Corea. | 너 주려고 한국에서 선물 가져왔어.
      distractors:
        - Le traje a usted un regalo de Corea. | register | 단짝에게는 le와 usted 대신 te를 써요.
        - Me trajiste un regalo de Corea. | person | me trajiste는 네가 나에게 가져왔다는 뜻이에요.
    - line: ¡Me encanta! El pastel de chocolate se acabó, pero hay de fresa. | 너무 좋다! 초콜릿 케이크는 다 나갔는데 딸기는 있어.
      intentKo: 아직 남아 있다는 맛으로 달라고 해요.
      reply: Entonces de fresa, por favor. | 그럼 딸기로 줘.
      distractors:
        - Entonces de chocolate, por favor. | misheard_detail | 초콜릿은 se acabó, 다 떨어졌다고 했어요.
        - Entonces de café, por favor. | misheard_detail | 남은 맛은 커피(café)가 아니라 딸기(fresa)예요.
    - line: Aquí tienes. ¿Es cierto que tú también vas a hacer algo? | 여기. 너도 뭔가 한다던데 정말이야?
      intentKo: 금요일에 내가 여는 모임에 와 달라고 해요.
      reply: Sí, te invito a mi fiesta el viernes. | 응, 금요일 내 파티에 초대할게.
      distractors:
        - Sí, me invitas a mi fiesta el viernes. | person | me invitas는 네가 나를 초대한다는 뜻이에요.
        - Sí, te invito a mi siesta el viernes. | word_choice | siesta는 낮잠이고, 파티는 fiesta예요.
    - line: Híjole, ese día trabajo. Puedo llegar a las nueve. | 어쩌지, 그날 일해. 아홉 시에는 갈 수 있어.
      intentKo: 친구가 올 수 있다는 시각에 기다리겠다고 해요.
      reply: Está bien, te espero a las nueve. | 괜찮아, 아홉 시에 기다릴게.
      distractors:
        - Está bien, te espero a las ocho. | misheard_detail | ocho는 8시이고, 친구는 9시인 nueve에 올 수 있어요.
        - Está bien, te espero a las seis. | misheard_detail | seis는 6시라서 친구가 말한 nueve보다 세 시간 일러요.
    - line: ¡Ahí estaré! ¿No tengo que llevar nada? | 꼭 갈게! 아무것도 안 가져가도 돼?
      intentKo: 빈손으로 몸만 오라고 해요.
      reply: No, no traigas nada. | 응, 아무것도 가져오지 마.
      distractors:
        - No, no traiga usted nada. | register | traiga usted는 격식을 차리는 말이라서 단짝에게는 traigas를 써요.
        - No, no traigas a nadie. | word_choice | nadie는 사람을 가리켜서 아무도 데려오지 말라는 말이 돼요.
  registerNote:
    noteKo: 친구가 자기 부모님께 tú를 써도 나는 usted로 시작해요. 한국처럼 어머님, 아버님이라 하지 않고 señora, señor라고 불러요.
    casual: Lucía, te traje unas flores. | 루시아, 너 주려고 꽃 가져왔어.
    polite: Señora, le traje unas flores. | 어머님, 꽃을 좀 가져왔어요.
