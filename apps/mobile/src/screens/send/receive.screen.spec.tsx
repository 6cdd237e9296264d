import { readRecipient } from '@florin/banking';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { button, makeCustomer, openAs, tap } from '@/testing/app';

it('shares a link that reads back as the user’s handle', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const ada = await makeCustomer();
  await openAs(ada);
  await tap('Receive');
  await tap('Share link');

  await waitFor(() => expect(share).toHaveBeenCalled());
  expect(share.mock.calls[0]![0].message).toMatch(/\/pay\/FL\w{8}\?to=/);
  expect(readRecipient(share.mock.calls[0]![0].message!)._unsafeUnwrap()).toEqual({
    to: { handle: ada.user.handle },
  });
});

it('offers a bank account to someone who has none', async () => {
  await openAs(await makeCustomer());
  await tap('Receive');
  fireEvent.press(await screen.findByRole('radio', { name: 'Bank transfer' }));
  expect(await button('Open an account')).toBeEnabled();
});
