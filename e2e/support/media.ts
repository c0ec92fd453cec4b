import { resolve } from 'node:path';
import type { Phone } from './Phone';

const ASSET_DIRECTORY = resolve(__dirname, '../../server/dev/sample/assets/photos');

/** Taps the control that opens the picker, and chooses sample files such as `stadium.jpg`. */
export async function pickSampleFiles(
  phone: Phone,
  controlName: string,
  ...fileNames: string[]
): Promise<void> {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(controlName);
  await (await chooser).setFiles(fileNames.map(fileName => resolve(ASSET_DIRECTORY, fileName)));
}

export async function longPressControl(phone: Phone, name: string | RegExp): Promise<void> {
  await phone.getControl(name).hover();
  await phone.page.mouse.down();
  await phone.getControl('Cancel').waitFor();
  await phone.page.mouse.up();
}
