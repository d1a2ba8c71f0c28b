export const favourites = {
  all: 'Tutti',
  empty: 'Tocca la stella di un farmaco per tenerlo qui.',
  emptyHint:
    'Dai la stessa etichetta ai farmaci di una persona: Albarello ti segnala le interazioni che trova tra loro.',
  emptyLabelHint: 'Tocca la stella nella scheda di un farmaco, poi scegli questa etichetta.',
  star: 'Preferito',
  unstar: 'Rimuovi',
  removed: '{{name}} rimosso dai preferiti',
  gone: 'Non più nel prontuario',
  goneHint: 'Questi sono i dati salvati. Le sue interazioni sono ancora controllate.',
  labels: 'Etichette',
  manageLabels: 'Gestisci le etichette',
  newLabel: 'Nuova etichetta',
  firstLabel: 'Crea un’etichetta',
  noLabels: 'Ancora nessuna etichetta',
  pickerHint:
    '{{name}} è tra i preferiti. Tra i farmaci con la stessa etichetta si controllano le interazioni.',
  medicines_one: '{{count, number}} farmaco',
  medicines_other: '{{count, number}} farmaci',
  deleteLabelText: 'Sarà tolta da tutti i preferiti. I farmaci restano.',
  labelHasWarnings: '{{name}}, con avvisi',
  unlabelled: '{{name}} rimosso da {{label}}',
};
