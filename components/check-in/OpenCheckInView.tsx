import MessageSquare from 'lucide-react-native/icons/message-square';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatTimeOfDay, getAlertTime} from '../../models';
import {useAccount} from '../../services/contexts/account-context';
import {useServices} from '../../services/contexts/services-context';
import {
  useServerClockValue,
  type OpenCheckIn,
} from '../../services/hooks/check-in';
import {useStoreField} from '../../services/hooks/store';
import {layout} from '../../stylesheets';
import {EmergencyNotice} from '../common/EmergencyNotice';
import {Hero} from '../common/Hero';
import {Icon} from '../common/Icon';
import {Notice} from '../common/Notice';
import {Screen} from '../common/Screen';
import {Heading, Text} from '../common/Text';
import {CheckInActions} from './CheckInActions';
import {useCountdownText} from './countdown';
import {ExtensionOptions} from './ExtensionOptions';

function Countdown({dueEpochMs}: {dueEpochMs: number}) {
  const {t} = useTranslation();
  return (
    <>
      <Text role="timer" variant="hero" color="onBrand">
        {useCountdownText(dueEpochMs)}
      </Text>
      <Text variant="label" color="onBrand">
        {t('checkIn.dueBy', {time: formatTimeOfDay(dueEpochMs)})}
      </Text>
    </>
  );
}

export function OpenCheckInView({openCheckIn}: {openCheckIn: OpenCheckIn}) {
  const {phase, dueEpochMs, checkIn, buddyName} = openCheckIn;
  const {t} = useTranslation();
  const {notifier} = useServices();
  const permission = useStoreField(
    useAccount().checkInClient.reminderStatus,
    'permission',
  );
  const alertEpochMs = checkIn?.alertSentAt
    ? Date.parse(checkIn.alertSentAt)
    : getAlertTime(dueEpochMs);
  const isPastAlertTime = useServerClockValue(
    nowEpochMs => nowEpochMs >= alertEpochMs,
  );
  // Past the alert time, only the server knows whether the SMS has gone out.
  const textKey =
    isPastAlertTime && (phase === 'overdue' || phase === 'checkOutQueued')
      ? 'alertUnknown'
      : phase;
  const isActive = phase === 'active';

  return (
    <Screen
      hero={
        <Hero>
          <View style={[layout.centered, layout.section, layout.stack]}>
            <Heading color="onBrand" isCentered>
              {t(`checkIn.phases.${phase}`)}
            </Heading>
            {isActive || phase === 'overdue' ? (
              <Countdown dueEpochMs={dueEpochMs} />
            ) : (
              <Icon icon={ShieldAlert} color="onBrand" size={56} />
            )}
          </View>
        </Hero>
      }
      footer={<CheckInActions openCheckIn={openCheckIn} />}>
      <Notice
        tone={isActive ? 'info' : 'danger'}
        icon={isActive ? MessageSquare : undefined}
        text={t(`checkIn.phaseTexts.${textKey}`, {
          name: buddyName,
          time: formatTimeOfDay(alertEpochMs),
        })}
      />
      {isActive && permission !== 'granted' && (
        <Notice
          tone="warning"
          text={t(`checkIn.notifications.${permission}`)}
          action={{
            label: t('common.openSettings'),
            onPress: notifier.openPermissionSettings,
          }}
        />
      )}
      {checkIn && (isActive || phase === 'overdue') && !isPastAlertTime && (
        <ExtensionOptions checkIn={checkIn} />
      )}
      <EmergencyNotice />
    </Screen>
  );
}
