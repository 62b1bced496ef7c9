export const importExport = {
  errors: {},
};
