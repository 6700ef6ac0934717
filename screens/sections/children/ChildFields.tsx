import {useState} from 'react';
import {AvatarPicker} from '../../../components/AvatarPicker';
import {Field} from '../../../components/Field';
import {Row} from '../../../components/Layout';
import {NumberPicker} from '../../../components/NumberPicker';
import {SectionCard} from '../../../components/Section';
import {TextField} from '../../../components/TextField';
import {NAME_LIMIT} from '../../../config/limits';
import {dayFrom, formatDay, partsOf} from '../../../utils/day';
import {range} from '../../../utils/lists';
import {useToday} from '../../Contexts/TodayContext';
import type {ChildForm} from '../../hooks/useChildForm';

/** Far enough back for big brothers and sisters. */
const YEARS_OFFERED = 18;

const namedMonths = () =>
  range(12, 1).map(value => ({
    value,
    label: formatDay(dayFrom(2000, value, 1), 'MMMM'),
  }));

function yearsUpTo(thisYear: number, chosen: number) {
  const years = new Set(range(YEARS_OFFERED).map(back => thisYear - back));
  return [...years.add(chosen || thisYear)].map(value => ({
    value,
    label: `${value}`,
  }));
}

export function ChildFields({form}: {form: ChildForm}) {
  const {year} = partsOf(useToday());
  const [months] = useState(namedMonths);
  const {draft, change} = form;
  return (
    <SectionCard emoji="🧒" title="About your child">
      <TextField
        label="Name or nickname"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        limit={NAME_LIMIT}
        value={draft.name}
        problem={form.nameProblem}
        onChangeText={name => change({name})}
      />
      <Field label="Birth date" hint={form.ageNote} problem={form.birthProblem}>
        <Row wrap>
          <NumberPicker
            label="Birth month"
            placeholder="Month"
            options={months}
            value={draft.birthMonth}
            onChange={birthMonth => change({birthMonth})}
          />
          <NumberPicker
            label="Birth year"
            placeholder="Year"
            options={yearsUpTo(year, draft.birthYear)}
            value={draft.birthYear}
            onChange={birthYear => change({birthYear})}
          />
        </Row>
      </Field>
      <Field label="Avatar" aside="Optional">
        <AvatarPicker
          value={draft.avatar}
          onChange={avatar => change({avatar})}
        />
      </Field>
    </SectionCard>
  );
}
