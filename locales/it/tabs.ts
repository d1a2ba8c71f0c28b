export const tabs = {
  search: 'Cerca',
  browse: 'Sfoglia',
};
