import { Screen } from '@/components/Screen';

export function StyleDetailScreen() {
  return <Screen />;
}
