import { useState } from "react";

/** Returns the last non-empty { width, height } of a view, or null, and its onLayout handler. */
export function useLayoutSize() {
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    const isUnchanged = width === size?.width && height === size?.height;
    if (width > 0 && height > 0 && !isUnchanged) setSize({ width, height });
  }

  return [size, handleLayout];
}
