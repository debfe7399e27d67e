id: 4
nameKo: 되묻기
register: polite
scene: information-desk
sceneKo: 버스 터미널 안내 데스크
summaryKo: 못 알아들었을 때 당황하지 않고 되물어요.
lessonSkillsKo:
  learn: 속도 늦춰 달라는 부탁
  substitute: 모르는 말 물어보기
  listen: 빠른 안내 듣기
expressions:
  - es: ¿Puede [hablar más despacio]?
    ko: 좀 더 천천히 말씀해 주시겠어요?
    pattern: ¿Puede + 동사 원형?
    register: polite
    noteKo: 직역하면 "할 수 있나요?"지만 정중한 부탁이에요. 알아들은 척하지 말고 바로 써 보세요.
    patternNoteKo: puede 뒤에는 ar, er, ir로 끝나는 동사 원형이 와요.
    otherRegister: ¿Puedes hablar más despacio? | 좀 더 천천히 말해 줄래?
    keywords: [못 알아들었어요, 모르겠어요, 느리게, no entiendo]
    substitutions:
      - ¿Puede [repetir]? | 다시 말하다 | 다시 말씀해 주시겠어요?
      - ¿Puede [escribirlo aquí]? | 그것을 여기에 적다 | 여기에 적어 주시겠어요?
      - ¿Puede [esperar un momento]? | 잠깐 기다리다 | 잠깐 기다려 주시겠어요?
    recallPrompt: elena | Perdón, ¿hablo muy rápido? | 죄송해요, 제 말이 너무 빠른가요?
  - es: ¿Qué significa [ahorita]?
    ko: 아오리타가 무슨 뜻이에요?
    pattern: ¿Qué significa + 모르는 말?
    register: neutral
    noteKo: 모르는 말은 들린 대로 넣어 물어요. ahorita는 "당장"도, "이따가"도 될 수 있어요.
    patternNoteKo: 터미널에서 자주 듣는 말이에요. significa는 fi에 힘을 줘요.
    keywords: [의미, 단어, 몰라요]
    substitutions:
      - ¿Qué significa [andén]? | 안덴(승강장) | 안덴이 무슨 뜻이에요?
      - ¿Qué significa [taquilla]? | 타키야(매표소) | 타키야가 무슨 뜻이에요?
      - ¿Qué significa [viaje redondo]? | 비아헤 레돈도(왕복) | 비아헤 레돈도가 무슨 뜻이에요?
    recallPrompt: beto | Ahorita sale, ahorita. | 아오리타 출발해요, 아오리타.
  - es: Hablo un poco de [español].
    ko: 스페인어를 조금 해요.
    pattern: Hablo un poco de + 언어.
    register: neutral
    noteKo: 대화 첫머리에 말해 두면 상대가 속도를 맞춰 주기 쉬워요. hablo의 h는 소리가 없어요.
    patternNoteKo: un poco de는 "약간의"예요. 언어 이름은 소문자로 써요.
    keywords: [못해요, 언어]
    substitutions:
      - Hablo un poco de [inglés]. | 영어 | 영어를 조금 해요.
      - Hablo un poco de [japonés]. | 일본어 | 일본어를 조금 해요.
      - Hablo un poco de [chino]. | 중국어 | 중국어를 조금 해요.
    recallPrompt: raul | ¿Usted habla español? | 스페인어 하세요?
localReplies:
  speaker: elena
  noteKo: ¿Mande?는 멕시코식으로 공손하게 "네?" 하고 되묻는 말이에요.
  lines:
    - ¿Mande? No le escuché bien. | 네? 잘 못 들었어요.
    - Dígame, ¿en qué le ayudo? | 말씀하세요. 뭘 도와드릴까요?
    - Claro que sí, se lo repito. | 그럼요, 다시 말씀드릴게요.
    - Mire, se lo anoto aquí. | 자, 여기 적어 드릴게요.
dialogues:
  - titleKo: 속사포 안내원의 비밀
    situationKo: 푸에블라행 버스를 찾는 미나가 안내 데스크에 물어요.
    noteKo: 긴 안내에서는 andén(승강장) 바로 뒤의 숫자만 잡아도 돼요.
    icon: speedometer
    cast: [mina, elena]
    lines:
      - mina | Buenas tardes. ¿El autobús a Puebla? | 안녕하세요. 푸에블라 가는 버스는요?
      - elena | Sale del andén siete, muy cerca de la entrada. | 7번 승강장에서 출발해요. 입구 바로 근처요.
      - mina | Perdón, ¿puede [hablar más despacio]? | 죄송한데, 좀 더 천천히 말씀해 주시겠어요?
      - elena | Claro. Andén siete. | 그럼요. 7번 승강장이요.
      - mina | ¡Siete! Usted habla muy rápido. | 7번! 말씀이 정말 빠르시네요.
      - elena | Es el café. Hoy ya llevo cuatro. | 커피 때문이에요. 오늘 벌써 네 잔째거든요.
      - mina | ¡Uy! Ahora mejor un té. | 어머! 이제는 차를 드시는 게 좋겠어요.
    question: 버스는 몇 번 승강장에서 출발할까요? | 7번 | andén siete
    fast:
      titleKo: 몇 번 승강장일까?
      changes:
        2: Sale del andén nueve, muy cerca de la entrada. | 9번 승강장에서 출발해요. 입구 바로 근처요.
        4: Claro. Andén nueve. | 그럼요. 9번 승강장이요.
        5: ¡Nueve! Usted habla muy rápido. | 9번! 말씀이 정말 빠르시네요.
        6: Es el café. Hoy ya llevo cinco. | 커피 때문이에요. 오늘 벌써 다섯 잔째거든요.
      questions:
        - 버스는 몇 번 승강장에서 출발할까요? | 9번 | andén nueve
        - 안내원은 오늘 커피를 몇 잔 마셨을까요? | 다섯 잔 | llevo cinco
  - titleKo: 금방은 대체 언제?
    situationKo: 버스가 떠날 기미가 없자 준호가 옆 사람에게 물어요.
    noteKo: 멕시코의 torta는 케이크가 아니라 속을 채운 샌드위치예요.
    icon: timer-sand
    cast: [junho, beto]
    lines:
      - junho | Señor, ¿ya sale el autobús a Taxco? | 아저씨, 타스코행 버스 이제 출발해요?
      - beto | Ahorita sale, joven. | 아오리타 출발해요, 총각.
      - junho | ¿Qué significa [ahorita]? ¿Ya? | 아오리타가 무슨 뜻이에요? 지금 바로요?
      - beto | Depende. Hoy significa veinte minutos. | 그때그때 달라요. 오늘은 20분이라는 뜻이죠.
      - junho | ¿Y usted cómo sabe? | 그걸 어떻게 아세요?
      - beto | Soy el chofer, y esta es mi torta. | 내가 기사고, 이건 내 샌드위치거든요.
      - junho | Ah, ¡pues buen provecho! | 아, 그럼 맛있게 드세요!
    question: 버스는 몇 분 뒤에 출발할까요? | 20분 뒤 | veinte minutos
    fast:
      titleKo: 몇 분 뒤에 출발할까?
      changes:
        1: Señor, ¿ya sale el autobús a Acapulco? | 아저씨, 아카풀코행 버스 이제 출발해요?
        4: Depende. Hoy significa diez minutos. | 그때그때 달라요. 오늘은 10분이라는 뜻이죠.
      questions:
        - 버스는 몇 분 뒤에 출발할까요? | 10분 뒤 | diez minutos
        - 준호는 어디로 가는 버스를 기다릴까요? | 아카풀코 | Acapulco
  - titleKo: 경찰관이 더 긴장했어요
    situationKo: 미나가 다가오자 데스크 옆의 경찰관이 안절부절못해요.
    noteKo: 동사 앞에 no만 붙이면 부정이에요. no hablo는 "말 못 해요"예요.
    icon: translate
    cast: [mina, raul]
    lines:
      - raul | Ay, una turista. Y yo no hablo inglés. | 아이고, 관광객이네. 난 영어를 못하는데.
      - mina | Tranquilo. Hablo un poco de [español]. | 걱정 마세요. 스페인어를 조금 해요.
      - raul | ¡Qué [bueno]! ¿Qué necesita? | 다행이네요! 뭐가 필요하세요?
      - mina | Un taxi, por favor. | 택시요.
      - raul | En la puerta dos. ¡Habla usted muy bien! | 2번 출입구에 있어요. 말씀 참 잘하시네요!
      - mina | Gracias. Usted también. | 고맙습니다. 경찰관님도요.
      - raul | Bueno, practico todos los días. | 뭐, 매일 연습하니까요.
    question: 미나는 뭘 찾고 있을까요? | 택시 | Un taxi
    fast:
      titleKo: 미나는 뭘 찾고 있을까?
      changes:
        4: El metro, por favor. | 지하철이요.
        5: En la puerta seis. ¡Habla usted muy bien! | 6번 출입구에 있어요. 말씀 참 잘하시네요!
      questions:
        - 미나는 뭘 찾고 있을까요? | 지하철 | El metro
        - 미나는 몇 번 출입구로 가야 할까요? | 6번 | la puerta seis
  - titleKo: 하마터면 카리브해
    situationKo: 근교 유적지 툴라에 가려던 준호가 뜻밖의 답을 들어요.
    noteKo: Tula는 앞에, Tulum은 뒤에 힘을 줘요. 강세도 중요한 단서예요.
    icon: map-marker-question
    cast: [junho, elena]
    lines:
      - junho | Señorita, ¿cuántas horas son a Tula? | 저기요, 툴라까지 몇 시간 걸려요?
      - elena | Veinticuatro. Sale en la noche. | 스물네 시간이요. 밤에 출발해요.
      - junho | ¿Cómo? ¿Puede [repetir]? | 네? 다시 말씀해 주시겠어요?
      - elena | Veinticuatro horas a Tulum, en el Caribe. | 카리브해의 툴룸까지 스물네 시간이요.
      - junho | ¡No, Tulum no! Tula. Aquí, en el mapa. | 아뇨, 툴룸 말고요! 툴라요. 지도에서 여기요.
      - elena | ¡Ah, Tula! Dos horas. Pero no hay playa. | 아, 툴라! 두 시간이요. 대신 해변은 없어요.
      - junho | No importa. No sé nadar. | 괜찮아요. 수영을 못하거든요.
    question: 툴라까지는 얼마나 걸릴까요? | 두 시간 | Dos horas
    fast:
      titleKo: 툴라까지 얼마나 걸릴까?
      changes:
        2: Veinticuatro. Sale el lunes. | 스물네 시간이요. 월요일에 출발해요.
        6: ¡Ah, Tula! Hora y media. Pero no hay playa. | 아, 툴라! 한 시간 반이요. 대신 해변은 없어요.
      questions:
        - 툴라까지는 얼마나 걸릴까요? | 한 시간 반 | Hora y media
        - 스물네 시간 걸리는 버스는 언제 출발할까요? | 월요일 | el lunes
  - titleKo: 물 얘기가 아니야
    situationKo: 붐비는 터미널에서 소피아가 갑자기 "물!" 하고 외쳐요.
    noteKo: agua는 물이지만, 멕시코에서 ¡Aguas!는 "조심해!"예요.
    icon: alert
    cast: [mina, sofia]
    lines:
      - sofia | ¡Aguas, Mina! ¡Aguas! | 아과스, 미나! 아과스!
      - mina | No, gracias. Ya tengo un jugo. | 물은 됐어, 고마워. 주스가 있거든.
      - sofia | ¡No! ¡La maleta, detrás de ti! | 아니! 네 뒤에 캐리어!
      - mina | ¡Uy! Oye, ¿qué significa [aguas]? | 앗! 근데 아과스가 무슨 뜻이야?
      - sofia | En México significa cuidado. | 멕시코에서는 조심하라는 뜻이야.
      - mina | ¡Qué [útil]! Muchas gracias por [la clase]. | 진짜 쓸모 있다! 가르쳐 줘서 정말 고마워.
      - sofia | De nada. ¡Ay, mi pie! | 뭘. 아야, 내 발!
      - mina | ¡Aguas! Perdón, muy tarde. | 아과스! 미안, 너무 늦었네.
    question: 미나 뒤에는 뭐가 있었을까요? | 캐리어 | La maleta
    fast:
      titleKo: 미나 뒤에 뭐가 있었을까?
      changes:
        2: No, gracias. Ya tengo un té. | 물은 됐어, 고마워. 마실 차가 있거든.
        3: ¡No! ¡La bicicleta, detrás de ti! | 아니! 네 뒤에 자전거!
      questions:
        - 미나 뒤에는 뭐가 있었을까요? | 자전거 | La bicicleta
        - 미나가 가지고 있는 음료는 뭘까요? | 차 | un té
mission:
  titleKo: 바뀐 승강장 찾기
  goalKo: 빠른 안내를 되물어 가며 푸에블라행 버스 승강장을 알아내요.
  partner: elena
  partnerKo: 처음 보는 40대 터미널 안내원
  turns:
    - line: Buenas tardes. ¿Habla español? | 안녕하세요. 스페인어 하세요?
      intentKo: 잘하지는 못해도 할 줄은 안다고 알려요.
      reply: Hablo un poco de español. | 스페인어를 조금 해요.
      distractors:
        - Hablan un poco de español. | person | hablan은 여러 사람이 말한다는 뜻이고, 내 얘기는 hablo예요.
        - Hablo un peso de español. | word_choice | peso는 돈의 단위이고, "조금"은 un poco예요.
    - line: El de Puebla ya no sale del dos, cambió al andén trece. | 푸에블라행은 이제 2번이 아니라 13번 승강장으로 바뀌었어요.
      intentKo: 말이 너무 빨라요. 안내원에게 깍듯이 부탁해요.
      reply: ¿Puede hablar más despacio? | 좀 더 천천히 말씀해 주시겠어요?
      distractors:
        - ¿Puedes hablar más despacio? | register | puedes는 tú의 형태라서 깍듯이 부탁할 때는 puede를 써요.
        - ¿Puede hablar más rápido? | word_choice | rápido는 "빠르게"라서 더 빨리 말해 달라는 부탁이 돼요.
    - line: Claro. Puebla, andén trece. | 그럼요. 푸에블라행은 13번 승강장이에요.
      intentKo: 들은 번호를 되풀이해서 확인해요.
      reply: Andén trece, ¿verdad? | 13번 승강장, 맞죠?
      distractors:
        - Andén tres, ¿verdad? | misheard_detail | tres(3)가 아니라 두 음절인 trece(13)라고 했어요.
        - Andén doce, ¿verdad? | misheard_detail | doce는 12이고, 안내원이 말한 번호는 trece(13)예요.
    - line: Exacto. Ahorita llega el autobús. | 맞아요. 버스는 금방 와요.
      intentKo: 방금 들은 말 가운데 모르는 단어가 있어요.
      reply: ¿Qué significa ahorita? | 아오리타가 무슨 뜻이에요?
      distractors:
        - ¿Qué significa señorita? | misheard_detail | 안내원이 한 말은 señorita가 아니라 ahorita예요.
        - ¿Dónde significa ahorita? | word_choice | dónde는 "어디"이고, 뜻은 qué(무엇)로 물어요.
    - line: Muy pronto. En unos diez minutos. | 곧이라는 뜻이에요. 10분쯤 뒤요.
      intentKo: 얼마나 기다리면 되는지 알아들었다고 말해요.
      reply: Ah, diez minutos. | 아, 10분이요.
      distractors:
        - Ah, veinte minutos. | misheard_detail | veinte는 20이고, 안내원은 diez(10)라고 했어요.
        - Ah, diez kilómetros. | misheard_detail | 안내원은 거리가 아니라 시간인 minutos(분)를 말했어요.
    - line: Así es. Aquí se lo anoto. ¡Buen viaje! | 맞아요. 여기 적어 드릴게요. 즐거운 여행 하세요!
      intentKo: 끝까지 챙겨 준 안내원에게 깍듯이 인사해요.
      reply: Muchas gracias por su ayuda. | 도와주셔서 정말 감사합니다.
      distractors:
        - Mil gracias por tu ayuda. | register | 서로 usted로 말하던 사이이니 tu가 아니라 su를 써요.
        - De nada por su ayuda. | word_choice | de nada는 감사를 받은 쪽이 하는 대답이에요.
  registerNote:
    noteKo: 부탁할 때 친구에게는 puedes, usted에게는 puede예요. 끝의 s 하나로 말투가 달라지니 끝소리까지 들어 보세요.
    casual: ¿Puedes hablar más despacio? | 좀 더 천천히 말해 줄래?
    polite: ¿Puede hablar más despacio? | 좀 더 천천히 말씀해 주시겠어요?
