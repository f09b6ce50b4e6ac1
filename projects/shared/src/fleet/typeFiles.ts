// Written by `npm run generate` from the files in ./types.
import A20N from './types/A20N.json';
import A21N from './types/A21N.json';
import A318 from './types/A318.json';
import A319 from './types/A319.json';
import A320 from './types/A320.json';
import A321 from './types/A321.json';
import A332 from './types/A332.json';
import A333 from './types/A333.json';
import A339 from './types/A339.json';
import A343 from './types/A343.json';
import A346 from './types/A346.json';
import A359 from './types/A359.json';
import A35K from './types/A35K.json';
import A388 from './types/A388.json';
import B38M from './types/B38M.json';
import B39M from './types/B39M.json';
import B736 from './types/B736.json';
import B737 from './types/B737.json';
import B738 from './types/B738.json';
import B739 from './types/B739.json';
import B772 from './types/B772.json';
import B77F from './types/B77F.json';
import B77L from './types/B77L.json';
import B77W from './types/B77W.json';
import BCS1 from './types/BCS1.json';
import BCS3 from './types/BCS3.json';

export const TYPE_FILES: unknown[] = [
  A20N,
  A21N,
  A318,
  A319,
  A320,
  A321,
  A332,
  A333,
  A339,
  A343,
  A346,
  A359,
  A35K,
  A388,
  B38M,
  B39M,
  B736,
  B737,
  B738,
  B739,
  B772,
  B77F,
  B77L,
  B77W,
  BCS1,
  BCS3,
];
