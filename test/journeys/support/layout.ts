// Finds controls too small for a thumb, and anything that reaches past the sides of the screen.

/** Runs in the page. */
export function faultsOfLayout() {
  const measure = (selector) =>
    [...document.querySelectorAll(selector)]
      .filter((element) => element.checkVisibility())
      .map((element) => ({
        name: element.ariaLabel ?? (element.textContent || element.outerHTML).slice(0, 60),
        ...element.getBoundingClientRect().toJSON(),
      }));
  return [
    ...measure('button, input, textarea, [role][tabindex="0"]')
      .filter(({ width, height }) => Math.min(width, height) < 43.99)
      .map(({ name, width, height }) => `${name} measures ${width}×${height}`),
    // A drawing is cut off at its own frame.
    ...measure('#root *:not(svg *)')
      .filter(({ left, right }) => left < -0.5 || right > document.documentElement.clientWidth + 0.5)
      .map(({ name, left, right }) => `${name} runs from ${left} to ${right}`),
  ];
}
