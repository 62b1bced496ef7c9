export const license = {
  errors: {},
};
