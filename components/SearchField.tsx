import {StyleSheet} from 'react-native';
import {PINNED_TEXT_SCALE, RADIUS, SPACE} from '../config/scales';
import {RoundButton} from './Button';
import {Icon} from './Icon';
import {Row} from './Layout';
import {Input} from './TextField';
import {useTheme} from './useTheme';

type Props = {query: string; onChange(query: string): void; onFocus(): void};

export function SearchField({query, onChange, onFocus}: Props) {
  const {card, muted} = useTheme();
  return (
    <Row fill style={[styles.field, {backgroundColor: card}]}>
      <Icon name="search" color={muted} size={18} />
      <Input
        aria-label="Search activities"
        placeholder="Search activities"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={PINNED_TEXT_SCALE}
        value={query}
        onChangeText={onChange}
        onFocus={onFocus}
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
  field: {paddingLeft: SPACE.md, borderRadius: RADIUS.card},
  input: {flex: 1, minWidth: 0, padding: 0},
});
