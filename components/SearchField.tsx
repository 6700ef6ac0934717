import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {PINNED_TEXT_SCALE, RADIUS, SPACE} from '../config/scales';
import {RoundButton} from './Button';
import {Icon} from './Icon';
import {Row} from './Layout';
import {Input} from './TextField';
import {useTheme} from './useTheme';

type Props = {query: string; onChange(query: string): void};

export function SearchField({query, onChange}: Props) {
  const {card, muted, hues} = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <Row
      fill
      style={[
        styles.field,
        {
          backgroundColor: card,
          borderColor: focused ? hues.yellow.bright : card,
        },
      ]}>
      <Icon name="search" color={muted} size={18} />
      <Input
        aria-label="Search activities"
        placeholder="Search"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={PINNED_TEXT_SCALE}
        value={query}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      {query !== '' && (
        <RoundButton
          icon="close-circle"
          label="Clear search"
          color={muted}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {paddingLeft: SPACE.md, borderWidth: 2, borderRadius: RADIUS.card},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
