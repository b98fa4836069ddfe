import { useFocusEffect } from '@react-navigation/native';

import { useServices } from '@/context/ServicesContext';

/** Keeps the display on while the calling screen has the focus. */
export function useKeepScreenAwake(): void {
  const { keepScreenAwake } = useServices();
  useFocusEffect(keepScreenAwake);
}
