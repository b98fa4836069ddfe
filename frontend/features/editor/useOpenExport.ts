import { useNavigation } from '@react-navigation/native';

import { useEditorStoreApi } from './store/useEditorStore';

/** Returns a function that opens Export with the paths that the editor shows. */
export function useOpenExport(): () => void {
  const navigation = useNavigation();
  const store = useEditorStoreApi();
  return () => {
    const { course, visiblePaths } = store.getState();
    const hiddenKinds = Object.entries(visiblePaths).flatMap(([kind, isVisible]) =>
      isVisible ? [] : [kind],
    );
    navigation.navigate('Export', {
      courseId: course.id,
      ...(hiddenKinds.length > 0 && { hiddenPaths: hiddenKinds.join(',') }),
    });
  };
}
