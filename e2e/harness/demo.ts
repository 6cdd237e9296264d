import type { Api, Customer } from './api';

/** A demo account, signed in. It needs `test.use({ demoData: true })`. */
export async function demoCustomer(api: Api, handle: 'amara' | 'ben' | 'chloe'): Promise<Customer> {
  const credentials = { email: `${handle}@example.com`, password: 'florin-demo' };
  return {
    ...credentials,
    pin: '246810',
    ...(await api.call(null, 'POST /auth/signin', credentials)),
  };
}
