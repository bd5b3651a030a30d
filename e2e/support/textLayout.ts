interface FontScalingProps {
  allowFontScaling?: boolean;
  maxFontSizeMultiplier?: number;
}

interface Fiber {
  memoizedProps: FontScalingProps | null;
  return: Fiber | null;
}

/**
 * Runs in the browser. Gives Text the flex defaults of Yoga in place of those of CSS: it shrinks
 * only with `flexShrink`, and then also below the width of its longest word.
 */
export function applyYogaTextDefaults(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(
    ':where([dir=auto]) { flex-shrink: 0; min-width: 0; max-width: -webkit-fill-available }',
  );
  document.adoptedStyleSheets = [...document.adoptedStyleSheets, styleSheet];
}

/**
 * Runs in the browser. Multiplies the font size and line height of every Text and TextInput by
 * `fontScale`, as a phone's text size setting does. Other sizes do not change.
 */
export function applyFontScale(fontScale: number): void {
  const UNSCALED_TEXT = ':is([dir=auto], [dir=auto] span, input, textarea):not([data-text-size])';
  const styleSheet = new CSSStyleSheet();
  document.adoptedStyleSheets = [...document.adoptedStyleSheets, styleSheet];
  const declaredSizes = new Set<string>();

  // react-native-web passes neither scaling prop to the DOM, so they are read from React's tree.
  function getMultiplier(element: Element): number {
    const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
    for (let fiber: Fiber | null = entry?.[1]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  function getScaledDeclarations(element: Element): string {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scaledParent = element.parentElement?.closest('[data-text-size]');
    const isInherited = scaledParent && fontSize === getComputedStyle(scaledParent).fontSize;
    if (isInherited) return '';
    const multiplier = getMultiplier(element);
    return Object.entries({ 'font-size': fontSize, 'line-height': lineHeight })
      .filter(([, value]) => value !== 'normal')
      .map(([property, value]) => `${property}: ${parseFloat(value) * multiplier}px !important`)
      .join(';');
  }

  function scaleNewText(): void {
    const elements = [...document.querySelectorAll(UNSCALED_TEXT)];
    // All reads come before the first write, which would invalidate the computed styles.
    const sizes = elements.map((element) => [element, getScaledDeclarations(element)] as const);
    for (const [element, declarations] of sizes) {
      element.setAttribute('data-text-size', declarations);
      if (declaredSizes.has(declarations)) continue;
      declaredSizes.add(declarations);
      styleSheet.insertRule(`[data-text-size="${declarations}"] { ${declarations} }`);
    }
  }

  new MutationObserver((records) => {
    const restyledText = records
      .filter(({ type }) => type === 'attributes')
      .map(({ target }) => target as Element)
      .filter((element) => element.hasAttribute('data-text-size'));
    for (const element of restyledText) element.removeAttribute('data-text-size');
    scaleNewText();
  }).observe(document, { subtree: true, childList: true, attributeFilter: ['class', 'style'] });
}
