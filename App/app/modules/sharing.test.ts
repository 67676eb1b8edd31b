import { Share } from 'react-native';

import { sharing } from './sharing';

test('passes the text to the share sheet as its message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharing.shareText('Scan started');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Scan started' });
});

test('rejects when the share sheet cannot open', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity'));

  await expect(sharing.shareText('Scan started')).rejects.toThrow(
    'No activity',
  );
});
