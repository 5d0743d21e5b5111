import { isWebUrl } from '../services/http/officialLinks';
import { useServices } from './DependencyContext';
import { useShowToast } from './useShowToast';

/** The returned function opens an http or https URL, and refuses any other scheme. */
export function useOpenWebPage(): (url: string) => void {
  const { openWebPage } = useServices();
  const showToast = useShowToast();

  function reportFailure(): void {
    showToast({ message: 'That page couldn’t be opened.' });
  }

  return (url) => {
    if (isWebUrl(url)) openWebPage(url).catch(reportFailure);
    else reportFailure();
  };
}
