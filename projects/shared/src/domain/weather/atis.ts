const SIDE = '(?: ?(?:LEFT|RIGHT|CENTER|CENTRE)|[LRC])?';
const IDENT = `(?:[0-3] ?\\d|\\d)${SIDE}\\b`;
const RUNWAY_LIST = new RegExp(
  `\\b(?:RWYS?|RUNWAYS?|RY)(?: IN USE)? ?(${IDENT}(?:(?:, ?| AND | ?/ ?)${IDENT})*)(?![\\d/]| ?(?:IS )?(?:CLSD|CLOSED))`,
  'g',
);

/** "8" is "08", and "3 4 LEFT" is "34L". */
export function tidyRunwayIdent(text: string): string {
  return text
    .toUpperCase()
    .replace(/\s|^RWY?/g, '')
    .replace(/(?<=[LRC])(EFT|IGHT|ENTER|ENTRE)$/, '')
    .replace(/^(\d)(?!\d)/, '0$1');
}

/** The runways that an ATIS names before its notices, leaving out those it calls closed. */
export function atisRunways(text: string): string[] {
  const [broadcast = ''] = text
    .toUpperCase()
    .replace(/\s+/g, ' ')
    .split(/\bNOTAMS?\b|\bNOTICES? TO AIR/);
  const idents = [...broadcast.matchAll(RUNWAY_LIST)].flatMap(([, list = '']) => list.split(/,| AND |\//));
  return [...new Set(idents.map(tidyRunwayIdent))];
}
