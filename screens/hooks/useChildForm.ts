import {useState} from 'react';
import uuid from 'react-native-uuid';
import {CHECK_ANSWERS} from '../../config/labels';
import {clampNote} from '../../rules/age';
import {birthProblem, nameProblem, type ChildDraft} from '../../rules/forms';
import type {Child} from '../../rules/records';
import {timestampOf} from '../../utils/day';
import {useStore} from '../Contexts/FamilyContext';
import {useToday} from '../Contexts/TodayContext';
import {useSave} from './useSave';

const BLANK: ChildDraft = {name: '', birthMonth: 0, birthYear: 0, avatar: ''};
const FIELDS = Object.keys(BLANK) as (keyof ChildDraft)[];

export type ChildForm = ReturnType<typeof useChildForm>;

/** The state of the form that edits this child or, given none, adds one. */
export function useChildForm(child?: Child) {
  const store = useStore();
  const today = useToday();
  const {save, busy, saved, failure} = useSave();
  const original = child ?? BLANK;
  const [newId] = useState(() => uuid.v4());
  const [draft, setDraft] = useState<ChildDraft>(original);
  const [submitted, setSubmitted] = useState(false);

  const problems = {
    name: nameProblem(draft.name),
    birth: birthProblem(draft, today),
  };

  const acceptable = !problems.name && !problems.birth;

  function write() {
    const fields = {...draft, name: draft.name.trim()};
    return child
      ? store.update('children', all =>
          all.map(each => (each.id === child.id ? {...each, ...fields} : each)),
        )
      : store.addChild({
          id: newId,
          ...fields,
          createdAt: timestampOf(new Date()),
        });
  }

  return {
    draft,
    busy,
    saved,
    failure: submitted && !acceptable ? CHECK_ANSWERS : failure,
    unsaved: !saved && FIELDS.some(field => draft[field] !== original[field]),
    // An answer that is wrong is flagged at once; one that is missing waits for Save.
    nameProblem: submitted || draft.name.trim() ? problems.name : null,
    birthProblem:
      submitted || (draft.birthMonth && draft.birthYear)
        ? problems.birth
        : null,
    ageNote: problems.birth ? null : clampNote(draft, today),
    change: (fields: Partial<ChildDraft>) =>
      setDraft(current => ({...current, ...fields})),
    submit() {
      setSubmitted(true);
      if (acceptable) {
        save(write);
      }
    },
  };
}
