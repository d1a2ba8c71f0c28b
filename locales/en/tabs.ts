export const tabs = {
  search: 'Search',
  browse: 'Browse',
};
