import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import SegmentedControl from '@/components/SegmentedControl';
import { COURSE_TYPES } from '@/domain/course/enumValues';
import type { CourseType } from '@/domain/course/types';

type Props = { value: CourseType | null; onChange: (type: CourseType) => void };

export default function CourseTypeControl({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('courses.fields.type')}
      isLabelVisible
      options={COURSE_TYPES.map((type) => ({
        value: type,
        label: t(`common.courseTypes.${type}`),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
