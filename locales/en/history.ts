export const history = {
  title: 'History',
  recent: 'Recent',
  pastSearch: 'Past search',
  clear: 'Clear all',
  clearQuestion: 'Clear all history?',
  clearText: 'Past searches and opened medicines are forgotten, on synced devices too.',
};
