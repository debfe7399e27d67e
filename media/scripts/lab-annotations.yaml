# Positions of sounds in the Lab clips that have no phone timings: the Spain voice (_es), and any
# studio recording (_mx). Each range is [start, end] in milliseconds of assets/audio/lab/<name>.m4a,
# read from its spectrogram. Markup replaces the word as the input of the Spain voice.
pero_es:
  markup: péro
  rhotic: [245, 290]
perro_es:
  rhotic: [246, 356]
cero_es:
  fricative: [136, 211]
  rhotic: [331, 376]
cerro_es:
  fricative: [136, 211]
  rhotic: [331, 441]
celo_es:
  fricative: [136, 211]
caro_es:
  rhotic: [267, 312]
carro_es:
  rhotic: [264, 374]
papa_es:
  vowels: [[120, 250], [375, 515]]
papa_final_es:
  markup: <pitch level="85"><phoneme ph="pa"/></pitch><pitch level="112"><speed level="65">pá</speed></pitch>
  vowels: [[200, 315], [465, 655]]
hablo_es:
  vowels: [[137, 272], [437, 587]]
hablo_final_es:
  markup: <pitch level="85"><phoneme ph="a"/></pitch><pitch level="105"><speed level="65">bló</speed></pitch>
  vowels: [[127, 242], [462, 632]]
celebre_initial_es:
  fricative: [136, 211]
  vowels: [[231, 331], [396, 491], [641, 801]]
celebre_es:
  markup: <pitch level="85"><phoneme ph="Te"/></pitch>lébre
  fricative: [141, 216]
  vowels: [[236, 316], [406, 536], [691, 856]]
celebre_final_es:
  markup: <pitch level="82"><phoneme ph="Te.le"/></pitch><pitch level="115"><speed level="65">bré</speed></pitch>
  fricative: [133, 208]
  vowels: [[228, 308], [388, 483], [668, 863]]
doce_es:
  fricative: [362, 492]
trece_es:
  fricative: [363, 498]
seiscientos_es:
  fricative: [566, 646]
setecientos_es:
  fricative: [531, 649]
fino_es:
  fricative: [125, 235]
caza_es:
  fricative: [292, 417]
