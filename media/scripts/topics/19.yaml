id: 19
nameKo: 도움 요청
register: polite
scene: police-booth
sceneKo: 광장의 관광 경찰 부스
summaryKo: 분실과 도난을 알리고 도움을 청해요.
lessonSkillsKo:
  learn: 급할 때 한마디
  substitute: 잃은 물건 말하기
  listen: 경찰의 질문 듣기
expressions:
  - es: Perdí [mi cartera].
    ko: 지갑을 잃어버렸어요.
    pattern: Perdí + 잃어버린 것
    register: neutral
    noteKo: 끝의 dí를 세게 읽어요. 버스나 비행기를 놓쳤을 때도 같은 말을 써요.
    patternNoteKo: 잃어버린 것이 하나면 mi, 여러 개면 mis를 붙여요.
    keywords: [분실, 없어졌어요]
    substitutions:
      - Perdí [mi pasaporte]. | 제 여권 | 여권을 잃어버렸어요.
      - Perdí [mis llaves]. | 제 열쇠 여러 개 | 열쇠를 잃어버렸어요.
      - Perdí [mi tarjeta]. | 제 카드 | 카드를 잃어버렸어요.
    recallPrompt: raul | ¿Se le perdió algo? | 뭐 잃어버린 거 있으세요?
  - es: Me robaron [el celular].
    ko: 휴대폰을 도둑맞았어요.
    pattern: Me robaron + 도둑맞은 것
    register: neutral
    noteKo: 누가 훔쳤는지 모를 때는 범인이 한 명이어도 복수형 robaron을 써요.
    patternNoteKo: me가 내 일임을 알려 줘서 물건 앞에는 el, la만 써도 돼요.
    keywords: [소매치기, 도난, 강도]
    substitutions:
      - Me robaron [la mochila]. | 배낭 | 배낭을 도둑맞았어요.
      - Me robaron [el dinero]. | 돈 | 돈을 도둑맞았어요.
      - Me robaron [la cámara]. | 카메라 | 카메라를 도둑맞았어요.
    recallPrompt: raul | ¿Un robo? ¿Qué le quitaron? | 도난이요? 뭘 가져갔나요?
  - es: Llame a [una ambulancia], por favor.
    ko: 구급차를 불러 주세요.
    pattern: Llame a + 부를 대상, por favor
    register: polite
    noteKo: 멕시코의 긴급 전화는 911이에요. 흔히 nueve once라고 읽어요.
    patternNoteKo: llame a는 불러 달라는 뜻도, 전화해 달라는 뜻도 돼요.
    otherRegister: Llama a una ambulancia, por favor. | 구급차 좀 불러 줘.
    keywords: [도와주세요, 살려 주세요, 응급, 병원, ayuda]
    substitutions:
      - Llame a [la policía], por favor. | 경찰 | 경찰을 불러 주세요.
      - Llame a [un doctor], por favor. | 의사 | 의사를 불러 주세요.
      - Llame a [la embajada de Corea], por favor. | 한국 대사관 | 한국 대사관에 전화해 주세요.
    recallPrompt: rosa | ¡El señor no despierta! ¿Qué hago? | 이분이 깨어나질 않아요! 어떡하죠?
localReplies:
  speaker: raul
  noteKo: 경찰은 무슨 일인지, 어디서인지, 어떤 물건인지를 물어요. denuncia는 신고예요.
  lines:
    - Con calma, dígame qué pasó. | 천천히, 무슨 일인지 말씀하세요.
    - ¿Dónde y a qué hora fue? | 어디서 몇 시에 그랬나요?
    - ¿Cómo es? ¿De qué color? | 어떻게 생겼어요? 무슨 색이에요?
    - ¿Quiere hacer una denuncia? | 신고하시겠어요?
dialogues:
  - titleKo: 주인임을 증명하는 법
    situationKo: 지갑이 없어진 준호가 관광 경찰 부스로 뛰어와요.
    noteKo: 멕시코에서 cartera는 지갑이에요. 핸드백은 bolsa라고 해요.
    icon: wallet
    cast: [junho, raul]
    lines:
      - junho | ¡Oficial! Perdí [mi cartera]. Es negra. | 경찰관님! 지갑을 잃어버렸어요. 검은색이에요.
      - raul | Me trajeron una. ¿Qué tiene adentro? | 하나 들어온 게 있어요. 안에 뭐가 있죠?
      - junho | Doscientos pesos y un cupón de tacos. | 200페소하고 타코 쿠폰이요.
      - raul | Es la suya. Aquí está el dinero. | 본인 것 맞네요. 돈도 그대로예요.
      - junho | ¿Y el cupón? | 쿠폰은요?
      - raul | También, joven. Ya puede respirar. | 그것도 있어요. 이제 숨 좀 쉬세요.
    question: 준호의 지갑은 무슨 색일까요? | 검은색 | Es negra
    fast:
      titleKo: 지갑은 무슨 색일까?
      changes:
        1: ¡Oficial! Perdí [mi cartera]. Es verde. | 경찰관님! 지갑을 잃어버렸어요. 초록색이에요.
        3: Quinientos pesos y un cupón de tacos. | 500페소하고 타코 쿠폰이요.
      questions:
        - 준호의 지갑은 무슨 색일까요? | 초록색 | Es verde
        - 지갑에는 돈이 얼마 들어 있었을까요? | 500페소 | Quinientos pesos
  - titleKo: 혼자가 아니에요
    situationKo: 소매치기를 당한 미나가 부스의 상담 직원을 찾아가요.
    noteKo: la acompaño는 같이 가 드린다는 뜻이에요. 남자에게는 lo를 써요.
    icon: cellphone-off
    cast: [mina, elena]
    lines:
      - elena | Siéntese. Dígame qué pasó. | 앉으세요. 무슨 일인지 말씀해 보세요.
      - mina | Me robaron [el celular]. | 휴대폰을 도둑맞았어요.
      - elena | Lo siento. ¿Dónde y a qué hora fue? | 저런. 어디서 몇 시에 그랬나요?
      - mina | En el metro, como a las dos. | 지하철에서 2시쯤에요.
      - elena | ¿Quiere hacer una denuncia? | 신고하시겠어요?
      - mina | Sí, pero tengo [un poco de miedo]. | 네, 그런데 조금 무서워요.
      - elena | Yo la acompaño. No está sola. | 제가 같이 갈게요. 혼자가 아니에요.
    question: 미나는 어디에서 도둑맞았을까요? | 지하철 | En el metro
    fast:
      titleKo: 어디에서 도둑맞았을까?
      changes:
        4: En el camión, como a las doce. | 버스에서 12시쯤에요.
      questions:
        - 미나는 어디에서 도둑맞았을까요? | 버스 | En el camión
        - 미나가 도둑맞은 건 몇 시쯤일까요? | 12시쯤 | a las doce
  - titleKo: 연습해 둔 그 한마디
    situationKo: 길에서 넘어진 어르신을 본 미나가 부스로 달려와요.
    noteKo: se cayó는 넘어졌다는 뜻이에요. 급할 때는 장소부터 알려요.
    icon: ambulance
    cast: [mina, raul]
    lines:
      - mina | ¡Llame a [una ambulancia], por favor! | 구급차를 불러 주세요!
      - raul | ¿Qué pasó, señorita? | 무슨 일이에요?
      - mina | Un señor se cayó enfrente del banco. | 어떤 할아버지가 은행 앞에서 넘어지셨어요.
      - raul | ¿Está despierto? | 의식은 있나요?
      - mina | Sí, pero le duele mucho la pierna. | 네, 그런데 다리를 많이 아파하세요.
      - raul | Ya viene la ayuda. Lo hizo muy bien. | 구급대가 오고 있어요. 정말 잘하셨어요.
      - mina | ¡Vamos, es por aquí! | 가요, 이쪽이에요!
    question: 어르신은 어디 앞에서 넘어졌을까요? | 은행 | enfrente del banco
    fast:
      titleKo: 어디에서 넘어졌을까?
      changes:
        3: Un señor se cayó enfrente del mercado. | 어떤 할아버지가 시장 앞에서 넘어지셨어요.
        5: Sí, pero le duele mucho la cabeza. | 네, 그런데 머리를 많이 아파하세요.
      questions:
        - 어르신은 어디 앞에서 넘어졌을까요? | 시장 | enfrente del mercado
        - 넘어진 어르신은 어디가 아플까요? | 머리 | la cabeza
  - titleKo: 내 것이 아닌 배낭
    situationKo: 배낭을 찾으러 온 준호에게 직원이 분실물을 보여 줘요.
    noteKo: la mía는 내 것, la suya는 usted의 것이에요. mochila를 대신해요.
    icon: bag-personal
    cast: [junho, elena]
    lines:
      - junho | Perdí [mi mochila] en el parque. | 공원에서 배낭을 잃어버렸어요.
      - elena | ¿Es esta, la de princesas? | 이건가요, 공주 그림 있는 거?
      - junho | Está bonita, pero la mía es gris. | 예쁘긴 한데 제 건 회색이에요.
      - elena | Hay una así en la otra oficina. | 그런 게 다른 사무소에 하나 있어요.
      - junho | ¡Qué [alivio]! ¿Puedo ir ahorita? | 다행이다! 지금 가도 돼요?
      - elena | Sí, pero corra. Cierran a las cinco. | 네, 근데 뛰세요. 5시에 닫아요.
    question: 다른 사무소는 몇 시에 닫을까요? | 5시 | a las cinco
    fast:
      titleKo: 사무소는 몇 시에 닫을까?
      changes:
        3: Está bonita, pero la mía es azul. | 예쁘긴 한데 제 건 파란색이에요.
        6: Sí, pero corra. Cierran a las siete. | 네, 근데 뛰세요. 7시에 닫아요.
      questions:
        - 다른 사무소는 몇 시에 닫을까요? | 7시 | a las siete
        - 준호의 배낭은 무슨 색일까요? | 파란색 | es azul
  - titleKo: 10초 만에 사건 해결
    situationKo: 경찰 부스 앞에서 씩씩대는 준호를 소피아가 발견해요.
    noteKo: 멕시코에서 안경은 lentes, 선글라스는 lentes de sol이에요.
    icon: magnify
    cast: [junho, sofia]
    lines:
      - sofia | ¿Junho? ¿Qué haces aquí? | 준호? 여기서 뭐 해?
      - junho | ¡Me robaron [los lentes de sol] en el café! | 카페에서 선글라스를 도둑맞았어!
      - sofia | ¿Estás seguro? | 확실해?
      - junho | Sí. Estoy buscando [a un policía]. | 응. 경찰관을 찾는 중이야.
      - sofia | ¿Y qué traes en la cabeza? | 그럼 머리에 그건 뭐야?
      - junho | Ay. Vámonos. Me da pena [estar aquí]. | 앗. 가자. 여기 있기 창피하다.
      - sofia | Caso cerrado. | 사건 종결.
    question: 선글라스는 어디에 있었을까요? | 머리 위 | en la cabeza
    fast:
      titleKo: 선글라스는 어디 있었을까?
      changes:
        2: ¡Me robaron [los lentes de sol] en el museo! | 박물관에서 선글라스를 도둑맞았어!
        5: ¿Y qué traes en la mano? | 그럼 손에 그건 뭐야?
      questions:
        - 선글라스는 어디에 있었을까요? | 손 | en la mano
        - 준호는 어디서 도둑맞았다고 생각했을까요? | 박물관 | en el museo
mission:
  titleKo: 관광 경찰에게 알리기
  goalKo: 도난과 분실을 구별해 알리고, 다친 사람도 도와요.
  partner: raul
  partnerKo: 처음 보는 40대 관광 경찰관
  turns:
    - line: Policía turística. Dígame, ¿qué pasó? | 관광 경찰입니다. 말씀하세요, 무슨 일이에요?
      intentKo: 누가 내 전화기를 낚아채 달아났어요.
      reply: Me robaron el celular. | 휴대폰을 도둑맞았어요.
      distractors:
        - Me robé el celular. | person | robé는 내가 훔쳤다는 뜻이라 경찰 앞에서 자백하는 말이 돼요.
        - Me dieron el celular. | word_choice | me dieron은 누가 내게 줬다는 뜻이고 도둑맞은 건 me robaron이에요.
    - line: Lo siento mucho. ¿Dónde fue? | 저런, 속상하시겠어요. 어디서 그랬나요?
      intentKo: 3시에 지하철에서 검은 휴대폰을 뺏겼어요. 물은 것만 답해요.
      reply: Fue en el metro. | 지하철에서요.
      distractors:
        - Fue como a las tres. | question_type | dónde는 장소를 묻는 말이고, 시각은 a qué hora의 답이에요.
        - Es de color negro. | question_type | 경찰관은 색이 아니라 일이 벌어진 곳을 물었어요.
    - line: ¿Trae alguna identificación? | 신분증 가지고 계세요?
      intentKo: 신분증이 든 지갑은 어제 내가 어딘가에 흘렸어요.
      reply: No, ayer perdí mi cartera. | 아뇨, 어제 지갑을 잃어버렸어요.
      distractors:
        - No, ayer pedí mi cartera. | word_choice | r이 빠진 pedí는 달라고 했다는 뜻이고 잃어버린 건 perdí예요.
        - No, ayer perdió mi cartera. | person | perdió는 경찰관이나 다른 사람이 내 지갑을 잃어버렸다는 뜻이에요.
    - line: ¡Cuidado! Esa señora se cayó y no se puede levantar. | 조심해요! 저 아주머니가 넘어져서 못 일어나시네요.
      intentKo: 병원에 옮겨야 해요. 경찰관에게 존댓말로 부탁해요.
      reply: Llame a una ambulancia, por favor. | 구급차를 불러 주세요.
      distractors:
        - Oye, llama a una ambulancia. | register | 뜻은 통하지만 oye와 llama는 반말이고, 존댓말은 oiga와 llame예요.
        - Llame a una embajada, por favor. | word_choice | embajada는 대사관이고 구급차는 ambulancia예요.
    - line: Ya llamé. Dígale que llegan en cinco minutos. | 불렀어요. 5분 뒤에 도착한다고 전해 주세요.
      intentKo: 다친 분께 들은 도착 시간을 전해요.
      reply: Señora, llegan en cinco minutos. | 아주머니, 5분 뒤에 온대요.
      distractors:
        - Señora, llegan en quince minutos. | misheard_detail | quince는 15이고, 경찰관은 cinco(5)라고 했어요.
        - Señora, llegan en cincuenta minutos. | misheard_detail | cincuenta는 50이라 들은 시간의 열 배예요.
    - line: Ya la atienden. Para su denuncia, pase a la mesa dos. | 이제 치료받고 계세요. 신고는 2번 책상으로 가세요.
      intentKo: 가야 할 곳을 되짚고 감사를 전해요.
      reply: Mesa dos. Muchas gracias por su ayuda. | 2번 책상이요. 도와주셔서 정말 감사합니다.
      distractors:
        - Mesa doce. Muchas gracias por su ayuda. | misheard_detail | doce는 12이고, 경찰관은 한 음절인 dos(2)라고 했어요.
        - Mesa dos. Muchas gracias por mi ayuda. | person | mi ayuda는 내가 준 도움이라 나 자신에게 고마워하는 말이 돼요.
  registerNote:
    noteKo: 도와 달라는 말은 친구에게 ayúdame, 모르는 어른께 ayúdeme예요. llama와 llame처럼 a가 e로 바뀌어요. 급하면 ¡Ayuda!만 외쳐도 돼요.
    casual: Ayúdame, por favor. | 나 좀 도와줘.
    polite: Ayúdeme, por favor. | 저 좀 도와주세요.
