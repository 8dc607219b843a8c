import { useMutation, useQuery } from '@tanstack/react-query';
import { NetworkError } from '../api/errors';
import type { ApiClient, Schemas } from '../api/types';
import { useSession } from '../session/SessionContext';
import { buildRevisionQuery, buildSitesQuery } from '../sites/siteQueries';
import { buildNoticesQuery, type Notice } from './noticeQueries';

export function useNoticesQuery(siteId: string) {
  return useQuery(buildNoticesQuery(useSession().api, siteId));
}

/** Creates the notices in order. Repeating the same requests after a failure adds no duplicate. */
export function useCreateNotices(siteId: string) {
  return useNoticeMutation(
    siteId,
    async (api, requests: Schemas['CreateNoticeRequest'][]) => {
      for (const body of requests) {
        await api.post('/sites/{siteId}/notices', { path: { siteId }, body });
      }
    },
  );
}

type NoticeEdit = Schemas['CreateNoticeRequest'] & {
  /** Undefined for a notice that does not exist yet. */
  editVersion: number | undefined;
};

export function useSaveNotice(siteId: string) {
  return useNoticeMutation(
    siteId,
    async (api, { id, editVersion, ...values }: NoticeEdit) => {
      const updateNotice = (baseVersion: number) =>
        api.put('/notices/{noticeId}', {
          path: { noticeId: id },
          body: { ...values, editVersion: baseVersion },
        });
      if (editVersion !== undefined) {
        return updateNotice(editVersion);
      }
      const notice = await api.post('/sites/{siteId}/notices', {
        path: { siteId },
        body: { ...values, id },
      });
      // After a lost response the server replays the first attempt, which may have been edited since.
      const isCurrent =
        notice.text === values.text && notice.pinned === values.pinned;
      return isCurrent ? notice : updateNotice(notice.editVersion);
    },
  );
}

/** An undefined notice has been deleted by another manager, which leaves nothing to do. */
export function useDeleteNotice(siteId: string) {
  return useNoticeMutation(siteId, async (api, notice: Notice | undefined) => {
    if (notice) {
      await api.delete('/notices/{noticeId}', {
        path: { noticeId: notice.id },
        query: { editVersion: notice.editVersion },
      });
    }
  });
}

export function useReorderNotices(siteId: string) {
  return useNoticeMutation(
    siteId,
    (api, order: { previous: Notice[]; next: Notice[] }) =>
      api.put('/sites/{siteId}/notices/order', {
        path: { siteId },
        body: {
          previousNoticeIds: order.previous.map(notice => notice.id),
          noticeIds: order.next.map(notice => notice.id),
        },
      }),
  );
}

/** Settles only when the list has been refetched, after a refusal too: it may reveal a conflict. */
function useNoticeMutation<Variables>(
  siteId: string,
  sendRequest: (api: ApiClient, variables: Variables) => Promise<unknown>,
) {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(api, variables),
    async onSettled(_data, error) {
      if (error instanceof NetworkError) {
        return;
      }
      queryClient.invalidateQueries(buildSitesQuery(api));
      queryClient.invalidateQueries(buildRevisionQuery(api, siteId));
      await queryClient.cancelQueries(buildNoticesQuery(api, siteId));
      await queryClient.prefetchQuery({
        ...buildNoticesQuery(api, siteId),
        staleTime: 0,
        retry: false,
      });
    },
  });
}
