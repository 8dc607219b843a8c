export const cards = {
  safetyCard: 'Safety card',
  number: 'No. {{number}}',
  expiry: {
    never: 'Doesn’t expire',
    future: 'Expires {{date}}',
    past: 'Expired {{date}}',
    expired: 'Expired',
    today: 'Expires today',
    soon_one: 'Expires tomorrow',
    soon_other: 'Expires in {{count}} days',
  },
  photo: {
    label: 'Card photo',
    failed: 'Can’t load this photo',
    offline: 'This photo needs signal',
    instruction: 'Lay the card flat and photograph the front.',
    take: 'Take photo',
    retake: 'Retake',
    choose: 'Choose photo',
    unreadable: 'That photo couldn’t be used. Try another.',
    openSettings: 'Open settings',
    denied: {
      takePhoto: {
        title: 'Camera access needed',
        message:
          'Allow the camera for Tallygate, or choose a photo you already have.',
      },
      choosePhoto: {
        title: 'Photo access needed',
        message: 'Allow photos for Tallygate, or take a new one.',
      },
    },
  },
  fields: {
    cardNumber: 'Card number',
    licenceNumber: 'Licence number',
    expiryDate: 'Expiry date',
    chooseDate: 'Choose a date',
    noDate: 'No expiry date',
    prefilled: 'Filled in from My cards. Check it’s current.',
    prefilledExpired: 'Filled in from My cards. {{expiry}}.',
    safetyCardExpired:
      'This card has expired. You need a current one to submit an induction.',
    licenceExpired:
      'This licence has expired. You can go on, and the site manager will see it.',
  },
  incomplete: {
    photo: 'Add a photo to continue',
    number: 'Enter the number to continue',
    expiryDate: 'Choose a date or tick “Doesn’t expire”',
  },
  list: {
    title: 'My cards',
    description:
      'These fill in your next induction. A site sees only the cards you send it.',
    loadFailed: 'Can’t load your cards',
    emptyTitle: 'No cards yet',
    emptyMessage:
      'Cards from your inductions are saved here. Add them now and your next induction needs no typing.',
    addSafetyCard: 'Add safety card',
    addLicence: 'Add a licence',
    pendingUpload: 'Pending upload',
  },
  editor: {
    renewHint: 'Renewed it? Retake the photo and update the date.',
    licenceName: 'Licence name',
    licenceNameHint: 'Use the name your sites use, so it fills in by itself.',
    nameMissing: 'Enter the licence’s name to continue',
    nameTaken: 'That licence is already in My cards.',
    needsSignal: 'Saving a card needs signal',
    saved: 'Card saved',
  },
  delete: {
    action: 'Delete card',
    title: 'Delete this card?',
    message:
      'It will no longer fill in your inductions. Sites you’ve sent it to keep their copy.',
    done: 'Card deleted',
  },
  send: {
    outdated_one: '{{count}} site has your old card.',
    outdated_other: '{{count}} sites have your old card.',
    action: 'Send new card',
    title: 'Send your new card?',
    message:
      'The managers of these sites will see its photo, number and expiry date.',
    confirm_one: 'Send to {{count}} site',
    confirm_other: 'Send to {{count}} sites',
    sent: 'Card sent',
    queued: 'Saved. We’ll send it when there’s signal.',
  },
} as const;
