import { readFile } from 'node:fs/promises';

import { DAY_MS, HOUR_MS, toDatetime, toLocalDate } from '@/domain/dates';
import { callFunction } from '@/repositories/callables';

import { readDocument, seedDocument, seedUser, updateDocument } from '../../support/admin';
import { createProject, createShift, createUniqueId } from '../../support/builders';
import { createSignedInClients } from '../../support/device';
import { waitForDocument } from '../../support/serverAssertions';
import { waitUntil } from '../../support/waitUntil';

/** Returns the pushes that the sender in dev/functions logged for `token`. */
async function listLoggedPushes(token) {
  const lines = (await readFile('dev/functions/pushes.log', 'utf8')).split('\n');
  return lines.filter((line) => line.includes(token)).map((line) => JSON.parse(line));
}

describe('notification triggers in the Functions emulator', () => {
  it("passes a planner's saveShift to the push sender", async () => {
    const token = createUniqueId('fcm:token');
    const crewMember = await seedUser({ pushTokens: [token] });
    const project = await seedDocument('projects', createProject({ name: 'Winter Gala' }));
    const start = toDatetime(toLocalDate(Date.now() + 3 * DAY_MS), '17:00');
    const shift = createShift({ userId: crewMember.id, projectId: project.id, start });
    await seedDocument('shifts', shift);
    await waitUntil(async () => expect(await listLoggedPushes(token)).toHaveLength(1));
    const { updatedAt } = await readDocument('shifts', shift.id);
    const { firebase } = await createSignedInClients(await seedUser({ role: 'planner' }));

    await callFunction(firebase.functions, 'saveShift', {
      mutationId: createUniqueId('mutation'),
      shifts: [{ ...shift, start: start + HOUR_MS, expectedUpdatedAt: updatedAt }],
    });

    await waitUntil(async () =>
      expect((await listLoggedPushes(token))[1]).toMatchObject({
        title: 'Shift changed: Winter Gala',
        body: expect.stringContaining('Start was 17:00, now 18:00'),
        data: { link: `showday://shifts/${shift.id}`, userId: crewMember.id },
      }),
    );
  });

  it('removes a newly registered token from the previous user of the phone', async () => {
    const token = createUniqueId('fcm:token');
    const previousUser = await seedUser({ pushTokens: [token] });
    const nextUser = await seedUser();

    await updateDocument('users', nextUser.id, { pushTokens: [token] });

    await waitForDocument('users', previousUser.id, { pushTokens: [] });
  });
});
