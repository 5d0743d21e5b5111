import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Screen } from '../../components/ui/Screen';
import { StateMessage } from '../../components/ui/StateMessage';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen>
      <StateMessage
        icon={CircleAlert}
        title="Something went wrong"
        message="Ōlaʻi couldn’t show that screen. Your settings and saved data are safe."
        action={{ label: 'Try again', onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}
