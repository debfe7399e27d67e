id: 21
nameKo: 가족
register: casual
scene: living-room
sceneKo: 사진을 꺼내 보는 거실
summaryKo: 사진을 보여 주며 가족을 소개해요.
lessonSkillsKo:
  learn: 사진 속 가족 소개
  substitute: 누구와 사는지 말하기
  listen: 관계와 나이 듣기
expressions:
  - es: Ella es mi [hermana mayor].
    ko: 이쪽은 우리 언니(누나)예요.
    pattern: Ella es mi + 여자 가족·친구
    register: neutral
    noteKo: 언니도 누나도 hermana mayor예요. 평소에는 위아래 없이 hermana라고만 해요.
    patternNoteKo: 남자를 소개할 때는 Ella를 Él로 바꿔요. mi는 그대로예요.
    keywords: [가족 소개, 자매]
    substitutions:
      - Ella es mi [mamá]. | 엄마 | 이분은 우리 엄마예요.
      - Ella es mi [abuelita]. | 할머니 | 이분은 우리 할머니예요.
      - Ella es mi [mejor amiga]. | 제일 친한 친구 | 이쪽은 제일 친한 친구예요.
    recallPrompt: lucia | ¿Y quién es esta chica? | 그런데 이 여자분은 누구야?
  - es: Vivo con [mis papás].
    ko: 부모님과 같이 살아요.
    pattern: Vivo con + 사람
    register: neutral
    noteKo: mis papás는 아빠들이 아니라 부모님이에요. 강세를 앞에 두면 감자가 되니 조심하세요.
    patternNoteKo: 뒤에 오는 말이 하나면 mi, 여럿이면 mis를 써요.
    keywords: [엄마, 아빠]
    substitutions:
      - Vivo con [mi pareja]. | 내 배우자·연인 | 배우자와 같이 살아요.
      - Vivo con [mis hijos]. | 우리 아이들 | 아이들과 같이 살아요.
      - Vivo con [mi gato]. | 우리 고양이 | 고양이와 같이 살아요.
    recallPrompt: diego | ¿Con quién vives en Corea? | 한국에서는 누구랑 살아?
  - es: ¿Cuántos años tiene [tu hermano]?
    ko: 네 남동생은 몇 살이야?
    pattern: ¿Cuántos años tiene + 사람?
    register: casual
    noteKo: 나이는 tener 동사로 말해요. hermano는 형, 오빠, 남동생을 모두 가리켜요.
    patternNoteKo: 다른 사람의 나이는 tiene, 친구 본인의 나이는 tienes로 물어요.
    otherRegister: ¿Cuántos años tiene su hermano? | 남동생분은 몇 살이에요?
    keywords: [나이]
    substitutions:
      - ¿Cuántos años tiene [tu hija]? | 네 딸 | 네 딸은 몇 살이야?
      - ¿Cuántos años tiene [tu abuelo]? | 너희 할아버지 | 너희 할아버지는 연세가 어떻게 되셔?
      - ¿Cuántos años tiene [tu perro]? | 너희 강아지 | 너희 강아지는 몇 살이야?
    recallPrompt: sofia | Hoy cumple años mi hermano. | 오늘 내 남동생 생일이야.
localReplies:
  speaker: lucia
  noteKo: 사진을 보여 주면 질문이 쏟아져요. hermanos는 형제와 자매를 다 포함해요.
  lines:
    - Oye, ¿y tú tienes hermanos? | 그런데 넌 형제가 있어?
    - ¡Te pareces mucho a tu mamá! | 너 엄마랑 많이 닮았다!
    - A ver, ¿quién es el de lentes? | 어디 봐, 안경 쓴 사람은 누구야?
    - Somos cuatro y yo soy la mayor. | 우린 사 남매고 내가 맏이야.
dialogues:
  - titleKo: 사진 속 닮은 얼굴
    situationKo: 루시아가 미나의 휴대폰에서 사진 한 장을 발견해요.
    noteKo: igualitas는 꼭 닮았다는 말이에요. 남자끼리면 igualitos예요.
    icon: image-multiple
    cast: [mina, lucia]
    lines:
      - lucia | ¿Eres tú, la del vestido? | 원피스 입은 이 사람, 너야?
      - mina | No. Ella es mi [hermana mayor]. | 아니. 우리 언니야.
      - lucia | ¡Son igualitas! ¿Vive en Seúl? | 둘이 똑같다! 서울에 살아?
      - mina | No, en Canadá. Es doctora. | 아니, 캐나다에. 의사야.
      - lucia | Yo tengo tres hermanos, todos hombres. | 나는 남자 형제만 셋이야.
      - mina | ¿Y no quieres una hermana coreana? | 그럼 한국인 언니 하나 어때?
      - lucia | ¡Sí! Le voy a avisar a mi mamá. | 좋아! 우리 엄마한테 알려야겠다.
    question: 미나의 언니는 어디에 살까요? | 캐나다 | en Canadá
    fast:
      titleKo: 언니는 어디에 살까?
      changes:
        4: No, en Japón. Es maestra. | 아니, 일본에. 선생님이야.
      questions:
        - 미나의 언니는 어디에 살까요? | 일본 | en Japón
        - 미나 언니의 직업은 뭘까요? | 선생님 | Es maestra
  - titleKo: 디에고네 북적이는 집
    situationKo: 준호와 디에고가 고향 집 사진을 서로 보여 줘요.
    noteKo: 식구 수는 나까지 넣어서 Somos 뒤에 숫자로 말해요.
    icon: home-heart
    cast: [junho, diego]
    lines:
      - diego | ¿Esa es tu casa? ¿Vives solo? | 그게 너희 집이야? 혼자 살아?
      - junho | No, vivo con [mis papás]. ¿Y tu familia? | 아니, 부모님이랑 살아. 너희 가족은?
      - diego | Mira, en Oaxaca somos nueve. | 봐, 오아하카 집은 아홉 식구야.
      - junho | ¿Tantos? ¿Y cuántos baños hay? | 그렇게 많아? 화장실은 몇 개인데?
      - diego | Uno. Allá me baño a las cinco. | 하나. 거기선 다섯 시에 씻어.
      - junho | ¡Por eso tomas tanto café! | 그래서 커피를 그렇게 마시는구나!
    question: 디에고네 식구는 모두 몇 명일까요? | 9명 | somos nueve
    fast:
      titleKo: 식구가 몇 명일까?
      changes:
        3: Mira, en Oaxaca somos doce. | 봐, 오아하카 집은 열두 식구야.
        5: Uno. Allá me baño a las cuatro. | 하나. 거기선 네 시에 씻어.
      questions:
        - 디에고네 식구는 모두 몇 명일까요? | 12명 | somos doce
        - 디에고는 고향 집에서 몇 시에 씻을까요? | 4시 | a las cuatro
  - titleKo: 동생에게 보낼 선물
    situationKo: 소피아가 남동생 선물을 못 정해 미나에게 물어요.
    noteKo: 나이를 답할 때는 años를 빼고 숫자만 말하는 일이 많아요.
    icon: gift-outline
    cast: [mina, sofia]
    lines:
      - sofia | Ayúdame. Es un regalo para mi hermano. | 좀 도와줘. 남동생 줄 선물이야.
      - mina | A ver, ¿cuántos años tiene [tu hermano]? | 어디 보자, 동생이 몇 살인데?
      - sofia | Trece. Y no le gusta nada. | 열세 살. 뭘 줘도 시큰둥해.
      - mina | Pero en esta foto está feliz. | 근데 이 사진에선 신났는데?
      - sofia | Porque está comiendo pizza. | 피자를 먹고 있으니까.
      - mina | Pues ahí tienes tu regalo. | 그럼 선물은 정해졌네.
    question: 소피아의 남동생은 몇 살일까요? | 13살 | Trece
    fast:
      titleKo: 남동생은 몇 살일까?
      changes:
        3: Quince. Y no le gusta nada. | 열다섯 살. 뭘 줘도 시큰둥해.
        5: Porque está comiendo chocolate. | 초콜릿을 먹고 있으니까.
      questions:
        - 소피아의 남동생은 몇 살일까요? | 15살 | Quince
        - 사진 속 남동생은 뭘 먹고 있을까요? | 초콜릿 | chocolate
  - titleKo: 마테오의 기분 좋은 착각
    situationKo: 마테오가 준호의 가족사진을 보며 누군지 맞혀 봐요.
    noteKo: 숫자 앞의 unos는 ‘쯤’이에요. 여기서 nada는 ‘수영한다’예요.
    icon: account-question
    cast: [junho, mateo]
    lines:
      - mateo | Esta señora es tu mamá, ¿verdad? | 이분이 너희 어머니시지?
      - junho | No, ella es mi [tía]. | 아니, 우리 이모야.
      - mateo | ¡Uy, perdón! ¿Tiene unos sesenta? | 앗, 미안! 예순쯤 되셨어?
      - junho | Setenta. Y nada todos los días. | 일흔이셔. 매일 수영도 하셔.
      - mateo | ¿En serio? ¡Se ve muy joven! | 정말? 엄청 젊어 보이신다!
      - junho | Le voy a contar. Ya tienes casa en Corea. | 전해 드릴게. 너 이제 한국에 잘 데 생겼다.
    question: 사진 속 어른은 실제로 몇 살일까요? | 70세 | Setenta
    fast:
      titleKo: 실제 연세는 얼마일까?
      changes:
        4: Ochenta. Y baila todos los días. | 여든이셔. 매일 춤도 추셔.
      questions:
        - 준호의 이모는 실제로 몇 살일까요? | 80세 | Ochenta
        - 준호의 이모가 매일 하는 건 뭘까요? | 춤추기 | baila
  - titleKo: 카르멘의 오랜 식구
    situationKo: 미나가 카르멘 아주머니의 가족 앨범을 함께 봐요.
    noteKo: mija는 mi hija를 줄인 말로, 어른이 젊은 여자를 정답게 부를 때 써요.
    icon: image-album
    cast: [mina, carmen]
    lines:
      - mina | ¡Qué [bonita familia]! ¿Viven con usted? | 가족이 참 보기 좋네요! 같이 사세요?
      - carmen | Ya no, mija. Vivo con [mi gato] y con Lorenzo. | 이젠 아니에요. 고양이랑 로렌소하고 살아요.
      - mina | Disculpe, [¿Lorenzo es su esposo?] | 실례지만, 로렌소가 남편분이세요?
      - carmen | ¡No, es mi perico! Tiene veinte años. | 아뇨, 우리 앵무새예요! 스무 살이죠.
      - mina | ¿Y habla español? | 스페인어도 해요?
      - carmen | Solo dice hola. Usted ya le gana. | ‘안녕’밖에 못 해요. 미나 씨가 벌써 한 수 위네요.
    question: 카르멘과 같이 사는 로렌소는 누구일까요? | 앵무새 | mi perico
    fast:
      titleKo: 로렌소는 몇 살일까?
      changes:
        4: ¡No, es mi perico! Tiene treinta años. | 아뇨, 우리 앵무새예요! 서른 살이죠.
        6: Solo dice gracias. Usted ya le gana. | ‘고마워요’밖에 못 해요. 미나 씨가 벌써 한 수 위네요.
      questions:
        - 앵무새 로렌소는 몇 살일까요? | 30살 | treinta años
        - 앵무새 로렌소가 할 줄 아는 말은 뭘까요? | 고마워요 | gracias
mission:
  titleKo: 가족사진 보여 주기
  goalKo: 친구에게 가족을 소개하고 친구의 가족도 물어봐요.
  partner: lucia
  partnerKo: 말을 놓고 지내는 20대 친구
  turns:
    - line: ¡Qué bonita foto! ¿Quién es ella? | 사진 예쁘다! 이 사람은 누구야?
      intentKo: 나보다 먼저 태어난 여자 형제라고 소개해요.
      reply: Ella es mi hermana mayor. | 우리 언니(누나)야.
      distractors:
        - Ella es mi hermanita menor. | word_choice | hermanita menor는 여동생이고, 손위 형제에게는 mayor를 붙여요.
        - Ella está en un parque de Seúl. | question_type | quién은 누구인지 묻는 말인데 어디에 있는지를 답했어요.
    - line: ¿Y no vives con ella? | 같이 안 살아?
      intentKo: 그 형제와는 따로 살고, 부모님 댁에서 지낸다고 해요.
      reply: No, vivo con mis papás. | 응, 부모님이랑 살아.
      distractors:
        - Sí, vivo con mis papás. | korean_transfer | 한국어로는 응이지만, 같이 살지 않으면 질문이 부정이어도 No로 답해요.
        - No, vives con mis papás. | person | vives는 네가 산다는 뜻이라서 내 얘기에는 vivo를 써요.
    - line: Mira, este es mi hermano. | 봐, 얘는 내 남동생이야.
      intentKo: 친구가 방금 소개한 사람의 나이를 물어요.
      reply: ¿Cuántos años tiene tu hermano? | 네 남동생은 몇 살이야?
      distractors:
        - ¿Cuántos años tiene su hermano? | register | su는 usted에게 쓰는 말이라서 친한 친구에게는 tu를 써요.
        - ¿Cuántos años tiene tu primo? | misheard_detail | 친구가 소개한 사람은 사촌(primo)이 아니라 hermano예요.
    - line: Tiene doce. Es el más chico. | 열두 살이야. 막내야.
      intentKo: 들은 나이를 되풀이하며 키가 크다고 놀라요.
      reply: ¿Doce años? ¡Qué alto! | 열두 살? 키 크다!
      distractors:
        - ¿Trece años? ¡Qué alto! | misheard_detail | trece는 13이고, 친구는 12인 doce라고 했어요.
        - ¿Doce años? ¡Qué bajito! | word_choice | bajito는 키가 작다는 뜻이고, 크다는 alto예요.
    - line: Y esta señora de tu foto es tu abuelita, ¿no? | 네 사진 속 이분은 할머니시지?
      intentKo: 친구가 잘못 짚었어요. 나를 낳아 주신 분이라고 바로잡아요.
      reply: No, ella es mi mamá. | 아니, 우리 엄마야.
      distractors:
        - No, ella es mi tía. | word_choice | tía는 이모나 고모이고, 엄마는 mamá예요.
        - No, es tu mamá. | person | tu mamá는 너희 엄마라는 뜻이라서 mi mamá라고 해야 해요.
    - line: ¡Ay, perdón! Oye, ven a comer con mi familia el domingo. | 앗, 미안! 참, 일요일에 우리 가족이랑 밥 먹으러 와.
      intentKo: 들은 요일을 확인하며 가겠다고 해요.
      reply: ¿El domingo? Claro que sí voy. | 일요일? 당연히 가지.
      distractors:
        - ¿El sábado? Claro que sí voy. | misheard_detail | sábado는 토요일이고, 친구는 일요일인 domingo라고 했어요.
        - ¿El domingo? Claro que vas. | person | vas는 네가 간다는 뜻이라서 내가 갈 때는 voy를 써요.
  registerNote:
    noteKo: 멕시코에서는 대부분 부모님과 손위 형제에게도 tú를 써요. 버릇없는 게 아니라 가깝다는 뜻이에요. 형이나 언니도 그냥 이름으로 불러요.
    casual: Mamá, ¿quieres ver la foto? | 엄마, 사진 볼래요?
    polite: Señora, ¿quiere ver la foto? | 아주머니, 사진 보시겠어요?
