import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from './IconButton';
import TextField, { type TextFieldProps } from './TextField';

export default function PasswordField(props: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? t('auth.hidePassword') : t('auth.showPassword')}
          variant="plain"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
