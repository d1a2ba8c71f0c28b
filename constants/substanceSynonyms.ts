// A substance's usual name, then its other names, all without their salt words.
const TABLE = `
acetilcisteina = acetylcysteine = n-acetil-l-cisteina
acido acetilsalicilico = acetilsalicilato
acido alendronico = alendronato
acido ascorbico = ascorbato = vitamina c
acido carglumico = carglumic acid
acido clavulanico = clavulanato
acido clodronico = clodronato = clodronic acid
acido cromoglicico = cromoglicato
acido folinico = folinato
acido ialuronico = ialuronato
acido ibandronico = ibandronato
acido levofolinico = acido levo folinico = levofolinato
acido micofenolico = micofenolato = micofenolato mofetile
acido risedronico = risedronato = risedronate
acido valproico = valproato
acido zoledronico = zoledronato = zoledronic acid
adrenalina = epinefrina = adrenalinum
amifampridina = amifampridine
amorolfina = amorolfine
aprepitant = fosaprepitant
azatioprina = azathioprine
baclofene = baclofen
benzoilperossido = benzoil perossido = benzoile perossido = benzoperossido
betaina = betaine
betametasone = betametasone valero
bisoprololo = bisoprolol
blu di metilene = metiltioninio
busulfano = busulfan
butilscopolamina = butilbromuro di joscina = n-butilscopolamina = scopolamina butilbromuro
caffeina = caffeine
calcifediolo = calcifediol
calcipotriolo = calcipotriol
cannabidiolo = cannabidiolo (via sintetica)
cefacloro = cefaclor
cefazolina = cefazolina acida
cefixima = cefixime
cefpodoxima = cefpodoxime
ceftazidima = ceftazidima con
cefuroxima = acetossietilcefuroxima
certolizumab = certolizumab pegol
cianocobalamina = vitamina b12
citisina = citisiniclina
clobetasolo = clobetasol
colecalciferolo = vitamina d = vitamina d3
desametasone = dexametasone
doxorubicina = doxorubicin
ertugliflozin = ertugliflozin acido l-piroglutammico
estradiolo = estradiolo 17-beta
exemestane = exemestano
fenazone = phenazone
fentanil = fentanyl
ferro = maltobionato
fluconazolo = fluconazole
gabapentin = gabapentina
granisetron = granisetrone
ibuprofene = ibuprofen
idroclorotiazide = hydrochlorothiazide
idrossicarbamide = idroxicarbamide
idrossizina = idroxizina
idrossocobalamina = idrossicobalamina = idroxocobalamina
interferone beta-1a = interferone beta 1a
interferone beta-1b = interferone beta 1b
isoflurano = isoflurane
ketotifene = ketotifene acido
lacidipina = lacidipine
lamivudina = lamivudine
levocarnitina = l-carnitina interno
levocetirizina = levocetirizine
levofloxacina = levofloxacin
levotiroxina = levothyroxine
lidocaina = lidocaine
melfalan = melphalan
metilprednisolone = methylprednisolone
metoxsalene = metoxalene
naprossene = naproxene
nomegestrolo = nomegestrol
noradrenalina = norepinefrina
ofloxacina = ofloxacin
omega polienoici = omega polienoici (esteri etilici di acidi grassi polinsaturi) = omega-3-triglycerides incl. other esters and acids = acidi omega 3 esteri etilici 90 = omega 3 polinsaturi
ondansetron = ondansetrone
ossibuprocaina = oxibuprocaina
ossibutinina = oxibutinina
ossicodone = oxicodone
ossitocina = oxitocina
paracetamolo = paracetamol
pentossifillina = pentoxifillina
proguanile = proguanil
propiverina = propiverine
quetiapina = quetiapine
rosuvastatina = rosuvastatin
rupatadina = rupatadine
salbutamolo = salbutamol
senna = senna (glucosidi puri) = sennosidi a e b
silodosina = silodosin
spironolattone = spironolactone
tamsulosina = tamsulosin
terbinafina = terbinafine
tioconazolo = tioconazole
tossina botulinica di tipo a = tossina botulinica di clostridium botulinum tipo a
trabectedina = trabectedin
triossido di arsenico = acido arsenioso
triptofano = l-triptofano
trospio = trospium
umeclidinio = umeclidino
virus della rosolia ceppo wistar ra 27/3 (vivo,attenuato) = virus della rosolia ceppo wistar ra 27
`;

const ROWS = TABLE.trim()
  .split('\n')
  .map((line) => line.split(' = '));

export const USUAL_NAMES = new Map(
  ROWS.flatMap(([usual, ...others]) => others.map((other) => [other, usual])),
);

const ROWS_BY_USUAL_NAME = new Map(ROWS.map((names) => [names[0], names]));

export function everyNameOf(usualName: string): string[] {
  return ROWS_BY_USUAL_NAME.get(usualName) ?? [usualName];
}
