import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';
import {
  createReadingFormSchema,
  HOUR_MS,
  READING_LIFETIME_MS,
  selectWaterTemperature,
} from '../../models';
import {useAccount} from '../../services/contexts/account-context';
import {useServices} from '../../services/contexts/services-context';
import {useSpotForecast} from '../../services/hooks/forecast';
import {useTemperatureUnit} from '../../services/hooks/profile';
import {FormScreen} from '../common/forms/FormScreen';
import {TemperatureField} from '../common/forms/TemperatureField';
import {TimeField} from '../common/forms/TimeField';
import {Text} from '../common/Text';
import {showToast} from '../common/Toast';
import type {ScreenProps} from '../routes';
import {RecentReadings} from './RecentReadings';

export function AddReadingScreen({
  route,
  navigation,
}: ScreenProps<'AddReading'>) {
  const {spotId} = route.params;
  const {t} = useTranslation();
  const {clock} = useServices();
  const {log} = useAccount();
  const {sources} = useSpotForecast(spotId);
  const [id] = useState(() => generateUuid());
  const form = useForm({
    resolver: zodResolver(createReadingFormSchema(useTemperatureUnit(), clock)),
    defaultValues: {tempC: '', takenAt: clock.getTime()},
  });
  const lifetimeHours = READING_LIFETIME_MS / HOUR_MS;

  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      describeFailure={() => t('storage.writeFailed')}
      onSuccess={navigation.goBack}
      onSubmit={async values => {
        await log.saveReading({...values, id, spotId});
        const displayedTemperature = selectWaterTemperature(
          {...sources, readings: log.readings.getState().rows},
          clock.getTime(),
        );
        const isDisplayed =
          displayedTemperature?.source === 'reading' &&
          displayedTemperature.reading.id === id;
        showToast({
          text: isDisplayed
            ? t('reading.saved')
            : t('reading.savedNotShown', {hours: lifetimeHours}),
        });
      }}>
      <Text>
        {t('reading.text', {spot: sources.spot.name, hours: lifetimeHours})}
      </Text>
      <TemperatureField
        name="tempC"
        stepOriginC={selectWaterTemperature(sources, clock.getTime())?.tempC}
      />
      <TimeField name="takenAt" label={t('reading.time')} />
      <RecentReadings spotId={spotId} readings={sources.readings} />
    </FormScreen>
  );
}
