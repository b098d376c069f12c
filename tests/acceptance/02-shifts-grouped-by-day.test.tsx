import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderSignedInApp } from '../support/app';
import { pickDate, pressButton } from '../support/gestures';
import {
  fillNewShift,
  renderCompanySchedule,
  saveAndClose,
  setScheduleDate,
} from '../support/schedule';
import { seedNamedProject, seedNamedUser } from '../support/seeds';
import { waitUntil } from '../support/waitUntil';

const MAPS_URLS = {
  ios: 'https://maps.apple.com/?q=Ahoyweg%2010%2C%20Rotterdam',
  android: 'geo:0,0?q=Ahoyweg%2010%2C%20Rotterdam',
};

/** Creates a shift on each of `dates` in the editor, then signs the crew member in on another device. */
async function planShifts(dates) {
  const [crewMember, project] = await Promise.all([seedNamedUser(), seedNamedProject()]);
  const plannerDevice = await renderCompanySchedule();
  for (const date of dates) {
    await fillNewShift(project, crewMember);
    await pickDate(plannerDevice, screen.getByRole('button', { name: 'Date' }), date);
    fireEvent.changeText(screen.getByLabelText('Address'), 'Ahoyweg 10, Rotterdam');
    await saveAndClose();
  }
  await plannerDevice.quit();
  return renderSignedInApp(crewMember, setScheduleDate);
}

it("lists a planner's two shifts under two day headers", async () => {
  await planShifts(['2031-03-13', '2031-03-15']);
  await screen.findByRole('heading', { name: 'Saturday' });
  const texts = screen.getAllByText(/^(Tomorrow|Saturday|09:00)$/);
  expect(texts.map(({ props }) => props.children)).toEqual([
    'Tomorrow',
    '09:00',
    'Saturday',
    '09:00',
  ]);
});

it("opens the planner's address in the platform's maps app", async () => {
  const device = await planShifts(['2031-03-13']);
  fireEvent.press(await screen.findByText('09:00'));
  await screen.findByText('Project details');
  pressButton('Open in Maps');
  await waitUntil(() => expect(device.links.openedUrls).toEqual([MAPS_URLS[Platform.OS]]));
});
