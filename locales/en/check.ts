export const check = {
  title: 'Check interactions',
  againstOthers: 'Check against other medicines',
  ofLabel: 'Interactions: {{name}}',
  addBySearch: 'Add by search',
  addByScan: 'Add by scan',
  needsTwo: 'Add at least two medicines to check them against each other.',
  pairs_one: '{{count, number}} interaction among these medicines',
  pairs_other: '{{count, number}} interactions among these medicines',
  worst: 'Most serious: {{severity}}',
  noPairs: 'This source lists no pair among these. That does not prove them safe together.',
  duplicates: 'The same substance is in more than one medicine',
  unchecked: 'Could not be checked: {{names}}.',
  local:
    'Applied locally: {{names}}. This warning may not apply, but some local forms are absorbed: ask a pharmacist.',
};
