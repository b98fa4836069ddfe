import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import PathLegendSample from '@/components/course-map/PathLegendSample';
import { GRID_STEPS } from '@/domain/camera/axisTicks';
import type { PathKind, Units } from '@/domain/course/types';

import PrintoutText from './PrintoutText';

type Props = { pathKinds: PathKind[]; notes: string[]; units: Units; scale: number };

export default function PrintoutLegend({ pathKinds, notes, units, scale }: Props): ReactElement {
  const { t } = useTranslation();
  const gridNote = t('export.printout.grid', { step: GRID_STEPS[units].minor, unit: units });

  return (
    <View style={[styles.footer, { gap: 20 * scale }]}>
      <View style={[styles.legend, { columnGap: 20 * scale, rowGap: 2 * scale }]}>
        {pathKinds.map((kind) => (
          <View key={kind} style={[styles.path, { gap: 5 * scale }]}>
            <PathLegendSample kind={kind} symbolScale={scale} />
            <PrintoutText variant="caption" scale={scale}>
              {t(`common.pathKinds.${kind}`)}
            </PrintoutText>
          </View>
        ))}
        {[...notes, gridNote].map((note) => (
          <PrintoutText key={note} variant="caption" scale={scale}>
            {note}
          </PrintoutText>
        ))}
      </View>
      <PrintoutText variant="caption" scale={scale}>
        {t('common.appName')}
      </PrintoutText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'flex-end' },
  legend: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  path: { flexDirection: 'row', alignItems: 'center' },
});
