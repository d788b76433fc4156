import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    createGuestSession: build.mutation<CreateGuestSessionApiResponse, CreateGuestSessionApiArg>({
      query: queryArg => ({ url: `/v1/guest-sessions`, method: 'POST', body: queryArg.body }),
    }),
    requestSignInCode: build.mutation<RequestSignInCodeApiResponse, RequestSignInCodeApiArg>({
      query: queryArg => ({ url: `/v1/sign-in-codes`, method: 'POST', body: queryArg.body }),
    }),
    createSession: build.mutation<CreateSessionApiResponse, CreateSessionApiArg>({
      query: queryArg => ({ url: `/v1/sessions`, method: 'POST', body: queryArg.body }),
    }),
    deleteSession: build.mutation<DeleteSessionApiResponse, DeleteSessionApiArg>({
      query: () => ({ url: `/v1/sessions/current`, method: 'DELETE' }),
    }),
    getUser: build.query<GetUserApiResponse, GetUserApiArg>({
      query: () => ({ url: `/v1/me` }),
    }),
    updateUser: build.mutation<UpdateUserApiResponse, UpdateUserApiArg>({
      query: queryArg => ({ url: `/v1/me`, method: 'PATCH', body: queryArg.body }),
    }),
    deleteUser: build.mutation<DeleteUserApiResponse, DeleteUserApiArg>({
      query: () => ({ url: `/v1/me`, method: 'DELETE' }),
    }),
    getOrCreateNightlySet: build.mutation<
      GetOrCreateNightlySetApiResponse,
      GetOrCreateNightlySetApiArg
    >({
      query: queryArg => ({ url: `/v1/nightly-sets/${queryArg.dateKey}`, method: 'PUT' }),
    }),
    storeProgress: build.mutation<StoreProgressApiResponse, StoreProgressApiArg>({
      query: queryArg => ({
        url: `/v1/nightly-sets/${queryArg.dateKey}/progress`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    listNightlySets: build.query<ListNightlySetsApiResponse, ListNightlySetsApiArg>({
      query: queryArg => ({
        url: `/v1/nightly-sets`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    getFilm: build.query<GetFilmApiResponse, GetFilmApiArg>({
      query: queryArg => ({ url: `/v1/films/${queryArg.tmdbId}` }),
    }),
    getProviderList: build.query<GetProviderListApiResponse, GetProviderListApiArg>({
      query: queryArg => ({
        url: `/v1/films/${queryArg.tmdbId}/providers`,
        params: {
          country: queryArg.country,
        },
      }),
    }),
    listProviders: build.query<ListProvidersApiResponse, ListProvidersApiArg>({
      query: queryArg => ({
        url: `/v1/providers`,
        params: {
          country: queryArg.country,
        },
      }),
    }),
    syncSavedFilms: build.mutation<SyncSavedFilmsApiResponse, SyncSavedFilmsApiArg>({
      query: queryArg => ({ url: `/v1/saved-films/sync`, method: 'POST', body: queryArg.body }),
    }),
    syncSeenFilms: build.mutation<SyncSeenFilmsApiResponse, SyncSeenFilmsApiArg>({
      query: queryArg => ({ url: `/v1/seen-films/sync`, method: 'POST', body: queryArg.body }),
    }),
    createMoodSearch: build.mutation<CreateMoodSearchApiResponse, CreateMoodSearchApiArg>({
      query: queryArg => ({ url: `/v1/mood-searches`, method: 'POST', body: queryArg.body }),
    }),
    listMoodSearches: build.query<ListMoodSearchesApiResponse, ListMoodSearchesApiArg>({
      query: () => ({ url: `/v1/mood-searches` }),
    }),
    getEntitlement: build.query<GetEntitlementApiResponse, GetEntitlementApiArg>({
      query: () => ({ url: `/v1/entitlement` }),
    }),
    updateEntitlement: build.mutation<UpdateEntitlementApiResponse, UpdateEntitlementApiArg>({
      query: queryArg => ({ url: `/v1/entitlement`, method: 'PUT', body: queryArg.body }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as api };
export type GetHealthApiResponse = /** status 200 OK */ {
  status: 'ok';
};
export type GetHealthApiArg = void;
export type CreateGuestSessionApiResponse = /** status 200 OK */ Session;
export type CreateGuestSessionApiArg = {
  body: {
    country: string;
  };
};
export type RequestSignInCodeApiResponse = unknown;
export type RequestSignInCodeApiArg = {
  body: {
    email: string;
  };
};
export type CreateSessionApiResponse = /** status 200 OK */ Session;
export type CreateSessionApiArg = {
  body: {
    email: string;
    code: string;
    /** Used only when the sign-in creates a user. */
    country: string;
  };
};
export type DeleteSessionApiResponse = unknown;
export type DeleteSessionApiArg = void;
export type GetUserApiResponse = /** status 200 OK */ User;
export type GetUserApiArg = void;
export type UpdateUserApiResponse = /** status 200 OK */ User;
export type UpdateUserApiArg = {
  body: {
    country?: string;
    reminderOn?: boolean;
    reminderTime?: string;
    subscribedProviderIds?: number[];
    maxRuntimeMinutes?: (90 | 120 | 150) | null;
    maxCertification?: 'PG' | null;
  };
};
export type DeleteUserApiResponse = unknown;
export type DeleteUserApiArg = void;
export type GetOrCreateNightlySetApiResponse = /** status 200 OK */ NightlySet;
export type GetOrCreateNightlySetApiArg = {
  dateKey: string;
};
export type StoreProgressApiResponse = /** status 200 OK */ NightlySet;
export type StoreProgressApiArg = {
  dateKey: string;
  body: {
    themeId: string;
    filmIds: number[];
    alternateFilmIds: number[];
    picks: {
      chosenFilmId: number;
      chosenAt: string;
    }[];
    replayCount: number;
    /** The best game: no rounds, or three with distinct targets. */
    spotlightRounds: {
      targetFilmId: number;
      widened: boolean;
      answerFilmId: number | null;
    }[];
    /** The user's last change; null on a set that the server created or rebuilt. */
    updatedAt: string | null;
  };
};
export type ListNightlySetsApiResponse = /** status 200 OK */ {
  entries: HistoryEntry[];
  nextCursor: string | null;
};
export type ListNightlySetsApiArg = {
  cursor?: string;
};
export type GetFilmApiResponse = /** status 200 OK */ Film;
export type GetFilmApiArg = {
  tmdbId: number;
};
export type GetProviderListApiResponse = /** status 200 OK */ ProviderList;
export type GetProviderListApiArg = {
  tmdbId: number;
  country: string;
};
export type ListProvidersApiResponse = /** status 200 OK */ {
  providers: Provider[];
};
export type ListProvidersApiArg = {
  country: string;
};
export type SyncSavedFilmsApiResponse = /** status 200 OK */ {
  cursor: number;
  /** A page of the rows after the cursor, and the stored row of each submitted film. */
  changes: SavedFilm[];
  rejections: {
    filmId: number;
    code: 'film_not_found' | 'limit_reached';
  }[];
  hasMore: boolean;
  serverTime: string;
};
export type SyncSavedFilmsApiArg = {
  body: {
    /** The previous response's cursor, or 0 for all. */
    cursor: number;
    changes: SavedFilmChange[];
  };
};
export type SyncSeenFilmsApiResponse = /** status 200 OK */ {
  cursor: number;
  /** A page of the rows after the cursor, and the stored row of each submitted film. */
  changes: SeenFilm[];
  rejections: {
    filmId: number;
    code: 'film_not_found' | 'limit_reached';
  }[];
  hasMore: boolean;
  serverTime: string;
};
export type SyncSeenFilmsApiArg = {
  body: {
    /** The previous response's cursor, or 0 for all. */
    cursor: number;
    changes: SeenFilm[];
  };
};
export type CreateMoodSearchApiResponse = /** status 200 OK */ {
  search: MoodSearch;
  quota: SearchQuota;
};
export type CreateMoodSearchApiArg = {
  body: {
    /** Chosen by the client. Repeating it returns the stored search. */
    id: string;
    /** 10 to 200 characters after trimming. */
    query: string;
    /** An IANA name, or a fixed offset such as UTC+5:30. */
    timeZone: string;
  };
};
export type ListMoodSearchesApiResponse = /** status 200 OK */ {
  searches: MoodSearch[];
  quota: SearchQuota;
};
export type ListMoodSearchesApiArg = void;
export type GetEntitlementApiResponse = /** status 200 OK */ Entitlement;
export type GetEntitlementApiArg = void;
export type UpdateEntitlementApiResponse = /** status 200 OK */ Entitlement;
export type UpdateEntitlementApiArg = {
  body: {
    receipt: string;
    /** Updates the subscription only if this account already has it. */
    isRefresh?: boolean;
  };
};
export type ErrorCode =
  | 'invalid_request'
  | 'invalid_code'
  | 'expired_code'
  | 'date_key_out_of_range'
  | 'invalid_progress'
  | 'invalid_receipt'
  | 'unauthorized'
  | 'account_deleted'
  | 'search_quota_exhausted'
  | 'account_required'
  | 'not_found'
  | 'film_not_found'
  | 'no_matching_films'
  | 'payload_too_large'
  | 'rate_limited'
  | 'too_many_attempts'
  | 'internal_error'
  | 'database_unavailable'
  | 'mail_unavailable'
  | 'film_data_unavailable';
export type ErrorResponse = {
  error: {
    code: ErrorCode;
    message: string;
  };
};
export type User = {
  id: string;
  /** Null for a guest. */
  email: string | null;
  createdAt: string;
  pushToken: string | null;
  country: string;
  reminderOn: boolean;
  reminderTime: string;
  subscribedProviderIds: number[];
  maxRuntimeMinutes: (90 | 120 | 150) | null;
  maxCertification: 'PG' | null;
};
export type Session = {
  token: string;
  user: User;
};
export type Theme = {
  id: string;
  title: string;
  blurb: string;
  discoverParams: {
    /** A film has all of these TMDB genres. */
    genreIds?: number[];
    /** A film has none of these TMDB genres. */
    excludedGenreIds?: number[];
    /** A film has at least one of these TMDB keywords. */
    keywordIds?: number[];
    /** A film has none of these TMDB keywords. */
    excludedKeywordIds?: number[];
    /** First release year, inclusive. */
    fromYear?: number;
    /** Last release year, inclusive. */
    toYear?: number;
    /** ISO 639-1 code. */
    originalLanguage?: string;
    minVoteCount: number;
    minVoteAverage?: number;
    sortBy: 'popularity.desc' | 'vote_average.desc' | 'vote_count.desc';
  };
};
export type Film = {
  tmdbId: number;
  title: string;
  year: number | null;
  /** In minutes. */
  runtime: number | null;
  /** From 0 to 10. */
  voteAverage: number;
  posterPath: string | null;
  /** Empty if unknown. */
  overview: string;
  genreIds: number[];
  /** The US age rating. */
  certification: string | null;
  /** An ISO 639-1 code; empty if unknown. */
  originalLanguage: string;
  trailerUrl: string | null;
  fetchedAt: string;
};
export type Matchup = {
  setId: string;
  round: number;
  leftFilmId: number;
  rightFilmId: number;
  chosenFilmId: number | null;
  chosenAt: string | null;
};
export type SpotlightRound = {
  setId: string;
  round: number;
  targetFilmId: number;
  widened: boolean;
  answerFilmId: number | null;
  /** 3 without widening, 1 after widening, 0 for a wrong answer. */
  points: number;
};
export type NightlySet = {
  id: string;
  userId: string;
  dateKey: string;
  themeId: string;
  filmIds: number[];
  alternateFilmIds: number[];
  replayCount: number;
  /** The user's last change; null on a set that the server created or rebuilt. */
  updatedAt: string | null;
  theme: Theme;
  /** The films of `filmIds`, then of `alternateFilmIds`. */
  films: Film[];
  state: 'pending' | 'inProgress' | 'decided';
  /** Round 3 appears once rounds 1 and 2 are chosen. */
  matchups: Matchup[];
  /** The best game, if there is one. */
  spotlightRounds: SpotlightRound[];
  createdAt: string;
};
export type FilmSummary = {
  tmdbId: number;
  title: string;
  year: number | null;
  /** In minutes. */
  runtime: number | null;
  /** From 0 to 10. */
  voteAverage: number;
  posterPath: string | null;
};
export type HistoryEntry = {
  dateKey: string;
  themeTitle: string;
  state: 'pending' | 'inProgress' | 'decided';
  winner: FilmSummary | null;
  spotlightScore: number | null;
};
export type ProviderList = {
  filmId: number;
  country: string;
  /** Subscription, free and ad-supported services. */
  stream: string[];
  /** Provider ids, in the order of `stream`. */
  streamProviderIds: number[];
  rent: string[];
  buy: string[];
  /** TMDB's watch page. */
  link: string;
  fetchedAt: string;
};
export type Provider = {
  /** One id for all plans of a service. */
  id: number;
  name: string;
};
export type SavedFilm = {
  filmId: number;
  updatedAt: string;
  deletedAt: string | null;
  source: 'winner' | 'mood' | 'detail';
  savedAt: string;
  watched: boolean;
  id: string;
  userId: string;
  film: FilmSummary;
};
export type SavedFilmChange = {
  filmId: number;
  updatedAt: string;
  deletedAt: string | null;
  source: 'winner' | 'mood' | 'detail';
  savedAt: string;
  watched: boolean;
};
export type SeenFilm = {
  filmId: number;
  updatedAt: string;
  deletedAt: string | null;
};
export type MoodSearch = {
  id: string;
  userId: string;
  query: string;
  /** Best first. Empty if nothing matches. */
  resultFilmIds: number[];
  /** In the order of `resultFilmIds`. */
  reasons: string[];
  createdAt: string;
  /** In the order of `resultFilmIds`. */
  films: FilmSummary[];
};
export type SearchQuota = {
  /** Null if unlimited. */
  remainingSearchCount: number | null;
  /** Null unless the free search is used. */
  resetsAt: string | null;
};
export type Entitlement = {
  userId: string;
  isPro: boolean;
  plan: 'none' | 'monthly' | 'annual';
  /** In the past for a lapsed subscription; null when the user has none. */
  expiresAt: string | null;
  inTrial: boolean;
};
export const {
  useGetHealthQuery,
  useCreateGuestSessionMutation,
  useRequestSignInCodeMutation,
  useCreateSessionMutation,
  useDeleteSessionMutation,
  useGetUserQuery,
  useUpdateUserMutation,
  useDeleteUserMutation,
  useGetOrCreateNightlySetMutation,
  useStoreProgressMutation,
  useListNightlySetsQuery,
  useGetFilmQuery,
  useGetProviderListQuery,
  useListProvidersQuery,
  useSyncSavedFilmsMutation,
  useSyncSeenFilmsMutation,
  useCreateMoodSearchMutation,
  useListMoodSearchesQuery,
  useGetEntitlementQuery,
  useUpdateEntitlementMutation,
} = injectedRtkApi;
