# sentences: subject | form, with its ending or irregular stem in brackets | sentence | meaning
- id: ser
  meaningKo: ~이다
  isRegular: false
  noteKo: 누구인지, 어디 출신인지 말할 때 써요. 형태가 모두 달라서 통째로 익혀요.
  sentences:
    - yo | [soy] | Yo soy de Corea del Sur. | 저는 한국에서 왔어요.
    - tu | [eres] | ¿Tú eres estudiante? | 너는 학생이야?
    - el | [es] | Ella es mi hermana menor. | 이쪽은 제 여동생이에요.
    - nosotros | [somos] | Nosotros somos amigos. | 우리는 친구예요.
    - ellos | [son] | Ellos son mexicanos. | 그 사람들은 멕시코 사람이에요.
- id: estar
  meaningKo: 있다, (상태가) ~하다
  isRegular: false
  noteKo: 어디에 있는지, 상태가 어떤지 말할 때 써요. yo는 estoy이고, 강세는 늘 어미에 와요.
  sentences:
    - yo | est[oy] | Yo estoy muy feliz. | 저는 정말 행복해요.
    - tu | est[ás] | ¿Tú estás en el hotel? | 너는 호텔에 있어?
    - el | est[á] | Él está ocupado. | 그 사람은 바빠요.
    - nosotros | est[amos] | Nosotros estamos en la esquina. | 우리는 모퉁이에 있어요.
    - ellos | est[án] | Ellas están muy bien. | 그 사람들은 아주 잘 지내요.
- id: tener
  meaningKo: 가지고 있다
  isRegular: false
  noteKo: 가진 것뿐 아니라 나이와 배고픔도 말해요. yo는 tengo이고, tú, él, ellos에서는 e가 ie로 바뀌어요.
  sentences:
    - yo | [teng]o | Yo tengo una reservación. | 저는 예약을 해 두었어요.
    - tu | [tien]es | ¿Tú tienes cambio? | 너는 잔돈 있어?
    - el | [tien]e | Él tiene veinte años. | 그 사람은 스무 살이에요.
    - nosotros | ten[emos] | Nosotros tenemos mucha hambre. | 우리는 배가 많이 고파요.
    - ellos | [tien]en | Ellos tienen dos hijos. | 그 사람들은 아이가 둘 있어요.
- id: hablar
  meaningKo: 말하다
  isRegular: true
  noteKo: 규칙 동사예요. -ar를 떼고 -o, -as, -a, -amos, -an을 붙여요.
  sentences:
    - yo | habl[o] | Yo hablo un poco de español. | 저는 스페인어를 조금 해요.
    - tu | habl[as] | ¿Tú hablas inglés? | 너는 영어 할 줄 알아?
    - el | habl[a] | Ella habla muy rápido. | 그 사람은 말이 아주 빨라요.
    - nosotros | habl[amos] | Nosotros hablamos coreano. | 우리는 한국어를 해요.
    - ellos | habl[an] | Ellos hablan con el mesero. | 그 사람들은 종업원과 이야기해요.
- id: comer
  meaningKo: 먹다
  isRegular: true
  noteKo: 규칙 동사예요. -er를 떼고 -o, -es, -e, -emos, -en을 붙여요. 멕시코에서는 ‘점심을 먹다’라는 뜻도 돼요.
  respellings:
    como: kómo # The voice takes como for the unstressed conjunction.
  sentences:
    - yo | com[o] | Yo como mucha fruta. | 저는 과일을 많이 먹어요.
    - tu | com[es] | ¿Tú comes carne? | 너는 고기 먹어?
    - el | com[e] | Él come tacos sin cilantro. | 그 사람은 고수를 뺀 타코를 먹어요.
    - nosotros | com[emos] | Nosotros comemos a las dos. | 우리는 두 시에 점심을 먹어요.
    - ellos | com[en] | Ellas comen en el mercado. | 그 사람들은 시장에서 밥을 먹어요.
- id: vivir
  meaningKo: 살다
  isRegular: true
  noteKo: 규칙 동사예요. 어미가 comer와 같고, nosotros만 -imos로 달라요.
  sentences:
    - yo | viv[o] | Yo vivo en Seúl. | 저는 서울에 살아요.
    - tu | viv[es] | ¿Tú vives por aquí? | 너는 이 근처에 살아?
    - el | viv[e] | Ella vive con sus papás. | 그 사람은 부모님과 함께 살아요.
    - nosotros | viv[imos] | Nosotros vivimos en un departamento. | 우리는 아파트에 살아요.
    - ellos | viv[en] | Ellos viven cerca del centro. | 그 사람들은 시내 근처에 살아요.
- id: ir
  meaningKo: 가다
  isRegular: false
  noteKo: 원형과 달리 모두 v로 시작해요. 가는 곳 앞에는 a를 쓰고, a와 el이 만나면 al이 돼요.
  sentences:
    - yo | [voy] | Yo voy al aeropuerto. | 저는 공항에 가요.
    - tu | [vas] | ¿Tú vas a la fiesta? | 너는 파티에 가?
    - el | [va] | Él va a la farmacia. | 그 사람은 약국에 가요.
    - nosotros | [vamos] | Nosotros vamos al museo. | 우리는 박물관에 가요.
    - ellos | [van] | Ellas van en camión. | 그 사람들은 버스로 가요.
- id: querer
  meaningKo: 원하다, ~하고 싶다
  isRegular: false
  noteKo: 뒤에 명사나 동사 원형이 와요. 어간의 e가 ie로 바뀌지만 queremos는 그대로예요.
  sentences:
    - yo | [quier]o | Yo quiero un jugo de naranja. | 저는 오렌지 주스로 할게요.
    - tu | [quier]es | ¿Tú quieres ir al cine? | 너는 영화 보러 가고 싶어?
    - el | [quier]e | Ella quiere una talla más grande. | 그 사람은 더 큰 사이즈를 원해요.
    - nosotros | quer[emos] | Nosotros queremos dos boletos. | 우리는 표 두 장을 사고 싶어요.
    - ellos | [quier]en | Ellos quieren aprender coreano. | 그 사람들은 한국어를 배우고 싶어 해요.
- id: poder
  meaningKo: ~할 수 있다
  isRegular: false
  noteKo: 뒤에 동사 원형이 와요. 어간의 o가 ue로 바뀌지만 podemos는 그대로예요.
  sentences:
    - yo | [pued]o | Yo puedo pagar con tarjeta. | 저는 카드로 낼 수 있어요.
    - tu | [pued]es | ¿Tú puedes venir mañana? | 너는 내일 올 수 있어?
    - el | [pued]e | Él puede llevar la maleta. | 그 사람이 가방을 들어 줄 수 있어요.
    - nosotros | pod[emos] | Nosotros podemos esperar aquí. | 우리는 여기서 기다릴 수 있어요.
    - ellos | [pued]en | Ellas pueden llegar a las siete. | 그 사람들은 일곱 시에 도착할 수 있어요.
