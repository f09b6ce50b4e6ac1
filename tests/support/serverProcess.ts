import express from 'express';
import { api } from '../../projects/server/src';

/** One instance of the function, which prints the port that it listens on. */
const server = express()
  .use(express.json(), api)
  .listen(0, '127.0.0.1', () => console.log(String(server.address().port)));
