import {StyleSheet} from 'react-native';
import {LinkButton} from '../../../components/Button';
import {Emoji} from '../../../components/Emoji';
import {Row, Stack} from '../../../components/Layout';
import {SectionCard} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../components/useTheme';
import type {Child} from '../../../rules/records';
import {useCatalogue} from '../../Contexts/ServicesContext';
import {useDismissals} from '../../hooks/useDismissals';

export function DismissedList({child}: {child: Child}) {
  const {teal} = useTheme().hues;
  const {activityById} = useCatalogue();
  const {dismissed, restore} = useDismissals([child]);
  const activities = [...dismissed].flatMap(id => activityById.get(id) ?? []);

  return (
    activities.length > 0 && (
      <SectionCard emoji="🙅" title="Not for us">
        <Stack>
          {activities.map(({id, emoji, title}) => (
            <Row key={id} wrap>
              <Emoji size={20}>{emoji}</Emoji>
              <Text style={styles.title}>{title}</Text>
              <LinkButton
                label="Restore"
                spoken={`Restore ${title}`}
                color={teal.text}
                onPress={() => restore(id)}
              />
            </Row>
          ))}
        </Stack>
      </SectionCard>
    )
  );
}

const styles = StyleSheet.create({
  title: {marginRight: 'auto'},
});
