/** Accounts in the sample data. The mobile numbers are ones that Australia reserves for fiction. */
export const testLogins = {
  manager: {
    description: 'Sam, site manager',
    fullName: 'Sam Okafor',
    company: 'Okafor Building',
    trade: 'Site manager',
    mobile: '+61491570006',
  },
  inductedWorker: {
    description: 'Mia, inducted worker',
    fullName: 'Mia Tran',
    company: 'Brightline Electrical',
    trade: 'Electrician',
    mobile: '+61491570156',
  },
  newWorker: {
    description: 'Noah, new worker',
    fullName: 'Noah Petrakis',
    company: 'Petrakis Carpentry',
    trade: 'Carpenter',
    mobile: '+61491570157',
  },
};
