import fc from 'fast-check';

import { getExtremeValues, WRONG_TYPE_VALUES } from './extremeValues';

/** For a longer run: `FUZZ_RUN_COUNT=1000 FUZZ_SEED=2 npx vitest run test/api`. */
export const FUZZ_PARAMETERS = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 20),
};

/** The timeout grows with the run count. */
export const FUZZ_TEST_OPTIONS = { timeout: FUZZ_PARAMETERS.numRuns * 2000 };

const indexArbitrary = fc.noBias(fc.nat());

/** Each index is taken modulo the length of its list. */
interface Mutation {
  fieldIndex: number;
  valueIndex: number;
  keepsType: boolean;
}

export const mutationsArbitrary: fc.Arbitrary<Mutation[]> = fc.array(
  fc.record({
    fieldIndex: indexArbitrary,
    valueIndex: indexArbitrary,
    keepsType: fc.constantFrom(true, true, true, false),
  }),
  { minLength: 1, maxLength: 2 },
);

/** One mutation for each extreme value of each field of `input`. */
export function listExtremeMutations(input: object): Mutation[] {
  return listMutableFields(input).flatMap(({ key, value }, fieldIndex) =>
    getExtremeValues(key, value).map((_, valueIndex) => ({
      fieldIndex,
      valueIndex,
      keepsType: true,
    })),
  );
}

/** Returns a copy of `input` with one nested field replaced per mutation. */
export function applyMutations(input: object, mutations: Mutation[]): object {
  const copy = structuredClone(input);
  const fields = listMutableFields(copy);
  if (fields.length === 0) return copy;

  for (const { fieldIndex, valueIndex, keepsType } of mutations) {
    const { parent, key, value } = fields[fieldIndex % fields.length];
    const values = keepsType ? getExtremeValues(key, value) : WRONG_TYPE_VALUES;
    Object.assign(parent, { [key]: values[valueIndex % values.length] });
  }
  return copy;
}

/** A query or a form is always a list of fields, so only those can vary. */
function listMutableFields(input: object) {
  return listNestedFields(input).filter(
    ({ key }) => key !== 'query' && key !== 'form',
  );
}

function listNestedFields(
  parent: unknown,
): { parent: object; key: string; value: unknown }[] {
  if (typeof parent !== 'object' || parent === null) return [];
  return Object.entries(parent).flatMap(([key, value]) => [
    { parent, key, value },
    ...listNestedFields(value),
  ]);
}
