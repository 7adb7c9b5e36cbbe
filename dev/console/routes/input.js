import { requireFaxNumber } from '@faxwren/domain/faxNumber.js';
import express from 'express';
import { z } from 'zod';

// The content type is ignored, so that a bare `curl -d` works.
const anyType = () => true;

export const rawBody = express.raw({ type: anyType, limit: '512mb' });

/** Middleware that leaves the checked JSON body in `request.body`. */
export const jsonBody = (shape) => [
  express.json({ type: anyType }),
  (request, _response, next) => {
    request.body = z.object(shape).parse(request.body ?? {});
    next();
  },
];

/** Also takes a number whose "+" became a space in a query string. */
export const faxNumber = z.string().transform(requireFaxNumber);

export const flag = z.stringbool().default(false);
