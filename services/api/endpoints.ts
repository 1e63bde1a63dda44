import type {
  Buddy,
  BuddyInput,
  CheckIn,
  CheckInRequest,
  Entitlement,
  EntitlementClaim,
  FollowedSpot,
  Forecast,
  Group,
  Leaderboard,
  SeasonPlan,
  SeasonPlanInput,
  SignInResponse,
  SignInVerification,
  SyncRequest,
  SyncResponse,
  User,
  UserPatch,
} from '../../models';
import type {SendRequest} from './http-client';

export function createApi(sendRequest: SendRequest) {
  return {
    requestSignInCode: (email: string) =>
      sendRequest('POST', '/auth/request', {email}),
    verifySignInCode: (body: SignInVerification) =>
      sendRequest<SignInResponse>('POST', '/auth/verify', body),
    revokeToken: () => sendRequest('POST', '/auth/sign-out'),

    getUser: () => sendRequest<User>('GET', '/me'),
    updateUser: (patch: UserPatch) => sendRequest<User>('PATCH', '/me', patch),
    deleteUser: () => sendRequest('DELETE', '/me'),

    getForecast: (spotId: string) =>
      sendRequest<Forecast>('GET', `/spots/${spotId}/observations`),
    listFollowedSpots: () =>
      sendRequest<FollowedSpot[]>('GET', '/followed-spots'),
    followSpot: (spotId: string) =>
      sendRequest<FollowedSpot[]>('PUT', `/followed-spots/${spotId}`),
    unfollowSpot: (spotId: string) =>
      sendRequest('DELETE', `/followed-spots/${spotId}`),

    syncRecords: (body: SyncRequest) =>
      sendRequest<SyncResponse>('POST', '/sync', body),

    getSeasonPlan: () => sendRequest<SeasonPlan | null>('GET', '/season-plan'),
    saveSeasonPlan: (body: SeasonPlanInput) =>
      sendRequest<SeasonPlan>('PUT', '/season-plan', body),
    deleteSeasonPlan: () => sendRequest('DELETE', '/season-plan'),

    listGroups: () => sendRequest<Group[]>('GET', '/groups'),
    createGroup: (name: string, id?: string) =>
      sendRequest<Group>('POST', '/groups', {id, name}),
    joinGroup: (code: string) =>
      sendRequest<Group>('POST', '/groups/join', {code}),
    renameGroup: (id: string, name: string) =>
      sendRequest<Group>('PATCH', `/groups/${id}`, {name}),
    deleteGroup: (id: string) => sendRequest('DELETE', `/groups/${id}`),
    leaveGroup: (id: string) => sendRequest('POST', `/groups/${id}/leave`),
    getLeaderboard: (id: string) =>
      sendRequest<Leaderboard>('GET', `/groups/${id}/leaderboard`),

    getEntitlement: () =>
      sendRequest<Entitlement | null>('GET', '/entitlement'),
    startTrial: () => sendRequest<Entitlement>('POST', '/entitlement/trial'),
    claimEntitlement: (claim: EntitlementClaim) =>
      sendRequest<Entitlement>('PUT', '/entitlement', claim),

    listBuddies: () => sendRequest<Buddy[]>('GET', '/buddies'),
    addBuddy: (body: BuddyInput) =>
      sendRequest<Buddy>('POST', '/buddies', body),
    deleteBuddy: (id: string) => sendRequest('DELETE', `/buddies/${id}`),

    startCheckIn: (body: CheckInRequest) =>
      sendRequest<CheckIn>('POST', '/check-ins', body),
    getOpenCheckIn: () => sendRequest<CheckIn | null>('GET', '/check-ins/open'),
    extendCheckIn: (id: string, minutes: number) =>
      sendRequest<CheckIn>('POST', `/check-ins/${id}/extend`, {minutes}),
    checkOut: (id: string) =>
      sendRequest<CheckIn>('POST', `/check-ins/${id}/check-out`),
  };
}

export type Api = ReturnType<typeof createApi>;
