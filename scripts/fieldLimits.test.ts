import { collectFieldLimits } from './fieldLimits';

function collectLimitsOfField(field, otherSchemas = {}) {
  return collectFieldLimits({ ...otherSchemas, Task: { properties: { field } } }).Task?.field;
}

test('keeps a limit of zero', () => {
  expect(collectLimitsOfField({ type: 'integer', minimum: 0 })).toEqual({ minimum: 0 });
});

test('reads the limits of a nullable field', () => {
  const field = { anyOf: [{ type: 'string', maxLength: 200 }, { type: 'null' }] };

  expect(collectLimitsOfField(field)).toEqual({ maxLength: 200 });
});

test('nests the limits of array items', () => {
  const field = { type: 'array', maxItems: 20, items: { type: 'string', maxLength: 40 } };

  expect(collectLimitsOfField(field)).toEqual({ maxItems: 20, items: { maxLength: 40 } });
});

test('follows a reference to a named type', () => {
  const otherSchemas = { Title: { type: 'string', minLength: 1 } };

  expect(collectLimitsOfField({ $ref: '#/components/schemas/Title' }, otherSchemas)).toEqual({
    minLength: 1,
  });
});

test('omits a schema that has no limits', () => {
  expect(collectFieldLimits({ Task: { properties: { isDone: { type: 'boolean' } } } })).toEqual({});
});
