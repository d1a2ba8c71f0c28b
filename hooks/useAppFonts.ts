import FontAwesome from '@expo/vector-icons/FontAwesome';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { FONTS } from '@/constants/theme';

/** True once there is no more to wait for: if a font fails, the system's own will do. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    ...FontAwesome.font,
    [FONTS.regular]: Inter_400Regular,
    [FONTS.medium]: Inter_500Medium,
    [FONTS.semibold]: Inter_600SemiBold,
    [FONTS.bold]: Inter_700Bold,
  });
  return isLoaded || error !== null;
}
