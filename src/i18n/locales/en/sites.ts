export const sites = {
  enterSiteCode: 'Enter site code',
  newSite: 'New site',
  onSite: 'On site',
  offSite: 'Off site',
  onSiteDetail: 'on site',
  offSiteDetail: 'off site',
  /** One entry for each `SiteAccess`. */
  access: {
    not_inducted: {
      label: 'Not inducted',
      message:
        'Do this site’s induction once, then sign in with a swipe. Have your cards ready.',
    },
    in_progress: {
      label: 'Induction started',
      message: 'Your induction is saved. Pick it up where you left off.',
    },
    pending_upload: {
      label: 'Pending upload',
      message: 'You can sign in while your induction is being sent.',
    },
    inducted: {
      label: 'Inducted',
      message: 'Sign in when you arrive.',
    },
    archived: {
      label: 'Site closed',
      message: 'This site no longer takes sign-ins. Your days here are kept.',
    },
    blocked: {
      label: 'Access removed',
      message:
        'The site manager has removed your access. Your days here are kept.',
    },
  },
  actions: {
    startInduction: 'Start induction',
    resumeInduction: 'Resume induction',
    signIn: 'Sign in',
    signOff: 'Sign off',
  },
  lookup: {
    description: 'It’s on the poster at the site gate.',
    waiting: 'Waiting for signal',
    incomplete: 'Enter all 6 characters to continue',
    submit: 'Find site',
    offline:
      'No signal. Your code is saved, and we’ll look it up as soon as you’re back online.',
    hints: {
      site_code_not_found:
        'Check it against the poster. Codes never use 0, O, 1 or I, and the manager may have changed it.',
      site_closed: 'This site no longer takes sign-ins. Ask the site manager.',
      member_blocked: 'Talk to them before you start work.',
      rate_limited: 'Meanwhile, the site manager can sign you in as a visitor.',
    },
    cameraHint: 'Next time, point your camera at the poster.',
    requirements: 'Have these ready',
    safetyCard: 'Safety card',
    preparing: 'Saving the induction for use with no signal…',
    prepared: 'Saved. You can induct with no signal.',
    preparationFailed:
      'Some of this induction isn’t saved yet, so it needs signal.',
  },
  detail: {
    options: 'Site options',
    siteManager: 'Site manager',
    you: 'You',
    openMyDays: 'See my days',
    archivedTitle: 'Archived',
    archivedMessage:
      'Nobody can induct or sign in. You can restore this site from its settings.',
    openRollCalls: 'Roll calls',
    openHistory: 'History',
    missingReportAddress:
      'Induction reports are waiting: this site has no report address.',
    addReportAddress: 'Add address',
  },
  hide: {
    action: 'Remove from Home',
    message:
      'Finished here? Remove this site from your Home. Your induction and days are kept, and entering the site code brings it back.',
    closedMessage:
      'You can remove this site from your Home. Your induction and days are kept.',
    signOffFirst: 'Sign off before you remove this site',
    done: 'Removed from Home',
  },
  checklist: {
    title: 'Get this site ready',
    dismiss: 'Hide',
    dismissLabel: 'Hide the set-up checklist',
    notices: {
      title: 'Add your site rules',
      subtitle: 'Start from the common ones',
    },
    safetyDocuments: {
      title: 'Upload a safety document',
      subtitle: 'Workers open it as they induct',
    },
    code: {
      title: 'Put up the gate poster',
      subtitle: 'Or send the code to your trades',
    },
  },
  code: {
    title: 'Site code',
    scanHint: 'Scan to induct and sign in',
    qrLabel: 'QR code for site code {{code}}',
    share: 'Share with trades',
    shareMessage:
      'Please do the induction for {{name}} ({{address}}) before you arrive. Have your safety card and licences ready.\n\nOpen {{link}} or enter site code {{code}} in the Tallygate app.',
    poster: 'Gate poster',
    posterHint: 'A4 PDF, ready to print',
    posterPending: 'Making the poster…',
    posterFileName: 'Gate poster - {{name}}.pdf',
    change: 'Change code',
    changeHint: 'People already inducted stay',
    changeTitle: 'Change the site code?',
    changeMessage:
      'The current code will stop working for good, on printed posters too. People who have already joined keep their access.',
    changed: 'Code changed. Print a new poster.',
  },
  /** One entry for each field of the site form. */
  fields: {
    name: { label: 'Site name', required: 'Enter the site’s name.' },
    addressText: {
      label: 'Site address',
      placeholder: 'Street and suburb',
      required: 'Enter the site’s address.',
    },
    reportEmail: {
      label: 'Report e-mail',
      hint: 'Each induction report is sent here.',
    },
    timeZone: {
      label: 'Time zone',
      hint: 'Sign-in times and exports use this zone.',
      search: 'Search for a city',
    },
    requiredLicenceTypes: {
      label: 'Required licences',
      hint: 'Every worker must hold each licence you pick, whatever their trade. The safety card is always asked for.',
      add: 'Add a licence',
      itemLabel: 'Licence name',
      suggestions: [
        'Working at heights',
        'First aid',
        'Scaffolding',
        'Electrical licence',
        'Asbestos awareness',
        'Forklift',
        'Elevating work platform',
      ],
    },
    reasonPresets: {
      label: 'Reasons for attending',
      hint: 'Workers tap one when they sign in. They can always type their own.',
      add: 'Add a reason',
      itemLabel: 'Reason',
      suggestions: [
        'Scheduled work',
        'Delivery',
        'Inspection',
        'Quote',
        'Fit-off',
        'Electrical rough-in',
        'Defects',
        'Site meeting',
      ],
    },
  },
  create: {
    submit: 'Create site',
    done: 'Site created',
    template: 'Start from',
    noTemplate: 'A blank site',
    templateHint: 'Copy another site’s set-up, rules and safety documents.',
  },
  editor: {
    title: 'Edit site',
    saved: 'Site saved',
    addChoice: 'Add',
    invalid: 'Check the marked fields above.',
  },
  conflict: {
    title: 'Not saved yet',
    subtitle: 'Another manager changed this site first:',
    message:
      'The form now has their changes and yours. Where you both changed the same thing, it shows yours. Check it, then save again.',
    emptyValue: 'None',
    review: 'Check the form',
  },
  reportAddress: {
    title: 'Report address',
    description:
      'When someone finishes this site’s induction, their report is e-mailed here with their card photos and signature.',
    missing:
      'The account that this site’s reports went to was deleted. Reports wait until you add a new address.',
    saved: 'Report address saved',
    confirmTitle: 'Is this address right?',
    confirmMessage:
      'Induction reports hold workers’ card photos and signatures. They’ll be sent to:',
    confirm: 'Yes, send reports here',
    cancel: 'Change address',
  },
  archive: {
    action: 'Archive site',
    hint: 'Closes it and keeps the history',
    title: 'Archive this site?',
    message:
      'Its code will answer “Site closed”, and nobody can induct or sign in. Anyone still on site can sign off. The history stays readable, and you can restore the site at any time.',
    done: 'Site archived',
  },
  restore: {
    action: 'Restore site',
    hint: 'Opens it for inductions and sign-ins',
    title: 'Restore this site?',
    message:
      'Its code and posters will work again, and people who were inducted can sign in.',
    done: 'Site restored',
  },
  delete: {
    action: 'Delete site',
    hint: 'For a site that was never used',
    title: 'Delete this site?',
    message:
      'Its rules, notices, documents, roll calls and code are deleted for everyone. This can’t be undone.',
    done: 'Site deleted',
    unavailable: 'This site can’t be deleted',
    unavailableHint:
      'It has inductions or attendance, which must be kept for 7 years.',
  },
} as const;
