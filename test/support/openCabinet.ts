import { aCabinet, type ItemFacts } from './cabinets';
import { aPhone, press, startApp } from './phone';

/** Starts a phone that owns the add-on, on the page of a cabinet that holds these items. */
export async function openCabinet(items: ItemFacts[] = [], phone = aPhone()) {
  phone.billing.setOwned('cabinets', true);
  if (items.length > 0) await phone.notificationPermission.ask();
  const { cabinetId } = await aCabinet(items, phone);
  const app = await startApp('/cabinets', phone);
  await press('Home');
  return { phone, app, cabinetId };
}
