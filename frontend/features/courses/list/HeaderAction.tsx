import type { ReactElement } from 'react';

import Button from '@/components/Button';
import type { IconName } from '@/components/Icon';
import IconButton from '@/components/IconButton';
import { useLayout } from '@/components/useLayout';

const LABELLED_MIN_WIDTH = 1140;

type Props = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  visibleLabel?: string;
  isActive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

/** A labelled button in a wide window, and an icon button otherwise. */
export default function HeaderAction({
  label,
  visibleLabel = label,
  isActive = false,
  ...buttonProps
}: Props): ReactElement {
  const { width } = useLayout();
  return width >= LABELLED_MIN_WIDTH ? (
    <Button
      {...buttonProps}
      isCompact
      label={visibleLabel}
      accessibilityLabel={label}
      variant={isActive ? 'primary' : 'secondary'}
    />
  ) : (
    <IconButton {...buttonProps} label={label} variant={isActive ? 'primary' : 'outlined'} />
  );
}
