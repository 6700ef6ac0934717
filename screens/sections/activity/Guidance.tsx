import {Bullets} from '../../../components/Bullets';
import {Row} from '../../../components/Layout';
import {Pill} from '../../../components/Pill';
import {Point} from '../../../components/Point';
import {SectionCard} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../components/useTheme';
import {hueOfSkill} from '../../../config/categories';
import {ADULT_LABELS} from '../../../config/labels';
import type {Activity} from '../../../rules/activity';

type Props = {activity: Activity};

export const VARIATIONS = [
  {field: 'easier', emoji: '🐢', label: 'Make it easier'},
  {field: 'harder', emoji: '🚀', label: 'Make it harder'},
] as const;

export function TheIdea({activity}: Props) {
  const {emoji, ...role} = ADULT_LABELS[activity.adult];
  return (
    <SectionCard emoji="💡" title="The idea">
      <Text>{activity.description}</Text>
      <Point picture={emoji} {...role} />
    </SectionCard>
  );
}

export function Guidance({activity}: Props) {
  const {hues} = useTheme();
  return (
    <>
      <SectionCard emoji="💬" title="Things to say">
        {activity.say.map(line => (
          <Text key={line}>{`“${line}”`}</Text>
        ))}
      </SectionCard>
      <SectionCard emoji="🔀" title="Easier and harder">
        {VARIATIONS.map(({field, emoji, label}) => (
          <Point
            key={field}
            picture={emoji}
            label={label}
            detail={activity[field]}
          />
        ))}
      </SectionCard>
      <SectionCard emoji="🌱" title="Learning benefits">
        <Bullets lines={activity.benefits} />
        <Row wrap>
          {activity.skills.map(skill => (
            <Pill
              key={skill}
              label={skill}
              ground={hues[hueOfSkill(skill)].tint}
            />
          ))}
        </Row>
      </SectionCard>
    </>
  );
}
