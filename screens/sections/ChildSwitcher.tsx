import {useState} from 'react';
import {Avatar} from '../../components/Avatar';
import {HeaderPill} from '../../components/HeaderButtons';
import type {Hue} from '../../config/theme';
import {yearsOld} from '../../rules/age';
import {shortName} from '../../utils/names';
import {listed} from '../../utils/phrases';
import {usePlayers} from '../Contexts/SuggestionsContext';
import {useToday} from '../Contexts/TodayContext';
import {useStack} from '../routes';
import {ChildSwitcherSheet} from '../sheets/ChildSwitcherSheet';

const MOST_AVATARS = 3;

/** The header chip that shows who is selected. History is always one child's. */
export function ChildSwitcher({
  hue,
  forHistory,
}: {
  hue: Hue;
  forHistory?: boolean;
}) {
  const stack = useStack();
  const today = useToday();
  const players = usePlayers();
  const [open, setOpen] = useState(false);

  if (players.length === 0) {
    return (
      <HeaderPill
        hue={hue}
        icon="add"
        label="Add child"
        onPress={() => stack.navigate('ChildForm')}
      />
    );
  }

  const shown = forHistory ? players.slice(0, 1) : players;
  const together = shown.length > 1;
  const names = listed(shown.map(({name}) => name));
  const years = yearsOld(shown[0], today);
  const age = years < 1 ? '' : `, ${years}`;
  const label = together ? 'Together' : shortName(names) + age;
  const who = together ? `Together, ${names}` : names + age;
  return (
    <>
      <HeaderPill
        hue={hue}
        icon="chevron-down"
        label={label}
        spoken={`Switch child: ${who}`}
        before={shown.slice(0, MOST_AVATARS).map(({id, name, avatar}) => (
          <Avatar key={id} name={name} avatar={avatar} size={26} />
        ))}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChildSwitcherSheet
          forHistory={forHistory}
          onClosed={() => setOpen(false)}
        />
      )}
    </>
  );
}
