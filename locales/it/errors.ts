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
};
