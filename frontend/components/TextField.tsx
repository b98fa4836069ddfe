import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import {
  COLORS,
  FONTS,
  MAX_FONT_SCALE,
  RADII,
  SIZES,
  SPACING,
  TYPOGRAPHY,
} from '@/constants/theme';

import FieldLabel from './FieldLabel';
import FieldMessage from './FieldMessage';
import Icon, { type IconName } from './Icon';

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  /** The accessible name. It is also shown above the field unless `isLabelVisible` is false. */
  label: string;
  isLabelVisible?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  /** A unit or buttons inside the field's right edge. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
};

export default function TextField({
  label,
  isLabelVisible = true,
  error,
  hint,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={style}>
      {isLabelVisible && <FieldLabel>{label}</FieldLabel>}
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} size={20} style={styles.icon} />}
        <TextInput
          aria-label={label}
          disableFullscreenUI
          // The iOS decimal pad has no return key. This label adds a bar with one.
          inputAccessoryViewButtonLabel={
            inputProps.inputMode === 'decimal' ? t('common.done') : undefined
          }
          maxFontSizeMultiplier={MAX_FONT_SCALE.content}
          placeholderTextColor={COLORS.textSecondary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: SIZES.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: COLORS.card,
    borderColor: COLORS.borderStrong,
    borderRadius: RADII.control,
    borderWidth: SIZES.borderWidth,
  },
  focused: { borderColor: COLORS.text },
  invalid: { borderColor: COLORS.danger },
  icon: { marginLeft: SPACING.md, marginRight: -SPACING.xs },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    color: COLORS.text,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    // The frame shows focus instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { height: 120, textAlignVertical: 'top' },
});

/** For controls that look like a text field. */
export const FIELD_FRAME_STYLE = styles.frame;
