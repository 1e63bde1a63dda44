import {zodResolver} from '@hookform/resolvers/zod';
import {useIsFocused} from '@react-navigation/native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  ALERT_GRACE_PERIOD_MS,
  CHECK_IN_DURATION_RANGE_MINUTES,
  checkInFormSchema,
  formatPhoneNumber,
  MINUTE_MS,
} from '../../models';
import {NetworkError} from '../../services/api/http-client';
import type {CheckInInput} from '../../services/check-in/check-in-client';
import {useAccount} from '../../services/contexts/account-context';
import {useBuddies} from '../../services/hooks/buddies';
import {useCurrentSpotId, useSpot} from '../../services/hooks/spots';
import {useStoreField} from '../../services/hooks/store';
import {useIsPastDoubleTap} from '../common/double-tap';
import {EmergencyNotice} from '../common/EmergencyNotice';
import {Field} from '../common/forms/Field';
import {FormScreen} from '../common/forms/FormScreen';
import {IntegerField} from '../common/forms/IntegerField';
import {ListRow} from '../common/ListRow';
import {QueryView} from '../common/QueryView';
import {Screen} from '../common/Screen';
import {Text} from '../common/Text';
import {useStackNavigation} from '../routes';
import {NoBuddies} from './NoBuddies';

const DEFAULT_DURATION_MINUTES = 20;

export function CheckInForm({
  onStart,
}: {
  onStart(input: CheckInInput): Promise<void>;
}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {preferences} = useAccount();
  const spot = useSpot(useCurrentSpotId());
  const buddiesQuery = useBuddies();
  const buddies = buddiesQuery.data ?? [];
  const selectedBuddyId = useStoreField(preferences, 'selectedBuddyId');
  const buddy = buddies.find(({id}) => id === selectedBuddyId) ?? buddies[0];
  // Start appears where the previous screen's Save was.
  const isPastDoubleTap = useIsPastDoubleTap(useIsFocused());
  const form = useForm({
    resolver: zodResolver(checkInFormSchema),
    defaultValues: {durationMinutes: String(DEFAULT_DURATION_MINUTES)},
  });

  if (!buddy) {
    return (
      <Screen>
        <QueryView query={buddiesQuery}>{() => <NoBuddies />}</QueryView>
        <EmergencyNotice />
      </Screen>
    );
  }
  return (
    <FormScreen
      form={form}
      confirmsDiscard={false}
      isSubmitDisabled={!isPastDoubleTap}
      submitLabel={t('checkIn.start')}
      describeFailure={error =>
        t(
          error instanceof NetworkError
            ? 'checkIn.offline'
            : 'storage.writeFailed',
        )
      }
      onSubmit={({durationMinutes}) =>
        onStart({buddy, spotId: spot.id, durationMinutes})
      }>
      <Text>{t('checkIn.introduction', {spot: spot.name})}</Text>
      <IntegerField
        name="durationMinutes"
        label={t('checkIn.duration')}
        hint={t('checkIn.durationHint', {
          minutes: ALERT_GRACE_PERIOD_MS / MINUTE_MS,
        })}
        unit={t('units.minutes')}
        range={CHECK_IN_DURATION_RANGE_MINUTES}
        step={5}
      />
      <Field label={t('checkIn.buddy')}>
        <View>
          {buddies.map(({id, name, phoneE164}) => (
            <ListRow
              key={id}
              role="radio"
              aria-checked={id === buddy.id}
              icon={id === buddy.id ? CircleCheck : Circle}
              title={name}
              subtitle={formatPhoneNumber(phoneE164)}
              trailing={null}
              onPress={() => preferences.saveState({selectedBuddyId: id})}
            />
          ))}
          <ListRow
            icon={UserPlus}
            title={t('buddies.add')}
            onPress={() => navigation.navigate('AddBuddy')}
          />
        </View>
      </Field>
      <EmergencyNotice />
    </FormScreen>
  );
}
