import type { ReactElement } from 'react';
import { InputRow, type InputRowProps } from '../../ui/InputRow';

export function PasswordRow(props: InputRowProps): ReactElement {
  return <InputRow secureTextEntry autoCapitalize="none" textContentType="password" {...props} />;
}
