import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '@/components/Chip';
import { useToast } from '@/components/useToast';
import { useServices } from '@/context/ServicesContext';

type Props = { createText: () => string };

export default function SharePlanChip({ createText }: Props): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const showToast = useToast();

  async function sharePlan(): Promise<void> {
    try {
      const delivery = await files.shareText(createText());
      if (delivery === 'clipboard') showToast(t('compare.plan.copied'));
    } catch {
      showToast(t('compare.plan.shareFailed'), { isError: true });
    }
  }

  return <Chip icon="share-outline" label={t('common.share')} onPress={() => void sharePlan()} />;
}
