import {
  EMERGENCY_NUMBER,
  formatTimeOfDay,
  normalizeText,
  type Spot,
} from '../../models';
import type {Translator} from '../../translation';

export interface AlertTexts {
  alertText: string;
  followUpText: string;
}

/** Removes URLs, and splits what remains at inner dots so that no phone links it as a host name. */
export function removeLinks(name: string): string {
  const text = normalizeText(name)
    .normalize('NFKC')
    .replace(/\S*(:\/\/|www\.|\.\S+\/)\S*/gi, ' ')
    .replace(/[.。:@](?=\S)/g, ' ');
  return normalizeText(text);
}

export function composeAlertTexts(
  t: Translator,
  displayName: string,
  spot: Spot,
  startEpochMs: number,
): AlertTexts {
  const name = removeLinks(displayName) || t('sms.unnamedBather');
  return {
    alertText: t('sms.alert', {
      name,
      spot: spot.name,
      // Decimal points in every language, as map apps and emergency operators expect.
      coordinates: `${spot.lat.toFixed(5)}, ${spot.lon.toFixed(5)}`,
      time: formatTimeOfDay(startEpochMs),
      emergencyNumber: EMERGENCY_NUMBER,
    }),
    followUpText: t('sms.followUp', {name, spot: spot.name}),
  };
}
