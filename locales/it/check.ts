export const check = {
  title: 'Verifica interazioni',
  againstOthers: 'Verifica con altri farmaci',
  ofLabel: 'Interazioni: {{name}}',
  addBySearch: 'Cerca un farmaco',
  addByScan: 'Scansiona',
  needsTwo: 'Aggiungi almeno due farmaci per verificarli tra loro.',
  pairs_one: '{{count, number}} interazione tra questi farmaci',
  pairs_other: '{{count, number}} interazioni tra questi farmaci',
  worst: 'Livello più alto: {{severity}}',
  noPairs:
    'In questa fonte non figura un’interazione tra questi farmaci. Ciò non prova che associarli sia sicuro.',
  duplicates: 'Lo stesso principio attivo è in più farmaci',
  unchecked: 'Non verificabili: {{names}}.',
  local:
    'Per uso locale: {{names}}. L’avviso potrebbe non valere, ma alcune forme locali sono assorbite: chiedi al farmacista.',
};
