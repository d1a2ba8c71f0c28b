function words(text: string): Set<string> {
  return new Set(text.trim().split(/\s+/));
}

/** Water and filler: they never tell two ingredients apart. */
export const FILLER_WORDS = words(`
  anidra anidro biidrata biidrato decaidrato diidrata diidrato emidrato emieptaidrato emiidrata emiidrato
  emipentaidrato eptaidrato esaidrato idrata idrato monoidrata monoidrato pentaidrato sesquidrato
  sesquiidrato tetraidrato triidrata triidrato sale (monoidrato) (td)
`);

/** Salts, esters and preparations: they name a form of a substance, not the substance. */
export const SALT_WORDS = words(`
  alluminio bisodico calcica calcico calcio dipotassico disodica disodico disodio ferrico ferro
  ferroso litio magnesiaco magnesio monosodico potassica potassico potassio sodica sodico sodio
  sodium calcium tetrasodio trisodico zinco

  arginina benzatinica colina dietilammina dietilammonio epolamina erbumina lisina meglumina
  olamina tert-butilamina trometamina trometamolo dietilamina dimeglumina idrossietilpirrolidina
  isobutanolammonio

  aceponato acetato acetonide aspartato benzoato besilato bicarbonato bicloridrato bisolfato
  bitartrato bromide bromidrato bromuro butirrato caproato carbonato citrato cloridrato
  cloroidrato cloruro decanoato diacetato diaspartato dicloridrato dicloruro difosfato difumarato
  digluconato diidrocloruro diisetionato dimaleato dipropionato disolfato embonato emifumarato
  emisuccinato emitartrato enantato esacetato esilato etanolato etilsuccinato fendizoato
  fenilpropionato fosfato fumarato furoato glicinato gluconato hydrochloride iclato idrocloridrato
  idrocloruro idrogeno idrogenomalato idrogenosolfato idrossido isetionato isocaproato l-malato
  lattato lattobionato malato maleato mesilato metansolfonato metil-solfato metilsolfato
  monocloridrato nitrato ossalato ossido palmitato pamoato pidolato pivalato propionato resinato
  solfato stearato succinato tartarato tartrato tosilato trifenatato undecanoato valerato xinafoato
  acetate cloridrata diidrogeno rodanato (d,l)-lattato

  axetil cilexetil etexilato fosamil medoxomil pivoxil proxetil

  alfaciclodestrina base betaciclodestrina cristallina liofilizzato liposomal macrocristalli
  propanediolo racemica trivalente
  bibasico dibasico leggero micronizzata micronizzato monobasico precipitato purificato
  ricombinante sterile tribasico estratto fluido secco foglia foglie frutti polverizzata
`);

/** A salt made only of the words above is its mineral, where it has one of these. */
export const MINERALS: Record<string, string | undefined> = {
  calcio: 'calcio',
  ferrico: 'ferro',
  ferro: 'ferro',
  ferroso: 'ferro',
  litio: 'litio',
  magnesio: 'magnesio',
  potassio: 'potassio',
  zinco: 'zinco',
};
