export const inventoryErrors = {
  skuTaken: 'Another item already has this SKU.',
  supplierNameTaken: 'You already have a supplier with this name.',
};
