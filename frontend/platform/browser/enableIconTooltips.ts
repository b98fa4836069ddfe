/** Icon glyphs are private-use characters, which this pattern does not match. */
const READABLE_TEXT_PATTERN = /\w/;

function handlePointerOver({ target }: PointerEvent): void {
  const button = target instanceof Element && target.closest('button[aria-label]');
  if (!button || READABLE_TEXT_PATTERN.test(button.textContent ?? '')) return;
  button.setAttribute('title', button.getAttribute('aria-label') ?? '');
}

/** Shows an icon-only button's name on hover, as react-native-web drops `title`. Idempotent. */
export function enableIconTooltips(): void {
  window.addEventListener('pointerover', handlePointerOver);
}
