import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {CheckIn} from '../../models';
import {useAccount} from '../../services/contexts/account-context';
import {layout} from '../../stylesheets';
import {Button} from '../common/Button';
import {Field} from '../common/forms/Field';
import {ErrorNotice} from '../common/Notice';
import {Caption} from '../common/Text';

const EXTENSION_OPTIONS_MINUTES = [10, 20, 30];

export function ExtensionOptions({checkIn}: {checkIn: CheckIn}) {
  const {t} = useTranslation();
  const {checkInClient} = useAccount();
  const extensionMutation = useMutation({
    mutationFn: (minutes: number) =>
      checkInClient.extendCheckIn(checkIn.id, minutes),
  });
  if (checkIn.isExtended) {
    return <Caption>{t('checkIn.extended')}</Caption>;
  }
  return (
    <Field label={t('checkIn.extend')}>
      <View style={layout.stretchedRow}>
        {EXTENSION_OPTIONS_MINUTES.map(minutes => (
          <Button
            key={minutes}
            variant="secondary"
            size="compact"
            label={`+${minutes} ${t('units.minutes')}`}
            isPending={
              extensionMutation.isPending &&
              extensionMutation.variables === minutes
            }
            isDisabled={extensionMutation.isPending}
            onPress={() => extensionMutation.mutate(minutes)}
            style={layout.fill}
          />
        ))}
      </View>
      <ErrorNotice error={extensionMutation.error} />
    </Field>
  );
}
