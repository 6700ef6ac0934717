import type {ReactNode} from 'react';
import {Problem} from './Announced';
import {Row, Stack} from './Layout';
import {Text} from './Text';

type Props = {
  label: string;
  /** A value or a count, across from the label. */
  aside?: string;
  hint?: string | null;
  problem?: string | null;
  children: ReactNode;
};

/** One question of a form: its label, its controls, and what is wrong with the answer. */
export function Field({label, aside, hint, problem = null, children}: Props) {
  return (
    <Stack gap="sm">
      <Row>
        <Text kind="strong" fill>
          {label}
        </Text>
        {aside && (
          <Text kind="label" muted>
            {aside}
          </Text>
        )}
      </Row>
      {children}
      {hint && (
        <Text kind="detail" muted>
          {hint}
        </Text>
      )}
      <Problem>{problem}</Problem>
    </Stack>
  );
}

/** A field answered with chips. */
export function ChipField({children, ...field}: Props) {
  return (
    <Field {...field}>
      <Row wrap role="group" aria-label={field.label}>
        {children}
      </Row>
    </Field>
  );
}
