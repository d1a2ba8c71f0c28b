export const regulatorNotes = {
  title: 'Regulator notes',
  count_one: '{{count, number}} note',
  count_other: '{{count, number}} notes',
  read: 'Read note {{number}}',
  text: 'Full text',
  medicines: 'Linked medicines',
  byIngredient:
    'Reimbursed packs are linked to this note by ingredient. The note may cover only some of their forms or uses.',
  gaps: '[…] marks a table or figure left out',
  noMedicines: 'No medicines are linked to this note',
  noMedicinesHint: 'Its text says which medicines it concerns.',
};
