export type CustomersParams = {
  ReviewCustomers: { q?: string } | undefined;
  ReviewCustomer: { id: string };
  ReviewTransaction: { id: string };
  ReviewMatches: undefined;
};
