import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import IconButton from '@/components/IconButton';
import TextField from '@/components/TextField';

type Props = { value: string; onChange: (text: string) => void; style?: StyleProp<ViewStyle> };

export default function CourseSearchField({ value, onChange, style }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('courses.search.label')}
      isLabelVisible={false}
      icon="search"
      placeholder={t('courses.search.placeholder')}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      value={value}
      onChangeText={onChange}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('courses.search.clear')}
            variant="plain"
            onPress={() => onChange('')}
          />
        )
      }
      style={style}
    />
  );
}
