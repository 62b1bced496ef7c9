export const license = {
  pro: 'Pro',
  upgrade: 'Upgrade to Pro',
  summary: 'Unlimited products and every report',
  reasons: {
    productLimit:
      'You have reached the {{limit}} products of the free version. Pay once to remove the limit for good.',
    reports: 'This report comes with Pro. Pay once, with no subscription.',
    general: 'Pay once for this business and all its phones. No subscription.',
  },
  benefits: {
    products: 'Unlimited products',
    productsDetail: 'Instead of {{limit}}',
    reports: 'Every report',
    reportsDetail: 'Product sales, VAT, ledger and more',
    documents: 'Clean PDFs',
    documentsDetail: 'No watermark, ready for your accountant',
  },
  purchase: 'Get Pro',
  restore: 'Restore purchases',
  enterKey: 'Enter key',
  key: 'Licence key',
  notOwnedAfter: {
    purchase: 'After you pay, you get a key. Tap its link, or paste it under “Enter key”.',
    restore: 'No purchase was found for this business. If you have a key, enter it.',
  },
  active: 'Pro is active',
  activeMessage: 'Thank you. Your other phones get it at their next sync.',
  errors: {
    storeUnavailable: 'Store unavailable',
    licenseKeyInvalid: 'This key is not valid for this business. Check that you copied all of it.',
  },
};
