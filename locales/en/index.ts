import { browse } from './browse';
import { common } from './common';
import { equivalents } from './equivalents';
import { errors } from './errors';
import { filters } from './filters';
import { format } from './format';
import { interactions } from './interactions';
import { reader } from './reader';
import { regulatorNotes } from './regulatorNotes';
import { related } from './related';
import { scanner } from './scanner';
import { search } from './search';
import { sheet } from './sheet';
import { tabs } from './tabs';
import { vocabulary } from './vocabulary';

export const en = {
  browse,
  common,
  equivalents,
  errors,
  filters,
  format,
  interactions,
  reader,
  regulatorNotes,
  related,
  scanner,
  search,
  sheet,
  tabs,
  vocabulary,
};
