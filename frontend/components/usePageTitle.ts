import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Sets the route's title, which the web site shows in the browser tab and history. */
export function usePageTitle(title: string): void {
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
}
