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

const importing = {
  open: 'Import',
  title: 'Import inventory',
  step: 'Step {{number}} of {{total}} · {{name}}',
  steps: {
    file: 'File',
    columns: 'Columns',
    preview: 'Preview',
    saving: 'Save',
  },
  tips: {
    file: {
      title: 'Use the Excel or CSV file you have',
      body: 'One item a row, up to {{rows}} rows and {{megabytes}} MB.',
    },
    columns: {
      title: 'Only the name is required',
      body: 'It also reads SKU, quantity, price, cost, minimum stock and supplier, in any order.',
    },
    updates: {
      title: 'The same SKU is updated',
      body: 'The file’s quantity replaces the present one. What the file leaves out stays as it is.',
    },
    preview: {
      title: 'You check before saving',
      body: 'Nothing changes until you confirm.',
    },
  },
  pick: 'Pick a file',

  rowCount_one: '1 row',
  rowCount_other: '{{shown}} rows',
  sheet: 'Sheet that holds the inventory',
  hasHeader: 'Row {{number}} holds the headings',
  howMuchIs: 'In this file, how much is “{{text}}”?',
  checkColumns: 'Check each value’s column',
  column: 'Column {{number}}',
  columnFor: 'Column for “{{field}}”',
  notImported: 'Not imported',
  noColumn: 'None',
  toPreview: 'Continue',

  outcomes: {
    skipped: 'Errors',
    replaced: 'Repeated',
    created: 'New',
    updated: 'Updated',
  },
  summaries: {
    skipped_one: '1 error. That row will be skipped.',
    skipped_other: '{{shown}} errors. Those rows will be skipped.',
    replaced_one: '1 row is repeated further down. The later row wins.',
    replaced_other:
      '{{shown}} rows are repeated further down. The later rows win.',
    created_one: '1 item will be added.',
    created_other: '{{shown}} items will be added.',
    updated_one: '1 item that you already have will take these values.',
    updated_other:
      '{{shown}} items that you already have will take these values.',
  },
  row: 'Row {{number}}',
  replacedBy: 'Row {{number}} replaces it. {{values}}',
  causes: {
    missing: '{{field}} is missing',
    notANumber: '{{field}}: “{{text}}” is not a number',
    readsTwoWays:
      '{{field}}: “{{text}}” may have thousands or decimals. Go back and say how much it is',
    negative: '{{field}}: “{{text}}” is below zero',
    tooLarge: '{{field}}: “{{text}}” is too large',
    tooLong: '{{field}} is too long',
    unreadable:
      '{{field}}: “{{text}}” is a formula error or has damaged characters',
    shortenedByExcel:
      '{{field}}: Excel cut it down to “{{text}}”. Import the Excel file and not the CSV',
    extraCells:
      'It has more columns than the headings. Put quotes round whatever holds a comma',
    total: 'It is a row of totals, not an item',
  },
  nothing: 'There is nothing to import',
  confirm_one: 'Import 1 item',
  confirm_other: 'Import {{shown}} items',

  sending: 'Sending the rows',
  saving: 'Saving the items',
  allOrNone: 'All of them are saved, or none. Keep the app open.',
  saved_one: '1 item saved',
  saved_other: '{{shown}} items saved',
  afterErrors:
    'You can correct the errors and import the file again: nothing is doubled.',
  finish: 'See inventory',
};

export const inventory = {
  search: 'Search by name or SKU',
  all: 'All',
  onlyLow: 'Low stock',
  inStock: '{{qty}} in stock',
  low: 'Low',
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
  deleteBody: 'It leaves the inventory. Orders that include it do not change.',
  suppliers,
  import: importing,
};
