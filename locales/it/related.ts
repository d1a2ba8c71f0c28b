export const related = {
  title: 'Correlati',
  group: 'Stesso gruppo',
  ingredient: 'Stesso principio attivo',
  atc: 'Stessa classe ATC',
  manufacturer: 'Stessa azienda',
};
