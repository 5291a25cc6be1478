import envSchema from 'env-schema';
import {StartupError} from '../startupError.js';
import {SETTINGS} from './table.js';

const schemaOf = rules => ({
  type: 'object',
  required: rules.filter(([, rule]) => rule.required).map(([name]) => name),
  properties: Object.fromEntries(
    rules.map(([name, {schema, accepts}]) => [
      name,
      accepts ? {...schema, format: name} : schema,
    ]),
  ),
  dependencies: Object.fromEntries(
    rules.map(([name, {needs}]) => [name, needs ? [needs] : []]),
  ),
});

const explain = (table, {instancePath, params}) => {
  const {missingProperty: missing, property: neededBy} = params;
  const name = missing ?? instancePath.slice(1);
  const verb = missing ? 'must be set to' : 'must be';
  const reason = neededBy ? `, because ${neededBy} is set` : '';
  return `${name} ${verb} ${table[name].description}${reason}.`;
};

const validate = (environment, table) => {
  const rules = Object.entries(table);
  const customOptions = ajv => {
    rules.forEach(
      ([name, {accepts}]) => accepts && ajv.addFormat(name, accepts),
    );
    return ajv;
  };
  try {
    return envSchema({
      schema: schemaOf(rules),
      data: environment,
      env: false,
      ajv: {customOptions},
    });
  } catch (error) {
    const sentences = error.errors?.map(problem => explain(table, problem));
    throw sentences ? new StartupError(sentences.join('\n')) : error;
  }
};

/** Checked and parsed settings. The error has a line for each bad one. */
export const readSettings = (environment, table = SETTINGS) => {
  const settings = Object.fromEntries(
    Object.entries(validate(environment, table)).map(([name, value]) => [
      name,
      table[name].parse?.(value) ?? value,
    ]),
  );
  return {SMTP_HOST: settings.HOST, ...settings};
};
