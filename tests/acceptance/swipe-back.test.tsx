import { screen } from '@testing-library/react-native';

import { seedUser } from '../support/admin';
import { renderAppAtLink } from '../support/app';
import { setFixedDate } from '../support/fixedDate';

it.each(['calendar', 'availability'])(
  'leaves a right swipe on the month grid of showday://%s to the calendar',
  async (path) => {
    await renderAppAtLink(await seedUser(), `showday://${path}`, setFixedDate);
    await screen.findByRole('button', { name: 'Previous month' });

    expect(screen.UNSAFE_queryAllByProps({ fullScreenSwipeEnabled: false })).not.toEqual([]);
  },
);
