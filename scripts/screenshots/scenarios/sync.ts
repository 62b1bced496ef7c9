import { readFile } from 'node:fs/promises';

import { asyncNoop } from 'es-toolkit/function';

import { PreviewApp } from '../../browser/PreviewApp';
import type { Scenario } from '../Scenario';

interface Phone {
  app: PreviewApp;
  captureScreen: (stateName: string) => Promise<void>;
}

const CONFLICTS = [
  { type: 'customerOverpaid', subjectId: 'customer', subjectName: 'Leyla' },
  { type: 'saleRefundedTwice', subjectId: 'sale', subjectName: '7F3A-148' },
];

async function readCode(app: PreviewApp, label: string): Promise<string> {
  return (await app.getControl('img', label).getAttribute('data-testid')) ?? '';
}

async function transferAsFile(sender: PreviewApp, receiver: PreviewApp) {
  const [download] = await Promise.all([
    sender.page.waitForEvent('download'),
    sender.pressButton(sender.t('transfer.sendAsFile')),
  ]);
  const file = { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
  await receiver.pickFile(file, () => receiver.pressButton(receiver.t('transfer.pickFile')));
}

async function invitePhone(owner: Phone, staff: Phone) {
  const { t } = owner.app;
  await owner.app.openTab('Settings');
  await owner.app.pressButton(t('settings.sync'));
  await owner.captureScreen('no-phones');
  await owner.app.pressButton(t('settings.inviteDevice'));
  await owner.captureScreen('invite');
  await owner.app.pressButton(t('sync.invite.create'));
  await owner.captureScreen('invitation');

  await staff.app.pressButton(t('settings.welcome.join'));
  await staff.app.scanCode('https://example.com', 'qr');
  await staff.captureScreen('join-foreign-code');
  await staff.app.scanCode(await readCode(owner.app, t('sync.invite.qrLabel')), 'qr');
  await staff.captureScreen('join-reply');
  await owner.app.pressButton(t('sync.invite.scanReply'));
  await owner.captureScreen('scan-reply');
  await owner.app.scanCode(await readCode(staff.app, t('sync.join.qrLabel')), 'qr');

  await owner.app.pressButton(t('sync.devices.name'));
  await owner.app.typeText(
    t('sync.devices.name'),
    owner.app.selectName('Evening till|Akşam kasası|Caja de tarde|صندوق المساء'),
  );
  await owner.app.pressButton(t('common.save'));
  await owner.app.getControl('button', t('transfer.sendAsFile')).waitFor();
  await owner.captureScreen('send-data');
  await staff.app.pressButton(t('sync.join.receiveData'));
  await staff.captureScreen('join-receive');
  await transferAsFile(owner.app, staff.app);
  await owner.app.pressButton(t('common.done'));
}

async function recordSale({ app }: Phone) {
  await app.pressButton(app.t('shift.open'));
  await app.typeOnKeypad('50');
  await app.pressButton(app.t('shift.open'));
  // The demo shop's last sale may be dated later today.
  const dateButton = app.getControl('button', app.t('shift.dateCheck.confirm'));
  await app.page.addLocatorHandler(dateButton, () => dateButton.click());
  await app.pressButton(app.selectName('Baguette|Ekmek|Barra de pan|خبز عربي'));
  await app.pressButton(app.t('sell.charge'));
  await app.pressButton(app.t('sell.completeSale'));
}

async function syncPhones(owner: Phone, staff: Phone) {
  const { t } = owner.app;
  await staff.app.openTab('Settings');
  await staff.app.pressButton(t('settings.sync'));
  await staff.captureScreen('start');
  await staff.app.pressButton(t('sync.send.title'));
  await staff.captureScreen('send');
  await staff.app.pressButton(t('transfer.showCode'));
  await staff.captureScreen('frames');

  await owner.captureScreen('start');
  await owner.app.pressButton(t('sync.receive.title'));
  await owner.app.pickFile({ name: 'photo.jpg', buffer: Buffer.from('photo') }, () =>
    owner.app.pressButton(t('transfer.pickFile')),
  );
  await owner.captureScreen('refused');
  await owner.app.pressButton(t('common.retry'));
  await transferAsFile(staff.app, owner.app);
  await staff.app.pressButton(t('sync.send.next'));
  await staff.captureScreen('receive');
  await transferAsFile(owner.app, staff.app);
  await owner.captureScreen('reply');
  await owner.app.setLocalValue('syncConflicts', CONFLICTS);
  await owner.app.pressButton(t('sync.send.finish'));

  for (const { app, captureScreen } of [owner, staff]) {
    await app.getControl('heading', t('sync.result.title')).waitFor();
    await captureScreen('result');
    await app.pressButton(t('common.done'));
    await app.pressButton(t('settings.devices'));
    await captureScreen('phones');
  }
}

async function removePhone({ app, captureScreen }: Phone, staff: Phone) {
  const { t } = app;
  await app.pressButton(new RegExp(`, ${t('sync.devices.roles.staff')},`));
  await captureScreen('phone-menu');
  await app.pressButton(t('sync.devices.remove'));
  await captureScreen('remove');
  await app.pressButton(t('sync.devices.remove'));
  await captureScreen('removed');

  await staff.app.pressButton(new RegExp(`, ${t('sync.devices.thisPhone')}$`));
  await staff.app.typeText(t('sync.devices.name'), 'Deniz');
  await staff.captureScreen('rename');
  await staff.app.pressButton(t('common.save'));
  await staff.app.pressButton(t('sync.devices.syncNow'));
  await staff.app.pressButton(t('sync.send.title'));
  await app.pressButton(t('common.back'));
  await app.pressButton(t('settings.sync'));
  await app.pressButton(t('sync.receive.title'));
  await transferAsFile(staff.app, app);
  await app.getControl('button', t('sync.receive.accept')).waitFor();
  await captureScreen('confirm-removed');
}

/** Both scenarios run the same two phones, in two browser pages, and each captures one of them. */
function createScenario(role: 'owner' | 'staff'): Scenario {
  return {
    name: `sync-${role}`,
    shop: 'none',
    async run(app, captureScreen) {
      const otherPage = await app.page
        .context()
        .browser()
        ?.newPage({ locale: app.language, reducedMotion: 'reduce' });
      if (!otherPage) throw new Error('Opening a second page failed: the context has no browser');
      try {
        const phone = { app, captureScreen };
        const otherPhone = { app: new PreviewApp(otherPage, app.language), captureScreen: asyncNoop };
        const [owner, staff] = role === 'owner' ? [phone, otherPhone] : [otherPhone, phone];
        await otherPhone.app.open(app.page.url());
        await owner.app.loadDemoShop();
        await invitePhone(owner, staff);
        await recordSale(staff);
        await syncPhones(owner, staff);
        await removePhone(owner, staff);
      } finally {
        await otherPage.close();
      }
    },
  };
}

export const scenarios = [createScenario('owner'), createScenario('staff')];
