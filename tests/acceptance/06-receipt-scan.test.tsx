import { fireEvent, screen } from '@testing-library/react-native';

import { toDatetime } from '@/domain/dates';
import { MAX_MEDIA_BYTES } from '@/domain/media';

import { seedDocument, seedUser } from '../support/admin';
import { renderApp, renderAppAtLink, restartApp } from '../support/app';
import { createProject, createReceipt, createShift } from '../support/builders';
import { FIXED_DATE, setFixedDate } from '../support/fixedDate';
import { findAndPress, pressButton } from '../support/gestures';
import {
  openReceiptList,
  renderReceiptList,
  scanReceipt,
  submitReceipt,
  typeFields,
  waitForStoredReceipt,
} from '../support/receipts';
import { waitUntil } from '../support/waitUntil';

async function importFile(name: RegExp) {
  pressButton('Import a photo or PDF');
  await findAndPress(name);
}

describe('Receipt scan', () => {
  it('prefills 100.00 and 21.00 from a scan of €121.00, and submits it with its PDF', async () => {
    const user = await seedUser();
    const device = await renderReceiptList(user);
    await scanReceipt();
    expect(screen.getByLabelText('Excl. VAT 21%')).toHaveDisplayValue('100.00');
    expect(screen.getByLabelText('VAT 21%')).toHaveDisplayValue('21.00');

    await submitReceipt();

    const receipt = await waitForStoredReceipt(user);
    expect(receipt).toMatchObject({ total: 121, net21: 100, vat21: 21, status: 'submitted' });
    const pdfPath = await device.services.media.get(receipt.pdfPath);
    expect(atob(await device.files.readBase64(pdfPath))).toMatch(/^%PDF-/);
    expect(await screen.findByText('Submitted')).toBeOnTheScreen();
  });

  it('stores one receipt with its PDF after an offline submit and a force-quit', async () => {
    const user = await seedUser();
    const device = await renderReceiptList(user);
    device.goOffline();
    await scanReceipt();
    await submitReceipt();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
    const [pdfBase64] = device.files.contents.values();

    await device.quit();
    device.goOnline();
    await renderApp(device);
    const receipt = await waitForStoredReceipt(user);
    await device.quit();

    const secondDevice = await renderAppAtLink(
      user,
      `showday://receipts/${receipt.id}`,
      setFixedDate,
    );
    fireEvent.press(await screen.findByText('View the receipt'));
    await waitUntil(() =>
      expect(secondDevice.documents.openViewer?.uri).toBe(
        `data:application/pdf;base64,${pdfBase64}`,
      ),
    );
  });

  it("selects the project of that day's shift", async () => {
    const user = await seedUser();
    const project = await seedDocument('projects', createProject());
    const start = toDatetime(FIXED_DATE, '08:00');
    await seedDocument('shifts', createShift({ userId: user.id, projectId: project.id, start }));
    await renderReceiptList(user);
    await scanReceipt();
    await screen.findByText('Project · from that day’s shift');

    await submitReceipt();

    expect((await waitForStoredReceipt(user)).projectId).toBe(project.id);
  });

  it('warns of a receipt with the same date and total', async () => {
    const user = await seedUser();
    const receipt = createReceipt({ userId: user.id, date: FIXED_DATE, supplier: 'Praxis' });
    await seedDocument('receipts', receipt);
    await renderReceiptList(user);
    await scanReceipt();
    expect(await screen.findByText(/from Praxis has the same date and total/)).toBeOnTheScreen();
  });

  it('offers Settings when the camera permission is denied', async () => {
    const device = await renderReceiptList(await seedUser());
    device.camera.permission = 'denied';
    pressButton('Add receipt');
    await findAndPress('Open Settings');
    expect(device.links.settingsOpenCount).toBe(1);
  });

  it('opens the form of an imported photo after a cancelled scan', async () => {
    const device = await renderReceiptList(await seedUser());
    device.documents.nextScans.push(null);
    pressButton('Add receipt');
    await waitUntil(() => expect(device.documents.nextScans).toEqual([]));

    await importFile(/^Photo/);

    expect(await screen.findByLabelText('Total')).toHaveDisplayValue('121.00');
    expect(device.files.contents.size).toBe(1);
  });

  it('says that an imported PDF exceeds 10 MB', async () => {
    const device = await renderReceiptList(await seedUser());
    device.documents.nextPdfs.push(btoa('%PDF-'.padEnd(MAX_MEDIA_BYTES + 1)));
    await importFile(/^PDF/);
    expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
  });

  it('restores the typed input of a draft after a force-quit', async () => {
    const device = await renderReceiptList(await seedUser());
    await scanReceipt();
    typeFields({ Supplier: 'Gamma', Total: '12,' });
    await waitUntil(() => expect([...device.storage.entries.values()].join()).toContain('"12,"'));

    await restartApp(device);
    await openReceiptList(device);
    fireEvent.press(await screen.findByText('Gamma'));

    expect(await screen.findByLabelText('Total')).toHaveDisplayValue('12,');
  });

  it('discards a draft after confirmation', async () => {
    await renderReceiptList(await seedUser());
    await scanReceipt();
    pressButton('Discard draft');
    await findAndPress('Discard');
    expect(await screen.findByText('No receipts yet')).toBeOnTheScreen();
  });

  it('asks before leaving a draft whose input could not be stored', async () => {
    const device = await renderReceiptList(await seedUser());
    await scanReceipt();
    device.storage.writeError = new Error('SQLITE_FULL');
    typeFields({ Supplier: 'Gamma' });
    await screen.findByText(/Your changes could not be saved/);

    pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
