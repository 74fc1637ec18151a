export const motorcycles = {
  motorcycle: 'Motorcycle',
  add: 'Add motorcycle',
};
