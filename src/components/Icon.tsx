import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import type { ColorToken } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { useAppTheme } from '@/theme/useAppTheme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({ name, size = 22, color = 'onSurfaceVariant' }: IconProps): ReactNode {
  const { colors } = useAppTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
