import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const BUNDLED_CATALOGUE = path.join(PROJECT_ROOT, 'assets/catalogue.db');
export const SAMPLE_DATASET = path.join(PROJECT_ROOT, 'dev/sample');
