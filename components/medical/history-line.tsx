import { Text } from '~/components/ui/text';

interface HistoryLineProps {
  label: string;
  value: string;
  color: 'alert' | 'caution';
  numberOfLines: number;
}

export function HistoryLine({ label, value, color, numberOfLines }: HistoryLineProps) {
  return (
    <Text variant="small" color={color} numberOfLines={numberOfLines}>
      <Text variant="smallLabel" color={color}>
        {label}:
      </Text>{' '}
      {value}
    </Text>
  );
}
