const SELECTION_CONTROL_SELECTOR =
  '[role="checkbox"], [role="radio"], [role="switch"], [role="tab"]';

/** react-native-web activates every control with Enter, but only buttons with Space. */
export function enableSpaceActivation(): void {
  window.addEventListener('keydown', (event) => {
    const { target } = event;
    if (event.key !== ' ' || !(target instanceof HTMLElement)) return;
    if (!target.matches(SELECTION_CONTROL_SELECTOR)) return;
    event.preventDefault();
    if (!event.repeat) target.click();
  });
}
