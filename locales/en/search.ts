export const search = {
  field: 'Search medicines',
  mode: {
    name: 'Name',
    ingredient: 'Ingredient',
    code: 'Code',
  },
  placeholder: {
    name: 'Name and strength',
    ingredient: 'Active ingredient',
    code: 'AIC code or barcode',
  },
  total_one: '{{count, number}} result',
  total_other: '{{count, number}} results',
  tooShort: 'Type at least {{min}} characters',
  noHistory: 'No searches yet',
  noHistoryHint: 'Look a medicine up by name, active ingredient or code. No connection is needed.',
  noMatch: 'No medicines match',
  noMatchHint: 'Check the spelling, or try fewer words.',
  noMedicines: 'No medicines are listed here',
  didYouMean: 'Did you mean “{{text}}”?',
  otherMode_one: '{{count, number}} result by {{mode}}',
  otherMode_other: '{{count, number}} results by {{mode}}',
};
