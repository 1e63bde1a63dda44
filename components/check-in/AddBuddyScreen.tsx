import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  COUNTRIES,
  createBuddyInputSchema,
  formatPhoneNumber,
  MAX_PERSON_NAME_LENGTH,
  parsePhoneNumber,
  type BuddyInput,
} from '../../models';
import {useAccount} from '../../services/contexts/account-context';
import {useAddBuddy} from '../../services/hooks/buddies';
import {useOwnSpotIds, useSpot} from '../../services/hooks/spots';
import {Field} from '../common/forms/Field';
import {FormScreen} from '../common/forms/FormScreen';
import {TextField} from '../common/forms/TextField';
import {Notice} from '../common/Notice';
import {SegmentedControl} from '../common/SegmentedControl';
import type {ScreenProps} from '../routes';

export function AddBuddyScreen({navigation}: ScreenProps<'AddBuddy'>) {
  const {t} = useTranslation();
  const {preferences} = useAccount();
  const addMutation = useAddBuddy();
  const [homeSpotId] = useOwnSpotIds();
  // Eight digits can be a valid number in both Norway and Denmark, so the country is explicit.
  const [country, setCountry] = useState(useSpot(homeSpotId).country ?? 'NO');
  const form = useForm({
    resolver: zodResolver(createBuddyInputSchema(country)),
    defaultValues: {name: '', phoneE164: ''},
  });
  const phoneE164 = parsePhoneNumber(
    useWatch({control: form.control, name: 'phoneE164'}),
    country,
  );

  async function addBuddy(input: BuddyInput) {
    const buddy = await addMutation.mutateAsync(input);
    void preferences.saveState({selectedBuddyId: buddy.id});
  }

  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      onSubmit={addBuddy}
      onSuccess={navigation.goBack}>
      <TextField
        name="name"
        label={t('buddies.name')}
        limits={{max: MAX_PERSON_NAME_LENGTH}}
        autoFocus
        autoCapitalize="words"
      />
      <Field label={t('buddies.country')}>
        <SegmentedControl
          label={t('buddies.country')}
          options={COUNTRIES.map(value => ({
            value,
            label: t(`countries.${value}`),
          }))}
          selectedValues={[country]}
          onPress={setCountry}
        />
      </Field>
      <TextField
        name="phoneE164"
        label={t('buddies.phone')}
        hint={
          phoneE164
            ? t('buddies.phoneHint', {number: formatPhoneNumber(phoneE164)})
            : undefined
        }
        inputMode="tel"
        autoComplete="off"
      />
      <Notice text={t('buddies.consent')} />
    </FormScreen>
  );
}
