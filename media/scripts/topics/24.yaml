id: 24
nameKo: 취미
register: casual
scene: chapultepec
sceneKo: 일요일의 차풀테펙 공원
summaryKo: 주말에 하는 일과 좋아하는 걸 나눠요.
lessonSkillsKo:
  learn: 주말 이야기
  substitute: 내 취미 말하기
  listen: 친구의 취미 듣기
expressions:
  - es: ¿Qué haces [los fines de semana]?
    ko: 주말에는 보통 뭐 해?
    pattern: ¿Qué haces + 때?
    register: casual
    noteKo: 취미가 뭐냐고 직접 묻기보다 이렇게 묻는 게 자연스러워요. 주말은 줄여서 el fin이에요.
    patternNoteKo: 요일 앞에 los를 붙이면 ‘그 요일마다’라는 뜻이에요.
    otherRegister: ¿Qué hace los fines de semana? | 주말에는 보통 뭐 하세요?
    keywords: [취미, 여가]
    substitutions:
      - ¿Qué haces [los domingos]? | 일요일마다 | 일요일에는 보통 뭐 해?
      - ¿Qué haces [en tu tiempo libre]? | 여가 시간에 | 시간 날 때 뭐 해?
      - ¿Qué haces [después del trabajo]? | 퇴근 후에 | 퇴근하고 뭐 해?
    recallPrompt: lucia | Trabajo de lunes a viernes. | 난 월요일부터 금요일까지 일해.
  - es: Me encanta [ver series].
    ko: 드라마 보는 걸 정말 좋아해요.
    pattern: Me encanta + 동사 원형·명사
    register: neutral
    noteKo: me gusta보다 훨씬 센 말이에요. 이미 아주 좋다는 뜻이라 mucho는 붙이지 않아요.
    patternNoteKo: 동사 원형이나 단수 명사에는 encanta, 복수 명사에는 encantan이에요.
    keywords: [취미]
    substitutions:
      - Me encanta [viajar]. | 여행하다 | 여행을 정말 좋아해요.
      - Me encanta [tomar fotos]. | 사진을 찍다 | 사진 찍는 걸 정말 좋아해요.
      - Me encanta [la música]. | 음악 | 음악을 정말 좋아해요.
    recallPrompt: sofia | ¿Qué te gusta ver en la tele? | 텔레비전으로 뭐 보는 거 좋아해?
  - es: ¿Sabes [bailar]?
    ko: 춤출 줄 알아?
    pattern: ¿Sabes + 동사 원형?
    register: casual
    noteKo: 배워서 할 줄 아는지 물어요. puedes는 지금 그럴 형편이 되는지 묻는 말이에요.
    patternNoteKo: sabes 뒤에 동사 원형을 바로 붙여요. 못하면 No sé라고 답해요.
    otherRegister: ¿Sabe bailar? | 춤출 줄 아세요?
    keywords: [댄스, 할 줄 알아요]
    substitutions:
      - ¿Sabes [nadar]? | 수영하다 | 수영할 줄 알아?
      - ¿Sabes [andar en bici]? | 자전거를 타다 | 자전거 탈 줄 알아?
      - ¿Sabes [tocar la guitarra]? | 기타를 치다 | 기타 칠 줄 알아?
    recallPrompt: diego | ¡Mira, están bailando salsa! | 봐, 사람들이 살사를 추고 있어!
localReplies:
  speaker: diego
  noteKo: ¿Te late?는 마음이 당기느냐는 멕시코 입말이에요. 좋으면 Me late라고 답해요.
  lines:
    - ¿Y a ti qué te gusta hacer? | 그럼 넌 뭐 하는 거 좋아해?
    - Los domingos salgo a correr. | 난 일요일마다 달리러 나가.
    - Casi siempre me quedo en casa. | 난 거의 항상 집에 있어.
    - ¿Te late si rentamos unas bicis? | 자전거 빌리는 거 어때?
dialogues:
  - titleKo: 루시아의 스케치북
    situationKo: 미나가 공원에 앉아 있는 루시아를 만나요.
    noteKo: No te muevas는 움직이지 말라는 말이에요. 사진 찍을 때도 써요.
    icon: draw
    cast: [mina, lucia]
    lines:
      - mina | Lucía, ¿qué haces [los fines de semana]? | 루시아, 주말에는 보통 뭐 해?
      - lucia | Vengo aquí temprano a dibujar patos. | 아침 일찍 여기 와서 오리를 그려.
      - mina | ¿Y nunca dibujas personas? | 사람은 안 그려?
      - lucia | Solo a mi familia. Oye, no te muevas. | 우리 가족만 그려. 잠깐, 움직이지 마.
      - mina | ¿Me vas a dibujar a mí? | 나를 그리려고?
      - lucia | Claro, hermana. Dame diez minutos. | 당연하지, 언니. 10분만 줘.
    question: 미나를 그리는 데 얼마나 걸릴까요? | 10분 | diez minutos
    fast:
      titleKo: 루시아는 뭘 그릴까?
      changes:
        2: Vengo aquí temprano a dibujar perros. | 아침 일찍 여기 와서 강아지를 그려.
        6: Claro, hermana. Dame media hora. | 당연하지, 언니. 30분만 줘.
      questions:
        - 루시아는 공원에서 주로 뭘 그릴까요? | 강아지 | perros
        - 미나를 그리는 데 얼마나 걸릴까요? | 30분 | media hora
  - titleKo: 결말은 말하지 마
    situationKo: 아침 달리기를 하러 나온 소피아가 하품만 해요.
    noteKo: 드라마의 한 회는 capítulo, 결말은 el final이라고 해요.
    icon: television-classic
    cast: [junho, sofia]
    lines:
      - junho | ¡Más rápido, Sofía! ¿No dormiste anoche? | 더 빨리, 소피아! 어젯밤에 안 잤어?
      - sofia | Es que me encanta [ver series]. | 내가 드라마를 너무 좋아하잖아.
      - junho | ¿La coreana? ¿Cuántos capítulos viste? | 그 한국 드라마? 몇 편 봤는데?
      - sofia | Ocho. Solo me faltan dos. | 여덟 편. 이제 두 편 남았어.
      - junho | Si no corres, te cuento el final. | 안 뛰면 결말 말해 버린다.
      - sofia | ¡Eso no! ¡Te espero en el castillo! | 그건 안 돼! 먼저 가서 성 앞에서 기다릴게!
    question: 소피아는 밤새 몇 편을 봤을까요? | 8편 | Ocho
    fast:
      titleKo: 밤새 몇 편을 봤을까?
      changes:
        4: Seis. Solo me faltan cuatro. | 여섯 편. 이제 네 편 남았어.
      questions:
        - 소피아는 드라마를 몇 편 봤을까요? | 6편 | Seis
        - 소피아가 볼 드라마는 몇 편 남았을까요? | 4편 | me faltan cuatro
  - titleKo: 준호의 첫 스텝
    situationKo: 춤추는 사람들을 구경하던 준호를 디에고가 끌어내요.
    noteKo: pie는 발이에요. izquierdo는 왼쪽, derecho는 오른쪽이에요.
    icon: shoe-print
    cast: [junho, diego]
    lines:
      - diego | ¡Están tocando cumbia! ¿Sabes [bailar]? | 쿰비아가 나온다! 춤출 줄 알아?
      - junho | Para nada. Parezco robot. | 전혀. 로봇 같아.
      - diego | Es fácil. Primero, el pie izquierdo. | 쉬워. 먼저 왼발.
      - junho | ¿Lo pongo aquí? | 여기에 놓으면 돼?
      - diego | ¡Ay! Ahí está el mío. | 아야! 거긴 내 발이 있잖아.
      - junho | ¡Perdón! ¿Otra clase el domingo? | 미안! 다음 일요일에 또 가르쳐 줄래?
      - diego | Sí, pero vengo con botas. | 그래, 대신 부츠 신고 올게.
    question: 어느 발부터 움직이라고 했을까요? | 왼발 | el pie izquierdo
    fast:
      titleKo: 어떤 음악이 나올까?
      changes:
        1: ¡Están tocando salsa! ¿Sabes [bailar]? | 살사가 나온다! 춤출 줄 알아?
        3: Es fácil. Primero, el pie derecho. | 쉬워. 먼저 오른발.
      questions:
        - 공원에서 어떤 음악이 나올까요? | 살사 | salsa
        - 디에고는 어느 발부터 움직이라고 했을까요? | 오른발 | el pie derecho
  - titleKo: 한 명이 모자란 축구팀
    situationKo: 공을 든 마테오가 난처한 얼굴로 서성여요.
    noteKo: 멕시코에서는 futbol의 뒤 음절에 강세를 둬요. portero는 골키퍼예요.
    icon: soccer
    cast: [mina, mateo]
    lines:
      - mina | ¿Y ese uniforme? ¿Qué haces [los domingos]? | 웬 유니폼이야? 일요일마다 뭐 해?
      - mateo | Juego futbol, pero hoy no vino el portero. | 축구해. 근데 오늘 골키퍼가 안 왔어.
      - mina | ¿A qué hora [van a jugar]? | 몇 시에 경기하는데?
      - mateo | A las once. Vamos a perder. | 열한 시. 우린 질 거야.
      - mina | Yo fui portera cuatro años. | 나 골키퍼 4년 했어.
      - mateo | ¿En serio? ¡Toma los guantes! | 진짜? 여기 장갑 받아!
    question: 경기는 몇 시에 시작할까요? | 11시 | A las once
    fast:
      titleKo: 경기는 몇 시일까?
      changes:
        4: A la una. Vamos a perder. | 한 시. 우린 질 거야.
        5: Yo fui portera siete años. | 나 골키퍼 7년 했어.
      questions:
        - 마테오의 경기는 몇 시에 시작할까요? | 1시 | A la una
        - 미나는 골키퍼를 몇 년 했을까요? | 7년 | siete años
  - titleKo: 딱 한 곡만 연습하는 이유
    situationKo: 미나가 나무 그늘에서 기타를 치는 에르네스토를 봐요.
    noteKo: serenata는 좋아하는 사람의 창가에서 불러 주는 노래예요.
    icon: guitar-acoustic
    cast: [mina, ernesto]
    lines:
      - mina | ¡Qué [bonita canción], don Ernesto! | 노래가 참 좋네요, 어르신!
      - ernesto | Me encanta [tocar]. Pero solo me sé una. | 연주를 참 좋아해요. 한 곡밖에 모르지만요.
      - mina | ¿Y para quién es? | 누구 들려주시려고요?
      - ernesto | Para Carmen. Es una serenata, el sábado. | 카르멘이요. 토요일에 세레나데를 할 거예요.
      - mina | ¿A qué hora [abro la ventana]? | 제가 몇 시에 창문을 열어 둘까요?
      - ernesto | A las nueve. ¡Y ni una palabra! | 아홉 시요. 절대 비밀이에요!
    question: 세레나데는 무슨 요일에 할까요? | 토요일 | el sábado
    fast:
      titleKo: 세레나데는 언제일까?
      changes:
        4: Para Carmen. Es una serenata, el viernes. | 카르멘이요. 금요일에 세레나데를 할 거예요.
        6: A las ocho. ¡Y ni una palabra! | 여덟 시요. 절대 비밀이에요!
      questions:
        - 세레나데는 무슨 요일에 할까요? | 금요일 | el viernes
        - 미나는 몇 시에 창문을 열어야 할까요? | 8시 | A las ocho
mission:
  titleKo: 함께할 취미 찾기
  goalKo: 서로의 주말을 이야기하고 같이 해 볼 일을 정해요.
  partner: diego
  partnerKo: 공원에 같이 놀러 온 20대 친구
  turns:
    - line: ¡Por fin es domingo! Trabajé toda la semana. | 드디어 일요일이다! 일주일 내내 일했어.
      intentKo: 친구가 토요일과 일요일을 보통 어떻게 보내는지 물어요.
      reply: ¿Qué haces los fines de semana? | 주말에는 보통 뭐 해?
      distractors:
        - ¿Qué hace usted los fines de semana? | register | 친한 또래 친구에게는 hace usted 대신 haces를 써요.
        - ¿Qué hago yo los fines de semana? | person | hago는 내가 뭘 하느냐는 뜻이라서 친구에게는 haces로 물어요.
    - line: Vengo aquí a correr. ¿A ti qué te gusta hacer? | 여기 와서 달려. 넌 뭐 하는 거 좋아해?
      intentKo: 드라마에 푹 빠져 산다고 해요.
      reply: Me encanta ver series. | 드라마 보는 걸 정말 좋아해.
      distractors:
        - Te encanta ver series. | person | te encanta는 네가 좋아한다는 뜻이라서 내 취향은 me encanta예요.
        - Me aburre ver series. | word_choice | me aburre는 지루하다는 뜻이라 정반대 말이 돼요.
    - line: Yo ayer vi siete capítulos seguidos. | 난 어제 일곱 편을 연달아 봤어.
      intentKo: 친구가 본 편수를 되물으며 놀라요.
      reply: ¿Siete capítulos? ¡Qué bárbaro! | 일곱 편? 대단하다!
      distractors:
        - ¿Seis capítulos? ¡Qué bárbaro! | misheard_detail | seis는 6이고, 친구는 7인 siete라고 했어요.
        - ¿Siete libros? ¡Qué bárbaro! | misheard_detail | 친구가 본 건 책(libros)이 아니라 드라마 회차(capítulos)예요.
    - line: ¿Oyes esa música? ¡Es salsa! | 저 음악 들려? 살사야!
      intentKo: 친구가 춤을 좀 추는 사람인지 궁금해요.
      reply: ¿Sabes bailar? | 춤출 줄 알아?
      distractors:
        - ¿Conoces bailar? | korean_transfer | 한국어로는 둘 다 ‘알다’지만, 할 줄 아는 것은 conocer가 아니라 saber예요.
        - ¿Usted sabe bailar? | register | usted sabe는 격식을 차리는 말이라서 친구에게는 sabes를 써요.
    - line: ¡Claro! Ven, vamos. ¿Qué pasa, no sabes? | 당연하지! 자, 가자. 왜 그래, 출 줄 몰라?
      intentKo: 춤은 못 추지만 배울 마음은 있다고 해요.
      reply: No, pero quiero aprender. | 응, 그래도 배우고 싶어.
      distractors:
        - Sí, pero quiero aprender. | korean_transfer | Sí는 출 줄 안다는 뜻이 되니, 못 추면 No로 답해요.
        - No, pero quiero enseñar. | word_choice | enseñar는 가르치다이고, 배우다는 aprender예요.
    - line: Hay una clase gratis a las cuatro, junto al lago. | 네 시에 호수 옆에서 무료 수업이 있어.
      intentKo: 수업 시각과 장소를 확인하며 같이 가자고 해요.
      reply: ¿A las cuatro, junto al lago? ¡Vamos! | 네 시에 호수 옆에서? 가자!
      distractors:
        - ¿A las cinco, junto al lago? ¡Vamos! | misheard_detail | cinco는 5시이고, 수업은 4시인 cuatro에 있어요.
        - ¿A las cuatro, en el museo? ¡Vamos! | misheard_detail | 수업 장소는 박물관(museo)이 아니라 호수(lago) 옆이에요.
  registerNote:
    noteKo: 집안과 지역에 따라 조부모나 부모에게 usted를 쓰기도 해요. 친구가 할머니께 usted를 써도 서먹해서가 아니라 그 집의 공경 방식이에요.
    casual: Abuelita, ¿sabes bailar danzón? | 할머니, 단손 출 줄 알아?
    polite: Abuelita, ¿sabe bailar danzón? | 할머니, 단손 출 줄 아세요?
