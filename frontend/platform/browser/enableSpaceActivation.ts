const SELECTION_CONTROL_SELECTOR =
  '[role="checkbox"], [role="radio"], [role="switch"], [role="tab"]';

function handleKeyDown(event: KeyboardEvent): void {
  const { target } = event;
  if (event.key !== ' ' || !(target instanceof HTMLElement)) return;
  if (!target.matches(SELECTION_CONTROL_SELECTOR)) return;
  event.preventDefault();
  if (!event.repeat) target.click();
}

/** react-native-web activates every control with Enter, but only buttons with Space. Idempotent. */
export function enableSpaceActivation(): void {
  window.addEventListener('keydown', handleKeyDown);
}
