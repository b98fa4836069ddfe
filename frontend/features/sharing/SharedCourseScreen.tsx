import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import LoadingState from '@/components/LoadingState';
import MessageScreen from '@/components/MessageScreen';
import Screen from '@/components/Screen';
import { useErrorMessage } from '@/components/useErrorMessage';
import type { ScreenProps } from '@/config/routes';
import { resolveSetNo } from '@/domain/numbering/numberSets';
import BuildView from '@/features/build/BuildView';

import SharedCourseOverview from './shared-course/SharedCourseOverview';
import StaleCourseNotice from './shared-course/StaleCourseNotice';
import { useSharedCourse } from './shared-course/useSharedCourse';

export default function SharedCourseScreen({
  navigation,
  route,
}: ScreenProps<'SharedCourse'>): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { token, buildSetNo } = route.params;
  const { data: share, error, isPending, refetch } = useSharedCourse(token);

  const homeAction = {
    label: t('common.notFound.action'),
    onPress: () => navigation.reset({ routes: [{ name: navigation.getState().routeNames[0] }] }),
  };

  function closeBuildView(): void {
    const previousRoute = navigation.getState().routes.at(-2);
    if (previousRoute?.name === 'SharedCourse') navigation.goBack();
    else navigation.replaceParams({ token });
  }

  if (isPending) {
    return (
      <Screen>
        <LoadingState message={t('sharing.page.loading')} />
      </Screen>
    );
  }

  if (share === null) {
    return (
      <MessageScreen
        title={t('sharing.page.revokedTitle')}
        message={t('sharing.page.revokedMessage')}
        action={homeAction}
      />
    );
  }

  if (share === undefined) {
    return (
      <MessageScreen
        title={t('sharing.page.loadFailed')}
        message={getErrorMessage(error)}
        action={{ label: t('common.tryAgain'), onPress: refetch }}
        secondaryAction={homeAction}
      />
    );
  }

  if (buildSetNo) {
    const { course, isStale } = share;
    return (
      <BuildView
        course={{ ...course, activeSet: resolveSetNo(course, Number(buildSetNo)) }}
        storageKey={`device/sharedBuildTicks/${token}`}
        notice={isStale && <StaleCourseNotice />}
        onBack={closeBuildView}
      />
    );
  }

  return (
    <SharedCourseOverview
      key={token}
      token={token}
      share={share}
      onOpenBuildView={(setNo) =>
        navigation.push('SharedCourse', { token, buildSetNo: String(setNo) })
      }
    />
  );
}
