import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderApp } from '../../harness/renderApp';

it.each([
  { textScale: 1, fontScale: 1, fontSize: 18 },
  { textScale: 1.5, fontScale: 1, fontSize: 27 },
  { textScale: 1.25, fontScale: 1.2, fontSize: 27 },
  { textScale: 1.5, fontScale: 3, fontSize: 36 },
  { textScale: 1, fontScale: 0.8, fontSize: 18 },
])(
  'sizes body text at $fontSize with textScale $textScale and fontScale $fontScale',
  async ({ textScale, fontScale, fontSize }) => {
    Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale } });
    await renderApp({ settings: { textScale } });
    expect(screen.getByText('Your trips will show here.')).toHaveStyle({ fontSize });
  },
);
