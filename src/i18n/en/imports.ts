const groups = {
  replaced: 'Repeated',
  created: 'New',
  warned: 'With warnings',
  unchanged: 'Already in',
};

const summaries = {
  replaced_one: '1 row is repeated further down. The later row wins.',
  replaced_other:
    '{{shown}} rows are repeated further down. The later rows win.',
  warned_one: '1 has something to check. It does not stop the import.',
  warned_other:
    '{{shown}} have something to check. It does not stop the import.',
  unchanged_one: 'You already have this one, and the file adds nothing.',
  unchanged_other:
    'You already have these {{shown}}, and the file adds nothing.',
};

const causes = {
  shortenedByExcel:
    '{{field}}: Excel cut it down to “{{text}}”. Import the Excel file and not the CSV',
  extraCells:
    'It has more columns than the headings. Put quotes round whatever holds a comma',
};

const items = {
  title: 'Import inventory',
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
  groups: { ...groups, skipped: 'Errors', updated: 'Updated' },
  summaries: {
    ...summaries,
    skipped_one: '1 error. That row will be skipped.',
    skipped_other: '{{shown}} errors. Those rows will be skipped.',
    created_one: '1 item will be added.',
    created_other: '{{shown}} items will be added.',
    updated_one: '1 item that you already have will take these values.',
    updated_other:
      '{{shown}} items that you already have will take these values.',
  },
  causes: {
    ...causes,
    needsSku: 'Several items have this name. Add its SKU to the file',
    missing: '{{field}} is missing',
    notANumber: '{{field}}: “{{text}}” is not a number',
    readsTwoWays:
      '{{field}}: “{{text}}” may have thousands or decimals. Go back and say how much it is',
    negative: '{{field}}: “{{text}}” is below zero',
    tooLarge: '{{field}}: “{{text}}” is too large',
    tooLong: '{{field}} is too long',
    unreadable:
      '{{field}}: “{{text}}” is a formula error or has damaged characters',
    total: 'It is a row of totals, not an item',
  },
  replacedBy: 'Row {{number}} replaces it. {{values}}',
  confirm_one: 'Import 1 item',
  confirm_other: 'Import {{shown}} items',

  saving: 'Saving the items',
  saved_one: '1 item saved',
  saved_other: '{{shown}} items saved',
  finish: 'See inventory',
};

const customers = {
  title: 'Import customers',
  tips: {
    file: {
      title: 'Use the list you have',
      body: 'Your Excel or CSV file, Guaya’s own export, or your contacts (at contacts.google.com, Export as Google CSV). Up to {{rows}} rows and {{megabytes}} MB.',
    },
    columns: {
      title: 'A name and a phone or plate are enough',
      body: 'It also reads national ID, e-mail, address, notes, motorcycle, mileage and last visit.',
    },
    updates: {
      title: 'Nobody is doubled',
      body: 'Customers you already have gain what they lacked. Nothing of theirs is overwritten.',
    },
    preview: {
      title: 'You choose who comes in',
      body: 'Nothing is saved until you confirm, and you can undo it afterwards.',
    },
  },
  fields: {
    name: 'Name',
    phone: 'Phones',
    plate: 'Plate',
    brand: 'Brand',
    model: 'Motorcycle or model',
    nationalId: 'National ID',
    documentType: 'Document type',
    email: 'E-mail',
    address: 'Address',
    notes: 'Notes',
    year: 'Year',
    color: 'Colour',
    currentKm: 'Mileage',
    lastVisit: 'Last visit',
    since: 'Customer since',
    company: 'Company, where there is no name',
  },
  groups: { ...groups, skipped: 'Skipped', updated: 'Completed' },
  summaries: {
    ...summaries,
    skipped_one: '1 row will be skipped.',
    skipped_other: '{{shown}} rows will be skipped.',
    created_one: '1 customer will be added. Untick anyone who is not one.',
    created_other:
      '{{shown}} customers will be added. Untick anyone who is not one.',
    updated_one: '1 customer you already have will gain what they lacked.',
    updated_other:
      '{{shown}} customers you already have will gain what they lacked.',
  },
  causes: {
    ...causes,
    noName: 'It has no name',
    nameTooLong: 'The name is too long',
    noPhoneOrPlate: 'It has no usable phone or plate',
    onlyPlateTaken: 'It has no phone, and {{text}} belongs to {{holder}}',
    unreadable: '{{field}}: “{{text}}” goes to the notes',
    notesCut: 'The notes are too long, and are cut before “{{text}}”',
    plateTaken: '{{text}} stays with {{holder}}',
    otherName:
      '“{{text}}” has the same national ID, so it is the same customer',
    noRoom: 'The record has no room for “{{text}}”',
  },
  confirm_one: 'Import 1 customer',
  confirm_other: 'Import {{shown}} customers',
  consent: {
    question_one: 'Did this customer consent to the use of their data?',
    question_other:
      'Did these {{shown}} customers consent to the use of their data?',
    consequence:
      'Each new record will say that you recorded their consent today. Leave out anyone who has not given it.',
    confirm: 'Yes, import',
  },
  saving: 'Saving the customers',
  saved_one: '1 customer saved',
  saved_other: '{{shown}} customers saved',
  finish: 'See customers',
  past: 'Earlier imports',
  added_one: '1 customer added',
  added_other: '{{shown}} customers added',
  undo: {
    action: 'Undo import',
    question_one: 'Remove the customer that it added?',
    question_other: 'Remove the {{shown}} customers that it added?',
    consequence:
      'Those who have had an order, an appointment or a change since then stay. So does what was added to customers you already had.',
    confirm: 'Remove',
    removed_one: '1 customer removed.',
    removed_other: '{{shown}} customers removed.',
    kept_one: '1 stays, being in use.',
    kept_other: '{{shown}} stay, being in use.',
  },
};

export const imports = {
  step: 'Step {{number}} of {{total}} · {{name}}',
  steps: {
    file: 'File',
    columns: 'Columns',
    preview: 'Preview',
    saving: 'Save',
  },
  pick: 'Pick a file',

  rowCount_one: '1 row',
  rowCount_other: '{{shown}} rows',
  hasHeader: 'Row {{number}} holds the headings',
  howMuchIs: 'In this file, how much is “{{text}}”?',
  checkColumns: 'Check each value’s column',
  column: 'Column {{number}}',
  columnFor: 'Column for “{{field}}”',
  notImported: 'No column',
  noColumn: 'None',
  toPreview: 'Continue',

  row: 'Row {{number}}',
  nothing: 'There is nothing to import',
  sending: 'Sending the rows',
  allOrNone: 'All of them are saved, or none. Keep the app open.',
  afterErrors:
    'You can correct the errors and import the file again: nothing is doubled.',
  sheet: 'Sheet to import',
  columnsFor: 'Columns for “{{field}}”',
  tickSeveral:
    'Tick one or several. They are joined in the order you tick them.',
  columnsChosen: 'Done',
  rows: 'Row {{number}} +{{others}}',
  all: 'All',
  search: 'Search the list',
  noMatch: { title: 'Nothing matches', body: 'Try part of the name.' },
  skippedRows: {
    share: 'Share skipped rows',
    file: 'skipped-rows.xlsx',
    title: 'Skipped rows',
    reason: 'Why it was skipped',
  },
  items,
  customers,
};
