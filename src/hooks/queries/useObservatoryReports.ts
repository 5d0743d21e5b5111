import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useContext, useEffect } from 'react';
import {
  fetchCameraReport,
  fetchNewsReport,
  fetchStatusReport,
  fetchTiltReport,
  type ServerConnection,
} from '../../services/observatory/fetchReports';
import { MINUTE_MS, SECOND_MS } from '../../services/time/durations';
import type { CameraReport, NewsReport, StatusReport, TiltReport } from '../../types/observatory';
import { useServices } from '../DependencyContext';
import { ScreenVisibilityContext } from '../useVisibleAtomValue';
import { PERSISTED_QUERY_META } from './queryClient';

const QUERY_KEY_PREFIX = 'observatory';
const POLL_INTERVAL_MS = MINUTE_MS;
const STALE_TIME_MS = 15 * SECOND_MS;

/** Polls while the calling screen is visible. An unchanged report costs one 304 response. */
function useReport<Report>(
  name: string,
  fetchReport: (connection: ServerConnection) => Promise<Report>,
): UseQueryResult<Report> {
  const services = useServices();
  return useQuery({
    queryKey: [QUERY_KEY_PREFIX, name],
    queryFn: () => fetchReport(services),
    meta: PERSISTED_QUERY_META,
    staleTime: STALE_TIME_MS,
    refetchInterval: POLL_INTERVAL_MS,
    subscribed: useContext(ScreenVisibilityContext),
  });
}

export function useStatusReport(): UseQueryResult<StatusReport> {
  return useReport('status', fetchStatusReport);
}

export function useNewsReport(): UseQueryResult<NewsReport> {
  return useReport('news', fetchNewsReport);
}

export function useTiltReport(): UseQueryResult<TiltReport> {
  return useReport('tilt', fetchTiltReport);
}

/** Also downloads every thumbnail, so that the stored report has all of its images offline. */
export function useCameraReport(): UseQueryResult<CameraReport> {
  const { serverUrl } = useServices().config;
  const query = useReport('cameras', fetchCameraReport);
  const cameras = query.data?.cameras;
  useEffect(() => {
    const urls = cameras?.flatMap(({ image }) => (image ? [serverUrl + image.thumbnailUrl] : []));
    if (urls?.length) void Image.prefetch(urls, 'disk');
  }, [cameras, serverUrl]);
  return query;
}

/** The returned function refetches the reports that are on screen. */
export function useRefreshReports(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries({ queryKey: [QUERY_KEY_PREFIX], type: 'active' });
}
