import type { AccessibilityProps, Role } from 'react-native';

/** Returns `role` with the one ARIA state attribute that the role allows for a selection. */
export function getSelectionProps(role: Role, isSelected: boolean): AccessibilityProps {
  if (role === 'tab') return { role, 'aria-selected': isSelected };
  if (role === 'radio' || role === 'checkbox' || role === 'switch') {
    return { role, 'aria-checked': isSelected };
  }
  return { role };
}
