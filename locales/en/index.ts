import { about } from './about';
import { backup } from './backup';
import { browse } from './browse';
import { cabinets } from './cabinets';
import { check } from './check';
import { common } from './common';
import { equivalents } from './equivalents';
import { errors } from './errors';
import { favourites } from './favourites';
import { filters } from './filters';
import { folders } from './folders';
import { format } from './format';
import { history } from './history';
import { interactions } from './interactions';
import { more } from './more';
import { notes } from './notes';
import { reader } from './reader';
import { refusals } from './refusals';
import { regulatorNotes } from './regulatorNotes';
import { related } from './related';
import { reminders } from './reminders';
import { scanner } from './scanner';
import { search } from './search';
import { share } from './share';
import { sheet } from './sheet';
import { store } from './store';
import { sync } from './sync';
import { tabs } from './tabs';
import { vocabulary } from './vocabulary';
import { wallet } from './wallet';

export const en = {
  about,
  backup,
  browse,
  cabinets,
  check,
  common,
  equivalents,
  errors,
  favourites,
  filters,
  folders,
  format,
  history,
  interactions,
  more,
  notes,
  reader,
  refusals,
  regulatorNotes,
  related,
  reminders,
  scanner,
  search,
  share,
  sheet,
  store,
  sync,
  tabs,
  vocabulary,
  wallet,
};
