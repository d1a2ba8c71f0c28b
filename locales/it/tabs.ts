export const tabs = {
  search: 'Cerca',
};
