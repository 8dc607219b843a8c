export const settings = {
  title: 'Settings',
  editProfile: 'Edit profile',
  profileSaved: 'Profile saved',
  profileHint:
    'Past inductions and visits keep the details you had on the day. To change a verified number or address, tap it in Settings.',
  myCards: 'My cards',
  myCardsHint: 'Safety card and licences',
  sections: {
    reports: 'Induction reports go to',
    appearance: 'Appearance',
    phone: 'On this phone',
    account: 'Your account',
  },
  reportAddressMissing: 'Needs an address',
  appearance: { system: 'System', light: 'Light', dark: 'Dark' },
  reminder: {
    title: 'Sign-off reminder',
    hint: 'After 10 hours on site',
    blocked: 'Notifications are off for Tallygate, so the reminder can’t show.',
    openSettings: 'Open settings',
  },
  storage: {
    title: 'Saved documents',
    empty: 'Nothing saved yet',
    used: '{{size}} used',
    clear: 'Clear',
    confirmTitle: 'Clear saved documents?',
    confirmMessage:
      'You’ll need signal to open them again. Unsent sign-ins and inductions stay.',
    confirm: 'Clear {{size}}',
    cleared: 'Saved documents cleared',
  },
  unsent: {
    title: 'Unsent items',
    none: 'Everything has been sent',
    count_one: '{{count}} item not sent',
    count_other: '{{count}} items not sent',
    uploads_one: '{{count}} document hasn’t been uploaded.',
    uploads_other: '{{count}} documents haven’t been uploaded.',
    viewUploads: 'View',
  },
  version: 'Tallygate {{version}}',
  logOut: {
    action: 'Sign out',
    title: 'Sign out of Tallygate?',
    message:
      'Saved documents are removed from this phone. You’ll need signal and a new code to get back in.',
    unsent_one:
      '{{count}} item hasn’t been sent. It stays on this phone and is sent when you’re back in this account.',
    unsent_other:
      '{{count}} items haven’t been sent. They stay on this phone and are sent when you’re back in this account.',
    onSite:
      'You’re still on site. Signing out of the app doesn’t sign you off.',
  },
  contact: {
    notVerified: 'Not verified',
    notAdded: 'Not added',
    verify: 'Verify',
    verified: '{{contact}} verified',
    hint: 'Once it’s verified, you can use it to get into this account.',
    mobile: {
      add: 'Add your mobile',
      verify: 'Verify your mobile',
      change: 'Change your mobile',
    },
    email: {
      add: 'Add your e-mail',
      verify: 'Verify your e-mail',
      change: 'Change your e-mail',
    },
    verifyDescription: 'We’ll send it a 6-digit code.',
    changeDescription:
      'We’ll send a code to the new one. It then replaces {{contact}}.',
    offerTitle: 'Add a second way in',
    offerMessage:
      'Verify {{contact}} and you can use it to get into this account too. You can also do this later in Settings.',
    skip: 'Skip for now',
  },
  privacy: {
    title: 'What’s kept about you',
    profile: {
      title: 'Your profile',
      text: 'Managers of your sites see your name, company, trade and mobile number. Your contacts are erased when you delete your account.',
    },
    cards: {
      title: 'My cards',
      text: 'Only you see these. A manager sees a card only when you submit it to their site.',
    },
    inductions: {
      title: 'Inductions',
      text: 'Card photos, your signature, and the rules and documents you opened. Kept for 7 years after your last activity at the site.',
    },
    attendance: {
      title: 'Attendance',
      text: 'When and why you were on site, any corrections, and roll calls. Kept for 7 years as the site’s safety record.',
    },
    documents: {
      title: 'Documents you open',
      text: 'Managers can see who has opened the current version of a plan or safety document.',
    },
    location: {
      title: 'Never your location',
      text: 'Tallygate doesn’t use GPS, ads or analytics.',
    },
  },
  deletion: {
    title: 'Delete account',
    loadFailed: 'Can’t check your account',
    retentionNotice:
      'Your induction and attendance records are kept for 7 years under each site, with your name, as a safety record.',
    erasedTitle: 'Erased now',
    erasedText:
      'Your profile, mobile number, e-mail address and My cards. Every phone is signed out.',
    keptTitle: 'Kept by your sites',
    keptText:
      'Your name and company, visits, and the card photos and signature you submitted. You won’t be able to see them.',
    ownedSites: 'Sites you own',
    passesTo: 'Passes to {{name}}',
    willBeArchived:
      'You’re its only manager, so it will be archived and nobody can open its records. Export them first.',
    export: 'Export',
    exportSite: 'Export {{name}}',
    unsent_one: '{{count}} unsent item on this phone will be lost.',
    unsent_other: '{{count}} unsent items on this phone will be lost.',
    acknowledge: 'I understand this can’t be undone',
    acknowledgeHint: 'Tick the box at the end to continue',
    codeHint: 'We’ll send a code to {{contact}} to confirm',
    sendCode: 'Send code to delete',
    confirm: 'Delete my account',
    deleted: 'Account deleted',
  },
} as const;
