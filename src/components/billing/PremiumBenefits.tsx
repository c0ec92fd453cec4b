import { BinocularsIcon } from 'phosphor-react-native/src/icons/Binoculars';
import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';
import { PaletteIcon } from 'phosphor-react-native/src/icons/Palette';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import { Column, IconTile, Row, Text } from '../ui';

const benefits = [
  { icon: BinocularsIcon, title: 'The insider feed', detail: 'Recruiting and portal news, firsthand' },
  {
    icon: ChatsCircleIcon,
    title: 'Five premium rooms',
    detail: 'Football, hoops, baseball and recruiting',
  },
  { icon: SparkleIcon, title: 'More Ask Redcrest', detail: '100 questions a day, up from 10' },
  { icon: PaletteIcon, title: 'Make it yours', detail: 'Themes, profile frames and app icons' },
];

export function PremiumBenefits() {
  return (
    <Column gap="md">
      {benefits.map(({ icon, title, detail }) => (
        <Row key={title} gap="md" accessible>
          <IconTile icon={icon} color="coin" />
          <Column fill>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
