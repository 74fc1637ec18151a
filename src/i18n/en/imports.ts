export const imports = {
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
