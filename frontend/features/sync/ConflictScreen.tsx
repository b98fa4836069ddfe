import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/Button';
import MessageScreen from '@/components/MessageScreen';
import Notice from '@/components/Notice';
import Screen from '@/components/Screen';
import ScreenHeader from '@/components/ScreenHeader';
import { useErrorMessage } from '@/components/useErrorMessage';
import { useGoBack } from '@/components/useGoBack';
import { useToast } from '@/components/useToast';
import type { ScreenProps } from '@/config/routes';
import { SIZES, SPACING } from '@/constants/theme';
import CourseNotFound from '@/features/courses/CourseNotFound';
import type { CourseRecord } from '@/features/courses/store/courseRecord';
import { useCourseRecord, useCourseStore } from '@/features/courses/store/hooks';

import ConflictComparison from './conflict/ConflictComparison';
import { resolveConflict, type ConflictChoice } from './engine/resolveConflict';

const CHOICES: ConflictChoice[] = ['mine', 'server'];

type Decision = { record: CourseRecord; choice: ConflictChoice };

export default function ConflictScreen({ route }: ScreenProps<'Conflict'>): ReactElement {
  const { courseId } = route.params;
  const { t } = useTranslation();
  const store = useCourseStore();
  const currentRecord = useCourseRecord(courseId);
  const goBack = useGoBack();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  const resolution = useMutation({
    // Mutations of one scope run in sequence, so a double tap makes one copy.
    scope: { id: `conflict/${courseId}` },
    mutationFn: ({ choice }: Decision) =>
      resolveConflict(store, courseId, choice, t('sync.conflict.copySuffix')),
  });

  function keepVersion(decision: Decision): void {
    const losingCourse =
      decision.choice === 'mine' ? decision.record.serverCourse : decision.record.course;
    resolution.mutate(decision, {
      onSuccess: () => {
        showToast(
          losingCourse?.deletedAt ? t('sync.conflict.courseKept') : t('sync.conflict.copySaved'),
        );
        goBack();
      },
    });
  }

  // After a choice, the screen keeps showing both versions until it has closed.
  const decision = resolution.isError ? undefined : resolution.variables;
  const record = decision?.record ?? currentRecord;
  if (!record) return <CourseNotFound />;
  if (!record.serverCourse) {
    return (
      <MessageScreen
        title={t('sync.conflict.resolvedTitle')}
        message={t('sync.conflict.resolvedMessage')}
        action={{ label: t('common.back'), onPress: goBack }}
      />
    );
  }

  return (
    <Screen maxWidth={SIZES.pageMaxWidth}>
      <ScreenHeader title={t('sync.conflict.title')} subtitle={record.course.title} />
      <ConflictComparison mine={record.course} server={record.serverCourse} />
      <View style={styles.footer}>
        {resolution.isError && <Notice tone="danger" message={getErrorMessage(resolution.error)} />}
        <View style={styles.buttons}>
          {CHOICES.map((choice) => (
            <Button
              key={choice}
              label={t(`sync.conflict.keep.${choice}`)}
              isDisabled={decision !== undefined}
              onPress={() => keepVersion({ record, choice })}
              style={styles.button}
            />
          ))}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  buttons: { flexDirection: 'row', gap: SPACING.md },
  button: { flex: 1 },
});
