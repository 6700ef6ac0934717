import {Chip} from '../../../components/Chip';
import {Stack} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import type {Activity} from '../../../rules/activity';
import {usePlayers} from '../../Contexts/SuggestionsContext';
import {useDismissals} from '../../hooks/useDismissals';

export function NotForUs({activity: {id}}: {activity: Activity}) {
  const players = usePlayers();
  const {dismissed, dismiss, restore} = useDismissals(players);
  const out = dismissed.has(id);
  return (
    players.length > 0 && (
      <Stack gap="sm" centered>
        {out ? (
          <Chip
            emoji="↩️"
            label="Suggest it again"
            onPress={() => restore(id)}
          />
        ) : (
          <Chip emoji="🙅" label="Not for us" onPress={() => dismiss(id)} />
        )}
        <Text kind="detail" muted centered>
          {out
            ? 'This one is out of your suggestions.'
            : 'Takes it out of your suggestions.'}
        </Text>
      </Stack>
    )
  );
}
