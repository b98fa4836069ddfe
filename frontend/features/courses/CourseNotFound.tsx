import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import MessageScreen from '@/components/MessageScreen';

export default function CourseNotFound(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MessageScreen
      title={t('courses.notFound.title')}
      message={t('courses.notFound.message')}
      action={{
        label: t('courses.list.title'),
        onPress: () => navigation.dispatch(StackActions.popTo('CourseList')),
      }}
    />
  );
}
