// The app's own field tests as schemas, which can tell a writer about every fault at once.
import * as v from 'valibot';
import {type Field, type Fields, TEXT} from '../../services/catalogueFields';

function filledSchemaOf({fits, wants, item}: Field): v.GenericSchema {
  if (item) {
    return v.array(schemaOf(item));
  }
  const check = v.custom<string>(fits, `Write ${wants}.`);
  // Text that YAML took for something else has a cure of its own.
  return wants === TEXT.wants ? v.pipe(v.string(), check) : check;
}

export function schemaOf<T>(field: Field) {
  const filled = filledSchemaOf(field);
  const schema = field.fits(null) ? v.nullable(filled) : filled;
  return (
    field.fits(undefined) ? v.optional(schema) : schema
  ) as v.GenericSchema<T>;
}

export const entriesOf = <T>(fields: Fields<T>) =>
  Object.fromEntries(
    Object.entries<Field>(fields).map(([name, field]) => [
      name,
      schemaOf(field),
    ]),
  ) as {[Name in keyof T]-?: v.GenericSchema<T[Name]>};
