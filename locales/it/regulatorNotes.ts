export const regulatorNotes = {
  title: 'Note AIFA',
  count_one: '{{count, number}} nota',
  count_other: '{{count, number}} note',
  read: 'Leggi la Nota {{number}}',
  text: 'Testo',
  medicines: 'Farmaci in nota',
  byIngredient:
    'Le confezioni rimborsate sono collegate a questa Nota per principio attivo. La Nota può riguardarne solo alcune forme o indicazioni.',
  gaps: '[…] indica una tabella o una figura omessa',
  noMedicines: 'Nessun farmaco è collegato a questa Nota',
  noMedicinesHint: 'Il testo indica a quali farmaci si applica.',
};
