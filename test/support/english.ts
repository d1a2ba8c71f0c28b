import { createI18n } from '@/services/i18n';

export const english = createI18n(['en-GB']);
