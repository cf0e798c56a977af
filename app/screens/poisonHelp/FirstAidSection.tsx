import type { ReactNode } from 'react';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';

/** Source: https://poisons.ie/public/first-aid-safety/ and https://poisons.ie/public/ */
const instructions = [
  {
    icon: 'cup-off-outline',
    title: 'Swallowed',
    caption: 'Give nothing to eat or drink unless you’re told to.',
  },
  { icon: 'eye-outline', title: 'In the eyes', caption: 'Rinse with water now, for at least 15 minutes.' },
  {
    icon: 'hand-water',
    title: 'On the skin',
    caption: 'Take off splashed clothes. Rinse under the tap for at least 15 minutes.',
  },
  {
    icon: 'weather-windy',
    title: 'Breathed in',
    caption: 'Get them into fresh air, if you can do it safely.',
  },
  {
    icon: 'spray-bottle',
    title: 'Have the container with you',
    caption: 'You’ll be asked what it was, how much and when, and their age and weight.',
  },
] as const;

export function FirstAidSection(): ReactNode {
  return (
    <>
      <SectionHeading title="While you call" />
      <ListCard>
        {instructions.map(({ icon, title, caption }) => (
          <ListRow key={title} title={title} caption={caption} leading={<IconTile icon={icon} />} />
        ))}
      </ListCard>
    </>
  );
}
