import type { StatusBarStyle } from 'expo-status-bar';

import { INSTRUCTIONS } from '../../constants/instructions';
import { colors, gradients } from '../../constants/theme';
import type { InstructionKind } from '../../types/ride';

export type StepPalette = {
  gradient: readonly [string, string, ...string[]];
  text: string;
  /** For buttons and titles on white. */
  accent: string;
  iconBackground: string;
  pillBackground: string;
  statusBar: StatusBarStyle;
};

const DARK_BACKGROUND = {
  text: colors.white,
  iconBackground: colors.lightOverlay,
  // On all but navy, a light overlay would take white text below 7:1.
  pillBackground: colors.darkOverlay,
  statusBar: 'light',
} as const;

const PALETTES = {
  blue: { ...DARK_BACKGROUND, accent: colors.blue },
  navy: { ...DARK_BACKGROUND, accent: colors.brandStrong, pillBackground: colors.lightOverlay },
  raspberry: { ...DARK_BACKGROUND, accent: colors.brandStrong },
  green: { ...DARK_BACKGROUND, accent: colors.green },
  brown: { ...DARK_BACKGROUND, accent: colors.brown },
  amber: {
    text: colors.ink,
    accent: colors.brandStrong,
    iconBackground: colors.strongLightOverlay,
    pillBackground: colors.strongLightOverlay,
    statusBar: 'dark',
  },
} as const;

export function getStepPalette(kind: InstructionKind): StepPalette {
  const { gradient } = INSTRUCTIONS[kind];
  return { ...PALETTES[gradient], gradient: gradients[gradient] };
}
