export const shift = {
  errors: {},
};
