export const inventory = {
  search: 'Search by name or SKU',
  inStock: '{{qty}} in stock',
  low: 'Low',
  noMatch: 'No item matches',
};
