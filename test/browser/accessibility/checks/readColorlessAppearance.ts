import type { Locator } from '@playwright/test';

/**
 * Describes what can be seen of `target` without colour vision: text, icon glyphs, font
 * weights, outlines, transforms and dark fills. Valid in the light theme only.
 */
export function readColorlessAppearance(target: Locator) {
  return target.evaluate(root => {
    function isDarkColor(color: string) {
      const [red, green, blue, alpha = 1] = color.match(/[\d.]+/g)!.map(Number);
      const luma = (0.2126 * red + 0.7152 * green + 0.0722 * blue) / 255;
      return alpha === 1 && luma < 0.5;
    }

    const styles = [root, ...root.querySelectorAll('*')].map(element =>
      getComputedStyle(element),
    );
    return {
      text: root.textContent,
      elements: styles.map(style => ({
        fontWeight: style.fontWeight,
        transform: style.transform,
        hasDarkFill: isDarkColor(style.backgroundColor),
        hasOutline:
          style.borderTopWidth !== '0px' && isDarkColor(style.borderTopColor),
      })),
    };
  });
}
