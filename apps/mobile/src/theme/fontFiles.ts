import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';

/** Imported one by one: a package's root would ship every weight. */
export const fontFiles = { JetBrainsMono_400Regular, Nunito_400Regular, Nunito_700Bold };
