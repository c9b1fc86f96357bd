import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size: number;
  color: string;
}

/** Icons are decorative: the control that holds one carries the accessible name. */
export function Icon(props: IconProps): ReactElement {
  return <Ionicons aria-hidden {...props} />;
}
