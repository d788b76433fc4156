import { z } from 'zod';

import { filmSchema, filmSummarySchema } from '../films/schemas.js';
import { dateKeySchema, timestampSchema, tmdbIdSchema } from '../http/field-schemas.js';
import { themeSchema } from '../themes/theme.js';
import {
  BRACKET_ROUND_COUNT,
  MAX_ALTERNATE_COUNT,
  MAX_REPLAY_COUNT,
  SET_FILM_COUNT,
  SPOTLIGHT_ROUND_COUNT,
} from './constants.js';

const MAX_THEME_ID_LENGTH = 100;

const setStateSchema = z.enum(['pending', 'inProgress', 'decided']);

const pickSchema = z.object({ chosenFilmId: tmdbIdSchema, chosenAt: timestampSchema });

const spotlightAnswerSchema = z.object({
  targetFilmId: tmdbIdSchema,
  widened: z.boolean(),
  answerFilmId: tmdbIdSchema.nullable(),
});

export const progressSchema = z.object({
  themeId: z.string().max(MAX_THEME_ID_LENGTH),
  filmIds: z.array(tmdbIdSchema).length(SET_FILM_COUNT),
  alternateFilmIds: z.array(tmdbIdSchema).max(MAX_ALTERNATE_COUNT),
  picks: z.array(pickSchema).max(BRACKET_ROUND_COUNT),
  replayCount: z.int().min(0).max(MAX_REPLAY_COUNT),
  spotlightRounds: z
    .array(spotlightAnswerSchema)
    .max(SPOTLIGHT_ROUND_COUNT)
    .describe('The best game: no rounds, or three with distinct targets.'),
  updatedAt: timestampSchema
    .nullable()
    .describe("The user's last change; null on a set that the server created or rebuilt."),
});

const matchupSchema = z
  .object({
    setId: z.uuid(),
    round: z.int().min(1).max(BRACKET_ROUND_COUNT),
    leftFilmId: tmdbIdSchema,
    rightFilmId: tmdbIdSchema,
    chosenFilmId: tmdbIdSchema.nullable(),
    chosenAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Matchup' });

const spotlightRoundSchema = z
  .object({
    setId: z.uuid(),
    round: z.int().min(1).max(SPOTLIGHT_ROUND_COUNT),
    ...spotlightAnswerSchema.shape,
    points: z.int().describe('3 without widening, 1 after widening, 0 for a wrong answer.'),
  })
  .meta({ id: 'SpotlightRound' });

export const nightlySetSchema = z
  .object({
    id: z.uuid(),
    userId: z.uuid(),
    dateKey: dateKeySchema,
    ...progressSchema.omit({ picks: true, spotlightRounds: true }).shape,
    theme: themeSchema,
    films: z.array(filmSchema).describe('The films of `filmIds`, then of `alternateFilmIds`.'),
    state: setStateSchema,
    matchups: z.array(matchupSchema).describe('Round 3 appears once rounds 1 and 2 are chosen.'),
    spotlightRounds: z.array(spotlightRoundSchema).describe('The best game, if there is one.'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'NightlySet' });

const historyEntrySchema = z
  .object({
    dateKey: dateKeySchema,
    themeTitle: z.string(),
    state: setStateSchema,
    winner: filmSummarySchema.nullable(),
    spotlightScore: z.int().nullable(),
  })
  .meta({ id: 'HistoryEntry' });

export const historyPageSchema = z.object({
  entries: z.array(historyEntrySchema),
  nextCursor: dateKeySchema.nullable(),
});

export type SetState = z.infer<typeof setStateSchema>;
export type SpotlightAnswer = z.infer<typeof spotlightAnswerSchema>;
export type Progress = z.infer<typeof progressSchema>;
export type Matchup = z.infer<typeof matchupSchema>;
export type SpotlightRound = z.infer<typeof spotlightRoundSchema>;
export type NightlySet = z.infer<typeof nightlySetSchema>;
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
export type HistoryPage = z.infer<typeof historyPageSchema>;
