import {Divider as Rule} from '@rneui/base';
import type {ReactElement} from 'react';
import {usePalette} from '../context/LookContext';

export function Divider(): ReactElement {
  return <Rule color={usePalette().border} />;
}
