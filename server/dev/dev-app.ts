import cors from 'cors';
import express, { type Express, type RequestHandler, type Router } from 'express';
import ipaddr from 'ipaddr.js';

import { createApp } from '../src/app.js';
import { emailSchema } from '../src/auth/schemas.js';
import type { Dependencies } from '../src/dependencies.js';
import type { SmtpInbox } from './smtp-inbox.js';

/** Wraps the production app with CORS for the browser preview, posters and the mail inbox. */
export function createDevApp(
  dependencies: Dependencies,
  posterRouter: Router,
  inbox: SmtpInbox,
): Express {
  const app = express();
  // Ahead of the CORS middleware, so that no web page can read a sign-in code.
  app.get('/dev/mail', requireLoopbackClient, (request, response) => {
    const address = emailSchema.catch('').parse(request.query.to);
    response.json({ messages: inbox.listMessages(address) });
  });
  app.use(cors({ exposedHeaders: ['Retry-After'], maxAge: 3_600 }));
  app.use('/dev/images', posterRouter);
  // A line per request would scroll the sign-in codes and Expo's QR code out of the terminal.
  app.use(createApp({ ...dependencies, logger: dependencies.logger.child({}, { level: 'warn' }) }));
  return app;
}

const requireLoopbackClient: RequestHandler = (request, response, next) => {
  if (request.ip && ipaddr.process(request.ip).range() === 'loopback') {
    next();
  } else {
    response.sendStatus(403);
  }
};
