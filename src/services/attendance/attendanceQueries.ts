import {
  infiniteQueryOptions,
  queryOptions,
  type InfiniteData,
} from '@tanstack/react-query';
import { isRefusal } from '../api/errors';
import type { ApiClient, Schemas } from '../api/types';
import { transientQueryOptions } from '../session/queryClient';
import type { UserServices } from '../session/UserServices';
import { getSiteKey } from '../sites/siteQueries';

export type Attendance = Schemas['Attendance'];
export type AttendanceDetail = Schemas['AttendanceDetail'];

type OwnAttendancePage = Schemas['OwnAttendancePage'];

const EMPTY_PAGE: OwnAttendancePage = {
  items: [],
  open: null,
  nextCursor: null,
};

export function buildOwnAttendanceQuery(api: ApiClient) {
  return infiniteQueryOptions({
    queryKey: ['attendance', 'own'],
    queryFn: ({ pageParam }) =>
      api.get('/attendance', { query: { cursor: pageParam ?? undefined } }),
    initialPageParam: EMPTY_PAGE.nextCursor,
    getNextPageParam: page => page.nextCursor,
  });
}

export function buildAttendanceDetailQuery(
  api: ApiClient,
  attendanceId: string,
) {
  return queryOptions({
    ...transientQueryOptions,
    queryKey: ['attendance', 'detail', attendanceId],
    queryFn: () =>
      api.get('/attendance/{attendanceId}', { path: { attendanceId } }),
  });
}

/** The records of the loaded pages. The open record can occur twice. */
export function listLoadedAttendance(
  data: InfiniteData<OwnAttendancePage> | undefined,
): Attendance[] {
  return (data?.pages ?? []).flatMap(({ items, open }) =>
    open ? [...items, open] : items,
  );
}

/** Writes the result of a change to the cache, and refreshes the queries that depend on it. */
export async function cacheAttendance(
  { api, queryClient, userId }: UserServices,
  attendance: Attendance,
): Promise<void> {
  // A response that left the server before the change would overwrite it.
  await queryClient.cancelQueries({ queryKey: ['attendance'] });
  if (attendance.userId === userId) {
    queryClient.setQueryData(buildOwnAttendanceQuery(api).queryKey, data => ({
      pageParams: data?.pageParams ?? [null],
      pages: upsertAttendance(data?.pages ?? [], attendance),
    }));
  }
  queryClient.setQueryData(
    buildAttendanceDetailQuery(api, attendance.id).queryKey,
    detail => detail && { ...detail, attendance },
  );
  queryClient.invalidateQueries({ queryKey: ['attendance'] });
  queryClient.invalidateQueries({ queryKey: ['history'] });
  queryClient.invalidateQueries({ queryKey: getSiteKey(attendance.siteId) });
}

/** A change is usually refused because someone else has changed the record first. */
export function refetchAfterRefusal(
  { queryClient }: UserServices,
  error: unknown,
): void {
  if (isRefusal(error)) {
    queryClient.invalidateQueries({ queryKey: ['attendance'] });
  }
}

function upsertAttendance(
  pages: OwnAttendancePage[],
  attendance: Attendance,
): OwnAttendancePage[] {
  const [firstPage = EMPTY_PAGE, ...laterPages] = pages.map(page => ({
    ...page,
    items: page.items.filter(({ id }) => id !== attendance.id),
    open: page.open?.id === attendance.id ? null : page.open,
  }));
  return [
    { ...firstPage, items: [attendance, ...firstPage.items] },
    ...laterPages,
  ];
}
