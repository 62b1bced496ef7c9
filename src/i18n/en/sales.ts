export const sales = {
  errors: {
    saleAlreadyVoided: 'This sale has already been voided.',
    saleHasRefund: 'This sale has a refund, so it can’t be voided. Refund the rest instead.',
    saleOutsideShift:
      'A sale can be voided only during its own shift, on the phone that made it. Refund it instead.',
    refundExceedsSale: 'This is more than is left to refund on this sale.',
  },
};
