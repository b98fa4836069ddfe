import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UNITS } from '@/domain/course/enumValues';
import type { Units } from '@/domain/course/types';

import SegmentedControl from './SegmentedControl';

type Props = { value: Units; onChange: (units: Units) => void; label?: string };

export default function UnitsControl({ value, onChange, label }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={label ?? t('common.unitsLabel')}
      isLabelVisible
      options={UNITS.map((units) => ({ value: units, label: t(`common.units.${units}`) }))}
      value={value}
      onChange={(units) => units !== value && onChange(units)}
    />
  );
}
