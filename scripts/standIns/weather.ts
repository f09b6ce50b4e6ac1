/** The sample flight's airports. */
export const STAND_IN_AIRPORTS = ['EGLL', 'LIRF', 'LIRN'];

function timeGroup(): string {
  return `${new Date().toISOString().slice(8, 16).replace(/\D/g, '')}Z`;
}

/** VATSIM answers an unknown station with an empty body. */
export function standInMetar(icao: string): string {
  return icao === 'ZZZZ' ? '' : `${icao} ${timeGroup()} 27015KT 9999 FEW040 14/08 Q1018 NOSIG`;
}

export function standInTaf(icao: string): string {
  return `TAF ${icao} ${timeGroup()} ${timeGroup().slice(0, 4)}/${timeGroup().slice(0, 2)}24 26012KT 9999 SCT040`;
}
