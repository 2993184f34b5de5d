import { Platform, Share } from 'react-native';

import { shareNativeLink } from './shareNativeLink';

it('hands the link to the share sheet in the form that the platform reads', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await shareNativeLink({ message: 'My plan', url: 'https://example.com/plan/1' });
  expect(share).toHaveBeenCalledWith(
    Platform.select({
      ios: { message: 'My plan', url: 'https://example.com/plan/1' },
      android: { message: 'My plan\nhttps://example.com/plan/1' },
    }),
  );
});
