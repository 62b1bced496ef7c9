export type CustomersRoutes = {
  Customers: undefined;
  CustomerDetail: { customerId: string };
  CustomerForm: { customerId: string } | undefined;
  SupplierForm: { supplierId: string } | undefined;
};
