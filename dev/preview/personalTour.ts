import { monthOf, toDay } from '@/utils/expiry';
import type { Visitor } from './visitor';

const LABELLED = ['099014019', '099015012', '099037018', '099093015', '099074015', '099079016'];

async function lookAtEach(visitor: Visitor, routes: string[], suffix = '') {
  for (const route of routes) {
    await visitor.open(`/${route}`);
    await visitor.see(visitor.t('common.sampleData'));
    await visitor.look(route + suffix);
  }
}

async function labelling(visitor: Visitor) {
  const { t, look } = visitor;
  await visitor.open('/labels');
  await visitor.press(t('favourites.firstLabel'));
  await visitor.type(t('common.chooseName'), 'Mamma');
  await visitor.press(t('common.save'));
  for (const aic of LABELLED) {
    await visitor.open(`/medicine/${aic}`);
    await visitor.press(t('favourites.star'));
    await visitor.press('Mamma', 'checkbox');
  }
  await look('label-picker');
  await visitor.press(t('common.done'));

  await visitor.press(t('notes.add'));
  await visitor.type(t('notes.mine'), 'Chiedere al medico');
  await look('note-editor');
  await visitor.press(t('common.back'));
  await visitor.press(t('share.title'));
  await look('share');

  await visitor.open('/favourites');
  await visitor.press('Mamma', 'radio');
  await visitor.see(t('check.duplicates'));
  await look('favourites');
  await visitor.press(t('check.pairs', { count: 3 }));
  await visitor.see('Acido acetilsalicilico + warfarin');
  await look('label-interactions');
}

async function checking(visitor: Visitor) {
  const { t, look } = visitor;
  await visitor.open(`/check?aic=${LABELLED[0]}`);
  await visitor.press(t('check.addBySearch'));
  await look('picker');
  await visitor.type(t('search.field'), 'micosalvia');
  await visitor.press('MICOSALVIA');
  await visitor.see(t('check.pairs', { count: 1 }));
  await look('check');
}

async function stocking(visitor: Visitor) {
  const { t, look } = visitor;
  await visitor.open('/cabinets');
  await visitor.press(t('store.open'));
  await look('store');
  await visitor.press(`${t('store.cabinets.name')} ·`);
  await visitor.press(`${t('store.parapharmacy.name')} ·`);
  await visitor.press(t('common.back'));
  await look('cabinets-none');
  await visitor.press(t('cabinets.first'));
  await visitor.press(t('common.save'));
  await look('cabinet-empty');

  for (const box of ['GS1 box', 'Expired box']) {
    await visitor.press(t('cabinets.addItem'));
    await visitor.press(t('scanner.title'));
    await visitor.press(box);
    await visitor.press(t('common.save'));
  }
  await visitor.press(t('cabinets.addItem'));
  await look('cabinet-add');
  await visitor.press(t('cabinets.custom'));
  await visitor.type(t('cabinets.field.customName'), 'Vitamina D');
  await visitor.press(t('common.save'));
  await look('item-form-error');
  await visitor.type(t('cabinets.field.expiry'), monthOf(toDay(Date.now())));
  await visitor.press(t('common.save'));
  await visitor.see(t('cabinets.stats.soon'));
  await look('cabinet');

  await visitor.press(t('common.back'));
  await visitor.pressInDevPanel('Refund cabinets');
  await visitor.see(t('cabinets.readOnly'));
  await look('cabinets-read-only');
}

async function syncing(visitor: Visitor) {
  await visitor.open('/more');
  await visitor.pressInDevPanel('Cloud: fail or recover');
  await visitor.press('iCloud', 'switch');
  await visitor.press(visitor.t('common.retry'));
  await visitor.look('sync-error');
}

/** A caregiver's side of the app, on the sample catalogue. */
export async function personalTour(visitor: Visitor): Promise<void> {
  await lookAtEach(visitor, ['favourites', 'labels', 'notes', 'check', 'cabinets'], '-at-first');
  await labelling(visitor);
  await checking(visitor);
  await stocking(visitor);
  await lookAtEach(visitor, [
    'parapharmacy',
    'labels',
    'notes',
    'history',
    'smart-folders',
    'more',
  ]);
  await syncing(visitor);
}
