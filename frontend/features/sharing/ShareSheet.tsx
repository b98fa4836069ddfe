import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import SegmentedControl from '@/components/SegmentedControl';
import Sheet from '@/components/Sheet';
import { useCourseRecord } from '@/features/courses/store/hooks';
import { usePrioritizeThumbnail } from '@/features/sync/hooks';

import CourseFilePanel from './CourseFilePanel';
import RevokeLinkDialog from './RevokeLinkDialog';
import ShareLinkPanel from './ShareLinkPanel';

const TABS = ['full', 'crew', 'file'] as const;

type Props = { courseId: string; onClose: () => void };

export default function ShareSheet({ courseId, onClose }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('full');
  const [isRevoking, setIsRevoking] = useState(false);
  const record = useCourseRecord(courseId);
  // A messenger fetches the thumbnail for its preview as soon as the link is sent.
  usePrioritizeThumbnail(courseId);
  if (!record) return null;

  // The dialog replaces the sheet: iOS can leave a modal open if it unmounts with a nested one.
  if (isRevoking && tab !== 'file') {
    return <RevokeLinkDialog courseId={courseId} kind={tab} onClose={() => setIsRevoking(false)} />;
  }

  return (
    <Sheet title={t('sharing.title', { title: record.course.title })} onClose={onClose}>
      <SegmentedControl
        label={t('sharing.tabsLabel')}
        optionRole="tab"
        options={TABS.map((value) => ({ value, label: t(`sharing.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'file' ? (
        <CourseFilePanel course={record.course} />
      ) : (
        <ShareLinkPanel key={tab} record={record} kind={tab} onRevoke={() => setIsRevoking(true)} />
      )}
    </Sheet>
  );
}
