# Spellings used for synthesis only, one word for one word. A topic script may add its own.

# Korean names and words
bulgogi: bulgógui
Busan: Busán
hanbok: jánbok
Jeju: Yéyu
Jimin: Yímin
Junho: Yúno
soju: sóyu

# Mexican names
Kahlo: Kálo
Oaxaca: Huajáca
oaxaqueña: huajaquéña
oaxaqueñas: huajaquéñas
oaxaqueño: huajaquéño
oaxaqueños: huajaquéños
Taxco: Tásco
Teotihuacan: Teotihuacán

# English loanwords
hobby: jóbi
jazz: yas
pizza: pítsa
selfie: sélfi
WhatsApp: guatsáp
wifi: wáifai

# Stressed words that the voice leaves unstressed
bajo: bájo
esa: ésa
esas: ésas
ese: ése
esos: ésos
esta: ésta
estas: éstas
este: éste
estos: éstos
hace: háce
ti: tí
una: úna
unas: únas
unos: únos
