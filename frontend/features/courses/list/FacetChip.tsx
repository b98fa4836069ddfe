import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Chip from '@/components/Chip';
import ChipGroup from '@/components/ChipGroup';
import { describeGrade } from '@/components/course/describeCourseClass';
import Sheet from '@/components/Sheet';
import { useFormatters } from '@/components/useFormatters';
import { toggleItem } from '@/domain/arrays/toggleItem';
import type { Course, CourseType } from '@/domain/course/types';
import type { Facet } from '@/domain/library/courseIndex';
import { listFacetValues } from '@/domain/library/listFacetValues';
import { useCurrentUser } from '@/features/auth/session/hooks';

type Props = {
  facet: Facet;
  courses: Course[];
  selectedKeys: string[];
  onChange: (selectedKeys: string[]) => void;
};

/** A filter chip. It opens a sheet with the values that `courses` use for `facet`. */
export default function FacetChip({ facet, courses, selectedKeys, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatHeight } = useFormatters();
  const { units } = useCurrentUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const facetName = t(`courses.filters.facets.${facet}`);
  const values = isSheetOpen ? listFacetValues(courses, facet) : [];

  function describeValue(value: string): string {
    if (facet === 'type') return t(`common.courseTypes.${value as CourseType}`);
    if (facet === 'height') return formatHeight(Number(value), units);
    return facet === 'grade' ? describeGrade(value, t) : value;
  }

  return (
    <>
      <Chip
        label={selectedKeys.length > 0 ? `${facetName} · ${selectedKeys.length}` : facetName}
        trailingIcon="chevron-down"
        isSelected={selectedKeys.length > 0}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={facetName}
          onClose={closeSheet}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
        >
          {values.length === 0 && (
            <AppText color="textSecondary">{t('courses.filters.noValues')}</AppText>
          )}
          <ChipGroup>
            {values.map((value) => {
              const key = value.toLowerCase();
              const isSelected = selectedKeys.includes(key);
              return (
                <Chip
                  key={key}
                  role="checkbox"
                  icon={isSelected ? 'checkmark' : undefined}
                  label={describeValue(value)}
                  isSelected={isSelected}
                  onPress={() => onChange(toggleItem(selectedKeys, key))}
                />
              );
            })}
          </ChipGroup>
        </Sheet>
      )}
    </>
  );
}
