export const errors = {
  catalogueTitle: 'Impossibile aprire il prontuario',
  catalogueHint:
    'Controlla che il telefono abbia spazio libero. Se succede ancora, aggiorna l’app.',
  crashTitle: 'Qualcosa non ha funzionato',
  crashHint: 'Ciò che hai salvato è ancora su questo telefono.',
  notFoundHeader: 'Non trovato',
  notFoundTitle: 'Non c’è nulla a questo indirizzo',
  notFoundHint: 'Il link potrebbe essere errato, oppure ciò a cui rimandava non c’è più.',
  goToSearch: 'Vai alla ricerca',
  link: 'Nessuna app di questo telefono può aprire il link',
  save: 'Impossibile salvare. Controlla che il telefono abbia spazio libero e riprova.',
  userDataTitle: 'Impossibile leggere i tuoi dati',
  userDataHint: 'Nulla è stato cancellato.',
  corruptTitle_one: '{{count, number}} elemento salvato è illeggibile',
  corruptTitle_other: '{{count, number}} elementi salvati sono illeggibili',
  corruptHint:
    'Tutto il resto è qui e nulla è stato cancellato. Controlla che i tuoi elenchi siano completi.',
};
