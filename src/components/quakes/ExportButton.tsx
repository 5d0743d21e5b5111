import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useQuakeSelection } from '../../hooks/useQuakeSelection';
import { IconButton } from '../ui/IconButton';

/** Opens the Export sheet for the filtered quakes. */
export function ExportButton(): ReactElement {
  const navigation = useAppNavigation();
  const { state } = useQuakeSelection();
  return (
    <IconButton
      icon={Share}
      label="Export earthquakes"
      isDisabled={state !== 'ready'}
      onPress={() => navigation.navigate('Export')}
    />
  );
}
