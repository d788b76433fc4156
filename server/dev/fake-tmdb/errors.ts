import type { Response } from 'express';

export const MAX_PAGE = 500;

// `statusCode` is TMDB's own error number, not the HTTP status.
const ERRORS = {
  invalidParameters: {
    httpStatus: 422,
    statusCode: 5,
    message: 'Invalid parameters: Your request parameters are incorrect.',
  },
  invalidToken: {
    httpStatus: 401,
    statusCode: 7,
    message: 'Invalid API key: You must be granted a valid key.',
  },
  invalidPage: {
    httpStatus: 400,
    statusCode: 22,
    message: `Invalid page: Pages start at 1 and max at ${MAX_PAGE}. They are expected to be an integer.`,
  },
  notFound: {
    httpStatus: 404,
    statusCode: 34,
    message: 'The resource you requested could not be found.',
  },
};

export function sendError(response: Response, name: keyof typeof ERRORS): void {
  const { httpStatus, statusCode, message } = ERRORS[name];
  response
    .status(httpStatus)
    .json({ success: false, status_code: statusCode, status_message: message });
}
