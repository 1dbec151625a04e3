export const colors = {
  /** For icons, pins and progress. Text and buttons use `brandStrong`. */
  brand: '#D03F74',
  brandStrong: '#9E1F4F',
  brandTint: '#FDF4F7',
  blue: '#0B50B8',
  blueTint: '#E8F0FC',
  positionBlue: '#3185FC',
  green: '#14632B',
  greenDark: '#0D4A1F',
  greenTint: '#EAF7ED',
  red: '#A51D2A',
  redTint: '#FDF0F1',
  brown: '#7A4100',
  /** Only as a fill under `ink`. */
  amber: '#FFC107',
  notice: '#FFF3CD',
  navy: '#16213E',
  ink: '#04030F',
  textSecondary: '#495057',
  outline: '#6C757D',
  disabled: '#CED4DA',
  line: '#E9ECEF',
  fill: '#F1F3F5',
  page: '#F8F9FA',
  white: '#FFFFFF',
  transparent: 'transparent',
  lightOverlay: 'rgba(255, 255, 255, 0.16)',
  strongLightOverlay: 'rgba(255, 255, 255, 0.5)',
  darkOverlay: 'rgba(4, 3, 15, 0.24)',
  brandDisc: 'rgba(208, 63, 116, 0.14)',
  faintBrandDisc: 'rgba(208, 63, 116, 0.04)',
  positionHalo: 'rgba(49, 133, 252, 0.2)',
  /** Keeps white text at 7:1 over a white photo. */
  photoShade: 'rgba(4, 3, 15, 0.68)',
  scrim: 'rgba(4, 3, 15, 0.6)',
} as const;

export const gradients = {
  navy: ['#1A1A2E', '#16213E', '#3A2244'],
  brand: [colors.brand, colors.brandStrong],
  raspberry: [colors.brandStrong, '#7D173E'],
  blue: [colors.blue, '#083D8C'],
  amber: ['#FFD24D', colors.amber],
  green: [colors.green, colors.greenDark],
  brown: [colors.brown, '#573000'],
  photoShade: ['rgba(4, 3, 15, 0)', 'rgba(4, 3, 15, 0.28)', colors.photoShade],
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radii = { control: 12, card: 16, panel: 20, sheet: 24, full: 999 } as const;

export const borderWidths = { thin: 1, thick: 2 } as const;

export const shadows = {
  card: '0 2px 6px rgba(4, 3, 15, 0.05)',
  panel: '0 4px 8px rgba(4, 3, 15, 0.08)',
} as const;

/** A large phone's width. On a tablet or an unfolded phone, the app is a centered column. */
export const MAX_CONTENT_WIDTH = 480;

/** Minimum heights. */
export const targetSizes = { minimum: 48, field: 54, rider: 64 } as const;

export const iconSizes = { sm: 18, md: 24, lg: 32, xl: 44, hero: 64 } as const;

export const circleSizes = { sm: 40, md: 48, lg: 64, xl: 88, hero: 124 } as const;

export const opacities = { pressed: 0.7 } as const;

export const durationsMs = { fast: 150, slow: 300 } as const;
