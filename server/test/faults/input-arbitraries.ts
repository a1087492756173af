import fc from 'fast-check';

const MALFORMED_VALUES = [
  ...[null, true, [], {}, [[[]]], { length: 1e9 }, '', ' ', 'a'.repeat(3000)],
  ...[-1, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308, '1e999', 'NaN'],
  ...['\0', 'a\0b', '\ud800', '%', '_', '\\', "'; --", '&|!:*', '\r\nBcc: a@example.com', '😀'],
  ...['2027-02-30', '2027-02-30T10:00:00Z', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'],
  ...['2027-09-26T02:30:00', '2000-01-01T00:00:00+23:59', '2099-12-31T23:59:59.999999999Z'],
];
const malformedValue = fc.constantFrom(...MALFORMED_VALUES);

const nearbyInstant = fc
  .date({ min: new Date('2027-01-10'), max: new Date('2027-02-10'), noInvalidDate: true })
  .map(date => date.toISOString());

const FORMAT_ARBITRARIES = {
  'date-time': nearbyInstant,
  date: nearbyInstant.map(instant => instant.slice(0, 10)),
  uuid: fc.uuid({ version: 4 }),
  email: fc.emailAddress(),
};

/**
 * Generates values that mostly conform to a JSON schema, so that requests get past validation,
 * with malformed values mixed in at every depth.
 *
 * @param options.schemas The document's named schemas, for `$ref`.
 * @param options.knownValues Values that exist on the server, by property name.
 */
export function createInputArbitrary(schema, name, options) {
  const knownValues = options.knownValues[name];
  const validValue = knownValues
    ? fc.constantFrom(...knownValues)
    : createValidArbitrary(schema, name, options);
  return fc.oneof({ weight: 12, arbitrary: validValue }, { weight: 1, arbitrary: malformedValue });
}

function createValidArbitrary(schema, name, options) {
  if (schema.$ref) {
    return createValidArbitrary(options.schemas[schema.$ref.split('/').at(-1)], name, options);
  }
  const variants = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (variants) return fc.oneof(...variants.map(item => createValidArbitrary(item, name, options)));
  if (schema.enum) return fc.constantFrom(...schema.enum);

  const { minimum = 0, maximum = Number.MAX_SAFE_INTEGER } = schema;
  switch ([schema.type].flat()[0]) {
    case 'object':
      return createObjectArbitrary(schema, options);
    case 'array':
      return fc.array(createInputArbitrary(schema.items, name, options), { maxLength: 2 });
    case 'integer':
      return fc.bigInt({ min: BigInt(minimum), max: BigInt(maximum) }).map(Number);
    case 'number':
      return fc.double({ min: minimum, max: maximum, noNaN: true });
    case 'boolean':
      return fc.boolean();
    case 'string':
      return (
        FORMAT_ARBITRARIES[schema.format] ??
        fc.string({ unit: 'grapheme', minLength: schema.minLength })
      );
    default:
      return fc.constant(null);
  }
}

function createObjectArbitrary({ properties = {}, required = [] }, options) {
  const entries = Object.entries(properties).map(([name, schema]) => [
    name,
    createInputArbitrary(schema, name, options),
  ]);
  return fc.record(Object.fromEntries(entries), { requiredKeys: required });
}
