import {INK} from '../config/theme';
import {highlight} from '../rules/search/highlight';
import {Text, type TextProps} from './Text';
import {useTheme} from './useTheme';

type Props = TextProps & {terms: readonly string[]; children: string};

export function Highlighted({terms, children, ...text}: Props) {
  const marker = {backgroundColor: useTheme().hues.yellow.bright};
  return (
    <Text {...text}>
      {highlight(children, terms).map((piece, at) =>
        piece.hit ? (
          <Text
            key={at}
            testID="highlight"
            kind={text.kind}
            color={INK}
            style={marker}>
            {piece.text}
          </Text>
        ) : (
          piece.text
        ),
      )}
    </Text>
  );
}
