id: 26
nameKo: 날씨
register: casual
scene: doorway-storm
sceneKo: 소나기 오기 전의 문 앞
summaryKo: 날씨로 말문을 열고 비에 대비해요.
lessonSkillsKo:
  learn: 더위와 소나기
  substitute: 날씨와 챙길 것
  listen: 날씨 잡담 듣기
expressions:
  - es: Hace mucho [calor].
    ko: 날이 너무 더워요.
    pattern: Hace mucho + 날씨 명사
    register: neutral
    noteKo: 날씨가 더우면 Hace calor, 내 몸이 더우면 Tengo calor라고 해요.
    patternNoteKo: calor, frío, sol은 명사라서 muy가 아니라 mucho를 써요.
    keywords: [덥다, 춥다, 기온]
    substitutions:
      - Hace mucho [frío]. | 추위 | 날이 너무 추워요.
      - Hace mucho [viento]. | 바람 | 바람이 많이 불어요.
      - Hace mucho [sol]. | 햇볕 | 햇볕이 아주 강해요.
    recallPrompt: diego | ¡Estamos a treinta grados! | 지금 30도야!
  - es: Parece que [va a llover].
    ko: 비가 올 것 같아요.
    pattern: Parece que + 문장
    register: neutral
    noteKo: 보이는 걸로 짐작할 때 써요. 멕시코시티는 6월부터 9월까지 오후 소나기가 잦아요.
    patternNoteKo: que 뒤에 문장을 붙여요. va a와 동사 원형은 곧 일어날 일이에요.
    keywords: [소나기, 일기 예보]
    substitutions:
      - Parece que [va a hacer frío]. | 추워질 것이다 | 추워질 것 같아요.
      - Parece que [ya no llueve]. | 이제 비가 안 온다 | 이제 비가 안 오는 것 같아요.
      - Parece que [va a salir el sol]. | 해가 날 것이다 | 해가 날 것 같아요.
    recallPrompt: lucia | ¡Mira esas nubes tan negras! | 저 시커먼 구름 좀 봐!
  - es: ¿Traes [paraguas]?
    ko: 우산 갖고 왔어?
    pattern: ¿Traes + 물건?
    register: casual
    noteKo: 멕시코에서는 지금 몸에 지니고 있는지를 traer로 물어요. 있으면 Sí traigo예요.
    patternNoteKo: 있는지 없는지만 물을 때는 un, una 없이 물건 이름만 말해요.
    otherRegister: ¿Trae paraguas? | 우산 갖고 오셨어요?
    keywords: [챙기다]
    substitutions:
      - ¿Traes [chamarra]? | 점퍼 | 점퍼 갖고 왔어?
      - ¿Traes [bloqueador]? | 선크림 | 선크림 갖고 왔어?
      - ¿Traes [lentes de sol]? | 선글라스 | 선글라스 갖고 왔어?
    recallPrompt: sofia | ¡Ay, ya empezó a llover! | 앗, 비 오기 시작했다!
localReplies:
  speaker: sofia
  noteKo: aguacero는 쏟아붓는 소나기예요. 비가 그치는 건 흔히 se quita라고 해요.
  lines:
    - Ahí viene el aguacero. | 소나기가 몰려온다.
    - Espérate, al rato se quita. | 기다려 봐, 좀 있으면 그쳐.
    - Llévate un suéter por si acaso. | 혹시 모르니까 스웨터 챙겨 가.
    - ¡Métete, que te vas a mojar! | 들어와, 그러다 젖겠다!
dialogues:
  - titleKo: 이 더위에 웬 점퍼
    situationKo: 후텁지근한 오후, 소피아가 미나에게 점퍼를 내밀어요.
    noteKo: 멕시코시티는 고도가 높아서 낮에 더워도 밤에는 쌀쌀해요.
    icon: thermometer
    cast: [mina, sofia]
    lines:
      - sofia | Espera, Mina, llévate la chamarra. | 잠깐, 미나, 점퍼 챙겨 가.
      - mina | ¿Para qué? Hace mucho [calor]. | 뭐 하러? 날이 너무 더운데.
      - sofia | En la noche baja a diez grados. | 밤에는 10도까지 떨어져.
      - mina | ¿Verano e invierno el mismo día? | 하루에 여름과 겨울이 다 있다고?
      - sofia | Y a las cinco, lluvia. Así es aquí. | 다섯 시에는 비도 오고. 여긴 원래 그래.
      - mina | Mejor salgo con toda la maleta. | 차라리 여행 가방을 통째로 들고 나갈래.
    question: 밤에는 몇 도까지 떨어질까요? | 10도 | diez grados
    fast:
      titleKo: 밤에는 몇 도일까?
      changes:
        3: En la noche baja a ocho grados. | 밤에는 8도까지 떨어져.
        5: Y a las cuatro, lluvia. Así es aquí. | 네 시에는 비도 오고. 여긴 원래 그래.
      questions:
        - 밤에는 기온이 몇 도까지 떨어질까요? | 8도 | ocho grados
        - 소피아는 몇 시에 비가 온다고 했을까요? | 4시 | a las cuatro
  - titleKo: 하필 오늘 한 빨래
    situationKo: 춤추러 가는 날, 준호가 디에고와 하늘을 올려다봐요.
    noteKo: azotea는 옥상이에요. 멕시코에서는 흔히 여기에 빨래를 널어요.
    icon: weather-cloudy-alert
    cast: [junho, diego]
    lines:
      - diego | Uy, parece que [va a llover]. | 어, 비가 올 것 같은데.
      - junho | No importa. Hoy bailo con Lucía. | 상관없어. 오늘 루시아랑 춤추거든.
      - diego | ¿Y qué te vas a poner? | 뭐 입고 갈 건데?
      - junho | Mi camisa blanca. La lavé hoy. | 흰 셔츠. 오늘 빨아 놨어.
      - diego | ¿La que está en la azotea? | 옥상에 널어 둔 그거?
      - junho | ¡Mi camisa! ¡Déjame pasar! | 내 셔츠! 좀 비켜 봐!
      - diego | ¡Ahora sí mueves los pies! | 이제야 발이 좀 움직이네!
    question: 준호가 입을 셔츠는 무슨 색일까요? | 흰색 | camisa blanca
    fast:
      titleKo: 셔츠는 어디에 있을까?
      changes:
        4: Mi camisa azul. La lavé hoy. | 파란 셔츠. 오늘 빨아 놨어.
        5: ¿La que está en el patio? | 마당에 널어 둔 그거?
      questions:
        - 준호의 셔츠는 어디에 널려 있을까요? | 마당 | en el patio
        - 준호가 입을 셔츠는 무슨 색일까요? | 파란색 | camisa azul
  - titleKo: 우산은 하나뿐
    situationKo: 빗방울이 떨어지는데 루시아는 그림을 안고 있어요.
    noteKo: 지금 갖고 있냐는 ¿Traes?에는 traigo로 답해요.
    icon: umbrella
    cast: [mina, lucia]
    lines:
      - lucia | ¡Mis dibujos! ¿Traes [paraguas]? | 내 그림! 우산 갖고 왔어?
      - mina | Traigo uno, pero es muy chiquito. | 하나 있는데 아주 작아.
      - lucia | Y el metro está a tres cuadras. | 지하철역까지 세 블록인데.
      - mina | Entonces es para tus dibujos. | 그럼 우산은 그림한테 양보하자.
      - lucia | ¿Y nosotras? Nos vamos a mojar. | 그럼 우리는? 다 젖을 텐데.
      - mina | No somos de papel. ¡A correr! | 우린 종이가 아니잖아. 뛰자!
    question: 지하철역까지 몇 블록일까요? | 3블록 | tres cuadras
    fast:
      titleKo: 어디까지 뛰어야 할까?
      changes:
        3: Y mi carro está a cinco cuadras. | 내 차까지 다섯 블록인데.
      questions:
        - 미나와 루시아는 어디까지 뛰어야 할까요? | 루시아의 차 | mi carro
        - 미나와 루시아는 몇 블록을 뛰어야 할까요? | 5블록 | cinco cuadras
  - titleKo: 하늘에서 떨어진 얼음
    situationKo: 준호와 마테오가 더위를 식히러 나서려던 참이에요.
    noteKo: granizo는 우박이에요. 멕시코시티에서는 여름 소나기에 섞여 내려요.
    icon: weather-hail
    cast: [junho, mateo]
    lines:
      - junho | Hace mucho [calor]. ¡Vamos a la alberca! | 너무 덥다. 수영장 가자!
      - mateo | Espérate. ¿Oyes eso? Es granizo. | 잠깐. 저 소리 들려? 우박이야.
      - junho | ¿Llueve hielo? ¿Con este calor? | 얼음이 내린다고? 이 더위에?
      - mateo | Sí, pero se quita en veinte minutos. | 응, 그래도 20분이면 그쳐.
      - junho | Yo solo quería algo frío. | 난 시원한 걸 바랐을 뿐인데.
      - mateo | Pues el cielo te escuchó. | 하늘이 소원을 들어줬네.
    question: 우박은 얼마 뒤에 그칠까요? | 20분 | veinte minutos
    fast:
      titleKo: 어디에 가려고 했을까?
      changes:
        1: Hace mucho [calor]. ¡Vamos al parque! | 너무 덥다. 공원 가자!
        4: Sí, pero se quita en quince minutos. | 응, 그래도 15분이면 그쳐.
      questions:
        - 준호는 어디에 가자고 했을까요? | 공원 | al parque
        - 우박은 얼마 뒤에 그칠까요? | 15분 | quince minutos
  - titleKo: 앱보다 정확한 예보
    situationKo: 빈손으로 나가는 미나를 카르멘 아주머니가 불러 세워요.
    noteKo: Le presto는 빌려드린다는 말이에요. 친구에게는 Te presto예요.
    icon: cellphone-check
    cast: [mina, carmen]
    lines:
      - carmen | ¿Sale así, mija? Parece que [va a llover]. | 그러고 나가요? 비가 올 것 같은데.
      - mina | Mi celular dice que no. | 제 휴대폰은 안 온다는데요.
      - carmen | Me duele [la rodilla], y ella sí sabe. | 내 무릎이 쑤셔요. 날씨는 얘가 더 잘 알죠.
      - mina | ¡Ay, ya empezó! ¡Qué [increíble]! | 앗, 벌써 내려요! 정말 용하네요!
      - carmen | Le presto mi paraguas amarillo. | 내 노란 우산 빌려줄게요.
      - mina | Gracias. Mañana se lo devuelvo. | 감사해요. 내일 돌려드릴게요.
    question: 카르멘은 어디가 아프면 비를 예감할까요? | 무릎 | la rodilla
    fast:
      titleKo: 어디가 쑤신다고 했을까?
      changes:
        3: Me duele [la espalda], y ella sí sabe. | 내 등이 쑤셔요. 날씨는 얘가 더 잘 알죠.
        6: Gracias. El lunes se lo devuelvo. | 감사해요. 월요일에 돌려드릴게요.
      questions:
        - 카르멘은 어디가 쑤신다고 했을까요? | 등 | la espalda
        - 미나는 우산을 언제 돌려준다고 했을까요? | 월요일 | El lunes
mission:
  titleKo: 소나기 피해 외출하기
  goalKo: 변덕스러운 날씨에 맞춰 친구와 계획을 바꿔요.
  partner: sofia
  partnerKo: 같이 사는 20대 룸메이트
  turns:
    - line: Tú ya saliste hoy. ¿Cómo está el clima? | 넌 오늘 나갔다 왔지. 날씨 어때?
      intentKo: 땀이 줄줄 나는 날씨라고 알려 줘요.
      reply: Hace mucho calor. | 날이 너무 더워.
      distractors:
        - Hace mucho frío. | word_choice | frío는 추위이고, 더위는 calor예요.
        - Hace muy calor. | korean_transfer | 한국어의 덥다와 달리 calor는 명사라서 muy가 아니라 mucho를 써요.
    - line: Pues vamos al parque. Ay, mira esas nubes. | 그럼 공원 가자. 어, 저 구름 좀 봐.
      intentKo: 곧 한바탕 쏟아지겠다고 짐작해요.
      reply: Parece que va a llover. | 비가 올 것 같아.
      distractors:
        - Parece que va a llevar. | word_choice | llevar는 가져가다이고, 비가 오다는 llover예요.
        - Parece que vas a llover. | person | 날씨에는 주어가 없어서 너를 가리키는 vas가 아니라 va를 써요.
    - line: Sí, y yo no me quiero mojar. | 그러게, 난 젖기 싫은데.
      intentKo: 룸메이트가 비를 막을 물건을 챙겼는지 물어요.
      reply: ¿Traes paraguas? | 우산 갖고 왔어?
      distractors:
        - ¿Trae usted paraguas? | register | 같이 사는 또래 친구에게는 trae usted 대신 traes를 써요.
        - ¿Traes bloqueador? | word_choice | bloqueador는 선크림이고, 우산은 paraguas예요.
    - line: No, lo dejé en la escuela. ¿Tú no traes? | 아니, 학교에 두고 왔어. 너도 없어?
      intentKo: 나도 우산이 없다고 답해요.
      reply: No, yo tampoco traigo. | 응, 나도 없어.
      distractors:
        - No, yo también traigo. | korean_transfer | 한국어로는 똑같이 ‘나도’지만, 없을 때는 también이 아니라 tampoco예요.
        - No, tú tampoco traes. | person | tú traes는 친구 얘기라서 내 얘기는 yo traigo로 해요.
    - line: En la farmacia venden. Cuestan setenta pesos. | 약국에서 팔아. 70페소야.
      intentKo: 들은 값을 확인하고 내가 하나 사겠다고 해요.
      reply: ¿Setenta? Yo compro uno. | 칠십? 내가 하나 살게.
      distractors:
        - ¿Sesenta pesos? Yo compro uno. | misheard_detail | sesenta는 60이고, 친구는 70인 setenta라고 했어요.
        - ¿Setecientos? Yo compro uno. | misheard_detail | setecientos는 700이고, 친구는 70인 setenta라고 했어요.
    - line: Va. Pero el parque, otro día. Hoy mejor el museo, ¿no? | 좋아. 근데 공원은 다음에 가고, 오늘은 박물관이 낫겠지?
      intentKo: 친구가 새로 제안한 곳에 가자고 맞장구쳐요.
      reply: Sí, mejor vamos al museo. | 그래, 박물관에 가는 게 낫겠다.
      distractors:
        - Sí, vamos al parque. | misheard_detail | 공원은 otro día, 다음에 가자고 했어요.
        - Sí, mejor vamos al cine. | misheard_detail | 친구가 제안한 곳은 영화관(cine)이 아니라 museo예요.
  registerNote:
    noteKo: ‘너와 함께’는 con tú가 아니라 contigo라는 한 단어예요. usted는 모양이 바뀌지 않아 con usted이고, ‘나와 함께’는 conmigo예요.
    casual: ¿Puedo ir contigo? | 너랑 같이 가도 돼?
    polite: ¿Puedo ir con usted? | 같이 가도 될까요?
