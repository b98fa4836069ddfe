import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@/components/Button';
import CourseThumbnail from '@/components/course-map/CourseThumbnail';
import { useServices } from '@/context/ServicesContext';
import type { Course } from '@/domain/course/types';

import SharePanel, { THUMBNAIL_SIZE } from './SharePanel';
import { useCourseFileExport } from './useCourseFileExport';

type Props = { course: Course };

export default function CourseFilePanel({ course }: Props): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const { exportCourseFile, isExporting } = useCourseFileExport();
  const isDownload = files.delivery === 'download';

  return (
    <SharePanel
      description={t('sharing.descriptions.file')}
      picture={<CourseThumbnail course={course} {...THUMBNAIL_SIZE} />}
    >
      <Button
        icon={isDownload ? 'download-outline' : 'share-outline'}
        label={isDownload ? t('sharing.file.download') : t('sharing.file.share')}
        isLoading={isExporting}
        onPress={() => exportCourseFile({ baseName: course.title, courses: [course] })}
      />
    </SharePanel>
  );
}
