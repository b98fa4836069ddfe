import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import PathLegendSample from '@/components/course-map/PathLegendSample';
import { GRID_STEPS } from '@/domain/camera/axisTicks';
import type { PathKind, Units } from '@/domain/course/types';

import SheetText from './SheetText';

type Props = { pathKinds: PathKind[]; notes: string[]; units: Units; scale: number };

export default function SheetLegend({ pathKinds, notes, units, scale }: Props): ReactElement {
  const { t } = useTranslation();
  const gridNote = t('export.sheet.grid', { step: GRID_STEPS[units].minor, unit: units });

  return (
    <View style={[styles.footer, { gap: 20 * scale }]}>
      <View style={[styles.legend, { columnGap: 20 * scale, rowGap: 2 * scale }]}>
        {pathKinds.map((kind) => (
          <View key={kind} style={[styles.path, { gap: 5 * scale }]}>
            <PathLegendSample kind={kind} symbolScale={scale} />
            <SheetText variant="caption" scale={scale}>
              {t(`common.pathKinds.${kind}`)}
            </SheetText>
          </View>
        ))}
        {[...notes, gridNote].map((note) => (
          <SheetText key={note} variant="caption" scale={scale}>
            {note}
          </SheetText>
        ))}
      </View>
      <SheetText variant="caption" scale={scale}>
        {t('common.appName')}
      </SheetText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'flex-end' },
  legend: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  path: { flexDirection: 'row', alignItems: 'center' },
});
