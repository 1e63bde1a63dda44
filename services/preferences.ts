import {z} from 'zod';
import {TEMPERATURE_UNITS} from '../models';
import type {KeyValueStorage} from './interfaces';
import {openDocument} from './storage/document';
import {getAccountKey} from './storage/keys';

const preferencesSchema = z.object({
  temperatureUnit: z.enum(TEMPERATURE_UNITS),
  /** The followed spot that the Spot tab shows; null for the home spot. */
  selectedSpotId: z.string().nullable(),
  recentSpotIds: z.array(z.string()),
  selectedBuddyId: z.string().nullable(),
  /** True while the latest permission request was granted, so the picker can locate without a prompt. */
  isLocationGranted: z.boolean(),
  /** The unreadable shards whose warning the user has closed. */
  dismissedShardKeys: z.array(z.string()),
});

export function openPreferences(storage: KeyValueStorage, userId: string) {
  return openDocument(
    storage,
    getAccountKey(userId, 'preferences'),
    {upgrades: [], parseData: preferencesSchema.parse},
    {
      temperatureUnit: 'C',
      selectedSpotId: null,
      recentSpotIds: [],
      selectedBuddyId: null,
      isLocationGranted: false,
      dismissedShardKeys: [],
    },
  );
}
