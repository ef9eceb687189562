interface Fiber {
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean } | null;
}

/**
 * Runs in the page and imitates the system font scale, which a browser does not have. It reads the
 * React props above each text element, to honour the same limits as a phone.
 */
export function applyFontScale(fontScale: number) {
  function findScaleLimit(element: HTMLElement) {
    let fiber: Fiber | null = Object.entries(element).find(([key]) =>
      key.startsWith('__reactFiber'),
    )?.[1];
    for (; fiber; fiber = fiber.return) {
      const props = fiber.memoizedProps;
      if (props?.allowFontScaling === false) return 1;
      if (props?.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
    }
    return Infinity;
  }

  const selector = '#root :is([dir="auto"], input, textarea):not([data-scaled])';
  for (const element of document.querySelectorAll<HTMLElement>(selector)) {
    const scale = Math.min(fontScale, findScaleLimit(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    element.dataset.scaled = 'true';
  }
}
