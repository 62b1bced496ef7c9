export const stock = {
  errors: {
    lossExceedsStock: 'That is more than you have in stock',
    categoryNotEmpty: "Move this category's products to another one first",
  },
};
