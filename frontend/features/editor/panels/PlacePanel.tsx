import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Palette from '../toolbar/Palette';
import AddAtCenterButton from './AddAtCenterButton';
import Panel from './Panel';

export default function PlacePanel(): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel title={t('editor.palette.title')} isScrollable={false} footer={<AddAtCenterButton />}>
      <Palette />
    </Panel>
  );
}
