import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import Button from '@/components/Button';
import CourseThumbnail from '@/components/course-map/CourseThumbnail';
import Notice from '@/components/Notice';
import RequestErrorNotice from '@/components/RequestErrorNotice';
import type { CourseRecord } from '@/features/courses/store/courseRecord';
import { useSyncStatus } from '@/features/sync/hooks';

import { createLayoutCourse } from './createLayoutCourse';
import QrCode from './QrCode';
import ShareLinkActions from './ShareLinkActions';
import { useShareLinkMutations, useShareLinkQuery } from './shareLinkQueries';
import SharePanel, { QR_CODE_SIZE, THUMBNAIL_SIZE } from './SharePanel';
import UnsyncedNotice from './UnsyncedNotice';

type Props = { record: CourseRecord; kind: Schemas['ShareKind']; onRevoke: () => void };

export default function ShareLinkPanel({ record, kind, onRevoke }: Props): ReactElement {
  const { t } = useTranslation();
  const { isOnline } = useSyncStatus();
  const { course } = record;
  const isUploaded = record.base !== null;
  const linkQuery = useShareLinkQuery(course.id, kind, isUploaded && isOnline);
  const { creation } = useShareLinkMutations(course.id, kind);
  const description = t(`sharing.descriptions.${kind}`);

  if (linkQuery.data) {
    const { url } = linkQuery.data;
    return (
      <SharePanel
        description={description}
        picture={<QrCode content={url} label={t('sharing.link.qrCode')} size={QR_CODE_SIZE} />}
      >
        <UnsyncedNotice record={record} />
        <ShareLinkActions url={url} />
        <Button label={t('sharing.revoke.open')} variant="link" onPress={onRevoke} />
      </SharePanel>
    );
  }

  const visibleCourse = kind === 'crew' ? createLayoutCourse(course.id, course) : course;
  return (
    <SharePanel
      description={description}
      picture={<CourseThumbnail course={visibleCourse} {...THUMBNAIL_SIZE} />}
    >
      <UnsyncedNotice record={record} />
      {!isOnline && <Notice icon="cloud-offline-outline" message={t('sharing.link.offline')} />}
      <RequestErrorNotice error={creation.error ?? linkQuery.error} />
      {linkQuery.isError ? (
        <Button icon="refresh" label={t('common.tryAgain')} onPress={linkQuery.refetch} />
      ) : (
        <Button
          icon="link"
          label={linkQuery.isLoading ? t('common.loading') : t('sharing.link.create')}
          isLoading={linkQuery.isLoading || creation.isPending}
          isDisabled={!linkQuery.isEnabled}
          onPress={creation.mutate}
        />
      )}
    </SharePanel>
  );
}
