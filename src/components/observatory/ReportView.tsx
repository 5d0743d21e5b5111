import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  isQueryUnavailable,
  useReportStaleness,
  type StalenessCause,
} from '../../hooks/queries/useReportStaleness';
import { useNow } from '../../hooks/useNow';
import { formatAge, formatRecentTime } from '../../services/formatting/formatTime';
import { SPACING } from '../../styles/tokens';
import { StaleDataBar } from '../ui/StaleDataBar';
import { StateMessage } from '../ui/StateMessage';

const STALENESS_TEXTS: Record<StalenessCause, { prefix: string; explanation: string }> = {
  offline: { prefix: 'Offline', explanation: '' },
  updating: { prefix: 'Updating', explanation: '' },
  serverUnreachable: { prefix: 'Offline', explanation: 'The Ōlaʻi server can’t be reached. ' },
  providerUnreachable: { prefix: 'Delayed', explanation: 'USGS isn’t responding. ' },
};

interface ReportViewProps<Report> {
  query: UseQueryResult<Report>;
  /** Completes "Couldn’t load …". */
  subject: string;
  skeleton: ReactNode;
  children: (report: Report) => ReactNode;
}

/** The loading, error and stale states around the content of a server report. */
export function ReportView<Report extends { fetchedAt: number }>({
  query,
  subject,
  skeleton,
  children,
}: ReportViewProps<Report>): ReactElement {
  const now = useNow();
  const staleness = useReportStaleness(query);

  if (query.data) {
    const { fetchedAt } = query.data;
    const texts = staleness && STALENESS_TEXTS[staleness];
    return (
      <>
        {texts && (
          <StaleDataBar
            title={`${texts.prefix} — data from ${formatRecentTime(fetchedAt, now, 'HH:mm')}`}
            detail={`${texts.explanation}Last updated ${formatAge(fetchedAt, now)}.`}
          />
        )}
        {children(query.data)}
      </>
    );
  }
  if (!isQueryUnavailable(query)) {
    return (
      <View accessible aria-busy aria-label={`Loading ${subject}`} style={styles.skeleton}>
        {skeleton}
      </View>
    );
  }
  const cause = staleness === 'offline' ? 'You’re offline' : 'The Ōlaʻi server can’t be reached';
  return (
    <StateMessage
      icon={CloudOff}
      title={`Couldn’t load ${subject}`}
      message={`${cause}, and no earlier copy is saved on this device.`}
      action={{ label: 'Try again', onPress: () => void query.refetch() }}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { flexGrow: 1, gap: SPACING.md },
});
