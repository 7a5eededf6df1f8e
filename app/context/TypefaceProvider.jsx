import { useTypeface } from "@shopify/react-native-skia";
import { createContext, useContext } from "react";
import { TEXT_FONT } from "../image/textFont";

const TypefaceContext = createContext(null);

/** Loads the bundled font of painted text, and renders its children once it is ready. */
export function TypefaceProvider({ children }) {
  const typeface = useTypeface(TEXT_FONT);
  return typeface && <TypefaceContext value={typeface}>{children}</TypefaceContext>;
}

export function useTextTypeface() {
  return useContext(TypefaceContext);
}
