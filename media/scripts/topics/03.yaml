id: 3
nameKo: 감사
register: polite
scene: stairwell
sceneKo: 엘리베이터 없는 건물의 계단
summaryKo: 고마움을 전하고 감사 인사에 답해요.
lessonSkillsKo:
  learn: 고마움 전하기
  substitute: 고마운 이유 말하기
  listen: 이웃의 호의 듣기
expressions:
  - es: Muchas gracias por [su ayuda].
    ko: 도와주셔서 정말 감사합니다.
    pattern: Muchas gracias por + 고마운 일.
    register: polite
    noteKo: por 뒤에 고마운 이유를 붙이면 진심이 더 잘 전해져요. 친구에게는 su 대신 tu를 써요.
    patternNoteKo: por 뒤에는 명사도, venir 같은 동사 원형도 올 수 있어요.
    otherRegister: Muchas gracias por tu ayuda. | 도와줘서 정말 고마워.
    keywords: [고마워요, 고맙습니다, 감사해요, 땡큐]
    substitutions:
      - Muchas gracias por [su tiempo]. | 내주신 시간 | 시간 내 주셔서 정말 감사합니다.
      - Muchas gracias por [la comida]. | 식사 | 식사 정말 감사합니다.
      - Muchas gracias por [venir]. | 오다 | 와 주셔서 정말 감사합니다.
    recallPrompt: ernesto | Listo, aquí está su maleta. | 자, 캐리어 여기 있어요.
  - es: ¡Qué [amable]!
    ko: 정말 친절하시네요!
    pattern: ¡Qué + 형용사나 명사!
    register: neutral
    noteKo: 호의를 받았을 때 gracias와 짝지어 자주 써요. amable는 상대가 남자든 여자든 같아요.
    patternNoteKo: 여기서 qué는 "무엇"이 아니라 "정말 ~하네요"라는 감탄이에요.
    keywords: [칭찬, 감탄]
    substitutions:
      - ¡Qué [rico]! | 맛있는 | 정말 맛있네요!
      - ¡Qué [bonito]! | 예쁜 | 정말 예쁘네요!
      - ¡Qué [sorpresa]! | 뜻밖의 일 | 정말 뜻밖이네요!
    recallPrompt: carmen | Pase, yo le abro la puerta. | 들어가요. 문은 내가 열어 줄게요.
  - es: De nada, que [le vaya bien].
    ko: 별말씀을요. 살펴 가세요.
    pattern: De nada, que + 덕담.
    register: polite
    noteKo: que le vaya bien은 떠나는 사람에게 하는 인사예요. 가게를 나설 때마다 듣게 돼요.
    patternNoteKo: 이 que는 "~하길 바라요"라는 뜻이에요. 뒷말은 통째로 익혀요.
    otherRegister: De nada, que te vaya bien. | 뭘, 잘 가.
    keywords: [천만에요, 괜찮아요]
    substitutions:
      - De nada, que [descanse]. | 푹 쉬시길 | 별말씀을요. 푹 쉬세요.
      - De nada, que [tenga buen día]. | 좋은 하루 보내시길 | 별말씀을요. 좋은 하루 보내세요.
      - De nada, que [lo disfrute]. | 즐기시길 | 별말씀을요. 즐거운 시간 보내세요.
    recallPrompt: rosa | Muchas gracias. Ya me voy. | 정말 고마워요. 이만 갈게요.
localReplies:
  speaker: ernesto
  noteKo: 도움을 건네는 말과 감사에 답하는 말이에요. de nada 말고도 대답이 많아요.
  lines:
    - Permítame, yo le ayudo. | 이리 줘요. 내가 도와줄게요.
    - No hay de qué, con mucho gusto. | 고맙긴요. 기꺼이 해야죠.
    - Al contrario, gracias a usted. | 오히려 내가 고맙죠.
    - Para eso estamos los vecinos. | 이웃 좋다는 게 뭐겠어요.
dialogues:
  - titleKo: 오늘 운동은 이걸로 끝
    situationKo: 캐리어를 끌고 계단 앞에 선 미나에게 이웃이 다가와요.
    noteKo: ¿Le ayudo?는 "도와드릴까요?"예요. 현재형으로 물으면 제안이 돼요.
    icon: bag-suitcase
    cast: [mina, ernesto]
    lines:
      - ernesto | No hay elevador. ¿Le ayudo con la maleta? | 엘리베이터가 없어요. 캐리어 들어 줄까요?
      - mina | Sí, por favor. Voy al cuarto tres. | 네, 부탁드려요. 3호실로 가요.
      - ernesto | ¡Uf! ¿Qué hay aquí? ¿Un piano? | 어이쿠! 뭐가 들었어요? 피아노?
      - mina | Son mis libros de español. | 제 스페인어 책들이에요.
      - ernesto | El español pesa mucho. ¡Ya llegamos! | 스페인어가 참 무겁네요. 다 왔어요!
      - mina | Muchas gracias por [su ayuda]. | 도와주셔서 정말 감사합니다.
      - ernesto | De nada. Hoy ya no voy al gimnasio. | 뭘요. 오늘 헬스장은 안 가도 되겠네요.
    question: 캐리어에는 뭐가 들어 있을까요? | 스페인어 책 | libros de español
    fast:
      titleKo: 캐리어엔 뭐가 들었을까?
      changes:
        2: Sí, por favor. Voy al cuarto ocho. | 네, 부탁드려요. 8호실로 가요.
        4: Son mis diccionarios. | 제 사전들이에요.
      questions:
        - 미나의 캐리어에는 뭐가 들어 있을까요? | 사전 | mis diccionarios
        - 미나는 몇 호실로 갈까요? | 8호실 | cuarto ocho
  - titleKo: 그릇은 선물이 아니에요
    situationKo: 계단을 오르던 준호에게 카르멘이 그릇을 내밀어요.
    noteKo: para는 "~을 위한"이에요. "나를 위한"은 para mí라고 해요.
    icon: gift
    cast: [junho, carmen]
    lines:
      - carmen | ¡Junho! Esto es para usted. | 준호 씨! 이거 준호 씨 거예요.
      - junho | ¿Para mí? ¡Qué [amable]! ¿Qué es? | 저 주시는 거예요? 정말 친절하시네요! 뭐예요?
      - carmen | Mole. Es la receta de mi mamá. | 몰레예요. 우리 어머니 요리법이죠.
      - junho | ¡Qué [rico]! Muchas gracias por [el regalo]. | 맛있겠다! 선물 정말 감사합니다.
      - carmen | El mole es regalo. El plato, no. | 몰레는 선물이에요. 그릇은 아니고요.
      - junho | Ah, claro. Mañana se lo traigo. | 그럼요. 내일 가져다드릴게요.
      - carmen | Muy bien. Yo sé dónde vive, ¿eh? | 좋아요. 어디 사는지 내가 다 알아요, 알았죠?
    question: 카르멘은 누구의 요리법으로 만들었을까요? | 어머니 | de mi mamá
    fast:
      titleKo: 어떤 음식을 받았을까?
      changes:
        3: Flan. Es la receta de mi papá. | 푸딩이에요. 우리 아버지 요리법이죠.
        5: El flan es regalo. El plato, no. | 푸딩은 선물이에요. 그릇은 아니고요.
      questions:
        - 준호는 어떤 음식을 받았을까요? | 푸딩 | El flan
        - 카르멘은 누구의 요리법으로 만들었을까요? | 아버지 | de mi papá
  - titleKo: 계단에서 데굴데굴
    situationKo: 로사의 장바구니가 터지자 아래에 있던 미나가 나서요.
    noteKo: ¡Cuidado!는 "조심해요!"예요. 누구에게나 쓸 수 있어요.
    icon: basket
    cast: [mina, rosa]
    lines:
      - rosa | ¡Ay, mis naranjas! ¡Cuidado, señorita! | 아이고, 내 오렌지! 조심해요, 아가씨!
      - mina | Una, dos y tres. Aquí están, señora. | 하나, 둘, 셋. 여기 있어요, 아주머니.
      - rosa | ¡Qué [amable]! Son para mi puesto de jugos. | 친절하기도 해라! 우리 주스 가게에서 쓸 거예요.
      - mina | ¡Ah! Y hay una más en mi bolsa. | 어! 제 가방에도 하나 들어갔네요.
      - rosa | Esa se va con usted. ¡Gracias por todo! | 걔는 아가씨를 따라가려나 봐요. 여러모로 고마워요!
      - mina | De nada, que [le vaya bien]. | 별말씀을요. 살펴 가세요.
    question: 계단에서 뭐가 굴러떨어졌을까요? | 오렌지 | mis naranjas
    fast:
      titleKo: 뭐가 굴러떨어졌을까?
      changes:
        1: ¡Ay, mis cebollas! ¡Cuidado, señorita! | 아이고, 내 양파! 조심해요, 아가씨!
        3: ¡Qué [amable]! Son para mi puesto de tacos. | 친절하기도 해라! 우리 타코 가게에서 쓸 거예요.
      questions:
        - 계단에서 뭐가 굴러떨어졌을까요? | 양파 | mis cebollas
        - 로사는 무슨 가게를 할까요? | 타코 가게 | puesto de tacos
  - titleKo: 꼭대기까지 왔는데
    situationKo: 배달원 베토가 무거운 짐을 메고 준호의 문 앞까지 올라와요.
    noteKo: dos(2)는 한 음절, doce(12)는 두 음절이에요. 끝소리를 들어요.
    icon: stairs-up
    cast: [junho, beto]
    lines:
      - beto | ¡Uf! Aquí está su agua, joven. | 휴! 물 가져왔어요, 총각.
      - junho | Muchas gracias por [venir], pero no es para mí. | 와 주셔서 정말 감사한데, 제 게 아니에요.
      - beto | ¿No es el cuarto doce? | 여기 12호 아니에요?
      - junho | Sí, pero aquí dice dos. | 맞는데, 여기에는 2호라고 쓰여 있어요.
      - beto | ¿El dos? ¡Eso es en la entrada! | 2호? 거긴 입구잖아요!
      - junho | Permítame, yo le ayudo. | 이리 주세요. 제가 도와드릴게요.
      - beto | Gracias. Necesito lentes. | 고마워요. 안경을 맞춰야겠네.
    question: 베토가 메고 올라온 것은 뭘까요? | 물 | su agua
    fast:
      titleKo: 몇 호로 갈 배달일까?
      changes:
        1: ¡Uf! Aquí está su televisión, joven. | 휴! 텔레비전 가져왔어요, 총각.
        3: ¿No es el cuarto trece? | 여기 13호 아니에요?
        4: Sí, pero aquí dice tres. | 맞는데, 여기에는 3호라고 쓰여 있어요.
        5: ¿El tres? ¡Eso es en la entrada! | 3호? 거긴 입구잖아요!
      questions:
        - 원래 몇 호로 가야 하는 배달일까요? | 3호 | dice tres
        - 베토가 메고 올라온 것은 뭘까요? | 텔레비전 | su televisión
  - titleKo: 문이 안 열리는 이유
    situationKo: 정전된 계단에서 헤매는 미나를 또래 이웃이 도와줘요.
    noteKo: 멕시코에서 ¡Qué pena!는 주로 "아이, 민망해!"라는 뜻이에요.
    icon: flashlight
    cast: [mina, mateo]
    lines:
      - mina | ¡Ay, no hay luz! ¿Dónde están mis llaves? | 앗, 정전이네! 내 열쇠 어디 있지?
      - mateo | Te ayudo. Aquí están, en tu bolsa. | 도와줄게. 여기 있네, 네 가방에.
      - mina | ¡Qué [amable]! Me llamo [Mina]. | 정말 친절하다! 난 미나라고 해.
      - mateo | Yo, Mateo. ¿Dónde [vives]? | 난 마테오. 어디 살아?
      - mina | Aquí, en el cinco. Pero no abre. | 여기, 5호. 근데 안 열리네.
      - mateo | Es que este es el seis. Es mi casa. | 여긴 6호거든. 우리 집이야.
      - mina | ¡Qué [pena]! Hasta [luego], vecino. | 아이, 민망해! 또 봐, 이웃사촌.
    question: 미나는 몇 호에 살까요? | 5호 | en el cinco
    fast:
      titleKo: 미나는 몇 호에 살까?
      changes:
        2: Te ayudo. Aquí están, en tu mano. | 도와줄게. 여기 있네, 네 손에.
        5: Aquí, en el nueve. Pero no abre. | 여기, 9호. 근데 안 열리네.
      questions:
        - 미나는 몇 호에 살까요? | 9호 | en el nueve
        - 미나의 열쇠는 어디에 있었을까요? | 미나의 손 | en tu mano
mission:
  titleKo: 도움 받고 도움 주기
  goalKo: 짐을 들어 준 이웃에게 감사하고, 나도 작은 도움을 드려요.
  partner: ernesto
  partnerKo: 처음 뵙는 70대 이웃 어르신
  turns:
    - line: Buenas tardes. Soy Ernesto, su vecino. | 안녕하세요. 이웃에 사는 에르네스토예요.
      intentKo: 들은 인사와 같은 시간대의 인사로 안부를 여쭤요.
      reply: Buenas tardes, ¿cómo está? | 안녕하세요. 잘 지내세요?
      distractors:
        - Buenos días, ¿cómo está? | misheard_detail | 어르신은 오후 인사인 buenas tardes를 건넸어요.
        - Buenas tardes, ¿cómo estoy? | person | estoy는 "나"의 형태라서 내 안부를 묻는 말이 돼요.
    - line: Bien, gracias. ¿Le ayudo con esa maleta? | 잘 지내요. 그 캐리어 들어 줄까요?
      intentKo: 호의를 받아들이며 마음씨에 감탄해요.
      reply: Sí, por favor. ¡Qué amable! | 네, 부탁드려요. 정말 친절하시네요!
      distractors:
        - Sí, por favor. ¡Qué rico! | word_choice | qué rico는 맛있거나 기분 좋을 때 하는 말이고, 친절에는 amable를 써요.
        - Sí, de nada. ¡Qué amable! | word_choice | de nada는 감사에 답하는 말이라 도움을 받을 때는 맞지 않아요.
    - line: Yo vivo en el tres. ¿Usted va al dos? | 나는 3호에 살아요. 2호로 가요?
      intentKo: 내 방은 12호예요. 어르신이 맞게 아셨는지 듣고 답해요.
      reply: No, al doce. | 아니요, 12호요.
      distractors:
        - Sí, voy al dos. | misheard_detail | 어르신이 말한 dos는 2이고, 12는 doce예요.
        - No, a las doce. | question_type | a las doce는 "열두 시에"라서 방 번호가 아니라 시각을 답한 거예요.
    - line: ¡Uf, cuántas escaleras! Aquí está su maleta. | 휴, 계단이 많기도 하네! 캐리어 여기 있어요.
      intentKo: 애써 주신 어르신께 깍듯이 인사해요.
      reply: Muchas gracias por su ayuda. | 도와주셔서 정말 감사합니다.
      distractors:
        - Mil gracias por tu ayuda. | register | tu는 친한 사이에 쓰고, 처음 뵙는 어르신께는 su를 써요.
        - Mil gracias por mi ayuda. | person | mi ayuda는 "나의 도움"이라서 나 자신에게 감사하는 말이 돼요.
    - line: No hay de qué. Ay, ¿y mi celular? | 고맙긴요. 어, 내 휴대폰이 어디 갔지?
      intentKo: 어르신이 찾는 물건이 계단에 있어요. 주워서 건네요.
      reply: Aquí está su celular. | 휴대폰 여기 있어요.
      distractors:
        - Aquí está su pasaporte. | misheard_detail | 어르신이 찾는 것은 여권이 아니라 celular(휴대폰)예요.
        - Aquí está nuestro celular. | person | nuestro는 "우리의"이고, 어르신의 물건에는 su를 붙여요.
    - line: ¡Muchas gracias! Bueno, me voy al mercado. | 정말 고마워요! 그럼 난 시장에 가 볼게요.
      intentKo: 감사에 답하고, 떠나는 어르신을 배웅해요.
      reply: De nada, que le vaya bien. | 별말씀을요. 살펴 가세요.
      distractors:
        - De nada, que te vaya bien. | register | te는 tú에게 쓰는 말이라서 어르신께는 le를 써요.
        - De nada, que me vaya bien. | person | me를 쓰면 상대가 아니라 내 일이 잘되길 비는 말이 돼요.
  registerNote:
    noteKo: 상대의 것을 가리킬 때 친구에게는 tu, usted에게는 su를 써요. "너의"라는 뜻의 tu에는 강세 부호가 없어요.
    casual: Muchas gracias por tu ayuda. | 도와줘서 정말 고마워.
    polite: Muchas gracias por su ayuda. | 도와주셔서 정말 감사합니다.
