import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useLayout } from '@/src/context/LayoutContext';

/** Icons grow with the text, as far as a 44 pt button holds them. */
const MAX_SCALE = 1.4;

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size: number;
  color: string;
}

/** Icons are decorative: the control that holds one carries the accessible name. */
export function Icon({ size, ...props }: IconProps): ReactElement {
  const scale = Math.min(useLayout().textScale, MAX_SCALE);
  return <Ionicons aria-hidden size={size * scale} {...props} />;
}
