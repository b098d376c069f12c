import { screen } from '@testing-library/react-native';

import { seedUser } from '../support/admin';
import { openLinkOnFixedDate } from '../support/fixedDateApp';

it.each(['calendar', 'availability'])(
  'leaves a right swipe on the month grid of showday://%s to the calendar',
  async (path) => {
    await openLinkOnFixedDate(await seedUser(), `showday://${path}`);
    await screen.findByRole('button', { name: 'Previous month' });

    expect(screen.UNSAFE_queryAllByProps({ fullScreenSwipeEnabled: false })).not.toEqual([]);
  },
);
