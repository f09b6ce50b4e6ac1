import type { ErrorRequestHandler } from 'express';
import { ZodError } from 'zod';
import { Refusal } from '../lib/refusal';

export const replyWithRefusal: ErrorRequestHandler = (error: unknown, _request, response, _next) => {
  if (error instanceof Refusal) {
    response.status(error.status).json({ message: error.message });
  } else if (error instanceof ZodError) {
    const [issue] = error.issues;
    response
      .status(400)
      .json({ message: `Bad request: ${issue?.path.join('.') || 'body'}: ${issue?.message}` });
  } else {
    console.error(error);
    response.status(500).json({ message: 'The server had a fault. Try again.' });
  }
};
