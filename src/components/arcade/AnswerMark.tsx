import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import { Icon } from '../ui';

export function AnswerMark({ isCorrect, size = 24 }: { isCorrect: boolean; size?: number }) {
  return (
    <Icon
      source={isCorrect ? CheckCircleIcon : XCircleIcon}
      color={isCorrect ? 'success' : 'danger'}
      size={size}
      weight="fill"
    />
  );
}
