# Spellings used for synthesis only, one word for one word. A topic script may add its own.
Junho: Yúno
Oaxaca: Guajáca
wifi: wáifai
