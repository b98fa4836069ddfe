import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '@/components/Chip';
import IconButton from '@/components/IconButton';
import { useMeasuring } from '@/components/measuring/useMeasuring';
import OptionSheet from '@/components/OptionSheet';
import ScreenHeader from '@/components/ScreenHeader';
import { useLayout } from '@/components/useLayout';
import type { Course } from '@/domain/course/types';
import { listSetNumbers } from '@/domain/numbering/numberSets';
import { buildDogPath } from '@/domain/path/buildDogPath';

type Props = {
  course: Course;
  setNo: number;
  onSetChange: (setNo: number) => void;
  onBack?: () => void;
};

export default function BuildHeader({ course, setNo, onSetChange, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatLength, openMeasuringSheet } = useMeasuring();
  const { isTablet } = useLayout();
  const [isSetSheetOpen, setIsSetSheetOpen] = useState(false);
  const { totalLength } = buildDogPath(course, setNo);
  const setOptions = listSetNumbers(course).map((value) => ({
    value,
    label: t('common.setName', { setNo: value }),
  }));
  const hasSetChip = setOptions.length > 1;
  // Beside the chip, a phone has room for the course's title only.
  const title = hasSetChip && !isTablet ? course.title : t('build.title', { title: course.title });

  return (
    <>
      <ScreenHeader
        title={title}
        subtitle={
          totalLength > 0
            ? t('build.dogPathLength', { length: formatLength(totalLength) })
            : undefined
        }
        onBack={onBack}
      >
        {hasSetChip && (
          <Chip
            label={t('common.setName', { setNo })}
            trailingIcon="chevron-down"
            onPress={() => setIsSetSheetOpen(true)}
          />
        )}
        <IconButton
          icon="options-outline"
          label={t('build.measuring.open')}
          onPress={openMeasuringSheet}
        />
      </ScreenHeader>
      {isSetSheetOpen && (
        <OptionSheet
          title={t('common.numberSet')}
          options={setOptions}
          value={setNo}
          onChange={onSetChange}
          onClose={() => setIsSetSheetOpen(false)}
        />
      )}
    </>
  );
}
