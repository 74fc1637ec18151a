export const customers = {
  fields: { plate: 'Plate', brand: 'Brand', model: 'Model' },
};
