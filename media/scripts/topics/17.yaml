id: 17
nameKo: 기분과 감정
register: casual
scene: park-bench
sceneKo: 긴 하루 끝의 공원 벤치
summaryKo: 친구에게 기분과 몸 상태를 털어놓아요.
lessonSkillsKo:
  learn: 내 기분 말하기
  substitute: 여러 감정 말하기
  listen: 친구의 위로 듣기
expressions:
  - es: Estoy muy [feliz].
    ko: 정말 행복해요.
    pattern: Estoy muy + 기분
    register: neutral
    noteKo: 지금의 기분은 estoy로 말해요. feliz는 남녀 모두 같은 형태예요.
    patternNoteKo: triste도 남녀가 같아요. cansado는 여자가 말하면 cansada예요.
    keywords: [기분, 기뻐요]
    substitutions:
      - Estoy muy [triste]. | 슬픈 | 너무 슬퍼요.
      - Estoy muy [a gusto]. | 편안한 | 아주 편안해요.
      - Estoy muy [mal]. | 상태가 안 좋은 | 상태가 많이 안 좋아요.
    recallPrompt: lucia | ¿Y esa sonrisa? ¿Cómo estás? | 왜 그렇게 웃어? 기분이 어때?
  - es: Tengo [mucha hambre].
    ko: 배가 많이 고파요.
    pattern: Tengo + 몸의 느낌
    register: neutral
    noteKo: 배고픔, 목마름, 졸음은 가지고 있다는 뜻의 tengo로 말해요.
    patternNoteKo: muy는 안 써요. hambre와 sed는 mucha, sueño는 mucho예요.
    keywords: [배고파요, 목말라요]
    substitutions:
      - Tengo [mucha sed]. | 심한 갈증 | 목이 많이 말라요.
      - Tengo [mucho sueño]. | 심한 졸음 | 너무 졸려요.
      - Tengo [un poco de miedo]. | 약간의 두려움 | 조금 무서워요.
    recallPrompt: diego | ¿Ese ruido fue tu estómago? | 방금 그 소리 네 배에서 난 거야?
  - es: Me da pena [hablar en español].
    ko: 스페인어로 말하기가 쑥스러워요.
    pattern: Me da pena + 동사 원형
    register: neutral
    noteKo: 멕시코에서 pena는 주로 부끄러움이에요. 스페인에서는 주로 안타까움이고요.
    patternNoteKo: 쑥스러운 행동을 동사 원형 그대로 붙여요.
    keywords: [부끄러워요, 창피해요]
    substitutions:
      - Me da pena [bailar]. | 춤추기 | 춤추기가 쑥스러워요.
      - Me da pena [preguntar]. | 물어보기 | 물어보기가 쑥스러워요.
      - Me da pena [cantar en público]. | 사람들 앞에서 노래하기 | 사람들 앞에서 노래하기가 쑥스러워요.
    recallPrompt: sofia | ¿Por qué me contestas en inglés? | 왜 나한테 영어로 대답해?
localReplies:
  speaker: lucia
  noteKo: ¿Qué tienes?는 뭘 가졌냐가 아니라 왜 그러냐고 걱정하는 말이기도 해요.
  lines:
    - ¿Qué tienes? ¿Estás bien? | 왜 그래? 괜찮아?
    - No te preocupes, no pasa nada. | 걱정 마, 별일 아니야.
    - ¡Qué bueno! Me da mucho gusto. | 잘됐다! 나도 정말 기뻐.
    - ¡Ánimo, échale ganas! | 기운 내, 파이팅!
dialogues:
  - titleKo: 오늘의 작은 승리
    situationKo: 벤치에서 혼자 웃고 있는 미나에게 루시아가 다가와요.
    noteKo: 오늘 끝난 일은 pedí(주문했다)처럼 과거형으로 말해요.
    icon: emoticon-happy-outline
    cast: [mina, lucia]
    lines:
      - lucia | ¿Y esa sonrisa, Mina? | 미나야, 뭐가 그렇게 좋아?
      - mina | Estoy muy [feliz]. ¡Hoy pedí sin traductor! | 정말 행복해. 오늘 번역기 없이 주문했어!
      - lucia | ¡Qué [bueno]! ¿Y qué pediste? | 잘했다! 뭐 시켰는데?
      - mina | Dos tamales. Pero me dieron doce. | 타말 두 개. 근데 열두 개를 주더라.
      - lucia | ¿Y qué vas a hacer con tanta comida? | 그 많은 걸 다 어쩌려고?
      - mina | Pues, compartir. ¿Quieres uno? | 나눠 먹어야지. 하나 먹을래?
    question: 미나는 실제로 몇 개를 받았을까요? | 열두 개 | me dieron doce
    fast:
      titleKo: 몇 개를 받았을까?
      changes:
        4: Tres churros. Pero me dieron trece. | 추로스 세 개. 근데 열세 개를 주더라.
      questions:
        - 미나는 실제로 몇 개를 받았을까요? | 열세 개 | me dieron trece
        - 미나가 주문한 음식은 뭘까요? | 추로스 | churros
  - titleKo: 화난 게 아니야
    situationKo: 하루 종일 걸은 준호가 갑자기 말이 없어졌어요.
    noteKo: enojado는 화났다는 뜻이에요. desde는 ~부터예요.
    icon: emoticon-neutral-outline
    cast: [junho, mateo]
    lines:
      - mateo | ¿Qué tienes? ¿Estás enojado? | 왜 그래? 화났어?
      - junho | No. Tengo [mucha hambre]. | 아니. 배가 너무 고파.
      - mateo | ¿Desde qué hora no comes? | 몇 시부터 굶은 거야?
      - junho | Desde las ocho de la mañana. | 아침 8시부터.
      - mateo | ¡Con razón! Mira, ahí venden elotes. | 어쩐지! 봐, 저기 옥수수 판다.
      - junho | Mateo, eres mi mejor amigo. | 마테오, 넌 내 최고의 친구야.
      - mateo | ¡Oye, espérame! | 야, 같이 가!
    question: 근처에서 파는 음식은 뭘까요? | 옥수수 | elotes
    fast:
      titleKo: 근처에서 뭘 팔까?
      changes:
        4: Desde las once de la mañana. | 오전 11시부터.
        5: ¡Con razón! Mira, ahí venden tortas. | 어쩐지! 봐, 저기 토르타 샌드위치 판다.
      questions:
        - 근처에서 파는 음식은 뭘까요? | 토르타 샌드위치 | tortas
        - 준호는 몇 시부터 굶었을까요? | 오전 11시 | las once de la mañana
  - titleKo: 너도 틀려? 나도 틀려
    situationKo: 모임 내내 조용했던 미나에게 소피아가 이유를 물어요.
    noteKo: a mí también은 me da pena나 me gusta에 나도 그렇다고 받는 말이에요.
    icon: chat-outline
    cast: [mina, sofia]
    lines:
      - sofia | Hoy casi no hablaste. | 너 오늘 거의 말을 안 하더라.
      - mina | Es que me da pena [hablar en español]. | 스페인어로 말하기가 쑥스러워서.
      - sofia | A mí también, en coreano. | 나도 한국어 할 때 그래.
      - mina | ¿A ti? ¿En serio? | 네가? 진짜?
      - sofia | Ayer le dije pescado a mi maestro. | 어제는 선생님한테 생선님이라고 했어.
      - mina | ¡No! ¿Y qué hizo? | 세상에! 그래서 어떻게 하셨어?
      - sofia | Nada, me dio un chocolate. | 그냥 초콜릿을 주셨어.
      - mina | ¡Entonces voy a hablar más! | 그럼 나도 말 많이 해야겠다!
    question: 선생님은 소피아에게 뭘 줬을까요? | 초콜릿 | un chocolate
    fast:
      titleKo: 선생님은 뭘 줬을까?
      changes:
        5: El lunes le dije pescado a mi maestro. | 월요일엔 선생님한테 생선님이라고 했어.
        7: Nada, me dio una manzana. | 그냥 사과를 하나 주셨어.
      questions:
        - 선생님은 소피아에게 뭘 줬을까요? | 사과 한 개 | una manzana
        - 소피아는 언제 말실수를 했을까요? | 월요일 | El lunes
  - titleKo: 집이 그리운 날
    situationKo: 가족 생일에 전화가 연결되지 않아 준호가 풀이 죽었어요.
    noteKo: 한국은 멕시코시티보다 15시간 빨라요. no contesta는 안 받는다는 말이에요.
    icon: earth
    cast: [junho, lucia]
    lines:
      - junho | Estoy muy [triste]. Mi mamá no contesta. | 너무 속상해. 엄마가 전화를 안 받으셔.
      - lucia | ¿Es algo importante? | 중요한 일이야?
      - junho | Es su cumpleaños, y yo tan lejos. | 생신인데 나는 이렇게 멀리 있잖아.
      - lucia | ¿Y qué hora es en Corea? | 근데 한국은 지금 몇 시야?
      - junho | A ver. Son las [seis de la mañana]. | 어디 보자. 아침 6시네.
      - lucia | ¡Junho! Tu regalo es dejarla dormir. | 준호야! 주무시게 두는 게 선물이야.
    question: 한국은 지금 몇 시일까요? | 아침 6시 | seis de la mañana
    fast:
      titleKo: 누구에게 전화했을까?
      changes:
        1: Estoy muy [triste]. Mi abuela no contesta. | 너무 속상해. 할머니가 전화를 안 받으셔.
        5: A ver. Son las [cinco de la mañana]. | 어디 보자. 새벽 5시네.
      questions:
        - 준호는 누구에게 전화를 걸었을까요? | 할머니 | Mi abuela
        - 한국은 지금 몇 시일까요? | 새벽 5시 | cinco de la mañana
  - titleKo: 낮잠 명당
    situationKo: 많이 걸은 미나가 에르네스토가 앉은 벤치로 다가가요.
    noteKo: sueño는 꿈이기도 하지만 tengo sueño는 졸리다는 뜻이에요.
    icon: bench-back
    cast: [mina, ernesto]
    lines:
      - mina | Con permiso, ¿puedo [sentarme]? | 실례해요, 앉아도 될까요?
      - ernesto | Siéntese. Se ve cansada. | 앉아요. 피곤해 보이네요.
      - mina | Hoy vi cuatro museos. Tengo [mucho sueño]. | 오늘 박물관을 네 군데 봤어요. 너무 졸려요.
      - ernesto | Descanse. La despierto en diez minutos. | 좀 쉬어요. 10분 뒤에 깨워 줄게요.
      - mina | ¡Qué [amable]! ¿Don Ernesto? | 친절하셔라! 어르신?
      - ernesto | ¿Eh? Perdón, yo también tengo [sueño]. | 어? 미안해요, 나도 졸려서 그만.
    question: 미나는 박물관을 몇 군데 봤을까요? | 네 군데 | cuatro museos
    fast:
      titleKo: 박물관을 몇 곳 봤을까?
      changes:
        3: Hoy vi tres museos. Tengo [mucho sueño]. | 오늘 박물관을 세 군데 봤어요. 너무 졸려요.
        4: Descanse. La despierto en media hora. | 좀 쉬어요. 30분 뒤에 깨워 줄게요.
      questions:
        - 미나는 박물관을 몇 군데 봤을까요? | 세 군데 | tres museos
        - 에르네스토는 언제 깨워 준다고 했을까요? | 30분 뒤 | en media hora
mission:
  titleKo: 속마음 털어놓기
  goalKo: 친구에게 기분을 말하고, 용기를 내어 간식을 사러 가요.
  partner: lucia
  partnerKo: 친해진 20대 친구
  turns:
    - line: ¡Qué día tan largo! ¿Cómo te sientes? | 정말 긴 하루였다! 기분이 어때?
      intentKo: 최고의 하루였어요. 지금 내 기분을 말해요.
      reply: Estoy muy feliz. | 정말 행복해.
      distractors:
        - Estás muy feliz. | person | estás는 네가 그렇다는 뜻이라 내 기분은 estoy로 말해요.
        - Estoy en el parque. | question_type | cómo는 상태를 묻는 말인데 있는 곳으로 답했어요.
    - line: Yo también. Oye, ¿no quieres comer algo? | 나도. 저기, 뭐 안 먹을래?
      intentKo: 점심을 걸러서 꼭 먹고 싶어요.
      reply: Sí, tengo mucha hambre. | 먹을래. 배가 많이 고파.
      distractors:
        - Sí, tengo mucho sueño. | word_choice | sueño는 졸음이고 배고픔은 hambre예요.
        - Sí, soy mucha hambre. | word_choice | 배고픔은 가지고 있는 것으로 보기 때문에 soy가 아니라 tengo를 써요.
    - line: Uy, ya no hay elotes. Pero todavía hay tamales. | 이런, 옥수수는 다 팔렸네. 그래도 타말은 아직 있어.
      intentKo: 아직 남아 있는 음식이 친구 입에도 맞는지 물어요.
      reply: ¿Te gustan los tamales? | 타말 좋아해?
      distractors:
        - ¿Te gustan los elotes? | misheard_detail | ya no hay elotes는 옥수수가 다 떨어졌다는 말이에요.
        - ¿A usted le gustan los tamales? | register | 말을 놓은 친구에게 usted와 le를 쓰면 갑자기 서먹하게 들려요.
    - line: ¡Mucho! Pídelos tú. ¿Por qué esa cara? | 엄청! 네가 주문해 봐. 표정이 왜 그래?
      intentKo: 외국어로 입을 떼기가 부끄럽다고 털어놓아요.
      reply: Me da pena hablar en español. | 스페인어로 말하기가 쑥스러워.
      distractors:
        - Me da gusto hablar en español. | word_choice | me da gusto는 기쁘다는 뜻이고 부끄러움은 pena예요.
        - A ti te da pena hablar en español. | person | te da pena는 내가 아니라 친구가 부끄러워한다는 뜻이에요.
    - line: ¡Tú puedes! Pide dos verdes y uno de dulce. | 할 수 있어! 초록 살사 맛 두 개랑 단맛 하나 시켜.
      intentKo: 가기 전에 친구가 말한 주문을 되짚어요.
      reply: Dos verdes y uno de dulce. | 초록 살사 맛 둘, 단맛 하나.
      distractors:
        - Uno verde y dos de dulce. | misheard_detail | 개수가 뒤바뀌었는데, 두 개인 쪽은 verdes예요.
        - Dos verdes y uno de mole. | misheard_detail | 나머지 하나는 mole가 아니라 단맛인 de dulce예요.
    - line: ¡Lo hiciste muy bien! ¿Ya no tienes miedo? | 정말 잘했어! 이제 안 무섭지?
      intentKo: 친구 말대로 두려움이 싹 사라졌어요.
      reply: No, ya no tengo miedo. | 응, 이제 안 무서워.
      distractors:
        - Sí, sí tengo miedo. | korean_transfer | 한국어로는 응이지만, 스페인어의 sí tengo는 무섭다는 뜻이에요.
        - No, ya no tengo dinero. | word_choice | dinero는 돈이고 두려움은 miedo예요.
  registerNote:
    noteKo: 상대가 둘 이상이면 친구든 어른이든 ustedes 하나예요. 멕시코에서는 여럿에게 말할 때 반말과 존댓말의 동사가 같아요.
    casual: Amigos, ¿tienen hambre? | 얘들아, 배고파?
    polite: Señores, ¿tienen hambre? | 여러분, 시장하세요?
