import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '@/components/Card';
import Icon from '@/components/Icon';
import ListRow from '@/components/ListRow';
import OriginDiagram from '@/components/measuring/OriginDiagram';
import { useMeasuring } from '@/components/measuring/useMeasuring';
import Notice from '@/components/Notice';
import { SPACING } from '@/constants/theme';

export default function CrewCopyOptions(): ReactElement {
  const { t } = useTranslation();
  const { origin, originLabel, units, openMeasuringSheet } = useMeasuring();
  return (
    <>
      <Card style={styles.card}>
        <ListRow
          icon={<OriginDiagram origin={origin} />}
          label={originLabel}
          description={t(`common.units.${units}`)}
          trailing={<Icon name="chevron-forward" />}
          onPress={openMeasuringSheet}
        />
      </Card>
      <Notice message={t('export.options.crewCopy')} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs },
});
