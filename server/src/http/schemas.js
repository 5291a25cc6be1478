export const UUID = '[0-9a-fA-F]{8}(?:-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}';

export const string = {type: 'string'};
export const boolean = {type: 'boolean'};
export const integer = {type: 'integer'};
export const uuid = {type: 'string', pattern: `^${UUID}$`};
export const time = {type: 'string', format: 'date-time'};
export const nothing = {type: 'null', description: 'Done'};

export const nullable = schema => ({
  ...schema,
  nullable: true,
  ...(schema.enum && {enum: [...schema.enum, null]}),
});
export const oneOf = values => ({type: 'string', enum: values});
export const listOf = items => ({type: 'array', items});

/** A string that PostgreSQL can hold, which rules out NUL. */
export const storable = (maxLength, minLength = 0) => ({
  type: 'string',
  minLength,
  maxLength,
  pattern: '^[^\\u0000]*$',
});

export const fields = (properties, required) => ({
  type: 'object',
  properties,
  ...(required && {required}),
});

/** An object that always has `properties`, and sometimes `optional`. */
export const answer = (properties, optional) =>
  fields({...properties, ...optional}, Object.keys(properties));

export const byId = answer({id: uuid});

export const failure = {
  description: 'A refusal',
  ...answer({code: string, message: string}, {reason: string}),
};
