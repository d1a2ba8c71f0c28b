export const tabs = {
  search: 'Search',
  browse: 'Browse',
  favourites: 'Favourites',
  more: 'More',
  cabinets: 'Cabinets',
};
