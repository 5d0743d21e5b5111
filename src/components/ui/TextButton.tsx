import type { ReactElement } from 'react';
import type { ColorName } from '../../styles/themes';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

interface TextButtonProps extends LabelledAction {
  color?: ColorName;
  isDisabled?: boolean;
}

export function TextButton({ color = 'accent', ...touchableProps }: TextButtonProps): ReactElement {
  return (
    <Touchable {...touchableProps}>
      <AppText preset="bodyStrong" color={color}>
        {touchableProps.label}
      </AppText>
    </Touchable>
  );
}
