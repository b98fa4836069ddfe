import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/theme';
import ChecksChip from '@/features/checks/ChecksChip';

import { useEditorActions, useEditorStore } from '../store/useEditorStore';
import LengthChip from './LengthChip';
import SetTabs from './SetTabs';

type Props = { style?: StyleProp<ViewStyle> };

export default function CourseStatusBar({ style }: Props): ReactElement {
  const { openSheet } = useEditorActions();
  const course = useEditorStore((state) => state.course);
  return (
    <View style={[styles.bar, style]}>
      <SetTabs />
      <LengthChip />
      <ChecksChip course={course} onPress={() => openSheet('checks')} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
