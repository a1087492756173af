import { Share } from 'react-native';

import type { ShareService } from '../device';

export const share: ShareService = {
  async share({ title, message }) {
    // Android reads the email subject from `title`, and iOS from `subject`.
    await Share.share({ title, message }, { subject: title });
  },
};
