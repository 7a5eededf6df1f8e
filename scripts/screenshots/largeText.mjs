/**
 * Runs in the page. Applies a phone's font scale, which React Native Web does not have, up to each
 * text's maxFontSizeMultiplier. That prop never reaches the DOM, so it is read from the fiber.
 */
export function scaleText(fontScale) {
  function findMaxScale(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith("__reactFiber"))].return;
    for (; fiber && typeof fiber.type !== "string"; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier)
        return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return fontScale;
  }

  for (const element of document.querySelectorAll('[dir="auto"]:not([data-scaled])')) {
    const scale = Math.min(fontScale, findMaxScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== "normal") element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    element.dataset.scaled = "true";
  }
}
