import Ionicons from '@expo/vector-icons/Ionicons';
import { Manrope_400Regular } from '@expo-google-fonts/manrope/400Regular';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';

export const fontAssets = {
  Manrope_400Regular,
  Manrope_600SemiBold,
  Manrope_800ExtraBold,
  ...Ionicons.font,
};
