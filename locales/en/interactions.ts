export const interactions = {
  title: 'Interactions',
  filter: 'Filter by ingredient',
  filterHint: 'The filter reads active ingredients, not brand names.',
  contraindicated: 'Contraindicated in some cases',
  inLanguage: 'Text in {{language}}',
  with: 'With {{substances}}',
  noneListed: 'None listed in this source',
  notCovered: 'This substance is not covered by the source',
  noIngredients: 'The ingredients of this product are not known',
  partlyCovered: 'Not covered by the source: {{substances}}',
  caveat:
    'No source lists every interaction. Ask a doctor or pharmacist before you start, stop or change a medicine.',
  lacksIngredients:
    'This is a combination, but the catalogue names only one of its ingredients. The interactions of the others are missing.',
};
