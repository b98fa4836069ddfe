import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@/components/Button';
import { useErrorMessage } from '@/components/useErrorMessage';
import { useToast } from '@/components/useToast';
import { useServices } from '@/context/ServicesContext';
import { duplicateCourse } from '@/domain/course/duplicateCourse';
import type { Course } from '@/domain/course/types';
import { useSession } from '@/features/auth/session/hooks';
import { useCourseActions } from '@/features/courses/store/hooks';

type Props = { token: string; course: Course };

export default function SaveCopyButton({ token, course }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = useSession();
  const { createId } = useServices();
  const { addCourses } = useCourseActions();
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();

  const saving = useMutation({
    mutationFn: (courseId: string) =>
      addCourses([{ ...duplicateCourse(course, courseId, ''), editedAt: null }]),
    onSuccess: (_result, courseId) => {
      showToast(t('sharing.page.copySaved'));
      navigation.dispatch(StackActions.replace('Editor', { courseId }));
    },
    onError: (error) => showToast(getErrorMessage(error), { isError: true }),
  });

  return status === 'signedIn' ? (
    <Button
      icon="duplicate-outline"
      label={t('sharing.page.saveCopy')}
      variant="secondary"
      isLoading={saving.isPending}
      onPress={() => saving.mutate(createId())}
    />
  ) : (
    <Button
      label={t('sharing.page.signIn')}
      variant="link"
      onPress={() => navigation.navigate('SignIn', { shareToken: token })}
    />
  );
}
