export const search = {
  field: 'Cerca farmaci',
  mode: {
    name: 'Nome',
    ingredient: 'Principio attivo',
    code: 'Codice',
  },
  placeholder: {
    name: 'Nome e dosaggio',
    ingredient: 'Principio attivo',
    code: 'Codice AIC o a barre',
  },
  total_one: '{{count, number}} risultato',
  total_other: '{{count, number}} risultati',
  tooShort: 'Scrivi almeno {{min}} caratteri',
  noHistory: 'Ancora nessuna ricerca',
  noHistoryHint: 'Cerca un farmaco per nome, principio attivo o codice. Non serve la connessione.',
  noMatch: 'Nessun farmaco corrisponde',
  noMatchHint: 'Controlla come è scritto, o prova con meno parole.',
  noMedicines: 'Nessun farmaco in questo elenco',
  didYouMean: 'Forse cercavi «{{text}}»?',
  otherMode_one: '{{count, number}} risultato per {{mode}}',
  otherMode_other: '{{count, number}} risultati per {{mode}}',
};
