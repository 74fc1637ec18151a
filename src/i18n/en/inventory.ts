const suppliers = {
  title: 'Suppliers',
  search: 'Search suppliers',
  add: 'Add supplier',
  new: 'New supplier',
  edit: 'Edit supplier',
  contact: 'Contact person',
  phone: 'Phone',
  delete: 'Delete supplier',
  deleteBody: 'Their items stay in the inventory, with no supplier.',
  choose: 'Choose a supplier',
  findOrAdd: 'Search, or type a new one',
  none: 'No supplier',
  more: 'Show more',
  addNamed: 'Add “{{name}}”',
};

export const inventory = {
  search: 'Search by name or SKU',
  all: 'All',
  onlyLow: 'Low stock',
  inStock: '{{qty}} in stock',
  low: 'Low',
  searchedOffline:
    'Offline: these are only the items that this phone had loaded.',
  noMatch: 'No item matches',
  moreMatch: 'There are more. Type more of the name, or the SKU.',
  empty: {
    editor: {
      title: 'Your inventory is empty',
      body: 'Import your Excel file, or add the first item with the + button.',
    },
    reader: {
      title: 'The inventory is empty',
      body: 'You will see the items here once the workshop adds them.',
    },
    low: {
      title: 'Nothing is running out',
      body: 'Items appear here when they reach their minimum stock.',
    },
    search: {
      title: 'Nothing matches',
      body: 'Try fewer words, or part of the name.',
    },
    suppliers: {
      title: 'No suppliers yet',
      body: 'Those that the workshop adds or imports appear here, a tap away by phone or WhatsApp.',
    },
  },
  add: 'Add item',
  newItem: 'New item',
  editItem: 'Edit item',
  fields: {
    name: 'Name',
    sku: 'SKU',
    qty: 'Quantity',
    minQty: 'Minimum stock',
    cost: 'Cost',
    price: 'Price',
    supplier: 'Supplier',
  },
  stockAndPrice: 'Stock and price',
  qtyHint: 'Decimals are fine.',
  savedQty: 'Now {{qty}} in stock.',
  minQtyHint: 'Flagged low from here.',
  delete: 'Delete item',
  deleteInUse_one:
    'Order {{numbers}} is still open and uses this item. If you delete it, the delivery will neither check nor deduct its stock.',
  deleteInUse_other:
    'Orders {{numbers}} are still open and use this item. If you delete it, their deliveries will neither check nor deduct its stock.',
  deleteBody: 'It leaves the inventory. Orders that include it do not change.',
  suppliers,
  import: { open: 'Import' },
};
