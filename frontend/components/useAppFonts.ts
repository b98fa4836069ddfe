import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { FONTS } from '@/constants/theme';

const FONT_ASSETS = {
  [FONTS.regular]: Nunito_600SemiBold,
  [FONTS.bold]: Nunito_800ExtraBold,
  ...Ionicons.font,
};

/** Returns true once the bundled fonts have loaded, or have failed and system fonts are used. */
export function useAppFonts(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  return areFontsLoaded || fontError !== null;
}
