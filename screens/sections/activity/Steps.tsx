import {CheckRow} from '../../../components/CheckRow';
import {Stack} from '../../../components/Layout';
import {ProgressBar} from '../../../components/ProgressBar';
import {SectionCard} from '../../../components/Section';
import type {Activity} from '../../../rules/activity';
import {useProgress} from '../../hooks/useProgress';

export function Steps({activity}: {activity: Activity}) {
  const {progress, toggleStep} = useProgress(activity.id);
  const ticks = activity.steps.map((_, at) => progress.steps.includes(at));
  return (
    <SectionCard emoji="👣" title="Steps">
      <ProgressBar
        label="Steps done"
        done={ticks.filter(Boolean).length}
        total={ticks.length}
      />
      <Stack>
        {activity.steps.map((step, at) => (
          <CheckRow
            key={step}
            number={at + 1}
            label={step}
            on={ticks[at]}
            onPress={() => toggleStep(at)}
          />
        ))}
      </Stack>
    </SectionCard>
  );
}
