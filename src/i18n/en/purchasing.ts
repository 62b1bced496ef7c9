export const purchasing = {
  errors: {},
};
