export const purchasing = {
  methods: {
    cash: 'From drawer',
    transfer: 'From bank',
    credit: 'On account',
  },
  delivery: {
    title: 'Receive delivery',
  },
  supplierReturn: {
    title: 'Return goods',
  },
  history: {
    title: 'Past deliveries',
  },
  count: {
    title: 'Stock count',
  },
  prices: {
    title: 'Change prices',
  },
  reorder: {
    title: 'Reorder list',
  },
  errors: {
    supplierRequired: 'Choose a supplier to buy on account.',
  },
};
