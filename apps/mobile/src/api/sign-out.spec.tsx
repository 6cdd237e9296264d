import { waitFor } from '@testing-library/react-native';
import { beginSession, useSession } from '@/state/session.state';
import { callApi, makeCustomer } from '@/testing/app';
import { signOut } from './sign-out';

it('ends both sessions when two sign-outs are stored at once', async () => {
  const [ada, sam] = [await makeCustomer(), await makeCustomer()];
  await beginSession(ada);
  // The first sign-out has read its token, but not yet stored it, when the second begins.
  const first = signOut('signedOut');
  useSession.setState({ session: sam });
  await Promise.all([first, signOut('signedOut')]);

  for (const customer of [ada, sam])
    await waitFor(() => expect(callApi(customer, 'GET /me')).rejects.toThrow());
});
