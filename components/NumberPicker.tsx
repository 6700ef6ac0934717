import {Picker} from '@react-native-picker/picker';
import {Platform, StyleSheet, View} from 'react-native';
import {FONTS, RADIUS, SPACE} from '../config/scales';
import {useTheme} from './useTheme';

type Props = {
  label: string;
  /** Shown for the value 0, which stands for no choice yet. */
  placeholder: string;
  options: {value: number; label: string}[];
  value: number;
  onChange(value: number): void;
};

export function NumberPicker({
  label,
  placeholder,
  options,
  value,
  onChange,
}: Props) {
  const {field, inputBorder, text, muted} = useTheme();
  const chosen = options.find(option => option.value === value);
  return (
    <View
      style={[
        styles.frame,
        {backgroundColor: field, borderColor: inputBorder},
      ]}>
      <Picker
        // TalkBack reads the label in place of the choice.
        accessibilityLabel={
          Platform.OS === 'android' && chosen
            ? `${label}, ${chosen.label}`
            : label
        }
        mode="dropdown"
        selectedValue={String(value)}
        onValueChange={picked => onChange(Number(picked))}
        dropdownIconColor={muted}
        style={[styles.picker, {backgroundColor: field, color: text}]}
        itemStyle={[styles.wheel, {color: text}]}>
        {[{value: 0, label: placeholder}, ...options].map(option => (
          <Picker.Item
            key={option.value}
            value={String(option.value)}
            label={option.label}
          />
        ))}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    flexBasis: 140,
    paddingHorizontal: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  picker: {minHeight: 48, borderWidth: 0, fontFamily: FONTS.body, fontSize: 16},
  wheel: {height: 132, fontFamily: FONTS.body, fontSize: 17},
});
