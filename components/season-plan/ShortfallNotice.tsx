import {useTranslation} from 'react-i18next';
import type {PlanProgress} from '../../models';
import {Notice} from '../common/Notice';

export function ShortfallNotice({
  progress: {shortfallCount},
}: {
  progress: PlanProgress;
}) {
  const {t} = useTranslation();
  return (
    shortfallCount > 0 && (
      <Notice
        tone="warning"
        text={t('plan.shortfall', {
          dips: t('common.dipCount', {count: shortfallCount}),
        })}
      />
    )
  );
}
