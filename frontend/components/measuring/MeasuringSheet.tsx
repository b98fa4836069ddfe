import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '@/components/Button';
import FieldLabel from '@/components/FieldLabel';
import ListRow from '@/components/ListRow';
import Sheet from '@/components/Sheet';
import UnitsControl from '@/components/UnitsControl';
import { MEASURING_ORIGINS, type MeasuringOrigin } from '@/domain/build/measuringOrigin';
import type { Units } from '@/domain/course/types';

import OriginDiagram from './OriginDiagram';

type Props = {
  origin: MeasuringOrigin;
  units: Units;
  onOriginChange: (origin: MeasuringOrigin) => void;
  onUnitsChange: (units: Units) => void;
  onClose: () => void;
};

export default function MeasuringSheet({
  origin,
  units,
  onOriginChange,
  onUnitsChange,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('build.measuring.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <UnitsControl value={units} onChange={onUnitsChange} />
      <View>
        <FieldLabel>{t('build.measuring.originLabel')}</FieldLabel>
        <View role="radiogroup" aria-label={t('build.measuring.originLabel')}>
          {MEASURING_ORIGINS.map((option) => (
            <ListRow
              key={option}
              role="radio"
              icon={<OriginDiagram origin={option} />}
              label={t(`build.measuring.origins.${option}`)}
              description={
                option === 'centerBaseline' ? t('build.measuring.baselineHint') : undefined
              }
              isSelected={option === origin}
              onPress={() => onOriginChange(option)}
            />
          ))}
        </View>
      </View>
    </Sheet>
  );
}
