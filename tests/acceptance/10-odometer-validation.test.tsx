import { fireEvent, screen } from '@testing-library/react-native';

import { queryDocuments, seedDocument, seedUser, updateDocument } from '../support/admin';
import { renderAppAtLink } from '../support/app';
import { createVehicle } from '../support/builders';
import { findAndPress } from '../support/gestures';
import { waitForDocument } from '../support/serverAssertions';
import { waitUntil } from '../support/waitUntil';

async function openVehicle(userOverrides = {}) {
  const vehicle = await seedDocument('vehicles', createVehicle({ lastOdometerKm: 199_105 }));
  const device = await renderAppAtLink(
    await seedUser(userOverrides),
    `showday://vehicles/${vehicle.id}`,
  );
  await screen.findByText('199,105 km');
  return { device, vehicleId: vehicle.id };
}

async function submitReading(text) {
  await findAndPress('Log odometer');
  fireEvent.changeText(await screen.findByLabelText('Reading in km'), text);
  await findAndPress('Save reading');
}

function waitForOdometer(vehicleId, lastOdometerKm) {
  return waitForDocument('vehicles', vehicleId, { lastOdometerKm });
}

describe('odometer validation', () => {
  it('rejects a reading below the last one', async () => {
    const { vehicleId } = await openVehicle();
    await submitReading('199 104');
    expect(
      await screen.findByText('This is lower than the last reading, 199,105 km.'),
    ).toBeOnTheScreen();
    expect(await queryDocuments('odometerLogs', { vehicleId })).toEqual([]);
  });

  it('saves an increase of 2,000 km without confirmation', async () => {
    const { vehicleId } = await openVehicle();
    await submitReading('201.105');
    await waitForOdometer(vehicleId, 201_105);
  });

  it('asks for confirmation of an increase of 2,001 km', async () => {
    const { vehicleId } = await openVehicle();
    await submitReading('201106');
    expect(await screen.findByText('Is 201,106 km correct?')).toBeOnTheScreen();
    expect(await queryDocuments('odometerLogs', { vehicleId })).toEqual([]);
  });

  it('rejects a reading below a pending one', async () => {
    const { device } = await openVehicle();
    device.goOffline();
    await submitReading('199300');
    await screen.findByText('Pending');
    await submitReading('199200');
    expect(
      await screen.findByText('This is lower than the last reading, 199,300 km.'),
    ).toBeOnTheScreen();
  });

  it('reports a pending reading that the rules refuse', async () => {
    const { device, vehicleId } = await openVehicle();
    device.goOffline();
    await submitReading('199300');
    await screen.findByText('Pending');
    await updateDocument('vehicles', vehicleId, { lastOdometerKm: 199_400 });
    device.goOnline();
    await waitUntil(() => expect(screen.queryByText('1 change was not saved')).toBeOnTheScreen());
  });
});

describe('odometer correction', () => {
  it('is hidden from crew', async () => {
    await openVehicle();
    expect(screen.queryByRole('button', { name: 'Correct the odometer' })).not.toBeOnTheScreen();
  });

  it('allows a lower reading after a mistyped one', async () => {
    const { vehicleId } = await openVehicle({ role: 'planner' });
    await submitReading('1,991,050');
    await findAndPress('Yes, save it');
    await waitForOdometer(vehicleId, 1_991_050);

    await findAndPress('Correct the odometer');
    fireEvent.changeText(await screen.findByLabelText('Correct reading in km'), '199105');
    await findAndPress('Save correction');
    await findAndPress('Yes, correct it');
    await waitUntil(() => expect(screen.queryAllByText('199,105 km').length).toBe(2));

    await submitReading('199,300');
    await waitForOdometer(vehicleId, 199_300);
  });
});
