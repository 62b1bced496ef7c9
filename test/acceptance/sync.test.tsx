import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { View } from 'react-native';

import { App } from '@/app/App';
import { createProduct } from '@/services/catalog/createProduct';
import { getProductSummary } from '@/services/catalog/productSummary';
import { updateProduct } from '@/services/catalog/updateProduct';
import { createCustomer } from '@/services/customers/createCustomer';
import { recordCustomerPayment } from '@/services/customers/recordCustomerPayment';
import { openShift } from '@/services/shifts/openShift';
import { dumpSharedRows } from '@test/simulation/syncAssertions';
import { createEmptyPhone, createTestPhone, type TestPhone } from '@test/support/createTestPhone';
import { restartPhone } from '@test/support/restoreBackup';
import { sellProduct } from '@test/support/sellProduct';

type AppInstance = ReturnType<typeof createAppInstance>;

/** Drives one of two apps that are mounted side by side. */
function createAppInstance(testID: string, { dependencies }: TestPhone) {
  const view = within(screen.getByTestId(testID));
  return {
    view,
    dependencies,
    async pressControl(label: string, role = 'button') {
      const controls = await view.findAllByRole(role, { name: new RegExp(`^${label}($|,)`), busy: false });
      await fireEvent.press(controls.at(-1)!);
    },
    async readCode(name: string): Promise<string> {
      return (await view.findByRole('img', { name })).props.testID;
    },
    async scanCode(text: string) {
      await view.findByRole('img', { name: 'Camera' });
      await act(async () => dependencies.barcodeScanner.simulateScan(text, 'qr'));
    },
  };
}

async function renderTwoApps(ownerPhone: TestPhone, staffPhone: TestPhone) {
  await render(
    <>
      <View testID="owner">
        <App dependencies={ownerPhone.dependencies} />
      </View>
      <View testID="staff">
        <App dependencies={staffPhone.dependencies} />
      </View>
    </>,
  );
  return { owner: createAppInstance('owner', ownerPhone), staff: createAppInstance('staff', staffPhone) };
}

/** Scans whichever frame the sender shows, until the receiver closes its camera. */
async function transferByQr(sender: AppInstance, receiver: AppInstance) {
  await receiver.view.findByRole('img', { name: 'Camera' });
  await sender.pressControl('Show QR code');
  await waitFor(
    () => {
      if (!receiver.view.queryByRole('img', { name: 'Camera' })) return;
      const frame = sender.view.getByRole('img', { name: 'Transfer QR code' }).props.testID;
      receiver.dependencies.barcodeScanner.simulateScan(frame, 'qr');
      throw new Error('Transfer is incomplete');
    },
    { timeout: 60_000 },
  );
}

async function transferAsFile(sender: AppInstance, receiver: AppInstance) {
  const { shareFile } = sender.dependencies.sharing;
  shareFile.mockClear();
  await sender.pressControl('Send as a file');
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  const [uri] = shareFile.mock.lastCall;
  const { length: byteCount } = await sender.dependencies.fileSystem.readFile(uri);
  receiver.dependencies.documentPicker.pickFile.mockResolvedValueOnce({
    uri,
    name: 'received.zip',
    byteCount,
  });
  await receiver.pressControl('Pick a file instead');
}

async function completeInvitation(owner: AppInstance, staff: AppInstance, transferData: typeof transferByQr) {
  await owner.pressControl('Settings', 'tab');
  await owner.pressControl('Invite device');
  await owner.pressControl('Create invitation');
  await staff.pressControl('Join by invitation');
  await staff.scanCode(await owner.readCode('Invitation QR code'));
  await owner.pressControl('Next: scan reply');
  await owner.scanCode(await staff.readCode('Reply QR code'));
  await staff.pressControl('Next: receive data');
  await transferData(owner, staff);
  await owner.pressControl('Done');
  await staff.pressControl('Settings', 'tab');
}

async function completeSync(owner: AppInstance, staff: AppInstance, transferData: typeof transferByQr) {
  await staff.pressControl('Sync with another phone');
  await staff.pressControl('Send changes');
  await owner.pressControl('Sync with another phone');
  await owner.pressControl('Receive changes');
  await transferData(staff, owner);
  await staff.pressControl('Next: receive');
  await transferData(owner, staff);
  await owner.pressControl('Finish');
  await staff.view.findByRole('button', { name: 'Done' });
}

/** Renders an owner's phone with one product and one debtor, and invites a staff phone. */
async function renderJoinedApps(transferData: typeof transferByQr) {
  const ownerPhone = await createTestPhone();
  const ownerContext = ownerPhone.context;
  const product = await createProduct(ownerContext, { name: 'Milk', salePrice: 200, quantity: 10_000 });
  const customer = await createCustomer(ownerContext, { name: 'Customer A', openingBalance: 2000 });
  const joiningPhone = await createEmptyPhone();
  const { owner, staff } = await renderTwoApps(ownerPhone, joiningPhone);
  await completeInvitation(owner, staff, transferData);
  const { context: staffContext } = await restartPhone(joiningPhone);
  return { owner, staff, ownerContext, staffContext, product, customer };
}

/** Syncs a shift, two sales and a payment from the staff phone, and a price change from the owner's. */
async function renderSyncedApps(transferData: typeof transferByQr) {
  const apps = await renderJoinedApps(transferData);
  const { owner, staff, ownerContext, staffContext, product, customer } = apps;
  await openShift(staffContext, { openingFloat: 0 });
  await sellProduct(staffContext, product);
  await sellProduct(staffContext, product);
  await recordCustomerPayment(staffContext, { customerId: customer.id, amount: 500, method: 'cash' });
  await updateProduct(ownerContext, { productId: product.id, salePrice: 250 });
  await completeSync(owner, staff, transferData);
  return apps;
}

describe.each([
  ['QR', transferByQr],
  ['file', transferAsFile],
])('transfer by %s', (_transportName, transferData) => {
  test("an invitation copies the owner's catalog to the staff phone", async () => {
    const { staffContext, product } = await renderJoinedApps(transferData);

    expect(await getProductSummary(staffContext, { productId: product.id })).toMatchObject({
      salePrice: 200,
      quantity: 10_000,
    });
  });

  test('a sync shows on each phone the changes that it received', async () => {
    const { owner, staff } = await renderSyncedApps(transferData);

    expect(await owner.view.findByText('2 sales, 1 payment, 1 shift')).toBeOnTheScreen();
    expect(await staff.view.findByText('1 product update')).toBeOnTheScreen();
  });

  test('a sync gives both phones the same merged rows', async () => {
    const { ownerContext, staffContext, product } = await renderSyncedApps(transferData);

    expect(await getProductSummary(staffContext, { productId: product.id })).toMatchObject({
      salePrice: 250,
      quantity: 8000,
    });
    expect(await dumpSharedRows(staffContext)).toEqual(await dumpSharedRows(ownerContext));
  });
});
