export const people = {
  title: 'People',
  memberCount_one: '{{count}} person',
  memberCount_other: '{{count}} people',
  expiredCount_one: '{{count}} card expired',
  expiredCount_other: '{{count}} cards expired',
  expiringCount_one: '{{count}} card expiring',
  expiringCount_other: '{{count}} cards expiring',
  search: 'Search name or company',
  loadFailed: 'Can’t load people',
  ownName: '{{name}} (you)',
  owner: 'Owner',
  manager: 'Manager',
  blocked: 'Blocked',
  inductionState: {
    not_inducted: 'Not inducted',
    pending_upload: 'Pending upload',
    inducted: 'Inducted',
  },
  filters: {
    all: 'All',
    expiry: 'Cards to check',
    not_inducted: 'Not inducted',
    managers: 'Managers',
    blocked: 'Blocked',
  },
  invite: {
    title: 'It’s just you so far',
    message:
      'People appear here once they enter the site code. You can then make them managers.',
    action: 'Share the site code',
  },
  member: {
    title: 'Person',
    missingTitle: 'No longer on this site',
    missingMessage:
      'They have deleted their account. Their inductions and attendance are kept.',
    mobile: 'Mobile',
    joined: 'Joined the site',
    induction: 'Induction',
    inductionHint: 'Rules, documents and signature',
    cards: 'Current cards',
    access: 'Role and access',
    ownerOnlyHint: 'Only the site’s owner can add or remove managers.',
    ownerHint:
      'To hand this site over, open another manager and choose Transfer ownership.',
  },
  actions: {
    promote: {
      label: 'Make a manager',
      hint: 'Sees and edits everything here',
      title: 'Make them a manager?',
      message:
        'They will see everyone’s inductions, cards and attendance at this site, and can change its set-up and documents.',
      confirm: 'Make manager',
      done: '{{name}} is now a manager',
    },
    demote: {
      label: 'Remove as manager',
      hint: 'Stays on the site as a worker',
      title: 'Remove as manager?',
      message:
        'They stay on the site as a worker, and will see only their own inductions and attendance.',
      confirm: 'Remove manager',
      done: '{{name}} is now a worker',
    },
    transfer: {
      label: 'Transfer ownership',
      hint: 'You stay on as a manager',
      title: 'Transfer ownership?',
      message:
        'They will decide who manages this site. You stay on as a manager, and only they can give ownership back.',
      confirm: 'Transfer',
      done: '{{name}} now owns this site',
    },
    block: {
      label: 'Block from this site',
      hint: 'Their records are kept',
      title: 'Block from this site?',
      message:
        'They won’t be able to sign in, open documents or rejoin with the code. Their records are kept, and if they’re on site now they can still sign off.',
      confirm: 'Block',
      done: '{{name}} is blocked',
    },
    unblock: {
      label: 'Unblock',
      hint: 'Gives their access back',
      title: 'Unblock them?',
      message: 'They will have the same access as before they were blocked.',
      confirm: 'Unblock',
      done: '{{name}} is unblocked',
    },
  },
} as const;
