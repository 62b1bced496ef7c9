export type TransferRoutes = {
  DataTransfer: undefined;
  ReceiveTransfer: undefined;
};
