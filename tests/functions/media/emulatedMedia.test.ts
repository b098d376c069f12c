import { randomUUID } from 'node:crypto';

import { callFunction } from '@/repositories/callables';

import { seedUser } from '../../support/admin';
import { createSignedInClients } from '../../support/device';

describe('media functions in the Functions emulator', () => {
  it("returns a crew member's upload to a planner on a second device", async () => {
    const crewMember = await seedUser();
    const crewDevice = await createSignedInClients(crewMember);
    const plannerDevice = await createSignedInClients(await seedUser({ role: 'planner' }));
    const key = `receipts/${crewMember.id}/${randomUUID()}.pdf`;
    const base64 = btoa('%PDF-1.7 receipt');

    await callFunction(crewDevice.firebase.functions, 'uploadMedia', { key, base64 });

    await expect(
      callFunction(plannerDevice.firebase.functions, 'downloadMedia', { key }),
    ).resolves.toEqual({ base64 });
  });
});
