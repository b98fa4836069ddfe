import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import NumberField from '@/components/NumberField';
import type { Units } from '@/domain/course/types';
import { clamp } from '@/domain/geometry/clamp';
import { convertToMetres, convertToFieldValue, roundToMillimetre } from '@/domain/units/conversion';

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
  function commitValue(typedValue: number): void {
    onChange(clamp(roundToMillimetre(convertToMetres(typedValue, units)), range.min, range.max));
  }

  return (
    <NumberField
      {...fieldProps}
      unit={unitSymbol}
      value={value === null ? null : convertToFieldValue(value, units)}
      range={{
        min: convertToFieldValue(range.min, units),
        max: convertToFieldValue(range.max, units),
      }}
      onCommit={commitValue}
      onClear={() => onChange(null)}
    />
  );
}
