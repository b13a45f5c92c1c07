import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Asset } from 'expo-asset';

/** react-native-web's system font stack lists this family right after Apple's own. */
const FONT_FAMILY = 'Segoe UI';

/** Shows Inter wherever the iPhone shows San Francisco. */
export async function loadSystemFont(): Promise<void> {
  for (const [weight, asset] of Object.entries({ 400: Inter_400Regular, 600: Inter_600SemiBold })) {
    // At one size, Inter is about 5% wider than San Francisco.
    const descriptors = { weight, sizeAdjust: '95%' };
    const fontFace = new FontFace(
      FONT_FAMILY,
      `url("${Asset.fromModule(asset).uri}")`,
      descriptors,
    );
    document.fonts.add(await fontFace.load());
  }
}
