import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {FollowedSpot, Spot} from '../../models';
import {useAccount} from '../contexts/account-context';
import {useSpotCatalog} from '../contexts/spot-catalog-context';
import {useCacheMutation} from './cache-mutation';
import {useIsPaid} from './profile';
import {useStoreField} from './store';

const FOLLOWED_SPOTS_KEY = ['followed-spots'];

/** The optional fields are absent for a spot that this build's list lacks. */
export type DisplayedSpot = Pick<Spot, 'id' | 'name' | 'type'> & Partial<Spot>;

export function useSpot(spotId: string): DisplayedSpot {
  const {t} = useTranslation();
  const catalog = useSpotCatalog();
  return useMemo(
    () =>
      catalog.findSpot(spotId) ?? {
        id: spotId,
        name: t('spot.unknown'),
        type: 'sea',
      },
    [catalog, spotId, t],
  );
}

/** Returns the home spot's id, followed on the paid tier by those of the extra spots. */
export function useOwnSpotIds(): [
  homeSpotId: string,
  ...extraSpotIds: string[],
] {
  const {api, profile} = useAccount();
  const homeSpotId = useStoreField(profile, 'homeSpotId') ?? '';
  const isPaid = useIsPaid();
  const {data = []} = useQuery({
    queryKey: FOLLOWED_SPOTS_KEY,
    queryFn: api.listFollowedSpots,
    enabled: isPaid,
    staleTime: Infinity,
  });
  const extraSpotIds = isPaid
    ? data.map(row => row.spotId).filter(spotId => spotId !== homeSpotId)
    : [];
  return [homeSpotId, ...extraSpotIds];
}

export function useCurrentSpotId(): string {
  const ownSpotIds = useOwnSpotIds();
  const selectedSpotId = useStoreField(
    useAccount().preferences,
    'selectedSpotId',
  );
  return ownSpotIds.find(spotId => spotId === selectedSpotId) ?? ownSpotIds[0];
}

export function useFollowSpot() {
  return useCacheMutation(
    FOLLOWED_SPOTS_KEY,
    useAccount().api.followSpot,
    (_, followedSpots) => followedSpots,
  );
}

export function useUnfollowSpot() {
  return useCacheMutation(
    FOLLOWED_SPOTS_KEY,
    useAccount().api.unfollowSpot,
    (rows: FollowedSpot[] = [], _, spotId) =>
      rows.filter(row => row.spotId !== spotId),
  );
}
