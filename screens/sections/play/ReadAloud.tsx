import {Chip} from '../../../components/Chip';
import type {Activity} from '../../../rules/activity';
import type {PlayPage} from '../../hooks/usePlayPages';
import {useReadAloud} from '../../hooks/useReadAloud';

/** Made from the activity alone, so that no name or note can reach the speech engine. */
function scriptFor(
  {supplies, safety, steps}: Activity,
  page: PlayPage,
): string | null {
  switch (page) {
    case 'supplies':
      return [...supplies.map(({label}) => `${label}.`), ...safety].join(' ');
    case 'all-steps':
      return steps.join(' ');
    case 'phone-away':
      return null;
    default:
      return steps[page];
  }
}

export type VoiceSwitch = {on: boolean; toggle(): void};

type Props = VoiceSwitch & {
  activity: Activity;
  page: PlayPage;
  silenced: boolean;
};

export function ReadAloud({activity, page, silenced, on, toggle}: Props) {
  const reader = useReadAloud(silenced ? null : scriptFor(activity, page), on);
  return (
    reader && (
      <>
        <Chip
          role="switch"
          emoji="🔊"
          label="Read aloud"
          on={on}
          onPress={toggle}
        />
        {on && <Chip emoji="🔁" label="Hear again" onPress={reader.repeat} />}
      </>
    )
  );
}
