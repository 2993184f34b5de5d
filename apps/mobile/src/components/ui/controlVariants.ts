import type { ColorRole } from '../../theme/colors';

/** Colour roles of the round and pill-shaped controls. */
export const controlVariantRoles = {
  filled: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  surface: { background: 'card', foreground: 'text' },
  glass: { background: 'glass', foreground: 'text' },
} satisfies Record<string, { background: ColorRole; foreground: ColorRole }>;

export type ControlVariant = keyof typeof controlVariantRoles;
