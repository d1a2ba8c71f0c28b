export const tabs = {
  search: 'Search',
};
