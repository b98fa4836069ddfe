import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import NumberField from '@/components/NumberField';
import type { Units } from '@/domain/course/types';
import { clamp } from '@/domain/geometry/clamp';
import { convertFromMetres, convertToMetres, roundToMillimetre } from '@/domain/units/conversion';

type Props = {
  label: string;
  placeholder: string;
  /** `value` and `range` are in metres or metres per second. Null is an empty field. */
  value: number | null;
  range: { min: number; max: number };
  units: Units;
  unitSymbol: string;
  onChange: (value: number | null) => void;
  hint?: string;
  style?: StyleProp<ViewStyle>;
};

/** An optional value of `Course.rules`, typed in the course's units. */
export default function RuleValueField({
  value,
  range,
  units,
  unitSymbol,
  onChange,
  ...fieldProps
}: Props): ReactElement {
  /** Rounds to the two decimals that the field shows, so that a shown bound is itself accepted. */
  function convertToShownValue(metres: number): number {
    return Number(convertFromMetres(metres, units).toFixed(2));
  }

  function commitValue(typedValue: number): void {
    onChange(clamp(roundToMillimetre(convertToMetres(typedValue, units)), range.min, range.max));
  }

  return (
    <NumberField
      {...fieldProps}
      unit={unitSymbol}
      value={value === null ? null : convertToShownValue(value)}
      range={{ min: convertToShownValue(range.min), max: convertToShownValue(range.max) }}
      onCommit={commitValue}
      onClear={() => onChange(null)}
    />
  );
}
