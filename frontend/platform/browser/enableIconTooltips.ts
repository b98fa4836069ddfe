/** Icon glyphs are private-use characters, which this pattern does not match. */
const READABLE_TEXT_PATTERN = /\w/;

/** Shows the accessible name of an icon-only button on hover. react-native-web drops `title`. */
export function enableIconTooltips(): void {
  window.addEventListener('pointerover', ({ target }) => {
    const button = target instanceof Element && target.closest('button[aria-label]');
    if (!button || READABLE_TEXT_PATTERN.test(button.textContent ?? '')) return;
    button.setAttribute('title', button.getAttribute('aria-label') ?? '');
  });
}
