import { createUser } from '../../dev/actions/accounts';
import {
  correctAttendance,
  signInToSite,
  signOffSite,
  voidAttendance,
} from '../../dev/actions/attendance';
import {
  completeInduction,
  submitInduction,
} from '../../dev/actions/inductions';
import { sendReminder } from '../../dev/actions/register';
import { createSite } from '../../dev/actions/sites';

const MINUTE_MS = 60_000;

const CREW = [
  {
    fullName: 'Jack Moreau',
    company: 'Ridge Roofing',
    trade: 'Roofer',
    reason: 'Roof sheeting',
    arrivalTime: '01:35',
  },
  {
    fullName: 'Mia Tran',
    company: 'Brightline Electrical',
    trade: 'Electrician',
    reason: 'Electrical rough-in',
    arrivalTime: '07:02',
  },
  {
    fullName: 'Tomás Ruiz',
    company: 'Ruiz Plumbing',
    trade: 'Plumber',
    reason: 'Drainage',
    arrivalTime: '07:20',
    licenceExpiryDate: '2027-01-12',
  },
  {
    fullName: 'Priya Nair',
    company: 'Northside Certifiers',
    trade: 'Certifier',
    reason: 'Frame inspection',
    arrivalTime: '11:45',
  },
  {
    fullName: 'Alexandria Wolfeschlegelsteinhausen-Papadopoulos de la Cruz',
    company: 'Müller, "MJ" & Sons Scaffolding and Access Hire (NSW) Pty Ltd',
    trade: 'Scaffolder',
    reason:
      '=1+1 lifts of scaffold on the north wall, then the handover certificate',
    arrivalTime: '14:20',
    isPending: true,
  },
];

function getJanuaryTime(day: number, time: string): number {
  return Date.parse(`2027-01-${day}T${time}:00+11:00`);
}

/** Creates a site with four days of attendance, in every state that the register marks. */
export async function createSampleRegister({ backend, manager, clock }) {
  const site = await createSite(manager, {
    requiredLicenceTypes: ['Working at heights'],
  });
  const crew = [];
  for (const [index, person] of CREW.entries()) {
    const user = await createUser(backend, {
      ...person,
      mobile: `+6149157100${index}`,
    });
    const induct = person.isPending ? submitInduction : completeInduction;
    await induct(user, site, { ...person, now: clock.now() });
    crew.push({ ...person, user });
  }
  await createPastDays({ site, crew, manager, clock });
  await createToday({ site, crew, manager, clock });
  return site;
}

async function createPastDays({ site, crew, manager, clock }) {
  const signIn = ({ user, reason }, arrivedAt) =>
    signInToSite(user, site.id, { now: clock.now(), arrivedAt, reason });
  for (const [day, headcount] of [
    [11, 3],
    [12, 5],
    [13, 2],
  ]) {
    for (const [index, person] of crew.slice(0, headcount).entries()) {
      const arrivedAt = getJanuaryTime(day, '06:45') + index * 15 * MINUTE_MS;
      const { id } = await signIn(person, arrivedAt);
      const departedAt = arrivedAt + (500 - index * 35) * MINUTE_MS;
      await signOffSite(person.user, id, { now: clock.now(), departedAt });
    }
  }
  const [corrected, , voided] = await Promise.all(
    crew.slice(2).map(person => signIn(person, getJanuaryTime(13, '07:30'))),
  );
  await correctAttendance(manager, corrected.id, {
    departedAt: '2027-01-13T12:00:00+11:00',
    note: 'Confirmed by phone',
  });
  await voidAttendance(manager, voided.id, 'Signed in at the wrong site');
}

async function createToday({ site, crew, manager, clock }) {
  const [overdue] = await Promise.all(
    crew.map(({ user, reason, arrivalTime }) =>
      signInToSite(user, site.id, {
        now: clock.now(),
        arrivedAt: getJanuaryTime(14, arrivalTime),
        reason,
      }),
    ),
  );
  await sendReminder(manager, overdue.id);
  await signInToSite(manager, site.id, {
    now: clock.now(),
    arrivedAt: getJanuaryTime(14, '14:15'),
    reason: 'Delivery',
    attendee: {
      kind: 'visitor',
      fullName: 'Lee Walker',
      company: 'Metro Timber',
      mobile: '+61491570158',
    },
  });
}
