import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/useToast';
import type { NumberEntry } from '@/domain/course/types';
import { isEntrySideShared, switchEntrySide } from '@/domain/numbering/passageOptions';

import { useEditorStoreApi } from './store/useEditorStore';

/** Returns a function that switches an entry's side and reports if other entries changed too. */
export function useSwitchEntrySide(): (entry: NumberEntry) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  const store = useEditorStoreApi();
  return (entry) => {
    store.getState().editActiveSet((course, setNo) => switchEntrySide(course, setNo, entry.number));
    if (isEntrySideShared(store.getState().course, entry)) {
      showToast(t('editor.numbers.oneWayRotated'));
    }
  };
}
