export const scanner = {
  title: 'Scansiona una confezione',
  hint: 'Inquadra il codice a barre o il codice quadrato',
  torch: 'Torcia',
  code: 'Scrivi il codice',
  codePlaceholder: 'A e nove cifre',
  lookUp: 'Cerca il codice',
  several: 'Più confezioni hanno questo codice. Scegli la tua.',
  again: 'Scansiona di nuovo',
  deniedTitle: 'L’accesso alla fotocamera è disattivato',
  deniedHint:
    'Albarello usa la fotocamera solo per leggere il codice della confezione e non conserva immagini. Puoi anche scrivere il codice.',
  allow: 'Consenti la fotocamera',
  failedTitle: 'La fotocamera non si è avviata',
  failedHint: 'Puoi scrivere il codice stampato sotto le barre.',
  notAPackCode: {
    title: 'Non è il codice della confezione',
    text: 'Inquadra le barre sopra la «A» seguita da nove cifre, oppure il codice quadrato.',
  },
  wrongCheckDigit: {
    title: 'Codice non presente in archivio',
    text: 'La cifra di controllo è errata: forse è stato letto o scritto male.',
  },
  notInCatalogue: {
    title: 'Codice non presente in archivio',
    text: 'Prova un altro codice della confezione, o scrivi quello che inizia con «A».',
  },
  locked: {
    title: 'È un parafarmaco',
    text: 'Per aprirne la scheda, sblocca l’estensione Parafarmaci nel Negozio.',
  },
  lot: 'Lotto {{lot}}',
  noExpiry: 'Il codice di questa scatola non indica la scadenza',
  boxExpires: 'Scadenza di questa scatola: {{date}}',
  boxExpired: 'Questa scatola è scaduta: {{date}}',
};
