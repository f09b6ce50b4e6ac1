import {
  MAX_PART_BYTES,
  planPartSchema,
  planSectionSchemas,
  type PlanPart,
  type PlanSection,
  type PlanSections,
} from '../../records/plan';

/** Escaped to ASCII, so that a character is a byte and no cut can split one. */
function asciiJson(value: unknown): string {
  return JSON.stringify(value).replace(
    /[^ -~]/g,
    (char) => `\\u${char.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function packPlan(flightId: string, sections: PlanSections): PlanPart[] {
  return planPartSchema.shape.section.options.flatMap((section) => {
    const json = asciiJson(sections[section]);
    return Array.from({ length: Math.ceil(json.length / MAX_PART_BYTES) }, (_, seq) => ({
      id: `${flightId}-${section}-${seq}`,
      flightId,
      section,
      seq,
      text: json.slice(seq * MAX_PART_BYTES, (seq + 1) * MAX_PART_BYTES),
    }));
  });
}

export function unpackSection<Section extends PlanSection>(
  parts: readonly PlanPart[],
  section: Section,
): PlanSections[Section] {
  const json = parts
    .filter((part) => part.section === section)
    .sort((a, b) => a.seq - b.seq)
    .map((part) => part.text)
    .join('');
  return planSectionSchemas[section].parse(JSON.parse(json)) as PlanSections[Section];
}
