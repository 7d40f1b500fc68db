import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { useAppTheme } from './theme';

/** Write names as plain string literals: the web build keeps only the glyphs that it finds. */
export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only. The control or text beside it carries the name. */
export function Icon({ name, size = 20, color }: Props): ReactElement {
  const { colors } = useAppTheme();
  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={color ?? colors.onSurfaceVariant}
      selectable={false}
      aria-hidden
    />
  );
}
