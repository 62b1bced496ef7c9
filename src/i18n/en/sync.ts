export const sync = {
  unnamedDevice: 'Phone {{code}}',
  errors: {},
};
