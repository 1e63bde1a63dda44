import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {
  createDipFormSchema,
  DEFAULT_DIP_DURATION_SEC,
  formatDurationText,
  selectWaterTemperature,
  type Dip,
} from '../../models';
import {useServices} from '../../services/contexts/services-context';
import {useSpotForecast} from '../../services/hooks/forecast';
import {useTemperatureUnit} from '../../services/hooks/profile';
import {useCurrentSpotId} from '../../services/hooks/spots';

/** Edits `savedDip`, or creates a dip. The defaults are the current spot and time. */
export interface DipSheetRequest {
  savedDip?: Dip;
  spotId?: string;
  startedAt?: string;
}

export function useDipForm(request: DipSheetRequest) {
  const {clock} = useServices();
  const currentSpotId = useCurrentSpotId();
  const {savedDip} = request;
  const [defaultValues] = useState(() => {
    const {spotId = currentSpotId, startedAt} = savedDip ?? request;
    return {
      spotId,
      startedAt: startedAt ? Date.parse(startedAt) : clock.getTime(),
      durationSec: formatDurationText(
        savedDip?.durationSec ?? DEFAULT_DIP_DURATION_SEC,
      ),
      waterTempC: undefined,
      sauna: savedDip?.sauna ?? false,
    };
  });
  const form = useForm({
    resolver: zodResolver(
      createDipFormSchema(useTemperatureUnit(), clock, defaultValues.startedAt),
    ),
    defaultValues,
  });
  const [spotId, startEpochMs] = useWatch({
    control: form.control,
    name: ['spotId', 'startedAt'],
  });
  const {sources} = useSpotForecast(spotId);
  return {
    form,
    spot: sources.spot,
    /** The temperature while its field is untouched. Only a new dip's follows the spot and time. */
    prefillTempC: savedDip
      ? savedDip.waterTempC
      : (selectWaterTemperature(sources, startEpochMs)?.tempC ?? null),
  };
}
