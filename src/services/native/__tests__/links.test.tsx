import * as Linking from 'expo-linking';
import { Share } from 'react-native';

import { links } from '../links';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), addEventListener: jest.fn() }));

test('rejects when no app can open the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('Unable to open URL'));

  await expect(links.openUrl('geo:0,0')).rejects.toThrow('Unable to open URL');
});

test('shares text through the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await links.shareText('Callsheet');

  expect(share).toHaveBeenCalledWith({ message: 'Callsheet' });
});

test('reports an incoming URL', () => {
  const listener = jest.fn();
  links.onUrl(listener);

  jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url: 'showday://hours' });

  expect(listener).toHaveBeenCalledWith('showday://hours');
});

test('removes the URL subscription', () => {
  const remove = jest.fn();
  jest.mocked(Linking.addEventListener).mockReturnValue({ remove });

  links.onUrl(jest.fn())();

  expect(remove).toHaveBeenCalled();
});
