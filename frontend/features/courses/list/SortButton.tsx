import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '@/components/IconButton';
import OptionSheet from '@/components/OptionSheet';
import { SORT_ORDERS, type SortOrder } from '@/domain/library/sortCourses';

type Props = { value: SortOrder; onChange: (sortOrder: SortOrder) => void };

export default function SortButton({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="swap-vertical"
        label={t('courses.sort.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('courses.sort.title')}
          options={SORT_ORDERS.map((order) => ({
            value: order,
            label: t(`courses.sort.orders.${order}`),
          }))}
          value={value}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
