import { readFileSync } from "node:fs";
import { Skia } from "@shopify/react-native-skia";

const FONT_PATH =
  require.resolve("@expo-google-fonts/ibm-plex-mono/700Bold/IBMPlexMono_700Bold.ttf");

/** The typeface of TEXT_FONT. Skia's Jest mock makes useTypeface return null. */
export function loadTestTypeface() {
  const data = Skia.Data.fromBytes(new Uint8Array(readFileSync(FONT_PATH)));
  return Skia.Typeface.MakeFreeTypeFaceFromData(data);
}
