import {useState} from 'react';
import {Problem} from '../../components/Announced';
import {Button} from '../../components/Button';
import {ChildRow} from '../../components/ChildRow';
import {Stack} from '../../components/Layout';
import {Segments} from '../../components/Segments';
import {Sheet, useSheet} from '../../components/Sheet';
import {yearsOld} from '../../rules/age';
import {including, toggled} from '../../utils/lists';
import {useStore, useStored} from '../Contexts/FamilyContext';
import {usePlayers} from '../Contexts/SuggestionsContext';
import {useToday} from '../Contexts/TodayContext';
import {useSave} from '../hooks/useSave';
import {useStack} from '../routes';

const MODES = [
  {value: false, label: 'One child'},
  {value: true, label: 'Together'},
];

type Props = {
  /** Chooses whose history to show, which leaves a group playing together. */
  forHistory?: boolean;
  onClosed(): void;
};

export function ChildSwitcherSheet({forHistory, onClosed}: Props) {
  const sheet = useSheet();
  const stack = useStack();
  const store = useStore();
  const today = useToday();
  const children = useStored('children');
  const playing = usePlayers().map(({id}) => id);
  const {save, failure} = useSave();
  const [chosen, setChosen] = useState(playing);
  const [together, setTogether] = useState(!forHistory && playing.length > 1);

  const select = async ([selectedChildId, ...companionIds]: string[]) => {
    if (
      await save(() =>
        store.update('settings', settings => ({
          ...settings,
          selectedChildId,
          companionIds,
        })),
      )
    ) {
      sheet.current?.hide();
    }
  };

  const press = (id: string) => {
    if (!together) {
      select(
        forHistory && playing.includes(id)
          ? [id, ...including(playing, id, false)]
          : [id],
      );
    } else if (toggled(chosen, id).length > 0) {
      setChosen(toggled(chosen, id));
    }
  };

  const addChild = () => {
    onClosed();
    stack.navigate('ChildForm');
  };

  const footer = (
    <>
      <Problem>{failure}</Problem>
      {together ? (
        <Button label="Done" onPress={() => select(chosen)} />
      ) : (
        <Button outline label="Add a child" onPress={addChild} />
      )}
    </>
  );

  return (
    <Sheet
      sheet={sheet}
      title={forHistory ? 'Whose history?' : "Who's playing?"}
      footer={footer}
      onClosed={onClosed}>
      {!forHistory && children.length > 1 && (
        <Segments
          label="How many children"
          options={MODES}
          value={together}
          onChange={setTogether}
        />
      )}
      <Stack
        gap="sm"
        role={together ? 'group' : 'radiogroup'}
        aria-label="Children">
        {children.map(child => (
          <ChildRow
            key={child.id}
            child={child}
            years={yearsOld(child, today)}
            role={together ? 'checkbox' : 'radio'}
            on={together ? chosen.includes(child.id) : child.id === playing[0]}
            onPress={() => press(child.id)}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
