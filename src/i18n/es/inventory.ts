export const inventory = {
  search: 'Buscar por nombre o código',
  inStock: 'Hay {{qty}}',
  low: 'Bajo',
  noMatch: 'Ningún repuesto coincide',
};

export const inventoryErrors = {
  skuTaken: 'Otro repuesto ya tiene este código.',
  supplierNameTaken: 'Ya tienes un proveedor con este nombre.',
};
