import {
  MaterialIcons,
  type MaterialIconsIconName,
} from '@react-native-vector-icons/material-icons/static';
import type {ReactElement} from 'react';
import {ICON_SIZE, type IconSize} from '../constants/layout';
import type {Ink} from '../constants/palette';
import {usePalette} from '../context/LookContext';

export type IconName = MaterialIconsIconName;

interface Props {
  name: IconName;
  size?: IconSize;
  ink?: Ink;
}

/** Hidden from screen readers: the control around it carries the label. */
export function Icon({
  name,
  size = 'medium',
  ink = 'secondary',
}: Props): ReactElement {
  const color = usePalette()[ink];
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={ICON_SIZE[size]}
      color={color}
    />
  );
}
