import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  useDeleteSeasonPlan,
  useSeasonPlan,
} from '../../services/hooks/season-plan';
import {layout} from '../../stylesheets';
import {Button} from '../common/Button';
import {useConfirmation} from '../common/confirmation';
import {EmptyState} from '../common/EmptyState';
import {QueryView} from '../common/QueryView';
import {Screen} from '../common/Screen';
import {useStackNavigation} from '../routes';
import {PlanHero} from './PlanHero';
import {PlanOverview} from './PlanOverview';

export function PlanScreen() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const query = useSeasonPlan();
  const deleteMutation = useDeleteSeasonPlan();
  const {dialog, requestConfirmation} = useConfirmation();
  const openForm = () => navigation.navigate('PlanForm');
  const confirmDeletion = () =>
    requestConfirmation({
      title: t('plan.deleteTitle'),
      text: t('plan.deleteText'),
      confirmLabel: t('common.delete'),
      onConfirm: deleteMutation.mutateAsync,
    });

  return (
    <Screen
      onRefresh={query.refetch}
      hero={query.data && <PlanHero plan={query.data} />}
      footer={
        query.data && (
          <View style={layout.stretchedRow}>
            <Button
              variant="danger"
              label={t('common.delete')}
              onPress={confirmDeletion}
            />
            <Button
              label={t('plan.edit')}
              onPress={openForm}
              style={layout.fill}
            />
          </View>
        )
      }>
      <QueryView query={query}>
        {plan =>
          plan ? (
            <PlanOverview plan={plan} />
          ) : (
            <EmptyState
              icon={CalendarDays}
              title={t('plan.emptyTitle')}
              text={t('plan.emptyText')}>
              <Button label={t('plan.create')} onPress={openForm} />
            </EmptyState>
          )
        }
      </QueryView>
      {dialog}
    </Screen>
  );
}
