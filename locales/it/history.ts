export const history = {
  title: 'Cronologia',
  recent: 'Recenti',
  pastSearch: 'Ricerca precedente',
  clear: 'Cancella tutto',
  clearQuestion: 'Cancellare la cronologia?',
  clearText:
    'Le ricerche e i farmaci aperti saranno dimenticati, anche sui dispositivi sincronizzati.',
};
