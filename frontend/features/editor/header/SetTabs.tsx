import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import { getSelectionProps } from '@/components/getSelectionProps';
import Icon from '@/components/Icon';
import PressableSurface from '@/components/PressableSurface';
import { COLORS, MAX_FONT_SCALE, RADII, SIZES } from '@/constants/theme';
import { addNumberSet, canAddNumberSet, listSetNumbers } from '@/domain/numbering/numberSets';

import { useEditorActions, useEditorStore } from '../store/useEditorStore';

/** Pressing the active tab opens that set's options. */
export default function SetTabs(): ReactElement {
  const { t } = useTranslation();
  const { applyEdit, showSet, openSheet, setMode } = useEditorActions();
  const course = useEditorStore((state) => state.course);
  const scrollViewRef = useRef<ScrollView>(null);
  const [visibleWidth, setVisibleWidth] = useState(0);
  const setNumbers = listSetNumbers(course);
  const isOverflowing =
    visibleWidth > 0 && Math.ceil(visibleWidth) < setNumbers.length * SIZES.touchTarget;
  const activeIndex = setNumbers.indexOf(course.activeSet);

  useEffect(() => {
    const centeredOffset = (activeIndex + 0.5) * SIZES.touchTarget - visibleWidth / 2;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, centeredOffset), animated: false });
  }, [activeIndex, visibleWidth]);

  function addSet(): void {
    if (applyEdit(addNumberSet)) setMode('number');
  }

  return (
    <View style={styles.container}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onLayout={(event) => setVisibleWidth(event.nativeEvent.layout.width)}
        style={styles.scrollView}
      >
        <View role="tablist" aria-label={t('editor.sets.label')} style={styles.tabList}>
          {setNumbers.map((setNo) => {
            const isActive = setNo === course.activeSet;
            return (
              <PressableSurface
                key={setNo}
                {...getSelectionProps('tab', isActive)}
                aria-label={t('common.setName', { setNo })}
                onPress={() => (isActive ? openSheet('set') : showSet(setNo))}
                style={styles.touchTarget}
              >
                <View style={[styles.tab, isActive && styles.activeTab]}>
                  <AppText variant="strong" maxFontSizeMultiplier={MAX_FONT_SCALE.toolbar}>
                    {setNo}
                  </AppText>
                  {isActive && <Icon name="caret-down" size={10} />}
                </View>
              </PressableSurface>
            );
          })}
        </View>
      </ScrollView>
      {isOverflowing && <Icon name="ellipsis-horizontal" size={14} color="textSecondary" />}
      <PressableSurface
        aria-label={t('editor.sets.add')}
        disabled={!canAddNumberSet(course)}
        onPress={addSet}
        style={styles.touchTarget}
      >
        <View style={styles.tab}>
          <Icon name="add" size={20} />
        </View>
      </PressableSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  scrollView: { flexGrow: 0 },
  tabList: { flexDirection: 'row' },
  touchTarget: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    paddingHorizontal: 3,
    paddingVertical: 4,
    borderRadius: RADII.card,
  },
  tab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: COLORS.surfaceMuted,
    borderRadius: RADII.segment,
  },
  activeTab: { backgroundColor: COLORS.primary },
});
