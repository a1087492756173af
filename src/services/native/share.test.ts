import { Share } from 'react-native';

import { share } from './share';

it('passes the title in the fields of both platforms', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await share.share({ title: 'NZ101', message: 'Departs 14:00' });

  expect(Share.share).toHaveBeenCalledWith(
    { title: 'NZ101', message: 'Departs 14:00' },
    { subject: 'NZ101' },
  );
});
