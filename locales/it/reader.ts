export const reader = {
  leaflet: 'Foglietto illustrativo',
  pharmacology: 'Farmacologia',
  informationSheet: 'Scheda informativa',
  find: 'Trova nel testo',
  hit: '{{position}} di {{total}}',
  noHits: 'Non trovato in questo testo',
  previous: 'Risultato precedente',
  next: 'Risultato successivo',
  sections: 'Paragrafi',
  dated: 'Data del documento: {{date}}',
  undated: 'Data del documento non nota',
  missing: 'Non disponibile',
  missingHint: 'Il prontuario non contiene questo testo per questo prodotto.',
  officialPdf: 'Apri il PDF ufficiale AIFA',
  needsConnection: 'Serve la connessione',
  severalLeaflets:
    'Questo testo contiene più foglietti. Controlla di leggere quello del tuo dosaggio e della tua forma.',
};
