import { Icon } from './Icon';

export function RadioIndicator({ isSelected }) {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={isSelected ? 'accent' : 'textSecondary'}
    />
  );
}
