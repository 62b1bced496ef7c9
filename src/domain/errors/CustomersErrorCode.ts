export type CustomersErrorCode = never;
