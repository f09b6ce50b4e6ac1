import { DELETED_ACCOUNTS, RECORD_KINDS, SYNCED_KINDS, type RecordKind } from '@efb/shared/recordKinds';
import { FORMAT_VERSION, MAX_WRITE_IDS } from '@efb/shared/records/syncHeader';
import { z } from 'zod';

type FieldSchema = z.core.JSONSchema.JSONSchema;

const listOf = (names: readonly unknown[]): string => `[${names.map((name) => `'${name}'`).join(', ')}]`;

function valueCheck(value: string, schema: FieldSchema): string {
  if (schema.enum) return `${value} in ${listOf(schema.enum)}`;
  switch (schema.type) {
    case 'string':
      return `${value} is string && ${value}.size() <= ${schema.maxLength}`;
    case 'array':
      return `${value} is list && ${value}.size() <= ${schema.maxItems}`;
    case 'object':
      return schema.properties
        ? `${value}.keys().hasOnly(${listOf(Object.keys(schema.properties))})`
        : `${value}.keys().size() <= 100`;
    case 'boolean':
      return `${value} is bool`;
    case 'integer':
      return `${value} is int`;
    case 'number':
      return `${value} is number`;
    default:
      throw new Error(`No rule for ${value}`);
  }
}

function collectionRules(kind: RecordKind): string {
  const { schema, flightChild, frozen } = RECORD_KINDS[kind];
  const { properties = {}, required = [] } = z.toJSONSchema(schema);
  const fields = Object.keys(properties).filter((field) => field !== 'id');
  const checks = fields.map((field) => {
    const check = valueCheck(`d.${field}`, properties[field] as FieldSchema);
    return required.includes(field) ? check : `(!('${field}' in d) || ${check})`;
  });
  const parent = required.includes('flightId')
    ? 'inLiveFlight()'
    : "(!('flightId' in incoming()) || inLiveFlight())";
  const content = [
    kind === 'users' && 'docId == request.auth.uid',
    frozen || kind === 'users' ? 'valid(incoming())' : '(isTombstone(incoming()) || valid(incoming()))',
    flightChild && parent,
  ]
    .filter(Boolean)
    .join(' && ');

  return [
    `match /${kind}/{docId} {`,
    '  function valid(d) {',
    `    return hasOnly(d, ${listOf(fields)})`,
    ...checks.map((check, index) => `      && ${check}${index === checks.length - 1 ? ';' : ''}`),
    '  }',
    '  allow get: if ownsId(docId);',
    '  allow list: if ownsRecord();',
    `  allow create: if isFirstWrite(docId) && ${content};`,
    ...(frozen
      ? []
      : [`  allow update: if isNextWrite(docId) && ${content}${flightChild ? ' && keepsFlight()' : ''};`]),
    ...(flightChild ? ['  allow delete: if goesWithFlight(docId);'] : []),
    '}',
  ]
    .map((line) => `    ${line}`)
    .join('\n');
}

export function firestoreRulesSource(): string {
  return `// Written by \`npm run generate\` from the record schemas. Whatever is not allowed here is denied,
// which covers the server's own collections and any role or paid field.
rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    function incoming() {
      return request.resource.data;
    }

    // An ID token outlives its account by up to an hour.
    function isPilot() {
      return request.auth != null
        && !exists(/databases/$(database)/documents/${DELETED_ACCOUNTS}/$(request.auth.uid));
    }

    // Decided from the id, so that it also holds for a document that is missing.
    function ownsId(docId) {
      return isPilot() && docId.split('_')[0] == request.auth.uid;
    }

    function ownsRecord() {
      return isPilot() && resource.data.userId == request.auth.uid;
    }

    function hasSyncHeader(docId, d) {
      return d.userId == request.auth.uid
        && docId == (d.id == d.userId ? d.userId : d.userId + '_' + d.id)
        && d.formatVersion == ${FORMAT_VERSION}
        && d.syncedAt == request.time
        && d.writeIds is list && d.writeIds.size() <= ${MAX_WRITE_IDS};
    }

    function isFirstWrite(docId) {
      return incoming().rev == 1 && ownsId(docId) && hasSyncHeader(docId, incoming());
    }

    function isNextWrite(docId) {
      return incoming().rev == resource.data.rev + 1 && !('deleted' in resource.data)
        && ownsId(docId) && hasSyncHeader(docId, incoming());
    }

    function hasOnly(d, fields) {
      return d.keys().hasOnly(fields.concat(['id', 'userId', 'formatVersion', 'rev', 'writeIds', 'syncedAt']));
    }

    function isTombstone(d) {
      return d.get('deleted', false) == true && hasOnly(d, ['deleted', 'flightId'])
        && d.get('flightId', '').matches('[A-Za-z0-9-]{0,128}');
    }

    // Sees the flight as it will be after this batch, so that an import can land whole.
    function isLiveFlight(flightId) {
      let flight = /databases/$(database)/documents/flights/$(request.auth.uid + '_' + flightId);
      return existsAfter(flight) && !('deleted' in getAfter(flight).data);
    }

    function inLiveFlight() {
      return isLiveFlight(incoming().flightId);
    }

    function keepsFlight() {
      return incoming().get('flightId', '') == resource.data.get('flightId', '');
    }

    function goesWithFlight(docId) {
      return ownsId(docId) && (resource == null || !isLiveFlight(resource.data.flightId));
    }

${SYNCED_KINDS.map(collectionRules).join('\n\n')}
  }
}
`;
}
