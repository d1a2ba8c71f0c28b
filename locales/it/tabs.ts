export const tabs = {
  search: 'Cerca',
  browse: 'Sfoglia',
  favourites: 'Preferiti',
  more: 'Altro',
  cabinets: 'Armadietti',
};
