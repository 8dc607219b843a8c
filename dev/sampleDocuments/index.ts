import type { Schemas } from '../../src/services/api/types';
import type { ApiUser } from '../actions/accounts';
import { addDocumentVersion, createDocument } from '../actions/documents';
import { elevations, section } from './drawings/elevations';
import { lightingPlan, slabPlan } from './drawings/engineeringPlans';
import { firstFloorPlan, groundFloorPlan } from './drawings/floorPlans';
import { writeSheet, type Sheet } from './drawings/sheet';
import { sitePlan } from './drawings/sitePlan';
import { slabEdgeDetail } from './drawings/slabEdgeDetail';
import {
  emergencyPlan,
  siteSafetyPlan,
  workingAtHeights,
} from './texts/safetyDocuments';
import {
  buildingSpecification,
  finishesSchedule,
} from './texts/specifications';
import { writeTextDocument } from './texts/textDocument';

export { knownDimension } from './drawings/floorPlans';

const SHEETS = [
  sitePlan,
  groundFloorPlan,
  firstFloorPlan,
  elevations,
  section,
  slabEdgeDetail,
  lightingPlan,
  slabPlan,
];

const TEXT_DOCUMENTS = [
  { text: siteSafetyPlan, category: 'safety', required: true },
  { text: emergencyPlan, category: 'safety', required: true },
  { text: workingAtHeights, category: 'safety', required: false },
  { text: buildingSpecification, category: 'spec', required: false },
  { text: finishesSchedule, category: 'spec', required: false },
] as const;

/** Revision B widens the windows, and revision C moves the bathroom wall by 300 mm. */
export function writeGroundFloorPlan(
  revisionLabel: 'A' | 'B' | 'C',
): Promise<Buffer> {
  return writeSheet(groundFloorPlan, revisionLabel);
}

/** A contents page, then one bookmarked page for each of 14 sections. */
export function writeSpecification(): Promise<Buffer> {
  return writeTextDocument(buildingSpecification);
}

/** Uploads the whole set, each sheet in all of its revisions, and resolves to the site's documents. */
export async function uploadSampleDocuments(
  manager: ApiUser,
  siteId: string,
): Promise<Schemas['Document'][]> {
  for (const { text, ...details } of TEXT_DOCUMENTS) {
    const content = await writeTextDocument(text);
    await createDocument(manager, siteId, {
      title: text.title,
      content,
      ...details,
    });
  }
  for (const sheet of SHEETS) {
    await uploadSheet(manager, siteId, sheet);
  }
  return manager.api.get('/sites/{siteId}/documents', { path: { siteId } });
}

async function uploadSheet(
  manager: ApiUser,
  siteId: string,
  sheet: Sheet,
): Promise<void> {
  const title = `${sheet.number} ${sheet.title}`;
  let document: Schemas['Document'] | undefined;
  for (const { label, note } of sheet.revisions) {
    const version = {
      content: await writeSheet(sheet, label),
      revisionLabel: label,
      note,
    };
    document = document
      ? await addDocumentVersion(manager, document, version)
      : await createDocument(manager, siteId, {
          title,
          category: 'plan',
          ...version,
        });
  }
}
