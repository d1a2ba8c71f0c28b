import { common } from './common';
import { errors } from './errors';
import { format } from './format';
import { search } from './search';
import { sheet } from './sheet';
import { tabs } from './tabs';
import { vocabulary } from './vocabulary';

export const en = { common, errors, format, search, sheet, tabs, vocabulary };
