import type { ApiError } from '@/api/errors';
import { formatRetryDelay } from '@/utils/dateText';

export const INVALID_EMAIL_MESSAGE = 'Enter an e-mail address like you@example.com.';

export function getSignInErrorMessage({ code, retryAfterSeconds }: ApiError): string {
  switch (code) {
    case 'invalid_request':
      return INVALID_EMAIL_MESSAGE;
    case 'invalid_code':
      return "That code isn't right. Check the newest e-mail and try again.";
    case 'expired_code':
      return 'That code has expired. Send a new one.';
    case 'too_many_attempts':
      // Only the daily limit has a delay. After one code's limit, a new code works at once.
      return retryAfterSeconds === undefined
        ? 'Too many wrong codes. Send a new one.'
        : `Too many wrong codes. Try again ${formatRetryDelay(retryAfterSeconds)}.`;
    case 'rate_limited':
      return `Too many tries. Try again ${formatRetryDelay(retryAfterSeconds)}.`;
    case 'mail_unavailable':
      return "We couldn't send the e-mail. Check the address, or try again in a moment.";
    case 'offline':
      return "You're offline. Connect and try again.";
    default:
      return 'Something went wrong. Please try again.';
  }
}
