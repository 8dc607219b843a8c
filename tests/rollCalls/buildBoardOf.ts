import { buildBoard, buildBoardEntry } from '../../dev/builders/register';

/** A board of the members named `fullNames`, read at 2:36 pm in Sydney. */
export function buildBoardOf(...fullNames: string[]) {
  const entries = fullNames.map(fullName =>
    buildBoardEntry({
      attendanceId: `attendance of ${fullName}`,
      userId: `user ${fullName}`,
      fullName,
    }),
  );
  return { ...buildBoard(entries), generatedAt: '2027-01-14T03:36:00Z' };
}
