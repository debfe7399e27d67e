id: 5
nameKo: 사과와 양해
register: polite
scene: metrobus
sceneKo: 붐비는 메트로부스 안
summaryKo: 말을 걸고, 길을 비켜 달라 하고, 사과해요.
lessonSkillsKo:
  learn: 세 가지 실례합니다
  substitute: 양해 구하고 사과하기
  listen: 승객들의 말 듣기
expressions:
  - es: Disculpe, [¿está ocupado?]
    ko: 실례지만, 여기 자리 있나요?
    pattern: Disculpe, + 질문
    register: polite
    noteKo: ocupado는 "차 있는"이에요. 대답이 no면 빈자리라는 뜻이니 앉아도 돼요.
    patternNoteKo: 모르는 사람에게 물을 때는 disculpe로 먼저 말을 걸어요.
    otherRegister: Disculpa, ¿está ocupado? | 미안한데, 여기 자리 있어?
    keywords: [저기요, 실례합니다, 여기요, 좌석]
    substitutions:
      - Disculpe, [¿va a bajar?] | 내리세요? | 실례지만, 내리세요?
      - Disculpe, [¿qué estación es?] | 무슨 역이에요? | 실례지만, 무슨 역이에요?
      - Disculpe, [¿es su mochila?] | 배낭 주인이세요? | 실례지만, 배낭 주인이세요?
    recallPrompt: rosa | ¿Sí? ¿Busca un asiento? | 네? 앉을 자리 찾아요?
  - es: Con permiso, ¿puedo [pasar]?
    ko: 잠시만요, 지나가도 될까요?
    pattern: Con permiso, ¿puedo + 동사 원형?
    register: neutral
    noteKo: con permiso는 사람 사이를 지나가거나 먼저 자리를 뜰 때 미리 구하는 양해예요.
    patternNoteKo: 내가 해도 되는지는 puedo, 상대에게 부탁할 때는 puede예요.
    keywords: [비켜 주세요, 실례합니다]
    substitutions:
      - Con permiso, ¿puedo [sentarme]? | 앉다 | 잠시만요, 앉아도 될까요?
      - Con permiso, ¿puedo [entrar]? | 들어가다 | 잠시만요, 들어가도 될까요?
      - Con permiso, ¿puedo [ver el mapa]? | 노선도를 보다 | 잠시만요, 노선도를 봐도 될까요?
    recallPrompt: beto | La salida está detrás de mí. | 내리는 문은 내 뒤에 있어요.
  - es: Perdón por [la molestia].
    ko: 번거롭게 해서 죄송해요.
    pattern: Perdón por + 미안한 일.
    register: neutral
    noteKo: 폐를 끼쳤을 때 하는 사과예요. 발을 밟거나 부딪쳤을 때는 perdón 한마디면 돼요.
    patternNoteKo: gracias por처럼 por 뒤에 명사나 동사 원형을 넣어요.
    keywords: [미안해요, 미안합니다, 죄송합니다, 사과, lo siento]
    substitutions:
      - Perdón por [el ruido]. | 소음 | 시끄럽게 해서 죄송해요.
      - Perdón por [llegar tarde]. | 늦게 도착하다 | 늦어서 죄송해요.
      - Perdón por [el error]. | 실수 | 실수해서 죄송해요.
    recallPrompt: carmen | Bueno, quito todas mis bolsas. | 그래요, 내 짐을 다 치울게요.
localReplies:
  speaker: rosa
  noteKo: 뒤에서 ¿Baja?라고 물으면, 안 내릴 거면 비켜 달라는 뜻이에요.
  lines:
    - ¿Baja en la siguiente? | 다음에 내리세요?
    - Está libre, siéntese. | 빈자리예요. 앉으세요.
    - Sí, adelante, pásele. | 네, 어서 지나가세요.
    - No se preocupe, no pasa nada. | 신경 쓰지 마세요. 괜찮아요.
dialogues:
  - titleKo: 옆자리 승객은 케이크
    situationKo: 미나가 상자 하나가 놓인 자리를 발견해요.
    noteKo: siéntese는 "앉으세요"예요. 멕시코에서 케이크는 pastel이에요.
    icon: seat-passenger
    cast: [mina, rosa]
    lines:
      - mina | Disculpe, [¿está ocupado?] | 실례지만, 여기 자리 있나요?
      - rosa | Sí, por mi pastel. Pero siéntese. | 네, 내 케이크 자리예요. 그래도 앉아요.
      - mina | Gracias. ¿Y el pastel? | 고맙습니다. 케이크는요?
      - rosa | Va con usted. Es para mi hijo. | 아가씨가 안고 가요. 우리 아들 줄 거예요.
      - mina | ¡Qué [bonito]! Es mi favorito. | 정말 예쁘네요! 제가 제일 좋아하는 거예요.
      - rosa | Cuidado, ¿eh? Hay diez fresas. ¡Diez! | 조심해요. 딸기가 열 개예요. 열 개!
      - mina | Va a ser un viaje muy difícil. | 아주 힘든 여행이 되겠네요.
    question: 케이크는 누구에게 줄 걸까요? | 아들 | para mi hijo
    fast:
      titleKo: 누구에게 줄 케이크일까?
      changes:
        4: Va con usted. Es para mi mamá. | 아가씨가 안고 가요. 우리 어머니 드릴 거예요.
        6: Cuidado, ¿eh? Hay ocho fresas. ¡Ocho! | 조심해요. 딸기가 여덟 개예요. 여덟 개!
      questions:
        - 로사는 케이크를 누구에게 줄까요? | 어머니 | para mi mamá
        - 케이크에는 딸기가 몇 개 있을까요? | 여덟 개 | ocho fresas
  - titleKo: 걷지 않고 내리는 법
    situationKo: 출근길 만원 버스에서 준호가 문 쪽으로 가려고 해요.
    noteKo: la próxima와 la siguiente는 둘 다 다음 정류장이에요.
    icon: account-group
    cast: [junho, beto]
    lines:
      - junho | Con permiso, ¿puedo [pasar]? | 잠시만요, 지나가도 될까요?
      - beto | ¿Baja en la próxima, joven? | 다음에 내려요, 총각?
      - junho | Sí, en Reforma. Voy al banco. | 네, 레포르마에서요. 은행에 가요.
      - beto | Tranquilo. Ahí bajamos todos. | 걱정 마요. 거기서 다들 내려요.
      - junho | Pero no llego a la puerta. | 그런데 문까지 못 가겠어요.
      - beto | No necesita caminar. La gente lo lleva. | 걸을 필요 없어요. 사람들이 데려다줘요.
      - junho | ¡Uy, sí! ¡Qué [buen servicio]! | 어어, 정말이네요! 서비스 좋은데요!
    question: 준호는 내려서 어디에 갈까요? | 은행 | al banco
    fast:
      titleKo: 어느 정류장에서 내릴까?
      changes:
        3: Sí, en Hidalgo. Voy al teatro. | 네, 이달고에서요. 극장에 가요.
      questions:
        - 준호는 어느 정류장에서 내릴까요? | 이달고 | en Hidalgo
        - 준호는 버스에서 내려 어디에 갈까요? | 극장 | al teatro
  - titleKo: 어깨를 빌려준 어르신
    situationKo: 깜빡 잠든 미나를 옆자리 어르신이 조심스레 깨워요.
    noteKo: no se preocupe는 사과를 받아 주는 "신경 쓰지 마세요"예요.
    icon: power-sleep
    cast: [mina, ernesto]
    lines:
      - ernesto | Señorita, necesito mi hombro. | 아가씨, 내 어깨 좀 돌려줘요.
      - mina | ¡Ay! Perdón por [la molestia]. ¿Dormí mucho? | 앗! 폐를 끼쳐서 죄송해요. 저 오래 잤어요?
      - ernesto | Cinco estaciones, nada más. | 겨우 다섯 정거장이에요.
      - mina | ¡Qué [pena]! ¿Y usted dónde baja? | 아이, 민망해라! 어르신은 어디서 내리세요?
      - ernesto | En el mercado. Ya lo pasamos. | 시장에서요. 벌써 지났지요.
      - mina | ¡No! ¿Por mi culpa? | 어떡해! 저 때문에요?
      - ernesto | No se preocupe. Caminar es bueno. | 신경 쓰지 마요. 걸으면 몸에 좋아요.
    question: 미나는 몇 정거장 동안 잤을까요? | 다섯 정거장 | Cinco estaciones
    fast:
      titleKo: 몇 정거장이나 잤을까?
      changes:
        3: Siete estaciones, nada más. | 겨우 일곱 정거장이에요.
        5: En el parque. Ya lo pasamos. | 공원에서요. 벌써 지났지요.
      questions:
        - 미나는 몇 정거장 동안 잤을까요? | 일곱 정거장 | Siete estaciones
        - 어르신은 어디서 내리려고 했을까요? | 공원 | En el parque
  - titleKo: 어쩐지 자리가 있더라
    situationKo: 버스 앞쪽에서 빈자리를 찾은 준호가 반가워해요.
    noteKo: 멕시코시티 메트로부스의 앞쪽 분홍 구역은 여성과 노약자용이에요.
    icon: bus-articulated-front
    cast: [junho, elena]
    lines:
      - junho | Disculpe, [¿está libre este asiento?] | 실례지만, 이 자리 비었나요?
      - elena | Sí, pero esta sección es de mujeres. | 네, 그런데 여기는 여성 칸이에요.
      - junho | ¡Por eso es rosa! Perdón por [el error]. | 그래서 분홍색이군요! 실수해서 죄송해요.
      - elena | No pasa nada. Hoy ya van tres turistas. | 괜찮아요. 오늘 벌써 관광객만 세 명째예요.
      - junho | ¿Y los hombres? | 남자들은요?
      - elena | Atrás, con el señor de la guitarra. | 뒤쪽이요. 기타 든 아저씨 있는 데요.
      - junho | Sin asiento, pero con música. | 자리는 없어도 음악은 있네요.
    question: 뒤쪽의 아저씨는 어떤 악기를 들고 있을까요? | 기타 | la guitarra
    fast:
      titleKo: 아저씨의 악기는 뭘까?
      changes:
        4: No pasa nada. Hoy ya van seis turistas. | 괜찮아요. 오늘 벌써 관광객만 여섯 명째예요.
        6: Atrás, con el señor de la trompeta. | 뒤쪽이요. 트럼펫 든 아저씨 있는 데요.
      questions:
        - 뒤쪽의 아저씨는 어떤 악기를 들고 있을까요? | 트럼펫 | la trompeta
        - 오늘 칸을 잘못 탄 관광객은 몇 명일까요? | 여섯 명 | seis turistas
  - titleKo: 거꾸로 가는 버스
    situationKo: 노선도를 보려던 미나가 아는 얼굴과 마주쳐요.
    noteKo: 길을 비켜 줄 때 친구에게는 pásale, 어른께는 pásele라고 해요.
    icon: swap-horizontal
    cast: [mina, diego]
    lines:
      - mina | Con permiso, ¿puedo [ver el mapa]? | 잠시만요, 노선도를 봐도 될까요?
      - diego | Pásale. ¡Mina! Soy Diego, el del pan. | 지나가. 미나! 나 빵 배달하던 디에고야.
      - mina | ¡Qué [sorpresa]! Voy al estadio. | 이게 누구야! 나 경기장에 가는 길이야.
      - diego | Eso es al sur, y vamos al norte. | 거긴 남쪽인데, 우린 북쪽으로 가고 있어.
      - mina | ¡Ay, no! ¿Y ahora? | 아, 안 돼! 이제 어떡해?
      - diego | Baja en Durango y toma el otro. | 두랑고에서 내려서 반대쪽 걸 타.
      - mina | Muchas gracias por [tu ayuda]. | 도와줘서 정말 고마워.
      - diego | ¡Por la otra puerta! | 그 문 말고 저쪽 문!
    question: 미나는 어디에 가는 길일까요? | 경기장 | al estadio
    fast:
      titleKo: 어디에 가는 길일까?
      changes:
        3: ¡Qué [sorpresa]! Voy al hotel. | 이게 누구야! 나 호텔에 가는 길이야.
        6: Baja en Sonora y toma el otro. | 소노라에서 내려서 반대쪽 걸 타.
      questions:
        - 미나는 어디에 가는 길일까요? | 호텔 | al hotel
        - 디에고는 어느 정류장에서 내리라고 했을까요? | 소노라 | en Sonora
mission:
  titleKo: 만원 버스 타고 내리기
  goalKo: 자리를 찾아 앉고, 실수를 사과하고, 레포르마에서 내려요.
  partner: carmen
  partnerKo: 버스에서 처음 뵙는 60대 승객
  turns:
    - line: ¡Cuánta gente! ¿Busca lugar? | 사람 참 많네! 자리 찾아요?
      intentKo: 가방이 놓인 옆자리에 주인이 있는지 어른께 여쭤요.
      reply: Disculpe, ¿está ocupado? | 실례지만, 여기 자리 있나요?
      distractors:
        - Oye, ¿está ocupado? | register | oye는 친구를 부르는 말이고, 처음 뵙는 어른께는 disculpe로 말을 걸어요.
        - Disculpe, ¿estoy ocupado? | person | estoy를 쓰면 자리가 아니라 내가 바쁜지 묻는 말이 돼요.
    - line: No, ahorita quito mi bolsa. Siéntese. | 아니요, 가방 바로 치울게요. 앉아요.
      intentKo: 자리를 내준 마음씨에 고마움을 표해요.
      reply: Gracias. ¡Qué amable! | 고맙습니다. 정말 친절하시네요!
      distractors:
        - No hay de qué. ¡Qué amable! | word_choice | no hay de qué는 감사를 받았을 때 하는 대답이에요.
        - Gracias. ¡Qué molestia! | word_choice | qué molestia는 "정말 귀찮네요"라는 불평이에요.
    - line: ¡Ay! Su mochila está en mi pie. | 아야! 배낭이 내 발 위에 있어요.
      intentKo: 무슨 일이 생겼는지 듣고 알맞게 반응해요.
      reply: Perdón por la molestia. | 불편을 드려서 죄송해요.
      distractors:
        - Gracias por la mochila. | misheard_detail | 배낭을 건네준 게 아니라 배낭에 발이 눌렸다는 말이라서 사과해야 해요.
        - Con permiso por la molestia. | word_choice | con permiso는 미리 구하는 양해이고, 이미 끼친 폐에는 perdón을 써요.
    - line: No se preocupe. ¿Dónde baja usted? | 괜찮아요. 어디서 내려요?
      intentKo: 질문에 맞게 내 목적지를 알려 드려요.
      reply: Bajo en Reforma. | 레포르마에서 내려요.
      distractors:
        - Bajo a las cuatro. | question_type | dónde는 장소를 묻는데 a las cuatro(네 시에)는 시각이에요.
        - Bajan en Reforma. | person | bajan은 여러 사람이 내린다는 뜻이고, 내 얘기는 bajo예요.
    - line: Ah, faltan dos estaciones. | 아, 두 정거장 남았어요.
      intentKo: 얼마나 남았는지 들은 대로 확인해요.
      reply: ¿Dos estaciones? Muchas gracias. | 두 정거장이요? 정말 고맙습니다.
      distractors:
        - ¿Doce estaciones? Gracias. | misheard_detail | doce(12)가 아니라 한 음절인 dos(2)라고 했어요.
        - ¿Dos kilómetros? Gracias. | misheard_detail | 남은 것은 2킬로미터가 아니라 두 estaciones(정거장)예요.
    - line: ¡Mire, ya llegamos a Reforma! | 봐요, 벌써 레포르마예요!
      intentKo: 창가 자리에서 나가야 해요. 양해를 구해요.
      reply: Con permiso, ¿puedo pasar? | 잠시만요, 지나가도 될까요?
      distractors:
        - Perdón, ¿puedo pagar? | word_choice | pagar는 "돈을 내다"이고, "지나가다"는 pasar예요.
        - De nada, ¿puedo pasar? | word_choice | de nada는 감사에 답하는 말이고, 지나갈 때는 con permiso예요.
  registerNote:
    noteKo: 말을 걸 때 또래에게는 disculpa, 어른께는 disculpe예요. perdón과 con permiso는 누구에게나 그대로 써요.
    casual: Disculpa, ¿está ocupado? | 미안한데, 여기 자리 있어?
    polite: Disculpe, ¿está ocupado? | 실례지만, 여기 자리 있나요?
