import { act, fireEvent, screen } from '@testing-library/react-native';

import { readDocument, seedDocument, seedUser } from '../support/admin';
import { renderAppAtLink } from '../support/app';
import { createDamageReport, createItem, createUniqueId, createVehicle } from '../support/builders';
import { findAndPress } from '../support/gestures';
import { waitForDocuments } from '../support/serverAssertions';
import { waitUntil } from '../support/waitUntil';

const DESCRIPTION = 'The front lens is cracked';

function seedItem() {
  return seedDocument('items', createItem({ name: createUniqueId('Spot') }));
}

async function launchAtLink(path, userOverrides = {}) {
  return renderAppAtLink(await seedUser(userOverrides), `showday://${path}`);
}

async function openItemForm() {
  const item = await seedItem();
  const device = await launchAtLink(`warehouse/${item.id}`);
  await findAndPress('Report damage');
  return { device, item };
}

async function takePhoto() {
  await findAndPress('Add a photo');
  await findAndPress('Take photo');
  await screen.findByRole('img', { name: 'Photo' });
}

async function submitReport(description = DESCRIPTION) {
  fireEvent.changeText(await screen.findByLabelText('Description'), description);
  await findAndPress('Send report');
}

function waitForReport(filter, expectedFields) {
  return waitForDocuments('damageReports', filter, [expectedFields]);
}

describe('damage report', () => {
  it('is listed for a planner after crew search by code and report with a photo', async () => {
    const item = await seedItem();
    const crewDevice = await launchAtLink('warehouse');
    fireEvent.changeText(
      await screen.findByLabelText('Search by name or code'),
      item.code.toLowerCase(),
    );
    fireEvent.press(await screen.findByText(item.name));
    await findAndPress('Report damage');
    await takePhoto();
    fireEvent.press(screen.getByRole('radio', { name: 'High' }));
    await submitReport();
    await waitForReport({ itemId: item.id }, { description: DESCRIPTION, severity: 'high' });
    await crewDevice.quit();

    await launchAtLink('planner/damage-reports', { role: 'planner' });
    fireEvent.press(await screen.findByText(item.name));
    await waitUntil(() => expect(screen.queryByLabelText('Enlarge the photo')).toBeOnTheScreen());
  });

  it('rejects a description of 4 characters', async () => {
    await openItemForm();
    await submitReport('Dent');
    expect(
      await screen.findByText('Describe the problem in at least 5 characters.'),
    ).toBeOnTheScreen();
  });

  it('saves a vehicle defect without a photo', async () => {
    const vehicle = await seedDocument('vehicles', createVehicle());
    await launchAtLink(`vehicles/${vehicle.id}`);
    await findAndPress('Report defect');
    await submitReport();
    await waitForReport(
      { vehicleId: vehicle.id },
      { itemId: null, photoPath: null, severity: 'medium' },
    );
  });

  it('is resolved by a planner', async () => {
    const report = await seedDocument('damageReports', createDamageReport());
    await launchAtLink(`damage-reports/${report.id}`, { role: 'planner' });
    await findAndPress('Mark as resolved');
    await findAndPress('Resolve');
    await screen.findByText('Resolved');
    expect(await readDocument('damageReports', report.id)).toMatchObject({
      resolvedAt: expect.any(Number),
    });
  });
});

describe('damage photo', () => {
  it('offers Settings when the camera permission is denied', async () => {
    const { device } = await openItemForm();
    device.camera.permission = 'denied';
    await findAndPress('Add a photo');
    await findAndPress('Open Settings');
    expect(device.links.settingsOpenCount).toBe(1);
  });

  it('leaves no file when the form is discarded', async () => {
    const { device } = await openItemForm();
    await takePhoto();
    await findAndPress('Back');
    await findAndPress('Discard');
    await waitUntil(() =>
      expect([...device.files.contents.keys(), ...device.files.temporaryUris]).toEqual([]),
    );
  });

  it('is kept for a retry when the save fails', async () => {
    const { device, item } = await openItemForm();
    await takePhoto();
    device.storage.writeError = new Error('The storage is full');
    await submitReport();
    await waitUntil(() => expect(device.reportedErrors).toContain(device.storage.writeError));
    await screen.findByRole('button', { name: 'Send report', busy: false });

    device.storage.writeError = null;
    await submitReport();
    await waitForReport({ itemId: item.id }, { photoPath: expect.any(String) });
  });
});

describe('barcode scanner', () => {
  async function scanBarcode(barcode) {
    const device = await launchAtLink('warehouse');
    await findAndPress('Scan barcode');
    await screen.findByText('Point the camera at the barcode or QR code.');
    act(() => void device.camera.emitBarcode(barcode));
  }

  it('opens the item with the scanned code', async () => {
    const item = await seedItem();
    await scanBarcode(item.code);
    expect(await screen.findByRole('button', { name: 'Report damage' })).toBeOnTheScreen();
    expect(screen.getByText(item.name)).toBeOnTheScreen();
  });

  it('names a code that no item has', async () => {
    await scanBarcode('ZZ-0042');
    expect(await screen.findByText('No item has the code ZZ-0042.')).toBeOnTheScreen();
  });
});
