import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {useEntitlement} from '../../services/hooks/billing';
import {useFormatter} from '../../services/hooks/formatter';
import {useUser} from '../../services/hooks/profile';
import {Notice} from '../common/Notice';

export function EntitlementNotice() {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const {paidUntil} = useUser();
  const isTrial = useEntitlement().data?.isTrial;
  if (paidUntil === null) {
    return null;
  }
  const date = formatDate(Date.parse(paidUntil), 'dateYear');
  return (
    <Notice
      icon={CircleCheck}
      text={t(isTrial ? 'paywall.trialUntil' : 'paywall.activeUntil', {date})}
    />
  );
}
