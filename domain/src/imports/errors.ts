export const importsErrors = {
  importTooLarge:
    'The file is larger than {{limit}} MB. Copy the inventory alone into a new file.',
  importUnpacksTooLarge:
    'The workbook holds more than {{limit}} MB of data. Copy the inventory alone into a new file.',
  importNotText:
    'The file’s text cannot be read. Pick the Excel file, or save it as “CSV UTF-8”.',
  importUnreadable:
    'The file is damaged or has a password. Open it in Excel and save it again without one.',
  importOpenQuote:
    'Row {{row}} opens a quotation mark (") and does not close it. Close it or remove it.',
  importEmpty: 'The file is empty. Pick another.',
  importTooWide:
    'The sheet has more than {{limit}} columns. Delete those you do not need.',
  importTooManyRows:
    'The sheet has {{rows}} rows, and the limit is {{limit}}. Split it and import each part.',
  importNoRows: 'The sheet has no rows under its headings.',
  importNeedsName: 'Choose the column that holds each item’s name.',
  importRepeatsItem: 'The same item is in the import twice.',
};
