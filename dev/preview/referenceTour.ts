import type { Visitor } from './visitor';

const PLACES = {
  'detail-badges': '/medicine/099070017',
  pharmacology: '/medicine/099014019/pharmacology',
  'leaflet-missing': '/medicine/099103018/leaflet',
  equivalents: '/medicine/099029023/equivalents',
  'equivalents-none': '/medicine/099037018/equivalents',
  interactions: '/medicine/099014019/interactions',
  'interactions-not-covered': '/medicine/099093015/interactions',
  'same-ingredient': '/medicine/099074015/same-ingredient',
  'same-group': '/medicine/099074015/same-group',
  card: '/medicine/099074015/card',
  browse: '/browse',
  'atc-roots': '/atc',
  'atc-level': '/atc/N02A',
  manufacturers: '/manufacturers',
  manufacturer: '/manufacturers/1',
  'regulator-notes': '/regulator-notes',
  'regulator-note': '/regulator-notes/E5',
  about: '/about',
  'not-found': '/nowhere',
};

async function openingStates(visitor: Visitor) {
  const { page, t, look } = visitor;
  await page.route('**/*.db', () => {});
  await visitor.open('/browse');
  await page.getByLabel(t('common.loading')).waitFor();
  await look('loading');

  await page.route('**/*.db', (route) => route.abort());
  await visitor.open('/');
  await visitor.see(t('errors.catalogueTitle'));
  await look('catalogue-error');
  await page.unrouteAll();
}

async function searching(visitor: Visitor) {
  const { t, look } = visitor;
  await visitor.open('/');
  await visitor.see(t('search.noHistory'));
  await look('search-empty');
  await visitor.type(t('search.field'), 'tensalva');
  await look('search-no-match');
  await visitor.press(t('search.didYouMean', { text: 'tensalba' }));
  await look('search');
  await visitor.press(t('filters.title'));
  await look('filters');
  await visitor.press(`${t('filters.lactoseFree')}: ${t('common.yes')}`, 'radio');
  await visitor.press(t('common.done'));

  await visitor.press(t('search.mode.leaflet'), 'radio');
  await visitor.type(t('search.field'), 'acidita');
  await visitor.see('acidità');
  await look('search-leaflet');
  await visitor.press('acidità');
  await look('detail');
  await visitor.press(t('reader.leaflet'));
  await visitor.see(t('reader.hit', { position: 1, total: 1 }));
  await look('reader');
  await visitor.press(t('reader.sections'));
  await look('reader-sections');

  await visitor.open('/');
  await visitor.press('acidita');
  await visitor.press(t('folders.save'));
  await look('name-prompt');
  await visitor.press(t('common.save'));
}

async function scanning(visitor: Visitor) {
  const { t, look } = visitor;
  await visitor.open('/scanner');
  await visitor.press('Shared EAN');
  await look('scanner-several');
  await visitor.press(t('scanner.again'));
  await visitor.press('Unknown');
  await look('scanner');
  await visitor.press('Expired box');
  await visitor.see(t('scanner.lot', { lot: 'L02B' }));
  await look('detail-expired-box');
  await visitor.scrollDown();
  await look('detail-table');
}

/** A pharmacist's side of the app, on the sample catalogue. */
export async function referenceTour(visitor: Visitor): Promise<void> {
  await openingStates(visitor);
  await searching(visitor);
  await scanning(visitor);
  for (const [name, url] of Object.entries(PLACES)) {
    await visitor.open(url);
    await visitor.see(visitor.t('common.sampleData'));
    await visitor.look(name);
  }
}
