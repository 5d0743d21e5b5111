import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface LinkRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  url: string;
}

export function LinkRow({ url, ...rowProps }: LinkRowProps): ReactElement {
  const openWebPage = useOpenWebPage();
  return (
    <ListRow
      {...rowProps}
      role="link"
      onPress={() => openWebPage(url)}
      trailing={<Icon icon={ExternalLink} color="textTertiary" size="sm" />}
    />
  );
}
