export const interactions = {
  title: 'Interazioni',
  filter: 'Filtra per principio attivo',
  filterHint: 'Il filtro cerca tra i principi attivi, non tra i nomi commerciali.',
  contraindicated: 'Controindicata in alcuni casi',
  inLanguage: 'Testo in {{language}}',
  with: 'Con {{substances}}',
  noneListed: 'Nessuna riportata in questa fonte',
  notCovered: 'La fonte non tratta questo principio attivo',
  noIngredients: 'I principi attivi di questo prodotto non sono noti',
  partlyCovered: 'La fonte non tratta: {{substances}}',
  caveat:
    'Nessuna fonte riporta tutte le interazioni. Chiedi al medico o al farmacista prima di iniziare, sospendere o cambiare un farmaco.',
  lacksIngredients:
    'È un’associazione, ma il prontuario ne indica un solo principio attivo. Mancano le interazioni degli altri.',
};
