export const sync = {
  title: 'Unsent items',
  description:
    'These are saved on this phone. Anything that’s waiting is sent by itself when there’s signal.',
  savedAt: 'Saved {{time}}',
  retry: 'Retry',
  status: {
    refused: 'Not accepted',
    offline: 'Waiting for signal',
    failing: 'Not getting through',
    sending: 'Sending',
  },
  empty: {
    title: 'Nothing waiting to send',
    message:
      'Anything you do without signal waits here until you’re back online.',
  },
  discard: {
    action: 'Discard',
    title: 'Discard without sending?',
    message:
      'It will be removed from this phone, and the site won’t get it. You can’t undo this.',
    confirm: 'Discard for good',
    cancel: 'Keep it',
    done: 'Discarded',
  },
  banner: {
    view: 'View',
    offline_one: '{{count}} change waiting for signal',
    offline_other: '{{count}} changes waiting for signal',
    sending_one: '{{count}} change not sent yet',
    sending_other: '{{count}} changes not sent yet',
    refused_one: '{{count}} change wasn’t accepted',
    refused_other: '{{count}} changes weren’t accepted',
  },
} as const;
