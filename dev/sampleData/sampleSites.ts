import type { Schemas } from '../../src/services/api/types';
import { testLogins } from '../testLogins';

export interface SampleWorker {
  profile: Schemas['UpdateProfileRequest'];
  reason: string;
  /** Set for a worker who is on site now. */
  minutesOnSite?: number;
  /** Negative for a licence that has expired. */
  licenceDaysLeft?: number;
}

export interface SampleSite {
  details: Partial<Schemas['SiteDetails']>;
  pinnedNotice: string;
  workers: SampleWorker[];
}

export const siteRules = [
  'Hard hat, hi-vis and safety boots at all times.',
  'Leads and tools must carry a current test tag.',
  'Never alter scaffold. Tell the site manager.',
  'Report every injury and near miss before you leave.',
  'In an emergency, meet at the front gate.',
];

function buildProfile(
  fullName: string,
  company: string,
  trade: string,
  mobile: string,
) {
  return { fullName, company, trade, mobile };
}

const mia = testLogins.inductedWorker;
const jack = buildProfile(
  'Jack Moreau',
  'Ridge Roofing',
  'Roofer',
  '+61491570158',
);
const ana = buildProfile(
  'Ana Kovač',
  'Ridge Roofing',
  'Roofer',
  '+61491570159',
);
const tomas = buildProfile(
  'Tomás Ruiz',
  'Ruiz Plumbing',
  'Plumber',
  '+61491570110',
);
const ben = buildProfile('Ben Ito', 'Ruiz Plumbing', 'Plumber', '+61491570313');
const priya = buildProfile(
  'Priya Nair',
  'Northside Certifiers',
  'Certifier',
  '+61491570737',
);
const hemi = buildProfile(
  'Hemi Parata',
  'Trueframe',
  'Carpenter',
  '+61491571266',
);
const zoe = buildProfile(
  'Zoe Lambert',
  'Trueframe',
  'Carpenter',
  '+61491571491',
);
const omar = buildProfile(
  'Omar Haddad',
  'Level Line Interiors',
  'Plasterer',
  '+61491571804',
);
const grace = buildProfile(
  'Grace Chen',
  'Coolair Mechanical',
  'Air conditioning',
  '+61491572549',
);
const liam = buildProfile(
  'Liam O’Connor',
  'Solid Ground Concrete',
  'Concreter',
  '+61491572665',
);

/** In order of creation. Home lists the last one first. */
export const sampleSites: SampleSite[] = [
  {
    details: {
      name: 'Wattle Court Duplex',
      addressText: '7 Wattle Court, Penrith',
      reasonPresets: ['Formwork', 'Framing', 'Delivery', 'Inspection'],
    },
    pinnedNotice:
      'Concrete trucks use the whole driveway this week. Park on the street.',
    workers: [
      { profile: liam, reason: 'Formwork', minutesOnSite: 305 },
      { profile: zoe, reason: 'Framing', minutesOnSite: 188 },
    ],
  },
  {
    details: {
      name: 'Harbour Street Fit-out',
      addressText: 'Level 3, 40 Harbour Street',
      requiredLicenceTypes: ['Working at heights'],
      reasonPresets: ['Ceilings', 'Ductwork', 'Fit-off', 'Delivery'],
    },
    pinnedNotice: 'No noisy work before 8 am. Tenants are on level 2.',
    workers: [
      {
        profile: omar,
        reason: 'Ceilings',
        minutesOnSite: 412,
        licenceDaysLeft: 12,
      },
      { profile: grace, reason: 'Ductwork', minutesOnSite: 236 },
    ],
  },
  {
    details: {
      name: 'Lot 4 Build',
      addressText: '18 Quarry Road, Kellyville',
      requiredLicenceTypes: ['Working at heights'],
    },
    pinnedNotice:
      'Crane lift on Friday from 9 am. Keep clear of the east driveway.',
    workers: [
      { profile: mia, reason: 'Electrical rough-in', licenceDaysLeft: 21 },
      { profile: jack, reason: 'Roof sheeting', minutesOnSite: 746 },
      { profile: hemi, reason: 'Framing', minutesOnSite: 459 },
      {
        profile: tomas,
        reason: 'Drainage',
        minutesOnSite: 441,
        licenceDaysLeft: -4,
      },
      { profile: ben, reason: 'Drainage', minutesOnSite: 437 },
      { profile: priya, reason: 'Frame inspection', minutesOnSite: 116 },
      { profile: ana, reason: 'Gutters', minutesOnSite: 21 },
    ],
  },
];
