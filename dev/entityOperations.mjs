// Expands the `x-entities` of an OpenAPI part into the schemas and the standard operations that
// every synced entity shares. docs/reference/server.md describes the declaration.
const ALL_OPERATIONS = ['list', 'get', 'create', 'update', 'delete', 'restore'];
const UUID = { type: 'string', format: 'uuid' };
const INSTANT = { type: 'string', format: 'date-time' };
const BASE_PROPERTIES = {
  id: UUID,
  createdAt: INSTANT,
  updatedAt: INSTANT,
  syncTimestamp: INSTANT,
  createdBy: { ...UUID, nullable: true },
  updatedBy: { ...UUID, nullable: true },
};

const createReference = (section, name) => ({ $ref: `#/components/${section}/${name}` });
const createContent = (schemaName) => ({
  'application/json': { schema: createReference('schemas', schemaName) },
});
const toPascalCase = (name) => name.replace(/(?:^|-)(\w)/g, (_, letter) => letter.toUpperCase());

/** Lets null clear an optional text, list or object. */
function allowNull(property) {
  const isClearable =
    ['array', 'object'].includes(property.type) ||
    (property.type === 'string' && !property.format && !property.enum && !property.pattern);
  return isClearable ? { ...property, nullable: true } : property;
}

function selectWritableProperties({ properties, required = [] }, excludedNames = []) {
  return Object.fromEntries(
    Object.entries(properties)
      .filter(([name, property]) => !property.readOnly && !excludedNames.includes(name))
      .map(([name, property]) => [name, required.includes(name) ? property : allowNull(property)]),
  );
}

function createSchemas(entity, operations) {
  const { schema, description, required, createOnly, optionalInResponse = [] } = entity;
  const properties = { ...BASE_PROPERTIES, ...entity.properties };
  const schemas = {
    [schema]: {
      type: 'object',
      description,
      'x-go-type': 'record.JSON',
      'x-go-type-import': { path: 'entente/server/internal/record' },
      additionalProperties: false,
      required: Object.keys(properties).filter((name) => !optionalInResponse.includes(name)),
      properties,
    },
  };
  if (operations.includes('list')) {
    const itemSchemas = [schema, 'Tombstone'].map((name) => createReference('schemas', name));
    schemas[`${schema}Page`] = {
      type: 'object',
      required: ['items', 'nextCursor'],
      properties: {
        items: { type: 'array', items: { anyOf: itemSchemas } },
        nextCursor: { type: 'string', nullable: true },
      },
    };
  }
  if (operations.includes('create')) {
    schemas[`${schema}Create`] = {
      type: 'object',
      additionalProperties: false,
      required,
      properties: { id: UUID, ...selectWritableProperties(entity) },
    };
  }
  if (operations.includes('update')) {
    schemas[`${schema}Patch`] = {
      type: 'object',
      additionalProperties: false,
      required: ['updatedAt'],
      properties: { updatedAt: INSTANT, ...selectWritableProperties(entity, createOnly) },
    };
  }
  return schemas;
}

function describeOperations(name, { schema, isSearchable, listParameters = [] }) {
  const createParameters = (...names) => names.map((each) => createReference('parameters', each));
  const createBody = (suffix) => ({ required: true, content: createContent(schema + suffix) });
  const recordResponse = { description: 'The record.', content: createContent(schema) };
  return {
    list: {
      path: `/${name}`,
      method: 'get',
      operationId: `list${toPascalCase(name)}`,
      parameters: [
        ...createParameters('UpdatedSince', 'Cursor', 'Limit', ...(isSearchable ? ['Search'] : [])),
        ...listParameters,
      ],
      responses: { 200: { description: 'One page.', content: createContent(`${schema}Page`) } },
    },
    get: {
      path: `/${name}/{id}`,
      method: 'get',
      parameters: createParameters('Id'),
      responses: { 200: recordResponse },
    },
    create: {
      path: `/${name}`,
      method: 'post',
      requestBody: createBody('Create'),
      responses: { 201: recordResponse },
    },
    update: {
      path: `/${name}/{id}`,
      method: 'patch',
      parameters: createParameters('Id'),
      requestBody: createBody('Patch'),
      responses: { 200: recordResponse },
    },
    delete: {
      path: `/${name}/{id}`,
      method: 'delete',
      parameters: createParameters('Id', 'UpdatedAt'),
      responses: { 204: { description: 'The record is deleted, or already was.' } },
    },
    restore: {
      path: `/${name}/{id}/restore`,
      method: 'post',
      parameters: createParameters('Id'),
      responses: { 200: recordResponse },
    },
  };
}

/** Returns an OpenAPI part with the paths and schemas of one entity. */
export function expandEntity(name, entity) {
  const operations = entity.operations ?? ALL_OPERATIONS;
  const descriptions = describeOperations(name, entity);
  const paths = {};
  for (const operation of operations) {
    const { path, method, responses, ...description } = descriptions[operation];
    paths[path] ??= {};
    paths[path][method] = {
      operationId: operation + entity.schema,
      tags: ['records'],
      'x-entity': name,
      'x-entity-operation': operation,
      ...description,
      responses: { ...responses, default: createReference('responses', 'Error') },
    };
  }
  return { paths, components: { schemas: createSchemas(entity, operations) } };
}
