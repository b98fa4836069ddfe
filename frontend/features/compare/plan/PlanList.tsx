import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import { useMeasuring } from '@/components/measuring/useMeasuring';
import CoordinateHeader from '@/components/position-list/CoordinateHeader';
import EmptyList from '@/components/position-list/EmptyList';
import SelectionList from '@/components/position-list/SelectionList';
import TickProgress from '@/components/ticks/TickProgress';
import { SPACING } from '@/constants/theme';
import { getPairingKey } from '@/domain/compare/obstaclePairing';
import type { ChangeoverStep } from '@/domain/compare/planChangeover';
import type { WorkArea } from '@/domain/compare/splitStepsByArea';

import { formatPlanText } from './formatPlanText';
import PersonCountControl from './PersonCountControl';
import PersonHeading from './PersonHeading';
import SharePlanChip from './SharePlanChip';
import StepRow from './StepRow';
import type { Changeover } from './useChangeover';

type PlanRow =
  | { type: 'step'; key: string; step: ChangeoverStep }
  | { type: 'person'; personNumber: number; steps: ChangeoverStep[] };

type Props = {
  changeover: Changeover;
  /** The first lines of the shared text. */
  titleLines: string[];
  notice: ReactElement | null;
  selectedKey: string | null;
  onSelect: (key: string | null) => void;
};

function listPlanRows(workAreas: WorkArea[]): PlanRow[] {
  return workAreas.flatMap(({ steps }, index): PlanRow[] => {
    const stepRows = steps.map((step): PlanRow => ({
      type: 'step',
      key: getPairingKey(step),
      step,
    }));
    if (workAreas.length === 1) return stepRows;
    return [{ type: 'person', personNumber: index + 1, steps }, ...stepRows];
  });
}

export default function PlanList({
  changeover,
  titleLines,
  notice,
  selectedKey,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const measuring = useMeasuring();
  const { plan, workAreas, ticks, personCount, setPersonCount } = changeover;
  const { tickedKeys } = ticks;

  if (plan.steps.length === 0) {
    return (
      <EmptyList
        header={notice}
        title={t('compare.plan.emptyTitle')}
        message={t('compare.plan.emptyMessage')}
      />
    );
  }

  const rows = listPlanRows(workAreas);
  const summary = t('compare.plan.summary', {
    count: plan.steps.length,
    distance: measuring.formatLength(plan.totalMoveDistance),
  });
  const headerLines = [...titleLines, summary];

  function renderRow(row: PlanRow): ReactElement {
    if (row.type === 'person') {
      return (
        <PersonHeading personNumber={row.personNumber} steps={row.steps} tickedKeys={tickedKeys} />
      );
    }
    const isSelected = row.key === selectedKey;
    return (
      <StepRow
        step={row.step}
        ticks={ticks}
        isSelected={isSelected}
        onPress={() => onSelect(isSelected ? null : row.key)}
      />
    );
  }

  return (
    <>
      <TickProgress
        ticks={ticks}
        label={t('compare.plan.progress', { ticked: tickedKeys.size, total: ticks.itemCount })}
      >
        <SharePlanChip
          createText={() => formatPlanText({ headerLines, workAreas, tickedKeys }, measuring, t)}
        />
      </TickProgress>
      <SelectionList
        data={rows}
        selectedIndex={rows.findIndex((row) => row.type === 'step' && row.key === selectedKey)}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={
          <View>
            {notice}
            <AppText variant="caption" style={styles.summary}>
              {summary}
            </AppText>
            {plan.steps.length > 1 && (
              <PersonCountControl value={personCount} onChange={setPersonCount} />
            )}
            <CoordinateHeader />
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
});
