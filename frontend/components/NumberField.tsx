import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { parseDecimal } from '@/domain/units/parseDecimal';

import TextField from './TextField';
import { useFormatters } from './useFormatters';
import { useToast } from './useToast';

/** Keeps a pasted run of digits from being parsed as Infinity. */
const MAX_TEXT_LENGTH = 30;

type Props = {
  label: string;
  /** Null is an empty field. */
  value: number | null;
  /** The symbol that the user may type after the number. */
  unit: string;
  onCommit: (value: number) => void;
  /** Called for a blank field. Without it, a blank field returns to `value`. */
  onClear?: () => void;
  /** Subscribes to further events that commit the typed text. Returns the unsubscribe function. */
  subscribeToCommitRequests?: (listener: () => void) => () => void;
  placeholder?: string;
  hint?: string;
  range?: { min: number; max: number };
  style?: StyleProp<ViewStyle>;
};

/** `baseValue` is the field's value when `text` was typed. */
type Draft = { text: string; baseValue: number | null; error?: string };

function parseWithUnit(text: string, unit: string): number | null {
  const normalizedText = text.trim().toLowerCase();
  return parseDecimal(
    normalizedText.endsWith(unit) ? normalizedText.slice(0, -unit.length) : normalizedText,
  );
}

/** Commits a typed number once, when the field is submitted, loses focus or unmounts. */
export default function NumberField({
  label,
  value,
  unit,
  onCommit,
  onClear,
  subscribeToCommitRequests,
  range,
  ...fieldProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const showToast = useToast();
  const [draft, setDraft] = useState<Draft | null>(null);
  // Several events can finish the same draft before the next render.
  const committedDraftRef = useRef<Draft | null>(null);
  // A change of `value` from elsewhere is newer than the typed text.
  if (draft && draft.baseValue !== value) setDraft(null);

  /** Returns the reason if the draft is invalid. */
  function commitDraft(): string | undefined {
    if (!draft || draft === committedDraftRef.current) return undefined;
    if (draft.text.trim() === '') {
      committedDraftRef.current = draft;
      onClear?.();
      return undefined;
    }
    const typedValue = parseWithUnit(draft.text, unit);
    if (typedValue === null) return t('common.numberField.notANumber');
    if (range && (typedValue < range.min || typedValue > range.max)) {
      return t('common.numberField.outOfRange', {
        min: formatNumber(range.min),
        max: formatNumber(range.max),
      });
    }
    committedDraftRef.current = draft;
    onCommit(typedValue);
    return undefined;
  }

  function finishEditing(): void {
    const error = commitDraft();
    setDraft(draft && error ? { ...draft, error } : null);
  }

  const commitOnUnmount = useEffectEvent(() => {
    const reason = commitDraft();
    if (reason) showToast(t('common.numberField.notApplied', { label, reason }), { isError: true });
  });
  useEffect(() => () => commitOnUnmount(), []);

  const commitOnRequest = useEffectEvent(finishEditing);
  useEffect(
    () => subscribeToCommitRequests?.(() => commitOnRequest()),
    [subscribeToCommitRequests],
  );

  return (
    <TextField
      {...fieldProps}
      label={label}
      value={draft?.text ?? (value === null ? '' : formatNumber(value))}
      error={draft?.error}
      inputMode="decimal"
      maxLength={MAX_TEXT_LENGTH}
      returnKeyType="done"
      selectTextOnFocus
      onChangeText={(text) => setDraft({ text, baseValue: value })}
      onSubmitEditing={finishEditing}
      onBlur={finishEditing}
    />
  );
}
