import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { escapeRegExp } from 'es-toolkit/string';

import { App } from '@/app/App';
import type { BarcodeFormat } from '@/domain/barcode';

import type { TestPhone } from './createTestPhone';

/** A string matches a whole accessibility label, or its first part before a comma. */
type Label = string | RegExp;

export async function renderApp({ dependencies }: Pick<TestPhone, 'dependencies'>) {
  dependencies.splashScreen.hide.mockClear();
  const view = await render(<App dependencies={dependencies} />);
  await waitFor(() => expect(dependencies.splashScreen.hide).toHaveBeenCalled());
  return view;
}

/** Presses the last enabled match, which is the topmost one when a sheet covers a screen. */
export async function pressControl(role: string, label: Label) {
  const name = typeof label === 'string' ? new RegExp(`^${escapeRegExp(label)}($|,)`) : label;
  const controls = await screen.findAllByRole(role, { name, disabled: false, busy: false });
  await fireEvent.press(controls.at(-1)!);
}

export const pressButton = (name: Label) => pressControl('button', name);
export const selectOption = (name: Label) => pressControl('radio', name);
export const openTab = (name: Label) => pressControl('tab', name);

export async function typeText(label: Label, text: string) {
  const inputs = await screen.findAllByLabelText(label);
  await fireEvent.changeText(inputs.at(-1)!, text);
}

export async function typeOnKeypad(decimalText: string) {
  for (const character of decimalText) await pressButton(character === '.' ? 'Decimal point' : character);
}

export async function fillNumberField(label: Label, decimalText: string) {
  await pressButton(label);
  await screen.findByRole('button', { name: 'Done' });
  await typeOnKeypad(decimalText);
  await pressButton('Done');
}

/** Shows a code to the open camera, after any previous code has left the view. */
export async function scanCode(
  { dependencies }: Pick<TestPhone, 'dependencies'>,
  data: string,
  format: BarcodeFormat = 'ean13',
) {
  await screen.findByRole('img', { name: 'Camera' });
  dependencies.clock.advanceTime(1000);
  await act(async () => dependencies.barcodeScanner.simulateScan(data, format));
}
