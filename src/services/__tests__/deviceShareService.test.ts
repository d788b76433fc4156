import { Share } from 'react-native';

import { deviceShareService } from '../deviceShareService';

it('passes the link in message and sets no url', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const message = 'Alien (1979) https://www.themoviedb.org/movie/348';

  await deviceShareService.shareMessage(message);

  expect(shareSpy).toHaveBeenCalledWith({ message });
});
