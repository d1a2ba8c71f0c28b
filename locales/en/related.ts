export const related = {
  title: 'Related',
  group: 'Same group',
  ingredient: 'Same ingredient',
  atc: 'Same ATC class',
  manufacturer: 'Same manufacturer',
};
