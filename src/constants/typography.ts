export const fontFamilies = {
  regular: 'AtkinsonHyperlegibleNext_400Regular',
  semiBold: 'AtkinsonHyperlegibleNext_600SemiBold',
  bold: 'AtkinsonHyperlegibleNext_800ExtraBold',
} as const;

/** The limit of the text size setting multiplied by the phone's font scale. */
export const MAX_TEXT_SCALE = 2;

type TextVariantStyle = {
  fontFamily: string;
  fontSize: number;
  maxFontSize?: number;
  lineHeightRatio: number;
};

const textVariants = {
  instruction: { fontFamily: fontFamilies.bold, fontSize: 48, maxFontSize: 64, lineHeightRatio: 1.06 },
  title: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeightRatio: 1.15 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeightRatio: 1.2 },
  lead: { fontFamily: fontFamilies.semiBold, fontSize: 22, lineHeightRatio: 1.25 },
  label: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeightRatio: 1.25 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 18, lineHeightRatio: 1.3 },
  body: { fontFamily: fontFamilies.regular, fontSize: 18, lineHeightRatio: 1.35 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeightRatio: 1.3 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeightRatio: 1.3 },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof textVariants;

export function getScaledTextStyle(variant: TextVariant, scale: number) {
  const style: TextVariantStyle = textVariants[variant];
  const fontSize = Math.min(Math.round(style.fontSize * scale), style.maxFontSize ?? Infinity);
  return { fontFamily: style.fontFamily, fontSize, lineHeight: Math.round(fontSize * style.lineHeightRatio) };
}

/** Headers, tab bars and footers stay on screen, so their text grows less and leaves room for content. */
export const FIXED_BAR_MAX_TEXT_SCALE = 1.25;
