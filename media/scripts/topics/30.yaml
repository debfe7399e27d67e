id: 30
nameKo: 작별
register: casual
scene: farewell-evening
sceneKo: 친구들과 보내는 마지막 저녁
summaryKo: 고마움을 전하고 다시 만날 약속을 해요.
lessonSkillsKo:
  learn: 마지막 저녁 인사
  substitute: 연락처 주고받기
  listen: 배웅하는 말 듣기
expressions:
  - es: Me la pasé [muy bien].
    ko: 정말 즐거웠어요.
    pattern: Me la pasé + 어땠는지
    register: neutral
    noteKo: 모임이나 여행을 마치며 하는 말이에요. la는 따로 뜻이 없으니 통째로 익히세요.
    patternNoteKo: 뒤에는 bueno가 아니라 bien을 써요. 말하는 사람의 성별과는 상관없어요.
    keywords: [재미있었어요, 재밌었어요]
    substitutions:
      - Me la pasé [increíble]. | 믿기지 않을 만큼 좋게 | 꿈처럼 즐거웠어요.
      - Me la pasé [padrísimo]. | 끝내주게 | 끝내주게 재미있었어요.
      - Me la pasé [de maravilla]. | 더할 나위 없이 | 더할 나위 없이 좋았어요.
    recallPrompt: lucia | ¿Cómo te la pasaste en México? | 멕시코에서 지내 보니 어땠어?
  - es: Pásame [tu número].
    ko: 네 번호 좀 알려 줘.
    pattern: Pásame + 받고 싶은 것
    register: casual
    noteKo: 연락처나 사진을 보내 달라고 할 때도, 식탁에서 뭘 건네 달라고 할 때도 써요.
    patternNoteKo: 강세는 맨 앞 pá에 있어요. por favor를 붙이면 더 부드러워요.
    otherRegister: Páseme su número. | 번호 좀 알려 주세요.
    keywords: [연락처, 전화번호, 왓츠앱]
    substitutions:
      - Pásame [las fotos]. | 사진들 | 사진 좀 보내 줘.
      - Pásame [tu correo]. | 네 이메일 주소 | 네 이메일 주소 좀 알려 줘.
      - Pásame [la receta]. | 요리법 | 요리법 좀 알려 줘.
    recallPrompt: diego | Llámame cuando quieras. | 언제든 전화해.
  - es: Te voy a [extrañar].
    ko: 네가 보고 싶을 거야.
    pattern: Te voy a + 동사 원형
    register: casual
    noteKo: 멕시코에서는 ‘그리워하다’를 extrañar라고 해요. 친구와 가족에게도 흔히 써요.
    patternNoteKo: voy a 뒤에 동사 원형을 붙여 앞으로의 일을 말해요. te는 맨 앞에 둬요.
    otherRegister: La voy a extrañar. | 아주머니가 보고 싶을 거예요.
    keywords: [그리울 거야, 보고 싶어, adiós]
    substitutions:
      - Te voy a [escribir]. | 메시지를 쓰다 | 너한테 메시지 보낼게.
      - Te voy a [llamar]. | 전화하다 | 너한테 전화할게.
      - Te voy a [visitar]. | 찾아가다 | 너 보러 갈게.
    recallPrompt: sofia | Ya te vas. Dame un abrazo. | 이제 가는구나. 한번 안아 보자.
localReplies:
  speaker: lucia
  noteKo: Aquí tienes tu casa는 언제든 다시 오라는 뜻의 멕시코식 작별 인사예요.
  lines:
    - Ya sabes, aquí tienes tu casa. | 알지? 여기가 네 집이야.
    - ¿Y cuándo regresas a México? | 멕시코엔 언제 다시 와?
    - Cuídate mucho y buen viaje. | 몸조심하고 잘 가.
    - Salúdame a toda tu familia. | 가족들한테 안부 전해 줘.
dialogues:
  - titleKo: 제일 먼저 온 손님
    situationKo: 송별회 장소에 온 미나가 뜻밖의 얼굴을 봐요.
    noteKo: desde는 언제부터인지를 말해요. 바로 뒤의 시각을 들어 보세요.
    icon: clock-check-outline
    cast: [mina, mateo]
    lines:
      - mina | ¿Mateo? ¡Llegaste antes que yo! | 마테오? 나보다 먼저 왔네!
      - mateo | Estoy aquí desde las cinco. Lo prometí. | 다섯 시부터 와 있었어. 약속했잖아.
      - mina | Me la pasé [muy bien], hasta esperándote. | 정말 즐거웠어. 널 기다린 시간까지도.
      - mateo | Ten, treinta cartas de mis alumnos. | 받아, 우리 반 애들이 쓴 편지 서른 통이야.
      - mina | Aquí hay una más, con letra muy fea. | 한 통 더 있는데? 글씨가 엉망이야.
      - mateo | Esa es mía. Léela en el avión. | 그건 내 거야. 비행기에서 읽어.
    question: 마테오는 몇 시부터 와 있었을까요? | 5시 | desde las cinco
    fast:
      titleKo: 몇 시부터 와 있었을까?
      changes:
        2: Estoy aquí desde las tres. Lo prometí. | 세 시부터 와 있었어. 약속했잖아.
        6: Esa es mía. Léela en tu casa. | 그건 내 거야. 집에 가서 읽어.
      questions:
        - 마테오는 몇 시부터 와 있었을까요? | 3시 | desde las tres
        - 마테오는 자기 편지를 어디서 읽으라고 했을까요? | 미나의 집 | en tu casa
  - titleKo: 이번엔 내가 도울 차례
    situationKo: 한국 유학을 앞둔 소피아가 준호의 연락처를 받아요.
    noteKo: 멕시코에서는 전화번호를 흔히 두 자리씩 끊어 읽어요.
    icon: card-account-phone
    cast: [junho, sofia]
    lines:
      - sofia | Antes de irte, pásame [tu número]. | 가기 전에 네 번호 좀 알려 줘.
      - junho | Es este. Termina en sesenta. | 이거야. 육십으로 끝나는 거.
      - sofia | ¿Y si en Corea no entiendo nada? | 한국에서 하나도 못 알아들으면 어떡하지?
      - junho | Así llegué yo, y mira cuántos amigos. | 나도 그렇게 왔는데, 이 친구들 좀 봐.
      - sofia | Entonces te visito en mayo. | 그럼 오월에 너 보러 갈게.
      - junho | Te espero en Busan. ¡Lleva tortillas! | 부산에서 기다릴게. 토르티야 챙겨 와!
    question: 준호의 번호는 어떤 숫자로 끝날까요? | 60 | sesenta
    fast:
      titleKo: 번호 끝자리는 뭘까?
      changes:
        2: Es este. Termina en setenta. | 이거야. 칠십으로 끝나는 거.
        5: Entonces te visito en abril. | 그럼 사월에 너 보러 갈게.
      questions:
        - 준호의 번호는 어떤 숫자로 끝날까요? | 70 | setenta
        - 소피아는 몇 월에 준호를 보러 갈까요? | 4월 | en abril
  - titleKo: 마침내 굴러간 소리
    situationKo: 루시아가 공원에서 그린 미나의 초상화를 건네요.
    noteKo: Te salió는 안 되던 게 드디어 됐을 때 해 주는 말이에요.
    icon: image-frame
    cast: [mina, lucia]
    lines:
      - lucia | Terminé tu dibujo. Me tomó dos semanas. | 네 초상화 다 그렸어. 2주 걸렸어.
      - mina | ¡Soy yo, comiendo un churro! | 나잖아, 추로 먹고 있는!
      - lucia | ¡Mina! ¡Te salió la erre! | 미나! 방금 rr 발음 됐어!
      - mina | ¿Justo hoy? Ay, te voy a [extrañar]. | 하필 오늘? 아, 네가 보고 싶을 거야.
      - lucia | No por mucho. Ya tengo boleto para diciembre. | 잠깐만 참아. 나 십이월 비행기표 샀어.
      - mina | Allá tienes tu casa, hermana. | 거기가 네 집이야, 내 동생.
    question: 루시아는 몇 월에 한국에 갈까요? | 12월 | diciembre
    fast:
      titleKo: 둘은 언제 다시 만날까?
      changes:
        1: Terminé tu dibujo. Me tomó un mes. | 네 초상화 다 그렸어. 한 달 걸렸어.
        5: No por mucho. Ya tengo boleto para octubre. | 잠깐만 참아. 나 시월 비행기표 샀어.
      questions:
        - 루시아는 몇 월에 한국에 갈까요? | 10월 | octubre
        - 루시아가 그림을 끝내는 데 얼마나 걸렸을까요? | 한 달 | un mes
  - titleKo: 너무 일찍 한 작별 인사
    situationKo: 준호가 디에고와 눈물의 인사를 나누는데 알림이 울려요.
    noteKo: vuelo는 항공편이에요. cambiaron이 들리면 바뀐 일정을 확인하세요.
    icon: airplane-clock
    cast: [junho, diego]
    lines:
      - junho | Me la pasé [increíble]. ¡Adiós, hermano! | 꿈처럼 즐거웠어. 잘 있어, 형제여!
      - diego | No llores. Toma, café de mi pueblo. | 울지 마. 받아, 우리 고향 커피야.
      - junho | Espera. ¡Cambiaron mi vuelo al domingo! | 잠깐. 내 비행기가 일요일로 바뀌었대!
      - diego | ¿Entonces lloramos para nada? | 그럼 우리 괜히 운 거야?
      - junho | Fue un ensayo. ¿Te devuelvo el regalo? | 예행연습이었지. 선물 돌려줄까?
      - diego | No, pero me debes otro abrazo. | 아니, 대신 그날 또 안아 줘야 해.
    question: 준호의 비행기는 무슨 요일로 바뀌었을까요? | 일요일 | al domingo
    fast:
      titleKo: 비행기는 언제로 바뀔까?
      changes:
        2: No llores. Toma, mole de mi pueblo. | 울지 마. 받아, 우리 고향 몰레야.
        3: Espera. ¡Cambiaron mi vuelo al lunes! | 잠깐. 내 비행기가 월요일로 바뀌었대!
      questions:
        - 준호의 비행기는 무슨 요일로 바뀌었을까요? | 월요일 | al lunes
        - 디에고가 준 작별 선물은 뭘까요? | 몰레 | mole
  - titleKo: 돌려주지 못한 우산
    situationKo: 첫날 아침을 차려 준 카르멘 아주머니와 마지막 인사를 해요.
    noteKo: 어른이 정을 담아 tú로 불러도, 젊은 쪽은 usted를 계속 쓰곤 해요.
    icon: umbrella-closed
    cast: [mina, carmen]
    lines:
      - carmen | Ven, mija. Pásame [tu dirección]. | 이리 와, 우리 딸. 네 주소 좀 알려 주렴.
      - mina | ¿Qué me va a mandar? | 뭘 보내 주시려고요?
      - carmen | Chocolate, en Navidad. | 초콜릿. 크리스마스에.
      - mina | Muchas gracias por [todo]. ¡Ay, su paraguas! | 그동안 정말 감사했어요. 아, 아주머니 우산이요!
      - carmen | Llévatelo. Pero es prestado, ¿eh? | 가져가렴. 대신 빌려주는 거다?
      - mina | Entonces tengo que [regresar]. | 그럼 꼭 다시 와야겠네요.
      - carmen | Ya me entiendes todo. Hasta [pronto]. | 이제 내 말을 다 알아듣는구나. 곧 또 보자.
    question: 카르멘은 선물을 언제 보낼까요? | 크리스마스 | en Navidad
    fast:
      titleKo: 한국으로 뭘 보내 줄까?
      changes:
        3: Un suéter, en enero. | 스웨터. 일월에.
      questions:
        - 카르멘은 미나에게 뭘 보내 줄까요? | 스웨터 | Un suéter
        - 카르멘은 선물을 언제 보낼까요? | 1월 | en enero
mission:
  titleKo: 다시 만날 약속 하기
  goalKo: 친구와 연락처를 나누고 마지막 인사를 해요.
  partner: sofia
  partnerKo: 그동안 함께 지낸 20대 룸메이트
  turns:
    - line: Es tu última noche. ¿Cómo te la pasaste? | 마지막 밤이네. 그동안 어땠어?
      intentKo: 그동안 아주 좋은 시간을 보냈다고 해요.
      reply: Me la pasé muy bien. | 정말 즐거웠어.
      distractors:
        - Me la pasé muy mal. | word_choice | mal은 힘들었다는 뜻이 되니 즐거웠다면 bien이에요.
        - Te la pasaste bien. | person | te la pasaste는 네가 즐거웠다는 뜻이라서 내 얘기는 me la pasé예요.
    - line: ¡Qué bueno! Oye, cambié de celular y tengo otro número. | 다행이다! 참, 나 휴대폰 바꿔서 번호가 달라졌어.
      intentKo: 친구의 새 연락처를 달라고 해요.
      reply: Pásame tu número. | 네 번호 좀 알려 줘.
      distractors:
        - Páseme usted su número. | register | 함께 지낸 친구에게는 páseme와 su 대신 pásame와 tu를 써요.
        - Pásame tu apellido. | word_choice | apellido는 성씨이고, 전화번호는 número예요.
    - line: Te mandé un mensaje. Mi número termina en trece. | 메시지 보냈어. 내 번호는 십삼으로 끝나.
      intentKo: 들은 끝자리를 확인하며 받았다고 해요.
      reply: ¿En trece? Ya lo tengo. | 십삼으로? 받았어.
      distractors:
        - ¿En doce? Ya lo tengo. | misheard_detail | doce는 12이고, 친구는 13인 trece라고 했어요.
        - ¿En treinta? Ya lo tengo. | misheard_detail | treinta는 30이고, 친구는 13인 trece라고 했어요.
    - line: Mañana te acompaño. Tu vuelo es a las doce, ¿verdad? | 내일 배웅 갈게. 비행기 열두 시 맞지?
      intentKo: 내 비행기는 오후 2시예요. 친구가 제대로 알고 있는지 듣고 답해요.
      reply: No, es a las dos de la tarde. | 아니, 오후 두 시야.
      distractors:
        - Sí, es a las dos de la tarde. | misheard_detail | 친구는 dos가 아니라 12시인 doce라고 했으니 No로 바로잡아야 해요.
        - No, es en la terminal dos. | question_type | 친구는 시각을 확인했는데 터미널 번호를 답했어요.
    - line: Ah, bueno. La casa va a estar muy sola sin ti. | 아, 그렇구나. 네가 없으면 집이 너무 허전할 거야.
      intentKo: 친구가 많이 그리울 거라고 마음을 전해요.
      reply: Te voy a extrañar mucho. | 네가 많이 보고 싶을 거야.
      distractors:
        - La voy a extrañar mucho a usted. | register | la와 usted는 어른께 쓰는 말이라서 룸메이트에게는 te를 써요.
        - Me voy a extrañar muchísimo. | person | me라고 하면 내가 나를 그리워한다는 말이 돼요.
    - line: Y yo a ti. ¡Pero en marzo llego a Seúl! | 나도. 그래도 삼월엔 내가 서울에 가잖아!
      intentKo: 친구가 온다는 때에 다시 보자고 인사해요.
      reply: ¡Nos vemos en marzo! | 삼월에 만나!
      distractors:
        - ¡Nos vemos en mayo! | misheard_detail | mayo는 5월이고, 친구는 3월인 marzo에 와요.
        - ¡Nos vemos el martes! | misheard_detail | martes는 화요일이고, 친구가 말한 marzo는 3월이에요.
  registerNote:
    noteKo: 부탁하는 말은 모음 하나로 갈려요. pasar 같은 -ar 동사는 친구에게 pásame, 어른께 páseme예요. 뒤의 tu도 su로 함께 바꿔요.
    casual: Pásame tu dirección. | 네 주소 좀 알려 줘.
    polite: Páseme su dirección. | 주소 좀 알려 주세요.
