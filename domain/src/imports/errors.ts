export const importsErrors = {
  importTooLarge:
    'The file is larger than {{limit}} MB. Copy the list alone into a new file.',
  importUnpacksTooLarge:
    'The workbook holds more than {{limit}} MB of data. Copy the list alone into a new file.',
  importNotText:
    'The file’s text cannot be read. Pick the Excel file, or save it as “CSV UTF-8”.',
  importUnreadable:
    'The file is damaged or has a password. Open it in Excel and save it again without one.',
  importOpenQuote:
    'Row {{row}} has a quotation mark (") that is unclosed or out of place. Remove it.',
  importEmpty: 'The file is empty. Pick another.',
  importTooWide:
    'The sheet has more than {{limit}} columns. Delete those you do not need.',
  importTooLong:
    'The sheet has more than {{limit}} rows. Split it and import each part.',
  importTooManyRows:
    'The sheet has {{rows}} rows, and the limit is {{limit}}. Split it and import each part.',
  importNoRows: 'The sheet has no rows under its headings.',
  importNeedsName: 'Choose the column that holds the names.',
  importRepeatsItem: 'The same item is in the import twice.',
  importNeedsSku:
    'Several items are called “{{name}}”. Add its SKU to the file.',
};
