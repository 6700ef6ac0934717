import {useState} from 'react';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {useSave} from '../hooks/useSave';

type Props = {
  label: string;
  question: string;
  consequence: string;
  confirmLabel: string;
  erase(): Promise<void>;
  onErased(): void;
};

function Confirmation({
  question,
  consequence,
  confirmLabel,
  erase,
  onErased,
  onCancel,
}: Props & {onCancel(): void}) {
  const {save, failure} = useSave();
  const confirm = async () => (await save(erase)) && onErased();
  return (
    <Dialog
      emoji="🗑️"
      title={question}
      detail={`${consequence} This can't be undone.`}
      problem={failure}
      confirm={{label: confirmLabel, hue: 'red', onPress: confirm}}
      cancel={{label: 'Cancel', onPress: onCancel}}
    />
  );
}

/** Deletes something for good, after asking. */
export function DeleteButton(props: Props) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        outline
        hue="red"
        label={props.label}
        onPress={() => setAsking(true)}
      />
      {asking && <Confirmation {...props} onCancel={() => setAsking(false)} />}
    </>
  );
}
