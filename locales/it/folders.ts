export const folders = {
  title: 'Cartelle smart',
  save: 'Salva come cartella smart',
  new: 'Nuova cartella smart',
  saved: 'Salvata. La trovi in Altro, tra le cartelle smart.',
  deleteText: 'Sarà eliminata solo la ricerca salvata.',
  empty: 'Ancora nessuna cartella smart',
  emptyHint:
    'Fai una ricerca e tocca «Salva come cartella smart». I risultati seguono ogni aggiornamento dei dati.',
};
