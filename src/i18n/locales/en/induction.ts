export const induction = {
  stepCount: 'Step {{number}} of {{total}}',
  loadFailed: 'Can’t load this induction',
  offline: 'No signal. Keep going, we’ll send it later.',
  finishLater: 'Finish later',
  unavailable: {
    archived: {
      title: 'Site closed',
      message: 'This site no longer takes inductions.',
    },
    blocked: {
      title: 'No access to this site',
      message:
        'The site manager has removed your access. Talk to them before you start work.',
    },
  },
  rules: {
    title: 'Site rules and notices',
    acknowledge: 'I have read these',
    incomplete: 'Tick “I have read these” to continue',
    emptyTitle: 'No rules or notices yet',
    emptyMessage:
      'Follow the signs on site. You’ll see any new notices when you sign in.',
  },
  documents: {
    title: 'Safety documents',
    description: 'Open each required document. You keep a copy on this phone.',
    optionalDescription: 'These are optional. You keep a copy on this phone.',
    incomplete_one: 'Open {{count}} more document to continue',
    incomplete_other: 'Open {{count}} more documents to continue',
    pdf_one: 'PDF · {{count}} page',
    pdf_other: 'PDF · {{count}} pages',
    image: 'Image',
    optional: 'optional',
    required: 'Required',
    opened: 'Opened',
    emptyTitle: 'No safety documents yet',
    emptyMessage:
      'If the manager adds a required one, you’ll be asked to open it when you sign in.',
  },
  safetyCard: {
    title: 'Your safety card',
  },
  licences: {
    title: 'Other licences',
    description_one: 'This site requires {{count}} licence.',
    description_other: 'This site requires {{count}} licences.',
    incomplete: '{{licenceType}}: {{reason}}',
    emptyTitle: 'No other licences needed',
    emptyMessage: 'Your safety card is all this site asks for.',
  },
  signature: {
    title: 'Sign here',
    declaration:
      'I have read the rules and safety documents for {{site}} and will follow them.',
    label: 'Your signature',
    clear: 'Clear',
    incomplete: 'Sign with your finger to continue',
  },
  summary: {
    title: 'Check and submit',
    description: 'The builder gets a copy, and so do you.',
    rules: 'Rules and notices',
    rulesTicked: '{{count}} ticked as read',
    documentsOpened: '{{openedCount}} of {{total}} opened',
    none: 'None for this site',
    signature: 'Signature',
    unfinished: 'Not finished',
    submit: 'Submit',
    accepted: 'Induction submitted',
    queued: 'Induction saved. We’ll send it later.',
  },
  upload: {
    pending: 'Pending upload',
    progress:
      '{{sentCount}} of {{total}} images sent. You can sign in meanwhile.',
    waiting:
      '{{sentCount}} of {{total}} images sent. The rest go when there’s signal.',
    stalled:
      'Your photos haven’t reached the site. Open Tallygate on the phone you used, or submit again here.',
    refused: 'Your induction wasn’t accepted. {{reason}}',
    photoRefused: 'Add the photo again.',
    reopen: 'Open induction',
  },
  record: {
    title: 'My induction',
    subtitle: 'Read it or save a copy',
  },
  updates: {
    title: 'New since your induction',
    description: 'Catch up before you start work.',
    summary: '{{total}} updates since your induction',
    newVersion: '{{title}} has a new version',
    nowRequired: '{{title}} is now required',
    noticeCount_one: '{{count}} notice is new or changed',
    noticeCount_other: '{{count}} notices are new or changed',
    view: 'View',
    open: 'Open',
    read: 'Read',
    add: 'Add',
    noticesTitle: 'New and changed notices',
    noticesLoadFailed: 'Can’t load the notices',
    upToDate: 'You’re up to date',
    licenceDescription: 'This site now requires this licence.',
    sendLicence: 'Send to site',
  },
  unsent: {
    induction: 'Induction at {{site}}',
    card: '{{card}} for {{site}}',
    document: 'Opened {{title}} at {{site}}',
    notices: 'Read the notices at {{site}}',
  },
} as const;
