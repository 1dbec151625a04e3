import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_600SemiBold } from '@expo-google-fonts/atkinson-hyperlegible-next/600SemiBold';
import { AtkinsonHyperlegibleNext_800ExtraBold } from '@expo-google-fonts/atkinson-hyperlegible-next/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { fontFamilies } from './constants/typography';
import { ContainerContext } from './hooks/useContainer';
import { AppShell } from './navigation/AppShell';
import type { AppContainer } from './types/container';

const FONTS = {
  [fontFamilies.regular]: AtkinsonHyperlegibleNext_400Regular,
  [fontFamilies.semiBold]: AtkinsonHyperlegibleNext_600SemiBold,
  [fontFamilies.bold]: AtkinsonHyperlegibleNext_800ExtraBold,
  ...Ionicons.font,
};

type AppProps = { container: AppContainer };

export function App({ container }: AppProps) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);

  // After a font error the app still opens, in the system font.
  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ContainerContext value={container}>
          <AppShell />
        </ContainerContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
