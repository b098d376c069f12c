import { fireEvent, screen } from '@testing-library/react-native';

import { TEST_PASSWORD } from '../support/admin';
import { runAdminCommand, runAdminImport, setPasswordFromLink } from '../support/adminCli';
import { renderSignedInApp } from '../support/app';
import { createUniqueId } from '../support/builders';
import { findAndPress } from '../support/gestures';
import { freezeAtHoursNow, openHoursTab } from '../support/hours';
import { waitUntil } from '../support/waitUntil';

/** Each command starts a Node process. */
const TEST_TIMEOUT_MS = 180_000;

function createAccount(email, role) {
  const options = ['--name', 'Ada Smit', '--role', role, '--employment', 'employee'];
  return runAdminCommand(['accounts', 'create', email, ...options]);
}

// The Auth emulator signs a client in only to the project that it was started with, so this test
// cannot have an empty project. Its emails and names are unique, and it seeds nothing.
it(
  "exports hours that were entered for a company set up only by the administrator's commands",
  async () => {
    const email = `${createUniqueId('crew')}@example.com`;
    const projectName = createUniqueId('Gala');
    await createAccount(`${createUniqueId('admin')}@example.com`, 'admin');
    await setPasswordFromLink(await createAccount(email, 'crew'), TEST_PASSWORD);
    await runAdminImport(
      'projects',
      `name,startDate,endDate\n${projectName},2027-01-11,2027-01-17`,
    );
    await runAdminImport(
      'shifts',
      [
        'project,email,role,date,start,end',
        `${projectName},${email},Rigger,2027-01-12,08:00,16:30`,
        `${projectName},${email},Rigger,2027-01-15,18:00,02:00`,
      ].join('\n'),
    );

    await renderSignedInApp({ email }, freezeAtHoursNow);
    await openHoursTab();
    fireEvent.press(await screen.findByText('Add hours for this shift'));
    await findAndPress('Save');

    const exportArgs = ['export', 'hours', '--month', '2027-01', '--email', email];
    await waitUntil(async () => {
      const csv = await runAdminCommand(exportArgs);
      expect(csv).toMatch(
        new RegExp(`${email};employee;${projectName};.*08:00;.*16:30;0;510;8,5;`),
      );
    });
  },
  TEST_TIMEOUT_MS,
);
