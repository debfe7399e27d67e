id: 20
nameKo: 휴대폰과 인터넷
register: polite
scene: convenience-store
sceneKo: 숙소 앞 편의점
summaryKo: 유심을 사고 데이터를 충전해요.
lessonSkillsKo:
  learn: 인터넷 연결하기
  substitute: 필요한 것 묻기
  listen: 충전 안내 듣기
expressions:
  - es: ¿Cuál es [la contraseña]?
    ko: 비밀번호가 뭐예요?
    pattern: ¿Cuál es + 알고 싶은 정보?
    register: neutral
    noteKo: 번호나 주소를 물을 때는 cuál es예요. qué es는 그 말의 뜻을 묻는 거예요.
    patternNoteKo: 한국어로는 뭐예요지만 정보를 물을 때는 cuál을 써요.
    keywords: [와이파이, 인터넷, 비번, wifi]
    substitutions:
      - ¿Cuál es [la red]? | 네트워크 | 네트워크 이름이 뭐예요?
      - ¿Cuál es [mi número]? | 제 번호 | 제 번호가 뭐예요?
      - ¿Cuál es [la dirección]? | 주소 | 주소가 뭐예요?
    recallPrompt: diego | Sí, tenemos wifi gratis. | 네, 무료 와이파이 있어요.
  - es: ¿Dónde puedo [comprar un chip]?
    ko: 유심은 어디서 살 수 있어요?
    pattern: ¿Dónde puedo + 동사 원형?
    register: neutral
    noteKo: 멕시코에서는 유심을 chip이라고 해요. 편의점에서도 팔아요.
    patternNoteKo: puedo 뒤에는 하고 싶은 일을 동사 원형으로 붙여요.
    keywords: [심카드, 구입, SIM]
    substitutions:
      - ¿Dónde puedo [cargar mi celular]? | 휴대폰 배터리 충전하기 | 휴대폰은 어디서 충전할 수 있어요?
      - ¿Dónde puedo [hacer una recarga]? | 요금 충전하기 | 요금은 어디서 충전할 수 있어요?
      - ¿Dónde puedo [sacar dinero]? | 돈 뽑기 | 돈은 어디서 뽑을 수 있어요?
    recallPrompt: elena | Necesita un número mexicano. | 멕시코 전화번호가 있어야 해요.
  - es: Me quedé sin [datos].
    ko: 데이터가 다 떨어졌어요.
    pattern: Me quedé sin + 떨어진 것
    register: neutral
    noteKo: 있던 것이 바닥났을 때 써요. quedé는 끝을 세게 읽어요.
    patternNoteKo: sin 뒤에 관사 없이 붙여요. pila는 배터리, saldo는 선불 잔액이에요.
    keywords: [인터넷, 방전]
    substitutions:
      - Me quedé sin [pila]. | 배터리 | 배터리가 다 떨어졌어요.
      - Me quedé sin [saldo]. | 선불 잔액 | 잔액이 다 떨어졌어요.
      - Me quedé sin [efectivo]. | 현금 | 현금이 다 떨어졌어요.
    recallPrompt: diego | ¿No tiene internet? ¿Qué pasó? | 인터넷이 안 되나요? 무슨 일이에요?
localReplies:
  speaker: diego
  noteKo: recarga는 선불 요금 충전이에요. 통신사, 금액, 번호를 물어봐요.
  lines:
    - ¿De qué compañía es su chip? | 유심이 어느 통신사예요?
    - ¿De cuánto quiere la recarga? | 얼마 충전해 드릴까요?
    - ¿Me repite su número? | 번호 한 번 더 불러 주시겠어요?
    - Ahorita le llega un mensaje. | 곧 문자가 갈 거예요.
dialogues:
  - titleKo: 장사 잘하는 비밀번호
    situationKo: 미나가 편의점 와이파이를 쓰려고 점원에게 물어요.
    noteKo: todo junto는 띄어쓰기 없이 다 붙여 쓰라는 말이에요.
    icon: wifi
    cast: [mina, diego]
    lines:
      - mina | ¿Hay wifi? ¿Cuál es [la contraseña]? | 와이파이 있어요? 비밀번호가 뭐예요?
      - diego | Compre un café. | 커피 한 잔 사세요.
      - mina | Bueno, uno chico. ¿Cuánto es? | 알겠어요, 작은 걸로요. 얼마예요?
      - diego | Son [veinte] pesos. Gracias. | 20페소예요. 고맙습니다.
      - mina | Ahora sí, ¿me la dice? | 자, 이제 알려 주실래요?
      - diego | Ya se la dije. Compre un café, todo junto. | 벌써 말씀드렸는데요. 커피한잔사세요, 다 붙여서요.
      - mina | ¡Qué [buen negocio]! | 장사 참 잘하시네요!
    question: 미나는 얼마를 냈을까요? | 20페소 | veinte
    fast:
      titleKo: 미나는 뭘 사게 됐을까?
      changes:
        2: Compre un jugo. | 주스 하나 사세요.
        4: Son [quince] pesos. Gracias. | 15페소예요. 고맙습니다.
        6: Ya se la dije. Compre un jugo, todo junto. | 벌써 말씀드렸는데요. 주스하나사세요, 다 붙여서요.
      questions:
        - 미나는 뭘 사게 됐을까요? | 주스 | un jugo
        - 미나는 얼마를 냈을까요? | 15페소 | quince
  - titleKo: 연결되자마자 울린다
    situationKo: 도착한 뒤로 연락이 끊겼던 준호가 편의점에 들어가요.
    noteKo: caja는 상자라는 뜻도, 계산대라는 뜻도 있어요.
    icon: sim
    cast: [junho, elena]
    lines:
      - junho | Oiga, ¿dónde puedo [comprar un chip]? | 저기요, 유심은 어디서 살 수 있어요?
      - elena | Aquí en la caja. Cuesta cien pesos. | 여기 계산대에서요. 100페소예요.
      - junho | ¿Me ayuda a ponerlo? | 끼우는 것 좀 도와주시겠어요?
      - elena | Listo. ¡Uy, tiene treinta mensajes! | 됐어요. 어머, 메시지가 30개나 왔네요!
      - junho | Todos son de mi mamá. | 전부 엄마가 보낸 거예요.
      - elena | ¿Es una emergencia? | 급한 일이에요?
      - junho | Sí. Pregunta si ya comí. | 네. 밥 먹었냐고 하시네요.
    question: 메시지는 몇 개 와 있었을까요? | 30개 | treinta mensajes
    fast:
      titleKo: 메시지는 몇 개 왔을까?
      changes:
        2: Aquí en la caja. Cuesta ochenta pesos. | 여기 계산대에서요. 80페소예요.
        4: Listo. ¡Uy, tiene cuarenta mensajes! | 됐어요. 어머, 메시지가 40개나 왔네요!
      questions:
        - 메시지는 몇 개 와 있었을까요? | 40개 | cuarenta mensajes
        - 유심은 얼마일까요? | 80페소 | ochenta pesos
  - titleKo: 하필 마지막 회에서
    situationKo: 드라마를 보던 미나가 슬리퍼 바람으로 편의점에 와요.
    noteKo: telenovela는 연속극이에요. 줄여서 novela라고도 해요.
    icon: television-play
    cast: [mina, rosa]
    lines:
      - mina | Me quedé sin [datos] en el final de la novela. | 드라마 마지막 회에서 데이터가 떨어졌어요.
      - rosa | ¡No me diga! ¿De cuánto quiere la recarga? | 저런! 얼마 충전해 드릴까요?
      - mina | De doscientos, por favor. | 200페소요.
      - rosa | Ya está. Le dura un mes. | 됐어요. 한 달 동안 쓸 수 있어요.
      - mina | ¡Por fin voy a ver la boda! | 드디어 결혼식 장면을 보겠네요!
      - rosa | ¿Cuál boda? Ay, yo no dije nada. | 무슨 결혼식요? 아이고, 난 아무 말 안 했어요.
    question: 미나는 얼마를 충전했을까요? | 200페소 | De doscientos
    fast:
      titleKo: 얼마를 충전했을까?
      changes:
        3: De cincuenta, por favor. | 50페소요.
        4: Ya está. Le dura una semana. | 됐어요. 일주일 동안 쓸 수 있어요.
      questions:
        - 미나는 얼마를 충전했을까요? | 50페소 | De cincuenta
        - 충전한 데이터는 얼마 동안 쓸까요? | 일주일 | una semana
  - titleKo: 누군가의 운 좋은 날
    situationKo: 요금을 충전했는데도 인터넷이 안 돼서 준호가 돌아와요.
    noteKo: 전화번호는 흔히 두 자리씩 끊어 읽어요. 충전 전에 화면을 확인하세요.
    icon: dialpad
    cast: [junho, diego]
    lines:
      - junho | No llegó mi recarga. ¿Cuál es [el número que puso]? | 충전이 안 됐어요. 입력하신 번호가 뭐예요?
      - diego | Termina en sesenta. | 60으로 끝나요.
      - junho | ¡El mío termina en setenta! | 제 번호는 70으로 끝나는데요!
      - diego | Perdón, oí mal. Le pongo otros cien pesos. | 죄송해요, 잘못 들었네요. 100페소 다시 넣어 드릴게요.
      - junho | ¿Y la otra recarga? | 먼저 충전한 건요?
      - diego | Hoy alguien está muy feliz. | 오늘 누군가는 아주 행복하겠죠.
    question: 준호의 번호는 몇으로 끝날까요? | 70 | setenta
    fast:
      titleKo: 준호 번호의 끝자리는?
      changes:
        2: Termina en cincuenta. | 50으로 끝나요.
        3: ¡El mío termina en cuarenta! | 제 번호는 40으로 끝나는데요!
        4: Perdón, oí mal. Le pongo otros treinta pesos. | 죄송해요, 잘못 들었네요. 30페소 다시 넣어 드릴게요.
      questions:
        - 준호의 번호는 몇으로 끝날까요? | 40 | cuarenta
        - 점원은 얼마를 다시 충전해 줄까요? | 30페소 | treinta pesos
  - titleKo: 배터리 1퍼센트의 위기
    situationKo: 꺼지기 직전인 휴대폰을 든 미나가 편의점에서 마테오를 만나요.
    noteKo: cargar는 배터리 충전, recarga는 요금 충전이에요.
    icon: battery-charging-10
    cast: [mina, mateo]
    lines:
      - mina | ¡Mateo! ¿Dónde puedo [cargar mi celular]? | 마테오! 휴대폰 어디서 충전할 수 있어?
      - mateo | Hay un enchufe al lado de los helados. | 아이스크림 옆에 콘센트 있어.
      - mina | Ay, no sirve [mi cable]. | 아, 내 케이블이 안 돼.
      - mateo | Usa el mío. Me voy en veinte minutos. | 내 거 써. 나 20분 뒤에 갈 거야.
      - mina | Muchas gracias por [salvarme]. | 살려 줘서 정말 고마워.
      - mateo | De nada. Acepto helados. | 뭘. 사례는 아이스크림으로 받을게.
    question: 콘센트는 무엇 옆에 있을까요? | 아이스크림 | los helados
    fast:
      titleKo: 콘센트는 무엇 옆일까?
      changes:
        2: Hay un enchufe al lado de las donas. | 도넛 옆에 콘센트 있어.
        4: Usa el mío. Me voy en media hora. | 내 거 써. 나 30분 뒤에 갈 거야.
        6: De nada. Acepto donas. | 뭘. 사례는 도넛으로 받을게.
      questions:
        - 콘센트는 무엇 옆에 있을까요? | 도넛 | las donas
        - 마테오는 얼마 뒤에 떠날까요? | 30분 뒤 | en media hora
mission:
  titleKo: 끊긴 인터넷 되살리기
  goalKo: 와이파이를 빌려 쓰고, 유심을 살 곳을 알아내요.
  partner: rosa
  partnerKo: 처음 보는 50대 편의점 점원
  turns:
    - line: Buenas noches. ¿Algún problema con su celular? | 안녕하세요. 휴대폰에 무슨 문제 있어요?
      intentKo: 배터리는 넉넉한데 로밍 용량을 다 썼어요.
      reply: Sí, me quedé sin datos. | 네, 데이터가 다 떨어졌어요.
      distractors:
        - Sí, me quedé sin pila. | word_choice | pila는 배터리이고 인터넷 용량은 datos예요.
        - Sí, te quedaste sin datos. | person | te quedaste는 내가 아니라 상대의 데이터가 떨어졌다는 뜻이에요.
    - line: Le hago una recarga. ¿No tiene chip mexicano? | 충전해 드릴게요. 멕시코 유심은 없으세요?
      intentKo: 점원 말대로 현지 유심은 없어요.
      reply: No, no tengo. | 네, 없어요.
      distractors:
        - Sí, sí tengo uno. | korean_transfer | 한국어로는 네, 없어요라고 하지만 스페인어는 없으면 no로 답해요.
        - No, usted no tiene. | person | usted no tiene는 점원에게 없다는 뜻이라 내 얘기는 tengo로 해요.
    - line: Uy, y aquí ya se acabaron los chips. | 이런, 여기는 유심이 다 나갔는데.
      intentKo: 파는 곳이 또 있는지 알아봐요.
      reply: ¿Dónde puedo comprar un chip? | 유심은 어디서 살 수 있어요?
      distractors:
        - ¿Dónde puedo vender un chip? | word_choice | vender는 판다는 뜻이고 사는 것은 comprar예요.
        - ¿Cuánto cuesta un chip? | question_type | cuánto cuesta는 값을 묻는 말이라 파는 곳은 알 수 없어요.
    - line: En la farmacia, a cuatro cuadras. | 네 블록 가면 있는 약국에서요.
      intentKo: 들은 장소와 거리를 되짚어요.
      reply: En la farmacia, a cuatro cuadras. | 네 블록 거리의 약국이요.
      distractors:
        - En la farmacia, a cinco cuadras. | misheard_detail | cinco는 5이고, 점원은 cuatro(4)라고 했어요.
        - En la plaza, a cuatro cuadras. | misheard_detail | plaza는 광장이고, 점원은 약국인 farmacia라고 했어요.
    - line: Si quiere ver el mapa, use nuestro wifi. | 지도 보시려면 우리 와이파이 쓰세요.
      intentKo: 접속하려니 잠겨 있어요. 필요한 것을 물어요.
      reply: Gracias. ¿Cuál es la contraseña? | 고맙습니다. 비밀번호가 뭐예요?
      distractors:
        - Gracias. ¿Qué es contraseña? | korean_transfer | 뭐예요를 qué es로 옮기면 contraseña라는 말의 뜻을 묻게 돼요.
        - Gracias. ¿Cuál es la cuenta? | word_choice | cuenta는 계산서나 계정이고 비밀번호는 contraseña예요.
    - line: Tienda, veintisiete, cuarenta y tres, todo junto. | tienda에 27, 43을 다 붙여서요.
      intentKo: 받아 적기엔 너무 빨랐어요. 어른께 정중하게 부탁해요.
      reply: ¿Puede escribirla aquí? | 여기 적어 주시겠어요?
      distractors:
        - Oye, ¿puedes escribirla aquí? | register | oye와 puedes는 tú 형태라서 처음 보는 어른께는 puede로 부탁해요.
        - ¿Puede decirla más rápido? | word_choice | más rápido는 더 빨리라는 뜻이라 받아 적기가 더 어려워져요.
  registerNote:
    noteKo: 목적어일 때 tú는 te, usted는 성별에 따라 lo나 la가 돼요. 점원이 lo atiendo라고 하면 남자 손님에게 존대하는 말이에요.
    casual: Ahorita te atiendo. | 금방 봐 줄게.
    polite: Ahorita lo atiendo. | 금방 도와드릴게요.
