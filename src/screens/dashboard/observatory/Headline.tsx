import type { ReactElement } from 'react';
import { NoticeRow } from '../../../components/observatory/NoticeRow';
import { ListGroup } from '../../../components/ui/ListGroup';
import { useNewsReport, useStatusReport } from '../../../hooks/queries/useObservatoryReports';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { selectHeadline } from '../../../services/observatory/selectHeadline';

export function Headline(): ReactElement | null {
  const navigation = useAppNavigation();
  const report = useStatusReport().data;
  // Keeps the full text cached, so that the headline opens at once and offline.
  useNewsReport();
  const notice = report && selectHeadline(report);
  if (!notice) return null;
  return (
    <ListGroup>
      <NoticeRow
        notice={notice}
        byline="Hawaiian Volcano Observatory"
        onPress={() => navigation.navigate('Notice', { noticeId: notice.id })}
      />
    </ListGroup>
  );
}
