export default {
  title: 'Import staff',
  howTitle: 'Your staff list',
  how: 'One person to a row, under the headings Name, Email, Roles, Site and Shifts. Only name and email are needed. You see what will change before anything is saved.',
  chooseFile: 'Choose a CSV file',
  template: 'Download the template',
  templateName: 'aidbell-staff.csv',
  templateHeader: 'Name,Email,Roles,Site,Shifts',
  guideTitle: 'What to write',
  guideMissing:
    'Sites and shifts that the school lacks can be added from the preview.',
  pasteTitle: 'Or paste from a spreadsheet',
  pasteLabel: 'Rows, headings included',
  preview: 'Preview',
  pasted: 'Pasted rows',
  tooLarge:
    'The list is over 2 MB or 5,000 rows. Split it and import each part.',
  unreadable: 'The file could not be opened. Choose it again.',
  another: 'Change list',
  apply_one: 'Import {{count}} person',
  apply_other: 'Import {{count}} people',
  applyBlocked: 'Import',
  done_one: '{{count}} person imported',
  done_other: '{{count}} people imported',
  next: 'Now send them this link. They sign in with the address in your list, confirm the school, and have their roles.',
  discard: 'The rows you pasted have not been imported.',
  blocked: 'Nothing is imported until every problem is fixed.',
  upToDate: 'The school already matches this list. There is nothing to import.',
  ready:
    'Nobody is removed. New people get alarms once they sign in and confirm the school.',
  ignored: 'Columns left out: {{columns}}',
  tiles: {
    add: 'To add',
    change: 'To change',
    same: 'Unchanged',
    problems: 'Problems',
  },
  action: {
    add: 'Add',
    change: 'Change',
    same: 'Unchanged',
    skip: 'Stays removed',
  },
  field: {
    displayName: 'Name',
    roles: 'Roles',
    mainSiteId: 'Site',
    shiftIds: 'Shifts',
  },
  becomes: '{{field}}: {{before}} → {{after}}',
  none: 'none',
  row: 'Row {{row}}',
  rows: 'Rows {{rows}}',
  rowsAndMore: 'Rows {{rows}} and {{more}} more',
  wholeFile: 'The whole file',
  addSite: 'Add this site',
  addShift: 'Add this shift',
  problem: {
    notUtf8:
      'This is not a UTF-8 CSV file. In Excel, choose Save As and then “CSV UTF-8”. You can also copy the rows and paste them.',
    noHeader:
      'No row of headings was found. Put “Name” and “Email” above those columns, and separate columns with commas, semicolons or tabs.',
    noNameColumn: 'No column has the heading “Name”.',
    columnRepeated:
      'The column “{{value}}” means the same as an earlier one. Keep only one of them.',
    badQuotes: 'A quotation mark is out of place or never closed.',
    noRows: 'There is nobody under the headings.',
    extraCells:
      '“{{value}}” is beyond the last heading. Put quotation marks round a cell that holds a comma or semicolon.',
    emailMissing: 'The email address is missing.',
    emailInvalid: '“{{value}}” is not an email address.',
    emailRepeated:
      '{{value}} is also in an earlier row. Keep one row for each person.',
    nameMissing: 'The name is missing.',
    nameInvalid:
      'The name “{{value}}” is over 80 characters or has a damaged one.',
    roleUnknown:
      '“{{value}}” is not a role. Use First aid, AED, Medicine or Coordinator.',
    siteUnknown: 'The school has no site in use called “{{value}}”.',
    shiftUnknown: 'There is no shift called “{{value}}” at {{siteName}}.',
  },
};
