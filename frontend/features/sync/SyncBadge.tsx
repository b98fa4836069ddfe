import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Badge from '@/components/Badge';
import type { CourseRecord } from '@/features/courses/store/courseRecord';

const APPEARANCES = {
  synced: { icon: 'cloud-done', tone: 'success' },
  pending: { icon: 'time', tone: 'primary' },
  conflict: { icon: 'warning', tone: 'danger' },
  refused: { icon: 'alert-circle', tone: 'danger' },
} as const;

type Props = { record: CourseRecord };

export default function SyncBadge({ record }: Props): ReactElement {
  const { t } = useTranslation();
  const appearance = APPEARANCES[record.refusal ? 'refused' : record.syncState];
  return <Badge label={t(`sync.states.${record.syncState}`)} {...appearance} />;
}
