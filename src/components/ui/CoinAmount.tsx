import { Coin } from '../../assets/art/Coin';
import { textVariants, type ColorToken, type TextVariant } from '../../styles';
import { formatNumber, formatSignedNumber } from '../../utils/text';
import { Row } from './Layout';
import { Text } from './Text';

interface CoinAmountProps {
  amount: number;
  signed?: boolean;
  variant?: TextVariant;
  color?: ColorToken;
}

export function CoinAmount({ amount, signed, variant = 'bodyStrong', color }: CoinAmountProps) {
  const text = signed ? formatSignedNumber(amount) : formatNumber(amount);
  return (
    <Row gap="xs" accessible aria-label={`${text} coins`}>
      <Coin size={textVariants[variant].fontSize + 1} />
      <Text variant={variant} color={color} tabular>
        {text}
      </Text>
    </Row>
  );
}
