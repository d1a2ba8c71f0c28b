import type { en } from '@/locales/en';
import { common } from './common';
import { errors } from './errors';
import { format } from './format';
import { search } from './search';
import { sheet } from './sheet';
import { tabs } from './tabs';
import { vocabulary } from './vocabulary';

export const it: typeof en = { common, errors, format, search, sheet, tabs, vocabulary };
