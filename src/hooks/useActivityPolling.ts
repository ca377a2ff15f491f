import { useEffect, useRef } from 'react';
import { useGetActivitySummaryQuery } from '../services/activityApi';
import { refetchActiveQueries } from '../services/api';
import { SECOND_MS } from '../utils/time';
import { useAppDispatch } from './useAppStore';

const POLLING_INTERVAL_MS = 15 * SECOND_MS;

/**
 * Polls the activity summary while the app is in the foreground. A new notification means that a
 * balance, listing or order changed on the server, so the data on screen is fetched again.
 */
export function useActivityPolling(): void {
  const dispatch = useAppDispatch();
  const { latestNotificationId } = useGetActivitySummaryQuery(undefined, {
    pollingInterval: POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
    selectFromResult: ({ data }) => ({ latestNotificationId: data?.latestNotificationId }),
  });
  const previousIdRef = useRef(latestNotificationId);

  useEffect(() => {
    const isFirstResponse = previousIdRef.current === undefined;
    if (
      latestNotificationId &&
      latestNotificationId !== previousIdRef.current &&
      !isFirstResponse
    ) {
      dispatch(refetchActiveQueries());
    }
    previousIdRef.current = latestNotificationId;
  }, [dispatch, latestNotificationId]);
}
