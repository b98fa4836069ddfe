import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import PathLegendSample from '@/components/course-map/PathLegendSample';
import SwitchRow from '@/components/SwitchRow';
import type { PathKind } from '@/domain/course/types';

type Props = Omit<ComponentProps<typeof SwitchRow>, 'icon' | 'label'> & { kind: PathKind };

/** A switch for one kind of path, with a sample of its line. */
export default function PathSwitchRow({ kind, ...switchProps }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <SwitchRow
      icon={<PathLegendSample kind={kind} />}
      label={t(`common.pathKinds.${kind}`)}
      {...switchProps}
    />
  );
}
