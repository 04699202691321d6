/**
 * Runs in the page. Approximates the phone's text size setting by multiplying the font size and line
 * height of all text, now and as it is added. SVG text does not scale on a phone either.
 */
export function scaleText(fontScale) {
  const scaledElements = new WeakSet();

  /** react-native-web drops the font scaling props, so only React's fiber tree still has them. */
  function findInheritedProp(element, propName) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    let fiber = element[fiberKey];
    while (fiber && fiber.memoizedProps?.[propName] === undefined) {
      fiber = fiber.return;
    }
    return fiber?.memoizedProps[propName];
  }

  function getMultiplier(element) {
    if (findInheritedProp(element, 'allowFontScaling') === false) {
      return 1;
    }
    return Math.min(fontScale, findInheritedProp(element, 'maxFontSizeMultiplier') || Infinity);
  }

  function measureElement(element) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight, multiplier: getMultiplier(element) };
  }

  function scaleNewElements() {
    // Every element is measured before any is changed, since nested text inherits its sizes.
    const measurements = [...document.querySelectorAll('[dir="auto"], span, input, textarea')]
      .filter((element) => !scaledElements.has(element))
      .map(measureElement);
    for (const { element, fontSize, lineHeight, multiplier } of measurements) {
      scaledElements.add(element);
      element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
      if (lineHeight !== 'normal') {
        element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
      }
    }
  }

  new MutationObserver(scaleNewElements).observe(document, { childList: true, subtree: true });
}
