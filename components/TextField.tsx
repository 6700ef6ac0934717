import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import type {TextLimit} from '../config/limits';
import {FONTS, RADIUS, SPACE} from '../config/scales';
import {lengthOf} from '../rules/forms';
import {Field} from './Field';
import {useTheme} from './useTheme';

/** A text input in the app's type and theme, kept away from autofill. */
export function Input({style, ...rest}: TextInputProps) {
  const {text, muted, dark} = useTheme();
  return (
    <TextInput
      autoComplete="off"
      importantForAutofill="no"
      disableFullscreenUI
      keyboardAppearance={dark ? 'dark' : 'light'}
      placeholderTextColor={muted}
      style={[styles.input, {color: text}, style]}
      {...rest}
    />
  );
}

type Props = TextInputProps & {
  label: string;
  value: string;
  limit: TextLimit;
  problem: string | null;
};

/** Text past the limit is kept and flagged, never cut off. */
export function TextField({label, limit, problem, ...input}: Props) {
  const {field, inputBorder, hues} = useTheme();
  const length = lengthOf(input.value, limit);
  return (
    <Field
      label={label}
      aside={length === null ? 'Too long' : `${length}/${limit.characters}`}
      problem={problem}>
      <Input
        aria-label={label}
        style={[
          styles.boxed,
          input.multiline && styles.tall,
          {
            backgroundColor: field,
            borderColor: problem ? hues.red.text : inputBorder,
          },
        ]}
        {...input}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {minHeight: 48, fontFamily: FONTS.body, fontSize: 16},
  boxed: {padding: SPACE.md, borderWidth: 1, borderRadius: RADIUS.control},
  tall: {minHeight: 80, maxHeight: 160, textAlignVertical: 'top'},
});
