export const more = {
  tools: 'Tools',
  dataDate: 'Data updated to',
  staleTitle: 'The data is {{months}} months old or more',
  staleHint: 'Prices, notes and warnings may have changed. Update the app to get new data.',
};
