/** A board of the members named `fullNames`, read at 2:36 pm in Sydney. */
export function buildBoardOf(...fullNames: string[]) {
  return {
    generatedAt: '2027-01-14T03:36:00Z',
    entries: fullNames.map(fullName => ({
      attendanceId: `attendance of ${fullName}`,
      userId: `user ${fullName}`,
      fullName,
      company: 'Ridge Roofing',
      mobile: '+61491570156',
      arrivedAt: '2027-01-13T20:02:00Z',
      effectiveArrivedAt: '2027-01-13T20:02:00Z',
    })),
  };
}
