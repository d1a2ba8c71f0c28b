export const more = {
  tools: 'Strumenti',
  dataDate: 'Aggiornamento dei dati',
  staleTitle: 'I dati hanno almeno {{months}} mesi',
  staleHint:
    'Prezzi, Note e avvertenze potrebbero essere cambiati. Aggiorna l’app per avere i nuovi dati.',
};
