import { createUser } from '../../dev/actions/accounts';
import type { BackendUrls } from '../../dev/backend/startBackend';

export const LONG_NAME =
  'Maximiliana Wolfeschlegelstein-Papadopoulos de la Santa Cruz';

const PROFILES = [
  ['Nguyễn Thị Ánh', 'Ridge Roofing', 'Roofer'],
  ['Νίκος Παπαδόπουλος', 'Aegean Tiling', 'Tiler'],
  ['Юлия Кузнецова', 'Northside Certifiers', 'Certifier'],
  [
    LONG_NAME,
    'Greater Western Sydney Scaffolding and Access Solutions Ltd',
    'Scaffolder',
  ],
];

/** Creates four users whose names cover three scripts and the 60-character case. */
export function createCrew(backend: BackendUrls) {
  return Promise.all(
    PROFILES.map(([fullName, company, trade], index) =>
      createUser(backend, {
        fullName,
        company,
        trade,
        mobile: `+6149157180${index}`,
      }),
    ),
  );
}
